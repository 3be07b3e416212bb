export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  /** `uri` is a temporary JPEG, shrunk for upload and without EXIF data. */
  { outcome: 'picked'; uri: string } | { outcome: 'cancelled' | 'permissionDenied' | 'notAnImage' };

export interface PhotoPicker {
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
}

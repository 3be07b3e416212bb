export interface PhotoKey {
  userId: string;
  photoId: string;
}

/** JPEG files that survive restarts. Persist keys, not URIs: iOS moves the app's directory. */
export interface PhotoStore {
  /** Copies the temporary file that `PhotoPicker` returned. */
  savePickedPhoto(key: PhotoKey, pickedUri: string): Promise<void>;
  saveDownloadedPhoto(key: PhotoKey, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** A URI for an image component, or null when the photo is not on this device. */
  getUri(key: PhotoKey): Promise<string | null>;
  /** A part for a multipart upload, or null when the photo is not on this device. */
  readBlob(key: PhotoKey): Promise<Blob | null>;
  /** A `data:` URI to embed in a PDF, or null when the photo is not on this device. */
  readDataUri(key: PhotoKey): Promise<string | null>;
  listPhotoIds(userId: string): Promise<string[]>;
  /** Succeeds when the photo does not exist. */
  deletePhoto(key: PhotoKey): Promise<void>;
  deleteUserPhotos(userId: string): Promise<void>;
}

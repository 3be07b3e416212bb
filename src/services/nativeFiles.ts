import { randomUUID } from 'expo-crypto';
import { File, Paths, type Directory } from 'expo-file-system';

/**
 * Writes `content`, or a copy of it, to `destination`. It goes through a temporary file, so that
 * an interrupted write never leaves a truncated one.
 */
export async function saveFile(
  destination: File,
  content: File | Uint8Array | string,
): Promise<void> {
  const temporaryFile = new File(Paths.cache, randomUUID());
  if (content instanceof File) await content.copy(temporaryFile);
  else temporaryFile.write(content);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await temporaryFile.move(destination, { overwrite: true });
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

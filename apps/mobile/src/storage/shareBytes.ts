import type { RuntimeServices } from '../services';

const SHARE_DIRECTORY = 'share';

export function deleteSharedFiles({ fileStore }: RuntimeServices): void {
  fileStore.deleteDirectory(SHARE_DIRECTORY);
}

/** Returns the path for a file to share. Only the latest is kept, since another app may be reading it. */
export function prepareSharePath(services: RuntimeServices, fileName: string): string {
  deleteSharedFiles(services);
  return `${SHARE_DIRECTORY}/${fileName.replace(/[^\p{L}\p{N}.]+/gu, '-')}`;
}

/** Opens the share sheet for a file. fileName may contain text that the pilot typed. */
export function shareBytes(
  services: RuntimeServices,
  fileName: string,
  mimeType: string,
  bytes: Uint8Array,
): Promise<void> {
  const path = prepareSharePath(services, fileName);
  services.fileStore.writeBytes(path, bytes);
  return services.system.shareFile(path, mimeType);
}

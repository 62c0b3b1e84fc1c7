import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';

export const DOWNLOAD_DIRECTORY = `${DocumentDirectoryPath}/downloads`;

export function getAbsolutePath(filePath: string): string {
  return `${DOWNLOAD_DIRECTORY}/${filePath}`;
}

/** Resolves for an existing directory too. iOS would otherwise back it up to iCloud. */
export function createDownloadDirectory(): Promise<void> {
  return mkdir(DOWNLOAD_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
}

// FileStore on react-native-fs. Paths are derived on each use, since an iOS update moves the
// app's container.
import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  LibraryDirectoryPath,
  mkdir,
  moveFile,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import type { FileStore } from '../ports/FileStore';

// Android ignores this option; its manifest excludes everything from backups.
const EXCLUDE_FROM_BACKUP = { NSURLIsExcludedFromBackupKey: true };

const getMediaDirectory = () => `${DocumentDirectoryPath}/media`;
// react-native-share can expose only the cache directory to other Android apps.
const getShareDirectory = () => `${CachesDirectoryPath}/share`;
const getPath = (fileName: string) => `${getMediaDirectory()}/${fileName}`;
const getSharePath = (fileName: string) => `${getShareDirectory()}/${fileName}`;

async function deletePath(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}

async function prepareDirectories(): Promise<void> {
  await mkdir(getMediaDirectory(), EXCLUDE_FROM_BACKUP);
  if (Platform.OS === 'ios') {
    // AsyncStorage keeps its databases under this directory.
    await mkdir(`${LibraryDirectoryPath}/Application Support/async-storage`, EXCLUDE_FROM_BACKUP);
  }
}

export const fileStore: FileStore = {
  prepareDirectories,
  getPath,
  getUri: fileName => `file://${getPath(fileName)}`,
  importFile: (sourcePath, fileName) => moveFile(sourcePath, getPath(fileName)),

  async hasContent(fileName) {
    const path = getPath(fileName);
    return (await exists(path)) && (await stat(path)).size > 0;
  },

  getFreeSpaceBytes: async () => (await getFSInfo()).freeSpace,

  async createShareCopy(fileName) {
    const sharePath = getSharePath(fileName);
    await mkdir(getShareDirectory());
    // copyFile rejects on iOS when the destination exists.
    await deletePath(sharePath);
    await copyFile(getPath(fileName), sharePath);
    return `file://${sharePath}`;
  },

  deleteShareCopies: () => deletePath(getShareDirectory()),

  async deleteFile(fileName) {
    await deletePath(getSharePath(fileName));
    await deletePath(getPath(fileName));
  },

  async deleteAllFiles() {
    await deletePath(getShareDirectory());
    await deletePath(getMediaDirectory());
    await prepareDirectories();
  },
};

import { mkdir } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { fileStore } from './fileStore';

const mockFileSizes = new Map<string, number>();

jest.mock('@dr.pogodin/react-native-fs', () => {
  const findPaths = (root: string) =>
    [...mockFileSizes.keys()].filter(path => path === root || path.startsWith(`${root}/`));
  return {
    DocumentDirectoryPath: '/Documents',
    CachesDirectoryPath: '/Caches',
    LibraryDirectoryPath: '/Library',
    mkdir: jest.fn(),
    exists: async (path: string) => findPaths(path).length > 0,
    stat: async (path: string) => ({ size: mockFileSizes.get(path) }),
    async copyFile(sourcePath: string, targetPath: string) {
      if (mockFileSizes.has(targetPath)) throw new Error(`EEXIST: ${targetPath}`);
      mockFileSizes.set(targetPath, mockFileSizes.get(sourcePath) ?? 0);
    },
    async unlink(root: string) {
      if (findPaths(root).length === 0) throw new Error(`ENOENT: ${root}`);
      findPaths(root).forEach(path => mockFileSizes.delete(path));
    },
  };
});

beforeEach(() => {
  jest.clearAllMocks();
  mockFileSizes.clear();
  mockFileSizes.set('/Documents/media/a.jpg', 100);
});

it.each(['/Documents/media', '/Library/Application Support/async-storage'])(
  'excludes %s from iOS backups',
  async directory => {
    Platform.OS = 'ios';
    await fileStore.prepareDirectories();
    expect(mkdir).toHaveBeenCalledWith(directory, { NSURLIsExcludedFromBackupKey: true });
  },
);

it.each([
  ['a.jpg', true],
  ['empty.mp4', false],
  ['missing.jpg', false],
])('reports hasContent(%s) as %s', async (fileName, expected) => {
  mockFileSizes.set('/Documents/media/empty.mp4', 0);
  expect(await fileStore.hasContent(fileName)).toBe(expected);
});

it('shares the same file twice from the cache directory', async () => {
  await fileStore.createShareCopy('a.jpg');
  expect(await fileStore.createShareCopy('a.jpg')).toBe('file:///Caches/share/a.jpg');
});

it('deletes a file together with its share copy', async () => {
  await fileStore.createShareCopy('a.jpg');
  await fileStore.deleteFile('a.jpg');
  expect(mockFileSizes.size).toBe(0);
});

it('accepts the deletion of a missing file', async () => {
  await expect(fileStore.deleteFile('missing.jpg')).resolves.toBeUndefined();
});

it('deletes every file and share copy', async () => {
  await fileStore.createShareCopy('a.jpg');
  await fileStore.deleteAllFiles();
  expect(mockFileSizes.size).toBe(0);
});

it('recreates the media directory after deleting all files', async () => {
  await fileStore.deleteAllFiles();
  expect(mkdir).toHaveBeenCalledWith('/Documents/media', { NSURLIsExcludedFromBackupKey: true });
});

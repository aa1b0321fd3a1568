import { Platform } from 'react-native';

/** File contents by path. */
export const files = new Map<string, string>();
const directories = new Set<string>();

export function clearFileSystem() {
  files.clear();
  directories.clear();
}

function getDirectory(path: string) {
  return path.slice(0, path.lastIndexOf('/'));
}

function rejectWithEnoent(path: string) {
  return Promise.reject(new Error(`ENOENT: no such file or directory, open '${path}'`));
}

/** The part of react-native-fs that the bindings use, with its failure conditions. */
export const fakeFileSystem = {
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/documents',
  downloadFile: jest.fn(),
  stopDownload: jest.fn(),
  getFSInfo: () => Promise.resolve({ totalSpace: 64e9, freeSpace: 5e9 }),
  exists: (path: string) => Promise.resolve(files.has(path)),
  mkdir: (path: string) => Promise.resolve(directories.add(path)),
  unlink: (path: string) => (files.delete(path) ? Promise.resolve() : rejectWithEnoent(path)),
  readDir(directory: string) {
    const entries = [...files.keys()]
      .filter((path) => getDirectory(path) === directory)
      .map((path) => ({ name: path.slice(directory.length + 1) }));
    return directories.has(directory) ? Promise.resolve(entries) : rejectWithEnoent(directory);
  },
  copyFile(source: string, destination: string) {
    const content = files.get(source.replace('file://', ''));
    if (content === undefined || !directories.has(getDirectory(destination))) {
      return rejectWithEnoent(source);
    }
    if (Platform.OS === 'ios' && files.has(destination)) {
      return Promise.reject(new Error('An item with the same name already exists.'));
    }
    return Promise.resolve(files.set(destination, content));
  },
};

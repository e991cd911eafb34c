// An in-memory native module under react-native-fs, so that tests run its real JavaScript
// (path handling and UTF-8 codec). Where the platforms differ, it behaves as iOS.
import { dirname } from 'node:path';
import { NativeModules } from 'react-native';

/** Path to Buffer. */
export const storedFiles = new Map();
/** Path to the options of mkdir. */
export const storedDirectories = new Map();

export function createNativeError(code) {
  return Object.assign(new Error(code), { code });
}

export const nativeFileSystem = {
  RNFSDocumentDirectoryPath: '/Documents',
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  exists: async path => storedFiles.has(path),
  mkdir: async (path, options) => storedDirectories.set(path, options),
  readFile: async path => storedFiles.get(path).toString('base64'),
  stat: async path => ({ size: storedFiles.get(path).length }),
  async moveFile(sourcePath, destinationPath) {
    if (storedFiles.has(destinationPath)) {
      throw createNativeError('EEXIST');
    }
    storedFiles.set(destinationPath, storedFiles.get(sourcePath));
    storedFiles.delete(sourcePath);
  },
  async unlink(path) {
    const matches = [...storedFiles.keys()].filter(
      filePath => filePath === path || dirname(filePath) === path,
    );
    if (matches.length === 0) {
      throw createNativeError('ENOENT');
    }
    matches.forEach(filePath => storedFiles.delete(filePath));
  },
  async writeFile(path, base64) {
    if (!storedDirectories.has(dirname(path))) {
      throw createNativeError('ENOENT');
    }
    storedFiles.set(path, Buffer.from(base64, 'base64'));
  },
};

export function loadReactNativeFs() {
  NativeModules.RNFSManager = nativeFileSystem;
  return jest.requireActual('react-native-fs');
}

import { GalpiDirectory } from '@/modules/galpi-directory';

import {
  DIRECTORY_ACCESS_ERROR_CODES,
  DirectoryAccessError,
  type DirectoryAccess,
} from '../directoryAccess';
import { findErrorCode } from './nativeError';
import { getSandboxUri } from './sandboxUri';

function throwAccessError(error: unknown): never {
  const code = findErrorCode(error, DIRECTORY_ACCESS_ERROR_CODES) ?? 'ioFailure';
  throw new DirectoryAccessError(code, String(error));
}

export const directoryAccess: DirectoryAccess = {
  pickDirectory: () => GalpiDirectory.pickDirectory().catch(throwAccessError),

  async openDirectory(storedBookmark) {
    const { directoryId, bookmark } =
      await GalpiDirectory.openDirectory(storedBookmark).catch(throwAccessError);
    return {
      bookmark,
      listEntries: (path) => GalpiDirectory.listEntries(directoryId, path).catch(throwAccessError),
      getEntry: (path) => GalpiDirectory.getEntry(directoryId, path).catch(throwAccessError),
      readFile: (path) => GalpiDirectory.readFile(directoryId, path).catch(throwAccessError),
      writeFile: (path, bytes, expectedBytes) =>
        GalpiDirectory.writeFile(directoryId, path, bytes, expectedBytes).catch(throwAccessError),
      createDirectory: (path) =>
        GalpiDirectory.createDirectory(directoryId, path).catch(throwAccessError),
      moveEntry: (sourcePath, destinationPath) =>
        GalpiDirectory.moveEntry(directoryId, sourcePath, destinationPath).catch(throwAccessError),
      deleteEntry: (path) => GalpiDirectory.deleteEntry(directoryId, path).catch(throwAccessError),
      importFile: (sourcePath, path) =>
        GalpiDirectory.importFile(directoryId, getSandboxUri(sourcePath), path).catch(
          throwAccessError,
        ),
      exportFile: (path, destinationPath) =>
        GalpiDirectory.exportFile(directoryId, path, getSandboxUri(destinationPath)).catch(
          throwAccessError,
        ),
      close: () => GalpiDirectory.closeDirectory(directoryId),
    };
  },
};

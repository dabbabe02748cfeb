import { Directory, File, Paths } from 'expo-file-system';
// `Directory.list` and `Directory.delete` are synchronous, and a directory can hold thousands of thumbnails.
import { deleteAsync, readDirectoryAsync } from 'expo-file-system/legacy';
import { ApiError } from '../api/apiError';
import type { FileStore } from './platformServices';

function prepareFile(path: string): File {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Files in the document directory, which the system never clears. */
export const documentFileStore: FileStore = {
  async copyFile(sourceUri, path) {
    const source = new File(sourceUri);
    if (!source.exists) throw new ApiError('photo_missing', 'sourceUri names a file that does not exist');
    await source.copy(prepareFile(path));
  },

  async writeFile(path, bytes) {
    // An interrupted write must not leave a truncated file at `path`.
    const partialFile = prepareFile(`${path}.partial`);
    partialFile.write(bytes);
    await partialFile.move(new File(Paths.document, path), { overwrite: true });
  },

  getUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },

  async listFileNames(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? readDirectoryAsync(directory.uri) : [];
  },

  deletePath: (path) => deleteAsync(Paths.join(Paths.document, path), { idempotent: true }),
};

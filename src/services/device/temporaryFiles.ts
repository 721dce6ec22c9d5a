import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const RESERVED_CHARACTERS = /[\\/:*?"<>|#%[\]{}^`]/g;

function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, 'temporary');
}

/** A location in the cache for a new file called `fileName`. The file itself is not created. */
export function reserveTemporaryFile(fileName: string): File {
  const directory = new Directory(getTemporaryDirectory(), randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, fileName.replace(RESERVED_CHARACTERS, '-'));
}

/** Call at start-up: a receiving app may still read a shared file after the share sheet closes. */
export function deleteTemporaryFiles(): void {
  const directory = getTemporaryDirectory();
  if (directory.exists) {
    directory.delete();
  }
}

import { Directory, Paths } from 'expo-file-system';

/** Returns the cache directory that `FileStore.deleteTemporaryFiles` deletes. It may not exist. */
export function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, 'temporary');
}

import { Directory, File, Paths } from "expo-file-system";
import type { FileCache } from "../services";

/** A subdirectory keeps these files apart from the fonts and assets that Expo caches. */
const DIRECTORY_NAME = "codetempo";

export const deviceFileCache: FileCache = {
  async writeFile(fileName, content) {
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    await file.write(content);
    return file.uri;
  },

  async deleteAllFiles() {
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },
};

import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** The subdirectory of the document directory into which expo-audio records. */
const DIRECTORY_NAME = Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio';

/** Resolves `fileName` on each use, because the app's container path can change with an update. */
export function getRecordingFile(fileName) {
  return new File(Paths.document, DIRECTORY_NAME, fileName);
}

export const recordingFiles = {
  getAvailableBytes: () => Paths.availableDiskSpace,

  hasAudio(fileName) {
    const file = getRecordingFile(fileName);
    return file.exists && file.size > 0;
  },

  deleteFile(fileName) {
    const file = getRecordingFile(fileName);
    if (file.exists) file.delete();
  },

  /** Includes files without a database row. The directory stays, since it carries the backup exclusion on iOS. */
  deleteAllFiles() {
    const directory = new Directory(Paths.document, DIRECTORY_NAME);
    if (directory.exists) directory.list().forEach((entry) => entry.delete());
  },
};

import {unzipSync} from 'fflate';
import type {PickedFile} from '@/adapters/FileSharing';
import type {HistoryFile} from '@/services/api/generated/api';
import {checkByteCount, checkHistoryFiles} from './historyLimits';

const ZIP_NAME = /\.zip$/i;
const TABLE_NAME = /\.(csv|tsv|txt)$/i;

/** Letterboxd's files with no titles. `profile.csv` holds an email address. */
const PRIVATE_FILE_NAME = /^(profile|comments)[^a-z]*\.csv$/i;

/** An archive that the user packed again can have one directory around its files. */
const NEEDED_ENTRY_PATH =
  /^([^/]+\/)?(watchlist|watched|ratings|reviews|diary|likes\/films)\.csv$/i;

/** These directories reuse the names of the needed files. */
const IGNORED_ENTRY_PATH = /^(deleted\/|orphaned\/|lists\/|likes\/(?!films))/i;

interface UnpackedFile {
  path: string;
  bytes: Uint8Array;
}

/** Calls `reserveBytes` with each needed entry's declared size before it inflates the entry. */
function unpackArchive(
  archive: Uint8Array,
  reserveBytes: (byteCount: number) => void,
): UnpackedFile[] {
  const bytesByPath = unzipSync(archive, {
    filter: ({name, originalSize}) => {
      const isNeeded =
        NEEDED_ENTRY_PATH.test(name) && !IGNORED_ENTRY_PATH.test(name);
      reserveBytes(isNeeded ? originalSize : 0);
      return isNeeded;
    },
  });
  return Object.entries(bytesByPath).map(([path, bytes]) => ({path, bytes}));
}

/** Returns the only files that leave the device. Throws `HistoryFileError` past a limit. */
export async function readHistoryFiles(
  pickedFiles: PickedFile[],
): Promise<HistoryFile[]> {
  let totalByteCount = 0;
  function reserveBytes(byteCount: number): void {
    totalByteCount += byteCount;
    checkByteCount(totalByteCount);
  }

  const unpackedFiles: UnpackedFile[] = [];
  for (const file of pickedFiles) {
    if (ZIP_NAME.test(file.name)) {
      checkByteCount(file.byteCount);
      unpackedFiles.push(
        ...unpackArchive(await file.readBytes(), reserveBytes),
      );
    } else if (
      TABLE_NAME.test(file.name) &&
      !PRIVATE_FILE_NAME.test(file.name)
    ) {
      reserveBytes(file.byteCount);
      unpackedFiles.push({path: file.name, bytes: await file.readBytes()});
    }
  }
  const files = unpackedFiles.map(({path, bytes}) => ({
    path,
    text: new TextDecoder().decode(bytes),
  }));
  checkHistoryFiles(files);
  return files;
}

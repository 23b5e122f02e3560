import {getDocumentAsync, type DocumentPickerAsset} from 'expo-document-picker';
import {File, Paths} from 'expo-file-system';
import Share from 'react-native-share';
import type {FileSharing, PickedFile} from '../FileSharing';

const FILE_SCHEME = 'file://';

/** On Android, react-native-share can expose the internal cache but not the external one, which view-shot may use. */
async function shareFromCache(
  name: string,
  mimeType: string,
  content: string | Uint8Array,
): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({overwrite: true});
  await file.write(content);
  await Share.open({url: file.uri, type: mimeType, failOnCancel: false});
}

function toPickedFile({name, uri}: DocumentPickerAsset): PickedFile {
  const file = new File(uri);
  return {name, byteCount: file.size, readBytes: () => file.bytes()};
}

export const fileSharing: FileSharing = {
  shareImage: async imageUri => {
    // On iOS, view-shot returns a path with no scheme.
    const image = new File(
      imageUri.startsWith(FILE_SCHEME) ? imageUri : FILE_SCHEME + imageUri,
    );
    await shareFromCache('matine.png', 'image/png', await image.bytes());
  },
  shareTextFile: ({name, mimeType, content}) =>
    shareFromCache(name, mimeType, content),
  pickFiles: async () => {
    // No type filter: Android's file providers disagree on a CSV file's MIME type.
    const {assets} = await getDocumentAsync({
      multiple: true,
      copyToCacheDirectory: true,
    });
    return assets?.map(toPickedFile) ?? [];
  },
};

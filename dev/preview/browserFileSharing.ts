import type {FileSharing, PickedFile} from '@/adapters/FileSharing';

function downloadFile(url: string, name: string): void {
  Object.assign(document.createElement('a'), {
    href: url,
    download: name,
  }).click();
}

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

/** Sharing downloads the file. */
export const browserFileSharing: FileSharing = {
  shareImage: async imageUri => downloadFile(imageUri, 'matine.png'),
  shareTextFile: async ({name, mimeType, content}) =>
    downloadFile(
      URL.createObjectURL(new Blob([content], {type: mimeType})),
      name,
    ),
  pickFiles: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        multiple: true,
      });
      input.addEventListener('change', () =>
        resolve(Array.from(input.files ?? [], toPickedFile)),
      );
      input.addEventListener('cancel', () => resolve([]));
      input.click();
    }),
};

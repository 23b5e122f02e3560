import type {FileSharing, PickedFile, TextFile} from '@/adapters/FileSharing';

export interface FakeFileSharing extends FileSharing {
  sharedImageUris: string[];
  sharedTextFiles: TextFile[];
  /** What the next `pickFiles` call returns. */
  filesToPick: PickedFile[];
}

export function createFakeFileSharing(): FakeFileSharing {
  const fileSharing: FakeFileSharing = {
    sharedImageUris: [],
    sharedTextFiles: [],
    filesToPick: [],
    shareImage: async imageUri => {
      fileSharing.sharedImageUris.push(imageUri);
    },
    shareTextFile: async file => {
      fileSharing.sharedTextFiles.push(file);
    },
    pickFiles: async () => fileSharing.filesToPick,
  };
  return fileSharing;
}

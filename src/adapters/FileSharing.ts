export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

/** A dismissed system sheet is not an error: each method resolves. */
export interface FileSharing {
  /** @param imageUri A PNG captured by react-native-view-shot. */
  shareImage(imageUri: string): Promise<void>;
  shareTextFile(file: TextFile): Promise<void>;
  pickFiles(): Promise<PickedFile[]>;
}

export interface PickedFile {
  name: string;
  /** In Base64. Null if the file is larger than the requested limit. */
  content: string | null;
}

export interface FilePicker {
  /** Opens the system's picker. Resolves to null if the user cancels. */
  pickFile(maxByteCount: number): Promise<PickedFile | null>;
}

export type ImageOrigin = 'camera' | 'library';

type PickFailure = 'permission_denied' | 'unavailable';

export interface PickResult {
  /** Temporary files. Empty if the user cancelled. */
  uris: string[];
  failure?: PickFailure;
}

export interface ImagePicker {
  /** Asks for the permission that `origin` needs, if any, and then opens the system's picker. */
  pickImages(origin: ImageOrigin, maxCount: number): Promise<PickResult>;
  openPermissionSettings(): Promise<void>;
}

export interface StoredImage {
  uri: string;
  /** The value that makes `FormData` send the file. */
  formPart: unknown;
}

/** Keeps JPEG files where the system does not purge them, until they are uploaded. */
export interface ImageStore {
  /** Stores a copy of `sourceUri` whose longer side is at most `maxSize` pixels. */
  saveImage(key: string, sourceUri: string, maxSize: number): Promise<void>;
  findImage(key: string): Promise<StoredImage | null>;
  listImageKeys(): Promise<string[]>;
  deleteImage(key: string): Promise<void>;
  /** Deletes the downloads that `ImageView` has cached. */
  clearDownloadCache(): Promise<void>;
}

/** The view fills its parent. */
export interface ImageViewProps {
  uri: string;
  /** The `Authorization` header, for a `uri` on the server. */
  authorization?: string;
  fit: 'cover' | 'contain';
  onError(): void;
}

import type { ImageStore, StoredImage } from '@/platform/images';

export class MemoryImageStore implements ImageStore {
  private readonly images = new Map<string, StoredImage>();

  async saveImage(key: string, sourceUri: string): Promise<void> {
    this.images.set(key, { uri: sourceUri, formPart: sourceUri });
  }

  async findImage(key: string): Promise<StoredImage | null> {
    return this.images.get(key) ?? null;
  }

  async listImageKeys(): Promise<string[]> {
    return [...this.images.keys()];
  }

  async deleteImage(key: string): Promise<void> {
    this.images.delete(key);
  }

  async clearDownloadCache(): Promise<void> {}
}

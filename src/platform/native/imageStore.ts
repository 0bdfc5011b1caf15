import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Image } from 'expo-image';
import BlobUtil from 'react-native-blob-util';
import type { ImageStore } from '../images';

const { fs } = BlobUtil;
// On iOS this path changes with an app update, so only keys are stored.
const IMAGE_DIRECTORY = `${fs.dirs.DocumentDir}/images`;
const FILE_EXTENSION = '.jpg';
const JPEG_QUALITY = 80;

const getPath = (key: string) => `${IMAGE_DIRECTORY}/${key}${FILE_EXTENSION}`;

export const imageStore: ImageStore = {
  async saveImage(key, sourceUri, maxSize) {
    const resizedImage = await ImageResizer.createResizedImage(
      sourceUri,
      maxSize,
      maxSize,
      'JPEG',
      JPEG_QUALITY,
      0,
      null,
      false,
      { onlyScaleDown: true },
    );
    if (!(await fs.exists(IMAGE_DIRECTORY))) {
      await fs.mkdir(IMAGE_DIRECTORY);
    }
    await fs.mv(resizedImage.path, getPath(key));
  },
  async findImage(key) {
    const uri = `file://${getPath(key)}`;
    return (await fs.exists(getPath(key)))
      ? { uri, formPart: { uri, name: 'image.jpg', type: 'image/jpeg' } }
      : null;
  },
  async listImageKeys() {
    const fileNames = (await fs.exists(IMAGE_DIRECTORY))
      ? await fs.ls(IMAGE_DIRECTORY)
      : [];
    return fileNames.map(fileName => fileName.replace(FILE_EXTENSION, ''));
  },
  deleteImage: key => fs.unlink(getPath(key)),
  async clearDownloadCache() {
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};

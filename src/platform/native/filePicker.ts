import { getDocumentAsync } from 'expo-document-picker';
import BlobUtil from 'react-native-blob-util';
import type { FilePicker } from '../filePicker';

const { fs } = BlobUtil;

export const filePicker: FilePicker = {
  async pickFile(maxByteCount) {
    // Banks and file providers give CSV files many media types, so none is filtered out.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) {
      return null;
    }
    const copyPath = decodeURIComponent(asset.uri.replace('file://', ''));
    try {
      const { size } = await fs.stat(copyPath);
      return {
        name: asset.name,
        content:
          size > maxByteCount ? null : await fs.readFile(copyPath, 'base64'),
      };
    } finally {
      await fs.unlink(copyPath);
    }
  },
};

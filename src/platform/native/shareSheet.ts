import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { ShareSheet } from '../shareSheet';

const { fs } = BlobUtil;
// On Android, react-native-share can share files from the cache directory only.
const DOWNLOAD_DIRECTORY = `${fs.dirs.CacheDir}/shared`;
const DOWNLOAD_TIMEOUT_MS = 60_000;

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
  async shareFile({ url, headers, fileName, mimeType }) {
    // The receiving app can read a file after the sheet closes, so it is deleted before the next download.
    if (await fs.exists(DOWNLOAD_DIRECTORY)) {
      await fs.unlink(DOWNLOAD_DIRECTORY);
    }
    const response = await BlobUtil.config({
      path: `${DOWNLOAD_DIRECTORY}/${fileName}`,
      timeout: DOWNLOAD_TIMEOUT_MS,
    }).fetch('GET', url, headers);
    const { status } = response.info();
    if (status !== 200) {
      throw new Error(`download of fileName=${fileName} returned ${status}`);
    }
    await Share.open({
      url: encodeURI(`file://${response.path()}`),
      type: mimeType,
      failOnCancel: false,
    });
  },
};

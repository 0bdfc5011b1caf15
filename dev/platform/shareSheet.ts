import axios from 'axios';
import type { ShareSheet } from '@/platform/shareSheet';

export const shareSheet: ShareSheet = {
  async shareText(text) {
    window.prompt('A phone opens its share sheet with this text:', text);
  },
  async shareFile({ url, headers, fileName }) {
    const response = await axios.get<Blob>(url, {
      headers,
      responseType: 'blob',
    });
    const link = document.createElement('a');
    link.href = URL.createObjectURL(response.data);
    link.download = fileName;
    link.click();
  },
};

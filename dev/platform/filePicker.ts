import { fromByteArray } from 'base64-js';
import type { FilePicker } from '@/platform/filePicker';

export function chooseFiles(
  options: Partial<Pick<HTMLInputElement, 'accept' | 'multiple'>> = {},
): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', ...options });
  return new Promise(resolve => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export const filePicker: FilePicker = {
  async pickFile(maxByteCount) {
    const [file] = await chooseFiles();
    if (!file) {
      return null;
    }
    return {
      name: file.name,
      content:
        file.size > maxByteCount
          ? null
          : fromByteArray(new Uint8Array(await file.arrayBuffer())),
    };
  },
};

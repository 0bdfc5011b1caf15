import type { Appearance } from '@/platform/appearance';

export const appearance: Appearance = {
  setColorScheme(colorScheme) {
    document.getElementById('root')!.style.colorScheme =
      colorScheme === 'system' ? 'light dark' : colorScheme;
  },
};

import { showToast } from '@/components';
import type { NoteLink } from '@/domain/notes/links';
import { useServices } from '@/hooks/useServices';

export function useOpenLink(): (link: NoteLink) => Promise<void> {
  const { links } = useServices().platform;
  return ({ url }) =>
    links
      .openUrl(url)
      .catch(() => showToast('No app on this phone can open that.'));
}

import { joinNoteText, type NoteContent } from '@/domain/notes/content';
import { findLinks, type NoteLink } from '@/domain/notes/links';
import { useDebouncedResult } from '@/hooks/useDebouncedResult';
import { useServices } from '@/hooks/useServices';

const DETECTION_DELAY_MS = 300;

/** Returns the links of `content` as of the last pause in typing. */
export function useNoteLinks(content: NoteContent): NoteLink[] {
  const { region } = useServices().platform.device;
  const links = useDebouncedResult(content, DETECTION_DELAY_MS, async () =>
    findLinks(joinNoteText(content), region),
  );
  return links ?? [];
}

import Link from 'lucide-react-native/icons/link';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import { ChipButton, ChipRow } from '@/components';
import { joinNoteText, type NoteContent } from '@/domain/notes/content';
import { findLinks } from '@/domain/notes/links';
import { useDebouncedResult } from '@/hooks/useDebouncedResult';
import { useServices } from '@/hooks/useServices';
import { useOpenLink } from '../useOpenLink';

const DETECTION_DELAY_MS = 300;

const LINK_KINDS = {
  web: { icon: Link, verb: 'Open' },
  email: { icon: Mail, verb: 'Write to' },
  phone: { icon: Phone, verb: 'Call' },
  address: { icon: MapPin, verb: 'Show a map of' },
};

export function LinkChips({ content }: { content: NoteContent }) {
  const { region } = useServices().platform.device;
  const openLink = useOpenLink();
  const text = joinNoteText(content);
  const links = useDebouncedResult(text, DETECTION_DELAY_MS, async () =>
    findLinks(text, region),
  );
  return links?.length ? (
    <ChipRow>
      {links.map(link => (
        <ChipButton
          key={link.url}
          icon={LINK_KINDS[link.kind].icon}
          label={link.text}
          accessibilityLabel={`${LINK_KINDS[link.kind].verb} ${link.text}`}
          onPress={() => openLink(link)}
        />
      ))}
    </ChipRow>
  ) : null;
}

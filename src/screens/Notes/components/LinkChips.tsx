import Link from 'lucide-react-native/icons/link';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import { ChipButton, ChipRow } from '@/components';
import type { NoteLink } from '@/domain/notes/links';
import { useOpenLink } from '../useOpenLink';

const LINK_KINDS = {
  web: { icon: Link, verb: 'Open' },
  email: { icon: Mail, verb: 'Write to' },
  phone: { icon: Phone, verb: 'Call' },
  address: { icon: MapPin, verb: 'Show a map of' },
};

export function LinkChips({ links }: { links: NoteLink[] }) {
  const openLink = useOpenLink();
  return (
    <ChipRow>
      {links.map(link => (
        <ChipButton
          key={link.url}
          tone="accent"
          icon={LINK_KINDS[link.kind].icon}
          label={link.text}
          accessibilityLabel={`${LINK_KINDS[link.kind].verb} ${link.text}`}
          onPress={() => openLink(link)}
        />
      ))}
    </ChipRow>
  );
}

import BellOff from 'lucide-react-native/icons/bell-off';
import { Banner } from '..';
import { formatAddress } from '@/domain/addresses';
import {
  getAddressKind,
  type AddressKind,
} from '@/domain/reminders/escalation';
import { useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import type { Channel, Contact } from '@/services/api/types';
import { formatNames } from '@/text/phrases';

const ADDRESS_KINDS: AddressKind[] = ['phone', 'email'];
const NO_BREAK_SPACE = '\u00A0';
const SCOPE_TEXTS = { phone: 'texts, WhatsApp and calls', email: 'e-mails' };

interface OptOutBannersProps {
  contacts?: Contact[];
  includesOwner?: boolean;
  /** Limits the banners to the opt-outs that affect these channels. */
  channels?: Channel[];
}

/** Says who has opted out, and how they can opt in again. */
export function OptOutBanners({
  contacts = [],
  includesOwner,
  channels,
}: OptOutBannersProps) {
  const user = useUser();
  const smsNumber = useAppSelector(state => state.cache.smsNumber);
  const people = includesOwner
    ? [{ ...user, name: 'You' }, ...contacts]
    : contacts;
  const instructions = {
    phone: smsNumber
      ? `text START to ${formatAddress(smsNumber).replaceAll(' ', NO_BREAK_SPACE)}`
      : 'reply START to a message from Belfry',
    email: 'reply START to a reminder’s e-mail, or use its link',
  };
  return ADDRESS_KINDS.filter(
    kind => channels?.map(getAddressKind).includes(kind) ?? true,
  ).map(kind => {
    const optedOutPeople = people.filter(
      person => person[`is_${kind}_opted_out`],
    );
    const pronoun = optedOutPeople[0]?.id === user.id ? 'You' : 'They';
    return (
      optedOutPeople.length > 0 && (
        <Banner
          key={kind}
          icon={BellOff}
          title={`${formatNames(optedOutPeople.map(({ name }) => name))} opted out of ${SCOPE_TEXTS[kind]}`}
          message={`${pronoun} can ${instructions[kind]} to get them again.`}
        />
      )
    );
  });
}

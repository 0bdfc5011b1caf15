import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { Icon, ListRow } from '@/components';
import { formatAddress } from '@/domain/addresses';
import type { AddressKind } from '@/domain/reminders/escalation';
import { useUser } from '@/hooks/useUser';

const APPEARANCE = {
  phone: {
    icon: Phone,
    title: 'Phone',
    verifiedTitle: 'Verified phone',
    purpose: 'For texts, WhatsApp and calls',
  },
  email: {
    icon: Mail,
    title: 'E-mail',
    verifiedTitle: 'Verified e-mail',
    purpose: 'For e-mail reminders',
  },
};

export function AddressRow({ kind }: { kind: AddressKind }) {
  const navigation = useNavigation();
  const address = useUser()[kind];
  const { icon, title, verifiedTitle, purpose } = APPEARANCE[kind];
  return (
    <ListRow
      title={address ? verifiedTitle : title}
      subtitle={address ? formatAddress(address) : purpose}
      value={address ? 'Change' : 'Add'}
      leading={<Icon icon={icon} />}
      onPress={() => navigation.navigate('VerifyAddress', { kind })}
    />
  );
}

import BellOff from 'lucide-react-native/icons/bell-off';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import {
  Banner,
  Button,
  Card,
  IconTile,
  ListRow,
  PlainHeader,
  RowCard,
  Screen,
  ScrollArea,
  showToast,
  Text,
} from '@/components';
import { ReauthenticationForm } from '@/components/auth/ReauthenticationForm';
import { useAppDispatch } from '@/hooks/useStore';
import { deleteAccount } from '@/redux/account/session';
import { DataDownloadRow } from './components/DataDownloadRow';

const CONSEQUENCES = [
  {
    icon: BellOff,
    tone: 'warning',
    title: 'Reminders stop now',
    subtitle:
      'Also those for family, teams and clients. Nobody is told, so cancel any bookings first.',
  },
  {
    icon: Trash,
    tone: 'danger',
    title: 'Your things are erased',
    subtitle:
      'Every device is signed out. Your records go at once, even notes you shared. Photos follow within 30 days.',
  },
  {
    icon: Users,
    tone: 'blue',
    title: 'Shared expenses and bills stay',
    subtitle:
      'The others keep their balances, and see you as “Former member”. Receipts, and what you added to their notes, stay too.',
  },
] as const;

export function DeleteAccountScreen() {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  async function submitCode(address: string, code: string): Promise<void> {
    await dispatch(deleteAccount(address, code));
    showToast('Your account has been deleted.');
  }

  return (
    <Screen
      footer={
        !isConfirming && (
          <Button
            variant="danger"
            label="Continue to delete"
            onPress={() => setIsConfirming(true)}
          />
        )
      }
    >
      <PlainHeader title="Delete account" />
      {isConfirming ? (
        <ScrollArea key="confirmation" isForm>
          <Card>
            <Text role="heading" variant="section">
              Confirm that it’s you
            </Text>
            <ReauthenticationForm
              destructiveLabel="Delete my account for good"
              submitCode={submitCode}
            />
          </Card>
        </ScrollArea>
      ) : (
        <ScrollArea isForm>
          <Banner tone="danger" title="This can’t be undone" />
          <RowCard>
            {CONSEQUENCES.map(({ icon, tone, ...texts }) => (
              <ListRow
                key={texts.title}
                {...texts}
                leading={<IconTile icon={icon} tone={tone} />}
              />
            ))}
          </RowCard>
          <RowCard>
            <DataDownloadRow />
          </RowCard>
        </ScrollArea>
      )}
    </Screen>
  );
}

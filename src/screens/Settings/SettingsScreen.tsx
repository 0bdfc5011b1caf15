import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Gauge from 'lucide-react-native/icons/gauge';
import Import from 'lucide-react-native/icons/import';
import LogOut from 'lucide-react-native/icons/log-out';
import Palette from 'lucide-react-native/icons/palette';
import Send from 'lucide-react-native/icons/send';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import {
  Avatar,
  Button,
  Icon,
  ListRow,
  RowCard,
  Screen,
  ScrollArea,
  SectionHeader,
  SyncedRow,
  TintedHeader,
} from '@/components';
import { OptOutBanners } from '@/components/contacts/OptOutBanners';
import { BaseCurrencyRow } from '@/components/money/BaseCurrencyRow';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useUser } from '@/hooks/useUser';
import type { ScreenProps } from '@/navigation/routes';
import { CHANNEL_TEXTS } from '@/text/deliveries';
import { AccountTimeZoneRow } from './components/AccountTimeZoneRow';
import { AddressRow } from './components/AddressRow';
import { DataDownloadRow } from './components/DataDownloadRow';
import { LockRow } from './components/LockRow';
import { NotificationPermissionRow } from './components/NotificationPermissionRow';
import { SignOutDialog } from './components/SignOutDialog';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const user = useUser();
  const name = user.name ?? '';
  const signOutDialog = useDisclosure();
  const header = (
    <TintedHeader hasBackButton title="Settings">
      <RowCard>
        <SyncedRow
          recordId={user.id}
          title={name}
          subtitle="Edit your profile"
          leading={<Avatar name={name} size={52} />}
          hasChevron
          onPress={() => navigation.navigate('ProfileEditor')}
        />
      </RowCard>
    </TintedHeader>
  );

  return (
    <Screen>
      <ScrollArea isForm header={header}>
        <SectionHeader title="Reaching you" />
        <OptOutBanners includesOwner />
        <RowCard>
          <AddressRow kind="phone" />
          <AddressRow kind="email" />
          <NotificationPermissionRow />
          <ListRow
            title="Default channels"
            subtitle={user.default_channels
              .map(channel => CHANNEL_TEXTS[channel].shortName)
              .join(' › ')}
            leading={<Icon icon={Send} />}
            hasChevron
            onPress={() => navigation.navigate('DefaultChannels')}
          />
          <AccountTimeZoneRow />
        </RowCard>

        <SectionHeader title="Money" />
        <RowCard>
          <ListRow
            title="Budgets"
            subtitle="A monthly limit for each category"
            leading={<Icon icon={ChartPie} />}
            hasChevron
            onPress={() => navigation.navigate('Budgets')}
          />
          <BaseCurrencyRow />
        </RowCard>

        <SectionHeader title="This phone" />
        <RowCard>
          <LockRow />
          <ListRow
            title="Calendars"
            subtitle="Show this phone’s events in Plan"
            leading={<Icon icon={CalendarDays} />}
            hasChevron
            onPress={() => navigation.navigate('PhoneCalendars')}
          />
          <ListRow
            title="Appearance"
            subtitle="Theme, colour and text size"
            leading={<Icon icon={Palette} />}
            hasChevron
            onPress={() => navigation.navigate('Appearance')}
          />
        </RowCard>

        <SectionHeader title="Your account" />
        <RowCard>
          <ListRow
            title="Signed-in devices"
            leading={<Icon icon={Smartphone} />}
            hasChevron
            onPress={() => navigation.navigate('Devices')}
          />
          <ListRow
            title="Storage and limits"
            leading={<Icon icon={Gauge} />}
            hasChevron
            onPress={() => navigation.navigate('Usage')}
          />
          <ListRow
            title="Import"
            subtitle="From a bank, Splitwise or Todoist"
            leading={<Icon icon={Import} />}
            hasChevron
            onPress={() => navigation.navigate('Import')}
          />
          <DataDownloadRow />
          <ListRow
            title="Delete account"
            leading={<Icon icon={Trash} color="danger" />}
            hasChevron
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowCard>
        <Button
          variant="secondary"
          icon={LogOut}
          label="Sign out"
          onPress={signOutDialog.open}
        />
      </ScrollArea>
      {signOutDialog.isOpen && <SignOutDialog onCancel={signOutDialog.close} />}
    </Screen>
  );
}

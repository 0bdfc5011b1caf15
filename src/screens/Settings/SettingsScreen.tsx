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
  Icon,
  ListRow,
  RowCard,
  Screen,
  ScrollArea,
  SyncedRow,
  TintedHeader,
} from '@/components';
import { OptOutBanners } from '@/components/contacts/OptOutBanners';
import { BaseCurrencyRow } from '@/components/money/BaseCurrencyRow';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useUser } from '@/hooks/useUser';
import type { ScreenProps } from '@/navigation/routes';
import { CHANNEL_TEXTS } from '@/text/reminders/deliveries';
import { AccountTimeZoneRow } from './components/AccountTimeZoneRow';
import { AddressRow } from './components/AddressRow';
import { DataDownloadRow } from './components/DataDownloadRow';
import { LockRow } from './components/LockRow';
import { RingingRow } from './components/RingingRow';
import { SettingsSection } from './components/SettingsSection';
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
        <OptOutBanners includesOwner />
        <SettingsSection title="Reaching you">
          <AddressRow kind="phone" />
          <AddressRow kind="email" />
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
        </SettingsSection>

        <SettingsSection title="This phone">
          <RingingRow />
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
        </SettingsSection>

        <SettingsSection title="Money">
          <ListRow
            title="Budgets"
            subtitle="A monthly limit for each category"
            leading={<Icon icon={ChartPie} />}
            hasChevron
            onPress={() => navigation.navigate('Budgets')}
          />
          <BaseCurrencyRow />
        </SettingsSection>

        <SettingsSection title="Your data">
          <ListRow
            title="Import"
            subtitle="From a bank, Splitwise or Todoist"
            leading={<Icon icon={Import} />}
            hasChevron
            onPress={() => navigation.navigate('Import')}
          />
          <DataDownloadRow />
          <ListRow
            title="Storage and limits"
            leading={<Icon icon={Gauge} />}
            hasChevron
            onPress={() => navigation.navigate('Usage')}
          />
        </SettingsSection>

        <SettingsSection title="Account">
          <ListRow
            title="Signed-in devices"
            leading={<Icon icon={Smartphone} />}
            hasChevron
            onPress={() => navigation.navigate('Devices')}
          />
          <ListRow
            title="Sign out"
            leading={<Icon icon={LogOut} />}
            onPress={signOutDialog.open}
          />
          <ListRow
            title="Delete account"
            leading={<Icon icon={Trash} color="danger" />}
            hasChevron
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </SettingsSection>
      </ScrollArea>
      {signOutDialog.isOpen && <SignOutDialog onCancel={signOutDialog.close} />}
    </Screen>
  );
}

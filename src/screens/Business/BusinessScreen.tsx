import Pencil from 'lucide-react-native/icons/pencil';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import {
  IconButton,
  MissingRecordScreen,
  Screen,
  SegmentedControl,
  TintedHeader,
} from '@/components';
import { useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { selectBusinessProfile } from '@/redux/teams/business';
import { AppointmentsTab } from './components/AppointmentsTab';
import { ClientsTab } from './components/ClientsTab';
import { ProfileCard } from './components/ProfileCard';

const TAB_LABELS = { clients: 'Clients', appointments: 'Appointments' };

export function BusinessScreen({ navigation }: ScreenProps<'Business'>) {
  const profile = useAppSelector(selectBusinessProfile);
  const [tab, setTab] = useState<keyof typeof TAB_LABELS>('clients');
  const openEditor = () => navigation.navigate('BusinessProfileEditor');

  if (!profile) {
    return (
      <MissingRecordScreen
        headerTitle="Business"
        icon={Store}
        title="Fewer no-shows"
        message="Remind clients in your business’s name and see who has confirmed. They don’t need the app."
        action={{ label: 'Set up your business', onPress: openEditor }}
      />
    );
  }

  const header = (
    <TintedHeader
      hasBackButton
      title={profile.name}
      subtitle={profile.category}
      actions={
        <IconButton icon={Pencil} label="Edit business" onPress={openEditor} />
      }
    >
      <ProfileCard profileId={profile.id} onEdit={openEditor} />
      <SegmentedControl<typeof tab>
        labels={TAB_LABELS}
        value={tab}
        onChange={setTab}
      />
    </TintedHeader>
  );

  return (
    <Screen>
      {tab === 'clients' ? (
        <ClientsTab header={header} />
      ) : (
        <AppointmentsTab header={header} />
      )}
    </Screen>
  );
}

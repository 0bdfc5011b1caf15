import Pencil from 'lucide-react-native/icons/pencil';
import Store from 'lucide-react-native/icons/store';
import { useMemo, useState } from 'react';
import {
  IconButton,
  MissingRecordScreen,
  RejectionNotice,
  Screen,
  SegmentedControl,
  TintedHeader,
} from '@/components';
import { getDayStart } from '@/domain/calendar/dateRanges';
import { listUpcomingDates } from '@/domain/teams/eventDates';
import { addDays, getLocalDate } from '@/domain/time';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { selectAppointments } from '@/redux/teams/attendance';
import { selectBusinessProfile } from '@/redux/teams/business';
import { formatCount } from '@/text/phrases';
import { AgendaTab } from './components/AgendaTab';
import { ClientsTab } from './components/ClientsTab';
import { UnpaidTab } from './components/UnpaidTab';

const TAB_LABELS = { agenda: 'Agenda', clients: 'Clients', unpaid: 'Unpaid' };

export function BusinessScreen({ navigation }: ScreenProps<'Business'>) {
  const profile = useAppSelector(selectBusinessProfile);
  const [tab, setTab] = useState<keyof typeof TAB_LABELS>('agenda');
  const appointments = useAppSelector(selectAppointments);
  const now = useNow();
  const today = getLocalDate(now);
  const dates = useMemo(
    () => listUpcomingDates(appointments, getDayStart(today)),
    [appointments, today],
  );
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

  const endOfToday = getDayStart(addDays(today, 1));
  const todayCount = dates.filter(({ startAt }) => startAt < endOfToday).length;
  const header = (
    <TintedHeader
      hasBackButton
      title={profile.name}
      subtitle={
        todayCount > 0
          ? `${formatCount(todayCount, 'appointment')} today`
          : profile.category
      }
      actions={
        <IconButton icon={Pencil} label="Edit business" onPress={openEditor} />
      }
    >
      <SegmentedControl<typeof tab>
        labels={TAB_LABELS}
        value={tab}
        onChange={setTab}
      />
      <RejectionNotice recordId={profile.id} onEdit={openEditor} />
    </TintedHeader>
  );

  return (
    <Screen>
      {tab === 'agenda' && (
        <AgendaTab
          header={header}
          dates={dates}
          now={now}
          onOpenUnpaid={() => setTab('unpaid')}
        />
      )}
      {tab === 'clients' && <ClientsTab header={header} now={now} />}
      {tab === 'unpaid' && <UnpaidTab header={header} now={now} />}
    </Screen>
  );
}

import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Send from 'lucide-react-native/icons/send';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import { useMemo, useState } from 'react';
import {
  FloatingButton,
  RecordList,
  Screen,
  SearchButton,
  SegmentedControl,
  TintedHeader,
  type EmptyStateProps,
} from '@/components';
import { AssistantButton } from '@/components/assistant/AssistantButton';
import { PermissionBanner } from '@/components/notifications/PermissionBanner';
import type {
  ReminderFilter,
  ReminderItem,
} from '@/domain/reminders/reminderList';
import { getLocalDate } from '@/domain/time';
import { useAddReminder } from '@/hooks/reminders/useAddReminder';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import { selectFilterContacts } from '@/redux/reminders/personReminders';
import { selectSentItems } from '@/redux/reminders/reminderLists';
import { formatRelativeDate } from '@/text/dates';
import { ReminderCard } from '@/components/reminders/ReminderCard';
import { SnoozeSheet } from '@/components/reminders/SnoozeSheet';
import { PersonCard } from './components/PersonCard';
import { PersonChips } from './components/PersonChips';
import { ReminderRow } from './components/ReminderRow';
import { TimeZoneChangeCard } from './components/TimeZoneChangeCard';
import {
  isEscalating,
  listReminderRows,
  PAUSED_SECTION,
  selectRowSources,
  type PersonFilter,
} from './reminderRows';

const FILTER_LABELS: Record<ReminderFilter, string> = {
  upcoming: 'Upcoming',
  sent: 'Sent',
  done: 'Done',
  failed: 'Failed',
};

export function RemindersScreen() {
  const now = useNow();
  const sources = useAppSelector(selectRowSources);
  const waitingCount = useAppSelector(
    state => selectSentItems(state, now).length,
  );
  const [filter, setFilter] = useState<ReminderFilter>('upcoming');
  const contacts = useAppSelector(selectFilterContacts);
  const [chosenPerson, setChosenPerson] = useState<PersonFilter>('everyone');
  const personOptions = [
    'me',
    ...contacts.map(({ id, is_client }) => (is_client ? 'clients' : id)),
  ];
  const person = personOptions.includes(chosenPerson)
    ? chosenPerson
    : 'everyone';
  const contact = sources.contactsById.get(person);
  const [snoozedItem, setSnoozedItem] = useState<ReminderItem | null>(null);

  const rows = useMemo(
    () => listReminderRows(sources, filter, now, person),
    [sources, filter, now, person],
  );

  const addReminderFor = useAddReminder();
  const addReminder = () => addReminderFor(contact?.id);
  const emptyStates: Record<ReminderFilter, EmptyStateProps> = {
    upcoming: {
      icon: BellRing,
      title: 'Nothing coming up',
      message: 'Remind yourself or anyone else.',
      action: { label: 'Set a reminder', onPress: addReminder },
    },
    sent: {
      icon: Send,
      title: 'Nothing is waiting',
      message: 'Sent reminders stay here until someone answers.',
    },
    done: {
      icon: CircleCheck,
      title: 'Nothing confirmed yet',
      message: 'Confirmed reminders are kept here.',
    },
    failed: {
      icon: ThumbsUp,
      title: 'Nothing went unanswered',
      message: 'If a reminder can’t reach anyone, you’ll see why here.',
    },
  };

  return (
    <Screen>
      <TintedHeader
        title="Reminders"
        subtitle={`${waitingCount || 'None'} waiting for an answer`}
        actions={
          <>
            <SearchButton firstKind="reminder" />
            <AssistantButton />
          </>
        }
      >
        <SegmentedControl
          labels={FILTER_LABELS}
          value={filter}
          onChange={setFilter}
        />
      </TintedHeader>
      <RecordList
        key={filter}
        isGrouped
        items={rows}
        hasOwnCard={isEscalating}
        formatTitle={title =>
          title === PAUSED_SECTION
            ? title
            : formatRelativeDate(title, getLocalDate(now))
        }
        getKey={item =>
          `${item.reminder.id}:${item.key.local_date}:${item.key.slot}`
        }
        renderItem={item =>
          isEscalating(item) ? (
            <ReminderCard item={item} now={now} onSnooze={setSnoozedItem} />
          ) : (
            <ReminderRow item={item} now={now} onSnooze={setSnoozedItem} />
          )
        }
        emptyState={emptyStates[filter]}
      >
        <PersonChips
          contacts={contacts}
          now={now}
          value={person}
          onChange={setChosenPerson}
        />
        {(contact || person === 'me') && (
          <PersonCard contact={contact} now={now} />
        )}
        <PermissionBanner />
        <TimeZoneChangeCard />
      </RecordList>
      <FloatingButton label="New reminder" onPress={addReminder} />
      {snoozedItem && (
        <SnoozeSheet
          items={[snoozedItem]}
          onClose={() => setSnoozedItem(null)}
        />
      )}
    </Screen>
  );
}

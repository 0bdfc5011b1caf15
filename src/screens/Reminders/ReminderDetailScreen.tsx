import BellOff from 'lucide-react-native/icons/bell-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import {
  Avatar,
  Card,
  IconButton,
  ListRow,
  MissingRecordScreen,
  RejectionNotice,
  Screen,
  ScrollArea,
  showToast,
  SyncBanner,
  Text,
  TintedHeader,
} from '@/components';
import { PagedRowCard } from '@/components/PagedRowCard';
import { UnreachableBanner } from '@/components/contacts/UnreachableBanner';
import { PauseBanner } from '@/components/pauses/PauseBanner';
import { PauseButton } from '@/components/pauses/PauseButton';
import { isOpen, needsAnswer } from '@/domain/reminders/occurrences';
import { hasCurrentPause } from '@/domain/reminders/pauses';
import { findPlannedOccurrence } from '@/domain/reminders/schedule';
import type { ReminderItem } from '@/domain/reminders/reminderList';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { selectContactsById } from '@/redux/contacts/contacts';
import { selectOccurrencesByReminderId } from '@/redux/reminders/occurrences';
import { deleteReminder, reminderSelectors } from '@/redux/reminders/reminders';
import { describeRecipients } from '@/text/reminders/deliveries';
import { getMessageTitle } from '@/text/reminders/leads';
import { joinDetails } from '@/text/phrases';
import { describeReminderSchedule } from '@/text/repeatRules';
import {
  NextOccurrenceCard,
  SkippedOccurrences,
} from './components/FutureOccurrences';
import { OccurrenceCard } from './components/OccurrenceCard';
import { OccurrenceList } from './components/OccurrenceList';
import { ReminderHistoryCard } from './components/ReminderHistoryCard';
import { SnoozeSheet } from '@/components/reminders/SnoozeSheet';

export function ReminderDetailScreen({
  navigation,
  route,
}: ScreenProps<'ReminderDetail'>) {
  const { reminderId } = route.params;
  const dispatch = useAppDispatch();
  const now = useNow();
  const reminder = useAppSelector(state =>
    reminderSelectors.selectById(state, reminderId),
  );
  const occurrences =
    useAppSelector(selectOccurrencesByReminderId).get(reminderId) ?? [];
  const contactsById = useAppSelector(selectContactsById);
  const [snoozedItem, setSnoozedItem] = useState<ReminderItem | null>(null);

  if (!reminder) {
    return (
      <MissingRecordScreen
        headerTitle="Reminder"
        icon={BellOff}
        title="This reminder is gone"
        message="It was deleted, so nothing more will be sent."
      />
    );
  }

  const contacts = reminder.recipient_ids.flatMap(
    id => contactsById.get(id) ?? [],
  );
  const isEveryonePaused =
    !reminder.includes_owner &&
    contacts.every(contact => hasCurrentPause(contact, now));
  const hasPauseButton =
    reminder.next_due_at !== null &&
    (hasCurrentPause(reminder, now) || !isEveryonePaused);
  const hasHistory =
    reminder.repeat_rule !== null &&
    reminder.source_kind === null &&
    occurrences.length > 0 &&
    contacts.length === (reminder.includes_owner ? 0 : 1);
  const skippedOccurrences = occurrences.filter(
    ({ status, scheduled_at }) =>
      status === 'cancelled' && Date.parse(scheduled_at) > now,
  );
  const listedOccurrences = occurrences.filter(
    occurrence => !skippedOccurrences.includes(occurrence),
  );
  // The earliest open one, because a later one can be snoozed or confirmed in advance.
  const currentOccurrence =
    listedOccurrences.filter(isOpen).at(-1) ?? listedOccurrences[0];
  const currentIndex = currentOccurrence
    ? listedOccurrences.indexOf(currentOccurrence)
    : 0;
  const nextCard = (
    <NextOccurrenceCard
      reminder={reminder}
      occurrences={occurrences}
      hasUnansweredOccurrence={
        currentOccurrence !== undefined && needsAnswer(currentOccurrence)
      }
      now={now}
      onSnooze={setSnoozedItem}
    />
  );
  const openEditor = () =>
    navigation.navigate('ReminderEditor', { reminderId });
  const removeReminder = () => {
    navigation.goBack();
    showToast('Reminder deleted', dispatch(deleteReminder(reminder)));
  };

  const header = (
    <TintedHeader
      hasBackButton
      title={getMessageTitle(reminder)}
      subtitle={joinDetails(
        describeReminderSchedule(reminder, now),
        describeRecipients(reminder, contactsById),
      )}
      actions={
        <>
          <IconButton
            icon={Trash}
            label="Delete reminder"
            onPress={removeReminder}
          />
          <IconButton
            icon={Pencil}
            label="Edit reminder"
            onPress={openEditor}
          />
        </>
      }
    >
      {currentOccurrence ? (
        <OccurrenceCard
          reminder={reminder}
          occurrence={currentOccurrence}
          now={now}
          onSnooze={setSnoozedItem}
        />
      ) : (
        nextCard
      )}
    </TintedHeader>
  );

  return (
    <Screen>
      <ScrollArea header={header}>
        <SyncBanner />
        <RejectionNotice recordId={reminderId} onEdit={openEditor} />
        {reminder.next_due_at !== null && (
          <>
            {[reminder, ...contacts].map(target => (
              <PauseBanner key={target.id} target={target} now={now} />
            ))}
            <UnreachableBanner
              contacts={contacts}
              channels={reminder.channels}
            />
          </>
        )}
        {reminder.body ? (
          <Card>
            <Text selectable>{reminder.body}</Text>
          </Card>
        ) : null}
        <OccurrenceList
          title="Later"
          occurrences={listedOccurrences.slice(0, currentIndex).reverse()}
          now={now}
        />
        {currentOccurrence && nextCard}
        <SkippedOccurrences
          reminder={reminder}
          occurrences={skippedOccurrences.filter(occurrence =>
            findPlannedOccurrence(reminder, occurrence),
          )}
          now={now}
        />
        {hasPauseButton && <PauseButton target={reminder} now={now} />}
        {hasHistory && (
          <ReminderHistoryCard
            reminder={reminder}
            occurrences={occurrences}
            contact={contacts[0]}
            now={now}
          />
        )}
        {contacts.length > 0 && (
          <PagedRowCard
            items={contacts}
            renderItem={({ id, name }) => (
              <ListRow
                key={id}
                hasChevron
                title={`${name}’s page`}
                subtitle="Messages and history"
                leading={<Avatar name={name} />}
                onPress={() => navigation.navigate('Person', { contactId: id })}
              />
            )}
          />
        )}
        <OccurrenceList
          title="Earlier"
          occurrences={listedOccurrences.slice(currentIndex + 1)}
          now={now}
        />
      </ScrollArea>
      {snoozedItem && (
        <SnoozeSheet
          items={[snoozedItem]}
          onClose={() => setSnoozedItem(null)}
        />
      )}
    </Screen>
  );
}

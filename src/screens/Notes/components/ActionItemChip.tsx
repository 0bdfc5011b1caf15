import { useNavigation } from '@react-navigation/native';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import {
  ChipButton,
  Icon,
  Row,
  showToast,
  Touchable,
  type ChipProps,
} from '@/components';
import { buildDecision, type ActionItem } from '@/domain/notes/actionItems';
import { getLocalDate } from '@/domain/time';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import {
  createActionItemDecision,
  deleteActionItemDecision,
  renewConversion,
  selectUpcomingTime,
} from '@/redux/notes/noteReminders';
import { reminderSelectors } from '@/redux/reminders/reminders';
import {
  formatDateAndTime,
  formatDateInSentence,
  formatRelativeDate,
} from '@/text/dates';
import { joinDetails } from '@/text/phrases';
import { proposeMove } from '../reminderMove';
import { useStyles } from './ActionItemChips.styles';

interface ActionItemChipProps {
  noteId: string;
  item: ActionItem;
  onConvert(): void;
}

export function ActionItemChip({
  noteId,
  item,
  onConvert,
}: ActionItemChipProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const now = useNow();
  const { decision } = item;
  const reminder = useAppSelector(state =>
    reminderSelectors.selectById(state, decision?.reminder_id),
  );
  const upcomingTime = useAppSelector(state =>
    selectUpcomingTime(state, decision?.reminder_id, now),
  );
  const formatDay = (time: number) =>
    formatDateInSentence(getLocalDate(time), getLocalDate(now));
  const dueDate =
    item.due_at &&
    formatRelativeDate(
      getLocalDate(Date.parse(item.due_at)),
      getLocalDate(now),
    );
  const move = reminder && proposeMove(item, reminder, now);
  const [isMoveAccepted, setIsMoveAccepted] = useState(false);
  const isMoveSaved = isMoveAccepted && !move;

  useEffect(() => {
    if (isMoveSaved && decision && decision.sentence !== item.text) {
      dispatch(renewConversion(decision, item.text));
    }
  }, [dispatch, isMoveSaved, decision, item.text]);

  function dismissItem(): void {
    const dismissal = buildDecision(noteId, item, null);
    dispatch(createActionItemDecision(dismissal));
    showToast('Suggestion dismissed', () => {
      dispatch(deleteActionItemDecision(dismissal));
    });
  }

  if (!decision || !reminder || !upcomingTime) {
    return (
      <OfferChip
        icon={BellPlus}
        label={joinDetails(item.title, dueDate)}
        dismissLabel={`Dismiss ${item.title}`}
        onAccept={onConvert}
        onDismiss={dismissItem}
      />
    );
  }
  if (!move) {
    return (
      <ChipButton
        icon={Check}
        label={joinDetails(item.title, `Set for ${formatDay(upcomingTime)}`)}
        onPress={() =>
          navigation.navigate('ReminderDetail', { reminderId: reminder.id })
        }
      />
    );
  }
  const { dueTime, schedule } = move;
  return (
    <OfferChip
      icon={CalendarClock}
      label={joinDetails(
        `Move to ${item.has_time ? formatDateAndTime(dueTime, now) : formatDay(dueTime)}`,
        item.title,
      )}
      dismissLabel={`Don’t move ${item.title}`}
      onAccept={() => {
        setIsMoveAccepted(true);
        navigation.navigate('ReminderEditor', {
          reminderId: reminder.id,
          proposedValues: { schedule },
        });
      }}
      onDismiss={() => dispatch(renewConversion(decision, item.text))}
    />
  );
}

interface OfferChipProps extends ChipProps {
  dismissLabel: string;
  onAccept(): void;
  onDismiss(): void;
}

function OfferChip({
  dismissLabel,
  onAccept,
  onDismiss,
  ...chip
}: OfferChipProps) {
  const styles = useStyles();
  return (
    <Row gap={0}>
      <View style={styles.background} />
      <View style={styles.chip}>
        <ChipButton tone="accent" {...chip} onPress={onAccept} />
      </View>
      <Touchable
        label={dismissLabel}
        style={styles.dismissButton}
        onPress={onDismiss}
      >
        <Icon icon={X} size={15} color="accent" />
      </Touchable>
    </Row>
  );
}

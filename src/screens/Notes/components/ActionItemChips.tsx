import { useNavigation } from '@react-navigation/native';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';
import {
  ChipButton,
  Icon,
  Row,
  showToast,
  Text,
  Touchable,
} from '@/components';
import { createId } from '@/domain/ids';
import type {
  ActionItem,
  ActionItemDecision,
} from '@/domain/notes/actionItems';
import { getLocalDate } from '@/domain/time';
import { useToday } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import {
  createActionItemDecision,
  deleteActionItemDecision,
} from '@/redux/notes/notes';
import { reminderSelectors } from '@/redux/reminders/reminders';
import { formatRelativeDate } from '@/text/dates';
import { joinDetails } from '@/text/phrases';
import { useStyles } from './ActionItemChips.styles';

export function ActionItemChips({
  noteId,
  items,
}: {
  noteId: string;
  items: ActionItem[];
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const isOnline = useAppSelector(state => state.connection.isOnline);
  const [conversion, setConversion] = useState<ActionItemDecision>();
  const isReminderSaved = useAppSelector(state =>
    Boolean(reminderSelectors.selectById(state, conversion?.reminder_id)),
  );

  useEffect(() => {
    if (conversion && isReminderSaved) {
      dispatch(createActionItemDecision(conversion));
    }
  }, [dispatch, conversion, isReminderSaved]);

  function buildDecision(
    { title }: ActionItem,
    reminderId: string | null,
  ): ActionItemDecision {
    return {
      id: createId(),
      note_id: noteId,
      title,
      state: reminderId ? 'converted' : 'dismissed',
      reminder_id: reminderId,
    };
  }

  function convertItem(item: ActionItem): void {
    const reminderId = createId();
    setConversion(buildDecision(item, reminderId));
    navigation.navigate('ReminderEditor', {
      reminderId,
      draft: {
        title: item.title,
        due_at: item.due_at ?? undefined,
        repeat_rule: item.repeat_rule,
        source_kind: 'note',
        source_id: noteId,
      },
    });
  }

  function dismissItem(item: ActionItem): void {
    const decision = buildDecision(item, null);
    dispatch(createActionItemDecision(decision));
    showToast('Suggestion dismissed', () => {
      dispatch(deleteActionItemDecision(decision));
    });
  }

  function renderChip(item: ActionItem) {
    const { reminderId } = item;
    if (reminderId) {
      return (
        <ChipButton
          icon={Check}
          label={joinDetails(item.title, 'Reminder set')}
          onPress={() => navigation.navigate('ReminderDetail', { reminderId })}
        />
      );
    }
    const dueDate =
      item.due_at &&
      formatRelativeDate(getLocalDate(Date.parse(item.due_at)), today);
    return (
      <>
        <View style={styles.background} />
        <View style={styles.chip}>
          <ChipButton
            tone="accent"
            icon={BellPlus}
            label={joinDetails(item.title, dueDate)}
            onPress={() => convertItem(item)}
          />
        </View>
        <Touchable
          label={`Dismiss ${item.title}`}
          style={styles.dismissButton}
          onPress={() => dismissItem(item)}
        >
          <Icon icon={X} size={15} color="accent" />
        </Touchable>
      </>
    );
  }

  if (!isOnline) {
    return (
      <Text variant="caption" color="muted">
        Reminder suggestions need a connection.
      </Text>
    );
  }
  return (
    items.length > 0 && (
      <View>
        <Text variant="label" color="muted">
          Turn into a reminder
        </Text>
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.chips}
        >
          {items.map(item => (
            <Row key={item.text} gap={0}>
              {renderChip(item)}
            </Row>
          ))}
        </ScrollView>
      </View>
    )
  );
}

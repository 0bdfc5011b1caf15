import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from '@/components';
import { createId } from '@/domain/ids';
import {
  buildDecision,
  type ActionItem,
  type ActionItemDecision,
} from '@/domain/notes/actionItems';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { createActionItemDecision } from '@/redux/notes/noteReminders';
import { reminderSelectors } from '@/redux/reminders/reminders';
import { ActionItemChip } from './ActionItemChip';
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

  function convertItem(item: ActionItem): void {
    const reminderId = createId();
    setConversion(buildDecision(noteId, item, reminderId));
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
            <ActionItemChip
              key={item.text}
              noteId={noteId}
              item={item}
              onConvert={() => convertItem(item)}
            />
          ))}
        </ScrollView>
      </View>
    )
  );
}

import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Split from 'lucide-react-native/icons/split';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { memo } from 'react';
import {
  Card,
  Chip,
  Icon,
  RejectionNotice,
  Row,
  SwipeRow,
  Text,
  Touchable,
  usePendingChip,
  type ChipProps,
} from '@/components';
import type { Note } from '@/domain/notes/content';
import { getLocalDate } from '@/domain/time';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { selectNextReminderTime } from '@/redux/notes/noteReminders';
import { togglePin } from '@/redux/notes/notes';
import { formatRelativeDate } from '@/text/dates';
import {
  describeMembers,
  describeSharing,
  summarizeNote,
  truncatePreview,
} from '@/text/notes';
import { joinWithCommas } from '@/text/phrases';
import { useTheme } from '@/theme';
import { trashNoteWithUndo } from '../trashNoteWithUndo';
import { styles } from './NoteCard.styles';
import { ChecklistPreview, ImagePreview, TextPreview } from './NotePreview';

const MIN_LINE_COUNT = 2;
const MAX_LINE_COUNT = 6;

interface NoteCardProps {
  note: Note;
  isPinned: boolean;
  /** The line that matched a search, which replaces the preview. */
  matchingLine?: string;
  now: number;
}

export const NoteCard = memo(function NoteCard({
  note,
  isPinned,
  matchingLine,
  now,
}: NoteCardProps) {
  const { noteColors } = useTheme();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const userId = useUser().id;
  const pendingChip = usePendingChip(note.id);
  const reminderTime = useAppSelector(state =>
    selectNextReminderTime(state, note.id, now),
  );
  const { title, preview, bodyPreview } = summarizeNote(note);
  const match =
    matchingLine && matchingLine !== title && truncatePreview(matchingLine);
  const text = match || bodyPreview;
  const hasOnlyText = note.image_ids.length + note.checklist.length === 0;
  const sharing = describeSharing(note, userId);
  const conflict = note.conflicts.length > 0 && 'Two versions';
  const reminderDate =
    reminderTime !== undefined &&
    formatRelativeDate(getLocalDate(reminderTime), getLocalDate(now));
  const chips = [
    reminderDate && { tone: 'accent', icon: Bell, label: reminderDate },
    conflict && { tone: 'warning', icon: Split, label: conflict },
    sharing && {
      tone: 'purple',
      icon: Users,
      label: describeMembers(note, userId),
    },
    pendingChip,
  ].filter((chip): chip is ChipProps => Boolean(chip));

  return (
    <SwipeRow
      itemKey={note.id}
      leftAction={{
        label: isPinned ? 'Unpin' : 'Pin',
        icon: isPinned ? PinOff : Pin,
        tone: 'accent',
        run: () => dispatch(togglePin(note.id)),
      }}
      rightAction={
        note.owner.id === userId
          ? {
              label: 'Delete',
              icon: Trash,
              tone: 'danger',
              run: () => dispatch(trashNoteWithUndo(note)),
            }
          : undefined
      }
    >
      <Card
        style={[
          styles.card,
          note.color && { backgroundColor: noteColors[note.color] },
        ]}
      >
        <Touchable
          label={joinWithCommas(
            title,
            match || preview,
            reminderDate && `reminder ${reminderDate}`,
            isPinned && 'pinned',
            sharing,
            conflict,
          )}
          accessibilityValue={{ text: pendingChip?.label }}
          style={styles.content}
          onPress={() => navigation.navigate('NoteDetail', { noteId: note.id })}
        >
          <Row gap={4} align="flex-start">
            <Text variant="row" numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            {isPinned && <Icon icon={Pin} size={16} color="muted" />}
          </Row>
          <ImagePreview imageIds={note.image_ids} />
          {text ? (
            <TextPreview
              text={text}
              isMatch={Boolean(match)}
              lineCount={hasOnlyText ? MAX_LINE_COUNT : MIN_LINE_COUNT}
            />
          ) : null}
          {!match && note.checklist.length > 0 && (
            <ChecklistPreview items={note.checklist} />
          )}
          {chips.length > 0 && (
            <Row wraps gap={6}>
              {chips.map(chip => (
                <Chip key={chip.label} {...chip} />
              ))}
            </Row>
          )}
        </Touchable>
        <RejectionNotice recordId={note.id} />
      </Card>
    </SwipeRow>
  );
});

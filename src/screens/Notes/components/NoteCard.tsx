import { useNavigation } from '@react-navigation/native';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Split from 'lucide-react-native/icons/split';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { memo } from 'react';
import { View } from 'react-native';
import {
  Card,
  Chip,
  Column,
  ProgressBar,
  RejectionNotice,
  Row,
  SwipeRow,
  Text,
  Touchable,
  usePendingChip,
} from '@/components';
import { Photo } from '@/components/images/Photo';
import type { Note } from '@/domain/notes/content';
import { useAppDispatch } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { togglePin } from '@/redux/notes/notes';
import { describeSharing, formatEditTime, summarizeNote } from '@/text/notes';
import { capitalizeText } from '@/text/phrases';
import { trashNoteWithUndo } from '../trashNoteWithUndo';
import { useStyles } from './NoteCard.styles';

const MAX_THUMBNAIL_COUNT = 3;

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
  const styles = useStyles();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const userId = useUser().id;
  const pendingChip = usePendingChip(note.id);
  const { title, preview } = summarizeNote(note);
  const match = matchingLine === title ? undefined : matchingLine;
  const sharing = describeSharing(note, userId);
  const editTime = capitalizeText(formatEditTime(note.updated_at, now));
  const itemCount = note.checklist.length;
  const doneCount = note.checklist.filter(item => item.is_done).length;
  const progress = itemCount > 0 && `${doneCount} of ${itemCount} done`;
  const conflict = note.conflicts.length > 0 && 'Two versions';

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
      <Card>
        <Touchable
          label={[
            title,
            match ?? preview,
            progress,
            editTime,
            sharing,
            conflict,
          ]
            .filter(Boolean)
            .join(', ')}
          accessibilityValue={{ text: pendingChip?.label }}
          style={styles.content}
          onPress={() => navigation.navigate('NoteDetail', { noteId: note.id })}
        >
          <Row wraps align="flex-start">
            <Column gap={3} style={styles.texts}>
              <Text variant="row" numberOfLines={2}>
                {title}
              </Text>
              {match || preview ? (
                <Text color="muted" numberOfLines={2}>
                  {match ? (
                    <Text color="accent" style={styles.match}>
                      {match}
                    </Text>
                  ) : (
                    preview
                  )}
                </Text>
              ) : null}
            </Column>
            {note.image_ids.length > 0 && (
              <Thumbnails imageIds={note.image_ids} />
            )}
          </Row>
          {progress && (
            <Row aria-hidden>
              <Column flex={1}>
                <ProgressBar
                  label="Checklist"
                  fraction={doneCount / itemCount}
                />
              </Column>
              <Text variant="chip" color="muted" isTabular>
                {progress}
              </Text>
            </Row>
          )}
          <Row wraps gap={8}>
            <Text variant="caption" color="muted" style={styles.editTime}>
              {editTime}
            </Text>
            {conflict && <Chip tone="warning" icon={Split} label={conflict} />}
            {pendingChip ? (
              <Chip {...pendingChip} />
            ) : (
              sharing && (
                <Chip
                  tone="purple"
                  icon={Users}
                  label={capitalizeText(sharing)}
                />
              )
            )}
          </Row>
        </Touchable>
        <RejectionNotice recordId={note.id} />
      </Card>
    </SwipeRow>
  );
});

function Thumbnails({ imageIds }: { imageIds: string[] }) {
  const styles = useStyles();
  return (
    <Row gap={8}>
      {imageIds.slice(0, MAX_THUMBNAIL_COUNT).map(imageId => (
        <View key={imageId} style={styles.thumbnail}>
          <Photo imageId={imageId} fit="cover" />
        </View>
      ))}
      {imageIds.length > MAX_THUMBNAIL_COUNT && (
        <Text variant="button" color="muted">
          +{imageIds.length - MAX_THUMBNAIL_COUNT}
        </Text>
      )}
    </Row>
  );
}

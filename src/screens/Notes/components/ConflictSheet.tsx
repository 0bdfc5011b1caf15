import { useMemo } from 'react';
import { View } from 'react-native';
import { Button, Column, Sheet, Text } from '@/components';
import {
  combineBodies,
  compareBodies,
  rebaseConflict,
  type ComparedBlock,
} from '@/domain/notes/conflicts';
import {
  findExceededLimit,
  type Note,
  type NoteContent,
  type NoteVersion,
} from '@/domain/notes/content';
import { useRelativeWidth } from '@/hooks/layout/useRelativeWidth';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { resolveConflict } from '@/redux/notes/noteEdits';
import { noteSelectors } from '@/redux/notes/notes';
import {
  describeLimit,
  findMemberName,
  formatEditTime,
  getPersonName,
} from '@/text/notes';
import { joinDetails } from '@/text/phrases';
import { createStyles, RADII } from '@/theme';

const COMMON_LINE_COUNT = 3;
const MIN_SIDE_BY_SIDE_WIDTH = 290;

interface ConflictSheetProps {
  note: Note;
  /** Lacks the edits that are still in the write queue. */
  syncedConflict: NoteVersion;
  onClose(): void;
}

export function ConflictSheet({
  note,
  syncedConflict,
  onClose,
}: ConflictSheetProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const now = useNow();
  const isSideBySide = useRelativeWidth() >= MIN_SIDE_BY_SIDE_WIDTH;
  const syncedNote = useAppSelector(
    state => noteSelectors.selectServerRecord(state, note.id) ?? note,
  );
  const conflict = useMemo(
    () => rebaseConflict(syncedConflict, syncedNote, note),
    [syncedConflict, syncedNote, note],
  );
  const blocks = compareBodies(note.body, conflict.body);
  const combined = {
    title: [...new Set([note.title, conflict.title])]
      .filter(Boolean)
      .join(' / '),
    body: combineBodies(note.body, conflict.body),
  };
  const columns = [
    {
      side: 'current',
      content: note,
      editorName: findMemberName(note, note.editor_id),
      editedAt: note.updated_at,
    },
    {
      side: 'other',
      content: conflict,
      editorName: getPersonName(conflict.editor),
      editedAt: conflict.edited_at,
      exceededLimit: findExceededLimit(conflict),
    },
  ];

  function keepText({
    title,
    body,
  }: Pick<NoteContent, 'title' | 'body'>): void {
    dispatch(resolveConflict(note, conflict.id, { title, body }));
    onClose();
  }

  return (
    <Sheet
      title="Choose what to keep"
      message="The other one stays in the version history."
      onClose={onClose}
    >
      <View style={[styles.sides, isSideBySide && styles.sideBySide]}>
        {columns.map(
          ({ side, content, editorName, editedAt, exceededLimit }) => (
            <Column
              key={side}
              flex={isSideBySide ? 1 : undefined}
              gap={8}
              style={styles.column}
            >
              <Column gap={0}>
                <Text variant="label">{side}</Text>
                <Text variant="caption" color="muted">
                  {joinDetails(editorName, formatEditTime(editedAt, now))}
                </Text>
              </Column>
              <Column gap={4} style={styles.text}>
                {note.title !== conflict.title && (
                  <Text variant="row" color="warning" style={styles.difference}>
                    {content.title}
                  </Text>
                )}
                {blocks
                  .filter(block => ['both', side].includes(block.side))
                  .map((block, index) => (
                    <BlockText key={index} {...block} />
                  ))}
              </Column>
              {exceededLimit ? (
                <Text variant="caption" color="muted">
                  Too long with the later edits. {describeLimit(exceededLimit)}
                </Text>
              ) : (
                <Button
                  isCompact
                  variant="secondary"
                  label={`Keep ${side}`}
                  onPress={() => keepText(content)}
                />
              )}
            </Column>
          ),
        )}
      </View>
      {!findExceededLimit(combined) && (
        <Button label="Keep both" onPress={() => keepText(combined)} />
      )}
    </Sheet>
  );
}

function BlockText({ side, text }: ComparedBlock) {
  const styles = useStyles();
  return side === 'both' ? (
    <Text color="muted" numberOfLines={COMMON_LINE_COUNT}>
      {text}
    </Text>
  ) : (
    <Text color="warning" style={styles.difference}>
      {text}
    </Text>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  sides: { gap: 8 },
  sideBySide: { flexDirection: 'row' },
  column: {
    padding: 10,
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.border,
  },
  text: { flexGrow: 1 },
  difference: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 8,
    backgroundColor: tones.warning.tint,
  },
}));

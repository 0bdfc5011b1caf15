import { useRef, useState, useSyncExternalStore } from 'react';
import type { TextInput } from 'react-native';
import { Button, Column, Screen, ScrollArea, showToast } from '@/components';
import { Attachments } from '@/components/images/Attachments';
import { usePhotoPicker } from '@/components/images/usePhotoPicker';
import { createItem } from '@/domain/notes/checklist';
import {
  isBlankContent,
  NOTE_LIMITS,
  type Note,
  type NoteContent,
} from '@/domain/notes/content';
import type { ImageOrigin } from '@/platform/images';
import { useTheme } from '@/theme';
import { changeContent } from '../contentChanges';
import { useActionItems } from '../useActionItems';
import { useNoteLinks } from '../useNoteLinks';
import { useNoteSession } from '../useNoteSession';
import { usePresence } from '../usePresence';
import { ActionItemChips } from './ActionItemChips';
import { ChecklistEditor } from './ChecklistEditor';
import { LinkChips } from './LinkChips';
import { NoteBanners } from './NoteBanners';
import { styles } from './NoteEditor.styles';
import { NoteHeader } from './NoteHeader';
import { NoteToolbar } from './NoteToolbar';
import { SaveStatus } from './SaveStatus';
import { SharedTextInput } from './SharedTextInput';

const LONG_TITLE_LENGTH = 40;

interface NoteEditorProps {
  noteId: string;
  /** Undefined until the first change of a new note. */
  note: Note | undefined;
  draft: Partial<NoteContent> | undefined;
}

export function NoteEditor({ noteId, note, draft }: NoteEditorProps) {
  const { noteColors } = useTheme();
  const session = useNoteSession(noteId, draft);
  const content = useSyncExternalStore(
    session.subscribe,
    () => session.document.content,
  );
  const presence = usePresence(session);
  const actionItems = useActionItems(noteId, content);
  const links = useNoteLinks(content);
  const { pickPhotos, isPicking, denialBanner } = usePhotoPicker();
  const bodyRef = useRef<TextInput>(null);
  const [activeItemId, setActiveItemId] = useState<string>();
  const hasChecklist = content.checklist.length > 0;
  const hasLinks = links.length > 0;
  const hasImages = content.image_ids.length > 0;
  const isUnsavedDraft = !note && !isBlankContent(content);

  /** Return moves on to the body, and the further lines of pasted text go there. */
  function splitTitle(text: string): void {
    const [title = '', ...otherLines] = text.split(/\r?\n/);
    const isChanged = changeContent(session, ({ body }) => ({
      title,
      body: [otherLines.join('\n'), body].filter(Boolean).join('\n'),
    }));
    if (isChanged) {
      bodyRef.current?.focus();
    }
  }

  function addItem(): void {
    const item = createItem();
    changeContent(session, ({ checklist }) => ({
      checklist: [...checklist, item],
    }));
    setActiveItemId(item.id);
  }

  const appendImages = (imageIds: string[]) =>
    changeContent(session, ({ image_ids }) => ({
      image_ids: [...image_ids, ...imageIds],
    }));

  async function addPhotos(origin: ImageOrigin): Promise<void> {
    const remainingCount = NOTE_LIMITS.imageCount - content.image_ids.length;
    if (remainingCount === 0) {
      return showToast(`A note holds up to ${NOTE_LIMITS.imageCount} photos.`);
    }
    const imageIds = await pickPhotos(origin, remainingCount);
    if (imageIds.length > 0) {
      appendImages(imageIds);
    }
  }

  function removePhoto(imageId: string): void {
    changeContent(session, ({ image_ids }) => ({
      image_ids: image_ids.filter(id => id !== imageId),
    }));
    showToast('Photo removed', () => appendImages([imageId]));
  }

  return (
    <Screen
      backgroundColor={note?.color ? noteColors[note.color] : undefined}
      footer={
        <>
          {denialBanner}
          {note && <ActionItemChips noteId={noteId} items={actionItems} />}
          {isUnsavedDraft && (
            <Button
              label="Save note"
              onPress={() => session.writeContent({})}
            />
          )}
          <NoteToolbar
            note={note}
            session={session}
            isPicking={isPicking}
            onAddItem={addItem}
            onAddPhotos={addPhotos}
          />
        </>
      }
    >
      <NoteHeader note={note} presence={presence} />
      <ScrollArea isForm>
        <Column gap={0}>
          <SharedTextInput
            session={session}
            textKey="title"
            label="Note title"
            placeholder="Title"
            variant={
              content.title.length > LONG_TITLE_LENGTH ? 'section' : 'title'
            }
            autoFocus={!note && !isUnsavedDraft}
            value={content.title}
            style={styles.title}
            onLineBreak={splitTitle}
            onFocus={() => setActiveItemId(undefined)}
          />
          <SaveStatus note={note} />
        </Column>
        {note && <NoteBanners note={note} />}
        <SharedTextInput
          ref={bodyRef}
          session={session}
          textKey="body"
          label="Note text"
          placeholder="Start writing"
          value={content.body}
          highlightedSentences={actionItems.map(item => item.text)}
          style={
            hasChecklist || hasLinks || hasImages
              ? styles.body
              : styles.soleBody
          }
          onFocus={() => setActiveItemId(undefined)}
        />
        {hasChecklist && (
          <ChecklistEditor
            session={session}
            note={note}
            items={content.checklist}
            activeItemId={activeItemId}
            activateItem={setActiveItemId}
            onAddItem={addItem}
          />
        )}
        {hasLinks && <LinkChips links={links} />}
        {hasImages && (
          <Attachments
            imageIds={content.image_ids}
            maxCount={NOTE_LIMITS.imageCount}
            onRemove={removePhoto}
          />
        )}
      </ScrollArea>
    </Screen>
  );
}

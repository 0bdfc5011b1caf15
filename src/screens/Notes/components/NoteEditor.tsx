import { useRef, useState } from 'react';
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
import { useActionItems } from '../useActionItems';
import { useLiveNote } from '../useLiveNote';
import type { ChangeContent } from '../useNoteContent';
import { ActionItemChips } from './ActionItemChips';
import { ChecklistEditor } from './ChecklistEditor';
import { NoteBanners } from './NoteBanners';
import { styles } from './NoteEditor.styles';
import { NoteHeader, SaveStatus } from './NoteHeader';
import { NoteToolbar } from './NoteToolbar';
import { SharedTextInput } from './SharedTextInput';

const LONG_TITLE_LENGTH = 40;

interface NoteEditorProps {
  noteId: string;
  /** Undefined until the first change of a new note. */
  note: Note | undefined;
  content: NoteContent;
  changeContent: ChangeContent;
}

export function NoteEditor({
  noteId,
  note,
  content,
  changeContent,
}: NoteEditorProps) {
  const presence = useLiveNote(noteId);
  const actionItems = useActionItems(noteId, content);
  const { pickPhotos, isPicking, denialBanner } = usePhotoPicker();
  const bodyRef = useRef<TextInput>(null);
  const [activeItemId, setActiveItemId] = useState<string>();
  const hasChecklist = content.checklist.length > 0;
  const hasImages = content.image_ids.length > 0;
  const isUnsavedDraft = !note && !isBlankContent(content);

  /** Return moves on to the body, and the further lines of pasted text go there. */
  function changeTitle(text: string): void {
    const [title = '', ...otherLines] = text.split(/\r?\n/);
    const isChanged = changeContent(({ body }) => ({
      title,
      body: [otherLines.join('\n'), body].filter(Boolean).join('\n'),
    }));
    if (isChanged && otherLines.length > 0) {
      bodyRef.current?.focus();
    }
  }

  function addItem(): void {
    const item = createItem();
    changeContent(({ checklist }) => ({ checklist: [...checklist, item] }));
    setActiveItemId(item.id);
  }

  const appendImages = (imageIds: string[]) =>
    changeContent(({ image_ids }) => ({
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
    changeContent(({ image_ids }) => ({
      image_ids: image_ids.filter(id => id !== imageId),
    }));
    showToast('Photo removed', () => appendImages([imageId]));
  }

  return (
    <Screen
      footer={
        <>
          {denialBanner}
          {note && <ActionItemChips noteId={noteId} items={actionItems} />}
          {isUnsavedDraft && (
            <Button
              label="Save note"
              onPress={() => changeContent(() => ({}))}
            />
          )}
          <NoteToolbar
            note={note}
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
            label="Note title"
            placeholder="Title"
            variant={
              content.title.length > LONG_TITLE_LENGTH ? 'section' : 'title'
            }
            autoFocus={!note && !isUnsavedDraft}
            value={content.title}
            style={styles.title}
            onChangeText={changeTitle}
            onFocus={() => setActiveItemId(undefined)}
          />
          <SaveStatus note={note} />
        </Column>
        {note && <NoteBanners note={note} />}
        <SharedTextInput
          ref={bodyRef}
          label="Note text"
          placeholder="Start writing"
          value={content.body}
          highlightedSentences={actionItems.map(item => item.text)}
          style={hasChecklist || hasImages ? styles.body : styles.soleBody}
          onChangeText={body => changeContent(() => ({ body }))}
          onFocus={() => setActiveItemId(undefined)}
        />
        {hasChecklist && (
          <ChecklistEditor
            items={content.checklist}
            activeItemId={activeItemId}
            activateItem={setActiveItemId}
            changeContent={changeContent}
            onAddItem={addItem}
          />
        )}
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

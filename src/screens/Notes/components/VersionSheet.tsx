import { Button, CheckMark, Column, Row, Sheet, Text } from '@/components';
import { Attachments } from '@/components/images/Attachments';
import { NOTE_LIMITS, type NoteVersion } from '@/domain/notes/content';

interface VersionSheetProps {
  title: string;
  version: NoteVersion;
  onRestore(): void;
  onClose(): void;
}

export function VersionSheet({
  title,
  version,
  onRestore,
  onClose,
}: VersionSheetProps) {
  return (
    <Sheet
      title={title}
      message="Restoring keeps the current note in the history."
      onClose={onClose}
    >
      {version.title ? <Text variant="row">{version.title}</Text> : null}
      {version.body ? <Text selectable>{version.body}</Text> : null}
      {version.checklist.map(item => (
        <Row key={item.id}>
          <CheckMark isChecked={item.is_done} />
          <Column flex={1}>
            <Text selectable>{item.text}</Text>
          </Column>
        </Row>
      ))}
      {version.image_ids.length > 0 && (
        <Attachments
          imageIds={version.image_ids}
          maxCount={NOTE_LIMITS.imageCount}
        />
      )}
      <Button label="Restore this version" onPress={onRestore} />
    </Sheet>
  );
}

import Square from 'lucide-react-native/icons/square';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Chip, Column, Icon, Row, Text } from '@/components';
import { Photo } from '@/components/images/Photo';
import { splitAtSentences } from '@/domain/notes/actionItems';
import type { ChecklistItem } from '@/domain/notes/content';
import { matchUrls } from '@/domain/notes/links';
import { joinDetails } from '@/text/phrases';
import { useOpenLink } from '../useOpenLink';
import { useStyles } from './NotePreview.styles';

const MAX_ITEM_COUNT = 4;

export function ImagePreview({ imageIds }: { imageIds: string[] }) {
  const styles = useStyles();
  const [imageId] = imageIds;
  return imageId ? (
    <View style={styles.image}>
      <Photo key={imageId} imageId={imageId} fit="cover" />
      {imageIds.length > 1 && (
        <View style={styles.imageCount}>
          <Chip label={`+${imageIds.length - 1}`} />
        </View>
      )}
    </View>
  ) : null;
}

export function TextPreview({
  text,
  isMatch,
  lineCount,
}: {
  text: string;
  isMatch: boolean;
  lineCount: number;
}) {
  const styles = useStyles();
  const openLink = useOpenLink();
  const links = useMemo(() => matchUrls(text), [text]);
  const parts = splitAtSentences(
    text,
    links.map(link => link.text),
  );
  return (
    <Text variant="preview" numberOfLines={lineCount}>
      {parts.map((part, index) => {
        const link = links.find(({ text }) => text === part);
        return (
          <Text
            key={index}
            variant="preview"
            color={isMatch ? 'accent' : 'text'}
            style={[isMatch && styles.match, link && styles.link]}
            onPress={link && (() => openLink(link))}
          >
            {part}
          </Text>
        );
      })}
    </Text>
  );
}

export function ChecklistPreview({ items }: { items: ChecklistItem[] }) {
  const styles = useStyles();
  const openItems = items.filter(item => !item.is_done && item.text.trim());
  const hiddenCount = openItems.length - MAX_ITEM_COUNT;
  const doneCount = items.filter(item => item.is_done).length;
  const summary = joinDetails(
    hiddenCount > 0 && `${hiddenCount} more`,
    doneCount > 0 && `${doneCount} ticked`,
  );
  return (
    <Column gap={2}>
      {openItems.slice(0, MAX_ITEM_COUNT).map(item => (
        <Row key={item.id} gap={6}>
          <Icon icon={Square} size={16} />
          <Text variant="preview" numberOfLines={1} style={styles.itemText}>
            {item.text}
          </Text>
        </Row>
      ))}
      {summary ? (
        <Text variant="caption" color="muted">
          {openItems.length > 0 ? `+ ${summary}` : summary}
        </Text>
      ) : null}
    </Column>
  );
}

import { useEffect, useEffectEvent, useState } from 'react';
import {
  Banner,
  Chip,
  Column,
  IconTile,
  Row,
  Sheet,
  Skeleton,
  Text,
} from '@/components';
import { CHANNEL_APPEARANCE } from '@/components/reminders/channelAppearance';
import { useRequest } from '@/hooks/useRequest';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { sendQueuedWrites } from '@/redux/sync/sendQueuedWrites';
import type { Schemas } from '@/services/api/types';
import { CHANNEL_TEXTS } from '@/text/reminders/deliveries';
import { useStyles } from './PreviewSheet.styles';

type MessagePreview = Schemas['MessagePreview'];

interface PreviewSheetProps {
  fields: Schemas['TeamAlertFields'];
  onClose(): void;
}

export function PreviewSheet({ fields, onClose }: PreviewSheetProps) {
  const { api } = useServices();
  const dispatch = useAppDispatch();
  const [previews, setPreviews] = useState<MessagePreview[]>();
  const request = useRequest(async () => {
    await dispatch(sendQueuedWrites());
    setPreviews(
      await api.call('post', '/team-alerts/previews', { body: fields }),
    );
  });
  const loadPreviews = useEffectEvent(request.run);
  useEffect(() => {
    loadPreviews();
  }, []);

  return (
    <Sheet
      title="What they’ll get"
      message="Each member gets their own copy."
      onClose={onClose}
    >
      {request.errorMessage ? (
        <Banner
          title="No preview right now"
          message={request.errorMessage}
          onPress={() => request.run()}
        />
      ) : (
        (previews?.map(preview => (
          <PreviewBubble key={preview.channel} preview={preview} />
        )) ?? <Skeleton />)
      )}
    </Sheet>
  );
}

function PreviewBubble({ preview }: { preview: MessagePreview }) {
  const styles = useStyles();
  return (
    <Column gap={8}>
      <Row gap={8}>
        <IconTile size={30} {...CHANNEL_APPEARANCE[preview.channel]} />
        <Text role="heading" variant="row">
          {CHANNEL_TEXTS[preview.channel].name}
        </Text>
      </Row>
      <Column gap={8} style={styles.bubble}>
        {preview.subject ? (
          <Text variant="button">{preview.subject}</Text>
        ) : null}
        <Text>{preview.text}</Text>
        {preview.button_labels.length > 0 && (
          <Row wraps gap={8}>
            {preview.button_labels.map(label => (
              <Chip key={label} tone="green" label={label} />
            ))}
          </Row>
        )}
      </Column>
    </Column>
  );
}

import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import {
  Button,
  Card,
  Chip,
  Column,
  FieldError,
  IconButton,
  IconTile,
  ListRow,
  Row,
  RowCard,
  SyncedRow,
  Text,
  type ChipProps,
} from '@/components';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import {
  cardDismissed,
  cardRestored,
  confirmCard,
  selectCardStatus,
  selectIsAwaitingReply,
  selectOpenCard,
  type AssistantCard,
} from '@/redux/assistant/assistant';
import type { AppThunk } from '@/app/store';
import { selectUnsentMutation } from '@/redux/sync/writeQueue';
import { joinDetails } from '@/text/phrases';
import { useStyles } from '../../AssistantScreen.styles';
import { CARD_APPEARANCES } from '../../cardAppearance';
import { CHANNEL_APPEARANCE } from '@/components/reminders/channelAppearance';
import { useChannelVerification } from '@/hooks/useChannelVerification';
import type { Channel } from '@/services/api/types';
import { CHANNEL_TEXTS } from '@/text/deliveries';

const LONG_TITLE_LENGTH = 32;

export interface ProposalProps<Kind = AssistantCard['kind']> {
  card: Extract<AssistantCard, { kind: Kind }>;
  now: number;
}

interface ProposalCardProps {
  card: AssistantCard;
  hasRecord: boolean;
  title: string;
  /** Replaces the icon of the card's kind. */
  tile?: ReactNode;
  /** A `false` entry is left out. */
  details: (ChipProps | false)[];
  /** Confirm opens the verify screen if the account cannot use one of these yet. */
  channels?: Channel[];
  /** Why the card cannot be confirmed as it is. */
  error?: string;
  /** Shown only while the card is open. */
  children?: ReactNode;
  buildCreateAction(): AppThunk;
  onEdit(): void;
  /** Opens the saved record. Defaults to `onEdit`. */
  onOpen?(): void;
}

/** A proposed record with Confirm, Edit and Dismiss, which becomes a row once it is saved or dismissed. */
export function ProposalCard({
  card,
  hasRecord,
  title,
  tile = <IconTile {...CARD_APPEARANCES[card.kind]} />,
  details,
  channels = [],
  error,
  children,
  buildCreateAction,
  onEdit,
  onOpen = onEdit,
}: ProposalCardProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const verifyChannels = useChannelVerification();
  const status = useAppSelector(state => selectCardStatus(state, card.id));
  const isRejected = useAppSelector(
    state => selectUnsentMutation(state, card.id)?.status === 'rejected',
  );
  const mayBeAmended = useAppSelector(
    state => selectIsAwaitingReply(state) && selectOpenCard(state) === card,
  );
  const appearance = CARD_APPEARANCES[card.kind];
  const chips = [
    ...details.filter(detail => detail !== false),
    ...channels.map(channel => ({
      ...CHANNEL_APPEARANCE[channel],
      label: CHANNEL_TEXTS[channel].shortName,
    })),
  ];

  function saveRecord(): void {
    if (verifyChannels(channels)) {
      dispatch(confirmCard(card.id, buildCreateAction()));
    }
  }

  if (hasRecord) {
    return (
      <RowCard>
        <SyncedRow
          recordId={card.id}
          title={title}
          subtitle={joinDetails(...chips.map(chip => chip.label))}
          leading={tile}
          chip={!isRejected && { icon: Check, tone: 'accent', label: 'Added' }}
          onPress={onOpen}
          onEdit={onEdit}
        />
      </RowCard>
    );
  }

  if (status !== 'open') {
    return (
      <RowCard>
        <ListRow
          title={title}
          subtitle={status === 'dismissed' ? 'Dismissed' : 'Moved or deleted'}
          leading={<IconTile icon={appearance.icon} tone="neutral" />}
          trailing={
            status === 'dismissed' && (
              <Button
                variant="text"
                label="Undo"
                onPress={() => dispatch(cardRestored(card.id))}
              />
            )
          }
        />
      </RowCard>
    );
  }

  return (
    <Card outline="accent" role="group" aria-label={appearance.title}>
      <Row>
        {tile}
        <Column flex={1} gap={0}>
          <Text variant="label" color="muted">
            {appearance.title}
          </Text>
          <Text variant={title.length > LONG_TITLE_LENGTH ? 'row' : 'section'}>
            {title}
          </Text>
        </Column>
        <IconButton
          icon={X}
          label="Dismiss"
          variant="plain"
          onPress={() => dispatch(cardDismissed(card.id))}
          style={styles.dismissButton}
        />
      </Row>
      {chips.length > 0 && (
        <Row wraps gap={6}>
          {chips.map((chip, index) => (
            <Chip key={index} {...chip} />
          ))}
        </Row>
      )}
      {children}
      <FieldError message={error} />
      <Row>
        <Button
          grows
          isCompact
          variant="secondary"
          label="Edit"
          disabled={mayBeAmended}
          onPress={onEdit}
          style={styles.cardButton}
        />
        <Button
          grows
          isCompact
          label="Confirm"
          disabled={mayBeAmended || Boolean(error)}
          onPress={saveRecord}
          style={styles.cardButton}
        />
      </Row>
    </Card>
  );
}

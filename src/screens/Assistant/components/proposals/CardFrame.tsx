import UserRound from 'lucide-react-native/icons/user-round';
import X from 'lucide-react-native/icons/x';
import type { ComponentProps, ReactNode } from 'react';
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
  Text,
  type ChipProps,
} from '@/components';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import {
  cardDismissed,
  cardRestored,
  selectIsAwaitingReply,
  selectOpenCard,
  type AssistantCard,
} from '@/redux/assistant/assistant';
import { useStyles } from '../../AssistantScreen.styles';
import { getCardAppearance } from '../../cardAppearance';
import { OWNER_ONLY_LABEL } from '../../recipients';

const LONG_TITLE_LENGTH = 32;

interface CardFrameProps {
  card: AssistantCard;
  title: string;
  /** Replaces the icon of the card's kind. */
  tile?: ReactNode;
  /** Who gets or sees the record. */
  recipients: string;
  chips?: ChipProps[];
  /** Why the card cannot be confirmed as it is. */
  error?: string;
  children?: ReactNode;
  onEdit(): void;
  onConfirm(): void;
}

/** An open card, with Dismiss, Edit and Confirm. */
export function CardFrame({
  card,
  title,
  tile,
  recipients,
  chips = [],
  error,
  children,
  onEdit,
  onConfirm,
}: CardFrameProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const mayBeAmended = useAppSelector(
    state => selectIsAwaitingReply(state) && selectOpenCard(state) === card,
  );
  const appearance = getCardAppearance(card);
  return (
    <Card outline="accent" role="group" aria-label={appearance.title}>
      <Row>
        {tile ?? <IconTile {...appearance} />}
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
      <Row wraps gap={6}>
        <Chip
          icon={UserRound}
          tone={recipients === OWNER_ONLY_LABEL ? 'neutral' : 'purple'}
          label={recipients}
        />
        {chips.map((chip, index) => (
          <Chip key={index} {...chip} />
        ))}
      </Row>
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
          onPress={onConfirm}
          style={styles.cardButton}
        />
      </Row>
    </Card>
  );
}

interface InactiveRowProps extends ComponentProps<typeof ListRow> {
  card: AssistantCard;
}

/** Stands for a card that is neither open nor saved. Its `subtitle` says why. */
export function InactiveRow({ card, ...row }: InactiveRowProps) {
  return (
    <RowCard>
      <ListRow
        {...row}
        leading={
          <IconTile icon={getCardAppearance(card).icon} tone="neutral" />
        }
      />
    </RowCard>
  );
}

export function DismissedRow({ card, title }: InactiveRowProps) {
  const dispatch = useAppDispatch();
  return (
    <InactiveRow
      card={card}
      title={title}
      subtitle="Dismissed"
      trailing={
        <Button
          variant="text"
          label="Undo"
          onPress={() => dispatch(cardRestored(card.id))}
        />
      }
    />
  );
}

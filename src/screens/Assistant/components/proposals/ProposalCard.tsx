import Check from 'lucide-react-native/icons/check';
import type { ComponentProps } from 'react';
import { IconTile, RowCard, SyncedRow, type ChipProps } from '@/components';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import {
  confirmCard,
  selectCardStatus,
  type AssistantCard,
} from '@/redux/assistant/assistant';
import type { AppThunk } from '@/app/store';
import { selectUnsentMutation } from '@/redux/sync/writeQueue';
import { joinDetails } from '@/text/phrases';
import { getCardAppearance } from '../../cardAppearance';
import { OWNER_ONLY_LABEL } from '../../recipients';
import { CHANNEL_APPEARANCE } from '@/components/reminders/channelAppearance';
import { useChannelVerification } from '@/hooks/reminders/useChannelVerification';
import type { Channel } from '@/services/api/types';
import { CHANNEL_TEXTS } from '@/text/reminders/deliveries';
import { CardFrame, DismissedRow, InactiveRow } from './CardFrame';

export interface ProposalProps<Kind = AssistantCard['kind']> {
  card: Extract<AssistantCard, { kind: Kind }>;
  now: number;
}

interface ProposalCardProps extends Omit<
  ComponentProps<typeof CardFrame>,
  'chips' | 'onConfirm'
> {
  hasRecord: boolean;
  /** A `false` entry is left out. */
  details: (ChipProps | false)[];
  /** Confirm opens the verify screen if the account cannot use one of these or of `backupChannels` yet. */
  channels?: Channel[];
  backupChannels?: Channel[];
  buildCreateAction(): AppThunk;
  /** Opens the saved record. Defaults to `onEdit`. */
  onOpen?(): void;
}

/** A proposed new record, which becomes a row once it is saved or dismissed. */
export function ProposalCard({
  hasRecord,
  details,
  channels = [],
  backupChannels = [],
  buildCreateAction,
  onOpen,
  ...frame
}: ProposalCardProps) {
  const { card, title, recipients, onEdit } = frame;
  const dispatch = useAppDispatch();
  const verifyChannels = useChannelVerification();
  const status = useAppSelector(state => selectCardStatus(state, card.id));
  const isRejected = useAppSelector(
    state => selectUnsentMutation(state, card.id)?.status === 'rejected',
  );
  const appearance = getCardAppearance(card);
  const chips = [
    ...details.filter(detail => detail !== false),
    ...channels.map(channel => ({
      ...CHANNEL_APPEARANCE[channel],
      label: CHANNEL_TEXTS[channel].shortName,
    })),
  ];

  function saveRecord(): void {
    if (verifyChannels([...channels, ...backupChannels])) {
      dispatch(confirmCard(card.id, buildCreateAction()));
    }
  }

  if (hasRecord) {
    return (
      <RowCard>
        <SyncedRow
          recordId={card.id}
          title={title}
          subtitle={joinDetails(
            recipients !== OWNER_ONLY_LABEL && recipients,
            ...chips.map(chip => chip.label),
          )}
          leading={frame.tile ?? <IconTile {...appearance} />}
          chip={!isRejected && { icon: Check, tone: 'accent', label: 'Added' }}
          onPress={onOpen ?? onEdit}
          onEdit={onEdit}
        />
      </RowCard>
    );
  }
  switch (status) {
    case 'open':
      return <CardFrame {...frame} chips={chips} onConfirm={saveRecord} />;
    case 'dismissed':
      return <DismissedRow card={card} title={title} />;
    case 'saved':
      return (
        <InactiveRow card={card} title={title} subtitle="Moved or deleted" />
      );
  }
}

import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  ActionSheet,
  ChipButton,
  ChipRow,
  IconTile,
  ListRow,
  ReorderableRow,
  Text,
} from '..';
import { moveItem, toggleItem } from '@/domain/collections';
import { listRecipientChannels } from '@/domain/reminders/escalation';
import { useAppSelector } from '@/hooks/useStore';
import type { Channel } from '@/services/api/types';
import { CHANNEL_TEXTS } from '@/text/reminders/deliveries';
import { ALL_CHANNELS, CHANNEL_APPEARANCE } from './channelAppearance';
import { StepRow } from './StepRow';
import { VerificationBanner } from './VerificationBanner';

interface ChannelListEditorProps {
  value: Channel[];
  onChange(channels: Channel[]): void;
  allowsPush: boolean;
  describeStep(channel: Channel, stepIndex: number): string;
  /** Leads each row with its time in place of an icon. Null means that the step is not sent. */
  getStepTime?(channel: Channel): string | null;
  lastRow?: ReactNode;
  lastChip?: ReactNode;
}

/** Edits which channels are tried, and in which order. */
export function ChannelListEditor({
  value: channels,
  onChange,
  allowsPush,
  describeStep,
  getStepTime,
  lastRow,
  lastChip,
}: ChannelListEditorProps) {
  const availableChannels = useAppSelector(
    state => state.cache.availableChannels,
  );
  const [menuChannel, setMenuChannel] = useState<Channel | null>(null);
  const unusedChannels = listRecipientChannels(ALL_CHANNELS, allowsPush).filter(
    channel => !channels.includes(channel),
  );
  const unavailableChannels = unusedChannels.filter(
    channel => !availableChannels.includes(channel),
  );

  function moveChannel(channel: Channel, offset: number): void {
    const index = channels.indexOf(channel);
    onChange(moveItem(channels, index, index + offset));
  }

  function renderStep(channel: Channel, index: number): ReactNode {
    const row = {
      title: CHANNEL_TEXTS[channel].name,
      subtitle: describeStep(channel, index),
      onPress: () => setMenuChannel(channel),
    };
    return getStepTime ? (
      <StepRow {...row} time={getStepTime(channel)} />
    ) : (
      <ListRow
        {...row}
        leading={<IconTile {...CHANNEL_APPEARANCE[channel]} />}
      />
    );
  }

  return (
    <View>
      {channels.map((channel, index) => (
        <ReorderableRow
          key={channel}
          onMove={offset => moveChannel(channel, offset)}
        >
          {renderStep(channel, index)}
        </ReorderableRow>
      ))}
      {lastRow}
      <VerificationBanner channels={channels} />
      <ChipRow>
        {unusedChannels
          .filter(channel => availableChannels.includes(channel))
          .map(channel => (
            <ChipButton
              key={channel}
              icon={Plus}
              label={CHANNEL_TEXTS[channel].shortName}
              accessibilityLabel={`Add ${CHANNEL_TEXTS[channel].name}`}
              onPress={() => onChange([...channels, channel])}
            />
          ))}
        {lastChip}
      </ChipRow>
      {unavailableChannels.length > 0 && (
        <Text variant="caption" color="muted">
          Not available on this server:{' '}
          {unavailableChannels
            .map(channel => CHANNEL_TEXTS[channel].name)
            .join(', ')}
        </Text>
      )}
      {menuChannel && (
        <ActionSheet
          title={CHANNEL_TEXTS[menuChannel].name}
          onClose={() => setMenuChannel(null)}
          actions={[
            menuChannel !== channels[0] && {
              title: 'Try earlier',
              icon: ArrowUp,
              run: () => moveChannel(menuChannel, -1),
            },
            menuChannel !== channels.at(-1) && {
              title: 'Try later',
              icon: ArrowDown,
              run: () => moveChannel(menuChannel, 1),
            },
            {
              title: 'Remove',
              icon: Trash,
              tone: 'danger',
              run: () => onChange(toggleItem(channels, menuChannel)),
            },
          ]}
        />
      )}
    </View>
  );
}

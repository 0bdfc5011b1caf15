import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { ChoiceRow, Divider, IconTile, ListRow, Sheet } from '..';
import { moveItem, toggleItem } from '@/domain/collections';
import type { Backup } from '@/domain/reminders/backups';
import { listRecipientChannels } from '@/domain/reminders/escalation';
import { useAppSelector } from '@/hooks/useStore';
import type { Channel } from '@/services/api/types';
import { CHANNEL_TEXTS } from '@/text/reminders/deliveries';
import { ALL_CHANNELS, CHANNEL_APPEARANCE } from './channelAppearance';

const ORDINALS = ['First', 'Second', 'Third', 'Fourth', 'Fifth'];

interface BackupSheetProps {
  title: string;
  /** The edited one of `backups`. */
  backup: Backup;
  backups: Backup[];
  onChange(backups: Backup[]): void;
  onClose(): void;
}

export function BackupSheet({
  title,
  backup,
  backups,
  onChange,
  onClose,
}: BackupSheetProps) {
  const availableChannels = useAppSelector(
    state => state.cache.availableChannels,
  );
  const index = backups.indexOf(backup);
  const offeredChannels = listRecipientChannels(
    ALL_CHANNELS,
    backup.contact_id === null,
  ).filter(
    channel =>
      availableChannels.includes(channel) || backup.channels.includes(channel),
  );
  const subtitles =
    backup.channels.length > 1 ? ORDINALS : ['At least one is needed'];

  function toggleChannel(channel: Channel): void {
    const channels = toggleItem(backup.channels, channel);
    if (channels.length > 0) {
      onChange(
        backups.map(other =>
          other === backup ? { ...backup, channels } : other,
        ),
      );
    }
  }

  function changeList(updated: Backup[]): void {
    onClose();
    onChange(updated);
  }

  return (
    <Sheet
      hasDoneButton
      title={title}
      message="These are tried in the order you tick them."
      onClose={onClose}
    >
      <View>
        {offeredChannels.map(channel => (
          <ChoiceRow
            key={channel}
            role="checkbox"
            title={CHANNEL_TEXTS[channel].name}
            subtitle={subtitles[backup.channels.indexOf(channel)]}
            leading={<IconTile {...CHANNEL_APPEARANCE[channel]} />}
            isChecked={backup.channels.includes(channel)}
            onPress={() => toggleChannel(channel)}
          />
        ))}
        <Divider />
        {index > 0 && (
          <ListRow
            title="Move earlier"
            leading={<IconTile icon={ArrowUp} tone="neutral" />}
            onPress={() => changeList(moveItem(backups, index, index - 1))}
          />
        )}
        <ListRow
          title="Remove"
          leading={<IconTile icon={Trash} tone="danger" />}
          onPress={() => changeList(toggleItem(backups, backup))}
        />
      </View>
    </Sheet>
  );
}

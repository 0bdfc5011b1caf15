import Bell from 'lucide-react-native/icons/bell';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';
import UsersRound from 'lucide-react-native/icons/users-round';
import { Fragment } from 'react';
import { Icon, Row, type IconComponent } from '..';
import type { Channel } from '@/services/api/types';
import type { ToneName } from '@/theme';

export const CHANNEL_APPEARANCE: Record<
  Channel,
  { icon: IconComponent; tone: ToneName }
> = {
  push: { icon: Bell, tone: 'accent' },
  sms: { icon: MessageSquareText, tone: 'blue' },
  whatsapp: { icon: MessageCircle, tone: 'green' },
  email: { icon: Mail, tone: 'purple' },
  voice: { icon: Phone, tone: 'warning' },
};

export const ALL_CHANNELS = Object.keys(CHANNEL_APPEARANCE) as Channel[];

interface ChannelSequenceProps {
  channels: Channel[];
  hasBackups?: boolean;
}

/** The icons of an escalation's steps, in the order in which they are tried. */
export function ChannelSequence({
  channels,
  hasBackups,
}: ChannelSequenceProps) {
  const channelIcons = channels.map(
    channel => CHANNEL_APPEARANCE[channel].icon,
  );
  const icons = hasBackups ? [...channelIcons, UsersRound] : channelIcons;
  return (
    <Row gap={2}>
      {icons.map((icon, index) => (
        <Fragment key={index}>
          {index > 0 && <Icon icon={ChevronRight} size={12} color="muted" />}
          <Icon icon={icon} size={16} color="muted" />
        </Fragment>
      ))}
    </Row>
  );
}

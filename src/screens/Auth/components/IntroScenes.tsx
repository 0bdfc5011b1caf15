import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Utensils from 'lucide-react-native/icons/utensils';
import {
  Avatar,
  Card,
  Chip,
  Icon,
  ProgressBar,
  Row,
  Text,
  type IconComponent,
} from '@/components';
import { CHANNEL_APPEARANCE } from '@/components/reminders/channelAppearance';
import { formatClockTime } from '@/text/dates';
import { CHANNEL_TEXTS } from '@/text/reminders/deliveries';
import { SceneCard } from './SceneCard';
import { useStyles } from './Scenes.styles';

const ESCALATION_STEPS = [
  { channel: 'push', time: '09:00', outcome: 'No answer', side: 'left' },
  { channel: 'sms', time: '09:05', outcome: 'No reply', side: 'right' },
  { channel: 'voice', time: '09:10', outcome: 'Answered', side: 'left' },
] as const;

export function EscalationScene() {
  return (
    <>
      {ESCALATION_STEPS.map(({ channel, time, outcome, side }) => (
        <SceneCard
          key={channel}
          side={side}
          {...CHANNEL_APPEARANCE[channel]}
          title={CHANNEL_TEXTS[channel].name}
          subtitle={outcome}
          trailing={<Chip label={formatClockTime(time)} />}
        />
      ))}
      <Badge icon={Check} label="Tablets confirmed" />
    </>
  );
}

export function ReplyScene() {
  const styles = useStyles();
  return (
    <>
      <Card style={[styles.card, styles.incomingBubble]}>
        <Text variant="label" color="blue">
          Text to Dad
        </Text>
        <Text>Time for your morning tablets. Reply DONE to confirm.</Text>
      </Card>
      <Card style={[styles.card, styles.outgoingBubble]}>
        <Text variant="section" color="onStrong">
          DONE
        </Text>
      </Card>
      <SceneCard
        side="left"
        icon={CircleCheck}
        tone="accent"
        title="Dad confirmed"
        subtitle="Just now"
      />
    </>
  );
}

export function DayScene() {
  return (
    <>
      <SceneCard
        side="right"
        icon={ListChecks}
        tone="orange"
        title="Send invoices"
        subtitle="Do this next"
        trailing={<Chip tone="danger" icon={Flag} label="High" />}
      />
      <SceneCard
        side="left"
        icon={BookOpen}
        tone="blue"
        title="Read 20 pages"
        subtitle="Every day"
        trailing={<Chip tone="warning" icon={Flame} label="12" />}
      />
      <SceneCard
        side="right"
        icon={CalendarDays}
        tone="purple"
        title="Dentist"
        subtitle={`Friday, ${formatClockTime('15:00')}`}
      />
      <Badge icon={Sparkles} label="“Dentist on Friday at 3”" />
    </>
  );
}

export function MoneyScene() {
  return (
    <>
      <SceneCard
        side="left"
        icon={ShoppingBasket}
        tone="green"
        title="Weekly shop"
        subtitle="Split three ways"
      >
        <Row justify="space-between">
          {['You', 'Ana', 'Sam'].map(name => (
            <Row key={name} gap={6}>
              <Avatar name={name} size={32} />
              <Text variant="caption">{name}</Text>
            </Row>
          ))}
        </Row>
      </SceneCard>
      <SceneCard
        side="right"
        icon={Utensils}
        tone="orange"
        title="Dining"
        subtitle="Monthly budget"
        trailing={<Chip tone="warning" label="80%" />}
      >
        <ProgressBar label="Dining budget" tone="warning" fraction={0.8} />
      </SceneCard>
      <Badge icon={Check} label="All settled up" />
    </>
  );
}

function Badge({ icon, label }: { icon: IconComponent; label: string }) {
  const styles = useStyles();
  return (
    <Row gap={8} style={[styles.card, styles.badge]}>
      <Icon icon={icon} color="onStrong" />
      <Text variant="button" color="onStrong">
        {label}
      </Text>
    </Row>
  );
}

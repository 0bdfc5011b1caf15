import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellRing from 'lucide-react-native/icons/bell-ring';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pill from 'lucide-react-native/icons/pill';
import Receipt from 'lucide-react-native/icons/receipt';
import Wallet from 'lucide-react-native/icons/wallet';
import { View } from 'react-native';
import { Card, Chip, IconTile, Row, type IconComponent } from '@/components';
import { LogoTile } from './AuthLayout';
import { SceneCard } from './SceneCard';
import { useStyles } from './Scenes.styles';

const HIDDEN_ROWS = [
  { icon: BellRing, tone: 'blue' },
  { icon: Wallet, tone: 'orange' },
  { icon: NotebookPen, tone: 'purple' },
] as const;

export function NotificationScene() {
  return (
    <>
      <LogoTile icon={BellRing} />
      <SceneCard
        side="left"
        icon={BellRing}
        tone="accent"
        title="Call the plumber"
        subtitle="Now"
      >
        <Row gap={8}>
          <Chip isSelected label="Done" />
          <Chip label="Snooze" />
        </Row>
      </SceneCard>
      <SceneCard
        side="right"
        icon={Receipt}
        tone="warning"
        title="Electricity bill"
        subtitle="Due tomorrow"
      />
    </>
  );
}

export function AlarmScene() {
  return (
    <>
      <LogoTile icon={AlarmClock} />
      <SceneCard
        side="left"
        icon={Pill}
        tone="purple"
        title="Morning tablets"
        subtitle="Right on time"
      />
      <SceneCard
        side="right"
        icon={BellRing}
        tone="accent"
        title="Leave for the train"
        subtitle="Not a minute late"
      />
    </>
  );
}

export function LockScene({ icon }: { icon: IconComponent }) {
  const styles = useStyles();
  return (
    <Card style={[styles.card, styles.phone]}>
      <LogoTile icon={icon} />
      {HIDDEN_ROWS.map(row => (
        <Row key={row.tone}>
          <IconTile {...row} size={36} />
          <View style={styles.hiddenText} />
        </Row>
      ))}
    </Card>
  );
}

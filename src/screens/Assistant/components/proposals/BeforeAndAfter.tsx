import { Column, Text } from '@/components';
import { useTheme } from '@/theme';
import { useStyles } from '../../AssistantScreen.styles';

interface BeforeAndAfterProps {
  before: string;
  after: string;
  isDestructive?: boolean;
}

export function BeforeAndAfter({
  before,
  after,
  isDestructive,
}: BeforeAndAfterProps) {
  const styles = useStyles();
  const tone = isDestructive ? 'danger' : 'accent';
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <Column gap={0} style={styles.comparison}>
      <Column accessible gap={0} style={styles.comparisonPart}>
        <Text variant="label" color="muted">
          Now
        </Text>
        <Text isTabular>{before}</Text>
      </Column>
      <Column
        accessible
        gap={0}
        style={[styles.comparisonPart, { backgroundColor }]}
      >
        <Text variant="label" color={tone}>
          After
        </Text>
        <Text isTabular variant="row" color={tone}>
          {after}
        </Text>
      </Column>
    </Column>
  );
}

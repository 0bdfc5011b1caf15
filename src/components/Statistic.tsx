import { Column } from './Layout';
import { Text } from './Text';

interface StatisticProps {
  label: string;
  value: string | number;
  variant?: 'title' | 'section';
}

export function Statistic({ label, value, variant = 'title' }: StatisticProps) {
  return (
    <Column accessible align="center" gap={0}>
      <Text isTabular variant={variant}>
        {value}
      </Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Column>
  );
}

import type { BudgetStatus } from '@/domain/money/totals';
import { Column, Row } from '../Layout';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { BUDGET_TONES } from './BudgetWarnings';

interface BudgetBarProps {
  title: string;
  status: BudgetStatus;
  formatTotal(amount: number): string;
}

export function BudgetBar({
  title,
  status: { category, spent, budget, level },
  formatTotal,
}: BudgetBarProps) {
  return (
    <Column gap={7}>
      <Row wraps justify="space-between" gap={4}>
        <Text variant="row">{title}</Text>
        <Text
          variant="caption"
          color={level === 'exhausted' ? 'danger' : 'muted'}
          isTabular
        >
          {formatTotal(spent)} of {formatTotal(budget)}
        </Text>
      </Row>
      <ProgressBar
        label={`${category.name} budget`}
        fraction={spent / budget}
        tone={BUDGET_TONES[level]}
      />
    </Column>
  );
}

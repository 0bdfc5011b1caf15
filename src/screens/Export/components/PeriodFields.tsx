import { Card, Column, DateTimeField, Text } from '@/components';
import type { DatePeriod } from '@/domain/money/months';

interface PeriodFieldsProps {
  value: DatePeriod;
  onChange(period: DatePeriod): void;
}

/** Moving one date past the other moves both, so the period is never empty. */
export function PeriodFields({
  value: { firstDate, lastDate },
  onChange,
}: PeriodFieldsProps) {
  const fields = [
    {
      label: 'From',
      value: firstDate,
      onChange: (date: string) =>
        onChange({
          firstDate: date,
          lastDate: date > lastDate ? date : lastDate,
        }),
    },
    {
      label: 'To',
      value: lastDate,
      onChange: (date: string) =>
        onChange({
          firstDate: date < firstDate ? date : firstDate,
          lastDate: date,
        }),
    },
  ];
  return (
    <Card>
      {fields.map(field => (
        <Column key={field.label} gap={6}>
          <Text variant="label" color="muted" aria-hidden>
            {field.label}
          </Text>
          <DateTimeField mode="date" {...field} />
        </Column>
      ))}
    </Card>
  );
}

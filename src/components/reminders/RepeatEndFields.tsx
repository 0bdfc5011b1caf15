import { useState } from 'react';
import { ChipButton, ChipRow, Column, DateTimeField, Text } from '..';
import { getUntilDate, MAX_COUNT, splitRule } from '@/domain/repeatRules';
import {
  countDays,
  getRepeatEnd,
  setRepeatEnd,
  type RepeatEnd,
} from '@/domain/repeatEnd';
import { addDays } from '@/domain/time';
import { CountField } from './CountField';

const DEFAULT_COUNT = 10;
const DEFAULT_DURATION_DAYS = 28;
const END_LABELS: Record<RepeatEnd['kind'], string> = {
  never: 'Never',
  days: 'After days',
  times: 'After times',
  date: 'On a date',
};

interface RepeatEndFieldsProps {
  rule: string;
  startDate: string;
  onChange(rule: string): void;
  onKindChange?(kind: RepeatEnd['kind']): void;
}

export function RepeatEndFields({
  rule,
  startDate,
  onChange,
  onKindChange,
}: RepeatEndFieldsProps) {
  // A number of days is stored as a date, so the rule alone does not tell which one the user chose.
  const [kind, setKind] = useState(getRepeatEnd(rule, startDate).kind);
  const parts = splitRule(rule);
  const endDate = getUntilDate(parts);
  const dayCount = endDate
    ? Math.max(1, countDays(startDate, endDate))
    : DEFAULT_COUNT;
  const ends: RepeatEnd[] = [
    { kind: 'never' },
    { kind: 'days', count: dayCount },
    { kind: 'times', count: Number(parts.COUNT ?? DEFAULT_COUNT) },
    {
      kind: 'date',
      date: endDate ?? addDays(startDate, DEFAULT_DURATION_DAYS),
    },
  ];
  const end = ends.find(option => option.kind === kind)!;

  function changeEnd(updatedEnd: RepeatEnd): void {
    setKind(updatedEnd.kind);
    onKindChange?.(updatedEnd.kind);
    onChange(setRepeatEnd(rule, startDate, updatedEnd));
  }

  return (
    <Column gap={2}>
      <Text variant="label" color="muted">
        Ends
      </Text>
      <ChipRow>
        {ends.map(option => (
          <ChipButton
            key={option.kind}
            label={END_LABELS[option.kind]}
            isSelected={option === end}
            onPress={() => changeEnd(option)}
          />
        ))}
      </ChipRow>
      {end.kind === 'date' && (
        <DateTimeField
          mode="date"
          label="End date"
          value={end.date}
          onChange={date => changeEnd({ ...end, date })}
        />
      )}
      {'count' in end && (
        <CountField
          key={end.kind}
          label={`Number of ${end.kind}`}
          unit={end.kind === 'days' ? 'day' : 'time'}
          value={end.count}
          max={MAX_COUNT}
          onChange={count => changeEnd({ ...end, count })}
        />
      )}
    </Column>
  );
}

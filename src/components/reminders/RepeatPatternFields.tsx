import { View } from 'react-native';
import { ChoiceRow, Column, SegmentedControl, Text, WeekdayPicker } from '..';
import {
  getMonthWeekdayCode,
  joinRule,
  MAX_INTERVAL,
  splitRule,
  WEEKDAY_CODES,
  type RuleParts,
} from '@/domain/repeatRules';
import { getWeekdayIndex } from '@/domain/time';
import { capitalizeText } from '@/text/phrases';
import {
  describeMonthDay,
  describeYearDay,
  UNITS_BY_FREQUENCY,
} from '@/text/repeatRules';
import { CountField } from './CountField';
import { MonthDayPicker } from './MonthDayPicker';

interface RepeatPatternFieldsProps {
  rule: string;
  startDate: string;
  allowsHourly: boolean;
  onChange(rule: string): void;
}

interface PartsProps {
  parts: RuleParts;
  startDate: string;
  updateParts(changes: RuleParts): void;
}

/** Edits a rule's frequency, interval and days. */
export function RepeatPatternFields({
  rule,
  startDate,
  allowsHourly,
  onChange,
}: RepeatPatternFieldsProps) {
  const parts = splitRule(rule);
  const updateParts = (changes: RuleParts) =>
    onChange(joinRule({ ...parts, ...changes }));
  const partsProps = { parts, startDate, updateParts };
  const frequency = parts.FREQ ?? 'DAILY';
  const frequencyLabels = Object.fromEntries(
    Object.entries(UNITS_BY_FREQUENCY)
      .filter(([name]) => allowsHourly || name !== 'HOURLY')
      .map(([name, unit]) => [name, capitalizeText(unit)]),
  );
  return (
    <>
      <SegmentedControl
        labels={frequencyLabels}
        value={frequency}
        onChange={FREQ =>
          updateParts({
            FREQ,
            BYDAY: undefined,
            BYMONTH: undefined,
            BYMONTHDAY: undefined,
          })
        }
      />
      <Column gap={6}>
        <Text variant="label" color="muted">
          Every
        </Text>
        <CountField
          label="Interval"
          unit={UNITS_BY_FREQUENCY[frequency] ?? ''}
          value={Number(parts.INTERVAL ?? 1)}
          max={MAX_INTERVAL}
          onChange={value =>
            updateParts({ INTERVAL: value > 1 ? String(value) : undefined })
          }
        />
      </Column>
      {frequency === 'WEEKLY' && <WeekdayChoices {...partsProps} />}
      {frequency === 'MONTHLY' && <MonthDayChoices {...partsProps} />}
      {frequency === 'YEARLY' && <YearDayChoices {...partsProps} />}
    </>
  );
}

function WeekdayChoices({ parts, startDate, updateParts }: PartsProps) {
  const weekdays = parts.BYDAY
    ? parts.BYDAY.split(',').map(code => WEEKDAY_CODES.indexOf(code))
    : [getWeekdayIndex(startDate)];
  return (
    <WeekdayPicker
      value={weekdays}
      onChange={indexes =>
        updateParts({
          BYDAY: indexes.map(index => WEEKDAY_CODES[index]).join(),
        })
      }
    />
  );
}

function MonthDayChoices({ parts, startDate, updateParts }: PartsProps) {
  const BYDAY = parts.BYDAY ?? getMonthWeekdayCode(startDate);
  return (
    <View>
      <ChoiceRow
        title="On days of the month"
        isChecked={!parts.BYDAY}
        onPress={() => updateParts({ BYDAY: undefined })}
      />
      {!parts.BYDAY && (
        <MonthDayPicker
          value={(parts.BYMONTHDAY ?? startDate.slice(-2))
            .split(',')
            .map(Number)}
          onChange={days => updateParts({ BYMONTHDAY: days.join() })}
        />
      )}
      <ChoiceRow
        title={`On the ${describeMonthDay({ BYDAY }, startDate)}`}
        isChecked={Boolean(parts.BYDAY)}
        onPress={() => updateParts({ BYDAY, BYMONTHDAY: undefined })}
      />
    </View>
  );
}

function YearDayChoices({ parts, startDate, updateParts }: PartsProps) {
  const choices = [
    { ...parts, BYDAY: undefined },
    {
      ...parts,
      BYDAY: parts.BYDAY ?? getMonthWeekdayCode(startDate),
      BYMONTHDAY: undefined,
    },
  ];
  return (
    <View>
      {choices.map(choice => (
        <ChoiceRow
          key={choice.BYDAY ?? 'date'}
          title={`On the ${describeYearDay(choice, startDate)}`}
          isChecked={choice.BYDAY === parts.BYDAY}
          onPress={() => updateParts(choice)}
        />
      ))}
    </View>
  );
}

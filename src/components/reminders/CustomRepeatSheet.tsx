import { useState } from 'react';
import { View } from 'react-native';
import {
  Button,
  ChoiceRow,
  DateTimeField,
  ListRow,
  SegmentedControl,
  Sheet,
  Stepper,
  SwitchRow,
  WeekdayPicker,
} from '..';
import {
  getMonthWeekdayCode,
  getUntilDate,
  joinRule,
  splitRule,
  WEEKDAY_CODES,
  type RuleParts,
} from '@/domain/recurrence';
import { addDays, getWeekdayIndex } from '@/domain/time';
import { capitalizeText, formatCount } from '@/text/phrases';
import {
  describeMonthDay,
  describeRepeatRule,
  UNITS_BY_FREQUENCY,
} from '@/text/repeatRules';

const DEFAULT_DURATION_DAYS = 28;

interface CustomRepeatSheetProps {
  rule: string;
  startDate: string;
  allowsHourly: boolean;
  onChange(rule: string): void;
  onClose(): void;
}

interface PartsProps {
  parts: RuleParts;
  startDate: string;
  updateParts(changes: RuleParts): void;
}

export function CustomRepeatSheet({
  rule,
  startDate,
  allowsHourly,
  onChange,
  onClose,
}: CustomRepeatSheetProps) {
  const [parts, setParts] = useState(() => splitRule(rule));
  const updateParts = (changes: RuleParts) =>
    setParts({ ...parts, ...changes });
  const setUntilDate = (date: string | undefined) =>
    updateParts({ UNTIL: date?.replaceAll('-', ''), COUNT: undefined });
  const frequency = parts.FREQ ?? 'DAILY';
  const interval = Number(parts.INTERVAL ?? 1);
  const untilDate = getUntilDate(parts);
  const frequencyLabels = Object.fromEntries(
    Object.entries(UNITS_BY_FREQUENCY)
      .filter(([name]) => allowsHourly || name !== 'HOURLY')
      .map(([name, unit]) => [name, capitalizeText(unit)]),
  );

  function saveRule(): void {
    onClose();
    onChange(joinRule(parts));
  }

  return (
    <Sheet
      title="Custom repeat"
      message={describeRepeatRule(joinRule(parts), startDate)}
      onClose={onClose}
    >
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
      <ListRow
        title="Every"
        detail={
          <Stepper
            label="interval"
            value={interval}
            valueText={formatCount(
              interval,
              UNITS_BY_FREQUENCY[frequency] ?? '',
            )}
            min={1}
            max={99}
            onChange={value =>
              updateParts({ INTERVAL: value > 1 ? String(value) : undefined })
            }
          />
        }
      />
      {frequency === 'WEEKLY' && (
        <WeekdayChoices
          parts={parts}
          startDate={startDate}
          updateParts={updateParts}
        />
      )}
      {frequency === 'MONTHLY' && (
        <MonthDayChoices
          parts={parts}
          startDate={startDate}
          updateParts={updateParts}
        />
      )}
      <SwitchRow
        title="Ends on a date"
        value={untilDate !== undefined}
        onChange={hasEnd =>
          setUntilDate(
            hasEnd ? addDays(startDate, DEFAULT_DURATION_DAYS) : undefined,
          )
        }
      />
      {untilDate !== undefined && (
        <DateTimeField
          mode="date"
          label="End date"
          value={untilDate}
          onChange={setUntilDate}
        />
      )}
      <Button label="Set repeat" onPress={saveRule} />
    </Sheet>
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
  const choices: RuleParts[] = [
    {},
    { BYDAY: getMonthWeekdayCode(startDate) },
    { BYMONTHDAY: '-1' },
  ];
  return (
    <View>
      {choices.map(({ BYDAY, BYMONTHDAY }) => {
        const dayText = describeMonthDay({ BYDAY, BYMONTHDAY }, startDate);
        return (
          <ChoiceRow
            key={dayText}
            title={`On the ${dayText}`}
            isChecked={dayText === describeMonthDay(parts, startDate)}
            onPress={() => updateParts({ BYDAY, BYMONTHDAY })}
          />
        );
      })}
    </View>
  );
}

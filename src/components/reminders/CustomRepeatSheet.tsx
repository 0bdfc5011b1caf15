import { useState } from 'react';
import { View } from 'react-native';
import {
  Button,
  ChipButton,
  ChoiceRow,
  DateTimeField,
  ListRow,
  Row,
  SegmentedControl,
  Sheet,
  Stepper,
  SwitchRow,
} from '..';
import { toggleItem } from '../../domain/collections';
import {
  getUntilDate,
  joinRule,
  splitRule,
  WEEKDAY_CODES,
  type RuleParts,
} from '../../domain/recurrence';
import { addDays, getWeekdayIndex } from '../../domain/time';
import { formatWeekday } from '../../text/dates';
import { capitalizeText, formatCount } from '../../text/phrases';
import {
  describeMonthDay,
  describeRepeatRule,
  UNITS_BY_FREQUENCY,
} from '../../text/repeatRules';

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
  const selectedCodes = parts.BYDAY
    ? parts.BYDAY.split(',')
    : [WEEKDAY_CODES[getWeekdayIndex(startDate)]];
  const toggleWeekday = (code: string) =>
    updateParts({
      BYDAY: WEEKDAY_CODES.filter(other =>
        toggleItem(selectedCodes, code).includes(other),
      ).join(),
    });
  return (
    <Row wraps gap={4} justify="space-between">
      {WEEKDAY_CODES.map((code, index) => (
        <ChipButton
          key={code}
          label={formatWeekday(index, 'narrow')}
          accessibilityLabel={formatWeekday(index, 'long')}
          isSelected={selectedCodes.includes(code)}
          onPress={() => toggleWeekday(code)}
        />
      ))}
    </Row>
  );
}

function MonthDayChoices({ parts, startDate, updateParts }: PartsProps) {
  const weekNumber = Math.ceil(Number(startDate.slice(-2)) / 7);
  const choices: RuleParts[] = [
    {},
    {
      BYDAY: `${weekNumber > 4 ? -1 : weekNumber}${WEEKDAY_CODES[getWeekdayIndex(startDate)]}`,
    },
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

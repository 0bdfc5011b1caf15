import { useState } from 'react';
import { View } from 'react-native';
import {
  Button,
  ChoiceRow,
  Column,
  DateTimeField,
  FieldError,
  Sheet,
  Text,
} from '@/components';
import { RepeatEndFields } from '@/components/reminders/RepeatEndFields';
import { RepeatPatternFields } from '@/components/reminders/RepeatPatternFields';
import { PRESET_RULES } from '@/components/reminders/RepeatRow';
import { replaceRepeatPattern } from '@/domain/repeatEnd';
import {
  changeDate,
  changeRepeatRule,
  getEndKind,
  type ScheduleValues,
} from '@/forms/reminderSchedule';
import { describeRepeatRule } from '@/text/repeatRules';

interface RepeatSheetProps {
  value: ScheduleValues;
  /** The date from which another preset runs. It is later than `value.date` if the repeat has begun. */
  nextDate: string;
  endNotice: string | undefined;
  onChange(value: ScheduleValues): void;
  onClose(): void;
}

/** Edits a reminder's repeat with its start and end. */
export function RepeatSheet({
  value,
  nextDate,
  endNotice,
  onChange,
  onClose,
}: RepeatSheetProps) {
  const { date, repeatRule } = value;
  const pattern = repeatRule && replaceRepeatPattern(null, repeatRule);
  const hasCustomPattern = pattern !== null && !PRESET_RULES.includes(pattern);
  const [showsCustomFields, setShowsCustomFields] = useState(hasCustomPattern);
  const [endKind, setEndKind] = useState(getEndKind(value));
  const getPresetDate = (preset: string | null) =>
    preset === pattern ? date : nextDate;
  const changeRule = (rule: string) => onChange(changeRepeatRule(value, rule));

  function showCustomFields(): void {
    setShowsCustomFields(true);
    changeRule(repeatRule ?? 'FREQ=WEEKLY');
  }

  return (
    <Sheet
      hasDoneButton
      title="Repeat"
      message={repeatRule ? describeRepeatRule(repeatRule, date) : undefined}
      onClose={onClose}
    >
      {showsCustomFields && repeatRule ? (
        <RepeatPatternFields
          allowsHourly
          rule={repeatRule}
          startDate={date}
          onChange={changeRule}
        />
      ) : (
        <View>
          {[null, ...PRESET_RULES].map(preset => (
            <ChoiceRow
              key={preset}
              title={
                preset
                  ? describeRepeatRule(preset, getPresetDate(preset))
                  : 'Doesn’t repeat'
              }
              isChecked={preset === pattern}
              onPress={() =>
                onChange({
                  ...value,
                  date: getPresetDate(preset),
                  repeatRule:
                    preset && replaceRepeatPattern(repeatRule, preset),
                })
              }
            />
          ))}
          <ChoiceRow
            title="Custom…"
            isChecked={hasCustomPattern}
            onPress={showCustomFields}
          />
        </View>
      )}
      {repeatRule && (
        <>
          <Column gap={6}>
            <Text variant="label" color="muted">
              Starts
            </Text>
            <DateTimeField
              mode="date"
              label="Start date"
              value={date}
              onChange={startDate =>
                onChange(changeDate(value, startDate, endKind))
              }
            />
          </Column>
          <RepeatEndFields
            rule={repeatRule}
            startDate={date}
            onChange={changeRule}
            onKindChange={setEndKind}
          />
          <FieldError message={endNotice} />
        </>
      )}
      {showsCustomFields && (
        <Button
          variant="text"
          label="Back to simple repeats"
          onPress={() => setShowsCustomFields(false)}
        />
      )}
    </Sheet>
  );
}

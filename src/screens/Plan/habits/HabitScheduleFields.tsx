import { useState } from 'react';
import {
  ChoiceRow,
  Column,
  ListRow,
  Stepper,
  Text,
  WeekdayPicker,
} from '@/components';
import { DAYS_PER_WEEK } from '@/domain/calendar/dateRanges';
import { ALL_WEEKDAYS, type HabitSchedule } from '@/domain/habits/habit';

const MODES = {
  daily: {
    title: 'Every day',
    schedule: { weekdays: ALL_WEEKDAYS, times_per_week: null },
  },
  weekdays: {
    title: 'On certain days',
    schedule: { weekdays: [0, 1, 2, 3, 4], times_per_week: null },
  },
  weeklyTarget: {
    title: 'A few times a week',
    schedule: { weekdays: ALL_WEEKDAYS, times_per_week: 3 },
  },
};

type Mode = keyof typeof MODES;

function getMode({ weekdays, times_per_week }: HabitSchedule): Mode {
  if (times_per_week !== null) {
    return 'weeklyTarget';
  }
  return weekdays.length === DAYS_PER_WEEK ? 'daily' : 'weekdays';
}

interface HabitScheduleFieldsProps {
  value: HabitSchedule;
  onChange(schedule: HabitSchedule): void;
}

export function HabitScheduleFields({
  value,
  onChange,
}: HabitScheduleFieldsProps) {
  const [selectedMode, setSelectedMode] = useState(() => getMode(value));

  function selectMode(mode: Mode): void {
    if (mode !== selectedMode) {
      setSelectedMode(mode);
      onChange(MODES[mode].schedule);
    }
  }

  const renderModeRow = (mode: Mode) => (
    <ChoiceRow
      title={MODES[mode].title}
      isChecked={mode === selectedMode}
      onPress={() => selectMode(mode)}
    />
  );
  return (
    <Column gap={0}>
      <Text variant="label" color="muted">
        How often
      </Text>
      {renderModeRow('daily')}
      {renderModeRow('weekdays')}
      {selectedMode === 'weekdays' && (
        <WeekdayPicker
          value={value.weekdays}
          onChange={weekdays => onChange({ ...value, weekdays })}
        />
      )}
      {renderModeRow('weeklyTarget')}
      {value.times_per_week !== null && (
        <ListRow
          title="Days a week"
          subtitle="Any days count"
          detail={
            <Stepper
              label="days a week"
              value={value.times_per_week}
              valueText={String(value.times_per_week)}
              min={1}
              max={DAYS_PER_WEEK - 1}
              onChange={count => onChange({ ...value, times_per_week: count })}
            />
          }
        />
      )}
    </Column>
  );
}

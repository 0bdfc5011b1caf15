import Calendar from 'lucide-react-native/icons/calendar';
import Repeat from 'lucide-react-native/icons/repeat';
import { StyleSheet } from 'react-native';
import {
  Column,
  DateTimeDialog,
  Divider,
  FieldError,
  Icon,
  ListRow,
  Text,
  TimeZoneRow,
} from '@/components';
import { isHourlyRule } from '@/domain/repeatRules';
import { getLocalDate, getOffsetMs } from '@/domain/time';
import {
  changeDate,
  changeTime,
  keepRemainingCount,
  MAX_TIMES_PER_DAY,
  type ScheduleContext,
  type ScheduleValues,
} from '@/forms/reminderSchedule';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { Contact } from '@/services/api/types';
import { formatDateAndTime, formatRelativeDate } from '@/text/dates';
import { joinWithCommas } from '@/text/phrases';
import {
  describeRepeatPattern,
  describeRepeatPeriod,
} from '@/text/repeatRules';
import { RepeatSheet } from './RepeatSheet';
import { TimesRow } from './TimesRow';

interface ScheduleRowsProps {
  value: ScheduleValues;
  context: ScheduleContext;
  /** The time of the next occurrence, or of the start if there is none. */
  nextAt: number;
  contacts: Contact[];
  error: string | undefined;
  onChange(value: ScheduleValues): void;
}

export function ScheduleRows({
  value,
  context,
  nextAt,
  contacts,
  error,
  onChange,
}: ScheduleRowsProps) {
  const datePicker = useDisclosure();
  const repeatSheet = useDisclosure();
  const { date, timesOfDay, timeZone, repeatRule } = value;
  const today = getLocalDate(context.now, timeZone);
  const isOtherZone = (zone: string) =>
    getOffsetMs(nextAt, zone) !== getOffsetMs(nextAt);
  const pattern = repeatRule
    ? describeRepeatPattern(repeatRule, date)
    : 'Doesn’t repeat';
  const period = repeatRule && describeRepeatPeriod(repeatRule, date, today);
  const endNotice =
    repeatRule && nextAt < context.now
      ? 'This repeat has ended, so nothing more will be sent.'
      : undefined;
  const dateText = formatRelativeDate(date, today);
  const changeFrequency = (updated: ScheduleValues) =>
    onChange(keepRemainingCount(value, updated, context));

  return (
    <>
      <Column gap={2} style={styles.times}>
        <TimesRow
          value={timesOfDay}
          maxCount={isHourlyRule(repeatRule) ? 1 : MAX_TIMES_PER_DAY}
          onChange={entry => changeFrequency(changeTime(value, entry, context))}
          onRemove={entry =>
            changeFrequency({
              ...value,
              timesOfDay: timesOfDay.filter(({ slot }) => slot !== entry.slot),
            })
          }
        />
        {isOtherZone(timeZone) && (
          <Text variant="caption" color="muted">
            Your time: {formatDateAndTime(nextAt, context.now)}
          </Text>
        )}
        <FieldError message={error ?? endNotice} />
      </Column>
      <Divider />
      {[timeZone, ...contacts.map(contact => contact.time_zone)].some(
        isOtherZone,
      ) && (
        <>
          <TimeZoneRow
            value={timeZone}
            onChange={zone => onChange({ ...value, timeZone: zone })}
          />
          <Divider />
        </>
      )}
      {!repeatRule && (
        <>
          <ListRow
            hasChevron
            label={`Date, ${dateText}`}
            title={dateText}
            leading={<Icon icon={Calendar} />}
            onPress={datePicker.open}
          />
          <Divider />
        </>
      )}
      <ListRow
        hasChevron
        label={joinWithCommas('Repeat', pattern, period)}
        title={pattern}
        subtitle={period}
        leading={<Icon icon={Repeat} />}
        onPress={repeatSheet.open}
      />
      {datePicker.isOpen && (
        <DateTimeDialog
          mode="date"
          label="Date"
          value={date}
          onChange={pickedDate => onChange(changeDate(value, pickedDate))}
          onClose={datePicker.close}
        />
      )}
      {repeatSheet.isOpen && (
        <RepeatSheet
          value={value}
          nextDate={
            date < today
              ? getLocalDate(Math.max(nextAt, context.now), timeZone)
              : date
          }
          onChange={changeFrequency}
          endNotice={endNotice}
          onClose={repeatSheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  times: { paddingBottom: 8 },
});

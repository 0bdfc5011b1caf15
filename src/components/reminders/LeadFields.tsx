import { ChipButton, ChipRow, Column, DateTimeField } from '@/components';
import { MORNING_TIME } from '@/domain/calendar/defaultTimes';
import {
  DAY_MINUTES,
  getEffectiveLead,
  toDayLead,
  type Lead,
} from '@/domain/reminders/leads';
import type { ReminderSource } from '@/domain/reminders/reminderSource';
import { describeLead, describeLeadDuration } from '@/text/reminders/leads';

const MINUTE_OPTIONS = [0, 10, 30, 60, DAY_MINUTES];
const EVENING_TIME = '20:00';
const DAY_OPTIONS = [0, 1, 3, 7];

interface LeadFieldsProps {
  source: ReminderSource;
  /** At least one. */
  value: Lead[];
  allowsSeveral?: boolean;
  onChange(leads: Lead[]): void;
}

export function LeadFields({
  source,
  value,
  allowsSeveral,
  onChange,
}: LeadFieldsProps) {
  const leads = source.hasTimes ? value : value.map(toDayLead);
  const time = leads
    .map(lead => getEffectiveLead(lead, source))
    .find(lead => 'time' in lead)?.time;
  const getLabel = (lead: Lead) =>
    source.hasTimes
      ? describeLead(getEffectiveLead(lead, source), source.kind)
      : describeLeadDuration(lead, source.kind);
  const presets: Lead[] = source.hasTimes
    ? [
        ...MINUTE_OPTIONS.map(minutes => ({ minutes })),
        { days: 1, time: time ?? EVENING_TIME },
      ]
    : DAY_OPTIONS.map(days => ({ days, time: time ?? MORNING_TIME }));
  const leadsByLabel = new Map(
    [...presets, ...leads].map(lead => [getLabel(lead), lead]),
  );

  function toggleLead(lead: Lead): void {
    const others = leads.filter(other => getLabel(other) !== getLabel(lead));
    onChange(others.length < leads.length ? others : [...leads, lead]);
  }

  return (
    <Column gap={6}>
      {source.hasDeadlines && (
        <ChipRow>
          {[...leadsByLabel].map(([label, lead]) => (
            <ChipButton
              key={label}
              label={label}
              isSelected={leads.includes(lead)}
              onPress={() =>
                allowsSeveral ? toggleLead(lead) : onChange([lead])
              }
            />
          ))}
        </ChipRow>
      )}
      {time !== undefined && (
        <DateTimeField
          mode="time"
          label="Reminder time"
          value={time}
          onChange={newTime =>
            onChange(
              leads.map(lead =>
                'time' in lead ? { ...lead, time: newTime } : lead,
              ),
            )
          }
        />
      )}
    </Column>
  );
}

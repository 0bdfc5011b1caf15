import CloudOff from 'lucide-react-native/icons/cloud-off';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import {
  Banner,
  Button,
  ChipButton,
  ChipRow,
  DateTimeField,
  FieldError,
  Row,
  Sheet,
  Text,
} from '..';
import { addDays } from '@/domain/time';
import { useRequest } from '@/hooks/useRequest';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { shareHistoryReport } from '@/redux/account/exports';
import type { Contact } from '@/services/api/types';

const DEFAULT_DAY_COUNT = 30;
const PERIODS = [
  { label: '14 days', dayCount: 14 },
  { label: '30 days', dayCount: DEFAULT_DAY_COUNT },
  { label: '90 days', dayCount: 90 },
  { label: '1 year', dayCount: 365 },
];

export interface ReportScope {
  /** Undefined for the owner. */
  contact: Contact | undefined;
  /** Limits the report to one reminder. */
  reminderId?: string;
}

export function ReportSheet({
  contact,
  reminderId,
  today,
  onClose,
}: ReportScope & { today: string; onClose(): void }) {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(state => state.connection.isOnline);
  const getPeriod = (dayCount: number) => ({
    first_date: addDays(today, 1 - dayCount),
    last_date: today,
  });
  const [period, setPeriod] = useState(getPeriod(DEFAULT_DAY_COUNT));
  const isReversed = period.last_date < period.first_date;
  const request = useRequest(() =>
    dispatch(
      shareHistoryReport({
        contact_id: contact?.id ?? null,
        reminder_id: reminderId,
        ...period,
      }),
    ),
  );

  return (
    <Sheet
      title="Share a report"
      message="A PDF of what was confirmed, late, missed or paused, from up to two years back."
      onClose={onClose}
    >
      <ChipRow>
        {PERIODS.map(({ label, dayCount }) => (
          <ChipButton
            key={label}
            label={label}
            isSelected={
              period.last_date === today &&
              period.first_date === getPeriod(dayCount).first_date
            }
            onPress={() => setPeriod(getPeriod(dayCount))}
          />
        ))}
      </ChipRow>
      <Row wraps gap={8}>
        <DateTimeField
          mode="date"
          label="First day"
          value={period.first_date}
          onChange={date => setPeriod({ ...period, first_date: date })}
        />
        <Text color="muted">to</Text>
        <DateTimeField
          mode="date"
          label="Last day"
          value={period.last_date}
          onChange={date => setPeriod({ ...period, last_date: date })}
        />
      </Row>
      {!isOnline && (
        <Banner
          tone="neutral"
          icon={CloudOff}
          title="You’re offline"
          message="A report needs a connection."
        />
      )}
      <FieldError
        message={
          isReversed
            ? 'The last day is before the first.'
            : request.errorMessage
        }
      />
      <Button
        icon={Share}
        label="Share PDF"
        disabled={!isOnline || isReversed || request.isRateLimited}
        isLoading={request.isRunning}
        onPress={() => request.run()}
      />
    </Sheet>
  );
}

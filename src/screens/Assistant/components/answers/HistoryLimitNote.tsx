import { Text } from '@/components';
import { addDays } from '@/domain/time';

/** The server deletes older occurrences. */
const RETENTION_DAY_COUNT = 90;

/** Qualifies an answer about reminders whose period starts before the stored history. */
export function HistoryLimitNote({
  firstDate,
  today,
}: {
  firstDate: string;
  today: string;
}) {
  return (
    firstDate < addDays(today, -RETENTION_DAY_COUNT) && (
      <Text variant="caption" color="muted">
        I can’t see reminders from more than {RETENTION_DAY_COUNT} days ago.
      </Text>
    )
  );
}

import { Banner } from '@/components';
import {
  createDateRange,
  intersectsInterval,
  type Interval,
} from '@/domain/calendar/dateRanges';
import { getLocalDate } from '@/domain/time';
import { useCalendarItems } from '@/hooks/useCalendarItems';
import { formatNames } from '@/text/phrases';

export function OverlapBanner({
  interval,
  ignoredRecordId,
}: {
  interval: Interval;
  ignoredRecordId?: string;
}) {
  const titles = useCalendarItems(
    createDateRange(getLocalDate(interval.startAt)),
  )
    .filter(item => item.isBusy && item.recordId !== ignoredRecordId)
    .filter(item => intersectsInterval(item, interval))
    .map(item => item.title);
  return (
    titles.length > 0 && <Banner title={`Overlaps ${formatNames(titles)}`} />
  );
}

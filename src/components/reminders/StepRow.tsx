import { joinWithCommas } from '@/text/phrases';
import { ListRow } from '..';
import { LeadingTime } from './LeadingTime';

interface StepRowProps {
  /** Null if the step will not be sent. */
  time: string | null;
  title: string;
  subtitle: string;
  onPress(): void;
}

/** A planned step, led by its time. */
export function StepRow({ time, ...row }: StepRowProps) {
  return (
    <ListRow
      {...row}
      label={joinWithCommas(row.title, time && `at ${time}`, row.subtitle)}
      leading={<LeadingTime time={time ?? '–'} isMuted={!time} />}
    />
  );
}

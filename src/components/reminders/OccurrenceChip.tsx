import { Chip } from '..';
import type { Occurrence } from '../../services/api/types';
import { describeNextStep } from '../../text/deliveries';
import { getStatusChipProps } from './occurrenceAppearance';

export function OccurrenceChip({
  occurrence,
  now,
}: {
  occurrence: Occurrence;
  now: number;
}) {
  const chip = getStatusChipProps(occurrence);
  const label =
    occurrence.status === 'sending'
      ? describeNextStep(occurrence, now)
      : chip.label;
  return <Chip {...chip} label={label} />;
}

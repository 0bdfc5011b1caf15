import { useState } from 'react';
import { Button, ListRow, RowCard, SectionHeader, Sheet } from '@/components';
import { getStatusChipProps } from '@/theme/appearance/occurrenceAppearance';
import type { Occurrence } from '@/services/api/types';
import { formatDateAndTime } from '@/text/dates';
import { describeOutcome } from '@/text/deliveries';
import { OccurrenceLog } from './OccurrenceCard';

const PAGE_SIZE = 10;

export function EarlierOccurrences({
  occurrences,
  now,
}: {
  occurrences: Occurrence[];
  now: number;
}) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedOccurrence = occurrences.find(({ id }) => id === selectedId);
  const formatTitle = (occurrence: Occurrence) =>
    formatDateAndTime(Date.parse(occurrence.scheduled_at), now);

  if (occurrences.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Earlier" />
      <RowCard>
        {occurrences.slice(0, visibleCount).map(occurrence => (
          <ListRow
            key={occurrence.id}
            title={formatTitle(occurrence)}
            subtitle={describeOutcome(occurrence)}
            chip={getStatusChipProps(occurrence)}
            onPress={() => setSelectedId(occurrence.id)}
          />
        ))}
        {occurrences.length > visibleCount && (
          <Button
            variant="text"
            label="Show more"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </RowCard>
      {selectedOccurrence && (
        <Sheet
          title={formatTitle(selectedOccurrence)}
          message={describeOutcome(selectedOccurrence)}
          onClose={() => setSelectedId(null)}
        >
          <OccurrenceLog occurrence={selectedOccurrence} />
        </Sheet>
      )}
    </>
  );
}

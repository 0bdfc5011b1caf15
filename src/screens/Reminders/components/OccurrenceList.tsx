import { useState } from 'react';
import { ListRow, SectionHeader, Sheet } from '@/components';
import { PagedRowCard } from '@/components/PagedRowCard';
import { getStatusChipProps } from '@/theme/appearance/occurrenceAppearance';
import type { Occurrence } from '@/services/api/types';
import { formatDateAndTime } from '@/text/dates';
import { describeOutcome } from '@/text/reminders/deliveries';
import { OccurrenceLog } from './OccurrenceCard';

export function OccurrenceList({
  title,
  occurrences,
  now,
}: {
  title: string;
  occurrences: Occurrence[];
  now: number;
}) {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedOccurrence = occurrences.find(({ id }) => id === selectedId);
  const formatTitle = (occurrence: Occurrence) =>
    formatDateAndTime(Date.parse(occurrence.scheduled_at), now);

  if (occurrences.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      <PagedRowCard
        items={occurrences}
        renderItem={occurrence => (
          <ListRow
            key={occurrence.id}
            title={formatTitle(occurrence)}
            subtitle={describeOutcome(occurrence)}
            chip={getStatusChipProps(occurrence)}
            onPress={() => setSelectedId(occurrence.id)}
          />
        )}
      />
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

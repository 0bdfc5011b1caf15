import { View } from 'react-native';
import { ListRow, Sheet } from '..';
import { formatAddress } from '@/domain/addresses';
import type { ContactCandidate } from '@/forms/contactCandidates';
import { useNow } from '@/hooks/useNow';
import { formatTime, formatZoneName } from '@/text/dates';

interface TimeZoneQuestionProps {
  candidate: ContactCandidate;
  timeZones: string[];
  onChoose(timeZone: string): void;
  onClose(): void;
}

export function TimeZoneQuestion({
  candidate,
  timeZones,
  onChoose,
  onClose,
}: TimeZoneQuestionProps) {
  const now = useNow();
  return (
    <Sheet
      title={`Where is ${candidate.name}?`}
      message={`${formatAddress(candidate.address)} is from a country with several time zones.`}
      onClose={onClose}
    >
      <View>
        {timeZones.map(timeZone => (
          <ListRow
            key={timeZone}
            title={formatZoneName(timeZone)}
            value={`${formatTime(now, timeZone)} now`}
            onPress={() => onChoose(timeZone)}
          />
        ))}
      </View>
    </Sheet>
  );
}

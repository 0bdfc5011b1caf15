import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { ChipButton, IconButton, Row } from '@/components';
import { DAYS_PER_WEEK } from '@/domain/calendar/dateRanges';
import { addDays } from '@/domain/time';
import type { CalendarPeriod } from '../routes';
import { PERIOD_LABELS, usePlanParams } from '../usePlanParams';
import type { DateSelection } from './calendarActions';

const PERIODS = Object.keys(PERIOD_LABELS) as CalendarPeriod[];

/** The period chips, and the buttons that do what a swipe on the week does. The month grid has its own. */
export function PeriodBar({ selectedDate, onSelect }: DateSelection) {
  const { period: selectedPeriod, setParams } = usePlanParams();
  return (
    <Row wraps gap={0} justify="space-between" style={styles.bar}>
      <Row gap={6}>
        {PERIODS.map(period => (
          <ChipButton
            key={period}
            label={PERIOD_LABELS[period]}
            isSelected={period === selectedPeriod}
            onPress={() => setParams({ period })}
          />
        ))}
      </Row>
      {selectedPeriod !== 'month' && (
        <Row gap={0}>
          <IconButton
            icon={ChevronLeft}
            variant="plain"
            label="Previous week"
            onPress={() => onSelect(addDays(selectedDate, -DAYS_PER_WEEK))}
          />
          <IconButton
            icon={ChevronRight}
            variant="plain"
            label="Next week"
            onPress={() => onSelect(addDays(selectedDate, DAYS_PER_WEEK))}
          />
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: -6, marginBottom: -10, marginRight: -14 },
});

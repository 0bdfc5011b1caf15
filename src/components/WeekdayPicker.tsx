import { View } from 'react-native';
import { toggleItem } from '@/domain/collections';
import { WEEKDAY_CODES } from '@/domain/recurrence';
import { formatWeekday } from '@/text/dates';
import { createStyles, RADII, TOUCH_TARGET } from '@/theme';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface WeekdayPickerProps {
  /** Ascending weekday indexes, with 0 for Monday. */
  value: number[];
  onChange(weekdays: number[]): void;
}

export function WeekdayPicker({ value, onChange }: WeekdayPickerProps) {
  const styles = useStyles();
  return (
    <Row gap={0}>
      {WEEKDAY_CODES.map((code, index) => {
        const isSelected = value.includes(index);
        return (
          <Touchable
            key={code}
            role="checkbox"
            label={formatWeekday(index, 'long')}
            aria-checked={isSelected}
            onPress={() => onChange(toggleItem(value, index).sort())}
            style={styles.touchTarget}
          >
            <View style={[styles.day, isSelected && styles.selectedDay]}>
              <Text variant="chip" color={isSelected ? 'onStrong' : 'muted'}>
                {formatWeekday(index, 'narrow')}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  touchTarget: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  day: {
    width: 38,
    maxWidth: '92%',
    aspectRatio: 1,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.inset,
  },
  selectedDay: { backgroundColor: tones.accent.strong },
}));

import { View, type ViewStyle } from 'react-native';
import { createStyles, RADII, TOUCH_TARGET } from '@/theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface DayToggleProps {
  text: string;
  label: string;
  isSelected: boolean;
  onPress(): void;
  /** Sets the width of the touch target. */
  style: ViewStyle;
}

/** A round checkbox for a day of the week or month. */
export function DayToggle({
  text,
  label,
  isSelected,
  onPress,
  style,
}: DayToggleProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.touchTarget, style]}
    >
      <View style={[styles.day, isSelected && styles.selectedDay]}>
        <Text variant="chip" color={isSelected ? 'onStrong' : 'muted'}>
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  touchTarget: {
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

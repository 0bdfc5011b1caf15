import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { createStyles, RADII } from '@/theme';
import { ListRow, type ListRowProps } from '../ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'leading' | 'disabled'
> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, which gives it a full-size touch target. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) },
    ],
  }));
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View
          style={[
            styles.track,
            value && styles.checkedTrack,
            row.disabled && styles.disabled,
          ]}
        >
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  track: {
    width: 30 + THUMB_TRAVEL,
    padding: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.switchTrack,
  },
  checkedTrack: { backgroundColor: tones.accent.strong },
  disabled: { opacity: 0.4 },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: RADII.pill,
    backgroundColor: colors.switchThumb,
  },
}));

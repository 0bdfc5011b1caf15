import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme, type ToneName } from '@/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1; a larger value shows a full bar. */
  fraction: number;
  tone?: ToneName;
}

export function ProgressBar({
  label,
  fraction,
  tone = 'accent',
}: ProgressBarProps) {
  const { colors, tones } = useTheme();
  const progress = Math.min(Math.max(fraction, 0), 1);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
    >
      <Bar
        progress={progress}
        animated={!useReducedMotion()}
        width={null}
        height={8}
        borderWidth={0}
        borderRadius={4}
        color={tones[tone].base}
        unfilledColor={colors.inset}
      />
    </View>
  );
}

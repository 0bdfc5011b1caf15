import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/hooks/useServices';
import { RADII, TOUCH_TARGET, useTheme, type ToneName } from '@/theme';
import { Icon } from '../Icon';
import { ListRow, type ListRowProps } from '../ListRow';
import { Touchable } from '../Touchable';

const MARK_SIZE = 28;

interface CheckMarkProps {
  isChecked: boolean;
  /** The colour of the unchecked ring. */
  tone?: ToneName;
}

export function CheckMark({ isChecked, tone }: CheckMarkProps) {
  const { colors, tones } = useTheme();
  const borderColor = tone ? tones[tone].base : colors.mutedText;
  return (
    <View
      style={[
        styles.mark,
        isChecked
          ? { backgroundColor: tones.accent.strong }
          : { borderWidth: 2, borderColor },
      ]}
    >
      {isChecked && <Icon icon={Check} size={17} color="onStrong" />}
    </View>
  );
}

export function Checkbox({
  label,
  onPress,
  ...mark
}: CheckMarkProps & { label: string; onPress(): void }) {
  const { haptics } = useServices().platform;
  return (
    <Touchable
      label={label}
      role="checkbox"
      aria-checked={mark.isChecked}
      onPress={() => {
        haptics.playFeedback(mark.isChecked ? 'selection' : 'completion');
        onPress();
      }}
      style={styles.touchTarget}
    >
      <CheckMark {...mark} />
    </Touchable>
  );
}

/** A row of a single choice, or of a multiple choice with `role="checkbox"`. */
export function ChoiceRow({
  isChecked,
  role = 'radio',
  ...row
}: ListRowProps & { isChecked: boolean }) {
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      trailing={<CheckMark isChecked={isChecked} />}
      {...row}
    />
  );
}

const styles = StyleSheet.create({
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  touchTarget: {
    padding: (TOUCH_TARGET - MARK_SIZE) / 2,
    marginHorizontal: (MARK_SIZE - TOUCH_TARGET) / 2,
  },
});

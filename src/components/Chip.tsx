import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER, RADII, TOUCH_TARGET, useTheme, type ToneName } from '@/theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChipProps {
  label: string;
  tone?: ToneName;
  icon?: IconComponent;
  isSelected?: boolean;
  isLarge?: boolean;
  numberOfLines?: number;
}

export function Chip({
  label,
  tone = 'neutral',
  icon,
  isSelected,
  isLarge,
  numberOfLines = 1,
}: ChipProps) {
  const { tones } = useTheme();
  const color = isSelected ? 'onStrong' : tone;
  return (
    <View
      style={[
        styles.chip,
        isLarge && styles.large,
        {
          backgroundColor: isSelected ? tones.accent.strong : tones[tone].tint,
        },
      ]}
    >
      {icon && <Icon icon={icon} size={14} color={color} />}
      {label !== '' && (
        <Text
          variant={isLarge ? 'button' : 'chip'}
          color={color}
          numberOfLines={numberOfLines}
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </View>
  );
}

/** A chip with a full-height touch target. With `isSelected` it is a checkbox. */
export function ChipButton({
  onPress,
  accessibilityLabel,
  ...chip
}: ChipProps & { accessibilityLabel?: string; onPress(): void }) {
  return (
    <Touchable
      label={accessibilityLabel ?? chip.label}
      role={chip.isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={chip.isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <Chip {...chip} />
    </Touchable>
  );
}

/** A wrapping row of `ChipButton`s, whose touch targets supply the vertical spacing. */
export function ChipRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

/** A row of filters at the end of a header, which scrolls to the edges of the screen. */
export function HeaderChipRow({
  ref,
  children,
}: {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}) {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.headerRow}
      contentContainerStyle={styles.headerRowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  headerRow: { marginHorizontal: -GUTTER, marginBottom: -8 },
  headerRowContent: { gap: 8, paddingHorizontal: GUTTER },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 11,
    paddingVertical: 6,
    borderRadius: RADII.pill,
  },
  large: { minHeight: 36, paddingHorizontal: 12 },
  label: { flexShrink: 1 },
  touchTarget: {
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
  },
});

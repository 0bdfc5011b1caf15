import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADII, TOUCH_TARGET, useTheme, type Theme } from '@/theme';
import { Icon, type IconComponent } from './Icon';
import { getForegroundColor, Text, type ForegroundColor } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'danger';

interface ButtonProps extends TouchableProps {
  variant?: ButtonVariant;
  icon?: IconComponent;
  isCompact?: boolean;
  isLoading?: boolean;
  /** Shares a row's width with its siblings. */
  grows?: boolean;
}

function getVariantColors({
  colors,
  tones,
}: Theme): Record<ButtonVariant, [string, ForegroundColor]> {
  return {
    primary: [tones.accent.strong, 'onStrong'],
    secondary: [colors.inset, 'text'],
    text: ['transparent', 'accent'],
    danger: [tones.danger.tint, 'danger'],
  };
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  grows,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const theme = useTheme();
  const [backgroundColor, enabledColor] =
    getVariantColors(theme)[
      disabled && variant !== 'text' ? 'secondary' : variant
    ];
  const color = disabled ? 'muted' : enabledColor;
  return (
    <Touchable
      label={label}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        variant === 'text' && styles.text,
        grows && styles.growing,
        { backgroundColor },
        style,
      ]}
      {...props}
    >
      {isLoading ? (
        <ActivityIndicator
          aria-label="Working"
          color={getForegroundColor(theme, color)}
        />
      ) : (
        icon && <Icon icon={icon} size={18} color={color} />
      )}
      <Text variant="button" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    maxWidth: '100%',
    minHeight: 54,
    paddingHorizontal: 18,
    paddingVertical: 8,
    borderRadius: RADII.button,
  },
  compact: { minHeight: 48, paddingHorizontal: 14 },
  text: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: 4,
  },
  growing: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
});

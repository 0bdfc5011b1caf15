import { View } from 'react-native';
import { createStyles, RADII, SHADOWS, TOUCH_TARGET } from '@/theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconComponent;
  variant?: 'surface' | 'inset' | 'filled' | 'plain';
  badgeCount?: number;
}

export function IconButton({
  icon,
  variant = 'surface',
  badgeCount = 0,
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      style={[
        styles.button,
        styles[variant],
        props.disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      <Icon
        icon={icon}
        size={21}
        color={variant === 'filled' ? 'onStrong' : 'text'}
      />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="chip" color="onStrong">
            {badgeCount > 9 ? '9+' : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  surface: { backgroundColor: colors.surface, boxShadow: SHADOWS.card },
  inset: { backgroundColor: colors.inset },
  filled: { backgroundColor: tones.accent.strong },
  plain: {},
  disabled: { opacity: 0.4 },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: RADII.pill,
    alignItems: 'center',
    backgroundColor: tones.danger.strong,
  },
}));

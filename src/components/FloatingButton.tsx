import Plus from 'lucide-react-native/icons/plus';
import { useBottomInset } from '@/hooks/useBottomInset';
import { createStyles, GAP, GUTTER, RADII, SHADOWS } from '@/theme';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

export const FLOATING_BUTTON_SIZE = 60;

interface FloatingButtonProps {
  label: string;
  icon?: IconComponent;
  onPress(): void;
}

export function FloatingButton({
  label,
  icon = Plus,
  onPress,
}: FloatingButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.button, { bottom: useBottomInset() + GAP }]}
    >
      <Icon icon={icon} size={27} color="onStrong" />
    </Touchable>
  );
}

const useStyles = createStyles(({ tones }) => ({
  button: {
    position: 'absolute',
    right: GUTTER,
    width: FLOATING_BUTTON_SIZE,
    height: FLOATING_BUTTON_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tones.accent.strong,
    boxShadow: SHADOWS.floating,
  },
}));

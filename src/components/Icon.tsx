import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme } from '@/theme';
import { getForegroundColor, type ForegroundColor } from './Text';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ForegroundColor;
}

/** A decorative icon: the control or text beside it carries the label. */
export function Icon({ icon: Glyph, size = 20, color = 'text' }: IconProps) {
  return (
    <View aria-hidden>
      <Glyph size={size} color={getForegroundColor(useTheme(), color)} />
    </View>
  );
}

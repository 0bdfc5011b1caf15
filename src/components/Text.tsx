import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import {
  MAX_TEXT_SCALE,
  TEXT_STYLES,
  useTheme,
  type Theme,
  type ToneName,
} from '@/theme';

/** The limit of the system's font scale multiplied by the app's text size. */
const MAX_COMBINED_SCALE = 1.6;
/** At a larger scale, a title would not fit a small screen. */
const UNSCALED_VARIANTS: TextVariant[] = ['display', 'title'];

export type TextVariant = keyof typeof TEXT_STYLES;
export type ForegroundColor = ToneName | 'text' | 'muted' | 'onStrong';

export function getForegroundColor(
  { colors, tones }: Theme,
  color: ForegroundColor,
): string {
  if (color === 'muted') {
    return colors.mutedText;
  }
  return color === 'text' || color === 'onStrong'
    ? colors[color]
    : tones[color].strong;
}

/** Returns the props that give a native text or text input a variant at the user's text size. */
export function useTextProps(
  variant: TextVariant,
  color: ForegroundColor = 'text',
) {
  const theme = useTheme();
  const { fontSize, lineHeight } = TEXT_STYLES[variant];
  const isScaled = !UNSCALED_VARIANTS.includes(variant);
  const scale = isScaled ? theme.textScale : 1;
  // `micro` must fit a day's column in a week.
  const maxScale = variant === 'micro' ? MAX_TEXT_SCALE : MAX_COMBINED_SCALE;
  const style: TextStyle = {
    ...TEXT_STYLES[variant],
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    color: getForegroundColor(theme, color),
  };
  return {
    style,
    maxFontSizeMultiplier: isScaled ? maxScale / scale : 1,
  };
}

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  align?: TextStyle['textAlign'];
  /** Gives digits equal width, for amounts and times. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color,
  align,
  isTabular,
  style,
  ...props
}: TextProps) {
  const textProps = useTextProps(variant, color);
  return (
    <NativeText
      {...textProps}
      {...props}
      style={[
        textProps.style,
        { textAlign: align },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}

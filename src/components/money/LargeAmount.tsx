import type { Money } from '@/domain/money/types';
import { allowLineBreak, formatMoney } from '@/text/money/amounts';
import { useTheme } from '@/theme';
import { Text } from '../Text';

const MAX_DISPLAY_LENGTH = 12;

/** A screen's main amount. A long one is smaller, so that its digits stay on one line. */
export function LargeAmount({ amount, currency }: Money) {
  const text = formatMoney(amount, currency);
  const isLong = text.length * useTheme().textScale > MAX_DISPLAY_LENGTH;
  return (
    <Text variant={isLong ? 'title' : 'display'} align="center" isTabular>
      {isLong ? allowLineBreak(text) : text}
    </Text>
  );
}

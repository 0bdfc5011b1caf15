import { Text } from '..';
import { useTheme } from '@/theme';

const MIN_WIDTH = 46;

/** The time at the start of a schedule's row. */
export function LeadingTime({
  time,
  isMuted,
}: {
  time: string;
  isMuted?: boolean;
}) {
  const { textScale } = useTheme();
  return (
    <Text
      isTabular
      variant="button"
      color={isMuted ? 'muted' : 'accent'}
      style={{ minWidth: MIN_WIDTH * textScale }}
    >
      {time}
    </Text>
  );
}

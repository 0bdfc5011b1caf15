import { Column, IconTile, Text, type IconComponent } from '..';
import { useTheme, type ToneName } from '@/theme';

const MIN_WIDTH = 46;
const TWELVE_HOUR_PATTERN = /^(\d+\D\d+)\s(.+)$/;

/** The time at the start of a schedule's row. AM or PM goes below the digits, so that titles keep their width. */
export function LeadingTime({
  time,
  isMuted,
}: {
  time: string;
  isMuted?: boolean;
}) {
  const { textScale } = useTheme();
  const [, digits = time, dayPeriod] = TWELVE_HOUR_PATTERN.exec(time) ?? [];
  return (
    <Text
      isTabular
      variant="button"
      color={isMuted ? 'muted' : 'accent'}
      style={{ minWidth: MIN_WIDTH * textScale }}
    >
      {digits}
      {dayPeriod ? (
        <Text variant="chip" color="muted">{`\n${dayPeriod}`}</Text>
      ) : null}
    </Text>
  );
}

/** Has the width of `LeadingTime`, for a row without a time. */
export function LeadingIcon(tile: { icon: IconComponent; tone?: ToneName }) {
  const { textScale } = useTheme();
  return (
    <Column style={{ minWidth: MIN_WIDTH * textScale }}>
      <IconTile {...tile} size={32} />
    </Column>
  );
}

import { ListRow, Text } from '..';
import { useTheme } from '@/theme';

const MIN_TIME_WIDTH = 46;

interface StepRowProps {
  /** Null if the step will not be sent. */
  time: string | null;
  title: string;
  subtitle: string;
  onPress(): void;
}

/** A planned step, led by its time. */
export function StepRow({ time, ...row }: StepRowProps) {
  const { textScale } = useTheme();
  return (
    <ListRow
      {...row}
      label={[row.title, time && `at ${time}`, row.subtitle]
        .filter(Boolean)
        .join(', ')}
      leading={
        <Text
          isTabular
          variant="button"
          color={time ? 'accent' : 'muted'}
          style={{ minWidth: MIN_TIME_WIDTH * textScale }}
        >
          {time ?? '–'}
        </Text>
      }
    />
  );
}

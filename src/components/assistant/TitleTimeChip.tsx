import Sparkles from 'lucide-react-native/icons/sparkles';
import { getLocalDate, getLocalTime } from '@/domain/time';
import { useDebouncedResult } from '@/hooks/useDebouncedResult';
import { useToday } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { formatClockTime, formatRelativeDate } from '@/text/dates';
import { joinDetails } from '@/text/phrases';
import { describeRepeatRule } from '@/text/repeatRules';
import { ChipButton, ChipRow } from '../Chip';

const PARSE_DELAY_MS = 300;

export interface ParsedTitle {
  /** The title without its date phrase. */
  title: string;
  date: string;
  time: string | null;
  repeatRule: string | null;
}

interface TitleTimeChipProps {
  title: string;
  /** The title of the record being edited, which is not parsed. */
  savedTitle: string | undefined;
  /** Defaults to the phone's zone. */
  timeZone?: string;
  onApply(parsedTitle: ParsedTitle): void;
}

/** Offers the date, time and repeat that a title such as "dentist tomorrow 3pm" names. */
export function TitleTimeChip({
  title,
  savedTitle,
  timeZone,
  onApply,
}: TitleTimeChipProps) {
  const { api, platform } = useServices();
  const today = useToday();
  const isEdited = title.trim() !== '' && title !== savedTitle;
  const result = useDebouncedResult(
    isEdited ? `${timeZone}:${title}` : null,
    PARSE_DELAY_MS,
    async () => {
      const body = {
        title,
        locale: platform.device.locale,
        time_zone: timeZone ?? platform.device.getTimeZone(),
      };
      const { proposal } = await api.call('post', '/ai/title-time', { body });
      return { proposal, parsedText: title };
    },
  );
  if (!result?.proposal || !title.startsWith(result.parsedText)) {
    return null;
  }

  const { proposal, parsedText } = result;
  const textTypedSince = title.slice(parsedText.trimEnd().length);
  const dueAt = Date.parse(proposal.due_at);
  const date = getLocalDate(dueAt, timeZone);
  const time = proposal.has_time ? getLocalTime(dueAt, timeZone) : null;
  const repeatRule = proposal.repeat_rule;
  const dateText = formatRelativeDate(date, today);
  const label = joinDetails(
    time ? `${dateText}, ${formatClockTime(time)}` : dateText,
    repeatRule && describeRepeatRule(repeatRule, date),
  );

  return (
    <ChipRow>
      <ChipButton
        icon={Sparkles}
        tone="accent"
        label={label}
        accessibilityLabel={`Set to ${label}`}
        onPress={() =>
          onApply({
            title: proposal.title + textTypedSince,
            date,
            time,
            repeatRule,
          })
        }
      />
    </ChipRow>
  );
}

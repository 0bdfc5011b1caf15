import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Check from 'lucide-react-native/icons/check';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ChipProps, IconComponent } from '@/components';
import type { CalendarEvent } from '@/domain/calendar/events';
import {
  countConfirmations,
  type RecipientProgress,
  type RecipientStatus,
} from '@/domain/teams/recipientProgress';
import { summarizeRecipients } from '@/domain/teams/teams';
import { describeConfirmations } from '@/text/teams';
import type { ToneName } from '..';

export const RECIPIENT_CHIPS: Record<RecipientStatus, ChipProps> = {
  confirmed: { label: 'Confirmed', tone: 'green', icon: Check },
  stopped: { label: 'Marked done' },
  waiting: { label: 'Waiting', tone: 'warning' },
  unanswered: { label: 'No answer', tone: 'danger' },
  unreached: { label: 'Not reached', tone: 'danger' },
};

interface AttendanceAppearance {
  icon: IconComponent;
  tone: ToneName;
  chip?: ChipProps;
}

/** `recipients` is undefined until the event's first reminder has been sent. */
export function getAttendanceAppearance(
  event: CalendarEvent,
  recipients: RecipientProgress[] | undefined,
): AttendanceAppearance {
  if (event.team_id) {
    return {
      icon: UsersRound,
      tone: 'pink',
      chip: recipients && getTeamChip(recipients),
    };
  }
  const client = recipients?.[0];
  return {
    icon: BriefcaseBusiness,
    tone: 'orange',
    chip: client ? RECIPIENT_CHIPS[client.status] : { label: 'Not asked yet' },
  };
}

function getTeamChip(recipients: RecipientProgress[]): ChipProps {
  return {
    label: describeConfirmations(summarizeRecipients(recipients)),
    tone:
      countConfirmations(recipients) === recipients.length
        ? 'green'
        : 'warning',
  };
}

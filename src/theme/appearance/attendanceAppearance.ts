import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Check from 'lucide-react-native/icons/check';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ChipProps, IconComponent } from '@/components';
import { hasReminderPassed } from '@/domain/teams/announcements';
import {
  countAnswers,
  getAnswer,
  listDateMemberIds,
  type Answer,
  type Attendance,
} from '@/domain/teams/attendance';
import { isAnswerable, type EventDate } from '@/domain/teams/eventDates';
import type { RecipientStatus } from '@/domain/teams/recipientProgress';
import type { Team } from '@/domain/teams/teams';
import { describeAnswerCounts } from '@/text/teams/attendance';
import type { ToneName } from '..';

export const RECIPIENT_CHIPS: Record<RecipientStatus, ChipProps> = {
  confirmed: { label: 'Confirmed', tone: 'green', icon: Check },
  stopped: { label: 'Marked done' },
  waiting: { label: 'Waiting', tone: 'warning' },
  unanswered: { label: 'No answer', tone: 'danger' },
  unreached: { label: 'Not reached', tone: 'danger' },
};

export const ANSWER_TONES: Record<Answer, ToneName> = {
  going: 'green',
  not_going: 'danger',
  none: 'neutral',
};

const UPCOMING_CLIENT_CHIPS: Record<Answer, ChipProps> = {
  going: { label: 'Coming', tone: 'green', icon: Check },
  not_going: { label: 'Can’t come', tone: 'danger' },
  none: { label: 'No answer', tone: 'warning' },
};

const STARTED_CLIENT_CHIPS: Record<Answer, ChipProps> = {
  going: { label: 'Said yes' },
  not_going: { label: 'Said no' },
  none: { label: 'No answer' },
};

interface AttendanceAppearance {
  icon: IconComponent;
  tone: ToneName;
  getChip(now: number): ChipProps | undefined;
}

/** `rows` are those of `eventDate`. `team` is undefined for an appointment. */
export function getAttendanceAppearance(
  eventDate: EventDate,
  rows: Attendance[],
  team: Team | undefined,
): AttendanceAppearance {
  if (!team) {
    const row = rows.find(
      ({ contact_id }) => contact_id === eventDate.event.contact_id,
    );
    return {
      icon: BriefcaseBusiness,
      tone: 'orange',
      getChip: now => getClientChip(eventDate, row, now),
    };
  }
  return {
    icon: UsersRound,
    tone: 'pink',
    getChip: now => getTeamChip(eventDate, rows, team, now),
  };
}

function getTeamChip(
  eventDate: EventDate,
  rows: Attendance[],
  team: Team,
  now: number,
): ChipProps | undefined {
  const memberIds = listDateMemberIds(eventDate, team.member_ids, rows, now);
  const counts = countAnswers(eventDate, memberIds, rows);
  const tone = counts.none === 0 ? 'green' : 'neutral';
  return counts.none < memberIds.length
    ? { label: describeAnswerCounts(counts), tone }
    : undefined;
}

export function getClientChip(
  eventDate: EventDate,
  row: Attendance | undefined,
  now: number,
): ChipProps | undefined {
  const answer = getAnswer(eventDate, row);
  const isUnasked = answer === 'none' && !hasReminderPassed(eventDate, now);
  const answerChips = isAnswerable(eventDate, now)
    ? UPCOMING_CLIENT_CHIPS
    : STARTED_CLIENT_CHIPS;
  return getOutcomeChip(row) ?? (isUnasked ? undefined : answerChips[answer]);
}

function getOutcomeChip(row: Attendance | undefined): ChipProps | undefined {
  if (row?.outcome === 'no_show') {
    return { label: 'No-show', tone: 'danger' };
  }
  if (row?.outcome !== 'attended') {
    return undefined;
  }
  return row.payment_status === 'unpaid'
    ? { label: 'Unpaid', tone: 'warning' }
    : {
        label: row.payment_status ? 'Paid' : 'Attended',
        tone: 'green',
        icon: Check,
      };
}

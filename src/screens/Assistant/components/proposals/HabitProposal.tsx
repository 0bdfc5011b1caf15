import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Repeat from 'lucide-react-native/icons/repeat';
import { createHabitSource } from '@/domain/reminders/reminderSource';
import { getLocalDate } from '@/domain/time';
import { findValidationError } from '@/forms/findValidationError';
import { habitSchema } from '@/forms/habitForm';
import { useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import {
  createHabit,
  HABIT_DEFAULTS,
  habitSelectors,
} from '@/redux/habits/habits';
import { saveLinkedReminders } from '@/redux/reminders/linkedReminders';
import { formatClockTime, formatDate } from '@/text/dates';
import { describeHabitSchedule } from '@/text/planner/habits';
import { OWNER_ONLY_LABEL } from '../../recipients';
import { buildDateChip } from './detailChips';
import { ProposalCard, type ProposalProps } from './ProposalCard';

export function HabitProposal({ card, now }: ProposalProps<'habit'>) {
  const { kind, id: habitId, reminder_time: time, ...draft } = card;
  const navigation = useNavigation();
  const defaultChannels = useUser().default_channels;
  const savedHabit = useAppSelector(state =>
    habitSelectors.selectById(state, habitId),
  );
  const habit = savedHabit ?? { ...HABIT_DEFAULTS, ...draft, id: habitId };
  const timings = time && !savedHabit ? [{ days: 0, time }] : undefined;

  return (
    <ProposalCard
      card={card}
      hasRecord={Boolean(savedHabit)}
      title={habit.name}
      recipients={OWNER_ONLY_LABEL}
      details={[
        { icon: Repeat, label: describeHabitSchedule(habit) },
        habit.start_date !== getLocalDate(now) &&
          buildDateChip(`From ${formatDate(habit.start_date)}`),
        ...(timings ?? []).map(timing => ({
          icon: BellRing,
          label: formatClockTime(timing.time),
        })),
      ]}
      channels={timings && defaultChannels}
      error={findValidationError(habitSchema, habit)}
      buildCreateAction={() => dispatch => {
        dispatch(createHabit({ ...draft, id: habitId }));
        dispatch(
          saveLinkedReminders(createHabitSource(habit), timings ?? null),
        );
      }}
      onEdit={() =>
        navigation.navigate('HabitEditor', { habitId, draft, timings })
      }
      onOpen={() => navigation.navigate('HabitDetail', { habitId })}
    />
  );
}

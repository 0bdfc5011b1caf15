import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { PRIORITY_TONES } from '@/components/tasks/taskAppearance';
import { getDueDate } from '@/domain/tasks/task';
import { getLocalDate } from '@/domain/time';
import { useAppSelector } from '@/hooks/useStore';
import { createTask, taskSelectors } from '@/redux/tasks/tasks';
import { describeDue, PRIORITY_NAMES } from '@/text/planner/tasks';
import { buildDateChip, buildRepeatChip } from './detailChips';
import { OWNER_ONLY_LABEL } from '../../recipients';
import { ProposalCard, type ProposalProps } from './ProposalCard';

export function TaskProposal({ card, now }: ProposalProps<'task'>) {
  const { kind, id: taskId, ...draft } = card;
  const navigation = useNavigation();
  const task = useAppSelector(state => taskSelectors.selectById(state, taskId));
  const fields = task ?? draft;
  const today = getLocalDate(now);

  return (
    <ProposalCard
      card={card}
      hasRecord={Boolean(task)}
      title={fields.title}
      recipients={OWNER_ONLY_LABEL}
      details={[
        buildDateChip(describeDue(fields, today)),
        buildRepeatChip(fields.repeat_rule, getDueDate(fields) ?? today),
        {
          icon: Flag,
          tone: PRIORITY_TONES[fields.priority],
          label: `${PRIORITY_NAMES[fields.priority]} priority`,
        },
      ]}
      buildCreateAction={() => createTask({ ...draft, id: taskId })}
      onEdit={() => navigation.navigate('TaskEditor', { taskId, draft })}
    />
  );
}

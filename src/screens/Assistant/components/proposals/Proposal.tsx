import { BillProposal } from './BillProposal';
import { ChangeProposal } from './ChangeProposal';
import { EventProposal } from './EventProposal';
import { ExpenseProposal } from './ExpenseProposal';
import { HabitProposal } from './HabitProposal';
import { NoteProposal } from './NoteProposal';
import type { ProposalProps } from './ProposalCard';
import { ReminderProposal } from './ReminderProposal';
import { RepaymentProposal } from './RepaymentProposal';
import { TaskProposal } from './TaskProposal';
import { TeamAlertProposal } from './TeamAlertProposal';

export function Proposal({ card, now }: ProposalProps) {
  switch (card.kind) {
    case 'reminder':
      return <ReminderProposal card={card} now={now} />;
    case 'task':
      return <TaskProposal card={card} now={now} />;
    case 'event':
      return <EventProposal card={card} now={now} />;
    case 'note':
      return <NoteProposal card={card} now={now} />;
    case 'expense':
      return <ExpenseProposal card={card} now={now} />;
    case 'habit':
      return <HabitProposal card={card} now={now} />;
    case 'bill':
      return <BillProposal card={card} now={now} />;
    case 'repayment':
      return <RepaymentProposal card={card} now={now} />;
    case 'budget':
    case 'change':
      return <ChangeProposal card={card} now={now} />;
    case 'team_alert':
      return <TeamAlertProposal card={card} now={now} />;
  }
}

import { Text } from '@/components';
import { getLocalDate } from '@/domain/time';
import { useAppSelector } from '@/hooks/useStore';
import { selectOmissionText } from '../../omissions';
import { AgendaAnswer } from './AgendaAnswer';
import type { AnswerProps } from './AnswerList';
import { AttendanceAnswer } from './AttendanceAnswer';
import { BalancesAnswer } from './BalancesAnswer';
import { BudgetAnswer } from './BudgetAnswer';
import { FreeTimeAnswer } from './FreeTimeAnswer';
import { HabitsAnswer } from './HabitsAnswer';
import { NextTaskAnswer } from './NextTaskAnswer';
import { NoteSearchAnswer } from './NoteSearchAnswer';
import { PersonAnswer } from './PersonAnswer';
import { SpendingAnswer } from './SpendingAnswer';

/** Answers from the store, so an answer follows later changes to the records. */
export function QueryAnswer({ query, now }: AnswerProps) {
  const omissionText = useAppSelector(state =>
    selectOmissionText(state, query, getLocalDate(now)),
  );
  return (
    <>
      <AnswerContent query={query} now={now} />
      {omissionText !== '' && (
        <Text variant="caption" color="muted">
          Not counted: {omissionText}.
        </Text>
      )}
    </>
  );
}

function AnswerContent({ query, now }: AnswerProps) {
  switch (query.kind) {
    case 'agenda':
      return query.item_kind === 'habit' ? (
        <HabitsAnswer query={query} now={now} />
      ) : (
        <AgendaAnswer query={query} now={now} />
      );
    case 'free_time':
      return <FreeTimeAnswer query={query} now={now} />;
    case 'person':
      return <PersonAnswer query={query} now={now} />;
    case 'attendance':
      return <AttendanceAnswer query={query} now={now} />;
    case 'next_task':
      return <NextTaskAnswer now={now} />;
    case 'spending':
      return <SpendingAnswer query={query} now={now} />;
    case 'budget':
      return <BudgetAnswer query={query} now={now} />;
    case 'balances':
      return <BalancesAnswer query={query} />;
    case 'note_search':
      return <NoteSearchAnswer searchText={query.search_text} />;
  }
}

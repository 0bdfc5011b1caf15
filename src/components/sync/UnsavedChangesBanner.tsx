import { CommonActions, useNavigation } from '@react-navigation/native';
import type { RootState } from '@/app/store';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useServices } from '@/hooks/useServices';
import type { StackRoutes } from '@/navigation/routes';
import { settlementSelectors } from '@/redux/money/settlements';
import {
  getMutationLabel,
  listChanges,
  type Mutation,
} from '@/redux/sync/writes';
import type { EntityName } from '@/services/api/types';
import { formatCount } from '@/text/phrases';
import { Banner } from '../Banner';
import { Column } from '../Layout';
import { Sheet } from '../overlays/Sheet';
import { hideToast } from '../overlays/Toast';
import { Text } from '../Text';
import { UnsavedChange } from './UnsavedChange';

type Route = {
  [Name in keyof StackRoutes]: [Name, StackRoutes[Name]];
}[keyof StackRoutes];

const EDITOR_ROUTES: Partial<
  Record<EntityName, (id: string, state: RootState) => Route | undefined>
> = {
  bills: billId => ['BillEditor', { billId }],
  categories: categoryId => ['CategoryEditor', { categoryId }],
  contacts: contactId => ['ContactEditor', { contactId }],
  events: eventId => ['EventEditor', { eventId }],
  expenses: expenseId => ['ExpenseEditor', { expenseId }],
  habits: habitId => ['HabitEditor', { habitId }],
  reminders: reminderId => ['ReminderEditor', { reminderId }],
  settlements(settlementId, state) {
    const settlement = settlementSelectors.selectById(state, settlementId);
    return (
      settlement && [
        'SettlementEditor',
        { settlementId, spaceId: settlement.space_id },
      ]
    );
  },
  tasks: taskId => ['TaskEditor', { taskId }],
  team_alerts: teamAlertId => ['TeamAlertDetail', { teamAlertId }],
  teams: teamId => ['TeamEditor', { teamId }],
};

function findEditorRoute(
  state: RootState,
  mutation: Mutation,
): Route | undefined {
  const [change] = listChanges(mutation);
  const isRecordMissing =
    mutation.errorCode === 'not_found' && change?.kind === 'update';
  return change && !isRecordMissing
    ? EDITOR_ROUTES[change.entity]?.(change.id, state)
    : undefined;
}

/** Opens the list of the rejected and failed `mutations`. */
export function UnsavedChangesBanner({ mutations }: { mutations: Mutation[] }) {
  const navigation = useNavigation();
  const { store } = useServices();
  const sheet = useDisclosure();
  const hasRejection = mutations.some(({ status }) => status === 'rejected');
  const title = hasRejection
    ? `${formatCount(mutations.length, 'change wasn’t', 'changes weren’t')} saved`
    : `${formatCount(mutations.length, 'change isn’t', 'changes aren’t')} saved yet`;

  function openSheet(): void {
    // A toast such as "Expense saved" would cover the sheet and contradict it.
    hideToast();
    sheet.open();
  }

  function openEditor([name, params]: Route): void {
    sheet.close();
    navigation.dispatch(CommonActions.navigate(name, params));
  }

  return (
    <>
      <Banner
        tone={hasRejection ? 'danger' : 'warning'}
        title={title}
        onPress={openSheet}
      />
      {sheet.isOpen && (
        <Sheet title={title} onClose={sheet.close}>
          {mutations.map(mutation => {
            const route = findEditorRoute(store.getState(), mutation);
            return (
              <Column key={mutation.id} gap={6}>
                <Text variant="row">{getMutationLabel(mutation)}</Text>
                <UnsavedChange
                  mutation={mutation}
                  onEdit={route && (() => openEditor(route))}
                />
              </Column>
            );
          })}
        </Sheet>
      )}
    </>
  );
}

import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, useState } from 'react';
import {
  Card,
  DateTimeField,
  EditorScreen,
  FormTextField,
  RowCard,
  showToast,
  Icon,
  SwitchRow,
} from '@/components';
import { Attachments } from '@/components/images/Attachments';
import { CategoryRow } from '@/components/money/CategoryRow';
import { SpaceBoundary } from '@/components/money/SpaceBoundary';
import type { Expense, Space } from '@/domain/money/types';
import { useEditorForm } from '@/hooks/useEditorForm';
import { useToday } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import {
  deleteExpense,
  expenseSelectors,
  saveExpense,
} from '@/redux/money/expenses';
import { selectSpaceMembers } from '@/redux/money/spaces';
import { AmountFields } from './components/AmountFields';
import { ConflictBanner } from './components/ConflictBanner';
import { SharingCard } from './components/SharingCard';
import {
  buildExpenseBody,
  buildExpenseValues,
  createExpenseSchema,
  type ExpenseValues,
} from '@/forms/expenseForm';
import { useCategoryProposal } from './useCategoryProposal';

export function ExpenseEditorScreen(props: ScreenProps<'ExpenseEditor'>) {
  const { expenseId, draft } = props.route.params;
  const expense = useAppSelector(state =>
    expenseSelectors.selectById(state, expenseId),
  );
  return (
    <SpaceBoundary spaceId={expense?.space_id ?? draft?.space_id}>
      {space => (
        <ExpenseEditor
          key={expenseId}
          {...props}
          expense={expense}
          space={space}
        />
      )}
    </SpaceBoundary>
  );
}

interface ExpenseEditorProps extends ScreenProps<'ExpenseEditor'> {
  expense: Expense | undefined;
  space: Space;
}

function ExpenseEditor({
  route,
  navigation,
  expense,
  space,
}: ExpenseEditorProps) {
  const { expenseId, draft = {}, editedSplit } = route.params;
  const dispatch = useAppDispatch();
  const today = useToday();
  const members = useAppSelector(state => selectSpaceMembers(state, space.id));
  const rates = useAppSelector(state => state.exchangeRates);
  const [openedExpense] = useState(expense);
  const [defaultValues] = useState(() =>
    buildExpenseValues(expense ?? draft, space, members, today),
  );
  const editor = useEditorForm(defaultValues, createExpenseSchema(rates));
  const { form, values, setField, bindField } = editor;
  const chooseCategory = useCategoryProposal(
    editor,
    defaultValues,
    !openedExpense,
  );

  useEffect(() => {
    if (editedSplit) {
      form.setValue('split', editedSplit, {
        shouldDirty: true,
        shouldValidate: true,
      });
      navigation.setParams({ editedSplit: undefined });
    }
  }, [editedSplit, form, navigation]);

  function saveValues(validValues: ExpenseValues): void {
    const body = buildExpenseBody(expenseId, validValues, rates);
    dispatch(saveExpense(body, openedExpense));
    showToast(validValues.isRefund ? 'Refund saved' : 'Expense saved');
  }

  return (
    <EditorScreen
      title={openedExpense ? 'Edit expense' : 'New expense'}
      saveLabel={values.isRefund ? 'Save refund' : 'Save expense'}
      form={form}
      onSave={saveValues}
      onDelete={
        openedExpense &&
        (() =>
          showToast('Expense deleted', dispatch(deleteExpense(openedExpense))))
      }
    >
      <ConflictBanner expenseId={expenseId} />
      <Card>
        <AmountFields editor={editor} autoFocus={!defaultValues.amount} />
        <FormTextField
          control={form.control}
          name="note"
          label="What was it for?"
          hidesLabel
        />
        <DateTimeField mode="date" label="Date" {...bindField('date')} />
      </Card>
      <RowCard>
        <CategoryRow
          spaceId={values.spaceId}
          subtitle={
            values.aiCategoryConfidence === null ? undefined : 'Suggested'
          }
          value={values.categoryId}
          onChange={chooseCategory}
        />
        <SwitchRow
          title="This is a refund"
          leading={<Icon icon={Undo2} />}
          {...bindField('isRefund')}
        />
      </RowCard>
      <SharingCard editorKey={route.key} editor={editor} />
      <Attachments
        addLabel="Add receipt"
        maxCount={1}
        imageIds={values.receiptImageId ? [values.receiptImageId] : []}
        onAdd={([imageId]) => setField('receiptImageId', imageId ?? null)}
        onRemove={() => setField('receiptImageId', null)}
      />
    </EditorScreen>
  );
}

import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, useState } from 'react';
import {
  Card,
  ConfirmDialog,
  DateTimeField,
  EditorScreen,
  FormTextField,
  RowCard,
  showToast,
  Icon,
  SwitchRow,
  type FinishEditing,
} from '@/components';
import { Attachments } from '@/components/images/Attachments';
import { CategoryRow } from '@/components/money/CategoryRow';
import { SpaceBoundary } from '@/components/money/SpaceBoundary';
import type { Expense, ExpenseCreate, Space } from '@/domain/money/types';
import {
  useEditedRecord,
  type RecordStatus,
} from '@/hooks/editors/useEditedRecord';
import { useEditorForm } from '@/hooks/editors/useEditorForm';
import { useToday } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import {
  deleteExpense,
  expenseSelectors,
  saveExpense,
  selectEditorFields,
  selectOrphanedDraft,
} from '@/redux/money/expenses';
import { selectMoveQuestion } from '@/redux/money/expenseMoves';
import {
  rememberCurrency,
  selectInitialCurrency,
} from '@/redux/money/lastCurrencies';
import { selectSpaceMembers } from '@/redux/money/spaces';
import { AmountFields } from './components/AmountFields';
import { ConflictBanner } from './components/ConflictBanner';
import { SharingCard } from './components/SharingCard';
import { SpaceShortcuts } from './components/SpaceShortcuts';
import {
  buildExpenseBody,
  buildExpenseValues,
  createExpenseSchema,
  type ExpenseValues,
} from '@/forms/money/expenseForm';
import { useCategoryProposal } from './useCategoryProposal';
import { useSpaceChoice } from './useSpaceChoice';

export function ExpenseEditorScreen(props: ScreenProps<'ExpenseEditor'>) {
  const { expenseId } = props.route.params;
  const { store } = useServices();
  const { initialRecord, recordId, recordStatus } = useEditedRecord(
    expenseSelectors,
    expenseId,
  );
  const [orphanedDraft] = useState(() =>
    selectOrphanedDraft(store.getState(), expenseId),
  );
  const draft = orphanedDraft ?? props.route.params.draft ?? {};
  const expense = orphanedDraft ? undefined : initialRecord;
  return (
    <SpaceBoundary spaceId={expense?.space_id ?? draft.space_id}>
      {space => (
        <ExpenseEditor
          {...props}
          expenseId={recordId}
          openedExpense={recordStatus === 'deleted' ? undefined : expense}
          draft={draft}
          recordStatus={recordStatus}
          space={space}
        />
      )}
    </SpaceBoundary>
  );
}

interface ExpenseEditorProps extends ScreenProps<'ExpenseEditor'> {
  expenseId: string;
  openedExpense: Expense | undefined;
  draft: Partial<ExpenseCreate>;
  recordStatus: RecordStatus;
  space: Space;
}

interface MoveConfirmation {
  title: string;
  message: string;
  onConfirm(): void;
}

function ExpenseEditor({
  route,
  navigation,
  expenseId,
  openedExpense,
  draft,
  recordStatus,
  space,
}: ExpenseEditorProps) {
  const { editedSplit } = route.params;
  const { store } = useServices();
  const dispatch = useAppDispatch();
  const today = useToday();
  const members = useAppSelector(state => selectSpaceMembers(state, space.id));
  const rates = useAppSelector(state => state.exchangeRates);
  const [moveConfirmation, setMoveConfirmation] = useState<MoveConfirmation>();
  const completeDraft = () =>
    draft.currency
      ? draft
      : { ...draft, ...selectInitialCurrency(store.getState(), space, today) };
  const editor = useEditorForm(
    () =>
      buildExpenseValues(
        openedExpense
          ? selectEditorFields(store.getState(), openedExpense)
          : completeDraft(),
        space,
        members,
        today,
      ),
    createExpenseSchema(rates),
  );
  const { form, values, initialValues, setField, bindField } = editor;
  const chooseCategory = useCategoryProposal(editor, !openedExpense);
  const chooseSpace = useSpaceChoice(editor, recordStatus !== 'new');

  useEffect(() => {
    if (editedSplit) {
      form.setValue('split', editedSplit, {
        shouldDirty: true,
        shouldValidate: true,
      });
      navigation.setParams({ editedSplit: undefined });
    }
  }, [editedSplit, form, navigation]);

  function saveValues(
    validValues: ExpenseValues,
    finishEditing: FinishEditing,
  ): boolean {
    const body = buildExpenseBody(expenseId, validValues, rates);
    const saveBody = () => {
      setMoveConfirmation(undefined);
      dispatch(saveExpense(body, openedExpense));
      if (!openedExpense) {
        dispatch(
          rememberCurrency(body.space_id, {
            currency: body.currency,
            baseCurrency: body.base_currency,
            rate: validValues.rate === null ? undefined : body.rate,
            enteredOn: today,
          }),
        );
      }
      showToast(validValues.isRefund ? 'Refund saved' : 'Expense saved');
    };
    const question =
      openedExpense &&
      selectMoveQuestion(store.getState(), openedExpense, body);
    if (question) {
      setMoveConfirmation({
        ...question,
        onConfirm: () => finishEditing(saveBody),
      });
      return false;
    }
    saveBody();
    return true;
  }

  return (
    <EditorScreen
      title={openedExpense ? 'Edit expense' : 'New expense'}
      saveLabel={values.isRefund ? 'Save refund' : 'Save expense'}
      form={form}
      recordStatus={recordStatus}
      usageLimit={{ name: 'expenses', spaceId: values.spaceId }}
      onSave={saveValues}
      onDelete={
        openedExpense &&
        (() =>
          showToast('Expense deleted', dispatch(deleteExpense(openedExpense))))
      }
    >
      <ConflictBanner expenseId={expenseId} />
      <Card>
        <AmountFields editor={editor} autoFocus={!initialValues.amount} />
        <FormTextField
          control={form.control}
          name="note"
          label="What was it for?"
          hidesLabel
        />
        {recordStatus === 'new' && space.kind === 'personal' && (
          <SpaceShortcuts
            personalSpaceId={space.id}
            value={values.spaceId}
            onChange={chooseSpace}
          />
        )}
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
      <SharingCard
        editorKey={route.key}
        editor={editor}
        onChooseSpace={chooseSpace}
      />
      <Attachments
        addLabel="Add receipt"
        maxCount={1}
        imageIds={values.receiptImageId ? [values.receiptImageId] : []}
        onAdd={([imageId]) => setField('receiptImageId', imageId ?? null)}
        onRemove={() => setField('receiptImageId', null)}
      />
      {moveConfirmation && (
        <ConfirmDialog
          {...moveConfirmation}
          confirmLabel="Move expense"
          cancelLabel="Keep editing"
          onCancel={() => setMoveConfirmation(undefined)}
        />
      )}
    </EditorScreen>
  );
}

import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import {
  Card,
  Column,
  CurrencyRow,
  DateTimeField,
  EditorScreen,
  FormTextField,
  Icon,
  OptionRow,
  RowCard,
  showToast,
  Text,
} from '@/components';
import { AmountField } from '@/components/money/AmountField';
import { CategoryRow } from '@/components/money/CategoryRow';
import { SpaceBoundary } from '@/components/money/SpaceBoundary';
import { SpaceRow } from '@/components/money/SpaceRow';
import type { Bill } from '@/domain/bills';
import { createId } from '@/domain/ids';
import type { Space } from '@/domain/money/types';
import { findMissingAddressKind } from '@/domain/reminders/escalation';
import { useEditorForm } from '@/hooks/useEditorForm';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import type { ScreenProps } from '@/navigation/routes';
import { acknowledgePaidDueDates } from '@/redux/bills/billPayments';
import {
  billSelectors,
  createBill,
  deleteBill,
  selectBillSpace,
  updateBill,
} from '@/redux/bills/bills';
import {
  createReminder,
  deleteReminder,
  updateReminder,
} from '@/redux/reminders/reminders';
import { selectSourceReminder } from '@/redux/reminders/sourceReminders';
import { BILL_REPEAT_OPTIONS } from '@/text/bills';
import {
  buildBillFields,
  buildBillValues,
  buildReminderFields,
  createBillSchema,
  type BillValues,
} from '@/forms/billForm';
import { BillReminderCard } from './components/BillReminderCard';

export function BillEditorScreen(props: ScreenProps<'BillEditor'>) {
  const { billId, draft } = props.route.params;
  const bill = useAppSelector(state => billSelectors.selectById(state, billId));
  const spaceId = useAppSelector(
    state => selectBillSpace(state, (bill ?? draft)?.space_id)?.id,
  );
  return (
    <SpaceBoundary spaceId={spaceId}>
      {space => <BillEditor {...props} bill={bill} space={space} />}
    </SpaceBoundary>
  );
}

interface BillEditorProps extends ScreenProps<'BillEditor'> {
  bill: Bill | undefined;
  space: Space;
}

function BillEditor({ navigation, route, bill, space }: BillEditorProps) {
  const { billId, draft = {} } = route.params;
  const { device } = useServices().platform;
  const dispatch = useAppDispatch();
  const user = useUser();
  const reminder = useAppSelector(state =>
    selectSourceReminder(state, { kind: 'bill', id: billId }),
  );
  const context = {
    bill,
    reminder,
    now: useNow(),
    timeZone: reminder?.time_zone ?? device.getTimeZone(),
    defaultChannels: user.default_channels,
  };
  const [defaultValues] = useState(() =>
    buildBillValues(draft, space, context),
  );
  const editor = useEditorForm(defaultValues, createBillSchema(context));
  const { form, values, setField, bindField } = editor;

  function changeSpace(spaceId: string): void {
    if (spaceId !== values.spaceId) {
      setField('spaceId', spaceId);
      setField('categoryId', null);
    }
  }

  function saveReminder(validValues: BillValues): void {
    const fields = buildReminderFields(validValues, context);
    dispatch(
      reminder
        ? updateReminder(reminder.id, fields)
        : createReminder({
            ...fields,
            id: createId(),
            source_kind: 'bill',
            source_id: billId,
          }),
    );
  }

  function saveBill(validValues: BillValues): boolean {
    const { hasReminder, channels } = validValues;
    const unverifiedKind =
      hasReminder && findMissingAddressKind(user, channels);
    if (unverifiedKind) {
      navigation.navigate('VerifyAddress', { kind: unverifiedKind });
      return false;
    }
    const fields = buildBillFields(validValues, context);
    dispatch(
      bill ? updateBill(billId, fields) : createBill({ id: billId, ...fields }),
    );
    if (hasReminder) {
      saveReminder(validValues);
      dispatch(acknowledgePaidDueDates(billId));
    } else if (reminder) {
      dispatch(deleteReminder(reminder));
    }
    return true;
  }

  return (
    <EditorScreen
      title={bill ? 'Edit bill' : 'New bill'}
      saveLabel="Save bill"
      form={form}
      onSave={saveBill}
      onDelete={
        bill && (() => showToast('Bill deleted', dispatch(deleteBill(bill))))
      }
    >
      <Card>
        <FormTextField
          control={form.control}
          name="name"
          label="Name"
          placeholder="Rent, electricity…"
          autoFocus={!defaultValues.name}
        />
        <AmountField
          label="Amount"
          hint="If it varies, you can adjust it when you pay."
          currency={values.currency}
          error={form.formState.errors.amount?.message}
          {...bindField('amount')}
        />
        <Column gap={6}>
          <Text variant="label" color="muted" aria-hidden>
            Next due
          </Text>
          <DateTimeField
            mode="date"
            label="Next due"
            {...bindField('dueDate')}
          />
        </Column>
      </Card>
      <RowCard>
        <OptionRow
          title="Repeat"
          leading={<Icon icon={Repeat} />}
          options={BILL_REPEAT_OPTIONS}
          {...bindField('repeatRule')}
        />
        <CurrencyRow {...bindField('currency')} />
        <SpaceRow value={values.spaceId} onChange={changeSpace} />
        <CategoryRow spaceId={values.spaceId} {...bindField('categoryId')} />
      </RowCard>
      <BillReminderCard editor={editor} context={context} />
    </EditorScreen>
  );
}

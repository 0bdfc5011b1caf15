import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Repeat from 'lucide-react-native/icons/repeat';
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
  SwitchRow,
  Text,
} from '@/components';
import { AmountField } from '@/components/money/AmountField';
import { CategoryRow } from '@/components/money/CategoryRow';
import { SpaceBoundary } from '@/components/money/SpaceBoundary';
import { ChannelListEditor } from '@/components/reminders/ChannelListEditor';
import { RemindMeCard } from '@/components/reminders/RemindMeCard';
import type { Bill } from '@/domain/bills';
import type { Space } from '@/domain/money/types';
import { createBillSource } from '@/domain/reminders/reminderSource';
import { getLocalDate } from '@/domain/time';
import { useChannelVerification } from '@/hooks/reminders/useChannelVerification';
import { useEditedRecord } from '@/hooks/editors/useEditedRecord';
import { useEditorForm } from '@/hooks/editors/useEditorForm';
import { useLinkedReminders } from '@/hooks/reminders/useLinkedReminders';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import type { ScreenProps } from '@/navigation/routes';
import {
  billSelectors,
  createBill,
  deleteBill,
  updateBill,
} from '@/redux/bills/bills';
import { selectSpaceMembers } from '@/redux/money/spaces';
import { saveLinkedReminders } from '@/redux/reminders/linkedReminders';
import { selectSourceReminders } from '@/redux/reminders/sourceReminders';
import { BILL_REPEAT_OPTIONS } from '@/text/money/bills';
import {
  buildBillFields,
  buildBillValues,
  billSchema,
  DEFAULT_BILL_LEAD,
  type BillValues,
} from '@/forms/money/billForm';
import { BillSharingCard } from './components/BillSharingCard';
import { NewPaymentBanner } from './components/NewPaymentBanner';

export function BillEditorScreen({ route }: ScreenProps<'BillEditor'>) {
  const { billId, draft = {}, proposedValues } = route.params;
  const edited = useEditedRecord(billSelectors, billId);
  return (
    <SpaceBoundary spaceId={(edited.initialRecord ?? draft).space_id}>
      {space => (
        <BillEditor
          edited={edited}
          draft={draft}
          proposedValues={proposedValues}
          space={space}
        />
      )}
    </SpaceBoundary>
  );
}

interface BillEditorProps {
  edited: ReturnType<typeof useEditedRecord<'bills'>>;
  draft: Partial<Bill>;
  proposedValues: Partial<BillValues> | undefined;
  space: Space;
}

function BillEditor({ edited, draft, proposedValues, space }: BillEditorProps) {
  const {
    record: bill,
    recordId: billId,
    initialRecord,
    recordStatus,
  } = edited;
  const dispatch = useAppDispatch();
  const verifyChannels = useChannelVerification();
  const user = useUser();
  const now = useNow();
  const channels = useAppSelector(
    state =>
      selectSourceReminders(state, { kind: 'bill', id: billId })[0]?.channels ??
      user.default_channels,
  );
  const members = useAppSelector(state => selectSpaceMembers(state, space.id));
  const editor = useEditorForm(
    () => buildBillValues(draft, space, { bill, now, members, channels }),
    billSchema,
    proposedValues,
  );
  const { form, values, initialValues, setField, bindField, pickChanges } =
    editor;
  const toFields = (version: BillValues) =>
    buildBillFields(version, initialRecord);
  const toSource = (version: BillValues) =>
    createBillSource({ ...toFields(version), id: billId });
  const reminders = useLinkedReminders(toSource(values), values.timings, now);

  function saveBill(validValues: BillValues): boolean {
    if (reminders.timings.length > 0 && !verifyChannels(validValues.channels)) {
      return false;
    }
    dispatch(
      bill
        ? updateBill(billId, pickChanges(toFields), initialRecord)
        : createBill({ ...toFields(validValues), id: billId }),
    );
    dispatch(
      saveLinkedReminders(
        toSource(validValues),
        validValues.timings,
        pickChanges(version => ({ channels: version.channels })).channels,
      ),
    );
    return true;
  }

  return (
    <EditorScreen
      title={initialRecord ? 'Edit bill' : 'New bill'}
      saveLabel="Save bill"
      form={form}
      recordStatus={recordStatus}
      usageLimit={{ name: 'bills', spaceId: values.spaceId }}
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
          autoFocus={!initialValues.name}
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
      {bill && initialRecord && (
        <NewPaymentBanner
          openedBill={initialRecord}
          bill={bill}
          changes={pickChanges(toFields)}
        />
      )}
      <RowCard>
        <OptionRow
          title="Repeat"
          leading={<Icon icon={Repeat} />}
          options={BILL_REPEAT_OPTIONS}
          {...bindField('repeatRule')}
        />
        <CurrencyRow {...bindField('currency')} />
        <CategoryRow spaceId={values.spaceId} {...bindField('categoryId')} />
        <SwitchRow
          title="Record automatically"
          subtitle={
            values.dueDate < getLocalDate(now)
              ? 'For a direct debit. Starts once no date is overdue'
              : 'For a direct debit: marked paid on each due date'
          }
          leading={<Icon icon={CalendarCheck} />}
          {...bindField('isAutomatic')}
        />
      </RowCard>
      <BillSharingCard editor={editor} bill={bill} />
      <RemindMeCard
        reminders={reminders}
        defaultTiming={DEFAULT_BILL_LEAD}
        now={now}
        error={form.formState.errors.channels?.message}
        onChange={timings => setField('timings', timings)}
      >
        <ChannelListEditor
          allowsPush
          describeStep={(_channel, stepIndex) =>
            stepIndex === 0 ? 'First' : 'If there is no answer'
          }
          {...bindField('channels')}
        />
      </RemindMeCard>
    </EditorScreen>
  );
}

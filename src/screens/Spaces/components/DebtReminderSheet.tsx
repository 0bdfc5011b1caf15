import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Share from 'lucide-react-native/icons/share';
import { ActionSheet, showToast } from '@/components';
import { createId } from '@/domain/ids';
import type { Space, SpaceMember } from '@/domain/money/types';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { contactSelectors } from '@/redux/contacts/contacts';
import {
  getDebtReminderTitle,
  selectDebtReminder,
} from '@/redux/money/debtReminders';
import { ApiError } from '@/services/api/ApiError';
import { getErrorMessage } from '@/services/api/errorMessages';
import { formatMoney } from '@/text/money/amounts';

interface DebtReminderSheetProps {
  space: Space;
  debtor: SpaceMember;
  amount: number;
  onClose(): void;
}

export function DebtReminderSheet({
  space,
  debtor,
  amount,
  onClose,
}: DebtReminderSheetProps) {
  const navigation = useNavigation();
  const { accountSync, api, platform } = useServices();
  const amountText = formatMoney(amount, space.currency);
  const contactIds = useAppSelector(contactSelectors.selectAll)
    .filter(({ name }) => name.toLowerCase() === debtor.name.toLowerCase())
    .map(contact => contact.id);
  const scheduledReminder = useAppSelector(state =>
    selectDebtReminder(state, debtor.id),
  );

  async function notifyDebtor(): Promise<void> {
    try {
      // The server checks `amount`, so it needs the queued expenses first.
      await accountSync.syncNow();
      await api.call('post', '/debt-reminders', {
        body: { debtor_member_id: debtor.id, amount },
      });
      showToast(`Reminder sent to ${debtor.name}`);
    } catch (error) {
      const messagesByCode: Record<string, string> = {
        debt_changed: `Not sent. What ${debtor.name} owes you has changed.`,
        rate_limited: `You reminded ${debtor.name} less than an hour ago.`,
      };
      showToast(
        (error instanceof ApiError && messagesByCode[error.code]) ||
          getErrorMessage(error),
      );
    }
  }

  function openReminderEditor(): void {
    navigation.navigate('ReminderEditor', {
      reminderId: scheduledReminder?.id ?? createId(),
      draft: {
        title: getDebtReminderTitle(space),
        includes_owner: false,
        recipient_ids: contactIds.length === 1 ? contactIds : [],
        source_kind: 'debt',
        source_id: debtor.id,
      },
    });
  }

  return (
    <ActionSheet
      title={`Remind ${debtor.name}`}
      message={`They owe you ${amountText}.`}
      onClose={onClose}
      actions={[
        debtor.is_active &&
          debtor.user_id !== null && {
            title: 'Nudge them in Belfry',
            subtitle: 'They see it when they open the app',
            icon: BellRing,
            tone: 'accent',
            run: notifyDebtor,
          },
        {
          title: scheduledReminder
            ? 'Edit the reminder'
            : 'Schedule a reminder',
          subtitle: 'Each message says what they still owe',
          icon: AlarmClock,
          tone: 'warning',
          run: openReminderEditor,
        },
        {
          title: 'Send a message yourself',
          subtitle: 'From any app on your phone',
          icon: Share,
          tone: 'blue',
          run: () =>
            platform.shareSheet.shareText(
              `Hi ${debtor.name}, could you send me ${amountText} for ${space.name}? Thanks!`,
            ),
        },
      ]}
    />
  );
}

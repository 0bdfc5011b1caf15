import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Import from 'lucide-react-native/icons/import';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Receipt from 'lucide-react-native/icons/receipt';
import Share from 'lucide-react-native/icons/share';
import Split from 'lucide-react-native/icons/split';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { ActionSheet, ConfirmDialog, IconButton } from '@/components';
import { InviteSheet } from '@/components/invitations/InviteSheet';
import { createId } from '@/domain/ids';
import type { Space } from '@/domain/money/types';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { leaveSpace, selectOwnMember } from '@/redux/money/spaces';
import { selectOwnBalance } from '@/redux/money/spending';
import { describeBalance } from '@/text/money/amounts';
import { useMembers } from '../useMembers';

export function SpaceActions({ space }: { space: Space }) {
  const navigation = useNavigation();
  const inviteSheet = useDisclosure();
  const menu = useDisclosure();
  const leaveDialog = useDisclosure();
  const { members } = useMembers(space.id);
  const params = { spaceId: space.id };

  return (
    <>
      <IconButton
        icon={UserPlus}
        label="Invite people"
        onPress={inviteSheet.open}
      />
      <IconButton icon={Ellipsis} label="More options" onPress={menu.open} />
      {inviteSheet.isOpen && (
        <InviteSheet
          title="Invite people"
          message={`Whoever joins can see and edit everything in ${space.name}.`}
          targetKind="space"
          targetId={space.id}
          shareText={`Join ${space.name} on Belfry`}
          memberNames={members
            .filter(member => member.is_active && member.user_id)
            .map(member => member.name)}
          onClose={inviteSheet.close}
        />
      )}
      {menu.isOpen && (
        <ActionSheet
          title={space.name}
          onClose={menu.close}
          actions={[
            {
              title: 'Rename',
              icon: Pencil,
              run: () => navigation.navigate('SpaceEditor', params),
            },
            {
              title: 'Default split',
              icon: Split,
              run: () => navigation.navigate('DefaultSplit', params),
            },
            {
              title: 'Add a bill',
              icon: Receipt,
              run: () =>
                navigation.navigate('BillEditor', {
                  billId: createId(),
                  draft: { space_id: space.id },
                }),
            },
            {
              title: 'Categories and budgets',
              icon: PiggyBank,
              run: () => navigation.navigate('Budgets', params),
            },
            {
              title: 'Import',
              subtitle: 'From Splitwise, a bank or a card',
              icon: Import,
              run: () => navigation.navigate('Import', params),
            },
            {
              title: 'Export',
              icon: Share,
              run: () => navigation.navigate('Export', params),
            },
            {
              title: 'Leave space',
              icon: LogOut,
              tone: 'danger',
              run: leaveDialog.open,
            },
          ]}
        />
      )}
      {leaveDialog.isOpen && (
        <LeaveDialog space={space} onCancel={leaveDialog.close} />
      )}
    </>
  );
}

function LeaveDialog({ space, onCancel }: { space: Space; onCancel(): void }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const ownMember = useAppSelector(state => selectOwnMember(state, space.id));
  const balance = useAppSelector(state => selectOwnBalance(state, space.id));
  const isLastAccount = !useMembers(space.id).members.some(
    member => member !== ownMember && member.is_active && member.user_id,
  );
  const balanceWarning = balance
    ? `${describeBalance(balance, space.currency)}, and leaving doesn’t change that. `
    : '';

  function confirmLeaving(): void {
    navigation.goBack();
    if (ownMember) {
      dispatch(leaveSpace(space, ownMember));
    }
  }

  return (
    <ConfirmDialog
      title={`Leave ${space.name}?`}
      message={
        isLastAccount
          ? 'Nobody else here is on Belfry, so the space and all its expenses will be deleted for good.'
          : `${balanceWarning}Your share of its expenses, past months included, will no longer count in your totals, budgets or exports. Your reminders for it stop, and you’ll need a new invitation to come back.`
      }
      confirmLabel={isLastAccount ? 'Leave and delete' : 'Leave'}
      onConfirm={confirmLeaving}
      onCancel={onCancel}
    />
  );
}

import { ConfirmDialog } from '@/components';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { signOut } from '@/redux/account/session';
import { selectUnsentMutations } from '@/redux/sync/writeQueue';
import { formatCount } from '@/text/phrases';

export function SignOutDialog({ onCancel }: { onCancel(): void }) {
  const dispatch = useAppDispatch();
  const unsyncedCount = useAppSelector(selectUnsentMutations).length;
  const texts =
    unsyncedCount > 0
      ? {
          title: `${formatCount(unsyncedCount, 'change hasn’t', 'changes haven’t')} synced`,
          message:
            'If you sign out now, what hasn’t synced is lost. Stay signed in to keep it.',
          confirmLabel: 'Sign out anyway',
        }
      : {
          title: 'Sign out?',
          message:
            'Notifications stop on this phone. Texts, e-mails and calls still go out.',
          confirmLabel: 'Sign out',
        };
  return (
    <ConfirmDialog
      {...texts}
      cancelLabel="Stay signed in"
      onConfirm={() => dispatch(signOut())}
      onCancel={onCancel}
    />
  );
}

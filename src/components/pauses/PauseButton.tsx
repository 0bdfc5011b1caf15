import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { Button, showToast } from '..';
import { hasCurrentPause } from '@/domain/reminders/pauses';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { resumeTarget, type PauseTarget } from '@/redux/reminders/pauses';
import { selectIsServerReachable } from '@/redux/sync/connectionSlice';
import { PauseSheet } from './PauseSheet';

interface PauseButtonProps {
  target: PauseTarget;
  now: number;
  grows?: boolean;
}

/** "Pause", or "Resume" while `target` is paused. */
export function PauseButton({ target, now, grows }: PauseButtonProps) {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsServerReachable);
  const sheet = useDisclosure();
  const isPaused = hasCurrentPause(target, now);

  function resumeSending(): void {
    dispatch(resumeTarget(target));
    showToast(
      isOnline
        ? 'Resumed from the next reminder'
        : 'Resumes when you’re online',
    );
  }

  return (
    <>
      <Button
        isCompact
        grows={grows}
        variant="secondary"
        icon={isPaused ? Play : Pause}
        label={isPaused ? 'Resume' : 'Pause'}
        onPress={isPaused ? resumeSending : sheet.open}
      />
      {sheet.isOpen && <PauseSheet target={target} onClose={sheet.close} />}
    </>
  );
}

import Pause from 'lucide-react-native/icons/pause';
import { Banner, usePendingChip } from '..';
import { getPauseEnd, hasCurrentPause } from '@/domain/reminders/pauses';
import { useDisclosure } from '@/hooks/useDisclosure';
import { isContact, type PauseTarget } from '@/redux/reminders/pauses';
import { describePauseEnd } from '@/text/reminders/history';
import { PauseSheet } from './PauseSheet';

/** Shown while `target` is paused. It opens the sheet that changes the end of the pause. */
export function PauseBanner({
  target,
  now,
}: {
  target: PauseTarget;
  now: number;
}) {
  const sheet = useDisclosure();
  const isUnsynced = usePendingChip(target.id) !== undefined;
  if (!hasCurrentPause(target, now)) {
    return null;
  }
  const subject = isContact(target)
    ? `${target.name}’s reminders are`
    : 'This reminder is';
  return (
    <>
      <Banner
        icon={Pause}
        title={`${subject} paused ${describePauseEnd(getPauseEnd(target), now, target.time_zone)}`}
        message={
          isUnsynced
            ? 'Waiting to sync, so reminders may still go out.'
            : undefined
        }
        onPress={sheet.open}
      />
      {sheet.isOpen && <PauseSheet target={target} onClose={sheet.close} />}
    </>
  );
}

import Moon from 'lucide-react-native/icons/moon';
import {
  getStepTime,
  isOutsideCallingHours,
  listRecipientChannels,
} from '@/domain/reminders/escalation';
import { useUser } from '@/hooks/useUser';
import type { Channel, Contact } from '@/services/api/types';
import { Banner } from '../Banner';

interface NightCallBannerProps {
  contacts: Contact[];
  includesOwner: boolean;
  startAt: number;
  channels: Channel[];
  escalationMinutes: number;
  isUrgent: boolean;
  onMakeUrgent(): void;
}

/** Warns if a call would be skipped because it falls outside a recipient's calling hours. */
export function NightCallBanner({
  contacts,
  includesOwner,
  startAt,
  channels,
  escalationMinutes,
  isUrgent,
  onMakeUrgent,
}: NightCallBannerProps) {
  const user = useUser();

  function isCalledAtNight(timeZone: string, isOwner: boolean): boolean {
    const stepIndex = listRecipientChannels(channels, isOwner).indexOf('voice');
    return (
      stepIndex >= 0 &&
      isOutsideCallingHours(
        getStepTime(startAt, stepIndex, escalationMinutes),
        timeZone,
      )
    );
  }

  const hasNightCall =
    (includesOwner && isCalledAtNight(user.time_zone, true)) ||
    contacts.some(contact => isCalledAtNight(contact.time_zone, false));

  return hasNightCall && !isUrgent ? (
    <Banner
      icon={Moon}
      title="The call would be at night, so it will be skipped"
      message="Tap to make this urgent and call anyway."
      onPress={onMakeUrgent}
    />
  ) : null;
}

import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import HouseHeart from 'lucide-react-native/icons/house-heart';
import type { ChipProps, IconComponent } from '@/components';
import type { AlertStatus, Team } from '@/domain/teams/teams';
import type { ToneName } from '@/theme';

export const TEAM_APPEARANCE: Record<
  Team['kind'],
  { icon: IconComponent; tone: ToneName }
> = {
  family: { icon: HouseHeart, tone: 'pink' },
  business: { icon: BriefcaseBusiness, tone: 'blue' },
  project: { icon: Flag, tone: 'purple' },
};

export const ALERT_CHIPS: Record<AlertStatus, ChipProps> = {
  draft: { label: 'Draft' },
  scheduled: { label: 'Scheduled', tone: 'blue', icon: Clock },
  sending: { label: 'Sending', tone: 'blue' },
  sent: { label: 'Sent', tone: 'green' },
  partial: { label: 'Partly sent', tone: 'warning' },
  failed: { label: 'Not sent', tone: 'danger' },
};

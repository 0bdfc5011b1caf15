import Users from 'lucide-react-native/icons/users';
import { EVERYTHING_ID } from '@/domain/money/ownShares';
import type { Space } from '@/domain/money/types';
import { useAppSelector } from '@/hooks/useStore';
import { selectSortedSpaces } from '@/redux/money/spaces';
import { Icon } from '../Icon';
import { OptionRow, type Option } from '../overlays/OptionSheet';

interface SpaceRowProps {
  subtitle?: string;
  value: string;
  onChange(spaceId: string): void;
}

export function buildSpaceOption({ id, name }: Space): Option<string> {
  return {
    value: id,
    title: name,
    subtitle:
      id === EVERYTHING_ID
        ? 'Your own expenses and your share of each space'
        : undefined,
  };
}

export function SpaceRow(props: SpaceRowProps) {
  const spaces = useAppSelector(selectSortedSpaces);
  return (
    <OptionRow
      title="Space"
      leading={<Icon icon={Users} />}
      options={spaces.map(buildSpaceOption)}
      {...props}
    />
  );
}

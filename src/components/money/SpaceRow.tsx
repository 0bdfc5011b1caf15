import Users from 'lucide-react-native/icons/users';
import { useAppSelector } from '@/hooks/useStore';
import { selectSortedSpaces } from '@/redux/money/spaces';
import { Icon } from '../Icon';
import { OptionRow } from '../OptionSheet';

interface SpaceRowProps {
  subtitle?: string;
  value: string;
  onChange(spaceId: string): void;
}

export function SpaceRow(props: SpaceRowProps) {
  const spaces = useAppSelector(selectSortedSpaces);
  return (
    <OptionRow
      title="Space"
      leading={<Icon icon={Users} />}
      options={spaces.map(({ id, name }) => ({ value: id, title: name }))}
      {...props}
    />
  );
}

import Users from 'lucide-react-native/icons/users';
import { ChipButton, ChipRow } from '@/components';
import { useAppSelector } from '@/hooks/useStore';
import { selectRecentSharedSpaces } from '@/redux/money/lastCurrencies';

const MAX_CHIP_COUNT = 3;

interface SpaceShortcutsProps {
  personalSpaceId: string;
  value: string;
  onChange(spaceId: string): void;
}

/** Shares a new expense with one tap. It is above the keyboard, which covers the Space row. */
export function SpaceShortcuts({
  personalSpaceId,
  value,
  onChange,
}: SpaceShortcutsProps) {
  const spaces = useAppSelector(selectRecentSharedSpaces);
  return (
    spaces.length > 0 && (
      <ChipRow>
        {spaces.slice(0, MAX_CHIP_COUNT).map(({ id, name }) => (
          <ChipButton
            key={id}
            icon={Users}
            tone="purple"
            label={`Share with ${name}`}
            isSelected={id === value}
            onPress={() => onChange(id === value ? personalSpaceId : id)}
          />
        ))}
      </ChipRow>
    )
  );
}

import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Users from 'lucide-react-native/icons/users';
import { Icon, OptionRow, RowCard, SwitchRow } from '@/components';
import type { Space } from '@/domain/money/types';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectSharedSpaces, updateSpace } from '@/redux/money/spaces';

const LAST_DAY = 31;
const START_DAY_OPTIONS = Array.from({ length: LAST_DAY }, (_, index) => ({
  value: index + 1,
  title: index + 1 === LAST_DAY ? 'Last day' : `Day ${index + 1}`,
}));

export function BudgetSettings({ space }: { space: Space }) {
  const dispatch = useAppDispatch();
  const hasSharedSpace = useAppSelector(selectSharedSpaces).length > 0;
  return (
    <RowCard>
      <OptionRow
        title="Month starts on"
        subtitle={
          space.kind === 'personal'
            ? 'Such as your payday'
            : 'For everyone here'
        }
        leading={<Icon icon={CalendarClock} />}
        options={START_DAY_OPTIONS}
        value={space.month_start_day}
        onChange={day => dispatch(updateSpace(space, { month_start_day: day }))}
      />
      {space.kind === 'personal' && hasSharedSpace && (
        <SwitchRow
          title="Count my shares"
          subtitle="Of shared expenses"
          leading={<Icon icon={Users} />}
          value={space.budgets_include_shares}
          onChange={isOn =>
            dispatch(updateSpace(space, { budgets_include_shares: isOn }))
          }
        />
      )}
    </RowCard>
  );
}

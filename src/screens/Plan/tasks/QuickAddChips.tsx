import Calendar from 'lucide-react-native/icons/calendar';
import Flag from 'lucide-react-native/icons/flag';
import Hash from 'lucide-react-native/icons/hash';
import Repeat from 'lucide-react-native/icons/repeat';
import { ChipButton, ChipRow, type IconComponent } from '@/components';
import { PRIORITY_TONES } from '@/components/tasks/taskAppearance';
import type {
  QuickAddField,
  QuickAddMatch,
  QuickAddResult,
} from '@/domain/tasks/quickAdd/parseQuickAdd';
import { toDueFields } from '@/domain/tasks/task';
import { describeRepeatRule } from '@/text/repeatRules';
import { describeDue, PRIORITY_NAMES } from '@/text/planner/tasks';
import type { ToneName } from '@/theme';

interface QuickAddChipsProps {
  result: QuickAddResult;
  today: string;
  onIgnore(matches: QuickAddMatch[]): void;
  onOpenEditor(): void;
}

export function getFieldTone(
  field: QuickAddField,
  { priority, list }: QuickAddResult,
): ToneName {
  const tones: Record<QuickAddField, ToneName> = {
    due: 'accent',
    repeat: 'purple',
    priority: PRIORITY_TONES[priority ?? 'medium'],
    list: list?.color ?? 'neutral',
  };
  return tones[field];
}

/** Shows what the task will get. A chip turns its match back into text; that of a default opens the editor. */
export function QuickAddChips({
  result,
  today,
  onIgnore,
  onOpenEditor,
}: QuickAddChipsProps) {
  const { due, repeatRule, priority, list } = result;

  function renderChip(
    field: QuickAddField,
    icon: IconComponent,
    label: string,
  ) {
    const matches = result.matches.filter(match => match.field === field);
    const isTyped = matches.length > 0;
    return (
      <ChipButton
        icon={icon}
        tone={getFieldTone(field, result)}
        label={label}
        accessibilityLabel={`${label}. ${isTyped ? 'Keep as text' : 'Change'}`}
        onPress={isTyped ? () => onIgnore(matches) : onOpenEditor}
      />
    );
  }

  return (
    <ChipRow>
      {due && renderChip('due', Calendar, describeDue(toDueFields(due), today))}
      {due &&
        repeatRule &&
        renderChip('repeat', Repeat, describeRepeatRule(repeatRule, due.date))}
      {priority && renderChip('priority', Flag, PRIORITY_NAMES[priority])}
      {list && renderChip('list', Hash, list.name)}
    </ChipRow>
  );
}

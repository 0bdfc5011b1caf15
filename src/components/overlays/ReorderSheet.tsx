import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { ActionSheet } from './ActionSheet';

interface ReorderSheetProps {
  title: string;
  deleteLabel: string;
  isFirst: boolean;
  isLast: boolean;
  onMove(offset: number): void;
  onDelete(): void;
  onClose(): void;
}

/** The menu of a `ReorderableRow`, which moves it without a gesture or deletes it. */
export function ReorderSheet({
  title,
  deleteLabel,
  isFirst,
  isLast,
  onMove,
  onDelete,
  onClose,
}: ReorderSheetProps) {
  return (
    <ActionSheet
      title={title}
      onClose={onClose}
      actions={[
        !isFirst && { title: 'Move up', icon: ArrowUp, run: () => onMove(-1) },
        !isLast && {
          title: 'Move down',
          icon: ArrowDown,
          run: () => onMove(1),
        },
        { title: deleteLabel, icon: Trash, tone: 'danger', run: onDelete },
      ]}
    />
  );
}

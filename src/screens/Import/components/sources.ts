import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Landmark from 'lucide-react-native/icons/landmark';
import ListTodo from 'lucide-react-native/icons/list-todo';
import type { IconComponent } from '@/components';
import type { Schemas } from '@/services/api/types';
import type { ToneName } from '@/theme';

interface Source {
  name: string;
  screenTitle: string;
  instruction: string;
  tile: { icon: IconComponent; tone: ToneName };
}

export const SOURCES: Record<Schemas['ImportKind'], Source> = {
  statement: {
    name: 'Bank or card statement',
    screenTitle: 'Import a statement',
    instruction: 'Download it as CSV or XLSX',
    tile: { icon: Landmark, tone: 'blue' },
  },
  splitwise: {
    name: 'Splitwise',
    screenTitle: 'Import from Splitwise',
    instruction: 'Export a group as a spreadsheet',
    tile: { icon: FileSpreadsheet, tone: 'green' },
  },
  todoist: {
    name: 'Todoist',
    screenTitle: 'Import from Todoist',
    instruction: 'Export a project as CSV',
    tile: { icon: ListTodo, tone: 'orange' },
  },
};

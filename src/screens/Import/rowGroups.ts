import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Coins from 'lucide-react-native/icons/coins';
import Copy from 'lucide-react-native/icons/copy';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Link from 'lucide-react-native/icons/link';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Scissors from 'lucide-react-native/icons/scissors';
import Store from 'lucide-react-native/icons/store';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type { IconComponent } from '@/components';
import type { ImportPreview, PreviewRow } from '@/redux/imports/imports';
import type { Schemas } from '@/services/api/types';
import { formatCount } from '@/text/phrases';
import { describeSkippedRow } from './importTexts';

type SkippedRow = Schemas['SkippedRow'];

export interface RowGroup<Row> {
  key: string;
  icon: IconComponent;
  title: string;
  subtitle: string;
  rows: Row[];
}

/** The icon, the title after a count of one, the title after other counts, and the subtitle. */
type GroupText = [IconComponent, string, string, string];

const STATUS_TEXTS: Record<PreviewRow['status'], GroupText> = {
  new: [
    ListChecks,
    'new row',
    'new rows',
    'Look through them, or leave some out',
  ],
  likely_match: [
    Link,
    'may already be in Belfry',
    'may already be in Belfry',
    'Left out unless ticked',
  ],
  own_transfer: [
    ArrowLeftRight,
    'may go to your own account or card',
    'may go to your own accounts or cards',
    'Left out. Tick one if it’s spending',
  ],
  possible_summary: [
    Store,
    'may be a total or a balance',
    'may be totals or balances',
    'Left out. Tick one if it’s a shop',
  ],
  duplicate: [
    Copy,
    'was imported before',
    'were imported before',
    'Won’t be added again',
  ],
  changed: [
    Pencil,
    'is different in Belfry',
    'are different in Belfry',
    'Imported before. Check who is who, who paid and the shares',
  ],
  deleted: [
    Trash,
    'was imported and then deleted',
    'were imported and then deleted',
    'Left out unless ticked',
  ],
  credit: [
    ArrowDownLeft,
    'is money coming in',
    'are money coming in',
    'Left out. Tick one to add it as a refund',
  ],
};

const REMARK_TEXTS: Record<
  Exclude<Schemas['RowRemark'], 'repeats'>,
  GroupText
> = {
  in_personal_space: [
    Link,
    'may also be in Personal',
    'may also be in Personal',
    'Still added, to keep the balances right',
  ],
  estimated_split: [
    Users,
    'has several payers',
    'have several payers',
    'Balances are exact; what each payer paid is estimated',
  ],
  rounded: [
    Coins,
    'is rounded',
    'are rounded',
    'Splitwise uses fractions that the currency doesn’t have',
  ],
  unread_date: [
    CalendarX,
    'date wasn’t understood',
    'dates weren’t understood',
    'The words are kept in the task’s description',
  ],
  guessed_start: [
    Repeat,
    'repeat starts on a guessed date',
    'repeats start on a guessed date',
    'Todoist’s file leaves out the next date',
  ],
  truncated_text: [
    Scissors,
    'description is cut short',
    'descriptions are cut short',
    'With comments, it’s more than a task can hold',
  ],
  shortened: [
    Scissors,
    'title is shortened',
    'titles are shortened',
    'The whole title is kept in the task’s description',
  ],
};

const SKIP_TEXTS: Record<
  'pending' | 'not_a_transaction' | 'unreadable',
  GroupText
> = {
  unreadable: [CircleAlert, 'row can’t be read', 'rows can’t be read', ''],
  pending: [
    Clock,
    'is pending or declined',
    'are pending or declined',
    'Only booked payments are imported',
  ],
  not_a_transaction: [
    EyeOff,
    'row isn’t a payment',
    'rows aren’t payments',
    'Balances, totals and notes are left out',
  ],
};

/** A row is in the group of its status, and also in that of each remark while it is selected. */
export function listRowGroups({ rows }: ImportPreview): RowGroup<PreviewRow>[] {
  const statusGroups = buildGroups(STATUS_TEXTS, key =>
    rows.filter(row => row.status === key),
  );
  const remarkGroups = buildGroups(REMARK_TEXTS, key =>
    rows.filter(
      row => row.is_selected && row.remarks.some(remark => remark === key),
    ),
  );
  return [...statusGroups.map(describeChangedSelection), ...remarkGroups];
}

export function listSkippedGroups({
  skipped_rows,
}: ImportPreview): RowGroup<SkippedRow>[] {
  const getKey = ({ reason }: SkippedRow) =>
    reason in SKIP_TEXTS ? reason : 'unreadable';
  return buildGroups(SKIP_TEXTS, key =>
    skipped_rows.filter(row => getKey(row) === key),
  ).map(group => ({
    ...group,
    subtitle: group.subtitle || describeSkippedRow(group.rows[0]!),
  }));
}

function buildGroups<Row>(
  texts: Record<string, GroupText>,
  listRows: (key: string) => Row[],
): RowGroup<Row>[] {
  return Object.entries(texts).flatMap(
    ([key, [icon, singular, plural, subtitle]]) => {
      const rows = listRows(key);
      const title = formatCount(rows.length, singular, plural);
      return rows.length > 0 ? { key, icon, title, subtitle, rows } : [];
    },
  );
}

function describeChangedSelection(
  group: RowGroup<PreviewRow>,
): RowGroup<PreviewRow> {
  const selectedCount = group.rows.filter(row => row.is_selected).length;
  const defaultCount = group.key === 'new' ? group.rows.length : 0;
  return selectedCount === defaultCount
    ? group
    : { ...group, subtitle: `${selectedCount || 'None'} will be added` };
}

import type { Bill } from '@/domain/bills';
import type { BillValues } from '@/forms/money/billForm';
import type { SplitValues } from '@/forms/money/splitForm';
import type { ScreenTable } from '@/navigation/routes';
import { BillEditorScreen } from './BillEditorScreen';
import { BillsScreen } from './BillsScreen';

export type BillRoutes = {
  /** `billId` opens that bill's payment sheet. */
  Bills: { billId?: string } | undefined;
  /** Creates the bill with this id, prefilled from `draft`, if it does not exist. The split editor returns `editedSplit`. */
  BillEditor: {
    billId: string;
    draft?: Partial<Bill>;
    proposedValues?: Partial<BillValues>;
    editedSplit?: SplitValues;
  };
};

export const BILL_SCREENS: ScreenTable<BillRoutes> = {
  Bills: { component: BillsScreen, path: 'bills' },
  BillEditor: {
    component: BillEditorScreen,
    path: 'bills/:billId',
    isEditor: true,
  },
};

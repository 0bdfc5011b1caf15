import { useNavigation } from '@react-navigation/native';
import Receipt from 'lucide-react-native/icons/receipt';
import { useToday } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import { selectDueBills } from '@/redux/bills/bills';
import { formatCount, formatNames } from '@/text/phrases';
import { filterByQuery } from '@/text/search';
import { Banner } from '../Banner';

/** An empty `searchText` matches every bill. */
export function OverdueBills({ searchText }: { searchText: string }) {
  const navigation = useNavigation();
  const today = useToday();
  const names = filterByQuery(
    useAppSelector(selectDueBills),
    searchText,
    ({ bill }) => bill.name,
  )
    .filter(({ dueDate }) => dueDate < today)
    .map(({ bill }) => bill.name);
  return (
    names.length > 0 && (
      <Banner
        tone="danger"
        icon={Receipt}
        title={`${formatCount(names.length, 'bill is', 'bills are')} overdue`}
        message={formatNames(names)}
        onPress={() => navigation.navigate('Bills')}
      />
    )
  );
}

import { useNavigation } from '@react-navigation/native';
import Receipt from 'lucide-react-native/icons/receipt';
import { useToday } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import { selectDueBills } from '@/redux/bills/bills';
import { formatCount, formatNames } from '@/text/phrases';
import { Banner } from '../Banner';

export function OverdueBills() {
  const navigation = useNavigation();
  const today = useToday();
  const names = useAppSelector(selectDueBills)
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

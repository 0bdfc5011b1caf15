import { useNavigation } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';
import { RowCard, SectionHeader } from '@/components';
import { BalanceRow } from '@/components/money/BalanceRow';
import { useAppSelector } from '@/hooks/useStore';
import { selectUnsettledSpaces } from '../featureUsage';

export function BalancesSection() {
  const navigation = useNavigation();
  const spaces = useAppSelector(selectUnsettledSpaces, shallowEqual);
  if (spaces.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title="Balances"
        action={{
          label: 'All spaces',
          onPress: () => navigation.navigate('Spaces'),
        }}
      />
      <RowCard>
        {spaces.map(space => (
          <BalanceRow key={space.id} space={space} />
        ))}
      </RowCard>
    </>
  );
}

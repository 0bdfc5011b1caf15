import { useNavigation } from '@react-navigation/native';
import { createId } from '@/domain/ids';

export function useAddClient(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.navigate('ContactEditor', {
      contactId: createId(),
      draft: { is_client: true },
    });
}

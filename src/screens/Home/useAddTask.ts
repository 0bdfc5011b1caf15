import { useNavigation } from '@react-navigation/native';
import { createId } from '@/domain/ids';

export function useAddTask(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('TaskEditor', { taskId: createId() });
}

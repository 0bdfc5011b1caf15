import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { FloatingButton } from '../FloatingButton';
import { IconButton } from '../IconButton';

export function AssistantButton({ isFloating }: { isFloating?: boolean }) {
  const navigation = useNavigation();
  const Control = isFloating ? FloatingButton : IconButton;
  return (
    <Control
      icon={Sparkles}
      label="Assistant"
      onPress={() => navigation.navigate('Assistant')}
    />
  );
}

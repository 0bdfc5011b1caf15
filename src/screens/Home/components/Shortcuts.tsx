import { useNavigation } from '@react-navigation/native';
import BookUser from 'lucide-react-native/icons/book-user';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import { View } from 'react-native';
import { ChipButton, HeaderChipRow, type IconComponent } from '@/components';
import { useAppSelector } from '@/hooks/useStore';
import { selectFeatureUsage, selectShortcutContacts } from '../featureUsage';
import { styles } from './Shortcuts.styles';

/** One line of links to the teams, business and people of an account that has any. */
export function Shortcuts() {
  const navigation = useNavigation();
  const { hasContacts, hasTeams, hasBusiness } =
    useAppSelector(selectFeatureUsage);
  const contacts = useAppSelector(selectShortcutContacts);
  if (!hasContacts && !hasTeams && !hasBusiness) {
    return null;
  }
  return (
    <View style={styles.row}>
      <HeaderChipRow>
        {hasTeams && (
          <Shortcut
            icon={UsersRound}
            label="Teams"
            onPress={() => navigation.navigate('Teams')}
          />
        )}
        {hasBusiness && (
          <Shortcut
            icon={Store}
            label="Business"
            onPress={() => navigation.navigate('Business')}
          />
        )}
        {hasContacts && (
          <Shortcut
            icon={BookUser}
            label="People"
            onPress={() => navigation.navigate('Contacts')}
          />
        )}
        {contacts.map(({ id, name }) => (
          <Shortcut
            key={id}
            icon={UserRound}
            label={name}
            onPress={() => navigation.navigate('Person', { contactId: id })}
          />
        ))}
      </HeaderChipRow>
    </View>
  );
}

function Shortcut(chip: {
  icon: IconComponent;
  label: string;
  onPress(): void;
}) {
  return <ChipButton {...chip} accessibilityLabel={`Open ${chip.label}`} />;
}

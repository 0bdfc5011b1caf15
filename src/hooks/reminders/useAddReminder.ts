import { useNavigation } from '@react-navigation/native';
import { createId } from '@/domain/ids';

/** Returns a function that opens the editor of a new reminder for `contactId`, or for the owner without one. */
export function useAddReminder(): (contactId?: string) => void {
  const navigation = useNavigation();
  return contactId =>
    navigation.navigate('ReminderEditor', {
      reminderId: createId(),
      draft: contactId
        ? { recipient_ids: [contactId], includes_owner: false }
        : undefined,
    });
}

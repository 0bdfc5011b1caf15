import BellRing from 'lucide-react-native/icons/bell-ring';
import UserRound from 'lucide-react-native/icons/user-round';
import { Button } from '@/components';
import { ContactPicker } from '@/components/contacts/ContactPicker';
import { useAddReminder } from '@/hooks/useAddReminder';
import { useDisclosure } from '@/hooks/useDisclosure';
import { HeroCard } from './HeroCard';

export function FirstReminderCard() {
  const addReminder = useAddReminder();
  const contactSheet = useDisclosure();

  function remindContact(contactId: string): void {
    contactSheet.close();
    addReminder(contactId);
  }

  return (
    <HeroCard
      label="Start here"
      title="What mustn’t be forgotten?"
      message="Belfry can notify, text and call, for you or someone you look after, until it’s confirmed."
      onPress={() => addReminder()}
    >
      <Button
        isCompact
        grows
        icon={BellRing}
        label="Remind me"
        onPress={() => addReminder()}
      />
      <Button
        isCompact
        grows
        icon={UserRound}
        label="Remind someone else"
        onPress={contactSheet.open}
      />
      <ContactPicker
        sheet={contactSheet}
        title="Who is it for?"
        selectedIds={[]}
        onToggle={remindContact}
      />
    </HeroCard>
  );
}

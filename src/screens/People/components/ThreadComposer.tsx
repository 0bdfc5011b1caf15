import { useNavigation } from '@react-navigation/native';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';
import { Banner, Button, ChipButton, ChipRow, Text } from '@/components';
import { OptOutBanners } from '@/components/contacts/OptOutBanners';
import { MessageField } from '@/components/messages/MessageField';
import { CHANNEL_APPEARANCE } from '@/components/reminders/channelAppearance';
import { createId } from '@/domain/ids';
import {
  getChannelOptions,
  type MessageChannel,
} from '@/domain/messages/channels';
import type { Reply } from '@/domain/messages/threads';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { draftChanged } from '@/redux/messages/drafts';
import { sendDirectMessage } from '@/redux/messages/messages';
import type { Contact } from '@/services/api/types';
import { CHANNEL_TEXTS } from '@/text/reminders/deliveries';

interface ThreadComposerProps {
  contact: Contact;
  replies: Reply[];
  now: number;
}

export function ThreadComposer({ contact, replies, now }: ThreadComposerProps) {
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => state.messageDrafts[contact.id] ?? '');
  const [chosenChannel, setChosenChannel] = useState<MessageChannel>();
  const { channels, isWhatsAppClosed } = getChannelOptions({
    contact,
    replies,
    now,
    user: useUser(),
    availableChannels: useAppSelector(state => state.cache.availableChannels),
  });
  const channel =
    channels.find(option => option === chosenChannel) ?? channels[0];

  if (!channel) {
    return <NoChannelBanner contact={contact} />;
  }
  return (
    <>
      {isWhatsAppClosed && (
        <Text variant="caption" color="muted">
          WhatsApp only lets you answer within 24 hours of their last message
          there.
        </Text>
      )}
      {channels.length > 1 && (
        <ChipRow>
          {channels.map(option => (
            <ChipButton
              key={option}
              icon={CHANNEL_APPEARANCE[option].icon}
              label={CHANNEL_TEXTS[option].shortName}
              isSelected={option === channel}
              onPress={() => setChosenChannel(option)}
            />
          ))}
        </ChipRow>
      )}
      <MessageField
        value={draft}
        placeholder={`${CHANNEL_TEXTS[channel].shortName} ${contact.name.split(' ')[0]}`}
        onChangeText={text =>
          dispatch(draftChanged({ contactId: contact.id, text }))
        }
        onSend={text => dispatch(sendDirectMessage(contact, channel, text))}
      />
    </>
  );
}

function NoChannelBanner({ contact }: { contact: Contact }) {
  const navigation = useNavigation();
  const kind = contact.phone ? 'phone' : 'email';
  const isVerified = useUser()[kind] !== null;
  if (contact.is_phone_opted_out || contact.is_email_opted_out) {
    return <OptOutBanners contacts={[contact]} />;
  }
  return isVerified ? (
    <Banner
      tone="neutral"
      title="You can’t write to them from here"
      message="This server has no channel for it right now."
    />
  ) : (
    <Banner
      title={`Verify your ${kind === 'phone' ? 'phone number' : 'e-mail address'}`}
      message="Then you can write to them from here."
      onPress={() => navigation.navigate('VerifyAddress', { kind })}
    />
  );
}

export function AddContactButton({ address }: { address: string }) {
  const navigation = useNavigation();
  const draft = address.includes('@') ? { email: address } : { phone: address };
  return (
    <Button
      variant="secondary"
      icon={UserRoundPlus}
      label="Add as a contact to answer"
      onPress={() =>
        navigation.navigate('ContactEditor', { contactId: createId(), draft })
      }
    />
  );
}

import Link from 'lucide-react-native/icons/link';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { formatAddress } from '@/domain/addresses';
import {
  findReusableLink,
  listInvitableContacts,
  listOpenInvitations,
  type InvitableContact,
} from '@/domain/invitations';
import { useNow } from '@/hooks/useNow';
import { useRequest } from '@/hooks/useRequest';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectSortedContacts } from '@/redux/contacts/contacts';
import { invitationSelectors } from '@/redux/invitations/invitations';
import { sendQueuedWrites } from '@/redux/sync/sendQueuedWrites';
import type { Schemas } from '@/services/api/types';
import { suggestInvitees } from '@/text/contacts';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Sheet, type SheetProps } from '../overlays/Sheet';
import { FieldError, TextField } from '../fields/TextField';
import { showToast } from '../overlays/Toast';
import { ContactSuggestions } from './ContactSuggestions';
import { OpenInvitations } from './OpenInvitations';

interface InviteSheetProps extends Pick<
  SheetProps,
  'title' | 'message' | 'onClose'
> {
  targetKind: Schemas['InvitationTargetKind'];
  targetId: string;
  /** Precedes the link in the share sheet, such as "Join Flat 4B on Belfry". */
  shareText: string;
  /** The people who already have access. */
  memberNames: string[];
  /** Content below the form, such as the people who have access. */
  children?: ReactNode;
}

/** Invites people to a space or a note by link, phone or e-mail, and lists the open invitations. */
export function InviteSheet({
  targetKind,
  targetId,
  shareText,
  memberNames,
  children,
  ...sheet
}: InviteSheetProps) {
  const { api, platform } = useServices();
  const dispatch = useAppDispatch();
  const now = useNow();
  const invitations = listOpenInvitations(
    useAppSelector(invitationSelectors.selectAll),
    targetId,
    now,
  );
  const contacts = listInvitableContacts(
    useAppSelector(selectSortedContacts),
    invitations,
  );

  async function createInvitation(address?: string) {
    // The server may not have a new space or note yet.
    await dispatch(sendQueuedWrites());
    return api.call('post', '/invitations', {
      body: {
        target_kind: targetKind,
        target_id: targetId,
        region: platform.device.region,
        address,
      },
    });
  }

  const linkRequest = useRequest(async () => {
    const { url } =
      findReusableLink(invitations, now) ?? (await createInvitation());
    await platform.shareSheet.shareText(`${shareText}: ${url}`);
  });

  return (
    <Sheet {...sheet}>
      <AddressField
        listSuggestions={query => suggestInvitees(contacts, memberNames, query)}
        onSend={createInvitation}
      />
      <Button
        isCompact
        variant="secondary"
        icon={Link}
        label="Share an invite link"
        disabled={linkRequest.isRateLimited}
        isLoading={linkRequest.isRunning}
        onPress={() => linkRequest.run()}
      />
      <FieldError message={linkRequest.errorMessage} />
      {children}
      <OpenInvitations invitations={invitations} />
    </Sheet>
  );
}

function AddressField({
  listSuggestions,
  onSend,
}: {
  listSuggestions(query: string): InvitableContact[];
  onSend(address: string): Promise<{ address: string | null }>;
}) {
  const [text, setText] = useState('');
  const request = useRequest(async (recipient: string) => {
    const { address } = await onSend(recipient);
    setText('');
    showToast(`Invitation sent to ${formatAddress(address ?? recipient)}`);
  });
  const canSend =
    text.trim() !== '' && !request.isRunning && !request.isRateLimited;

  return (
    <>
      <TextField
        label="E-mail or phone number"
        value={text}
        onChangeText={value => {
          setText(value);
          request.clearError();
        }}
        onSubmitEditing={() => canSend && request.run(text)}
        error={request.errorMessage}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        trailing={
          <IconButton
            icon={Send}
            variant="plain"
            label="Send invitation"
            disabled={!canSend}
            onPress={() => request.run(text)}
          />
        }
      />
      <ContactSuggestions
        contacts={listSuggestions(text)}
        onInvite={request.run}
      />
    </>
  );
}

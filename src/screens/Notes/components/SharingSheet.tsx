import { useNavigation } from '@react-navigation/native';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { View } from 'react-native';
import {
  Avatar,
  Button,
  ConfirmDialog,
  IconButton,
  ListRow,
  Sheet,
  Text,
} from '@/components';
import { InviteSheet } from '@/components/invitations/InviteSheet';
import type { Note } from '@/domain/notes/content';
import { useAppDispatch } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { removeCollaborator } from '@/redux/notes/notes';
import { findMemberName, getPersonName, summarizeNote } from '@/text/notes';
import { joinDetails } from '@/text/phrases';

interface SharingSheetProps {
  note: Note;
  viewerIds: string[];
  onClose(): void;
}

export function SharingSheet({ note, viewerIds, onClose }: SharingSheetProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const userId = useUser().id;
  const [removedId, setRemovedId] = useState<string>();
  const isOwner = note.owner.id === userId;

  const members = (
    <View>
      <Text variant="label" color="muted">
        People with access
      </Text>
      {[note.owner, ...note.collaborators].map(person => (
        <ListRow
          key={person.id}
          leading={<Avatar name={getPersonName(person)} />}
          title={person.id === userId ? 'You' : getPersonName(person)}
          subtitle={joinDetails(
            person === note.owner ? 'Owner' : 'Can edit',
            viewerIds.includes(person.id) && 'here now',
          )}
          trailing={
            isOwner &&
            person !== note.owner && (
              <IconButton
                variant="inset"
                icon={UserMinus}
                label={`Remove ${getPersonName(person)}`}
                onPress={() => setRemovedId(person.id)}
              />
            )
          }
        />
      ))}
    </View>
  );

  function removeAccess(memberId: string): void {
    setRemovedId(undefined);
    dispatch(removeCollaborator(note, memberId));
    if (!isOwner) {
      navigation.goBack();
    }
  }

  return (
    <>
      {isOwner ? (
        <InviteSheet
          title="Share this note"
          message="People you invite can edit it and see its history."
          targetKind="note"
          targetId={note.id}
          shareText={`Edit “${summarizeNote(note).title}” with me on Belfry`}
          memberNames={note.collaborators.map(getPersonName)}
          onClose={onClose}
        >
          {members}
        </InviteSheet>
      ) : (
        <Sheet
          title="Shared note"
          message={`Only ${getPersonName(note.owner)} can invite people.`}
          onClose={onClose}
        >
          {members}
          <Button
            isCompact
            variant="danger"
            label="Leave this note"
            onPress={() => setRemovedId(userId)}
          />
        </Sheet>
      )}
      {removedId && (
        <ConfirmDialog
          title={
            isOwner
              ? `Remove ${findMemberName(note, removedId)}?`
              : 'Leave this note?'
          }
          message={
            isOwner
              ? 'They’ll need a new invitation. Invite links to this note stop working too.'
              : 'Opening it again will take an invitation.'
          }
          confirmLabel={isOwner ? 'Remove' : 'Leave'}
          onConfirm={() => removeAccess(removedId)}
          onCancel={() => setRemovedId(undefined)}
        />
      )}
    </>
  );
}

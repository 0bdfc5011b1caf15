import Merge from 'lucide-react-native/icons/merge';
import { Banner } from '@/components';
import { findNamesake } from '@/domain/spaces/namesakes';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useMembers } from '../useMembers';
import { MergeSheet } from './MergeSheet';

/** Offers to merge someone who joined as new with the entry that was made for them. */
export function DuplicateMemberBanner({ spaceId }: { spaceId: string }) {
  const sheet = useDisclosure();
  const { members } = useMembers(spaceId);
  const placeholder = members.find(
    member =>
      member.is_active && !member.user_id && findNamesake(member, members),
  );
  return (
    placeholder && (
      <>
        <Banner
          icon={Merge}
          title={`Is ${placeholder.name} here twice?`}
          message="Merge the two entries to keep one balance."
          onPress={sheet.open}
        />
        {sheet.isOpen && (
          <MergeSheet
            key={placeholder.id}
            member={placeholder}
            onClose={sheet.close}
          />
        )}
      </>
    )
  );
}

import { useLinkTo } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Unlink from 'lucide-react-native/icons/unlink';
import Users from 'lucide-react-native/icons/users';
import { useCallback, useEffect, useState } from 'react';
import {
  Button,
  EmptyState,
  FieldError,
  PlainHeader,
  Screen,
  ScrollArea,
  Skeleton,
} from '@/components';
import { useRequest } from '@/hooks/useRequest';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routes';
import type { ApiError } from '@/services/api/ApiError';
import { getErrorMessage } from '@/services/api/errorMessages';
import type { Schemas } from '@/services/api/types';
import { MemberClaim } from './components/MemberClaim';

const TARGETS = {
  space: { icon: Users, purpose: 'share expenses and settle up here' },
  note: { icon: NotebookPen, purpose: 'read and edit this note' },
};

export function InvitationScreen({
  navigation,
  route,
}: ScreenProps<'Invitation'>) {
  const { code } = route.params;
  const { api, accountSync } = useServices();
  const linkTo = useLinkTo();
  const [preview, setPreview] = useState<Schemas['InvitationPreview']>();
  const [loadError, setLoadError] = useState<ApiError>();
  const [claimedMemberId, setClaimedMemberId] = useState<string | null>();

  const loadPreview = useCallback(() => {
    setPreview(undefined);
    setLoadError(undefined);
    setClaimedMemberId(undefined);
    api
      .call('get', '/invite/{code}/preview', { path: { code } })
      .then(setPreview, setLoadError);
  }, [api, code]);
  useEffect(loadPreview, [loadPreview]);

  const acceptance = useRequest(async (targetLink: string) => {
    await api.call('post', '/invite/{code}/accept', {
      path: { code },
      body: { claimed_member_id: claimedMemberId },
    });
    await accountSync.syncNow();
    navigation.goBack();
    linkTo(`/${targetLink}`);
  });

  const asksForClaim = Boolean(preview?.claimable_members.length);
  return (
    <Screen
      footer={
        preview && (
          <>
            <FieldError message={acceptance.errorMessage} />
            <Button
              label={preview.has_access ? 'Open' : 'Accept invitation'}
              disabled={asksForClaim && claimedMemberId === undefined}
              isLoading={acceptance.isRunning}
              onPress={() => acceptance.run(preview.target_link)}
            />
          </>
        )
      }
    >
      <PlainHeader isModal title="Invitation" />
      <ScrollArea isForm>
        {!preview && !loadError && <Skeleton />}
        {loadError?.isRejection && (
          <EmptyState
            icon={Unlink}
            title="This invitation doesn’t work"
            message={getErrorMessage(loadError)}
            action={{
              label: 'Enter another code',
              onPress: () => navigation.replace('InvitationCode'),
            }}
          />
        )}
        {loadError && !loadError.isRejection && (
          <EmptyState
            icon={CloudOff}
            title="Couldn’t open the invitation"
            message={getErrorMessage(loadError)}
            action={{ label: 'Try again', onPress: loadPreview }}
          />
        )}
        {preview && (
          <EmptyState
            icon={TARGETS[preview.target_kind].icon}
            title={preview.target_name}
            message={
              preview.has_access
                ? 'This is already shared with you.'
                : `${preview.inviter_name} invited you to ${TARGETS[preview.target_kind].purpose}.`
            }
          />
        )}
        {preview && asksForClaim && (
          <MemberClaim
            members={preview.claimable_members}
            value={claimedMemberId}
            onChange={setClaimedMemberId}
          />
        )}
      </ScrollArea>
    </Screen>
  );
}

import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  Avatar,
  EmptyState,
  ListRow,
  PlainHeader,
  RowCard,
  Screen,
  ScrollArea,
  showToast,
  Skeleton,
} from '@/components';
import { pickContent, type NoteVersion } from '@/domain/notes/content';
import { useNow } from '@/hooks/useNow';
import { useRequest } from '@/hooks/useRequest';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { replaceNoteContent } from '@/redux/notes/noteEdits';
import { noteSelectors } from '@/redux/notes/notes';
import { formatDateAndTime } from '@/text/dates';
import { describeSize, getPersonName } from '@/text/notes';
import { joinDetails } from '@/text/phrases';
import { VersionSheet } from './components/VersionSheet';

export function NoteHistoryScreen({
  navigation,
  route,
}: ScreenProps<'NoteHistory'>) {
  const { noteId } = route.params;
  const { api } = useServices();
  const dispatch = useAppDispatch();
  const now = useNow();
  const note = useAppSelector(state => noteSelectors.selectById(state, noteId));
  const [versions, setVersions] = useState<NoteVersion[]>();
  const [openVersion, setOpenVersion] = useState<NoteVersion>();
  const request = useRequest(async () =>
    setVersions(
      await api.call('get', '/notes/{note_id}/versions', {
        path: { note_id: noteId },
      }),
    ),
  );
  const loadVersions = useEffectEvent(request.run);
  useEffect(() => {
    loadVersions();
  }, [note?.version]);

  const formatVersionTime = (version: NoteVersion) =>
    formatDateAndTime(Date.parse(version.edited_at), now);

  function renderVersions() {
    if (request.errorMessage) {
      return (
        <EmptyState
          icon={CloudOff}
          title="Couldn’t load the history"
          message={request.errorMessage}
          action={{ label: 'Try again', onPress: request.run }}
        />
      );
    }
    if (!versions) {
      return <Skeleton />;
    }
    if (versions.length === 0) {
      return (
        <EmptyState
          icon={Clock}
          title="No earlier versions"
          message="As this note changes, earlier versions are kept here."
        />
      );
    }
    return (
      <RowCard>
        {versions.map(version => (
          <ListRow
            key={version.id}
            hasChevron
            leading={<Avatar name={getPersonName(version.editor)} />}
            title={formatVersionTime(version)}
            subtitle={joinDetails(
              getPersonName(version.editor),
              describeSize(version),
            )}
            onPress={() => setOpenVersion(version)}
          />
        ))}
      </RowCard>
    );
  }

  return (
    <Screen>
      <PlainHeader title="Version history" />
      <ScrollArea isForm>{renderVersions()}</ScrollArea>
      {note && openVersion && (
        <VersionSheet
          title={formatVersionTime(openVersion)}
          version={openVersion}
          onClose={() => setOpenVersion(undefined)}
          onRestore={() => {
            setOpenVersion(undefined);
            dispatch(replaceNoteContent(note, pickContent(openVersion)));
            showToast('Version restored');
            navigation.goBack();
          }}
        />
      )}
    </Screen>
  );
}

import CloudOff from 'lucide-react-native/icons/cloud-off';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import {
  Banner,
  Button,
  FieldError,
  IconTile,
  ListRow,
  PlainHeader,
  RowCard,
  Screen,
  ScrollArea,
  SectionHeader,
  Text,
} from '@/components';
import { PagedRowCard } from '@/components/PagedRowCard';
import { useRequest } from '@/hooks/useRequest';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import {
  MAX_FILE_MEGABYTES,
  pickImportFile,
  selectSortedImports,
  type ImportFile,
} from '@/redux/imports/imports';
import { PastImportRow } from './PastImportRow';
import { SOURCES } from './sources';

export function FileChoice({
  onChoose,
}: {
  onChoose(file: ImportFile | null): void;
}) {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(state => state.connection.isOnline);
  const imports = useAppSelector(selectSortedImports);
  const request = useRequest(async () =>
    onChoose(await dispatch(pickImportFile())),
  );

  return (
    <Screen
      footer={
        <>
          <FieldError message={request.errorMessage} />
          {!request.errorMessage && (
            <Text variant="caption" color="muted" align="center">
              Up to {MAX_FILE_MEGABYTES} MB and 20,000 rows.
            </Text>
          )}
          <Button
            icon={FolderOpen}
            label="Choose a file"
            disabled={!isOnline}
            isLoading={request.isRunning}
            onPress={() => request.run()}
          />
        </>
      }
    >
      <PlainHeader title="Import" />
      <ScrollArea isForm>
        {!isOnline && (
          <Banner
            tone="neutral"
            icon={CloudOff}
            title="You’re offline"
            message="Importing and undoing need a connection."
          />
        )}
        <Text color="muted">
          You see a preview before anything is added, and the file itself isn’t
          kept.
        </Text>
        <RowCard>
          {Object.values(SOURCES).map(source => (
            <ListRow
              key={source.name}
              title={source.name}
              subtitle={source.instruction}
              leading={<IconTile {...source.tile} />}
              onPress={isOnline ? () => request.run() : undefined}
            />
          ))}
        </RowCard>
        {imports.length > 0 && (
          <>
            <SectionHeader title="Past imports" />
            <PagedRowCard
              items={imports}
              renderItem={record => (
                <PastImportRow
                  key={record.id}
                  record={record}
                  isOnline={isOnline}
                />
              )}
            />
          </>
        )}
      </ScrollArea>
    </Screen>
  );
}

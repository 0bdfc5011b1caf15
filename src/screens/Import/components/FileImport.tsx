import { usePreventRemove } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import {
  Banner,
  Button,
  Column,
  ConfirmDialog,
  EmptyState,
  FieldError,
  PlainHeader,
  Screen,
  ScrollArea,
  Skeleton,
  Text,
} from '@/components';
import { createId } from '@/domain/ids';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { ImportFile, ImportOptions } from '@/redux/imports/imports';
import { QUESTION_HINTS } from '../importTexts';
import { useImportPreview } from '../useImportPreview';
import { useImportRequest } from '../useImportRequest';
import { ImportProgress } from './ImportProgress';
import { ImportResult } from './ImportResult';
import { Preview } from './Preview';
import { SOURCES } from './sources';

interface FileImportProps {
  file: ImportFile;
  spaceId: string | undefined;
  /** Returns to the choice of a file. */
  onClose(): void;
}

/** Takes one file from its preview to the result. */
export function FileImport({ file, spaceId, onClose }: FileImportProps) {
  const [importId] = useState(createId);
  const [initialOptions] = useState<ImportOptions>({ space_id: spaceId });
  const [options, setOptions] = useState(initialOptions);
  const changeOptions = (changes: ImportOptions) =>
    setOptions(current => ({ ...current, ...changes }));
  const reloadPreview = () => changeOptions({});
  const { preview, isLoading, errorMessage, isRefused } = useImportPreview(
    importId,
    file,
    options,
  );
  const { request, stage, confirmedRows, record } = useImportRequest(
    importId,
    file,
    options,
    reloadPreview,
  );
  const discardDialog = useDisclosure();

  usePreventRemove(
    !request.isRunning && !record,
    preview && options !== initialOptions ? discardDialog.open : onClose,
  );

  if (!preview) {
    return (
      <Screen>
        <PlainHeader title="Import" />
        <ScrollArea isForm>
          {errorMessage ? (
            <EmptyState
              icon={FileX}
              title="This file wasn’t read"
              message={errorMessage}
              action={
                isRefused
                  ? { label: 'Choose another file', onPress: onClose }
                  : { label: 'Try again', onPress: reloadPreview }
              }
            />
          ) : (
            <Skeleton />
          )}
        </ScrollArea>
      </Screen>
    );
  }
  if (request.isRunning) {
    return (
      <ImportProgress kind={preview.kind} rows={confirmedRows} stage={stage} />
    );
  }
  if (record) {
    return (
      <ImportResult record={record} rows={confirmedRows} onClose={onClose} />
    );
  }

  const hasSelectedRows = preview.rows.some(row => row.is_selected);
  const [question] = preview.questions;
  const blocker = hasSelectedRows ? undefined : 'There is nothing to add.';
  const hint = question ? QUESTION_HINTS[question] : blocker;

  return (
    <Screen
      footer={
        <>
          <FieldError message={request.errorMessage} />
          {errorMessage ? (
            <Banner
              tone="danger"
              title="Update the preview"
              message={errorMessage}
              onPress={reloadPreview}
            />
          ) : (
            <Text variant="caption" color="muted" align="center">
              {hint ?? 'You can undo this import afterwards.'}
            </Text>
          )}
          <Button
            label={
              isLoading
                ? 'Updating the preview'
                : `Import into ${preview.target_name}`
            }
            disabled={Boolean(hint ?? errorMessage) || request.isRateLimited}
            isLoading={isLoading}
            onPress={() => request.run(preview)}
          />
        </>
      }
    >
      <PlainHeader title={SOURCES[preview.kind].screenTitle} />
      <ScrollArea isForm>
        {/* A change that starts from an outdated preview would undo the previous change. */}
        <Column style={{ pointerEvents: isLoading ? 'box-only' : 'auto' }}>
          <Preview
            preview={preview}
            options={options}
            onChange={changeOptions}
          />
        </Column>
      </ScrollArea>
      {discardDialog.isOpen && (
        <ConfirmDialog
          title="Leave this import?"
          message="What you chose for this file will be lost."
          confirmLabel="Leave"
          cancelLabel="Stay"
          onConfirm={onClose}
          onCancel={discardDialog.close}
        />
      )}
    </Screen>
  );
}

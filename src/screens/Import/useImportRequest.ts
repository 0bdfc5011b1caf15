import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { showToast } from '@/components';
import { useRequest } from '@/hooks/useRequest';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import {
  createImport,
  importSelectors,
  type ImportFile,
  type ImportOptions,
  type ImportPreview,
  type ImportRecord,
  type ImportStage,
  type PreviewRow,
} from '@/redux/imports/imports';
import { ApiError } from '@/services/api/ApiError';

/** Every attempt has the same `id`, so the file is imported at most once. */
export function useImportRequest(
  id: string,
  file: ImportFile,
  options: ImportOptions,
  onRejection: () => void,
) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [confirmedRows, setConfirmedRows] = useState<PreviewRow[]>([]);
  const [stage, setStage] = useState<ImportStage>('sending');
  const [returnedRecord, setReturnedRecord] = useState<ImportRecord>();
  // If the response is lost, the next pull still brings the record.
  const syncedRecord = useAppSelector(state =>
    importSelectors.selectById(state, id),
  );

  const request = useRequest(async (preview: ImportPreview) => {
    setConfirmedRows(preview.rows.filter(row => row.is_selected));
    const fields = { ...file, id, options, preview_digest: preview.digest };
    try {
      setReturnedRecord(await dispatch(createImport(fields, setStage)));
    } catch (error) {
      const isRejected = error instanceof ApiError && error.isRejection;
      if (isRejected) {
        onRejection();
      }
      if (!navigation.isFocused()) {
        showToast(
          isRejected
            ? `${file.file_name} wasn’t imported. Open Import to try again.`
            : `${file.file_name} may not have been imported. Open Import to check.`,
        );
      }
      throw error;
    }
  });

  return {
    request,
    stage,
    confirmedRows,
    record: syncedRecord ?? returnedRecord,
  };
}

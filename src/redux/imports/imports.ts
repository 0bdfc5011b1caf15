import { createSelector } from '@reduxjs/toolkit';
import type { AppThunk, RootState } from '@/app/store';
import { sortByNumber } from '@/domain/collections';
import { createEntitySelectors } from '@/redux/cache/entitySelectors';
import { sendQueuedWrites } from '@/redux/sync/sendQueuedWrites';
import { ApiError } from '@/services/api/ApiError';
import { buildRequest } from '@/services/api/requests';
import type { Schemas } from '@/services/api/types';
import { localeSettings } from '@/text/locale';

export const MAX_FILE_MEGABYTES = 5;
const EXTRA_UPLOAD_TIMEOUT_MS = 150_000;

export type ImportFile = Pick<
  Schemas['ImportRequest'],
  'file_name' | 'content'
>;
export type ImportOptions = Schemas['ImportOptions'];
export type ImportPreview = Schemas['ImportPreview'];
export type ImportRecord = Schemas['ImportRecord'];
export type PreviewRow = Schemas['PreviewRow'];
export type ImportStage = 'sending' | 'adding' | 'pulling';

export const importSelectors = createEntitySelectors('imports');

/** Returns the latest import first. */
export const selectSortedImports = createSelector(
  [importSelectors.selectAll],
  imports => sortByNumber(imports, ({ created_at }) => -Date.parse(created_at)),
);

/** Increases when an import other than `excludedId` is added or undone. */
export function selectImportsRevision(
  state: RootState,
  excludedId: string,
): number {
  const imports = importSelectors
    .selectAll(state)
    .filter(({ id }) => id !== excludedId);
  return imports.length + imports.filter(({ undone_at }) => undone_at).length;
}

/** Resolves to null if the user cancels. A file past the limit is refused without an upload. */
export function pickImportFile(): AppThunk<Promise<ImportFile | null>> {
  return async (_dispatch, _getState, { platform }) => {
    const file = await platform.filePicker.pickFile(
      MAX_FILE_MEGABYTES * 1024 * 1024,
    );
    if (!file) {
      return null;
    }
    if (file.content === null) {
      throw new ApiError(413, { code: 'file_too_large' });
    }
    return { file_name: file.name, content: file.content };
  };
}

export function previewImport(
  file: ImportFile,
  options: ImportOptions,
): AppThunk<Promise<ImportPreview>> {
  return async (dispatch, _getState, { api }) => {
    await dispatch(sendQueuedWrites());
    const body = { ...file, options, locale: localeSettings.locale };
    return (await api.sendRequest({
      ...buildRequest('post', '/imports/preview', { body }),
      extraTimeoutMs: EXTRA_UPLOAD_TIMEOUT_MS,
    })) as ImportPreview;
  };
}

/** Repeating it with the same `id` imports nothing more. */
export function createImport(
  fields: Omit<Schemas['ImportCreate'], 'locale'>,
  onStageChange: (stage: ImportStage) => void,
): AppThunk<Promise<ImportRecord>> {
  return async (dispatch, _getState, { accountSync, api }) => {
    onStageChange('sending');
    await dispatch(sendQueuedWrites());
    onStageChange('adding');
    const body = { ...fields, locale: localeSettings.locale };
    const record = (await api.sendRequest({
      ...buildRequest('post', '/imports', { body }),
      extraTimeoutMs: EXTRA_UPLOAD_TIMEOUT_MS,
    })) as ImportRecord;
    onStageChange('pulling');
    await accountSync.syncNow();
    return record;
  };
}

export function undoImport(importId: string): AppThunk<Promise<ImportRecord>> {
  return async (dispatch, _getState, { accountSync, api }) => {
    // The server keeps only the edits that it knows of.
    await dispatch(sendQueuedWrites());
    const record = await api.call('post', '/imports/{import_id}/undo', {
      path: { import_id: importId },
    });
    await accountSync.syncNow();
    return record;
  };
}

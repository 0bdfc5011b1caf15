import { useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import {
  previewImport,
  selectImportsRevision,
  type ImportFile,
  type ImportOptions,
  type ImportPreview,
} from '@/redux/imports/imports';
import { ApiError } from '@/services/api/ApiError';
import { getErrorMessage } from '@/services/api/errorMessages';

/** The props of each part of the preview. */
export interface PreviewProps {
  preview: ImportPreview;
  options: ImportOptions;
  onChange(changes: ImportOptions): void;
}

interface PreviewResult {
  options?: ImportOptions;
  revision?: number;
  preview?: ImportPreview;
  error?: unknown;
}

/**
 * Loads a preview for each new `options` object, and when an import other than `importId` is added or undone.
 * The previous preview stays until the next one arrives.
 */
export function useImportPreview(
  importId: string,
  file: ImportFile,
  options: ImportOptions,
) {
  const dispatch = useAppDispatch();
  const revision = useAppSelector(state =>
    selectImportsRevision(state, importId),
  );
  const [result, setResult] = useState<PreviewResult>({});

  useEffect(() => {
    let isCurrent = true;
    function storeResult(changes: PreviewResult): void {
      if (isCurrent) {
        setResult(({ preview }) => ({
          options,
          revision,
          preview,
          ...changes,
        }));
      }
    }
    dispatch(previewImport(file, options)).then(
      preview => storeResult({ preview }),
      error => storeResult({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, file, options, revision]);

  const isLoading = result.options !== options || result.revision !== revision;
  const error = isLoading ? undefined : result.error;
  return {
    preview: result.preview,
    isLoading,
    errorMessage: error ? getErrorMessage(error) : undefined,
    isRefused: error instanceof ApiError && error.isRejection,
  };
}

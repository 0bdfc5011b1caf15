import { useEffect, useState } from 'react';
import { useAppDispatch } from '@/hooks/useStore';
import {
  previewImport,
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
  preview?: ImportPreview;
  error?: unknown;
}

/** Loads a preview for each new `options` object. The previous preview stays until the next one arrives. */
export function useImportPreview(file: ImportFile, options: ImportOptions) {
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<PreviewResult>({});

  useEffect(() => {
    let isCurrent = true;
    function storeResult(changes: PreviewResult): void {
      if (isCurrent) {
        setResult(({ preview }) => ({ options, preview, ...changes }));
      }
    }
    dispatch(previewImport(file, options)).then(
      preview => storeResult({ preview }),
      error => storeResult({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, file, options]);

  const isLoading = result.options !== options;
  const error = isLoading ? undefined : result.error;
  return {
    preview: result.preview,
    isLoading,
    errorMessage: error ? getErrorMessage(error) : undefined,
    isRefused: error instanceof ApiError && error.isRejection,
  };
}

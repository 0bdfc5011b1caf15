import { useState } from 'react';
import type { ScreenProps } from '@/navigation/routes';
import type { ImportFile } from '@/redux/imports/imports';
import { FileChoice } from './components/FileChoice';
import { FileImport } from './components/FileImport';

export function ImportScreen({ route }: ScreenProps<'Import'>) {
  const [file, setFile] = useState<ImportFile | null>(null);
  return file ? (
    <FileImport
      file={file}
      spaceId={route.params?.spaceId}
      onClose={() => setFile(null)}
    />
  ) : (
    <FileChoice onChoose={setFile} />
  );
}

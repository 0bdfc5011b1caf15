interface FileDownload {
  url: string;
  headers?: Record<string, string>;
  fileName: string;
  mimeType: string;
}

/** Both methods also resolve if the user closes the sheet without sharing. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  /** Downloads the file and offers it. Rejects if the download fails. */
  shareFile(download: FileDownload): Promise<void>;
}

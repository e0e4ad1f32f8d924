// The system share sheet.

export interface ShareSheet {
  /** Resolves when the sheet closes, also if she cancels. */
  shareFile(fileUri: string, mimeType: string): Promise<void>;
}

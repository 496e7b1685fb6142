export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

/** The system share sheet. Cancelling it resolves like any other outcome. */
export interface Sharer {
  shareText(title: string, text: string): Promise<void>;
  shareFile(file: TextFile): Promise<void>;
}

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface FilePicker {
  /** Null if the cook cancels. */
  pick(): Promise<PickedFile | null>;
}

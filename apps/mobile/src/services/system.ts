export interface DialogButton<Choice> {
  label: string;
  choice: Choice;
  style?: 'cancel' | 'destructive';
}

export interface Dialog<Choice> {
  title: string;
  message?: string;
  /** At most three, which is Android's limit. */
  buttons: DialogButton<Choice>[];
}

export interface Dialogs {
  /** Resolves with the pressed button's choice, or undefined if the dialog is dismissed. */
  showDialog<Choice>(dialog: Dialog<Choice>): Promise<Choice | undefined>;
}

/** Requests to the operating system and to other apps. */
export interface System {
  /** Opens the share sheet for a file of the FileStore. */
  shareFile(path: string, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  playHaptic(kind: 'selection' | 'success' | 'warning'): void;
}

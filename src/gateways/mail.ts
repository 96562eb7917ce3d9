export interface MailDraft {
  recipient: string;
  subject: string;
  /** Plain text. */
  body: string;
}

export interface MailGateway {
  /** Whether Apple Mail has an account. Other mail apps do not count. */
  isAvailable(): Promise<boolean>;
  /** Resolves when the user sends, saves or discards the draft. Rejects if it cannot be sent. */
  openDraft(draft: MailDraft): Promise<void>;
}

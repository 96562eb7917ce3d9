import type { MailDraft, MailGateway } from '../../src/gateways/mail';

export class FakeMailGateway implements MailGateway {
  hasAccount = true;
  shouldFail = false;
  readonly drafts: MailDraft[] = [];

  isAvailable(): Promise<boolean> {
    return Promise.resolve(this.hasAccount);
  }

  openDraft(draft: MailDraft): Promise<void> {
    if (this.shouldFail || !this.hasAccount) {
      return Promise.reject(new Error(`Cannot compose mail to ${draft.recipient}`));
    }
    this.drafts.push(draft);
    return Promise.resolve();
  }
}

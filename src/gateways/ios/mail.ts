import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

import type { MailGateway } from '../mail';

export const iosMailGateway: MailGateway = {
  isAvailable: isAvailableAsync,

  async openDraft({ recipient, subject, body }) {
    await composeAsync({ recipients: [recipient], subject, body });
  },
};

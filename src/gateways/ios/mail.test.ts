import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

import { iosMailGateway } from './mail';

jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }));

const DRAFT = { recipient: 'feedback@example.com', subject: 'Subject', body: 'Body' };

test.each([true, false])('reports an availability of %s', async (isAvailable) => {
  jest.mocked(isAvailableAsync).mockResolvedValueOnce(isAvailable);

  expect(await iosMailGateway.isAvailable()).toBe(isAvailable);
});

test('composes a plain-text draft without attachments', async () => {
  await iosMailGateway.openDraft(DRAFT);

  expect(composeAsync).toHaveBeenLastCalledWith({
    recipients: ['feedback@example.com'],
    subject: 'Subject',
    body: 'Body',
  });
});

test('rejects when sending fails', async () => {
  jest.mocked(composeAsync).mockRejectedValueOnce(new Error('Sending the mail has failed'));

  await expect(iosMailGateway.openDraft(DRAFT)).rejects.toThrow('failed');
});

import type { ReactElement } from 'react';

import { LinkRow } from './LinkRow';
import { RowFooter } from './RowFooter';
import { useGateways } from '../../contexts/GatewaysContext';
import { useTask } from '../../hooks/useTask';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';

type FeedbackResult = 'opened' | 'noAccount';

export function FeedbackRow(): ReactElement {
  const { appInfo, mail } = useGateways();
  const { state, runTask } = useTask<FeedbackResult>();
  const hasFailed = state.status === 'failed';
  const hasNoAccount = state.status === 'succeeded' && state.result === 'noAccount';

  async function openFeedbackDraft(): Promise<FeedbackResult> {
    if (!(await mail.isAvailable())) {
      return 'noAccount';
    }
    await mail.openDraft({
      recipient: appInfo.feedbackAddress,
      subject: 'Stillair feedback',
      body: `\n\nStillair ${appInfo.version}`,
    });
    return 'opened';
  }

  return (
    <>
      <LinkRow
        icon="mail-outline"
        label="Send feedback"
        onPress={() => runTask(openFeedbackDraft)}
      />
      {(hasFailed || hasNoAccount) && (
        <RowFooter>
          <Notice
            tone={hasFailed ? 'error' : 'info'}
            message={
              hasFailed
                ? "Couldn't send with Mail. You can write to us from any email app:"
                : 'No account is set up in Mail. You can write to us from any email app:'
            }
          >
            <AppText selectable weight="semibold">
              {appInfo.feedbackAddress}
            </AppText>
            <AppText variant="footnote" color="secondaryText">
              Touch and hold the address to copy it.
            </AppText>
          </Notice>
        </RowFooter>
      )}
    </>
  );
}

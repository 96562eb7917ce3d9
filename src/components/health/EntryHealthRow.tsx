import { type ReactElement, useCallback, useEffect } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { describeEntryHealth } from '../../domain/healthDescription';
import { useLogQuery } from '../../hooks/useLogQuery';
import { useSetting } from '../../hooks/useSetting';
import { ValueRow } from '../common/ValueRow';

const LABEL = 'Written to Health';

interface EntryHealthRowProps {
  entryId: string;
}

export function EntryHealthRow({ entryId }: EntryHealthRowProps): ReactElement {
  const { health } = useServices();
  const isLinkOn = useSetting('healthEnabled');
  const {
    data: status,
    hasFailed,
    retryQuery,
  } = useLogQuery(useCallback(() => health.loadEntryStatus(entryId), [entryId, health]));

  useEffect(() => health.subscribeToSyncs(retryQuery), [health, retryQuery]);

  if (status === undefined) {
    return <ValueRow label={LABEL} value={hasFailed ? "Couldn't load" : undefined} />;
  }
  const { writtenText, pendingText } = describeEntryHealth(status, isLinkOn);
  return <ValueRow label={LABEL} value={writtenText} description={pendingText} />;
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Chip } from '../../components/common/Chip';
import { EmptyState } from '../../components/common/EmptyState';
import { ErrorState } from '../../components/common/ErrorState';
import { LoadingState } from '../../components/common/LoadingState';
import { Notice } from '../../components/common/Notice';
import { TabScreen } from '../../components/common/TabScreen';
import { EntryList } from '../../components/history/EntryList';
import { GaugeDial } from '../../components/pressure/GaugeDial';
import { useEntryPages } from '../../hooks/useEntryPages';

const ILLUSTRATION_SIZE = 132;

function HistoryContent(): ReactElement {
  const navigation = useNavigation();
  const { pages, hasFailed, retryQuery, loadNextPage } = useEntryPages();

  if (hasFailed) {
    return <ErrorState title="Couldn't load your entries" onRetry={retryQuery} />;
  }
  if (!pages) {
    return <LoadingState />;
  }
  if (pages.items.length === 0) {
    return (
      <EmptyState
        illustration={<GaugeDial size={ILLUSTRATION_SIZE} needleAngle={0} />}
        title="No entries yet. Log from the Now tab."
        actionLabel="Go to Now"
        onAction={() => navigation.navigate('Tabs', { screen: 'NowTab' })}
      />
    );
  }
  const footer = pages.hasNextPageFailed ? (
    <Notice tone="error" message="Couldn't load older entries.">
      <Chip role="button" label="Try again" onPress={loadNextPage} />
    </Notice>
  ) : null;
  return <EntryList items={pages.items} footer={footer} onEndReached={loadNextPage} />;
}

export function HistoryScreen(): ReactElement {
  return (
    <TabScreen title="History">
      <HistoryContent />
    </TabScreen>
  );
}

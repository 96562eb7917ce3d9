import { type ReactElement, useCallback, useEffect, useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';

import { ErrorState } from '../../components/common/ErrorState';
import { LoadingState } from '../../components/common/LoadingState';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { TextButton } from '../../components/common/TextButton';
import { DeleteEntryButton } from '../../components/entryDetail/DeleteEntryButton';
import { EntryChartCard } from '../../components/entryDetail/EntryChartCard';
import { EntryFields } from '../../components/entryDetail/EntryFields';
import { EntryHeading } from '../../components/entryDetail/EntryHeading';
import { SPACE } from '../../constants/layout';
import { useServices } from '../../contexts/ServicesContext';
import { useLogQuery } from '../../hooks/useLogQuery';
import type { HistoryScreenProps } from '../../navigation/routes';

export function EntryDetailScreen({
  navigation,
  route,
}: HistoryScreenProps<'EntryDetail'>): ReactElement {
  const { entryId } = route.params;
  const { history } = useServices();
  const {
    data: detail,
    hasFailed,
    retryQuery,
  } = useLogQuery(useCallback(() => history.loadEntryDetail(entryId), [entryId, history]));

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: detail
        ? () => (
            <TextButton
              label="Edit"
              onPress={() => navigation.navigate('EditEntry', { entry: detail.entry })}
            />
          )
        : undefined,
    });
  }, [detail, navigation]);

  // The entry was deleted, either here or by Delete all data.
  useEffect(() => {
    if (detail === null) {
      navigation.goBack();
    }
  }, [detail, navigation]);

  if (hasFailed) {
    return <ErrorState title="Couldn't load this entry" onRetry={retryQuery} />;
  }
  if (!detail) {
    return <LoadingState />;
  }
  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <EntryHeading entry={detail.entry} />
      <EntryChartCard detail={detail} />
      <EntryFields detail={detail} />
      <DeleteEntryButton entryId={entryId} />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md },
});

import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { EntryCard } from './EntryCard';
import { SPACE } from '../../constants/layout';
import { type EntryWithReadings, getEntryDate } from '../../domain/entry';
import { formatDayHeading } from '../../domain/timeFormat';
import { useTimeContext } from '../../hooks/useTimeContext';
import { SectionLabel } from '../common/SectionLabel';

interface EntryListProps {
  /** Newest first. */
  items: EntryWithReadings[];
  footer: ReactElement | null;
  onEndReached: () => void;
}

export function EntryList({ items, footer, onEndReached }: EntryListProps): ReactElement {
  const { today } = useTimeContext();
  const list = useRef<FlashListRef<EntryWithReadings>>(null);
  useScrollToTop(list);

  function renderItem({ item, index }: ListRenderItemInfo<EntryWithReadings>): ReactElement {
    const date = getEntryDate(item.entry);
    const previousItem = items[index - 1];
    const isFirstOfDay = !previousItem || getEntryDate(previousItem.entry) !== date;
    return (
      <View style={styles.item}>
        {isFirstOfDay && (
          <SectionLabel style={styles.dayHeading}>{formatDayHeading(date, today)}</SectionLabel>
        )}
        <EntryCard entry={item.entry} readings={item.readings} />
      </View>
    );
  }

  return (
    <FlashList
      ref={list}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.entry.id}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      // By default the list would hold its position and leave a new entry above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      ListFooterComponent={footer}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACE.xs, paddingHorizontal: SPACE.lg },
  item: { paddingBottom: SPACE.md },
  dayHeading: { paddingBottom: SPACE.sm, paddingHorizontal: SPACE.xs, paddingTop: SPACE.xs },
});

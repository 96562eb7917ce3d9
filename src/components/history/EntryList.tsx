import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useCallback, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayHeading } from './DayHeading';
import { EntryCard } from './EntryCard';
import { SPACE } from '../../constants/layout';
import { type EntryWithReadings, getEntryDate } from '../../domain/entry';
import { parseSearchTerms } from '../../domain/noteSearch';

/** The distance from the end, in screen heights, at which `onEndReached` is called. */
const END_REACHED_THRESHOLD = 2;

interface EntryListProps {
  /** Newest first. */
  items: EntryWithReadings[];
  /** Selects the part of each note that is shown and highlighted. */
  searchText: string;
  header: ReactElement | null;
  footer: ReactElement | null;
  onEndReached?: () => void;
  onFirstVisibleIndexChange?: (index: number) => void;
}

/** Entry cards under a heading for each day. */
export function EntryList({
  items,
  searchText,
  header,
  footer,
  onEndReached,
  onFirstVisibleIndexChange,
}: EntryListProps): ReactElement {
  const list = useRef<FlashListRef<EntryWithReadings>>(null);
  const searchTerms = useMemo(() => parseSearchTerms(searchText), [searchText]);
  useScrollToTop(list);

  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<EntryWithReadings>) => {
      const date = getEntryDate(item.entry);
      const previousItem = items[index - 1];
      const isFirstOfDay = !previousItem || getEntryDate(previousItem.entry) !== date;
      return (
        <View style={styles.item}>
          {isFirstOfDay && <DayHeading date={date} />}
          <EntryCard entry={item.entry} readings={item.readings} searchTerms={searchTerms} />
        </View>
      );
    },
    [items, searchTerms],
  );

  return (
    <FlashList
      ref={list}
      testID="entry-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.entry.id}
      onEndReached={onEndReached}
      onEndReachedThreshold={END_REACHED_THRESHOLD}
      onViewableItemsChanged={({ viewableItems: [firstItem] }) => {
        if (typeof firstItem?.index === 'number') {
          onFirstVisibleIndexChange?.(firstItem.index);
        }
      }}
      // By default the list would hold its position and leave a new entry above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.item}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACE.xs, paddingHorizontal: SPACE.lg },
  item: { paddingBottom: SPACE.md },
});

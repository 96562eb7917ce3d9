import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import type { LogEntry } from '../../domain/entry';
import { formatMood } from '../../domain/entryDescription';
import { formatLongEntryTime } from '../../domain/timeFormat';
import { useTimeContext } from '../../hooks/useTimeContext';
import { AppText } from '../common/AppText';
import { EntryAvatar } from '../history/EntryAvatar';

const AVATAR_SIZE = 56;

interface EntryHeadingProps {
  entry: LogEntry;
}

export function EntryHeading({ entry }: EntryHeadingProps): ReactElement {
  const timeContext = useTimeContext();
  return (
    <View style={styles.row}>
      <EntryAvatar mood={entry.mood} size={AVATAR_SIZE} />
      <View style={styles.text}>
        <AppText role="heading" variant="subtitle" weight="bold">
          {formatMood(entry.mood)}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {formatLongEntryTime(entry, timeContext)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACE.md },
  text: { flex: 1, gap: SPACE.xxs },
});

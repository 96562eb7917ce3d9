import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConditionMeter } from './ConditionMeter';
import { EntryAvatar } from './EntryAvatar';
import { EntryCardPressure } from './EntryCardPressure';
import { NoteExcerpt } from './NoteExcerpt';
import { SymptomBadges } from './SymptomBadges';
import { SPACE } from '../../constants/layout';
import type { EntryWithReadings } from '../../domain/entry';
import { describeEntry, formatCondition, formatMood } from '../../domain/entryDescription';
import { getNoteExcerpt } from '../../domain/noteSearch';
import { formatEntryTime } from '../../domain/timeFormat';
import { useSetting } from '../../hooks/useSetting';
import { useTimeContext } from '../../hooks/useTimeContext';
import type { HistoryNavigation } from '../../navigation/routes';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { ScalingPressable } from '../common/ScalingPressable';

const AVATAR_SIZE = 42;

interface EntryCardProps extends EntryWithReadings {
  searchTerms: readonly string[];
}

/** A History row, which opens Entry detail. */
export const EntryCard = memo(function EntryCard({
  entry,
  readings,
  searchTerms,
}: EntryCardProps): ReactElement {
  const navigation = useNavigation<HistoryNavigation>();
  const unit = useSetting('unit');
  const timeContext = useTimeContext();
  const excerpt = entry.note === null ? null : getNoteExcerpt(entry.note, searchTerms);
  return (
    <ScalingPressable
      role="button"
      aria-label={describeEntry(
        { entry: { ...entry, note: excerpt }, readings },
        unit,
        timeContext,
      )}
      onPress={() => navigation.navigate('EntryDetail', { entryId: entry.id })}
    >
      <Card style={styles.card}>
        <View style={styles.header}>
          <EntryAvatar mood={entry.mood} size={AVATAR_SIZE} />
          <View style={styles.headerText}>
            <View style={[styles.line, styles.titleLine]}>
              <AppText variant="heading" color={entry.mood === null ? 'secondaryText' : 'text'}>
                {formatMood(entry.mood)}
              </AppText>
              <AppText variant="caption" color="secondaryText">
                {formatEntryTime(entry, timeContext)}
              </AppText>
            </View>
            <View style={styles.line}>
              <AppText variant="caption" color="secondaryText">
                {formatCondition(entry.condition)}
              </AppText>
              {entry.condition !== null && <ConditionMeter condition={entry.condition} />}
            </View>
          </View>
        </View>
        {entry.tags.length > 0 && <SymptomBadges tags={entry.tags} />}
        {excerpt !== null && <NoteExcerpt excerpt={excerpt} searchTerms={searchTerms} />}
        <Divider />
        <EntryCardPressure entry={entry} readings={readings} unit={unit} />
      </Card>
    </ScalingPressable>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACE.sm + SPACE.xxs },
  header: { alignItems: 'center', flexDirection: 'row', gap: SPACE.md },
  headerText: { flex: 1 },
  line: { alignItems: 'center', columnGap: SPACE.sm, flexDirection: 'row', flexWrap: 'wrap' },
  titleLine: { justifyContent: 'space-between' },
});

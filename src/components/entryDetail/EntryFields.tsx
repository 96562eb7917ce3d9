import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EntryPressureRow } from './EntryPressureRow';
import { SPACE } from '../../constants/layout';
import { getEntryDate, RATINGS } from '../../domain/entry';
import { formatChangeSinceComparison } from '../../domain/movement';
import { getEntryTimeContext } from '../../domain/timeContext';
import { useSetting } from '../../hooks/useSetting';
import { useTimeContext } from '../../hooks/useTimeContext';
import type { EntryDetail } from '../../services/history/historyService';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { RowGroup } from '../common/RowGroup';
import { SectionLabel } from '../common/SectionLabel';
import { ValueRow } from '../common/ValueRow';
import { EntryHealthRow } from '../health/EntryHealthRow';
import { ConditionMeter } from '../history/ConditionMeter';
import { SymptomBadges } from '../history/SymptomBadges';

interface EntryFieldsProps {
  detail: EntryDetail;
}

export function EntryFields({
  detail: { entry, attachedReading },
}: EntryFieldsProps): ReactElement {
  const unit = useSetting('unit');
  const wasHealthEverEnabled = useSetting('healthEverEnabled');
  const timeContext = getEntryTimeContext(entry, useTimeContext());
  const change =
    attachedReading &&
    formatChangeSinceComparison(attachedReading, unit, getEntryDate(entry), timeContext);

  return (
    <>
      <RowGroup>
        <EntryPressureRow entry={entry} description={change} />
        <ValueRow
          label="Condition"
          value={
            entry.condition === null ? 'Not logged' : `${entry.condition} of ${RATINGS.length}`
          }
        >
          {entry.condition !== null && <ConditionMeter condition={entry.condition} />}
        </ValueRow>
        <ValueRow label="Symptoms" value={entry.tags.length === 0 ? 'None' : undefined}>
          <SymptomBadges tags={entry.tags} />
        </ValueRow>
        {wasHealthEverEnabled && <EntryHealthRow entryId={entry.id} />}
      </RowGroup>
      {entry.note !== null && (
        <Card style={styles.note}>
          <SectionLabel>Note</SectionLabel>
          <AppText selectable>{entry.note}</AppText>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { gap: SPACE.xs },
});

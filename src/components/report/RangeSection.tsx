import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateRow } from './DateRow';
import { REPORT_LIMITS_TEXT } from './reportMessages';
import { SPACE } from '../../constants/layout';
import type { DateRange } from '../../domain/dateRange';
import { RANGE_PRESETS, type RangeSelection } from '../../domain/report';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';

interface RangeSectionProps {
  selection: RangeSelection;
  /** The dates that `selection` stands for. */
  dateRange: DateRange;
  onChange: (selection: RangeSelection) => void;
}

export function RangeSection({ selection, dateRange, onChange }: RangeSectionProps): ReactElement {
  return (
    <Section title="Period" footnote={REPORT_LIMITS_TEXT}>
      <RowGroup>
        <View role="radiogroup" aria-label="Period" style={styles.presets}>
          <ChipRow>
            {RANGE_PRESETS.map((preset) => (
              <Chip
                key={preset.length}
                role="radio"
                label={`${preset.length} ${preset.unit}`}
                isChecked={preset === selection}
                onPress={() => onChange(preset)}
              />
            ))}
          </ChipRow>
        </View>
        <DateRow
          label="Start date"
          date={dateRange.startDate}
          onChange={(startDate) => onChange({ ...dateRange, startDate })}
        />
        <DateRow
          label="End date"
          date={dateRange.endDate}
          onChange={(endDate) => onChange({ ...dateRange, endDate })}
        />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  presets: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});

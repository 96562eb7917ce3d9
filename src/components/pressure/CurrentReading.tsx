import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressureValue } from './PressureValue';
import { TrendBadge } from './TrendBadge';
import { SPACE } from '../../constants/layout';
import { TEXT_STYLES } from '../../constants/typography';
import { formatTimeRelativeTo } from '../../domain/timeFormat';
import type { ComparedReading } from '../../domain/trend';
import { useSetting } from '../../hooks/useSetting';
import { useTimeContext } from '../../hooks/useTimeContext';
import { AppText } from '../common/AppText';

interface CurrentReadingProps {
  latest: ComparedReading | null;
  isMeasuring: boolean;
}

export function CurrentReading({ latest, isMeasuring }: CurrentReadingProps): ReactElement {
  const unit = useSetting('unit');
  const timeContext = useTimeContext();
  const time =
    latest && formatTimeRelativeTo(latest.reading.takenAt, timeContext.today, timeContext);

  return (
    <>
      {latest ? (
        <PressureValue hPa={latest.reading.hPa} unit={unit} isDimmed={isMeasuring} />
      ) : (
        <AppText variant="display" color="secondaryText" aria-hidden>
          —
        </AppText>
      )}
      <View style={styles.status}>
        {latest && !isMeasuring ? (
          <TrendBadge trend={latest.trend} />
        ) : (
          <AppText variant="caption" weight="semibold" color="accentText" style={styles.fullLine}>
            Reading pressure…
          </AppText>
        )}
        {time !== null && (
          <AppText variant="caption" color="secondaryText">
            {latest?.trend === 'unknown' && !isMeasuring
              ? time
              : `${isMeasuring ? 'Last read' : 'Read at'} ${time}`}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACE.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    minHeight: 2 * TEXT_STYLES.caption.lineHeight,
  },
  fullLine: { width: '100%' },
});

import type { ReactElement } from 'react';

import type { EntryPressure } from '../../domain/entry';
import { formatPressure } from '../../domain/units';
import { useSetting } from '../../hooks/useSetting';
import { AppText } from '../common/AppText';
import { ValueRow } from '../common/ValueRow';
import { TrendBadge } from '../pressure/TrendBadge';

interface EntryPressureRowProps {
  entry: EntryPressure;
  description: string | null;
}

export function EntryPressureRow({ entry, description }: EntryPressureRowProps): ReactElement {
  const unit = useSetting('unit');
  return (
    <ValueRow label="Pressure at save" description={description}>
      {entry.pressureHPa === null ? (
        <AppText weight="medium">Not recorded</AppText>
      ) : (
        <>
          <AppText weight="semibold">{formatPressure(entry.pressureHPa, unit)}</AppText>
          <TrendBadge trend={entry.trend} />
        </>
      )}
    </ValueRow>
  );
}

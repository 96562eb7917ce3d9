import type { ReactElement } from 'react';

import type { EntryPressure } from '../../domain/entry';
import { formatPressure } from '../../domain/units';
import { useSetting } from '../../hooks/useSetting';
import { AppText } from '../common/AppText';
import { ValueRow } from '../common/ValueRow';
import { TrendBadge } from '../pressure/TrendBadge';

const LABEL = 'Pressure at save';

interface EntryPressureRowProps {
  entry: EntryPressure;
  description: string | null;
}

export function EntryPressureRow({ entry, description }: EntryPressureRowProps): ReactElement {
  const unit = useSetting('unit');
  if (entry.pressureHPa === null) {
    return <ValueRow label={LABEL} description={description} value="Not recorded" />;
  }
  const hasTrend = entry.trend !== 'unknown';
  const lines = [description, !hasTrend && 'Not enough data for a trend'];
  return (
    <ValueRow label={LABEL} description={lines.filter(Boolean).join('\n')}>
      <AppText weight="semibold">{formatPressure(entry.pressureHPa, unit)}</AppText>
      {hasTrend && <TrendBadge trend={entry.trend} />}
    </ValueRow>
  );
}

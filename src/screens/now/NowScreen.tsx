import type { ReactElement } from 'react';

import { AppText } from '../../components/common/AppText';
import { TabScreen } from '../../components/common/TabScreen';
import { NewEntryForm } from '../../components/logging/NewEntryForm';
import { PressureCard } from '../../components/pressure/PressureCard';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import { formatLongDate } from '../../domain/timeFormat';
import { useTimeContext } from '../../hooks/useTimeContext';

export function NowScreen(): ReactElement {
  const { today } = useTimeContext();
  return (
    <TabScreen
      title="Now"
      accessory={
        <AppText
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {formatLongDate(today, today)}
        </AppText>
      }
    >
      <NewEntryForm header={<PressureCard />} />
    </TabScreen>
  );
}

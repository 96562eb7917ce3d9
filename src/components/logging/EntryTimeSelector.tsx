import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { QuickTimeGrid } from './QuickTimeGrid';
import { useGateways } from '../../contexts/GatewaysContext';
import type { Timestamp } from '../../domain/time';
import type { TimeContext } from '../../domain/timeContext';
import { getCurrentTimestamp } from '../../services/clock';
import { Card } from '../common/Card';
import { Section } from '../common/Section';

interface EntryTimeSelectorProps {
  /** null stands for the time of saving. */
  value: Timestamp | null;
  timeContext: TimeContext;
  onChange: (createdAt: Timestamp | null) => void;
  onClose: () => void;
}

/** The content of the time sheet. It is mounted only while the sheet is visible. */
export function EntryTimeSelector({
  value,
  timeContext,
  onChange,
  onClose,
}: EntryTimeSelectorProps): ReactElement {
  const { NativeDatePicker, locale } = useGateways();
  const now = getCurrentTimestamp();
  const pickerValue = value ?? now;
  const utcOffsetMinutes = timeContext.getUtcOffsetMinutes(pickerValue);
  const isPhoneTimeZone = utcOffsetMinutes === locale.getUtcOffsetMinutes(pickerValue);

  function selectAndClose(createdAt: Timestamp | null): void {
    onChange(createdAt);
    onClose();
  }

  return (
    <>
      <QuickTimeGrid now={now} timeContext={timeContext} onSelect={selectAndClose} />
      <Section
        title="Or pick a time"
        footnote="The entry gets the pressure read in the 15 minutes before this time, if there is one."
      >
        <Card style={styles.pickerCard}>
          <NativeDatePicker
            label="Date and time"
            mode="datetime"
            value={pickerValue}
            maximum={now}
            utcOffsetMinutes={isPhoneTimeZone ? undefined : utcOffsetMinutes}
            onChange={onChange}
          />
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  pickerCard: { alignItems: 'center', paddingHorizontal: 0 },
});

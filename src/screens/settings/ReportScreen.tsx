import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/common/Button';
import { FormLayout } from '../../components/common/FormLayout';
import { Notice } from '../../components/common/Notice';
import { ProgressMeter } from '../../components/common/ProgressMeter';
import { RangeContents } from '../../components/report/RangeContents';
import { RangeSection } from '../../components/report/RangeSection';
import { SettingsSection } from '../../components/settings/SettingsSection';
import { SwitchRow } from '../../components/settings/SwitchRow';
import { SPACE } from '../../constants/layout';
import { useServices } from '../../contexts/ServicesContext';
import { countDays } from '../../domain/dateRange';
import { RANGE_PRESETS, type RangeSelection, resolveDateRange } from '../../domain/report';
import { useReportSummary } from '../../hooks/useReportSummary';
import { useTask } from '../../hooks/useTask';
import { useTimeContext } from '../../hooks/useTimeContext';

export function ReportScreen(): ReactElement {
  const { report } = useServices();
  const { today } = useTimeContext();
  const [selection, setSelection] = useState<RangeSelection>(RANGE_PRESETS[0]);
  const [shouldIncludeNotes, setShouldIncludeNotes] = useState(false);
  const { state, runTask } = useTask();
  const dateRange = resolveDateRange(selection, today);
  const summaryQuery = useReportSummary(dateRange);

  function createReport(): void {
    runTask((onProgress) => report.shareReport({ dateRange, shouldIncludeNotes }, onProgress));
  }

  const footer = (
    <>
      {state.status === 'failed' && (
        <Notice
          tone="error"
          message="Couldn't create the report. Check that your iPhone has free storage, then try again."
        />
      )}
      {state.status === 'running' ? (
        <ProgressMeter label="Creating the report…" fraction={state.fraction} />
      ) : (
        <Button
          label="Create PDF"
          icon="share-outline"
          isDisabled={summaryQuery.data === undefined || summaryQuery.errorCode !== null}
          onPress={createReport}
        />
      )}
    </>
  );

  return (
    <FormLayout footer={footer}>
      <View style={styles.sections}>
        <RangeSection selection={selection} dateRange={dateRange} onChange={setSelection} />
        <SettingsSection>
          <SwitchRow
            icon="create-outline"
            label="Include notes"
            description="Anyone with the PDF can read them"
            isOn={shouldIncludeNotes}
            isDisabled={state.status === 'running'}
            onChange={setShouldIncludeNotes}
          />
        </SettingsSection>
        <RangeContents query={summaryQuery} dayCount={countDays(dateRange)} />
      </View>
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACE.lg, paddingTop: SPACE.sm },
});

import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useTask } from '../../hooks/useTask';
import type { CsvOutcome } from '../../services/export/exportService';
import { Notice } from '../common/Notice';
import { LinkRow } from '../settings/LinkRow';
import { RowFooter } from '../settings/RowFooter';

export function ExportCsvRow(): ReactElement {
  const { csvExport } = useServices();
  const navigation = useNavigation();
  const { state, runTask, resetTask } = useTask<CsvOutcome>();

  // "No entries" would be outdated once the user has logged one.
  useEffect(() => navigation.addListener('blur', resetTask), [navigation, resetTask]);

  return (
    <>
      <LinkRow
        icon="share-outline"
        label="Export CSV"
        value={state.status === 'running' ? `${Math.round(state.fraction * 100)}%` : undefined}
        onPress={() => runTask((onProgress) => csvExport.shareCsv(onProgress))}
      />
      {state.status === 'succeeded' && state.result === 'noEntries' && (
        <RowFooter>
          <Notice tone="info" message="No entries to export yet. Log from the Now tab." />
        </RowFooter>
      )}
      {state.status === 'failed' && (
        <RowFooter>
          <Notice
            tone="error"
            message="Couldn't export the CSV file. Check that your iPhone has free storage, then try again."
          />
        </RowFooter>
      )}
    </>
  );
}

import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { SPACE } from '../../constants/layout';
import { useServices } from '../../contexts/ServicesContext';
import { formatInteger } from '../../domain/countFormat';
import { useLogQuery } from '../../hooks/useLogQuery';
import { SaveBackupButton } from '../backup/SaveBackupButton';
import { Button } from '../common/Button';
import { ErrorState } from '../common/ErrorState';
import { IconDisc } from '../common/IconDisc';
import { IllustratedMessage } from '../common/IllustratedMessage';
import { LoadingState } from '../common/LoadingState';
import { RowGroup } from '../common/RowGroup';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { Section } from '../common/Section';
import { TextField } from '../common/TextField';
import { ValueRow } from '../common/ValueRow';

const CONFIRMATION_WORD = 'DELETE';
const CONFIRMATION_LABEL = `Type ${CONFIRMATION_WORD} to confirm`;

function isConfirmationWord(text: string): boolean {
  return text.trim().toUpperCase() === CONFIRMATION_WORD;
}

interface DeleteAllFormProps {
  onConfirm: () => void;
}

export function DeleteAllForm({ onConfirm }: DeleteAllFormProps): ReactElement {
  const { deleteAll } = useServices();
  const { data: counts, hasFailed, retryQuery } = useLogQuery(deleteAll.loadCounts);
  const [typedText, setTypedText] = useState('');
  // Deleting during a backup would erase its cached file before the user has saved it.
  const [isBackupRunning, setIsBackupRunning] = useState(false);

  function handleChangeText(text: string): void {
    setTypedText(text);
    // The keyboard covers the button that the word enables.
    if (isConfirmationWord(text)) {
      Keyboard.dismiss();
    }
  }

  if (hasFailed) {
    return <ErrorState title="Couldn't count your data" onRetry={retryQuery} />;
  }
  if (counts === undefined) {
    return <LoadingState />;
  }
  const { entryCount, readingCount, healthSampleCount } = counts;
  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <IllustratedMessage
        illustration={<IconDisc icon="trash-outline" isDestructive />}
        title="This can't be undone"
        description="Your log will be deleted. Your settings stay."
      />
      <RowGroup>
        <ValueRow label="Entries" value={formatInteger(entryCount)} />
        <ValueRow label="Pressure readings" value={formatInteger(readingCount)} />
        {healthSampleCount > 0 && (
          <ValueRow label="Samples written to Health" value={formatInteger(healthSampleCount)} />
        )}
      </RowGroup>
      {entryCount + readingCount > 0 && (
        <SaveBackupButton
          label="Save a backup file first"
          variant="secondary"
          onRunningChange={setIsBackupRunning}
        />
      )}
      <Section title={CONFIRMATION_LABEL}>
        <TextField
          label={CONFIRMATION_LABEL}

          icon="create-outline"
          value={typedText}
          onChangeText={handleChangeText}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
      </Section>
      <Button
        variant="destructive"
        label="Delete all data"
        isDisabled={isBackupRunning || !isConfirmationWord(typedText)}
        onPress={onConfirm}
      />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md },
});

import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { getNoteLength, MAX_NOTE_LENGTH } from '../../domain/note';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../common/AppText';
import { TextField } from '../common/TextField';

const COUNTER_THRESHOLD = MAX_NOTE_LENGTH - 100;
/** A longer note scrolls inside the field, so that it and Save fit above the keyboard. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.2;
const TOO_LONG_MESSAGE = `A note can be up to ${MAX_NOTE_LENGTH} characters.`;

interface NoteFieldProps {
  value: string;
  onFocus: () => void;
  onChange: (note: string) => void;
}

/** Keeps over-long text in the field and reports it, instead of cutting it. */
export function NoteField({ value, onFocus, onChange }: NoteFieldProps): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  const length = getNoteLength(value);
  const isTooLong = length > MAX_NOTE_LENGTH;
  useAnnouncement(isTooLong ? TOO_LONG_MESSAGE : null);

  return (
    <View style={styles.container}>
      <TextField
        label="Note"
        icon="create-outline"
        placeholder="Add a note (optional)"
        multiline
        // iOS measures the previous text when value is cleared, and would keep the field's height.
        numberOfLines={value === '' ? 1 : undefined}
        value={value}
        isInvalid={isTooLong}
        onFocus={onFocus}
        onChangeText={onChange}
        style={{ maxHeight: windowHeight * MAX_WINDOW_HEIGHT_FRACTION }}
      />
      {length >= COUNTER_THRESHOLD && (
        <View style={styles.status}>
          {isTooLong && (
            <AppText role="alert" variant="caption" color="destructiveText" style={styles.message}>
              {TOO_LONG_MESSAGE}
            </AppText>
          )}
          <AppText variant="caption" color={isTooLong ? 'destructiveText' : 'secondaryText'}>
            {isTooLong ? `${length - MAX_NOTE_LENGTH} over` : `${MAX_NOTE_LENGTH - length} left`}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.sm },
  status: { flexDirection: 'row', gap: SPACE.md, justifyContent: 'flex-end' },
  message: { flex: 1 },
});

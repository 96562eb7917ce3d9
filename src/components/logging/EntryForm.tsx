import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { ChoiceFields } from './ChoiceFields';
import { EntryTimeSelector } from './EntryTimeSelector';
import { NoteField } from './NoteField';
import { QuietLineMessage } from './QuietLineMessage';
import { SAVE_ERROR_MESSAGES } from './saveErrorMessages';
import { SPACE } from '../../constants/layout';
import type { EntryFormAction, EntryFormValues } from '../../domain/entryForm';
import { hasRating, type SaveErrorCode } from '../../domain/entryValidation';
import type { Timestamp } from '../../domain/time';
import type { TimeContext } from '../../domain/timeContext';
import { formatTimeRelativeTo } from '../../domain/timeFormat';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSheetVisibility } from '../../hooks/useSheetVisibility';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { FormLayout } from '../common/FormLayout';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';

interface EntryFormProps {
  /** Scrolls with the form, above its fields. */
  header: ReactNode;
  /** Spreads the fields over the height that `header` leaves. */
  shouldFillScreen?: boolean;
  values: EntryFormValues;
  /** The time button is highlighted while `values.createdAt` differs from this. */
  initialCreatedAt?: Timestamp | null;
  errorCode: SaveErrorCode | null;
  /** Replaces the time and Save buttons. */
  quietLine?: string | null;
  timeContext: TimeContext;
  onAction: (action: EntryFormAction) => void;
  onSubmit: () => void;
}

/** The form of both Now and Edit. */
export function EntryForm({
  header,
  shouldFillScreen = false,
  values,
  initialCreatedAt = null,
  errorCode,
  quietLine = null,
  timeContext,
  onAction,
  onSubmit,
}: EntryFormProps): ReactElement {
  const { isSheetVisible, openSheet, closeSheet } = useSheetVisibility();
  const { mood, condition, tags, note, createdAt } = values;
  const timeLabel =
    createdAt === null
      ? 'Just now'
      : formatTimeRelativeTo(createdAt, timeContext.today, timeContext);
  useAnnouncement(quietLine);

  function handleSubmit(): void {
    onSubmit();
    Keyboard.dismiss();
  }

  const footer =
    quietLine === null ? (
      <>
        {errorCode && <Notice tone="error" message={SAVE_ERROR_MESSAGES[errorCode]} />}
        <ButtonRow>
          <Button
            variant={createdAt === initialCreatedAt ? 'secondary' : 'highlighted'}
            icon="time-outline"
            label={timeLabel}
            accessibilityLabel={`Time: ${timeLabel}`}
            onPress={openSheet}
            style={styles.timeButton}
          />
          <Button
            label="Save"
            isDisabled={!hasRating(values)}
            onPress={handleSubmit}
            style={styles.saveButton}
          />
        </ButtonRow>
      </>
    ) : (
      <QuietLineMessage text={quietLine} />
    );

  return (
    <>
      <FormLayout footer={footer}>
        {header}
        <Card style={shouldFillScreen ? styles.stretchedFields : styles.fields}>
          <ChoiceFields
            mood={mood}
            condition={condition}
            tags={tags}
            hasNote={note.trim() !== ''}
            onAction={onAction}
          />
          <NoteField
            value={note}
            onFocus={() => onAction({ type: 'focusNote' })}
            onChange={(text) => onAction({ type: 'setNote', note: text })}
          />
        </Card>
      </FormLayout>
      <Sheet title="When was this?" isVisible={isSheetVisible} onClose={closeSheet}>
        <EntryTimeSelector
          value={createdAt}
          timeContext={timeContext}
          onChange={(timestamp) => onAction({ type: 'setCreatedAt', createdAt: timestamp })}
          onClose={closeSheet}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACE.lg, paddingVertical: SPACE.lg },
  stretchedFields: { flexGrow: 1, gap: SPACE.md, justifyContent: 'space-around' },
  timeButton: { maxWidth: '100%' },
  saveButton: { flexGrow: 1 },
});

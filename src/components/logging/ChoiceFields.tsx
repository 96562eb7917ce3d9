import { memo, type ReactElement } from 'react';

import { ConditionSelector } from './ConditionSelector';
import { FormField } from './FormField';
import { MoodSelector } from './MoodSelector';
import { SymptomSelector } from './SymptomSelector';
import { SAVE_ERROR_MESSAGES } from './saveErrorMessages';
import { type EntryContent, MOOD_NAMES } from '../../domain/entry';
import type { EntryFormAction } from '../../domain/entryForm';
import { hasRating } from '../../domain/entryValidation';
import { useAnnouncement } from '../../hooks/useAnnouncement';

interface ChoiceFieldsProps extends Omit<EntryContent, 'note'> {
  hasNote: boolean;
  onAction: (action: EntryFormAction) => void;
}

/** Mood, condition and symptoms. Memoized, so that typing a note does not render them again. */
export const ChoiceFields = memo(function ChoiceFields({
  mood,
  condition,
  tags,
  hasNote,
  onAction,
}: ChoiceFieldsProps): ReactElement {
  const isRatingMissing = !hasRating({ mood, condition }) && (hasNote || tags.length > 0);
  const hint = isRatingMissing ? SAVE_ERROR_MESSAGES.missingRating : null;
  useAnnouncement(hint);
  return (
    <>
      <FormField label="Mood" status={mood === null ? hint : MOOD_NAMES[mood]}>
        <MoodSelector
          role="radio"
          selectedRatings={mood === null ? [] : [mood]}
          onToggle={(rating) => onAction({ type: 'toggleMood', mood: rating })}
        />
      </FormField>
      <FormField label="Condition">
        <ConditionSelector
          role="radio"
          selectedRatings={condition === null ? [] : [condition]}
          onToggle={(rating) => onAction({ type: 'toggleCondition', condition: rating })}
        />
      </FormField>
      <FormField label="Symptoms">
        <SymptomSelector
          selectedTags={tags}
          onToggle={(tag) => onAction({ type: 'toggleTag', tag })}
        />
      </FormField>
    </>
  );
});

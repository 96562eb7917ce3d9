import {
  type EntryContent,
  type LogEntry,
  type Rating,
  SYMPTOM_TAGS,
  type SymptomTag,
} from './entry';
import { sanitizeNote } from './note';
import type { Timestamp } from './time';

export interface EntryFormValues extends Omit<EntryContent, 'note'> {
  /** The text as typed: untrimmed, and possibly over the length limit. */
  note: string;
  /** null stands for the time of saving. */
  createdAt: Timestamp | null;
}

export type EntryFormAction =
  | { type: 'toggleMood'; mood: Rating }
  | { type: 'toggleCondition'; condition: Rating }
  | { type: 'toggleTag'; tag: SymptomTag }
  | { type: 'focusNote' }
  | { type: 'setNote'; note: string }
  | { type: 'setCreatedAt'; createdAt: Timestamp | null };

export const EMPTY_FORM_VALUES: EntryFormValues = {
  mood: null,
  condition: null,
  tags: [],
  note: '',
  createdAt: null,
};

/** The result is in the order of `SYMPTOM_TAGS`, whatever the order of selection. */
function toggleTag(tags: readonly SymptomTag[], toggledTag: SymptomTag): SymptomTag[] {
  return SYMPTOM_TAGS.filter((tag) =>
    tag === toggledTag ? !tags.includes(tag) : tags.includes(tag),
  );
}

export function reduceEntryForm(values: EntryFormValues, action: EntryFormAction): EntryFormValues {
  switch (action.type) {
    case 'toggleMood':
      return { ...values, mood: values.mood === action.mood ? null : action.mood };
    case 'toggleCondition':
      return {
        ...values,
        condition: values.condition === action.condition ? null : action.condition,
      };
    case 'toggleTag':
      return { ...values, tags: toggleTag(values.tags, action.tag) };
    case 'focusNote':
      return values;
    case 'setNote':
      return { ...values, note: action.note };
    case 'setCreatedAt':
      return { ...values, createdAt: action.createdAt };
  }
}

export function toFormValues({
  mood,
  condition,
  tags,
  note,
  createdAt,
}: LogEntry): EntryFormValues {
  return { mood, condition, tags, note: note ?? '', createdAt };
}

export function toEntryContent({ mood, condition, tags, note }: EntryFormValues): EntryContent {
  return { mood, condition, tags, note: sanitizeNote(note) || null };
}

export function areFormValuesEqual(left: EntryFormValues, right: EntryFormValues): boolean {
  return (
    left.mood === right.mood &&
    left.condition === right.condition &&
    left.tags.join() === right.tags.join() &&
    left.note === right.note &&
    left.createdAt === right.createdAt
  );
}

/** Whether `values` hold anything besides a time. */
export function hasFormContent(values: EntryFormValues): boolean {
  return !areFormValuesEqual({ ...values, createdAt: null }, EMPTY_FORM_VALUES);
}

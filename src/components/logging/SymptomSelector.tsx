import type { ReactElement } from 'react';

import { SYMPTOM_NAMES, SYMPTOM_TAGS, type SymptomTag } from '../../domain/entry';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';

interface SymptomSelectorProps {
  selectedTags: readonly SymptomTag[];
  onToggle: (tag: SymptomTag) => void;
}

export function SymptomSelector({ selectedTags, onToggle }: SymptomSelectorProps): ReactElement {
  return (
    <ChipRow>
      {SYMPTOM_TAGS.map((tag) => (
        <Chip
          key={tag}
          role="checkbox"
          label={SYMPTOM_NAMES[tag]}
          isChecked={selectedTags.includes(tag)}
          onPress={() => onToggle(tag)}
        />
      ))}
    </ChipRow>
  );
}

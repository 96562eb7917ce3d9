import type { ReactElement } from 'react';

import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import { MAX_NOTE_LENGTH } from '../../domain/note';
import { IconButton } from '../common/IconButton';
import { TextField } from '../common/TextField';

interface SearchFieldProps {
  value: string;
  onChange: (searchText: string) => void;
}

export function SearchField({ value, onChange }: SearchFieldProps): ReactElement {
  return (
    <TextField
      label="Search notes"
      placeholder="Search notes"
      role="searchbox"
      icon="search-outline"
      value={value}
      onChangeText={onChange}
      maxLength={MAX_NOTE_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      accessory={
        value !== '' && (
          <IconButton
            label="Clear search"
            icon="close-circle"
            color="secondaryText"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}

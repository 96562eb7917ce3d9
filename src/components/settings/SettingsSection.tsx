import type { ReactElement } from 'react';

import { ICON_ROW_TEXT_INSET } from '../common/IconTile';
import { RowGroup } from '../common/RowGroup';
import { Section, type SectionProps } from '../common/Section';

/** A titled card of rows that each start with an icon tile. */
export function SettingsSection({ children, ...sectionProps }: SectionProps): ReactElement {
  return (
    <Section {...sectionProps}>
      <RowGroup dividerInset={ICON_ROW_TEXT_INSET}>{children}</RowGroup>
    </Section>
  );
}

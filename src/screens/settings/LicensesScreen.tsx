import { type ReactElement, useState } from 'react';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { IconDisc } from '../../components/common/IconDisc';
import { IllustratedMessage } from '../../components/common/IllustratedMessage';
import { RowGroup } from '../../components/common/RowGroup';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { Section } from '../../components/common/Section';
import { Sheet } from '../../components/common/Sheet';
import { LicenseRow } from '../../components/licenses/LicenseRow';
import catalog from '../../constants/licenses.json';
import type { LicenseNotice } from '../../domain/license';

const NOTICE_GROUPS = [
  { title: 'Fonts', notices: catalog.fonts },
  { title: 'Software', notices: catalog.packages },
];

/** Shows the catalog that `npm run generate:licenses` writes. */
export function LicensesScreen(): ReactElement {
  // Separate from the visibility, so that the sheet keeps its text while it slides away.
  const [selectedNotice, setSelectedNotice] = useState<LicenseNotice | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function showNotice(notice: LicenseNotice): void {
    setSelectedNotice(notice);
    setIsSheetVisible(true);
  }

  return (
    <>
      <ScreenScrollView>
        <IllustratedMessage
          illustration={<IconDisc icon="code-slash-outline" />}
          title="Built with open source"
          description="Stillair includes these fonts and packages. Tap one to read its license."
        />
        {NOTICE_GROUPS.map(({ title, notices }) => (
          <Section key={title} title={title}>
            <RowGroup>
              {notices.map((notice) => (
                <LicenseRow key={notice.name} notice={notice} onPress={showNotice} />
              ))}
            </RowGroup>
          </Section>
        ))}
      </ScreenScrollView>
      {selectedNotice && (
        <Sheet
          title={selectedNotice.name}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        >
          <Card>
            <AppText weight="medium">{selectedNotice.copyright}</AppText>
          </Card>
          <Section title={`${selectedNotice.license} license`}>
            <Card>
              <AppText variant="caption" color="secondaryText">
                {catalog.texts[selectedNotice.textIndex]}
              </AppText>
            </Card>
          </Section>
        </Sheet>
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppearanceOption } from '../../components/appearance/AppearanceOption';
import { Card } from '../../components/common/Card';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { Section } from '../../components/common/Section';
import { SPACE } from '../../constants/layout';
import { useServices } from '../../contexts/ServicesContext';
import { APPEARANCE_PREFERENCES } from '../../domain/settings';
import { useSetting } from '../../hooks/useSetting';

export function AppearanceScreen(): ReactElement {
  const { settings } = useServices();
  const selectedPreference = useSetting('appearance');

  return (
    <ScreenScrollView>
      <Section title="Theme" footnote="System follows your iPhone's appearance.">
        <Card>
          <View role="radiogroup" aria-label="Theme" style={styles.options}>
            {APPEARANCE_PREFERENCES.map((preference) => (
              <AppearanceOption
                key={preference}
                preference={preference}
                isSelected={preference === selectedPreference}
                onPress={() => void settings.changeSettings({ appearance: preference })}
              />
            ))}
          </View>
        </Card>
      </Section>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: SPACE.md, paddingVertical: SPACE.xs },
});

import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '../../components/common/Card';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { Section } from '../../components/common/Section';
import { SectionLabel } from '../../components/common/SectionLabel';
import { PressureValue } from '../../components/pressure/PressureValue';
import { SPACE } from '../../constants/layout';
import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { PRESSURE_UNITS, UNIT_DEFINITIONS } from '../../domain/units';
import { useOptimisticValue } from '../../hooks/useOptimisticValue';
import { useSetting } from '../../hooks/useSetting';

const STANDARD_ATMOSPHERE_HPA = 1013.25;

export function PressureUnitScreen(): ReactElement {
  const { colors } = useTheme();
  const { settings, stores } = useServices();
  const [selectedUnit, selectUnit] = useOptimisticValue(useSetting('unit'), (unit) =>
    settings.changeSettings({ unit }),
  );
  const latestHPa = useStore(stores.pressure, (state) => state.overview.latest?.reading.hPa);

  return (
    <ScreenScrollView>
      <Card isTinted style={styles.preview}>
        <SectionLabel>{latestHPa === undefined ? 'Example' : 'Latest reading'}</SectionLabel>
        <PressureValue hPa={latestHPa ?? STANDARD_ATMOSPHERE_HPA} unit={selectedUnit} />
      </Card>
      <Section
        title="Unit"
        footnote="Applies to every value, chart and widget. Your stored readings don't change."
      >
        <Card>
          <Picker
            accessibilityLabel="Pressure unit"
            selectedValue={selectedUnit}
            onValueChange={selectUnit}
            itemStyle={{ color: colors.text }}
          >
            {PRESSURE_UNITS.map((unit) => (
              <Picker.Item
                key={unit}
                value={unit}
                label={`${unit} · ${UNIT_DEFINITIONS[unit].name}`}
              />
            ))}
          </Picker>
        </Card>
      </Section>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', paddingVertical: SPACE.xl },
});

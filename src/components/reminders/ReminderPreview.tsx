import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { REMINDER_TEXT } from '../../domain/reminderSchedule';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Logo } from '../common/Logo';
import { Section } from '../common/Section';

const LOGO_SIZE = 40;

export function ReminderPreview(): ReactElement {
  return (
    <Section title="On your Lock Screen" footnote="A reminder never shows anything from your log.">
      <Card style={styles.card}>
        <Logo size={LOGO_SIZE} />
        <View style={styles.text}>
          <AppText weight="semibold">{REMINDER_TEXT.title}</AppText>
          <AppText>{REMINDER_TEXT.body}</AppText>
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', gap: SPACE.md },
  text: { flex: 1 },
});

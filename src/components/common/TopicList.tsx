import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { ICON_ROW_TEXT_INSET, IconTile } from './IconTile';
import { RowGroup } from './RowGroup';
import { SPACE } from '../../constants/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';

export interface Topic {
  icon: IconName;
  title: string;
  description: string;
}

interface TopicListProps {
  topics: readonly Topic[];
}

/** A card of short explanations, each with an icon. */
export function TopicList({ topics }: TopicListProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <RowGroup dividerInset={ICON_ROW_TEXT_INSET}>
      {topics.map(({ icon, title, description }) => (
        <View key={title} style={styles.row}>
          {!isLargeText && <IconTile icon={icon} />}
          <View style={styles.text}>
            <AppText role="heading" weight="semibold">
              {title}
            </AppText>
            <AppText color="secondaryText">{description}</AppText>
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.md, padding: SPACE.lg },
  text: { flex: 1, gap: SPACE.xs, paddingTop: SPACE.xs },
});

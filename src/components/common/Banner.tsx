import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Icon } from './Icon';
import { Notice } from './Notice';
import { ScalingPressable } from './ScalingPressable';
import { FLOATING_SHADOW } from '../../constants/colors';
import { RADIUS, SPACE } from '../../constants/layout';
import { useServices } from '../../contexts/ServicesContext';
import { hideBanner } from '../../stores/storeActions';

const BANNER_DURATION_MS = 8000;

/** Shows the banner store's message over the screen's title, so that no control moves. */
export function Banner(): ReactElement | null {
  const { stores } = useServices();
  const message = useStore(stores.banner, (state) => state.message);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (message === null) {
      return;
    }
    const timer = setTimeout(() => hideBanner(stores), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message, stores]);

  if (message === null) {
    return null;
  }
  return (
    <View style={[styles.container, { top: insets.top }]}>
      <ScalingPressable
        role="button"
        aria-label={`Dismiss: ${message}`}
        onPress={() => hideBanner(stores)}
        style={styles.target}
      >
        <Notice
          tone="error"
          message={message}
          accessory={<Icon name="close" color="secondaryText" />}
        />
      </ScalingPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { left: SPACE.lg, position: 'absolute', right: SPACE.lg },
  target: { borderRadius: RADIUS.control, boxShadow: FLOATING_SHADOW },
});

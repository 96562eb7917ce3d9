import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface IosWindowOverlayProps {
  children: ReactNode;
}

/**
 * On mount it becomes the window's last subview, and VoiceOver ignores the others. It covers the
 * sheets that are open then, but neither a later one nor an alert, which has its own window.
 */
export function IosWindowOverlay({ children }: IosWindowOverlayProps): ReactElement {
  return (
    <FullWindowOverlay>
      {/* The native container ignores the index of a new child, so it gets exactly one. */}
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}

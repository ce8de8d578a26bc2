import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { MapViewProps } from '../../platform/map/MapViewProps';
import { RADII, SPACING, TOUCH_TARGET } from '../../theme/tokens';

const BUTTON_COLUMN_HEIGHT = 2 * TOUCH_TARGET + SPACING.xl;

export type MapPadding = NonNullable<MapViewProps['padding']>;

interface MapOverlayProps {
  banner: ReactNode;
  buttons: ReactNode;
  /** Shown above the tab bar. */
  children: ReactNode;
  /** Reports how much of the screen is covered, from above and from below. */
  onPaddingChange(padding: MapPadding): void;
}

/** Lays out what floats above the map. On a short screen the buttons hide and the rest scrolls. */
export function MapOverlay({
  banner,
  buttons,
  children,
  onPaddingChange,
}: MapOverlayProps): ReactNode {
  const screenHeight = useSafeAreaFrame().height;
  const [hasRoomForButtons, setHasRoomForButtons] = useState(true);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setHasRoomForButtons(layout.height >= BUTTON_COLUMN_HEIGHT);
    onPaddingChange({ top: layout.y, bottom: screenHeight - layout.y - layout.height });
  }

  return (
    <>
      <ScrollView alwaysBounceVertical={false} style={styles.banner}>
        {banner}
      </ScrollView>
      <View onLayout={handleLayout} style={styles.uncoveredArea}>
        {hasRoomForButtons && <View style={styles.buttons}>{buttons}</View>}
      </View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexGrow: 0,
    maxHeight: '45%',
    marginHorizontal: SPACING.gutter,
    borderRadius: RADII.card,
  },
  uncoveredArea: { flex: 1, minHeight: SPACING.sm, pointerEvents: 'box-none' },
  buttons: { position: 'absolute', right: SPACING.gutter, bottom: SPACING.gutter, gap: SPACING.sm },
});

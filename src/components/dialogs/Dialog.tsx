import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { DURATIONS_MS, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { AppModal } from './AppModal';
import { useStyles } from './Dialog.styles';

export interface DialogProps {
  title: string;
  /** Called for a press on the scrim, Android Back, VoiceOver's escape and an incoming link. */
  onDismiss(): void;
  /** The buttons, with the main one last. */
  actions: ReactNode;
  /** Stays above the content. The dialog then fills the screen, so the keyboard cannot cover it. */
  searchField?: ReactNode;
  children: ReactNode;
}

/** Shown for as long as it is mounted. */
export function Dialog({
  title,
  onDismiss,
  actions,
  searchField,
  children,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  // With large text, a fixed heading and the buttons could leave no room for the content.
  const isHeadingScrolling = useHasLargeText() && searchField === undefined;
  const heading = (
    <AppText role="heading" variant="heading" style={styles.title}>
      {title}
    </AppText>
  );

  // No native animation: iOS cannot close a modal screen while a dialog above it is still closing.
  return (
    <AppModal aria-label={title} onRequestClose={onDismiss}>
      <Animated.View
        entering={FadeIn.duration(DURATIONS_MS.fast)}
        style={[
          styles.scrim,
          { paddingTop: top + SPACING.gutter, paddingBottom: bottom + SPACING.gutter },
        ]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        <View
          onAccessibilityEscape={onDismiss}
          style={[styles.card, searchField !== undefined && styles.fullHeight]}
        >
          {!isHeadingScrolling && <View style={styles.content}>{heading}</View>}
          {searchField}
          <ScrollView
            // Each step of a dialog starts at the top.
            key={title}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {isHeadingScrolling && heading}
            {children}
          </ScrollView>
          <View style={styles.actions}>{actions}</View>
        </View>
      </Animated.View>
    </AppModal>
  );
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Takes a screen's touches until `DOUBLE_TAP_TIMEOUT_MS` after the screen above it has closed, so
 * that the second tap of a double tap on Save cannot press the control underneath.
 */
export function DoubleTapGuard(): ReactNode {
  const isFocused = useIsFocused();
  const [isActive, setIsActive] = useState(false);

  useEffect(() => {
    if (!isFocused) {
      setIsActive(true);
      return;
    }
    const timeoutId = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isFocused]);

  // A collapsable view that draws nothing gets no native view.
  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { Mark } from '../../components/Mark';
import { useDependencies } from '../../hooks/useDependencies';
import { MARK_HEIGHT, MARK_WIDTH } from '../../theme/mark';
import { useStyles } from './LaunchScreen.styles';

/**
 * The height of the mark on each native launch screen. Android scales the 108 dp drawable
 * `ic_mark` to 288 dp, and iOS shows the image `LaunchMark` unscaled.
 */
const MARK_SIZES = { android: (MARK_HEIGHT * 288) / 108, ios: 96 };

/** Continues the native launch screen until the database has been read. */
export function LaunchScreen(): ReactNode {
  const styles = useStyles();
  const size = MARK_SIZES[useDependencies().deviceInfo.platform];
  return (
    <View accessible role="img" aria-label="Waylist is opening" style={styles.screen}>
      <Svg width={size} height={size} viewBox={`0 0 ${MARK_WIDTH} ${MARK_HEIGHT}`}>
        <Mark />
      </Svg>
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { Mark } from '../../components/Mark';
import { MARK_HEIGHT, MARK_WIDTH } from '../../theme/mark';
import { useStyles } from './LaunchScreen.styles';

/** Continues the native launch screen until the database has been read. */
export function LaunchScreen(): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label="Waylist is opening" style={styles.screen}>
      <Svg width={96} height={96} viewBox={`0 0 ${MARK_WIDTH} ${MARK_HEIGHT}`}>
        <Mark />
      </Svg>
    </View>
  );
}

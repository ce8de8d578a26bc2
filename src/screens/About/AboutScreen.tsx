import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { PageLayout } from '../../components/layout/PageLayout';
import { Mark } from '../../components/Mark';
import { useDependencies } from '../../hooks/useDependencies';
import { MARK_HEIGHT, MARK_WIDTH } from '../../theme/mark';
import { useStyles } from './AboutScreen.styles';
import { Credits } from './Credits';
import { PrivacySummary } from './PrivacySummary';

export function AboutScreen(): ReactNode {
  const styles = useStyles();
  const { appVersion, deviceModel } = useDependencies().deviceInfo;

  return (
    <PageLayout title="About">
      <View style={styles.identity}>
        <View aria-hidden style={styles.markTile}>
          <Svg width={52} height={52} viewBox={`0 0 ${MARK_WIDTH} ${MARK_HEIGHT}`}>
            <Mark />
          </Svg>
        </View>
        <AppText role="heading" variant="headline">
          Waylist
        </AppText>
        <AppText selectable variant="secondary" color="textSecondary" style={styles.version}>
          Version {appVersion} · {deviceModel}
        </AppText>
      </View>

      <PrivacySummary />
      <Credits />
    </PageLayout>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CHROME_MAX_FONT_SCALE, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { useStyles } from './TabHeader.styles';

interface TabHeaderProps {
  title: string;
  subtitle: string;
  /** Icon buttons at the header's end. */
  actions?: ReactNode;
  /** A card that overlaps the header's lower edge. */
  children?: ReactNode;
}

export function TabHeader({ title, subtitle, actions, children }: TabHeaderProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const hasCard = children !== undefined;

  return (
    <View style={styles.container}>
      <View
        style={[styles.header, { paddingTop: top + SPACING.md }, hasCard && styles.headerAboveCard]}
      >
        <View style={styles.text}>
          <AppText
            role="heading"
            variant="screenTitle"
            color="onPrimaryContainer"
            maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
          >
            {title}
          </AppText>
          <AppText
            variant="secondary"
            color="onPrimaryContainer"
            maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
            style={styles.subtitle}
          >
            {subtitle}
          </AppText>
        </View>
        {actions}
      </View>
      {hasCard && <View style={styles.card}>{children}</View>}
    </View>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useTheme } from '../../theme/ThemeProvider';
import { TONES, type Tone } from '../../theme/tones';
import { AppText } from '../AppText';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../Icon';
import { useStyles } from './Banner.styles';

export interface BannerText {
  title: string;
  message?: string;
}

export interface BannerAction {
  label: string;
  isBusy?: boolean;
  onPress(): void;
}

interface BannerProps extends BannerText {
  tone: Tone;
  icon?: LucideIcon;
  actions?: BannerAction[];
  onDismiss?(): void;
}

export function Banner({
  title,
  message,
  tone,
  icon = TriangleAlert,
  actions = [],
  onDismiss,
}: BannerProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const { background, foreground } = TONES[tone];

  return (
    <View style={[styles.banner, { backgroundColor: useTheme().colors[background] }]}>
      {!isNarrow && <Icon icon={icon} color={foreground} size={22} strokeWidth={2} />}
      <View style={styles.content}>
        <View accessible role="alert" aria-live="polite">
          <AppText variant="button" color={foreground} style={onDismiss && styles.dismissibleTitle}>
            {title}
          </AppText>
          {message !== undefined && (
            <AppText variant="secondary" color={foreground}>
              {message}
            </AppText>
          )}
        </View>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(action => (
              <Button key={action.label} variant="surface" {...action} />
            ))}
          </View>
        )}
      </View>
      {onDismiss && (
        <View style={styles.dismissButton}>
          <IconButton
            icon={X}
            accessibilityLabel="Dismiss"
            color={foreground}
            diameter={24}
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
}

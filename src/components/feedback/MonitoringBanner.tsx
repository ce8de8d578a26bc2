import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { isPermissionRefusal, type MonitoringRefusal } from '../../domain/monitoringStatus';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useFix } from '../../hooks/useFix';
import { useSystemSettings } from '../../hooks/useSystemSettings';
import { selectAlertFailure } from '../../redux/monitoringSelectors';
import { refusalCleared, selectRefusedMonitoring } from '../../redux/slices/locationTasksSlice';
import { Banner, type BannerAction } from './Banner';
import { MONITORING_MESSAGES, type MonitoringMessage } from './monitoringMessages';

interface BannerOptions {
  icon?: LucideIcon;
  extraActions?: BannerAction[];
  onDismiss?(): void;
}

/** A warning, with a button to `settingsPage` if there is one. */
export function SettingsBanner({
  settingsPage,
  extraActions = [],
  ...bannerProps
}: MonitoringMessage & BannerOptions): ReactNode {
  const openSystemSettings = useSystemSettings();
  const actions = settingsPage
    ? [{ label: 'Open settings', onPress: () => openSystemSettings(settingsPage) }]
    : [];
  return <Banner tone="warning" actions={[...actions, ...extraActions]} {...bannerProps} />;
}

/** Explains `cause`, with a button to the system settings that fix it. */
export function CauseBanner({
  cause,
  ...options
}: { cause: MonitoringRefusal } & BannerOptions): ReactNode {
  return <SettingsBanner {...MONITORING_MESSAGES[cause]} {...options} />;
}

/**
 * Explains a missing permission, with a button that leads to its prompt. iOS lists a permission in
 * the system settings only after the app has requested it.
 */
export function PermissionBanner({
  cause,
  extraActions = [],
}: { cause: MonitoringRefusal } & Pick<BannerOptions, 'extraActions'>): ReactNode {
  const { title, message } = MONITORING_MESSAGES[cause];
  const { instruction, ...fixAction } = useFix({
    type: cause === 'notifications-denied' ? 'notificationPrompt' : 'permissionFlow',
  });
  return (
    <Banner
      tone="warning"
      title={title}
      message={instruction ?? message}
      actions={[fixAction, ...extraActions]}
    />
  );
}

/** Says why monitoring was just refused, or else why a reminder that is set cannot fire. */
export function MonitoringBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const refused = useAppSelector(selectRefusedMonitoring);
  const failure = useAppSelector(selectAlertFailure);
  const cause = refused?.refusal ?? failure;
  if (!cause) {
    return null;
  }

  const diagnosticsAction = {
    label: 'Alert check',
    onPress: () => navigation.navigate('Diagnostics'),
  };
  return (
    <View style={style}>
      {!refused && isPermissionRefusal(cause) ? (
        <PermissionBanner cause={cause} extraActions={[diagnosticsAction]} />
      ) : (
        <CauseBanner
          cause={cause}
          extraActions={cause === 'limit-reached' ? [] : [diagnosticsAction]}
          onDismiss={refused ? () => dispatch(refusalCleared()) : undefined}
        />
      )}
    </View>
  );
}

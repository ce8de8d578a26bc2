import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { IconIllustration, MarkIllustration } from '../../components/Illustration';
import { TitleBar } from '../../components/layout/TitleBar';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useSystemSettings } from '../../hooks/useSystemSettings';
import type { RootScreenProps } from '../../navigation/routes';
import { CHROME_MAX_FONT_SCALE, SPACING } from '../../theme/tokens';
import { useStyles } from './PermissionsScreen.styles';
import { PERMISSION_STEPS } from './permissionSteps';
import { STEP_ROWS, StepChecklist } from './StepChecklist';
import { usePermissionFlow } from './usePermissionFlow';

export function PermissionsScreen({ navigation }: RootScreenProps<'Permissions'>): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const openSystemSettings = useSystemSettings();
  const { missingPermissions, permission, phase, title, message, isPrompting, showPrompt } =
    usePermissionFlow();
  const isComplete = missingPermissions.length === 0;
  const isRefused = phase !== 'explanation';
  const illustration = isRefused ? (
    <IconIllustration icon={STEP_ROWS[permission].icon} tone="warning" />
  ) : (
    <MarkIllustration />
  );
  const settingsAction = {
    label: 'Open settings',
    onPress: () => openSystemSettings(permission === 'notifications' ? 'notifications' : 'app'),
  };

  useEffect(() => {
    if (isComplete) {
      navigation.goBack();
    }
  }, [isComplete, navigation]);

  // A screen reader's focus stays on the button while the step changes.
  useAnnouncement(isComplete ? null : `${title}. ${message}`);

  return (
    <>
      <TitleBar
        isModal
        isSubdued
        title={`Step ${PERMISSION_STEPS.indexOf(permission) + 1} of ${PERMISSION_STEPS.length}`}
        leading={
          <IconButton
            variant="surface"
            icon={X}
            accessibilityLabel="Close"
            onPress={navigation.goBack}
          />
        }
      />
      <ScrollView
        // Each step starts at the top.
        key={title}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {!hasLargeText && illustration}
        <View style={styles.explanation}>
          <AppText
            role="heading"
            variant="headline"
            maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
            style={styles.centeredText}
          >
            {title}
          </AppText>
          <AppText color="textSecondary" style={styles.centeredText}>
            {message}
          </AppText>
        </View>
        <StepChecklist missingPermissions={missingPermissions} isRefused={isRefused} />
      </ScrollView>

      <View style={[styles.actions, { paddingBottom: Math.max(bottom, SPACING.xs) }]}>
        {phase === 'blocked' ? (
          <Button size="large" {...settingsAction} />
        ) : (
          <Button
            size="large"
            label={isRefused ? 'Try again' : 'Continue'}
            isBusy={isPrompting}
            onPress={showPrompt}
          />
        )}
        <View style={styles.secondaryActions}>
          {phase === 'denied' && <Button variant="text" size="large" {...settingsAction} />}
          <Button variant="text" size="large" label="Not now" onPress={navigation.goBack} />
        </View>
      </View>
    </>
  );
}

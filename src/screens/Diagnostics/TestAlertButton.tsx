import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/controls/Button';
import { NotificationBanner } from '../../components/feedback/NotificationBanner';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTestAlert } from '../../hooks/useTestAlert';

const SENT_TEXT =
  'Test alert sent. If you heard nothing, check your phone’s volume, silent mode and Do Not Disturb.';

export function TestAlertButton(): ReactNode {
  const { result, sendTestAlert } = useTestAlert();
  useAnnouncement(result === 'posted' ? SENT_TEXT : null);

  return (
    <>
      <Button
        variant="tonal"
        size="large"
        icon={BellRing}
        label="Send a test alert"
        onPress={sendTestAlert}
      />
      {result === 'posted' && (
        <AppText variant="secondary" color="textSecondary" style={styles.feedback}>
          {SENT_TEXT}
        </AppText>
      )}
      {result && <NotificationBanner />}
    </>
  );
}

const styles = StyleSheet.create({ feedback: { textAlign: 'center' } });

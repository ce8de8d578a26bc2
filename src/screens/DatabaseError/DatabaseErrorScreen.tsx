import type { LucideIcon } from 'lucide-react-native';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/feedback/EmptyState';
import { IconIllustration } from '../../components/Illustration';
import type { DatabaseFailure } from '../../db/databaseFailure';
import { useStyles } from './DatabaseErrorScreen.styles';
import { RecoveryOptions } from './RecoveryOptions';
import { RetryButton } from './RetryButton';

const CONTENTS: Record<DatabaseFailure, { icon: LucideIcon; title: string; message: string }> = {
  corrupt: {
    icon: LifeBuoy,
    title: 'Your list is damaged',
    message: 'Waylist can’t read the file that holds it. Whatever you choose, that file is kept.',
  },
  'newer-version': {
    icon: CircleArrowUp,
    title: 'Update Waylist to open your list',
    message: 'It was saved by a newer version of the app. Nothing has been changed.',
  },
  unavailable: {
    icon: HardDrive,
    title: 'Your list didn’t open',
    message:
      'Nothing has been changed. Check that your phone has free space, or restart it, then try again.',
  },
};

/** Replaces the navigator, so that a list that cannot be read never looks empty. */
export function DatabaseErrorScreen({ failure }: { failure: DatabaseFailure }): ReactNode {
  const styles = useStyles();
  const { icon, title, message } = CONTENTS[failure];
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <EmptyState
          illustration={<IconIllustration icon={icon} tone="warning" />}
          title={title}
          message={message}
        />
        {failure === 'corrupt' ? <RecoveryOptions /> : <RetryButton variant="filled" />}
      </ScrollView>
    </SafeAreaView>
  );
}

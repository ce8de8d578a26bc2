import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { AppPressable } from '../../../components/controls/AppPressable';
import { InlineNote } from '../../../components/feedback/InlineNote';
import { Icon } from '../../../components/Icon';
import type { StatusText } from '../statusText';

interface CardNotesProps {
  alertWindowText: string;
  statusText: StatusText;
}

function ProblemLink({ problem }: { problem: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <AppPressable
      accessibilityLabel={`${problem}. Fix in Alert check`}
      hitSlop={6}
      onPress={() => navigation.navigate('Diagnostics')}
    >
      <InlineNote icon={TriangleAlert} tone="warning" text={problem}>
        <AppText variant="control" color="onWarningContainer">
          Fix
        </AppText>
        <Icon icon={ChevronRight} color="onWarningContainer" size={16} />
      </InlineNote>
    </AppPressable>
  );
}

export function CardNotes({
  alertWindowText,
  statusText: { note, tone },
}: CardNotesProps): ReactNode {
  return (
    <>
      {alertWindowText !== '' && <InlineNote icon={CalendarClock} text={alertWindowText} />}
      {note !== undefined &&
        (tone === 'warning' ? (
          <ProblemLink problem={note} />
        ) : (
          <InlineNote icon={LocateFixed} tone={tone} text={note} />
        ))}
    </>
  );
}

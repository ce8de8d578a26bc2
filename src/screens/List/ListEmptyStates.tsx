import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { IconIllustration, MarkIllustration } from '../../components/Illustration';

export function NoTasksState(): ReactNode {
  const navigation = useNavigation();

  function openMap(): void {
    Keyboard.dismiss();
    navigation.navigate('Tabs', { screen: 'Map' });
  }

  function openNewSchedule(): void {
    Keyboard.dismiss();
    navigation.navigate('ScheduleEdit');
  }

  return (
    <EmptyState
      illustration={<MarkIllustration />}
      title="No tasks yet — add one above."
      message="Or have Waylist remind you when you reach a place, or when a chore comes round."
    >
      <Button variant="tonal" icon={MapPin} label="At a place" onPress={openMap} />
      <Button variant="schedule" icon={Repeat} label="On a schedule" onPress={openNewSchedule} />
    </EmptyState>
  );
}

export function AllDoneState(): ReactNode {
  return (
    <EmptyState
      illustration={<IconIllustration icon={CheckCheck} tone="primary" />}
      title="All done"
      message="Enjoy the break, or add the next task above."
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { CardRow } from '../../components/cards/CardRow';
import { Button } from '../../components/controls/Button';
import type { AlertConditions } from '../../domain/alertConditions';
import { useAppSelector } from '../../hooks/useAppStore';
import { useDependencies } from '../../hooks/useDependencies';
import { useSystemSettings } from '../../hooks/useSystemSettings';
import { selectConditions } from '../../redux/slices/deviceSlice';

function describeAccess({ locationAccess, preciseLocation }: AlertConditions): string {
  if (locationAccess === 'none') {
    return 'Not allowed';
  }
  if (!preciseLocation) {
    return 'Approximate only';
  }
  return locationAccess === 'always' ? 'Always allowed' : 'Only while in use';
}

export function LocationAccessRow(): ReactNode {
  const navigation = useNavigation();
  const openSystemSettings = useSystemSettings();
  const { platform } = useDependencies().deviceInfo;
  const conditions = useAppSelector(selectConditions);
  // iOS lists Location on an app's settings page only after the app has asked for it.
  const needsPrompt = platform === 'ios' && conditions?.locationAccess === 'none';

  return (
    <CardRow
      icon={Navigation}
      title="Location"
      subtitle={conditions ? describeAccess(conditions) : 'Checking…'}
    >
      {needsPrompt ? (
        <Button variant="tonal" label="Set up" onPress={() => navigation.navigate('Permissions')} />
      ) : (
        <Button variant="tonal" label="Open settings" onPress={() => openSystemSettings('app')} />
      )}
    </CardRow>
  );
}

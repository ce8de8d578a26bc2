import { CommonActions, StackActions, type NavigationAction } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Card, Separator } from '../../components/cards/Card';
import { CardRow } from '../../components/cards/CardRow';
import { EditorLayout } from '../../components/layout/EditorLayout';
import { MAX_MONITORED_COUNT } from '../../domain/locationTask';
import { formatCoordinates } from '../../domain/locationTaskFormat';
import { isPermissionRefusal } from '../../domain/monitoringStatus';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useDependencies } from '../../hooks/useDependencies';
import type { RootScreenProps } from '../../navigation/routes';
import { selectMonitoredCount } from '../../redux/monitoringSelectors';
import type { RefusedMonitoring } from '../../redux/slices/locationTasksSlice';
import { addLocationTask, editLocationTask } from '../../redux/thunks/locationTaskThunks';
import { canSaveDraft } from './draftValidation';
import { MiniMap } from './MiniMap';
import { MonitoringField } from './MonitoringField';
import { MoreOptions } from './MoreOptions';
import { RadiusSlider } from './RadiusSlider';
import { TextFields } from './TextFields';
import { useDeletion } from './useDeletion';
import { useLocationTaskDraft } from './useLocationTaskDraft';

export function LocationTaskEditScreen({
  navigation,
  route: { params },
}: RootScreenProps<'LocationTaskEdit'>): ReactNode {
  const dispatch = useAppDispatch();
  const { deviceInfo } = useDependencies();
  const existing = 'locationTask' in params ? params.locationTask : undefined;
  const { draft, changes, isDirty, isNameLoading, updateDraft, movePin } =
    useLocationTaskDraft(params);
  const deletion = useDeletion(existing);
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [isMapAvailable] = useState(() => deviceInfo.getMapAvailability() === 'available');
  // Read once, because Save changes the count while the editor is still on screen.
  const [otherMonitoredCount] = useState(
    useAppSelector(selectMonitoredCount) - (existing?.monitoring ? 1 : 0),
  );

  async function addAndSelect(): Promise<RefusedMonitoring | null> {
    const { locationTaskId, refused } = await dispatch(addLocationTask(draft));
    // Parameters instead of navigation, because Permissions may open before Map is shown.
    const [tabsRoute] = navigation.getState().routes;
    navigation.dispatch({
      ...CommonActions.setParams({ screen: 'Map', params: { locationTaskId } }),
      source: tabsRoute.key,
    });
    return refused;
  }

  async function saveDraft(): Promise<NavigationAction | void> {
    const refused = await (existing
      ? dispatch(editLocationTask(existing.id, changes))
      : addAndSelect());
    if (refused && isPermissionRefusal(refused.refusal)) {
      return StackActions.replace('Permissions');
    }
  }

  return (
    <EditorLayout
      title="Place reminder"
      isDirty={isDirty}
      canSave={canSaveDraft(draft)}
      onSave={saveDraft}
      deletion={deletion}
      scrollRef={scrollRef}
    >
      <Card>
        {isMapAvailable ? (
          <MiniMap
            circle={draft}
            isFilled={draft.monitoring && otherMonitoredCount < MAX_MONITORED_COUNT}
            onMovePin={movePin}
          />
        ) : (
          <>
            <CardRow
              icon={MapPin}
              tone="primary"
              title="Position"
              subtitle={formatCoordinates(draft)}
            />
            <Separator />
          </>
        )}
        <RadiusSlider radiusM={draft.radiusM} onChange={radiusM => updateDraft({ radiusM })} />
      </Card>
      <TextFields draft={draft} isNameLoading={isNameLoading} onChange={updateDraft} />
      <MonitoringField
        isRequested={draft.monitoring}
        otherMonitoredCount={otherMonitoredCount}
        onChange={monitoring => updateDraft({ monitoring })}
      />
      <MoreOptions
        draft={draft}
        onChange={updateDraft}
        onExpand={y => scrollRef.current?.scrollTo({ y, animated: !isMotionReduced })}
      />
    </EditorLayout>
  );
}

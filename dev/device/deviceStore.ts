import { create } from 'zustand';
import { persist, subscribeWithSelector } from 'zustand/middleware';
import { buildConditions } from '../../test/factories';
import { FRESH_INSTALL_CONDITIONS } from '../../test/fakes/FakePermissionService';
import { HOME_POINT } from '../sampleData/samplePlaces';
import { DEVICE_STORAGE_KEY, type DeviceState, type Fault } from './deviceState';

const FRESH_INSTALL_STATE: DeviceState = {
  phoneSize: 'regular',
  platform: 'android',
  mapAvailability: 'available',
  isOnline: true,
  position: HOME_POINT,
  clockOffsetMs: 0,
  conditions: buildConditions(FRESH_INSTALL_CONDITIONS),
  denialCounts: {},
  faults: {},
  displayedNotifications: [],
  scheduledNotifications: [],
  pendingData: null,
};

export const useDeviceStore = create<DeviceState>()(
  subscribeWithSelector(persist(() => FRESH_INSTALL_STATE, { name: DEVICE_STORAGE_KEY })),
);

export async function waitUntilCleared(fault: Fault): Promise<void> {
  if (!useDeviceStore.getState().faults[fault]) {
    return;
  }
  await new Promise<void>(resolve => {
    const unsubscribe = useDeviceStore.subscribe(
      state => state.faults[fault],
      () => {
        unsubscribe();
        resolve();
      },
    );
  });
}

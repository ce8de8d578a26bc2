import type { ReactNode } from 'react';
import { PHONE_SIZE_LABELS } from '../device/deviceState';
import { useDeviceStore } from '../device/deviceStore';
import { restartApp } from '../device/lifecycle';
import { CheckboxField, PanelSection, SelectField } from './controls';

const PLATFORM_LABELS = { android: 'Android', ios: 'iOS' };
const MAP_AVAILABILITY_LABELS = {
  available: 'Available',
  'no-api-key': 'No API key',
  'no-play-services': 'No Play services',
};

/** A value that cannot change while a real app runs restarts this one. */
export function PhoneSection(): ReactNode {
  const device = useDeviceStore();
  return (
    <PanelSection title="Phone">
      <CheckboxField
        label="Online"
        value={device.isOnline}
        onChange={isOnline => useDeviceStore.setState({ isOnline })}
      />
      <SelectField
        label="Map"
        value={device.mapAvailability}
        optionLabels={MAP_AVAILABILITY_LABELS}
        onChange={mapAvailability => restartApp({ mapAvailability })}
      />
      <SelectField
        label="Platform"
        value={device.platform}
        optionLabels={PLATFORM_LABELS}
        onChange={platform => restartApp({ platform })}
      />
      <SelectField
        label="Size"
        value={device.phoneSize}
        optionLabels={PHONE_SIZE_LABELS}
        onChange={phoneSize => restartApp({ phoneSize })}
      />
    </PanelSection>
  );
}

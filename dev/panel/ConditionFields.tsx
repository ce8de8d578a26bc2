import type { ReactNode } from 'react';
import type { AlertConditions } from '../../src/domain/alertConditions';
import { CONDITION_LABELS } from '../device/deviceState';
import { useDeviceStore } from '../device/deviceStore';
import { setConditions } from '../device/permissions';
import { CheckboxField, SelectField } from './controls';

const OPTION_LABELS: Record<string, Record<string, string>> = {
  locationAccess: { none: 'None', whileInUse: 'While in use', always: 'Always' },
  alertChannel: { audible: 'With sound', silent: 'Silent', blocked: 'Blocked' },
};

export function ConditionFields(): ReactNode {
  const conditions = useDeviceStore(state => state.conditions);

  return Object.entries(CONDITION_LABELS).map(([name, label]) => {
    const value = conditions[name as keyof AlertConditions];
    const setValue = (newValue: string | boolean): void => setConditions({ [name]: newValue });
    return typeof value === 'boolean' ? (
      <CheckboxField key={name} label={label} value={value} onChange={setValue} />
    ) : (
      <SelectField<string>
        key={name}
        label={label}
        value={value}
        optionLabels={OPTION_LABELS[name]}
        onChange={setValue}
      />
    );
  });
}

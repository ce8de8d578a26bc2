import type { ReactNode } from 'react';
import { buildConditions } from '../../test/factories';
import { corruptDatabase, raiseDatabaseVersion } from '../device/database';
import { FAULT_LABELS, type Fault } from '../device/deviceState';
import { useDeviceStore } from '../device/deviceStore';
import { setConditions } from '../device/permissions';
import { Widget } from '../widget/Widget';
import { AppSection } from './AppSection';
import { ClockSection } from './ClockSection';
import { ConditionFields } from './ConditionFields';
import { ButtonRow, CheckboxField, PanelSection } from './controls';
import { PhoneSection } from './PhoneSection';
import { PositionSection } from './PositionSection';

export function Panel(): ReactNode {
  const faults = useDeviceStore(state => state.faults);
  return (
    <>
      <header>
        <h1>Phone simulator</h1>
        <p>These controls simulate the phone. They are not part of Waylist.</p>
      </header>
      <AppSection />
      <PositionSection />
      <ClockSection />
      <PanelSection title="Permissions">
        <ConditionFields />
        <ButtonRow actions={{ 'Allow everything': () => setConditions(buildConditions()) }} />
      </PanelSection>
      <PhoneSection />
      <PanelSection title="Widget">
        <div className="wallpaper">
          <Widget size="4×2" />
        </div>
      </PanelSection>
      <PanelSection title="Faults">
        {Object.entries(FAULT_LABELS).map(([fault, label]) => (
          <CheckboxField
            key={fault}
            label={label}
            value={faults[fault as Fault] === true}
            onChange={isActive =>
              useDeviceStore.setState({ faults: { ...faults, [fault]: isActive } })
            }
          />
        ))}
        <ButtonRow
          actions={{
            'Corrupt the database': corruptDatabase,
            'Raise the database version': raiseDatabaseVersion,
          }}
        />
      </PanelSection>
    </>
  );
}

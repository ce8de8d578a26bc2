import type { ReactNode } from 'react';
import { buildConditions } from '../../test/factories';
import { dependencies } from '../dependencies';
import { enterForeground, leaveApp, openLink, reinstallApp, restartApp } from '../device/lifecycle';
import type { DataSource } from '../sampleData/DataSet';
import { ButtonRow, PanelSection } from './controls';

const PUSH_MESSAGE = { id: 'test', title: 'Test message', body: 'Sent from the preview’s panel.' };

function installData(pendingData: DataSource): Promise<void> {
  return reinstallApp({ pendingData, conditions: buildConditions() });
}

export function AppSection(): ReactNode {
  return (
    <PanelSection title="App">
      <ButtonRow
        actions={{
          'Load sample data': () => installData('sample'),
          'Fresh install': reinstallApp,
          'Load 10,000 tasks and 200 places': () => installData('large'),
          Restart: restartApp,
          'Home screen': () => leaveApp('home'),
          'Return to the app': enterForeground,
          'Send a push message': () => dependencies.pushService.deliverMessage(PUSH_MESSAGE),
        }}
      />
      <form className="button-row" action={form => openLink(String(form.get('url')))}>
        <input
          className="input"
          name="url"
          aria-label="Link"
          defaultValue="geo:37.7648,-122.4499"
          required
        />
        <button className="button">Open link</button>
      </form>
    </PanelSection>
  );
}

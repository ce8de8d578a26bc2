import { createRoot } from 'react-dom/client';
import { Provider } from 'react-redux';
import { App } from '../src/App';
import { createAppStore } from '../src/redux/store';
import { startBackgroundHandlers } from '../src/redux/thunks/lifecycleThunks';
import { mapAccessibilityFocusToDocument } from './accessibilityFocus';
import { mapEscapeToBackButton } from './backButton';
import { dependencies } from './dependencies';
import { useDeviceStore } from './device/deviceStore';
import { Panel } from './panel/Panel';
import { insertPendingData } from './sampleData/insertPendingData';
import { SystemOverlay } from './system/SystemOverlay';
import { preventScrollingAfterHold } from './touchScrolling';

// This script runs in the frame of index.html that is the phone's screen.
const pageDocument = window.parent.document;
const { phoneSize } = useDeviceStore.getState();
pageDocument.body.dataset.phoneSize = phoneSize;
document.body.dataset.phoneSize = phoneSize;
preventScrollingAfterHold();
mapEscapeToBackButton();
mapAccessibilityFocusToDocument();

await insertPendingData(dependencies);

const store = createAppStore(dependencies);
store.dispatch(startBackgroundHandlers());

createRoot(document.getElementById('app')!).render(
  <App store={store} dependencies={dependencies} />,
);
createRoot(document.getElementById('system')!).render(
  <Provider store={store}>
    <SystemOverlay />
  </Provider>,
);
createRoot(pageDocument.getElementById('panel')!).render(
  <Provider store={store}>
    <Panel />
  </Provider>,
);

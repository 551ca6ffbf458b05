import { createRoot } from 'react-dom/client';
import { DeviceControls } from './DeviceControls';
import { LatestCodes, TestLogins } from './ServerPanels';

createRoot(document.getElementById('controls')!).render(
  <>
    <header>
      <h1>Carchi preview</h1>
      <p>
        The app runs against your dev server. These controls stand in for the
        inbox and the phone.
      </p>
    </header>
    <LatestCodes />
    <TestLogins />
    <DeviceControls />
  </>,
);

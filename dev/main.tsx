import { createRoot } from 'react-dom/client';
import App from '../App';
import { fakeDeviceAdapters } from './fakes';

// A phone bundles its fonts; load them all now so that they also render offline.
document.fonts.forEach(font => font.load().catch(() => undefined));

createRoot(document.getElementById('root')!).render(
  <App
    deviceAdapters={fakeDeviceAdapters}
    apiBaseUrl={`${location.origin}/api`}
  />,
);

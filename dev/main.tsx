import { createRoot } from 'react-dom/client';
import App from '../App';
import { fakeDeviceAdapters } from './fakes';

createRoot(document.getElementById('root')!).render(
  <App
    deviceAdapters={fakeDeviceAdapters}
    apiBaseUrl={`${location.origin}/api`}
  />,
);

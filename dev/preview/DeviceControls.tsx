import { useEffect, useState } from 'react';
import type {
  PermissionName,
  PermissionState,
} from '../../src/services/device/types';
import {
  readDeviceState,
  updateDeviceState,
  type DeviceState,
} from '../fakes/deviceState';

const PERMISSION_LABELS: Record<PermissionName, string> = {
  photoLibrary: 'Photo library',
  camera: 'Camera',
  phone: 'Phone',
  contacts: 'Contacts',
  microphone: 'Microphone',
  location: 'Location',
};

function useDeviceState() {
  const [deviceState, setDeviceState] = useState(readDeviceState);
  // The app's frame writes the same localStorage key when it is granted a permission.
  useEffect(() => {
    const reloadState = () => setDeviceState(readDeviceState());
    addEventListener('storage', reloadState);
    return () => removeEventListener('storage', reloadState);
  }, []);

  function changeDeviceState(changes: Partial<DeviceState>) {
    updateDeviceState(changes);
    setDeviceState(readDeviceState());
  }
  return [deviceState, changeDeviceState] as const;
}

function Switch({
  label,
  isOn,
  onChange,
}: {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}) {
  return (
    <label className="row">
      <span>{label}</span>
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

export function DeviceControls() {
  const [{ permissions, isMapAvailable, transcript }, changeDeviceState] =
    useDeviceState();

  function changePermission(name: PermissionName, state: PermissionState) {
    changeDeviceState({ permissions: { ...permissions, [name]: state } });
  }

  return (
    <>
      <section aria-label="Permissions">
        <h2>Permissions</h2>
        {(Object.keys(PERMISSION_LABELS) as PermissionName[]).map(name => (
          <Switch
            key={name}
            label={PERMISSION_LABELS[name]}
            isOn={permissions[name] !== 'blocked'}
            onChange={isOn =>
              changePermission(name, isOn ? 'granted' : 'blocked')
            }
          />
        ))}
      </section>
      <section aria-label="Device">
        <h2>Device</h2>
        <Switch
          label="Map loads"
          isOn={isMapAvailable}
          onChange={isOn => changeDeviceState({ isMapAvailable: isOn })}
        />
        <label className="row">
          <span>Voice search hears</span>
          <input
            value={transcript}
            onChange={event =>
              changeDeviceState({ transcript: event.target.value })
            }
          />
        </label>
      </section>
    </>
  );
}

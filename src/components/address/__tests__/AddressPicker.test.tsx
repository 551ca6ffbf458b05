import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderApp } from '../../../../test/renderApp';
import { AddressPicker } from '../AddressPicker';
import {
  EMPTY_ADDRESS,
  getAddressErrorKey,
  toAddressInput,
} from '../addressValue';

function createDistrict(code, name, lat, lng) {
  const localize = text => ({ en: text, ko: text });
  return {
    code,
    name: localize(name),
    province: localize('Seoul'),
    fullName: localize(`${name}, Seoul`),
    lat,
    lng,
  };
}

const GANGNAM = createDistrict('11680', 'Gangnam-gu', 37.49, 127.06);
const SEOCHO = createDistrict('11650', 'Seocho-gu', 37.47, 127.03);
const MAPO = createDistrict('11440', 'Mapo-gu', 37.56, 126.91);
const POSITION = { lat: 37.5, lng: 127.05 };

const flushUpdates = () => act(() => jest.advanceTimersByTimeAsync(100));

async function renderPicker({
  adapters,
  responses,
  initialValue = EMPTY_ADDRESS,
} = {}) {
  const state = {};
  function Form() {
    const [value, setValue] = useState(initialValue);
    state.value = value;
    return <AddressPicker value={value} onChange={setValue} hasMap />;
  }
  function MapView(props) {
    state.map = props;
    return null;
  }
  await renderApp({
    element: <Form />,
    adapters: {
      MapView,
      location: { getCurrentPosition: async () => POSITION },
      ...adapters,
    },
    responses: {
      'GET /districts/nearby': { districts: [GANGNAM, SEOCHO] },
      'GET /districts': { districts: [MAPO] },
      ...responses,
    },
  });
  await flushUpdates();
  return state;
}

/** A location adapter whose fix arrives after five seconds. */
const slowLocation = {
  getCurrentPosition: () =>
    new Promise(resolve => setTimeout(() => resolve(POSITION), 5000)),
};

async function selectMapo() {
  fireEvent.press(screen.getByRole('button', { name: /^District/ }));
  fireEvent.changeText(screen.getByLabelText('Search for a district'), 'mapo');
  await flushUpdates();
  fireEvent.press(screen.getByRole('radio', { name: /Mapo-gu/ }));
}

it('prefills the district and the pin from the device position', async () => {
  const state = await renderPicker();
  expect(state.value).toMatchObject({ district: GANGNAM, pin: POSITION });
});

it('does not prefill over an existing address', async () => {
  const state = await renderPicker({
    initialValue: { ...EMPTY_ADDRESS, district: MAPO },
  });
  expect(state.value.district).toBe(MAPO);
});

it('shows the city centre without a district when location is refused', async () => {
  const state = await renderPicker({
    adapters: { permissions: { requestPermission: async () => 'blocked' } },
  });
  expect(state.map.markers).toMatchObject([{ lat: 37.5663, lng: 126.9779 }]);
  expect(state.value).toEqual(EMPTY_ADDRESS);
});

it('explains a position outside Korea', async () => {
  await renderPicker({
    responses: { 'GET /districts/nearby': { districts: [] } },
  });
  expect(screen.getByText(/no Korean district/)).toBeOnTheScreen();
});

it('explains a failed lookup', async () => {
  await renderPicker({ responses: { 'GET /districts/nearby': undefined } });
  expect(screen.getByText(/could not look up/)).toBeOnTheScreen();
});

it('keeps the street detail typed before the position arrives', async () => {
  const state = await renderPicker({ adapters: { location: slowLocation } });
  fireEvent.changeText(screen.getByLabelText('Street and building'), 'Tower B');
  await act(() => jest.advanceTimersByTimeAsync(6000));
  expect(state.value).toMatchObject({ district: GANGNAM, detail: 'Tower B' });
});

it('keeps a district selected before the position arrives', async () => {
  const state = await renderPicker({ adapters: { location: slowLocation } });
  await selectMapo();
  await act(() => jest.advanceTimersByTimeAsync(6000));
  expect(state.value.district).toEqual(MAPO);
});

it('moves the pin to a tapped position', async () => {
  const state = await renderPicker();
  await act(async () => {
    state.map.onPress({ lat: 37.51, lng: 127.04 });
  });
  await flushUpdates();
  expect(state.value.pin).toEqual({ lat: 37.51, lng: 127.04 });
});

it('keeps the pin when the district is corrected to a nearby one', async () => {
  const state = await renderPicker();
  fireEvent.press(screen.getByRole('button', { name: /^District/ }));
  fireEvent.press(screen.getByRole('radio', { name: /Seocho-gu/ }));
  expect(state.value).toMatchObject({ district: SEOCHO, pin: POSITION });
});

it('selects a district by search when the map is unavailable', async () => {
  const state = await renderPicker();
  act(() => state.map.onUnavailable());
  await selectMapo();
  expect(state.value).toMatchObject({
    district: MAPO,
    pin: { lat: MAPO.lat, lng: MAPO.lng },
  });
});

it.each([
  ['address.errors.district', { district: null, detail: 'Tower B' }],
  ['address.errors.detail', { district: MAPO, detail: '  ' }],
  ['address.errors.detailTooLong', { district: MAPO, detail: 'a'.repeat(121) }],
])('reports %s', (expectedKey, value) => {
  expect(getAddressErrorKey(value)).toBe(expectedKey);
});

it('converts a complete value to the request body', () => {
  expect(
    toAddressInput({ district: GANGNAM, pin: POSITION, detail: ' Tower B ' }),
  ).toEqual({ districtCode: '11680', ...POSITION, detail: 'Tower B' });
});

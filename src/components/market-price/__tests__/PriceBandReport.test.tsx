import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderApp } from '../../../../test/renderApp';
import { PriceBandReport } from '../PriceBandReport';

const MARKET_PRICE = {
  points: [0, 1, 2].map(index => {
    const typicalKrw = (30 - index) * 1_000_000;
    return {
      mileageKm: index * 5000,
      lowKrw: typicalKrw - 4_000_000,
      estimateLowKrw: typicalKrw - 1_000_000,
      typicalKrw,
      estimateHighKrw: typicalKrw + 1_000_000,
      highKrw: typicalKrw + 4_000_000,
    };
  }),
  defaultMileageKm: 5000,
  sampleCount: 40,
  dataMonth: '2026-03',
};

function Report({ initialMileageKm }) {
  const [mileageKm, setMileageKm] = useState(initialMileageKm);
  return (
    <PriceBandReport
      marketPrice={MARKET_PRICE}
      mileageKm={mileageKm}
      onChangeMileage={setMileageKm}
    />
  );
}

function adjustChart(actionName) {
  fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

function expectReading(text) {
  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text });
}

it("reads the next mileage on a screen reader's increment", async () => {
  await renderApp({ element: <Report /> });

  adjustChart('increment');

  expectReading(
    '10,000 km: typically ₩28,000,000, from ₩24,000,000 to ₩32,000,000',
  );
});

it('stays at 0 km on a decrement', async () => {
  await renderApp({ element: <Report initialMileageKm={0} /> });

  adjustChart('decrement');

  expectReading(/^0 km/);
});

it('steps down with the button', async () => {
  await renderApp({ element: <Report /> });

  fireEvent.press(screen.getByRole('button', { name: 'Less mileage' }));

  expectReading(/^0 km/);
});

it('reads the last point for a mileage beyond the axis', async () => {
  await renderApp({ element: <Report initialMileageKm={250_000} /> });

  expectReading(/^10,000 km/);
});

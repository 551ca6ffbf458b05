import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createI18n } from '../../../locales';
import { PriceBandReport } from '../PriceBandReport';

const i18n = createI18n('en');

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
    <I18nextProvider i18n={i18n}>
      <GestureHandlerRootView>
        <PriceBandReport
          marketPrice={MARKET_PRICE}
          mileageKm={mileageKm}
          onChangeMileage={setMileageKm}
        />
      </GestureHandlerRootView>
    </I18nextProvider>
  );
}

function adjustChart(actionName) {
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

function expectReading(text) {
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text });
}

it("reads the next mileage on a screen reader's increment", () => {
  render(<Report />);

  adjustChart('increment');

  expectReading(
    '10,000 km: typically ₩28,000,000, from ₩24,000,000 to ₩32,000,000',
  );
});

it('stays at 0 km on a decrement', () => {
  render(<Report initialMileageKm={0} />);

  adjustChart('decrement');

  expectReading(/^0 km/);
});

it('steps down with the button', () => {
  render(<Report />);

  fireEvent.press(screen.getByRole('button', { name: 'Less mileage' }));

  expectReading(/^0 km/);
});

it('reads the last point for a mileage beyond the axis', () => {
  render(<Report initialMileageKm={250_000} />);

  expectReading(/^10,000 km/);
});

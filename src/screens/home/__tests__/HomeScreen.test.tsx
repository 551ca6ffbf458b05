import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../test/renderApp';

it('offers selling to a guest', async () => {
  await renderApp();
  expect(
    await screen.findByRole('button', { name: /Sell my car/ }),
  ).toBeOnTheScreen();
});

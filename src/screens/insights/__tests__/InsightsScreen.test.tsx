import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { responses } from '../../../../test/fixtures/responses';
import { renderApp, settleRequests } from '../../../../test/renderApp';

it('reloads the trends on pull to refresh', async () => {
  const getTrends = jest.fn(() => ({ status: 500 }));
  await renderApp({
    route: { name: 'Tabs', params: { screen: 'Insights' } },
    responses: { ...responses, 'GET /insights/trends': getTrends },
  });
  await settleRequests();
  getTrends.mockClear();

  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
  await settleRequests();

  expect(getTrends).toHaveBeenCalledTimes(1);
});

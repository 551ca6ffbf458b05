import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList, View } from 'react-native';
import { createListingSummary } from '../../../../test/listings';
import { renderApp } from '../../../../test/renderApp';

// Virtualization does not depend on a row's content, and rendering 1,000 real rows takes minutes.
jest.mock('../../../components/listings/ListingRow', () => {
  const { Text } = require('react-native');
  return {
    ListingRow: ({ listing }) => <Text testID="row">{listing.id}</Text>,
  };
});

const LISTING_COUNT = 1000;
const PAGE_SIZE = 20;
const ROW_HEIGHT = 150;
const VIEWPORT = { width: 390, height: 700 };

function getListingPage({ params }) {
  const start = Number(params.cursor ?? 0);
  const end = start + PAGE_SIZE;
  const items = Array.from({ length: PAGE_SIZE }, (_, index) =>
    createListingSummary(start + index),
  );
  const nextCursor = end < LISTING_COUNT ? String(end) : null;
  return { data: { items, nextCursor } };
}

/** Jest computes no layout, so this reports each mounted cell's position and then the scroll offset. */
async function scrollToRow(rowIndex) {
  const list = screen.UNSAFE_getByType(FlatList);
  const cells = list.findAll(node => node.props.cellKey && node.props.item);
  const scrollView = list.findByType('RCTScrollView');
  const height = list.props.data.length * ROW_HEIGHT;
  await act(async () => {
    for (const cell of cells) {
      const y = cell.props.index * ROW_HEIGHT;
      fireEvent(cell.findByType(View), 'layout', {
        nativeEvent: { layout: { x: 0, y, width: 390, height: ROW_HEIGHT } },
      });
    }
    fireEvent(scrollView, 'layout', { nativeEvent: { layout: VIEWPORT } });
    fireEvent(scrollView, 'contentSizeChange', VIEWPORT.width, height);
    fireEvent.scroll(scrollView, {
      nativeEvent: {
        contentOffset: {
          x: 0,
          y: Math.min(rowIndex * ROW_HEIGHT, height - VIEWPORT.height),
        },
        contentSize: { width: VIEWPORT.width, height },
        layoutMeasurement: VIEWPORT,
      },
    });
  });
  await act(() => jest.advanceTimersByTimeAsync(100));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

it('keeps at most 60 rows mounted while 1,000 cars scroll past', async () => {
  await renderApp({
    route: { name: 'Tabs', state: { routes: [{ name: 'Buy' }] } },
    responses: { 'GET /listings': getListingPage },
  });
  await act(() => jest.advanceTimersByTimeAsync(100));

  const mountedRowCounts = [];
  while (!screen.queryByText(`listing-${LISTING_COUNT - 1}`)) {
    await scrollToRow(mountedRowCounts.length * PAGE_SIZE);
    mountedRowCounts.push(screen.getAllByTestId('row').length);
    expect(mountedRowCounts.length).toBeLessThan(150);
  }

  expect(Math.max(...mountedRowCounts)).toBeLessThanOrEqual(60);
});

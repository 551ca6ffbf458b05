import { act, screen } from '@testing-library/react-native';
import { FlatList, View } from 'react-native';
import { createListingSummary } from '../../../../test/listings';
import { renderApp } from '../../../../test/renderApp';

// Virtualization does not depend on a row's content, and rendering 1,000 real rows takes minutes.
jest.mock('../../../components/listings/ListingRow', () => ({
  ListingRow: () => null,
}));

const LISTING_COUNT = 1000;
const PAGE_SIZE = 100;
const ROWS_PER_SCROLL = 25;
const ROW_HEIGHT = 150;
const VIEWPORT = { width: 390, height: 700 };

const advanceTime = () => act(() => jest.advanceTimersByTimeAsync(100));

function getListingPage({ params }) {
  const start = Number(params.cursor ?? 0);
  const end = start + PAGE_SIZE;
  const items = Array.from({ length: PAGE_SIZE }, (_, index) =>
    createListingSummary(start + index),
  );
  const nextCursor = end < LISTING_COUNT ? String(end) : null;
  return { data: { items, nextCursor } };
}

function findMountedCells(list) {
  return list.findAll(node => node.props.cellKey && node.props.item, {
    deep: false,
  });
}

/** Jest computes no layout, so this reports the position of each of `cells` and then the scroll offset. */
async function scrollToRow(list, cells, rowIndex) {
  const { onLayout, onContentSizeChange, onScroll } =
    list.findByType('RCTScrollView').props;
  const { width } = VIEWPORT;
  const height = list.props.data.length * ROW_HEIGHT;
  const offset = Math.min(rowIndex * ROW_HEIGHT, height - VIEWPORT.height);
  act(() => {
    for (const cell of cells) {
      const y = cell.props.index * ROW_HEIGHT;
      cell.findByType(View).props.onLayout({
        nativeEvent: { layout: { x: 0, y, width, height: ROW_HEIGHT } },
      });
    }
    onLayout({ nativeEvent: { layout: VIEWPORT } });
    onContentSizeChange(width, height);
    onScroll({
      nativeEvent: {
        contentOffset: { x: 0, y: offset },
        contentSize: { width, height },
        layoutMeasurement: VIEWPORT,
      },
    });
  });
  await advanceTime();
  await advanceTime();
}

it('keeps at most 60 rows mounted while 1,000 cars scroll past', async () => {
  await renderApp({
    route: { name: 'Tabs', state: { routes: [{ name: 'Buy' }] } },
    responses: { 'GET /listings': getListingPage },
  });
  await advanceTime();
  const list = screen.UNSAFE_getByType(FlatList);

  const mountedRowCounts = [];
  let cells = findMountedCells(list);
  while (!cells.some(cell => cell.props.index === LISTING_COUNT - 1)) {
    await scrollToRow(list, cells, mountedRowCounts.length * ROWS_PER_SCROLL);
    cells = findMountedCells(list);
    mountedRowCounts.push(cells.length);
    expect(mountedRowCounts.length).toBeLessThan(150);
  }

  expect(Math.max(...mountedRowCounts)).toBeLessThanOrEqual(60);
});

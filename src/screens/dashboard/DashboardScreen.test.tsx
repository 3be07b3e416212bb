import { act, screen } from '@testing-library/react-native';

import { ItemTile } from '@/components/shared/ItemTile';

import { buildItem } from '../../../test/builders';
import { renderScreen } from '../../../test/renderScreen';
import { startSignedInApp } from '../../../test/testApp';
import { DashboardScreen } from './DashboardScreen';

// Each render of a card renders one tile, so the mock's calls count card renders.
jest.mock('@/components/shared/ItemTile', () => ({ ItemTile: jest.fn(() => null) }));

const ITEMS = Array.from({ length: 500 }, (_, index) =>
  buildItem({ id: `item-${index}`, name: `Bag ${index}` }),
);

async function renderDashboard() {
  const app = await startSignedInApp({ items: ITEMS });
  renderScreen(app, DashboardScreen);
  await screen.findByText('500 items');
  return app;
}

test('a list of 500 items mounts only the first cards', async () => {
  await renderDashboard();

  expect(screen.getAllByText(/^Bag \d+$/).length).toBeLessThan(30);
});

test('editing one item renders only its card again', async () => {
  const app = await renderDashboard();
  ItemTile.mockClear();

  await act(() => app.actions.updateItem('item-1', { name: 'Renamed' }));

  const renderedItemIds = new Set(ItemTile.mock.calls.map(([{ item }]) => item.id));
  expect([...renderedItemIds]).toEqual(['item-1']);
});

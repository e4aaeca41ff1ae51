import { configureStore } from '@reduxjs/toolkit';
import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Provider } from 'react-redux';
import { AssetRow } from '../../src/screens/discover/AssetRow.js';
import { quotesReceived, quotesSlice } from '../../src/store/quotesSlice.js';

const ASSETS = [
  { symbol: 'AAPL', name: 'Apple', class: 'stock' },
  { symbol: 'KO', name: 'Coca-Cola', class: 'stock' },
];

function createQuote(symbol, price) {
  return { symbol, price, previousClose: '10', changePct: 0, asOf: '2027-01-07T15:00:00.000Z' };
}

test('a price tick renders only the row whose quote changed', () => {
  const store = configureStore({ reducer: { quotes: quotesSlice.reducer } });
  store.dispatch(quotesReceived([createQuote('AAPL', '10'), createQuote('KO', '10')]));
  const handleRender = jest.fn();
  render(
    <Provider store={store}>
      {ASSETS.map((asset) => (
        <Profiler key={asset.symbol} id={asset.symbol} onRender={handleRender}>
          <AssetRow asset={asset} />
        </Profiler>
      ))}
    </Provider>,
  );
  handleRender.mockClear();

  act(() => store.dispatch(quotesReceived([createQuote('AAPL', '11'), createQuote('KO', '10')])));
  expect(screen.getByText('$11.00')).toBeOnTheScreen();
  expect(handleRender.mock.calls.map(([symbol]) => symbol)).toEqual(['AAPL']);
});

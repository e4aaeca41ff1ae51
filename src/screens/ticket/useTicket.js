import { useForm, useWatch } from 'react-hook-form';
import { checkMarketConditions } from '../../../domain/orderPreview.js';
import { evaluateTicket, getDefaultLimitPrice } from '../../../domain/ticket.js';
import { useAccounts } from '../../hooks/useAccounts.js';
import { useQuote } from '../../hooks/useQuote.js';
import { useGetHoldingsQuery } from '../../store/api/accountsApi.js';
import { useTicketMarket } from './useTicketMarket.js';

/** The chosen account, unless the ticket is a sale and only another account holds the asset. */
function useDefaultAccountId(symbol, side) {
  const { selectedAccount } = useAccounts();
  const { data: holdings } = useGetHoldingsQuery();
  const holderIds = holdings
    .filter((holding) => holding.symbol === symbol)
    .map(({ accountId }) => accountId);
  if (side === 'buy' || holderIds.includes(selectedAccount.id)) return selectedAccount.id;
  return holderIds[0] ?? selectedAccount.id;
}

/** The ticket's form, checked against live cash and prices on every change. */
export function useTicket({ asset, side, initialValues }) {
  const quote = useQuote(asset.symbol);
  const { control, setValue } = useForm({
    defaultValues: {
      accountId: useDefaultAccountId(asset.symbol, side),
      side,
      type: 'market',
      limitPrice: '',
      sizeUnit: side === 'buy' && asset.fractional ? 'dollars' : 'units',
      size: '',
      timeInForce: 'gtc',
      ...initialValues,
    },
  });
  const values = useWatch({ control });
  const market = useTicketMarket(asset, values.accountId);

  function changeValues(changes) {
    for (const [name, value] of Object.entries(changes)) setValue(name, value);
  }

  function changeOrderType(type) {
    changeValues({ type, limitPrice: values.limitPrice || getDefaultLimitPrice(asset, quote) });
  }

  return {
    ...evaluateTicket(values, market),
    // Shown before an amount is typed, so that nobody fills in a ticket that cannot be placed.
    marketRefusal: values.type === 'market' ? checkMarketConditions(market) : null,
    control,
    values,
    market,
    changeValues,
    changeOrderType,
  };
}

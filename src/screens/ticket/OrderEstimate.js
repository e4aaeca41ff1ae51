import { formatUnits, isToken } from '../../../domain/assets.js';
import { Decimal } from '../../../domain/decimal.js';
import { formatCents, formatQuantity } from '../../../domain/formatNumber.js';
import { DetailRow } from '../../components/DetailRow.js';
import { Card, Divider } from '../../components/Layout.js';
import { useBalanceFormat } from '../../hooks/useBalanceFormat.js';
import { useOpenCash } from '../../hooks/useOpenCash.js';

const EMPTY_TERMS = { estimatedQuantity: '0', estimatedCents: 0, reservedCents: 0 };

function SellableRows({ market: { asset, holding, sellableQuantity } }) {
  const { maskText } = useBalanceFormat();
  const quantityOnSale = Decimal(holding?.quantity ?? 0).minus(sellableQuantity);
  return (
    <>
      <DetailRow label="Available to sell" value={maskText(formatUnits(sellableQuantity, asset))} />
      {quantityOnSale.gt(0) && (
        <DetailRow
          label="Held for open sells"
          value={maskText(formatUnits(quantityOnSale, asset))}
        />
      )}
    </>
  );
}

/** What an order does to available cash, line by line. */
export function OrderEstimate({ side, terms, market }) {
  const openCash = useOpenCash();
  const { formatBalance } = useBalanceFormat();
  const { asset, account } = market;
  const { estimatedQuantity, estimatedCents, reservedCents } = terms ?? EMPTY_TERMS;
  const isBuy = side === 'buy';
  const cashChangeCents = isBuy ? -reservedCents : estimatedCents;
  const cashAfterCents = account.cashAvailableCents + cashChangeCents;

  return (
    <Card gap={6}>
      {!isBuy && <SellableRows market={market} />}
      <DetailRow
        label={`Estimated ${isToken(asset) ? 'coins' : 'shares'}`}
        value={formatQuantity(estimatedQuantity)}
      />
      <DetailRow
        label="Cash available now"
        value={formatBalance(account.cashAvailableCents)}
        onPress={() => openCash(account.id)}
      />
      <DetailRow
        label={isBuy ? 'Held for this order' : 'Estimated proceeds'}
        value={formatCents(cashChangeCents, { signed: true })}
      />
      <Divider />
      {cashAfterCents < 0 ? (
        <DetailRow
          label="You are short by"
          value={formatBalance(-cashAfterCents)}
          valueColor="loss"
          isTotal
        />
      ) : (
        <DetailRow
          label={isBuy ? 'Cash available after' : 'Cash available once sold'}
          value={formatBalance(cashAfterCents)}
          isTotal
        />
      )}
    </Card>
  );
}

import { formatAssetLabel, formatUnits } from '../../../domain/assets.js';
import { Decimal } from '../../../domain/decimal.js';
import { formatApproximatePrice } from '../../../domain/formatNumber.js';
import { formatDate } from '../../../domain/formatTime.js';
import { Button } from '../../components/Button.js';
import { DetailRow } from '../../components/DetailRow.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Card, Column, Divider, Row } from '../../components/Layout.js';
import { ListRow } from '../../components/ListRow.js';
import { QueryList } from '../../components/QueryList.js';
import { QueryView } from '../../components/QueryView.js';
import { Screen } from '../../components/Screen.js';
import { Section } from '../../components/Section.js';
import { Text } from '../../components/Text.js';
import { getChangeColor } from '../../components/tones.js';
import { useAccounts } from '../../hooks/useAccounts.js';
import { useAssetQuery } from '../../hooks/useAssetQuery.js';
import { useBalanceFormat } from '../../hooks/useBalanceFormat.js';
import { useHoldingValue } from '../../hooks/useHoldingValue.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { ROUTES } from '../../navigation/routes.js';
import { useGetLotsQuery, useGetPositionQuery } from '../../store/api/accountsApi.js';
import { PositionFigures } from './PositionFigures.js';

function LotRow({ lot, asset }) {
  const { formatBalance, maskText } = useBalanceFormat();
  const { gainCents } = useHoldingValue({
    symbol: asset.symbol,
    quantityInQuoteUnits: lot.quantityInQuoteUnits,
    costBasisCents: lot.costCents,
    valueCents: lot.costCents,
  });
  return (
    <ListRow
      title={maskText(formatUnits(lot.quantity, asset))}
      subtitle={`${formatDate(lot.acquiredAt)} at ${formatApproximatePrice(lot.unitCost)}`}
      value={`${formatBalance(lot.costCents)} cost`}
      note={formatBalance(gainCents, { signed: true })}
      noteColor={getChangeColor(gainCents)}
    />
  );
}

function PositionSummary({ holding }) {
  const { formatBalance, maskText } = useBalanceFormat();
  const quantityOnSale = Decimal(holding.quantity).minus(holding.sellableQuantity);
  return (
    <Column gap={16}>
      <Card>
        <PositionFigures holding={holding} />
        <Divider />
        <DetailRow label="Total cost" value={formatBalance(holding.costBasisCents)} />
        <DetailRow
          label="Realized gain"
          value={formatBalance(holding.realizedGainCents, { signed: true })}
          valueColor={getChangeColor(holding.realizedGainCents)}
        />
        {quantityOnSale.gt(0) && (
          <DetailRow
            label="Held for open sells"
            value={maskText(formatUnits(quantityOnSale, holding.asset))}
          />
        )}
      </Card>
      <Section title="Lots" gap={2}>
        <Text variant="caption" color="secondary">
          Each purchase is a lot. A sale uses your oldest lot first, and its gain becomes realized.
        </Text>
      </Section>
    </Column>
  );
}

export function PositionScreen({ navigation, route }) {
  const { accountId, symbol } = route.params;
  const isOnline = useIsOnline();
  const { getAccountLabel } = useAccounts();
  const { currentData: asset } = useAssetQuery(symbol);
  const positionQuery = useGetPositionQuery({ accountId, symbol });
  const lotsQuery = useGetLotsQuery({ accountId, symbol });
  const sellableQuantity = positionQuery.currentData?.sellableQuantity ?? '0';

  function openTicket(side, size) {
    navigation.navigate(ROUTES.ticket, { symbol, side, initialValues: { accountId, ...size } });
  }

  const footer = (
    <Row gap={10}>
      <Button
        fill
        variant="buy"
        label="Buy more"
        disabled={!isOnline}
        onPress={() => openTicket('buy')}
      />
      <Button
        fill
        variant="sell"
        label="Sell all"
        disabled={!isOnline || sellableQuantity === '0'}
        onPress={() => openTicket('sell', { sizeUnit: 'units', size: sellableQuantity })}
      />
    </Row>
  );

  return (
    <Screen
      title={`${formatAssetLabel(asset)} position`}
      subtitle={getAccountLabel(accountId)}
      isScrollable={false}
      footer={footer}
    >
      <QueryList
        query={lotsQuery}
        header={
          <QueryView query={positionQuery}>
            {(holding) => <PositionSummary holding={holding} />}
          </QueryView>
        }
        renderItem={(lot) => <LotRow lot={lot} asset={asset} />}
        emptyState={
          <EmptyState
            icon="layers-outline"
            title="No lots left"
            message="You have sold all of this position."
          />
        }
      />
    </Screen>
  );
}

import { Keyboard } from 'react-native';
import { formatAssetLabel, getTicker } from '../../../domain/assets.js';
import { formatPrice } from '../../../domain/formatNumber.js';
import { formatAsOf } from '../../../domain/formatTime.js';
import { Button } from '../../components/Button.js';
import { DiscardPrompt } from '../../components/DiscardPrompt.js';
import { Column, Row } from '../../components/Layout.js';
import { MarketStatus } from '../../components/MarketStatus.js';
import { Screen } from '../../components/Screen.js';
import { SelectField } from '../../components/SelectField.js';
import { Text } from '../../components/Text.js';
import { useAccounts } from '../../hooks/useAccounts.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { ROUTES } from '../../navigation/routes.js';
import { DurationField } from './DurationField.js';
import { LimitPriceField } from './LimitPriceField.js';
import { OrderEstimate } from './OrderEstimate.js';
import { SideSwitch } from './SideSwitch.js';
import { SizeField } from './SizeField.js';
import { TicketDataLoader } from './TicketDataLoader.js';
import { SizeRefusalAction, TicketRefusalBanner } from './TicketRefusals.js';
import { UnansweredOrderBanner } from './UnansweredOrderBanner.js';
import { useTicket } from './useTicket.js';

const ORDER_TYPE_OPTIONS = [
  {
    value: 'market',
    icon: 'lightning-bolt-outline',
    label: 'Market',
    description: 'Trades right away, at about the last price.',
  },
  {
    value: 'limit',
    icon: 'target',
    label: 'Limit',
    description: 'Trades only at your price or better. It may wait, or never fill.',
  },
];

const HOLD_EXPLANATIONS = {
  buy: "We hold the most this order can cost. Whatever it doesn't use comes straight back.",
  sell: "We hold what you're selling until the order ends. You can invest the money as soon as it sells.",
};

function Ticket({ navigation, asset, side, initialValues }) {
  const isOnline = useIsOnline();
  const { accountOptions, selectAccount } = useAccounts();
  const ticket = useTicket({ asset, side, initialValues });
  const { values, market, request, refusal, changeValues } = ticket;
  const { quote, nowMs } = market;
  const isLimit = values.type === 'limit';

  function changeAccount(accountId) {
    changeValues({ accountId });
    selectAccount(accountId);
  }

  function openReview() {
    Keyboard.dismiss();
    navigation.navigate(ROUTES.orderReview, { request });
  }

  return (
    <Screen
      title={formatAssetLabel(asset)}
      subtitle={quote && `${formatPrice(quote.price)} · as of ${formatAsOf(quote.asOf, nowMs)}`}
      footer={
        <Button
          variant={values.side}
          label="Review order"
          disabled={!isOnline || !request || Boolean(refusal)}
          onPress={openReview}
        />
      }
    >
      <UnansweredOrderBanner />
      <Column gap={10}>
        <SideSwitch value={values.side} onChange={(newSide) => changeValues({ side: newSide })} />
        <Row gap={10} align="stretch">
          <SelectField
            fill
            label="Account"
            options={accountOptions}
            value={values.accountId}
            onChange={changeAccount}
          />
          <SelectField
            fill
            label="Order type"
            options={ORDER_TYPE_OPTIONS}
            value={values.type}
            onChange={ticket.changeOrderType}
          />
        </Row>
        <TicketRefusalBanner ticket={ticket} />
        {isLimit && <LimitPriceField ticket={ticket} />}
        <SizeField ticket={ticket}>
          <SizeRefusalAction ticket={ticket} />
        </SizeField>
        {isLimit && <DurationField ticket={ticket} />}
        <OrderEstimate side={values.side} terms={ticket.terms} market={market} />
        <MarketStatus asset={asset} />
        <Text variant="caption" color="secondary">
          {HOLD_EXPLANATIONS[values.side]}
        </Text>
      </Column>
      <DiscardPrompt hasUnsavedInput={values.size !== ''} title="Discard this order?" />
    </Screen>
  );
}

export function TicketScreen({ navigation, route }) {
  const { symbol, side, initialValues } = route.params;
  return (
    <TicketDataLoader symbol={symbol} title={getTicker(symbol)}>
      {(asset) => (
        <Ticket navigation={navigation} asset={asset} side={side} initialValues={initialValues} />
      )}
    </TicketDataLoader>
  );
}

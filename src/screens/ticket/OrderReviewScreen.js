import { previewOrder } from '../../../domain/orderPreview.js';
import { describeOrder } from '../../../domain/orderText.js';
import { AssetAvatar } from '../../components/AssetIdentity.js';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { NotInsuredNotice } from '../../components/FdicDisclosure.js';
import { Column, Row } from '../../components/Layout.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { UnconfirmedBanner } from '../../components/UnansweredSubmissionBanner.js';
import { useIdempotentSubmit } from '../../hooks/useIdempotentSubmit.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { ROUTES } from '../../navigation/routes.js';
import { removeRoutes } from '../../navigation/stackActions.js';
import { OrderEstimate } from './OrderEstimate.js';
import { MarketableLimitWarning, ReviewDetails } from './ReviewDetails.js';
import { TicketDataLoader } from './TicketDataLoader.js';
import { useAddCashAction } from './TicketRefusals.js';
import { useTicketMarket } from './useTicketMarket.js';

function RefusalBanner({ navigation, refusal, accountId }) {
  const addCashAction = useAddCashAction(refusal, accountId);
  const actions = [
    { label: 'Change order', onPress: () => navigation.goBack() },
    addCashAction,
  ].filter(Boolean);
  return (
    <Banner
      tone="error"
      title="We can't place this order"
      message={refusal.message}
      actions={actions}
    />
  );
}

function OrderReview({ navigation, asset, request }) {
  const isOnline = useIsOnline();
  const market = useTicketMarket(asset, request.accountId);
  const submission = useIdempotentSubmit('order', request);
  const { submit, isSubmitting, isUnanswered, needsRetry, error } = submission;

  const preview = previewOrder({ ...market, request });
  // Once sent, the order may already hold its cash, and the preview would count it twice.
  const mayBePlaced = isSubmitting || isUnanswered;
  const previewRefusal = mayBePlaced ? null : preview.refusal;
  const refusal = submission.refusal ?? previewRefusal;

  async function confirmOrder() {
    const order = await submit();
    if (!order) return;
    // Back from the order's status must not return to a ticket that could place it again.
    const orderRoute = { name: ROUTES.order, params: { orderId: order.id } };
    removeRoutes(navigation, [ROUTES.ticket, ROUTES.orderReview], [orderRoute]);
  }

  const footer = (
    <>
      {refusal && (
        <RefusalBanner navigation={navigation} refusal={refusal} accountId={request.accountId} />
      )}
      {needsRetry && <UnconfirmedBanner subject="order" error={error} />}
      <Button
        variant={request.side}
        label={needsRetry ? 'Try again' : `Confirm ${request.side}`}
        isLoading={isSubmitting}
        disabled={!isOnline || Boolean(previewRefusal)}
        onPress={confirmOrder}
      />
    </>
  );

  return (
    <Screen title="Review order" footer={footer}>
      <Row gap={10}>
        <AssetAvatar symbol={asset.symbol} />
        <Column fill>
          <Text variant="title">{describeOrder({ ...request, asset })}</Text>
          <Text variant="caption" color="secondary">
            {asset.name}
          </Text>
        </Column>
      </Row>
      <MarketableLimitWarning request={request} terms={preview.terms} quote={market.quote} />
      <ReviewDetails request={request} terms={preview.terms} market={market} />
      {!mayBePlaced && <OrderEstimate side={request.side} terms={preview.terms} market={market} />}
      <NotInsuredNotice asset={asset} />
    </Screen>
  );
}

export function OrderReviewScreen({ navigation, route }) {
  const { request } = route.params;
  return (
    <TicketDataLoader symbol={request.symbol} title="Review order">
      {(asset) => <OrderReview navigation={navigation} asset={asset} request={request} />}
    </TicketDataLoader>
  );
}

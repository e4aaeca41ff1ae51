import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { describeOrder } from '../../../domain/orderText.js';
import { Banner } from '../../components/Banner.js';
import { useAssetQuery } from '../../hooks/useAssetQuery.js';
import { ROUTES } from '../../navigation/routes.js';
import { useGetSubmittedOrderQuery } from '../../store/api/ordersApi.js';
import { saveSubmission, selectSubmission } from '../../store/submissionsSlice.js';

function SubmissionStatus({ submission: { key, request } }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { currentData: asset } = useAssetQuery(request.symbol);
  const { currentData: order, error } = useGetSubmittedOrderQuery(key, {
    refetchOnMountOrArgChange: true,
  });
  if (!asset) return null;

  const description = describeOrder({ ...request, asset });
  const clearSubmission = () => dispatch(saveSubmission('order', null));

  function openOrder() {
    clearSubmission();
    navigation.navigate(ROUTES.order, { orderId: order.id });
  }

  if (order) {
    const actions = [{ label: 'View order', onPress: openOrder }];
    return (
      <Banner
        tone="success"
        title="Your last order went through"
        message={description}
        actions={actions}
      />
    );
  }
  if (error?.status === 404) {
    const actions = [
      {
        label: 'Review and resend',
        onPress: () => navigation.navigate(ROUTES.orderReview, { request }),
      },
      { label: 'Discard', onPress: clearSubmission },
    ];
    return (
      <Banner
        tone="warning"
        title="Your last order hasn't reached us"
        message={description}
        actions={actions}
      />
    );
  }
  return <Banner icon="timer-sand" title="Checking on your last order" message={description} />;
}

/** Tells the user what became of an order whose reply was lost. */
export function UnansweredOrderBanner() {
  const submission = useSelector((state) => selectSubmission(state, 'order'));
  // Under the review screen the order may still be in flight, and a lookup would say it is missing.
  const isFocused = useIsFocused();
  return submission && isFocused ? <SubmissionStatus submission={submission} /> : null;
}

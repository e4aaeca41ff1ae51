import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { describeOrder } from '../../../domain/orderText.js';
import { UnansweredSubmissionBanner } from '../../components/UnansweredSubmissionBanner.js';
import { useAssetQuery } from '../../hooks/useAssetQuery.js';
import { ROUTES } from '../../navigation/routes.js';
import { selectSubmission } from '../../store/submissionsSlice.js';

export function UnansweredOrderBanner() {
  const navigation = useNavigation();
  const submission = useSelector((state) => selectSubmission(state, 'order'));
  const { currentData: asset } = useAssetQuery(submission?.request.symbol);
  // Under the review screen the order may still be in flight, and a lookup would say it is missing.
  const isFocused = useIsFocused();
  if (!submission || !asset || !isFocused) return null;

  const { request } = submission;
  return (
    <UnansweredSubmissionBanner
      kind="order"
      submission={submission}
      subject="last order"
      detail={describeOrder({ ...request, asset })}
      onResend={() => navigation.navigate(ROUTES.orderReview, { request })}
      onOpenRecord={(order) => navigation.navigate(ROUTES.order, { orderId: order.id })}
    />
  );
}

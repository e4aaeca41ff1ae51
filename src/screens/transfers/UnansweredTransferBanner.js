import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { Banner, ErrorBanner } from '../../components/Banner.js';
import { RetryBanner } from '../../components/QueryView.js';
import { ROUTES } from '../../navigation/routes.js';
import {
  useGetSubmittedTransferQuery,
  useRevokeSubmissionMutation,
} from '../../store/api/transfersApi.js';
import { saveSubmission, selectSubmission } from '../../store/submissionsSlice.js';
import { describeTransfer } from './transferText.js';

const SUBMISSION_KINDS = ['transfer', 'schedule'];

/** The kind of the transfer or schedule request whose reply was lost, if there is one. */
export function selectUnansweredKind(state) {
  return SUBMISSION_KINDS.find((kind) => selectSubmission(state, kind));
}

function SubmissionStatus({ kind, submission: { key, request } }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const query = useGetSubmittedTransferQuery({ kind, key }, { refetchOnMountOrArgChange: true });
  const [revokeSubmission, { error: revokeError }] = useRevokeSubmissionMutation();
  const description = describeTransfer(request);
  const clearSubmission = () => dispatch(saveSubmission(kind, null));

  async function discardSubmission() {
    const { error } = await revokeSubmission(key);
    if (!error) await clearSubmission();
  }

  if (query.currentData) {
    return (
      <Banner
        tone="success"
        title={`We received your ${description}`}
        message="There's no need to send it again. Dismiss this to make another."
        actions={[{ label: 'Dismiss', onPress: clearSubmission }]}
      />
    );
  }
  if (query.isFetching)
    return <Banner icon="timer-sand" title={`Checking on your ${description}`} />;
  if (query.error?.status !== 404) {
    return <RetryBanner query={query} title={`We couldn't check on your ${description}`} />;
  }

  const openReview = () => navigation.navigate(ROUTES.transferReview, { kind, request });
  return (
    <>
      <Banner
        tone="warning"
        title={`Your ${description} hasn't reached us`}
        message="Resend or discard it before you make another."
        actions={[
          { label: 'Review and resend', onPress: openReview },
          { label: 'Discard', onPress: discardSubmission },
        ]}
      />
      <ErrorBanner error={revokeError} />
    </>
  );
}

/** Tells the user what became of a transfer or schedule whose reply was lost. */
export function UnansweredTransferBanner() {
  const kind = useSelector(selectUnansweredKind);
  const submission = useSelector((state) => selectSubmission(state, kind));
  // Under the review screen the request may still be in flight.
  const isFocused = useIsFocused();
  return submission && isFocused ? <SubmissionStatus kind={kind} submission={submission} /> : null;
}

import { useDispatch } from 'react-redux';
import {
  useGetSubmittedRecordQuery,
  useRevokeSubmissionMutation,
} from '../store/api/submissionsApi.js';
import { saveSubmission } from '../store/submissionsSlice.js';
import { Banner, ErrorBanner } from './Banner.js';
import { RetryBanner } from './QueryView.js';

/** For the review step, when the request that it sent got no clear answer. */
export function UnconfirmedBanner({ subject, error }) {
  return (
    <Banner
      tone="warning"
      title={`We couldn't confirm this ${subject}`}
      message={`${error?.message ?? ''} Trying again is safe: it can't go through twice.`.trim()}
    />
  );
}

/**
 * Tells the user what became of a request whose reply was lost. `subject` names it in a sentence.
 * With `onOpenRecord`, a request that arrived offers to show its record.
 */
export function UnansweredSubmissionBanner({
  kind,
  submission: { key },
  subject,
  detail,
  onResend,
  onOpenRecord,
}) {
  const dispatch = useDispatch();
  const query = useGetSubmittedRecordQuery({ kind, key }, { refetchOnMountOrArgChange: true });
  const [revokeSubmission, { error: revokeError }] = useRevokeSubmissionMutation();
  const record = query.currentData;

  async function discardSubmission() {
    const { error } = await revokeSubmission({ kind, key });
    if (!error) await dispatch(saveSubmission(kind, null));
  }

  function acknowledgeRecord() {
    dispatch(saveSubmission(kind, null));
    onOpenRecord?.(record);
  }

  if (record) {
    const actions = [
      { label: onOpenRecord ? `View ${kind}` : 'Dismiss', onPress: acknowledgeRecord },
    ];
    const message = detail ?? "There's no need to send it again. Dismiss this to make another.";
    return (
      <Banner
        tone="success"
        title={`We received your ${subject}`}
        message={message}
        actions={actions}
      />
    );
  }
  if (query.isFetching)
    return <Banner icon="timer-sand" title={`Checking on your ${subject}`} message={detail} />;
  if (query.error?.status !== 404)
    return <RetryBanner query={query} title={`We couldn't check on your ${subject}`} />;
  return (
    <>
      <Banner
        tone="warning"
        title={`Your ${subject} hasn't reached us`}
        message={detail ?? 'Resend or discard it before you make another.'}
        actions={[
          { label: 'Review and resend', onPress: onResend },
          { label: 'Discard', onPress: discardSubmission },
        ]}
      />
      <ErrorBanner error={revokeError} />
    </>
  );
}

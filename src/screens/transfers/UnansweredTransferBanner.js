import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { UnansweredSubmissionBanner } from '../../components/UnansweredSubmissionBanner.js';
import { ROUTES } from '../../navigation/routes.js';
import { selectSubmission } from '../../store/submissionsSlice.js';
import { describeTransfer } from './transferText.js';

const SUBMISSION_KINDS = ['transfer', 'schedule'];

/** The kind of the transfer or schedule request whose reply was lost, if there is one. */
export function selectUnansweredKind(state) {
  return SUBMISSION_KINDS.find((kind) => selectSubmission(state, kind));
}

export function UnansweredTransferBanner() {
  const navigation = useNavigation();
  const kind = useSelector(selectUnansweredKind);
  const submission = useSelector((state) => selectSubmission(state, kind));
  // Under the review screen the request may still be in flight.
  const isFocused = useIsFocused();
  if (!submission || !isFocused) return null;

  const { request } = submission;
  return (
    <UnansweredSubmissionBanner
      kind={kind}
      submission={submission}
      subject={describeTransfer(request)}
      onResend={() => navigation.navigate(ROUTES.transferReview, { kind, request })}
    />
  );
}

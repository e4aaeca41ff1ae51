import { ErrorBanner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Screen } from '../../components/Screen.js';
import { useToast } from '../../components/Toast.js';
import { UnconfirmedBanner } from '../../components/UnansweredSubmissionBanner.js';
import { useIdempotentSubmit } from '../../hooks/useIdempotentSubmit.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { ROUTES } from '../../navigation/routes.js';
import { removeRoutes } from '../../navigation/stackActions.js';
import { TransferDataLoader } from './TransferDataLoader.js';
import { TransferSummary } from './TransferSummary.js';
import { describeTransfer } from './transferText.js';

function TransferReview({ navigation, kind, request, direction }) {
  const isOnline = useIsOnline();
  const showToast = useToast();
  const isSchedule = kind === 'schedule';
  const { submit, isSubmitting, needsRetry, refusal, error } = useIdempotentSubmit(kind, request);

  async function confirmTransfer() {
    if (!(await submit())) return;
    showToast(`Your ${describeTransfer(request)} is ${isSchedule ? 'set up' : 'on its way'}`);
    removeRoutes(navigation, [ROUTES.newTransfer, ROUTES.transferReview]);
  }

  const footer = (
    <>
      <ErrorBanner
        error={refusal}
        actions={[{ label: `Change ${direction}`, onPress: () => navigation.goBack() }]}
      />
      {needsRetry && <UnconfirmedBanner subject={direction} error={error} />}
      <Button
        label={needsRetry ? 'Try again' : `Confirm ${direction}`}
        isLoading={isSubmitting}
        disabled={!isOnline}
        onPress={confirmTransfer}
      />
    </>
  );

  return (
    <Screen title={`Review ${direction}`} footer={footer}>
      <TransferSummary kind={kind} request={request} />
    </Screen>
  );
}

export function TransferReviewScreen({ navigation, route }) {
  const { kind, request } = route.params;
  const direction = kind === 'schedule' ? 'deposit' : request.direction;
  return (
    <TransferDataLoader title={`Review ${direction}`} accountId={request.accountId}>
      <TransferReview navigation={navigation} kind={kind} request={request} direction={direction} />
    </TransferDataLoader>
  );
}

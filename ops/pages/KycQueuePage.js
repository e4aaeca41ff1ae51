import { formatDate } from '../../domain/formatTime.js';
import { Badge } from '../../src/components/Badge.js';
import { Banner, ErrorBanner } from '../../src/components/Banner.js';
import { OutlineButton } from '../../src/components/Button.js';
import { useIsOnline } from '../../src/hooks/useIsOnline.js';
import { CustomerCell, TextCell, createTimeColumn } from '../components/cells.js';
import { ConfirmedAction } from '../components/ConfirmedAction.js';
import { Page } from '../components/Page.js';
import { QueryTable } from '../components/QueryTable.js';
import { QUEUE_POLLING, opsApi } from '../store/opsApi.js';

const STATE_BADGES = {
  pending_kyc: { label: 'Pending', tone: 'warning' },
  rejected: { label: 'Rejected', tone: 'error' },
};
const REVIEW_OUTCOME_TEXTS = {
  approved: 'was approved, and their account is being opened',
  pending_kyc: 'is still being checked by the partner',
  rejected: 'was rejected by the partner',
  none: 'has been asked to resubmit',
};
const EMPTY_STATE = {
  icon: 'check-circle-outline',
  title: 'Nobody is waiting',
  message: 'Pending and rejected identity checks will be listed here.',
};

const CASE_COLUMNS = [
  { title: 'Customer', render: (kycCase) => <CustomerCell customer={kycCase} /> },
  { title: 'Status', width: 70, render: ({ kycState }) => <Badge {...STATE_BADGES[kycState]} /> },
  {
    title: 'Reason',
    flex: 1.4,
    render: ({ reason, dob, ssnLast4 }) => (
      <TextCell
        text={reason ?? 'The partner has given no reason.'}
        caption={`Born ${formatDate(dob)} · SSN ending ${ssnLast4}`}
      />
    ),
  },
  createTimeColumn('Updated', 'kycUpdatedAt'),
];

function ResubmitAction({ kycCase }) {
  return (
    <ConfirmedAction
      label="Allow resubmit"
      title={`Let ${kycCase.legalName} resubmit?`}
      message="We'll email them, and the app will show the identity form again."
      endpoint={opsApi.endpoints.reopenKycCase}
      argument={kycCase.id}
      successMessage={`${kycCase.legalName} can now resubmit`}
    />
  );
}

export function KycQueuePage() {
  const isOnline = useIsOnline();
  const query = opsApi.useGetKycCasesInfiniteQuery(undefined, QUEUE_POLLING);
  const [reviewKycCase, review] = opsApi.useReviewKycCaseMutation();

  const actionColumn = {
    title: 'Actions',
    width: 275,
    render: (kycCase) => (
      <>
        <OutlineButton
          label="Ask partner again"
          disabled={!isOnline || review.isLoading}
          onPress={() => reviewKycCase(kycCase.id)}
        />
        {kycCase.kycState === 'rejected' && <ResubmitAction kycCase={kycCase} />}
      </>
    ),
  };

  return (
    <Page
      title="KYC queue"
      description="People whose identity the partner has not approved. They can't trade until it does."
    >
      <ErrorBanner error={review.error} />
      {review.data && (
        <Banner
          tone={review.data.kycState === 'approved' ? 'success' : 'neutral'}
          message={`${review.data.legalName} ${REVIEW_OUTCOME_TEXTS[review.data.kycState]}.`}
        />
      )}
      <QueryTable
        label="Identity checks"
        query={query}
        columns={[...CASE_COLUMNS, actionColumn]}
        emptyState={EMPTY_STATE}
      />
    </Page>
  );
}

import { StyleSheet } from 'react-native';
import { formatCents, formatWholeDollars } from '../../../domain/formatNumber.js';
import { formatDateTime, formatMonth } from '../../../domain/formatTime.js';
import { RUN_KIND_LABELS } from '../../../domain/monthEnd.js';
import {
  MATCH_PCT,
  MATCH_THRESHOLD_CENTS,
  MONTHLY_FEE_PCT,
  YEARLY_INTEREST_PCT,
} from '../../../domain/rates.js';
import { Banner, ErrorBanner } from '../../../src/components/Banner.js';
import { Button } from '../../../src/components/Button.js';
import { Card, Column, Row } from '../../../src/components/Layout.js';
import { ProgressBar } from '../../../src/components/ProgressBar.js';
import { Text } from '../../../src/components/Text.js';
import { useIsOnline } from '../../../src/hooks/useIsOnline.js';
import { ConfirmedAction } from '../../components/ConfirmedAction.js';
import { formatCount } from '../../formatCount.js';
import { opsApi } from '../../store/opsApi.js';
import { RunStatusBadge } from './RunStatusBadge.js';

const RULE_TEXTS = {
  interest: `${YEARLY_INTEREST_PCT}% a year on each day's closing cash, held cash included.`,
  fee: `${MONTHLY_FEE_PCT}% of the month-end balance. What available cash can't cover is owed.`,
  match: `${MATCH_PCT}% of a customer's balance over ${formatWholeDollars(MATCH_THRESHOLD_CENTS)}, once the partner confirms the terms.`,
};

function CardButton(props) {
  return <Button fill compact {...props} />;
}

/** The figures of a run or a preview. */
function RunProgress({ run }) {
  if (run.status === 'waiting') return <Banner tone="warning" message={run.waitReason} />;
  if (run.status === 'running') {
    return (
      <Column gap={8}>
        <ProgressBar
          label="Accounts checked"
          fraction={run.checkedCount / Math.max(1, run.accountCount)}
        />
        <Text color="secondary" numeric>
          {formatCount(run.checkedCount, 'account')} checked, {formatCents(run.totalCents)} so far
        </Text>
      </Column>
    );
  }
  return (
    <Column gap={2}>
      <Text variant="display" numeric>
        {formatCents(run.totalCents)}
      </Text>
      <Text>{formatCount(run.postingCount, 'account')}</Text>
      <Text variant="caption" color="secondary">
        {run.isPreview ? 'Previewed' : 'Posted'} {formatDateTime(run.completedAt)}
      </Text>
    </Column>
  );
}

function RunActions({ kind, period, preview }) {
  const isOnline = useIsOnline();
  const [startPreview, { isLoading, error }] = opsApi.useStartRunPreviewMutation();
  const totalText =
    preview &&
    `${formatCents(preview.totalCents)} to ${formatCount(preview.postingCount, 'account')}`;
  return (
    <>
      <ErrorBanner error={error} />
      <Row>
        <CardButton
          label="Preview"
          variant="secondary"
          isLoading={isLoading || preview?.status === 'running'}
          disabled={!isOnline}
          onPress={() => startPreview({ kind, period })}
        />
        <ConfirmedAction
          label="Post"
          ButtonComponent={CardButton}
          disabled={preview?.status !== 'completed'}
          title={`Post the ${RUN_KIND_LABELS[kind].toLowerCase()} for ${formatMonth(period)}?`}
          message={`By the preview, this ${kind === 'fee' ? 'charges' : 'pays'} ${totalText}. It can't be undone.`}
          endpoint={opsApi.endpoints.startRun}
          argument={{ kind, period }}
        />
      </Row>
    </>
  );
}

export function RunCard({ kind, period, run, preview }) {
  const displayedRun = run ?? preview;
  return (
    <Card role="region" aria-label={RUN_KIND_LABELS[kind]} gap={12} style={styles.card}>
      <Row spread>
        <Text variant="heading" role="heading" aria-level={2}>
          {RUN_KIND_LABELS[kind]}
        </Text>
        <RunStatusBadge run={run} />
      </Row>
      <Text variant="caption" color="secondary">
        {RULE_TEXTS[kind]}
      </Text>
      <Column fill style={styles.figures}>
        {displayedRun ? (
          <RunProgress run={displayedRun} />
        ) : (
          <Text color="secondary">Preview the total before you post.</Text>
        )}
      </Column>
      {!run && <RunActions kind={kind} period={period} preview={preview} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 18 },
  figures: { minHeight: 84 },
});

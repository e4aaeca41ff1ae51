import { NOT_ADVICE } from '../../../domain/disclosures.js';
import { formatDateTime } from '../../../domain/formatTime.js';
import { sumBy } from '../../../domain/portfolio.js';
import { DetailRow } from '../../components/DetailRow.js';
import { Card, Divider } from '../../components/Layout.js';
import { QueryView } from '../../components/QueryView.js';
import { Screen } from '../../components/Screen.js';
import { Section } from '../../components/Section.js';
import { Text } from '../../components/Text.js';
import { getChangeColor } from '../../components/tones.js';
import { FACTOR_GROUPS } from './factorGroups.js';
import { FactorRow } from './FactorRow.js';
import { formatPoints } from './meterFormat.js';
import { NotEnoughHistory } from './NotEnoughHistory.js';
import { ScoreSummary } from './ScoreSummary.js';
import { useAssetLabel } from './useAssetLabel.js';
import { useMeterScoreQuery } from './useMeterQueries.js';

function FactorGroup({ group, allFactors }) {
  const factors = allFactors.filter((factor) => factor.group === group.id);
  const subtotal = sumBy(factors, ({ contribution }) => contribution).toFixed(1);
  const subtotalText = (
    <Text variant="heading" color={getChangeColor(subtotal)} numeric>
      {formatPoints(subtotal, 1)}
    </Text>
  );
  return (
    <Section title={group.title} action={subtotalText} gap={10}>
      <Text variant="caption" color="secondary">
        {group.text}
      </Text>
      {factors.map((factor) => (
        <FactorRow key={factor.id} factor={factor} allFactors={allFactors} isDetailed />
      ))}
      <Divider />
    </Section>
  );
}

function FactorBreakdown({ meterScore }) {
  if (meterScore.label === null) return <NotEnoughHistory />;
  return (
    <>
      <Card>
        <ScoreSummary meterScore={meterScore} />
        <Text variant="label" weight="regular">
          Each factor adds or takes away points, with a weight learned from past prices. A score of
          +30 or more is Buy, −30 or less is Sell, and the rest is Hold.
        </Text>
        <Text variant="caption" color="secondary">
          As of {formatDateTime(meterScore.computedAt)}. {NOT_ADVICE}
        </Text>
      </Card>
      {FACTOR_GROUPS.map((group) => (
        <FactorGroup key={group.id} group={group} allFactors={meterScore.factors} />
      ))}
      <DetailRow isTotal label="Total, rounded" value={formatPoints(meterScore.score)} />
    </>
  );
}

export function FactorsScreen({ route }) {
  const { symbol } = route.params;
  const query = useMeterScoreQuery(symbol);
  return (
    <Screen title="Factors" subtitle={useAssetLabel(symbol)} isRefreshable>
      <QueryView query={query}>
        {(meterScore) => <FactorBreakdown meterScore={meterScore} />}
      </QueryView>
    </Screen>
  );
}

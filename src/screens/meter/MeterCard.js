import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { DEFAULT_BACKTEST_RANGE } from '../../../domain/backtestRanges.js';
import { NOT_ADVICE } from '../../../domain/disclosures.js';
import { formatWholeDollars } from '../../../domain/formatNumber.js';
import { TextButton } from '../../components/Button.js';
import { Icon } from '../../components/Icon.js';
import { Card, Divider, Row } from '../../components/Layout.js';
import { QueryView } from '../../components/QueryView.js';
import { Skeleton, SkeletonCard, SkeletonDetails } from '../../components/Skeleton.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { ROUTES } from '../../navigation/routes.js';
import { useGetBacktestQuery } from '../../store/api/meterApi.js';
import { TEXT_VARIANTS } from '../../theme/typography.js';
import { FactorRow } from './FactorRow.js';
import { NotEnoughHistory } from './NotEnoughHistory.js';
import { ScoreSummary } from './ScoreSummary.js';
import { useMeterScoreQuery } from './useMeterQueries.js';

const TOP_FACTOR_COUNT = 5;

/** The top factors and one line for the rest, whose rounded points add up to the score. */
function listTopFactors({ score, factors }) {
  const topFactors = factors.slice(0, TOP_FACTOR_COUNT);
  const remainder = {
    id: 'remainder',
    description: `The other ${factors.length - TOP_FACTOR_COUNT} factors together`,
    contribution: topFactors.reduce(
      (points, { contribution }) => points - Number(contribution.toFixed(0)),
      score,
    ),
  };
  return [...topFactors, remainder];
}

function describeTrackRecord({ from, startCents, meter, hold, isSimulated }) {
  const [start, meterEnd, holdEnd] = [startCents, meter.endCents, hold.endCents].map(
    formatWholeDollars,
  );
  const basis = isSimulated ? ' with simulated prices' : '';
  return `In a backtest from ${from.slice(0, 4)}${basis}, the meter turned ${start} into ${meterEnd}. Buy and hold ended at ${holdEnd}.`;
}

function TrackRecordLink({ symbol, onPress }) {
  const { currentData: backtest } = useGetBacktestQuery({ symbol, range: DEFAULT_BACKTEST_RANGE });
  return (
    <Touchable onPress={onPress} style={styles.trackRecord}>
      <Row spread>
        <Text variant="label" weight="regular">
          {backtest ? describeTrackRecord(backtest) : 'See how it has done against buy and hold'}
        </Text>
        <Icon name="arrow-down" size={18} color="accent" />
      </Row>
    </Touchable>
  );
}

function ScoreDetails({ meterScore, onShowBacktest }) {
  const navigation = useNavigation();
  const { symbol, factors } = meterScore;
  if (meterScore.label === null) return <NotEnoughHistory />;

  const factorsButton = (
    <TextButton
      label={`See all ${factors.length} factors`}
      style={styles.factorsButton}
      onPress={() => navigation.navigate(ROUTES.factors, { symbol })}
    />
  );
  return (
    <>
      <ScoreSummary meterScore={meterScore} action={factorsButton} />
      {listTopFactors(meterScore).map((factor) => (
        <FactorRow key={factor.id} factor={factor} allFactors={factors} />
      ))}
      <Divider />
      <TrackRecordLink symbol={symbol} onPress={onShowBacktest} />
    </>
  );
}

function MeterSkeleton() {
  return (
    <>
      <SkeletonCard height={68} />
      <SkeletonDetails rowCount={5} />
      <Skeleton height={62} />
    </>
  );
}

export function MeterCard({ symbol, onShowBacktest }) {
  const query = useMeterScoreQuery(symbol);
  return (
    <Card>
      <QueryView
        query={query}
        skeleton={<MeterSkeleton />}
        errorTitle="We couldn't load the AI meter"
      >
        {(meterScore) => <ScoreDetails meterScore={meterScore} onShowBacktest={onShowBacktest} />}
      </QueryView>
      <Text variant="caption" color="secondary">
        {NOT_ADVICE}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps a 44-high target from making the summary taller than the gauge.
  factorsButton: { marginVertical: -11 },
  // Three lines, so that the card keeps its height when the backtest arrives.
  trackRecord: { minHeight: 3 * TEXT_VARIANTS.label.lineHeight },
});

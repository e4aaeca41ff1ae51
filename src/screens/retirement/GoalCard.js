import { useNavigation } from '@react-navigation/native';
import { PROJECTION_NOTE } from '../../../domain/disclosures.js';
import { formatCents, formatWholeDollars } from '../../../domain/formatNumber.js';
import { MONTHLY_FEE_PCT } from '../../../domain/rates.js';
import { projectGoal } from '../../../domain/retirement.js';
import { TextButton } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Card, Column, Divider } from '../../components/Layout.js';
import { LegendRow } from '../../components/LegendRow.js';
import { Section } from '../../components/Section.js';
import { Text } from '../../components/Text.js';
import { useBalanceFormat } from '../../hooks/useBalanceFormat.js';
import { useServerTime } from '../../hooks/useServerTime.js';
import { ROUTES } from '../../navigation/routes.js';
import { GoalRing, PROJECTED_COLOR, SAVED_COLOR } from './GoalRing.js';

function GoalProgress({ goal, savedCents }) {
  const nowMs = useServerTime();
  const { formatBalance, maskText } = useBalanceFormat();
  const formatEstimate = (cents) => maskText(formatWholeDollars(cents));
  const { projectedCents, beforeFeeCents, shortfallCents } = projectGoal(goal, {
    savedCents,
    nowMs,
  });
  const outlook =
    shortfallCents > 0
      ? `${formatEstimate(shortfallCents)} short of your goal`
      : 'On track for your goal';

  return (
    <>
      <GoalRing
        savedCents={savedCents}
        projectedCents={projectedCents}
        targetCents={goal.targetCents}
      />
      <Column>
        <LegendRow
          color={SAVED_COLOR}
          label="Saved so far"
          description="What you have today"
          value={formatBalance(savedCents)}
        />
        <LegendRow
          color={PROJECTED_COLOR}
          label={`Projected by ${goal.targetYear}`}
          description={outlook}
          value={formatEstimate(projectedCents)}
        />
      </Column>
      <Divider />
      <Text variant="caption" color="secondary">
        Assumes {formatCents(goal.monthlyCents)} a month until January {goal.targetYear} and a{' '}
        {goal.assumedReturnPct}% yearly return, less our {MONTHLY_FEE_PCT}% monthly fee (
        {formatEstimate(beforeFeeCents)} before the fee). {PROJECTION_NOTE}
      </Text>
    </>
  );
}

export function GoalCard({ accountId, goal, savedCents }) {
  const navigation = useNavigation();
  const openGoalForm = () => navigation.navigate(ROUTES.goal, { accountId });
  return (
    <Card>
      {goal ? (
        <Section
          title={`${formatWholeDollars(goal.targetCents)} by ${goal.targetYear}`}
          action={<TextButton label="Edit goal" onPress={openGoalForm} />}
        >
          <GoalProgress goal={goal} savedCents={savedCents} />
        </Section>
      ) : (
        <EmptyState
          icon="flag-outline"
          title="What are you aiming for?"
          message="Pick an amount and a year, and see how close your plan gets."
          action={{ label: 'Set a goal', onPress: openGoalForm }}
        />
      )}
    </Card>
  );
}

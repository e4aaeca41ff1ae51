import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { getAccountValueCents } from '../../../domain/accountValue.js';
import { PROJECTION_NOTE } from '../../../domain/disclosures.js';
import { formatCents, formatWholeDollars } from '../../../domain/formatNumber.js';
import {
  DEFAULT_RETURN_PCT,
  MAX_RETURN_PCT,
  createGoalFormSchema,
  getMonthlyLimitCents,
  projectGoal,
} from '../../../domain/retirement.js';
import { Button } from '../../components/Button.js';
import { DetailRow } from '../../components/DetailRow.js';
import { DiscardPrompt } from '../../components/DiscardPrompt.js';
import { Card } from '../../components/Layout.js';
import { QueryView } from '../../components/QueryView.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { FormTextField } from '../../components/TextField.js';
import { useToast } from '../../components/Toast.js';
import { useAccounts } from '../../hooks/useAccounts.js';
import { useBalanceFormat } from '../../hooks/useBalanceFormat.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useServerTime } from '../../hooks/useServerTime.js';
import { useValuedHoldings } from '../../hooks/useValuedHoldings.js';
import { ROUTES } from '../../navigation/routes.js';
import { useGetGoalsQuery, useSaveGoalMutation } from '../../store/api/retirementApi.js';
import { useGetIraContributionsQuery } from '../../store/api/transfersApi.js';
import { DeleteGoalButton } from './DeleteGoalButton.js';

const TITLE = 'Retirement goal';

function getFormValues(goal) {
  if (!goal) {
    return {
      targetCents: '',
      targetYear: '',
      monthlyCents: '',
      assumedReturnPct: DEFAULT_RETURN_PCT,
    };
  }
  return {
    targetCents: formatCents(goal.targetCents),
    targetYear: String(goal.targetYear),
    monthlyCents: formatCents(goal.monthlyCents),
    assumedReturnPct: goal.assumedReturnPct,
  };
}

function ProjectionPreview({ account, goal, nowMs }) {
  const { maskText } = useBalanceFormat();
  const holdings = useValuedHoldings().currentData;
  if (!holdings) return null;
  const projection = projectGoal(goal, {
    savedCents: getAccountValueCents(account, holdings),
    nowMs,
  });
  return (
    <Card>
      <DetailRow
        label="Before our fee"
        value={maskText(formatWholeDollars(projection.beforeFeeCents))}
      />
      <DetailRow
        label="Projected value"
        value={maskText(formatWholeDollars(projection.projectedCents))}
        isTotal
      />
      <Text variant="caption" color="secondary">
        {PROJECTION_NOTE}
      </Text>
    </Card>
  );
}

function GoalForm({ accountId, storedGoal, yearlyLimitCents }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const nowMs = useServerTime();
  const showToast = useToast();
  const { findAccount, getAccountLabel } = useAccounts();
  const [saveGoal, { isLoading, error }] = useSaveGoalMutation();
  const schema = createGoalFormSchema({ nowMs, yearlyLimitCents });
  const { control, formState, handleSubmit } = useForm({
    mode: 'onTouched',
    resolver: zodResolver(schema),
    defaultValues: getFormValues(storedGoal),
  });
  const { data: typedGoal } = schema.safeParse(useWatch({ control }));

  function closeForm(message) {
    showToast(message);
    navigation.popTo(ROUTES.tabs);
  }

  const submitGoal = handleSubmit(async (goal) => {
    const { data: savedGoal } = await saveGoal({ accountId, ...goal });
    if (savedGoal) closeForm('Goal saved');
  });

  const footer = (
    <Button label="Save goal" disabled={!isOnline} isLoading={isLoading} onPress={submitGoal} />
  );

  return (
    <Screen title={TITLE} subtitle={getAccountLabel(accountId)} error={error} footer={footer}>
      <FormTextField
        control={control}
        name="targetCents"
        label="Target amount"
        placeholder="$0"
        inputMode="decimal"
      />
      <FormTextField
        control={control}
        name="targetYear"
        label="Target year"
        placeholder="YYYY"
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="monthlyCents"
        label="Monthly contribution"
        placeholder="$0"
        inputMode="decimal"
        hint={`Up to ${formatCents(getMonthlyLimitCents(yearlyLimitCents))}. Saving a goal moves no money.`}
      />
      <FormTextField
        control={control}
        name="assumedReturnPct"
        label="Assumed yearly return (%)"
        inputMode="decimal"
        hint={`From 0 to ${MAX_RETURN_PCT}. A lower figure makes a more cautious plan.`}
      />
      {typedGoal && (
        <ProjectionPreview account={findAccount(accountId)} goal={typedGoal} nowMs={nowMs} />
      )}
      {storedGoal && (
        <DeleteGoalButton accountId={accountId} onDeleted={() => closeForm('Goal deleted')} />
      )}
      <DiscardPrompt hasUnsavedInput={formState.isDirty} />
    </Screen>
  );
}

export function GoalScreen({ route }) {
  const { accountId } = route.params;
  const goalsQuery = useGetGoalsQuery();
  const contributionsQuery = useGetIraContributionsQuery();
  const pendingQuery = [goalsQuery, contributionsQuery].find((query) => !query.currentData);
  if (pendingQuery) {
    return (
      <Screen title={TITLE}>
        <QueryView query={pendingQuery} />
      </Screen>
    );
  }
  const [currentTaxYear] = contributionsQuery.currentData;
  return (
    <GoalForm
      accountId={accountId}
      storedGoal={goalsQuery.currentData.find((goal) => goal.accountId === accountId)}
      yearlyLimitCents={currentTaxYear.limitCents}
    />
  );
}

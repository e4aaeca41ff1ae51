import { EmptyState } from '../../components/EmptyState.js';
import { Explanation } from '../../components/Explanation.js';
import { Card } from '../../components/Layout.js';

export function RetirementIntro() {
  return (
    <>
      <EmptyState
        icon="flag-outline"
        title="Save for retirement with an IRA"
        message="An individual retirement account is an investing account with tax benefits."
      />
      <Card gap={16}>
        <Explanation
          icon="sprout-outline"
          title="Traditional or Roth"
          text="In both, gains aren't taxed while the money stays in the account."
        />
        <Explanation
          icon="chart-donut"
          title="A goal you can track"
          text="See what you've saved, and where your plan could take you."
        />
        <Explanation
          icon="calendar-sync-outline"
          title="Automatic contributions"
          text="Add $5 or more each week or month. We keep count against the IRS limit."
        />
      </Card>
    </>
  );
}

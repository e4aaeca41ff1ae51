import { useSelector } from 'react-redux';
import {
  FDIC_SHORT_FORM,
  FDIC_STATEMENTS,
  PROVIDER_INSURANCE,
  SIPC_PROTECTION,
} from '../../../domain/disclosures.js';
import { describeInsuredLimit, isInsuredLimitReduced } from '../../../domain/protection.js';
import { Banner } from '../../components/Banner.js';
import { Explanation } from '../../components/Explanation.js';
import { Column, Divider } from '../../components/Layout.js';
import { Screen } from '../../components/Screen.js';
import { Section } from '../../components/Section.js';
import { Text } from '../../components/Text.js';
import { useGetProgrammeQuery } from '../../store/api/protectionApi.js';
import { selectSessionUser } from '../../store/sessionSlice.js';
import { PartnerBanks } from './PartnerBanks.js';
import { ProtectionSplit } from './ProtectionSplit.js';

export function ProtectionScreen() {
  const hasAccounts = useSelector(selectSessionUser)?.kycState === 'approved';
  const programmeQuery = useGetProgrammeQuery();
  const programme = programmeQuery.currentData;
  const bankCount = programme?.banks.length;

  return (
    <Screen title="What is protected" isRefreshable>
      <Column gap={6}>
        <Text variant="title">{FDIC_SHORT_FORM.headline}</Text>
        <Text color="secondary">{FDIC_SHORT_FORM.conditions}</Text>
      </Column>
      {programme && isInsuredLimitReduced(bankCount) && (
        <Banner
          tone="warning"
          title="The limit is lower right now"
          message={describeInsuredLimit(bankCount)}
        />
      )}
      {programme && hasAccounts && <ProtectionSplit bankCount={bankCount} />}
      <Section title="How FDIC insurance works" gap={14}>
        <Explanation icon="bank-off-outline" {...FDIC_STATEMENTS.notABank} />
        <Explanation icon="file-check-outline" {...FDIC_STATEMENTS.passThrough} />
        <Explanation icon="shield-check-outline" {...FDIC_STATEMENTS.limit} />
        <Explanation icon="shield-off-outline" {...FDIC_STATEMENTS.investments} />
      </Section>
      <Divider />
      <PartnerBanks programmeQuery={programmeQuery} />
      <Divider />
      <Section title="Other protection" gap={14}>
        <Explanation icon="umbrella-outline" {...PROVIDER_INSURANCE} />
        {programme?.isSipcMember && <Explanation icon="briefcase-outline" {...SIPC_PROTECTION} />}
      </Section>
    </Screen>
  );
}

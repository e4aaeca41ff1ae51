import { listAddressLines } from '../../../domain/address.js';
import { formatDate } from '../../../domain/formatTime.js';
import { EMPLOYMENT_LABELS, RISK_TOLERANCE_LABELS } from '../../../domain/identity.js';
import { DetailRow } from '../../components/DetailRow.js';
import { Card } from '../../components/Layout.js';
import { ListRow } from '../../components/ListRow.js';
import { QueryView } from '../../components/QueryView.js';
import { Screen } from '../../components/Screen.js';
import { Section } from '../../components/Section.js';
import { SkeletonDetails } from '../../components/Skeleton.js';
import { Text } from '../../components/Text.js';
import { useGetKycStatusQuery } from '../../store/api/kycApi.js';
import { useGetProfileQuery } from '../../store/api/sessionApi.js';

function ProfileDetails({ profile }) {
  const supportEmail = useGetKycStatusQuery().data?.supportEmail;
  return (
    <>
      <ListRow icon="email-outline" title={profile.email} subtitle="You sign in with this email" />
      <Card>
        <Section title="Identity" gap={12}>
          <DetailRow label="Legal name" value={profile.legalName} />
          <DetailRow label="Date of birth" value={formatDate(profile.dob)} />
          <DetailRow label="SSN" value={`Ends in ${profile.ssnLast4}`} />
          <DetailRow label="Address" value={listAddressLines(profile.address).join('\n')} />
        </Section>
      </Card>
      <Card>
        <Section title="About you" gap={12}>
          <DetailRow label="Employment" value={EMPLOYMENT_LABELS[profile.employment]} />
          <DetailRow label="Risk tolerance" value={RISK_TOLERANCE_LABELS[profile.riskTolerance]} />
          <DetailRow label="Joined" value={formatDate(profile.createdAt)} />
        </Section>
      </Card>
      <Text variant="caption" color="secondary" selectable>
        Our broker partner verified these details. To change them, write to{' '}
        {supportEmail ?? 'support'}.
      </Text>
    </>
  );
}

export function ProfileScreen() {
  const profileQuery = useGetProfileQuery();
  return (
    <Screen title="Profile" isRefreshable>
      <QueryView query={profileQuery} skeleton={<SkeletonDetails rowCount={8} />}>
        {(profile) => <ProfileDetails profile={profile} />}
      </QueryView>
    </Screen>
  );
}

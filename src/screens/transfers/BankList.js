import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { describeBank } from '../../../domain/bankLinks.js';
import { Badge } from '../../components/Badge.js';
import { IconButton, TextButton } from '../../components/Button.js';
import { ListRow } from '../../components/ListRow.js';
import { MutationDialog } from '../../components/MutationDialog.js';
import { QueryView } from '../../components/QueryView.js';
import { Section } from '../../components/Section.js';
import { SkeletonRows } from '../../components/Skeleton.js';
import { Text } from '../../components/Text.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { ROUTES } from '../../navigation/routes.js';
import { transfersApi, useGetBankLinksQuery } from '../../store/api/transfersApi.js';

const STATUS_BADGES = {
  pending: { label: 'Verifying', tone: 'warning' },
  verified: { label: 'Verified', tone: 'success' },
  failed: { label: 'Not verified', tone: 'error' },
};

function RemoveBankDialog({ bankLink, onClose }) {
  return (
    <MutationDialog
      title={`Remove ${describeBank(bankLink)}?`}
      message="Any recurring deposits from it will be paused. Transfers already on their way still finish."
      cancelLabel="Keep it"
      confirmLabel="Remove"
      isDestructive
      endpoint={transfersApi.endpoints.removeBankLink}
      argument={bankLink.id}
      onClose={onClose}
    />
  );
}

export function BankList() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const query = useGetBankLinksQuery();
  const [bankToRemove, setBankToRemove] = useState(null);

  function renderBanks(bankLinks) {
    if (bankLinks.length === 0) {
      return <Text color="secondary">Link a bank to add or withdraw cash.</Text>;
    }
    return bankLinks.map((bankLink) => (
      <ListRow
        key={bankLink.id}
        icon="bank-outline"
        title={bankLink.institutionName}
        titleBadge={<Badge {...STATUS_BADGES[bankLink.status]} />}
        subtitle={[`••${bankLink.last4}`, bankLink.failureReason].filter(Boolean).join(' · ')}
        trailing={
          <IconButton
            icon="trash-can-outline"
            label={`Remove ${describeBank(bankLink)}`}
            color="secondary"
            size={20}
            disabled={!isOnline}
            onPress={() => setBankToRemove(bankLink)}
          />
        }
      />
    ));
  }

  const linkButton = (
    <TextButton
      label="Link a bank"
      disabled={!isOnline}
      onPress={() => navigation.navigate(ROUTES.linkBank)}
    />
  );

  return (
    <Section title="Banks" gap={0} action={linkButton}>
      <QueryView query={query} skeleton={<SkeletonRows rowCount={1} />}>
        {renderBanks}
      </QueryView>
      {bankToRemove && (
        <RemoveBankDialog bankLink={bankToRemove} onClose={() => setBankToRemove(null)} />
      )}
    </Section>
  );
}

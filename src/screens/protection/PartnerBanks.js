import { PARTNER_BANKS } from '../../../domain/disclosures.js';
import { formatDate } from '../../../domain/formatTime.js';
import { describeInsuredLimit } from '../../../domain/protection.js';
import { Column } from '../../components/Layout.js';
import { ListRow } from '../../components/ListRow.js';
import { QueryView } from '../../components/QueryView.js';
import { Section } from '../../components/Section.js';
import { Text } from '../../components/Text.js';

export function PartnerBanks({ programmeQuery }) {
  return (
    <Section title={PARTNER_BANKS.title}>
      <QueryView query={programmeQuery} errorTitle="We couldn't load the banks">
        {({ banks, asOf }) => (
          <>
            {banks.length > 0 && <Text color="secondary">{PARTNER_BANKS.text}</Text>}
            <Column>
              {banks.map(({ name, city, state }) => (
                <ListRow
                  key={`${name}, ${city}, ${state}`}
                  icon="bank-outline"
                  title={name}
                  subtitle={`${city}, ${state}`}
                />
              ))}
            </Column>
            <Text variant="caption" color="secondary">
              {describeInsuredLimit(banks.length)} List from our broker partner, as of{' '}
              {formatDate(asOf)}.
            </Text>
          </>
        )}
      </QueryView>
    </Section>
  );
}

import { GENERAL_DISCLOSURES, ROTH_INCOME_NOTICE } from '../../../domain/disclosures.js';
import { TextButton } from '../../components/Button.js';
import { Explanation } from '../../components/Explanation.js';
import { FdicCard } from '../../components/FdicDisclosure.js';
import { Screen } from '../../components/Screen.js';
import { ROUTES } from '../../navigation/routes.js';

export function DisclosuresScreen({ navigation }) {
  return (
    <Screen title="Disclosures">
      <FdicCard />
      <Explanation icon="chart-line" {...GENERAL_DISCLOSURES.risk} />
      <Explanation icon="gauge" {...GENERAL_DISCLOSURES.meter} />
      <Explanation icon="history" {...GENERAL_DISCLOSURES.backtests} />
      <Explanation icon="flag-outline" {...GENERAL_DISCLOSURES.projections} />
      <Explanation icon="file-document-outline" {...GENERAL_DISCLOSURES.taxes} />
      <Explanation icon="sprout-outline" {...ROTH_INCOME_NOTICE} />
      <TextButton label="See our fees" onPress={() => navigation.navigate(ROUTES.fees)} />
    </Screen>
  );
}

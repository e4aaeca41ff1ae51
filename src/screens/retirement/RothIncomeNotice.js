import { ROTH_INCOME_NOTICE } from '../../../domain/disclosures.js';
import { Banner } from '../../components/Banner.js';

export function RothIncomeNotice({ accountType, tone }) {
  if (accountType !== 'roth_ira') return null;
  return <Banner tone={tone} title={ROTH_INCOME_NOTICE.title} message={ROTH_INCOME_NOTICE.text} />;
}

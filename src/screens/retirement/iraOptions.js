import { ACCOUNT_LABELS } from '../../../domain/accounts.js';

const IRA_OPTIONS = [
  {
    value: 'trad_ira',
    label: ACCOUNT_LABELS.trad_ira,
    icon: 'clock-outline',
    description: 'Pay tax later. Contributions may be deductible, and withdrawals are taxed.',
  },
  {
    value: 'roth_ira',
    label: ACCOUNT_LABELS.roth_ira,
    icon: 'sprout-outline',
    description: 'Pay tax now. Qualified withdrawals in retirement are tax-free.',
  },
];

/** The OptionList options for the IRA types that are not among `accounts`. */
export function listUnopenedIraOptions(accounts) {
  return IRA_OPTIONS.filter(({ value }) => !accounts.some(({ type }) => type === value));
}

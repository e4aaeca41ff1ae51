export const LEDGER_KIND_LABELS = {
  trade: 'Trade',
  transfer: 'Transfer',
  dividend: 'Dividend',
  interest: 'Interest',
  fee: 'Fee',
  match: 'Match',
};
export const LEDGER_KINDS = Object.keys(LEDGER_KIND_LABELS);

export const NOTICE_KIND_LABELS = {
  alert: 'Alerts',
  order: 'Orders',
  transfer: 'Transfers',
  account: 'Account updates',
};
export const NOTICE_KINDS = Object.keys(NOTICE_KIND_LABELS);

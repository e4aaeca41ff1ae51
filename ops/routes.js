import { useSyncExternalStore } from 'react';
import { KycQueuePage } from './pages/KycQueuePage.js';
import { LessonsPage } from './pages/lessons/LessonsPage.js';
import { MonthEndPage } from './pages/monthEnd/MonthEndPage.js';
import { ReconciliationPage } from './pages/reconciliation/ReconciliationPage.js';
import { SetAsideEventsPage } from './pages/SetAsideEventsPage.js';
import { StaffLogPage } from './pages/StaffLogPage.js';

/** `countField` names the field of GET /ops/summary that the sidebar shows. */
export const ROUTES = [
  {
    hash: '#month-end',
    label: 'Month end',
    icon: 'calendar-check-outline',
    countField: 'unpostedRunCount',
    Page: MonthEndPage,
  },
  {
    hash: '#kyc',
    label: 'KYC queue',
    icon: 'card-account-details-outline',
    countField: 'kycCaseCount',
    Page: KycQueuePage,
  },
  {
    hash: '#reconciliation',
    label: 'Reconciliation',
    icon: 'scale-balance',
    countField: 'differenceCount',
    Page: ReconciliationPage,
  },
  {
    hash: '#events',
    label: 'Set-aside events',
    icon: 'tray-alert',
    countField: 'setAsideEventCount',
    Page: SetAsideEventsPage,
  },
  {
    hash: '#lessons',
    label: 'Lessons',
    icon: 'school-outline',
    Page: LessonsPage,
    // Keeps an unsaved lesson while another page is open.
    isAlwaysMounted: true,
  },
  { hash: '#log', label: 'Staff log', icon: 'history', Page: StaffLogPage },
];

function subscribeToHash(listener) {
  window.addEventListener('hashchange', listener);
  return () => window.removeEventListener('hashchange', listener);
}

export function useCurrentRoute() {
  const currentHash = useSyncExternalStore(subscribeToHash, () => location.hash);
  return ROUTES.find(({ hash }) => hash === currentHash) ?? ROUTES[0];
}

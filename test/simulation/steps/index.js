import * as fills from './fillSteps.js';
import * as link from './linkSteps.js';
import * as market from './marketSteps.js';
import * as monthEnd from './monthEndSteps.js';
import * as orders from './orderSteps.js';
import * as schedules from './scheduleSteps.js';
import { resolveSetAsideEvent } from './staffSteps.js';
import { retrySubmission } from './submissions.js';
import * as transfers from './transferSteps.js';

/** [step, relative frequency]. A step returns false if it found nothing to act on. */
export const WEIGHTED_STEPS = [
  [orders.placeBuy, 150],
  [orders.placeSell, 90],
  [orders.cancelOpenOrder, 25],
  [orders.cancelDuringPlacement, 8],
  [retrySubmission, 10],
  [fills.fillOrder, 220],
  [fills.fillPastCap, 12],
  [fills.overfillOrder, 8],
  [fills.sendUnrecordedFill, 5],
  [fills.corruptOrderEvents, 4],
  [fills.rejectOrder, 6],
  [resolveSetAsideEvent, 40],
  [transfers.requestDeposit, 35],
  [transfers.requestWithdrawal, 15],
  [transfers.raceWithdrawalAndBuy, 8],
  [transfers.endPendingTransfer, 60],
  [transfers.returnCompletedTransfer, 5],
  [schedules.editSchedule, 8],
  [schedules.runSchedules, 10],
  [monthEnd.startMonthEndRun, 12],
  [monthEnd.processMonthEndRuns, 5],
  [monthEnd.interruptMonthEndRun, 5],
  [market.advanceClock, 40],
  [market.publishQuote, 70],
  [market.splitAsset, 4],
  [market.payDividend, 4],
  [link.sendOutbox, 90],
  [link.exchangeMessages, 20],
  [link.deliverEventsUnreliably, 90],
  [link.changeLinkMode, 30],
  [link.restartServer, 2],
];

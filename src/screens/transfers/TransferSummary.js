import { isIra } from '../../../domain/accounts.js';
import { describeBank } from '../../../domain/bankLinks.js';
import { formatCents } from '../../../domain/formatNumber.js';
import { formatWeekdayDate } from '../../../domain/formatTime.js';
import { describeRecurrence, getNextRunDate } from '../../../domain/schedules.js';
import { getNewYorkDate } from '../../../domain/time.js';
import { Banner } from '../../components/Banner.js';
import { DetailRow } from '../../components/DetailRow.js';
import { KeyFigure } from '../../components/KeyFigure.js';
import { Card } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useAccounts } from '../../hooks/useAccounts.js';
import { useServerTime } from '../../hooks/useServerTime.js';
import { useGetBankLinksQuery } from '../../store/api/transfersApi.js';

const TEXTS = {
  deposit: {
    label: 'One-time deposit',
    note: 'By confirming, you authorize this debit from your bank. You can invest the cash once it arrives.',
  },
  withdrawal: {
    label: 'Withdrawal',
    note: 'We set this cash aside now. It leaves your account when your bank receives it.',
  },
  schedule: {
    label: 'Recurring deposit',
    note: 'By confirming, you authorize these debits from your bank until you pause or cancel them in Transfers.',
  },
};

export function TransferSummary({ kind, request }) {
  const { findAccount, getAccountLabel } = useAccounts();
  const { data: bankLinks } = useGetBankLinksQuery();
  const today = getNewYorkDate(useServerTime());
  const isSchedule = kind === 'schedule';
  const isWithdrawal = request.direction === 'withdrawal';
  const { label, note } = TEXTS[isSchedule ? kind : request.direction];
  const bank = bankLinks.find(({ id }) => id === request.bankLinkId);
  const bankLabel = bank ? describeBank(bank) : 'A removed bank';
  const accountLabel = getAccountLabel(request.accountId);

  return (
    <>
      <KeyFigure label={label} value={formatCents(request.amountCents)} />
      {isWithdrawal && isIra(findAccount(request.accountId)) && (
        <Banner
          tone="warning"
          title="This withdrawal may be taxed"
          message="Money taken out of an IRA can count as income, and before age 59½ the IRS may add a 10% tax. It doesn't give you contribution room back. Ask a tax professional if you're unsure."
        />
      )}
      <Card>
        <DetailRow label="From" value={isWithdrawal ? accountLabel : bankLabel} />
        <DetailRow label="To" value={isWithdrawal ? bankLabel : accountLabel} />
        {isSchedule && (
          <>
            <DetailRow label="Repeats" value={describeRecurrence(request)} />
            <DetailRow
              label="First deposit"
              value={formatWeekdayDate(getNextRunDate(request, today))}
            />
          </>
        )}
        {Boolean(request.taxYear) && <DetailRow label="Tax year" value={request.taxYear} />}
        <DetailRow label="Transfer fee" value="None" />
      </Card>
      <Text variant="caption" color="secondary">
        {note}
      </Text>
    </>
  );
}

import { useForm, useWatch } from 'react-hook-form';
import { isIra } from '../../../domain/accounts.js';
import { formatCents } from '../../../domain/formatNumber.js';
import { evaluateTransferForm } from '../../../domain/transferForm.js';
import { useAccounts } from '../../hooks/useAccounts.js';
import { useGetBankLinksQuery, useGetIraContributionsQuery } from '../../store/api/transfersApi.js';

/** The form of a transfer or a schedule, checked on every change. Use it in a TransferDataLoader. */
export function useTransferForm(initialTerms) {
  const { findAccount, selectedAccount } = useAccounts();
  const { data: bankLinks } = useGetBankLinksQuery();
  const { control, setValue, formState } = useForm({
    defaultValues: {
      direction: initialTerms.direction,
      accountId: initialTerms.accountId ?? selectedAccount.id,
      bankLinkId: initialTerms.bankLinkId ?? null,
      amount: initialTerms.amountCents ? formatCents(initialTerms.amountCents) : '',
      frequency: initialTerms.frequency ?? 'once',
      dayOfWeek: initialTerms.dayOfWeek ?? 1,
      dayOfMonth: initialTerms.dayOfMonth ?? 1,
      taxYear: null,
    },
  });
  const formValues = useWatch({ control });
  const account = findAccount(formValues.accountId);

  // The default bank is derived, because the first one may be linked while this form is open.
  const verifiedBanks = bankLinks.filter(({ status }) => status === 'verified');
  const bank = verifiedBanks.find(({ id }) => id === formValues.bankLinkId) ?? verifiedBanks[0];
  const values = { ...formValues, bankLinkId: bank?.id };

  const isContribution = values.direction === 'deposit' && isIra(account);
  const contributionsQuery = useGetIraContributionsQuery(undefined, {
    skip: !isContribution,
    refetchOnMountOrArgChange: true,
  });
  const openYears = isContribution ? (contributionsQuery.currentData ?? []) : [];
  const contributions =
    openYears.find(({ taxYear }) => taxYear === values.taxYear) ?? openYears[0] ?? null;

  const evaluation = evaluateTransferForm(values, { account, contributions });
  const isRoomUnknown = isContribution && contributions === null;
  return {
    ...evaluation,
    canSubmit: Boolean(evaluation.submission && bank) && !isRoomUnknown,
    isDirty: formState.isDirty,
    control,
    values,
    account,
    bankLinks,
    verifiedBanks,
    isContribution,
    contributions,
    contributionsQuery,
    changeValue: (name, value) => setValue(name, value, { shouldDirty: true }),
  };
}

import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ACCOUNT_LABELS } from '../../domain/accounts.js';
import { useGetAccountsQuery } from '../store/api/accountsApi.js';
import { preferencesChanged, selectSelectedAccountId } from '../store/preferencesSlice.js';

const NO_ACCOUNTS = [];

/** The user's accounts, and the one that is chosen across Dashboard, Cash and the ticket. */
export function useAccounts() {
  const dispatch = useDispatch();
  const query = useGetAccountsQuery();
  const selectedAccountId = useSelector(selectSelectedAccountId);
  const accounts = query.data ?? NO_ACCOUNTS;
  const findAccount = (accountId) => accounts.find((account) => account.id === accountId);
  const selectAccount = useCallback(
    (accountId) => dispatch(preferencesChanged({ selectedAccountId: accountId })),
    [dispatch],
  );

  return {
    query,
    accounts,
    findAccount,
    selectAccount,
    selectedAccount: findAccount(selectedAccountId) ?? accounts[0],
    getAccountLabel: (accountId) => ACCOUNT_LABELS[findAccount(accountId)?.type] ?? '',
    accountOptions: accounts.map(({ id, type }) => ({ value: id, label: ACCOUNT_LABELS[type] })),
  };
}

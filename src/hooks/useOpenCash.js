import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { ROUTES } from '../navigation/routes.js';
import { preferencesChanged } from '../store/preferencesSlice.js';

/** Returns openCash(accountId), for every place that shows an account's available cash. */
export function useOpenCash() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return (accountId) => {
    dispatch(preferencesChanged({ selectedAccountId: accountId }));
    navigation.navigate(ROUTES.cash);
  };
}

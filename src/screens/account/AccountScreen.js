import { useSelector } from 'react-redux';
import { ListRow } from '../../components/ListRow.js';
import { Screen } from '../../components/Screen.js';
import { SignOutButton } from '../../components/SignOutButton.js';
import { selectSessionUser } from '../../store/sessionSlice.js';

export function AccountScreen() {
  const user = useSelector(selectSessionUser);
  return (
    <Screen title="Account">
      <ListRow icon="account-outline" title={user?.email} />
      <SignOutButton />
    </Screen>
  );
}

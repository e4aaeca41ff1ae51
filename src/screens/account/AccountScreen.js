import { useNavigation } from '@react-navigation/native';
import { Divider } from '../../components/Layout.js';
import { ListRow } from '../../components/ListRow.js';
import { Screen } from '../../components/Screen.js';
import { Section } from '../../components/Section.js';
import { SignOutButton } from '../../components/SignOutButton.js';
import { ROUTES } from '../../navigation/routes.js';
import { ProfileHeader } from './ProfileHeader.js';
import { ThemeRow } from './ThemeRow.js';

function LinkRow({ icon, title, routeName }) {
  const navigation = useNavigation();
  return <ListRow icon={icon} title={title} onPress={() => navigation.navigate(routeName)} />;
}

export function AccountScreen() {
  return (
    <Screen title="Account">
      <ProfileHeader />
      <Section title="Money" gap={0}>
        <LinkRow icon="bank-outline" title="Transfers and banks" routeName={ROUTES.transfers} />
        <LinkRow icon="history" title="Activity" routeName={ROUTES.activity} />
        <LinkRow icon="file-document-outline" title="Statements" routeName={ROUTES.statements} />
        <LinkRow icon="gift-outline" title="Match and life insurance" routeName={ROUTES.match} />
        <LinkRow icon="receipt-text-outline" title="Fees" routeName={ROUTES.fees} />
      </Section>
      <Divider />
      <Section title="Settings" gap={0}>
        <LinkRow
          icon="bell-outline"
          title="Notifications"
          routeName={ROUTES.notificationSettings}
        />
        <LinkRow icon="lock-outline" title="Change password" routeName={ROUTES.changePassword} />
        <ThemeRow />
      </Section>
      <Divider />
      <Section title="Legal" gap={0}>
        <LinkRow icon="shield-outline" title="What is protected" routeName={ROUTES.protection} />
        <LinkRow icon="scale-balance" title="Disclosures" routeName={ROUTES.disclosures} />
      </Section>
      <SignOutButton />
    </Screen>
  );
}

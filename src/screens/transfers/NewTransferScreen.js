import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, IconButton } from '../../components/Button.js';
import { DiscardPrompt } from '../../components/DiscardPrompt.js';
import { FdicCard } from '../../components/FdicDisclosure.js';
import { PendingMoneyNotices } from '../../components/PendingMoneyNotices.js';
import { Screen } from '../../components/Screen.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { ROUTES } from '../../navigation/routes.js';
import { TransferDataLoader } from './TransferDataLoader.js';
import { DepositFields, WithdrawalFields } from './TransferFields.js';
import { UnansweredTransferBanner, selectUnansweredKind } from './UnansweredTransferBanner.js';
import { useTransferForm } from './useTransferForm.js';

const TITLES = { deposit: 'Add cash', withdrawal: 'Withdraw' };

function NewTransferForm({ navigation, initialTerms }) {
  const { direction } = initialTerms;
  const isDeposit = direction === 'deposit';
  const isOnline = useIsOnline();
  const form = useTransferForm(initialTerms);
  // Until it is resolved, an identical request would reuse its key and a different one would lose it.
  const hasUnansweredRequest = Boolean(useSelector(selectUnansweredKind));

  function openReview() {
    Keyboard.dismiss();
    navigation.navigate(ROUTES.transferReview, form.submission);
  }

  return (
    <Screen
      title={TITLES[direction]}
      actions={
        <IconButton
          icon="history"
          label="Transfer history and banks"
          onPress={() => navigation.navigate(ROUTES.transfers)}
        />
      }
      footer={
        <Button
          label={`Review ${direction}`}
          disabled={!isOnline || !form.canSubmit || hasUnansweredRequest}
          onPress={openReview}
        />
      }
    >
      <UnansweredTransferBanner />
      {isDeposit ? <DepositFields form={form} /> : <WithdrawalFields form={form} />}
      <PendingMoneyNotices account={form.account} />
      {isDeposit && <FdicCard />}
      <DiscardPrompt
        hasUnsavedInput={form.isDirty && form.values.amount !== '' && !hasUnansweredRequest}
        title={`Discard this ${direction}?`}
      />
    </Screen>
  );
}

export function NewTransferScreen({ navigation, route: { params } }) {
  return (
    <TransferDataLoader title={TITLES[params.direction]} accountId={params.accountId}>
      <NewTransferForm navigation={navigation} initialTerms={params} />
    </TransferDataLoader>
  );
}

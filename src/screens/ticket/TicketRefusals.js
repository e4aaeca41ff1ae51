import { useNavigation } from '@react-navigation/native';
import { formatCents } from '../../../domain/formatNumber.js';
import { Banner } from '../../components/Banner.js';
import { TextButton } from '../../components/Button.js';
import { ROUTES } from '../../navigation/routes.js';
import { NothingToSellBanner } from './NothingToSellBanner.js';

const CODES_FIXED_BY_DEPOSIT = ['insufficient_cash', 'debt_outstanding'];

/** The "Add cash" action for a refusal that a deposit would fix, or null. */
export function useAddCashAction(refusal, accountId) {
  const navigation = useNavigation();
  if (!CODES_FIXED_BY_DEPOSIT.includes(refusal?.code)) return null;
  return {
    label: 'Add cash',
    onPress: () => navigation.navigate(ROUTES.newTransfer, { direction: 'deposit', accountId }),
  };
}

function getLimitOrderAction({ changeOrderType }) {
  return { label: 'Use a limit order', onPress: () => changeOrderType('limit') };
}

/** A refusal that belongs to no single field, with its way forward. */
export function TicketRefusalBanner({ ticket }) {
  const { marketRefusal, refusal, fieldErrors, values } = ticket;
  const addCashAction = useAddCashAction(refusal, values.accountId);
  if (values.side === 'sell' && !ticket.market.holding)
    return <NothingToSellBanner ticket={ticket} />;
  if (marketRefusal) {
    return (
      <Banner
        tone="warning"
        message={marketRefusal.message}
        actions={[getLimitOrderAction(ticket)]}
      />
    );
  }
  if (!refusal || fieldErrors.size || fieldErrors.limitPrice) return null;
  return (
    <Banner tone="error" message={refusal.message} actions={addCashAction ? [addCashAction] : []} />
  );
}

/** The way forward from the amount field's error. */
export function SizeRefusalAction({ ticket }) {
  const { refusal, fieldErrors, terms, values, market, changeValues } = ticket;
  const addCashAction = useAddCashAction(refusal, values.accountId);
  if (!fieldErrors.size) return null;
  if (addCashAction) return <TextButton {...addCashAction} />;
  if (refusal?.code !== 'collar_exceeds_cash') return null;
  if (!market.asset.fractional) return <TextButton {...getLimitOrderAction(ticket)} />;
  const size = formatCents(terms.estimatedCents);
  return (
    <TextButton
      label={`Buy ${size} worth instead`}
      onPress={() => changeValues({ sizeUnit: 'dollars', size })}
    />
  );
}

import { Decimal } from '../../domain/decimal.js';

/** For each kind of difference, a Map from subject to value. A missing subject counts as 0. */
function getValuesByKind({ cashCents, positions, openOrderIds }) {
  return {
    cash: new Map([['', String(cashCents)]]),
    position: new Map(positions.map(({ symbol, quantity }) => [symbol, quantity])),
    order: new Map(openOrderIds.map((orderId) => [orderId, '1'])),
  };
}

function compareValues(kind, subject, ourValue = '0', partnerValue = '0') {
  const delta = Decimal(ourValue).minus(partnerValue).toString();
  return { kind, subject, ourValue, partnerValue, delta };
}

/** Each side is { cashCents, positions, openOrderIds }, or undefined if it lacks the account. */
export function listDifferences(ourBooks, partnerBooks) {
  if (!partnerBooks) return [compareValues('account', '', '1', '0')];
  if (!ourBooks) return [compareValues('account', '', '0', '1')];

  const partnerValuesByKind = getValuesByKind(partnerBooks);
  return Object.entries(getValuesByKind(ourBooks))
    .flatMap(([kind, ourValues]) => {
      const partnerValues = partnerValuesByKind[kind];
      return [...new Set([...ourValues.keys(), ...partnerValues.keys()])].map((subject) =>
        compareValues(kind, subject, ourValues.get(subject), partnerValues.get(subject)),
      );
    })
    .filter(({ delta }) => delta !== '0');
}

// Every bank here is made up.
import { createSeed } from './prices/noise.js';

export const PROGRAMME = {
  banks: [
    { name: 'Alder Ferry Bank', city: 'Portland', state: 'OR' },
    { name: 'Copper Kettle Savings Bank', city: 'Duluth', state: 'MN' },
    { name: 'Larkspur Valley Trust', city: 'Boise', state: 'ID' },
    { name: 'Tern Harbor National Bank', city: 'Portsmouth', state: 'NH' },
    { name: 'Juniper Mesa Bank', city: 'Santa Fe', state: 'NM' },
  ],
  isSipcMember: true,
};

const CUSTOMER_BANK_NAMES = ['Maple Wharf Bank', 'Quarry Hill Credit Union', 'Heron Lake Savings'];

export function getInstitutionName(routingNumber) {
  return CUSTOMER_BANK_NAMES.at(createSeed(String(routingNumber)) % CUSTOMER_BANK_NAMES.length);
}

import { TEST_PASSWORD } from '../stack/testUsers.js';

const createLogin = (login) => ({ ...login, password: TEST_PASSWORD });

export const TEST_LOGINS = {
  investor: createLogin({
    label: 'Lived-in portfolio',
    role: 'investor',
    email: 'maya@truepenny.example',
    legalName: 'Maya Okafor',
  }),
  newcomer: createLogin({
    label: 'Empty account',
    role: 'investor',
    email: 'sam@truepenny.example',
    legalName: 'Sam Lindqvist',
  }),
  staff: createLogin({ label: 'Operations staff', role: 'staff', email: 'ops@truepenny.example' }),
};

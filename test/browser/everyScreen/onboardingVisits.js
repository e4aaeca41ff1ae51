import { MAGIC_INPUTS } from '../../../dev/partner/magicInputs.js';
import { ROUTES } from '../../../src/navigation/routes.js';
import { PASSWORD, readMailedCode } from '../../support/onboarding.js';
import { LONG_EMAIL, LONG_NAME } from './largeInvestor.js';
import { createVisit, fillField, tapButtons, tapRadio } from './steps.js';

async function enterMailedCode({ app, stack }) {
  await app.fillField('6-digit code', await readMailedCode(stack, LONG_EMAIL));
}

/** From Welcome to a rejected identity check. */
export const ONBOARDING_VISITS = [
  createVisit(ROUTES.welcome, 'Start investing'),
  createVisit(ROUTES.welcome, 'Our one fee', tapButtons(/^Commission-free/)),
  createVisit(ROUTES.signIn, 'Welcome back', tapButtons('Close', 'Sign in')),
  createVisit(ROUTES.forgotPassword, 'Reset your password', tapButtons('Forgot your password?')),
  createVisit(
    ROUTES.signUp,
    'Create your account',
    tapButtons('Back', 'Back', 'Create an account'),
  ),
  createVisit(
    ROUTES.verifyEmail,
    'Check your email',
    fillField('Email', LONG_EMAIL),
    tapButtons('Email me a code'),
  ),
  createVisit(ROUTES.verifyEmail, 'Choose a password', enterMailedCode, tapButtons('Continue')),
  createVisit(
    ROUTES.identity,
    'Step 1',
    fillField('Password', PASSWORD),
    tapButtons('Create account'),
  ),
  createVisit(
    ROUTES.identity,
    'Step 2',
    fillField('Full legal name', LONG_NAME),
    fillField('Date of birth', '4/25/1990'),
    tapButtons('Continue'),
  ),
  createVisit(
    ROUTES.identity,
    'Step 3',
    fillField('Social Security number', MAGIC_INPUTS.rejectedSsn),
    tapButtons('Continue'),
  ),
  createVisit(
    ROUTES.identity,
    'Step 4',
    fillField('Street address', '12345 North Martin Luther King Junior Boulevard'),
    fillField('City', 'Rancho Santa Margarita'),
    fillField('State', 'CA'),
    fillField('ZIP code', '92688'),
    tapButtons('Continue'),
  ),
  createVisit(ROUTES.identity, 'keep losses small', tapButtons(/^Risk tolerance/)),
  createVisit(
    ROUTES.identityStatus,
    'Contact support',
    tapRadio(/^Medium/),
    tapButtons(/^Employment/),
    tapRadio('Employed'),
    tapButtons('Verify my identity'),
  ),
];

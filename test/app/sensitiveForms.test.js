import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { SignInScreen } from '../../src/screens/auth/SignInScreen.js';
import { VerifyEmailScreen } from '../../src/screens/auth/VerifyEmailScreen.js';
import { IdentityScreen } from '../../src/screens/onboarding/IdentityScreen.js';
import { LinkBankScreen } from '../../src/screens/transfers/LinkBankScreen.js';
import { startSession } from '../../src/store/sessionThunks.js';
import { createStore } from '../../src/store/store.js';
import { BANK_ACCOUNT, PASSWORD } from '../support/onboarding.js';

const Stack = createStackNavigator();
const EMAIL = 'riley@truepenny.example';
const SERVER_ERROR = { code: 'internal', message: 'The server failed.' };

/** Returns a recorder of every store state, navigation state, storage write and crash report. */
async function renderWithRecorder(component) {
  const recorder = jest.fn(async () => {});
  const storage = { getItem: async () => null, setItem: recorder, removeItem: recorder };
  const store = createStore({
    apiUrl: 'https://truepenny.example',
    secureStorage: storage,
    cacheStorage: storage,
    crashReporter: { captureError: recorder, recordFailedCall: recorder },
    liveConnection: { subscribe() {} },
  });
  store.subscribe(() => recorder(store.getState()));
  await store.dispatch(startSession({ token: 'token', user: { id: 'user', email: EMAIL } }));
  render(
    <Provider store={store}>
      <NavigationContainer onStateChange={recorder}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Form" component={component} initialParams={{ email: EMAIL }} />
        </Stack.Navigator>
      </NavigationContainer>
    </Provider>,
  );
  return recorder;
}

async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function submitFields(textsByLabel, buttonLabel = 'Continue') {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
  await pressControl(buttonLabel);
}

async function submitIdentity(ssn) {
  await submitFields({ 'Full legal name': 'Riley Navarro', 'Date of birth': 'April 25, 1990' });
  await submitFields({ 'Social Security number': ssn });
  await submitFields({
    'Street address': '12 Alder Way',
    City: 'Dayton',
    State: 'OH',
    'ZIP code': '45402',
  });
  await pressControl(/^Employment/);
  await pressControl('Student', 'radio');
  await pressControl(/^Risk tolerance/);
  await pressControl(/^Low/, 'radio');
  await pressControl('Verify my identity');
}

beforeEach(() => {
  jest.useFakeTimers();
  // A failure, because only failures reach the crash reporter.
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async () => Response.json({ error: SERVER_ERROR }, { status: 500 }));
});

test.each([
  { name: 'SSN', component: IdentityScreen, secret: '536847219', submitSecret: submitIdentity },
  {
    name: 'password',
    component: SignInScreen,
    secret: PASSWORD,
    submitSecret: (password) => submitFields({ Email: EMAIL, Password: password }, 'Sign in'),
  },
  {
    name: 'one-time code',
    component: VerifyEmailScreen,
    secret: '904417',
    submitSecret: (code) => submitFields({ '6-digit code': code }),
  },
  {
    name: 'bank account number',
    component: LinkBankScreen,
    secret: BANK_ACCOUNT.accountNumber,
    submitSecret: (accountNumber) =>
      submitFields(
        { 'Routing number': BANK_ACCOUNT.routingNumber, 'Account number': accountNumber },
        'Link bank',
      ),
  },
])('the $name is sent once and kept nowhere', async ({ component, secret, submitSecret }) => {
  const recorder = await renderWithRecorder(component);
  await submitSecret(secret);
  await screen.findByText(SERVER_ERROR.message);

  const requestBodies = await Promise.all(fetch.mock.calls.map(([request]) => request.text()));
  expect(requestBodies).toEqual([expect.stringContaining(secret)]);
  expect(recorder).toHaveBeenCalledWith(expect.objectContaining({ status: 500 }));
  expect(JSON.stringify(recorder.mock.calls)).not.toContain(secret);
});

import { configure, screen, userEvent } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

configure({ asyncUtilTimeout: 20_000 });

/** Runs index.js with `apiUrl`, and returns the component that it registers. */
export function loadEntry(apiUrl) {
  // A real server's replies arrive at any time, so they cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  process.env.APP_API_URL = apiUrl;
  delete process.env.APP_SENTRY_DSN;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../../index.js');
  const [, getComponent] = registerComponent.mock.lastCall;
  return getComponent();
}

export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function signIn({ email, password }) {
  await pressControl('button', 'Sign in');
  await fillField('Email', email);
  await fillField('Password', password);
  await pressControl('button', 'Sign in');
}

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from '../../src/components/ErrorBoundary.js';
import { ServicesContext } from '../../src/services/services.js';

const RENDER_ERROR = new Error('Render failed');
const crashReporter = { captureError: jest.fn() };
let shouldThrow;

function UnstableScreen() {
  if (shouldThrow) throw RENDER_ERROR;
  return <Text>Dashboard</Text>;
}

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  shouldThrow = true;
  render(
    <ServicesContext value={{ crashReporter }}>
      <ErrorBoundary>
        <UnstableScreen />
      </ErrorBoundary>
    </ServicesContext>,
  );
});

test('a render error is reported', () => {
  expect(crashReporter.captureError.mock.calls).toEqual([[RENDER_ERROR]]);
});

test('"Back to start" mounts the children again', () => {
  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Back to start' }));
  expect(screen.getByText('Dashboard')).toBeOnTheScreen();
});

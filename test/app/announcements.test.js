import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Banner, ErrorBanner } from '../../src/components/Banner.js';
import { FieldError } from '../../src/components/TextField.js';

const getAnnouncements = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

test('a field error is announced', () => {
  render(<FieldError message="Minimum is $5" />);
  expect(getAnnouncements()).toEqual(['Minimum is $5']);
});

test('a failed call is announced', () => {
  render(<ErrorBanner error={{ message: 'Exceeds holdings' }} />);
  expect(getAnnouncements()).toEqual(['Exceeds holdings']);
});

test('a neutral banner is not announced', () => {
  render(<Banner message="Not FDIC insured" />);
  expect(getAnnouncements()).toEqual([]);
});

import { render, screen } from '@testing-library/react-native';
import { ScrubArea } from '../../src/components/ScrubArea.js';

const TOUCH_START = { pageX: 116, pageY: 300, locationX: 100 };
const onScrub = jest.fn();
const createMoveEvent = (deltaX, deltaY) => ({
  nativeEvent: {
    pageX: TOUCH_START.pageX + deltaX,
    pageY: TOUCH_START.pageY + deltaY,
    locationX: 0,
  },
});

beforeEach(() => {
  render(<ScrubArea isEnabled onScrub={onScrub} aria-label="Chart" />);
  screen.getByLabelText('Chart').props.onResponderGrant({ nativeEvent: TOUCH_START });
});

test('a horizontal drag is claimed and blocks native scrolling', () => {
  expect(screen.root.props.onMoveShouldSetResponder(createMoveEvent(6, 2))).toBe(true);
  expect(screen.root.props.onResponderGrant()).toBe(true);
});

test('a vertical drag is left to the scroll view', () => {
  expect(screen.root.props.onMoveShouldSetResponder(createMoveEvent(6, 7))).toBe(false);
});

test('the offset stays relative to the area when the finger moves over another view', () => {
  screen.root.props.onResponderMove(createMoveEvent(40, 200));
  expect(onScrub).toHaveBeenLastCalledWith(140);
});

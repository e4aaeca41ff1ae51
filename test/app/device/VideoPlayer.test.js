import { fireEvent, render, screen } from '@testing-library/react-native';
import { VideoPlayer } from '../../../device/VideoPlayer.js';

const PROPS = {
  url: 'https://videos.truepenny.example/basics.mp4',
  label: 'Basics',
  startPositionSec: 91,
  onProgress: jest.fn(),
  onPause: jest.fn(),
  onEnd: jest.fn(),
  onError: jest.fn(),
};

const getNativeView = () => screen.UNSAFE_getByType('RCTVideo');
const emitNativeEvent = (name, nativeEvent) => fireEvent(getNativeView(), name, { nativeEvent });

beforeEach(() => {
  render(<VideoPlayer {...PROPS} />);
});

test('playback starts at startPositionSec, in milliseconds', () => {
  expect(getNativeView().props.src).toMatchObject({ uri: PROPS.url, startPosition: 91_000 });
});

test('a later startPositionSec does not reload the video', () => {
  screen.rerender(<VideoPlayer {...PROPS} startPositionSec={95} />);
  expect(getNativeView().props.src.startPosition).toBe(91_000);
});

test('progress is reported in seconds', () => {
  emitNativeEvent('videoProgress', { currentTime: 92.5 });
  expect(PROPS.onProgress).toHaveBeenCalledWith(92.5);
});

test.each([
  [{ isPlaying: false, isSeeking: false }, 1],
  [{ isPlaying: false, isSeeking: true }, 0],
  [{ isPlaying: true, isSeeking: false }, 0],
])('the playback state %j calls onPause %i times', (state, expectedCount) => {
  emitNativeEvent('videoPlaybackStateChanged', state);
  expect(PROPS.onPause).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  ['videoEnd', 'onEnd'],
  ['videoError', 'onError'],
])('the %s event calls %s', (eventName, propName) => {
  emitNativeEvent(eventName, {});
  expect(PROPS[propName]).toHaveBeenCalledTimes(1);
});

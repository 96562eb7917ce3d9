import { fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, ScrollView } from 'react-native';

import { runAction } from '../actions';
import { renderApp } from '../renderApp';

const LARGEST_FONT_SCALE = 3.571;
const FOOTER_HEIGHT = 76;
const DEFAULT_WINDOW = Dimensions.get('window');

beforeEach(() => Dimensions.set({ window: DEFAULT_WINDOW }));

function renderWithLargestText() {
  Dimensions.set({ window: { ...DEFAULT_WINDOW, fontScale: LARGEST_FONT_SCALE } });
  return renderApp();
}

function showKeyboard() {
  return runAction(() =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 336 } }),
  );
}

function emitFooterLayout() {
  fireEvent(screen.getByRole('button', { name: /^Time:/ }), 'layout', {
    nativeEvent: { layout: { height: FOOTER_HEIGHT } },
  });
}

test('moves Save into the scrolling form at the largest text size', async () => {
  await renderWithLargestText();

  const form = within(screen.UNSAFE_getByType(ScrollView));
  expect(form.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('reserves the height of the pinned footer while the keyboard is visible', async () => {
  await renderApp();
  emitFooterLayout();

  await showKeyboard();

  const spacers = screen.root.findAll((node) => node.props.style?.height === FOOTER_HEIGHT);
  expect(spacers).not.toHaveLength(0);
});

test('scrolls Save into view once it has moved above the keyboard', async () => {
  await renderApp();
  await showKeyboard();
  const { scrollToEnd } = screen.UNSAFE_getByType(ScrollView).instance;
  scrollToEnd.mockClear();

  emitFooterLayout();

  expect(scrollToEnd).toHaveBeenCalledTimes(1);
});

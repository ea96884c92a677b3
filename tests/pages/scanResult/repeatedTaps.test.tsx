import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, pressButton, runAction } from '../../support/actions';
import { renderConfirmSheet, renderScanResult } from '../../support/renderApp';

const CONFIRM_POSITION = { pageX: 195, pageY: 730 };

/** Sends the capture phase of a touch, which `userEvent.press` omits. */
function startTouch(position: typeof CONFIRM_POSITION) {
  const title = screen.getByText('Scan result', { includeHiddenElements: true });
  fireEvent(title, 'startShouldSetResponderCapture', { nativeEvent: position });
}

async function tapButton(name: string, { position = CONFIRM_POSITION, delayMs = 200 } = {}) {
  await advanceTime(delayMs);
  startTouch(position);
  await pressButton(name);
}

test('does not open the card behind Confirm', async () => {
  await renderConfirmSheet();
  await tapButton('Confirm');

  await tapButton('Vacuum, 10 minutes');

  expect(screen.queryByText('Confirm redemption')).not.toBeOnTheScreen();
});

test('does not open the card behind Confirm after taps throughout a slow request', async () => {
  const { api } = await renderConfirmSheet();
  const releaseResponse = api.delayNextResponse('POST /redemptions');
  await tapButton('Confirm');
  await tapButton('Confirm');
  await tapButton('Confirm');
  await runAction(releaseResponse);

  await tapButton('Vacuum, 10 minutes');

  expect(screen.queryByText('Confirm redemption')).not.toBeOnTheScreen();
});

test.each([
  { description: 'at once at the same position', options: {}, expectedCount: 0 },
  { description: 'after a pause', options: { delayMs: 500 }, expectedCount: 1 },
  {
    description: 'at once at another position',
    options: { position: { pageX: 195, pageY: 330 }, delayMs: 0 },
    expectedCount: 1,
  },
])(
  'makes $expectedCount redemptions when Confirm follows the card $description',
  async ({ options, expectedCount }) => {
    const { api } = await renderScanResult();
    await tapButton('Premium car wash');

    await tapButton('Confirm', options);

    expect(api.countRequests('POST /redemptions')).toBe(expectedCount);
  },
);

test('accepts an activation without a touch after an ignored tap', async () => {
  const { api } = await renderScanResult();
  await tapButton('Premium car wash');
  await tapButton('Confirm');
  await advanceTime(500);

  await pressButton('Confirm');

  expect(api.countRequests('POST /redemptions')).toBe(1);
});

test('keeps the sheet open when the second tap lands on the backdrop', async () => {
  await renderScanResult();
  await tapButton('Premium car wash');
  startTouch(CONFIRM_POSITION);

  await runAction(() => fireGestureHandler(getByGestureTestId('sheetBackdrop')));

  expect(screen.getByText('Confirm redemption')).toBeOnTheScreen();
});

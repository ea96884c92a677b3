import { screen, userEvent } from '@testing-library/react-native';

import { SAMPLE_CODES } from '../../dev/sampleCodes';
import { fillField, pressButton } from '../support/actions';
import { renderScanResult, renderSignedInApp } from '../support/renderApp';

async function renderManualEntry() {
  const app = await renderSignedInApp();
  await pressButton('Enter code manually');
  return app;
}

async function submitCode(code: string) {
  await fillField('Customer code', code);
  await pressButton('Check code');
}

test('focuses a field that does not autocorrect', async () => {
  await renderManualEntry();

  expect(screen.getByLabelText('Customer code').props).toMatchObject({
    autoFocus: true,
    autoCorrect: false,
  });
});

test('submits on Enter', async () => {
  await renderManualEntry();

  await userEvent.type(screen.getByLabelText('Customer code'), SAMPLE_CODES.account, {
    submitEditing: true,
  });

  expect(await screen.findByText('Valid')).toBeOnTheScreen();
});

test.each([
  { code: '      ', expectedError: 'Enter the code' },
  { code: ' ABCDE ', expectedError: 'Enter at least 6 characters' },
  { code: 'A'.repeat(65), expectedError: 'Enter at most 64 characters' },
])('shows $expectedError and makes no lookup', async ({ code, expectedError }) => {
  const { api } = await renderManualEntry();

  await submitCode(code);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(api.countRequests('GET /lookup')).toBe(0);
});

test.each([6, 64])('looks up a code of %i characters', async (length) => {
  await renderManualEntry();

  await submitCode(` ${'A'.repeat(length)} `);

  expect(screen.getByText('Unrecognised')).toBeOnTheScreen();
});

test('does not debounce a code that was just scanned', async () => {
  await renderScanResult(SAMPLE_CODES.account);
  await pressButton('Scan next');
  await pressButton('Enter code manually');

  await submitCode(SAMPLE_CODES.account);

  expect(screen.getByText('Valid')).toBeOnTheScreen();
});

test('opens from an unrecognised scan', async () => {
  await renderScanResult('UNKNOWN-CODE');

  await pressButton('Enter code manually');

  expect(screen.getByLabelText('Customer code')).toBeOnTheScreen();
});

test('keeps an unrecognised code for correction', async () => {
  await renderManualEntry();
  await submitCode('7K3M9Q2XH4TX');

  await pressButton('Enter code manually');

  expect(screen.getByLabelText('Customer code')).toHaveDisplayValue('7K3M9Q2XH4TX');
});

test("clears a customer's code", async () => {
  await renderManualEntry();
  await submitCode(SAMPLE_CODES.account);

  await pressButton('Back');

  expect(screen.getByLabelText('Customer code')).toHaveDisplayValue('');
});

test('retries the typed code after a failed lookup', async () => {
  const { api } = await renderManualEntry();
  api.failNextRequest('GET /lookup');
  await submitCode(SAMPLE_CODES.account);

  await pressButton('Retry');

  expect(screen.getByText('Valid')).toBeOnTheScreen();
});

test('selects the code after a failed lookup', async () => {
  const { api } = await renderManualEntry();
  api.failNextRequest('GET /lookup');

  await submitCode(SAMPLE_CODES.account);

  expect(screen.getByLabelText('Customer code')).toHaveProp('selection', { start: 0, end: 12 });
});

import { screen } from '@testing-library/react-native';

import { ACTIVE_OPERATOR, DISABLED_OPERATOR } from '../../dev/testLogins';
import { pressButton, pressControl, submitSignIn } from '../support/actions';
import { renderApp } from '../support/renderApp';

test.each([ACTIVE_OPERATOR.login, ` ${ACTIVE_OPERATOR.login} `])(
  'opens Scanner for the login %p',
  async (login) => {
    await renderApp();

    await submitSignIn({ ...ACTIVE_OPERATOR, login });

    expect(screen.getByRole('tab', { name: 'Scanner' })).toBeSelected();
  },
);

test('requires both fields', async () => {
  await renderApp();

  await pressButton('Sign in');

  expect(screen.getByText('Enter your email or username')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password')).toBeOnTheScreen();
});

test.each(['ruta@', 'ruta@example', 'ru ta@example.com'])(
  'refuses the malformed email %p',
  async (login) => {
    const { api } = await renderApp();

    await submitSignIn({ ...ACTIVE_OPERATOR, login });

    expect(screen.getByText('Enter a valid email address')).toBeOnTheScreen();
    expect(api.countRequests('POST /auth/sign-in')).toBe(0);
  },
);

test('sends a login without @ as a username', async () => {
  const { api } = await renderApp();

  await submitSignIn({ ...ACTIVE_OPERATOR, login: 'ruta' });

  expect(api.countRequests('POST /auth/sign-in')).toBe(1);
});

test('does not trim the password', async () => {
  await renderApp();

  await submitSignIn({ ...ACTIVE_OPERATOR, password: `${ACTIVE_OPERATOR.password} ` });

  expect(screen.getByRole('alert')).toHaveTextContent('Wrong credentials');
});

test('reports a disabled account', async () => {
  await renderApp();

  await submitSignIn(DISABLED_OPERATOR);

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Account disabled – contact your administrator',
  );
});

test.each([
  { errorCode: 'TOO_MANY_ATTEMPTS', expectedMessage: /Too many attempts/ },
  { errorCode: 'SERVICE_UNAVAILABLE', expectedMessage: /The server isn’t responding/ },
  { errorCode: 'VALIDATION_ERROR', expectedMessage: /Wrong credentials/ },
  { errorCode: 'NOT_FOUND', expectedMessage: /Something went wrong/ },
] as const)('shows a message for $errorCode', async ({ errorCode, expectedMessage }) => {
  const { api } = await renderApp();
  api.refuseNextRequest('POST /auth/sign-in', errorCode);

  await submitSignIn();

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('keeps the typed credentials after a network error', async () => {
  const { api } = await renderApp();
  api.failNextRequest('POST /auth/sign-in');

  await submitSignIn();

  expect(screen.getByLabelText('Email or username')).toHaveDisplayValue(ACTIVE_OPERATOR.login);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(ACTIVE_OPERATOR.password);
});

test('reveals the password on request', async () => {
  await renderApp();

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('translates a visible field error when the language changes', async () => {
  await renderApp();
  await pressButton('Sign in');

  await pressControl('radio', 'LT');

  expect(screen.getByText('Įveskite slaptažodį')).toBeOnTheScreen();
});

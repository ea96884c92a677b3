import { screen } from '@testing-library/react-native';
import { Appearance, Linking } from 'react-native';

import { FakeApi } from '../../dev/fakeApi/FakeApi';
import { SAMPLE_CODES } from '../../dev/sampleCodes';
import { darkColors } from '../../src/theme/colors';
import {
  pressButton,
  pressControl,
  scanCode,
  selectTab,
  setConnection,
  submitSignIn,
} from '../support/actions';
import { renderApp, renderSignedInApp } from '../support/renderApp';

async function renderSettings(api = new FakeApi()) {
  const app = await renderSignedInApp({ api });
  await selectTab('Settings');
  return app;
}

describe('language', () => {
  test.each([
    { deviceLanguage: 'lt', expectedLabel: 'Prisijungti' },
    { deviceLanguage: 'pl', expectedLabel: 'Sign in' },
  ])(
    'shows $expectedLabel on a device set to $deviceLanguage',
    async ({ deviceLanguage, expectedLabel }) => {
      await renderApp({ deviceLanguage });

      expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
    },
  );

  test("is not changed by the operator's locale at sign-in", async () => {
    const { api } = await renderApp();
    api.backend.operator.locale = 'lt';

    await submitSignIn();

    expect(screen.getByRole('tab', { name: 'Scanner' })).toBeOnTheScreen();
  });

  test('applies to service names, plurals and dates', async () => {
    await renderSettings();
    await pressControl('radio', 'Lietuvių');
    await selectTab('Skaitytuvas');

    await scanCode(SAMPLE_CODES.account);

    expect(screen.getByRole('button', { name: 'Aukščiausios klasės plovimas' })).toHaveTextContent(
      /Liko 2 kartaiGalioja iki 2027-03-30/,
    );
  });

  test("is saved as the operator's locale", async () => {
    const { api } = await renderSettings();

    await pressControl('radio', 'Lietuvių');

    expect(api.backend.operator.locale).toBe('lt');
  });

  test('changes while offline', async () => {
    const { api } = await renderSettings();
    await setConnection(api, false);

    await pressControl('radio', 'Lietuvių');

    expect(screen.getByRole('heading', { name: 'Nustatymai' })).toBeOnTheScreen();
  });

  test('survives sign-out', async () => {
    await renderSettings();
    await pressControl('radio', 'Lietuvių');
    await pressButton('Atsijungti');

    await pressButton('Atsijungti');

    expect(screen.getByRole('button', { name: 'Prisijungti' })).toBeOnTheScreen();
  });

  test('overrides the device language after a restart', async () => {
    const { api, storage } = await renderSettings();
    await pressControl('radio', 'Lietuvių');
    screen.unmount();

    await renderApp({ api, storage, deviceLanguage: 'en' });

    expect(screen.getByRole('tab', { name: 'Skaitytuvas' })).toBeOnTheScreen();
  });
});

describe('appearance', () => {
  test('applies the dark colours', async () => {
    await renderSettings();

    await pressControl('radio', 'Dark');

    expect(screen.getByText('Rūta Kazlauskė')).toHaveStyle({ color: darkColors.text });
  });

  test('applies to native controls', async () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    await renderSettings();

    await pressControl('radio', 'Dark');

    expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  });

  test('survives a restart', async () => {
    const { api, storage } = await renderSettings();
    await pressControl('radio', 'Dark');
    screen.unmount();

    const { store } = await renderApp({ api, storage });

    expect(store.getState().preferences.themeMode).toBe('dark');
  });
});

describe('help', () => {
  test.each([
    { label: 'Call your administrator', expectedUrl: 'tel:+37060000000' },
    { label: 'Email your administrator', expectedUrl: 'mailto:support@example.com' },
  ])('opens $expectedUrl', async ({ label, expectedUrl }) => {
    jest.mocked(Linking.openURL).mockResolvedValueOnce(true);
    await renderSettings();

    await pressButton(label);

    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
  });

  test('shows the number when the device cannot call', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No handler for tel:'));
    await renderSettings();

    await pressButton('Call your administrator');

    expect(screen.getByRole('alert', { name: '+370 600 00000' })).toBeOnTheScreen();
  });

  test('refers to the administrator when the organisation has no contact details', async () => {
    const api = new FakeApi();
    Object.assign(api.backend.operator.organisation, { supportPhone: null, supportEmail: null });

    await renderSettings(api);

    expect(screen.getByText('Ask your administrator')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /administrator/ })).not.toBeOnTheScreen();
  });
});

test('stays signed in when sign-out is cancelled', async () => {
  await renderSettings();
  await pressButton('Sign out');

  await pressButton('Cancel');

  expect(screen.getByText('Rūta Kazlauskė')).toBeOnTheScreen();
});

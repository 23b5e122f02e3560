import {focusManager} from '@tanstack/react-query';
import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {createAccount} from '@dev/fake-api/factories/accountFactories';
import {createTitleSummary} from '@dev/fake-api/factories/catalogFactories';
import {renderApp} from '@dev/testing/renderApp';
import {chooseOption, pressButton} from '@dev/testing/userActions';
import {enqueueWrite} from '@/services/sync/enqueueWrite';

const SYSTEM_SETTINGS_LINK = 'Ativar nos ajustes do sistema';
const USER_WITH_RELEASE_ALERTS = {
  notificationPrefs: {...createAccount().user.notificationPrefs, release: true},
};

const renderSettings = (options = {}) =>
  renderApp({path: 'play/settings', ...options});
const findLink = name => screen.findByRole('link', {name});
const findSwitch = name => screen.findByRole('switch', {name});
const findSignInButton = () =>
  screen.findByRole('button', {name: 'Receber código'});

async function findSentChanges(api) {
  await waitFor(() =>
    expect(api.getRequests('PATCH /account')).toHaveLength(1),
  );
  return api.getRequests('PATCH /account')[0].body;
}

async function renderAfterDenial() {
  const app = await renderSettings();
  app.adapters.pushGateway.isPermissionGranted = false;
  await userEvent.press(await findSwitch('Estreias'));
  await findLink(SYSTEM_SETTINGS_LINK);
  return app;
}

async function changeSystemPermission({pushGateway}, isGranted) {
  await act(() => focusManager.setFocused(false));
  pushGateway.isPermissionGranted = isGranted;
  await act(() => focusManager.setFocused(true));
}

describe('appearance', () => {
  it('saves the theme to the account', async () => {
    const {api} = await renderSettings();

    await chooseOption('Claro');

    expect(await findSentChanges(api)).toEqual({theme: 'light'});
  });

  it("changes a guest's language without a request", async () => {
    const {api} = await renderSettings({status: 'guest'});

    await pressButton('Idioma, Português');
    await chooseOption('English');

    expect(await screen.findByText('Appearance')).toBeOnTheScreen();
    expect(api.getRequests()).toEqual([]);
  });
});

describe('notifications', () => {
  it('has five toggles, all off for a new account', async () => {
    await renderSettings();

    expect(await screen.findAllByRole('switch', {checked: false})).toHaveLength(
      5,
    );
  });

  it('enables a type once permission is granted', async () => {
    const {api} = await renderSettings();

    await userEvent.press(await findSwitch('Estreias'));

    expect(await findSentChanges(api)).toEqual({
      notificationPrefs: {release: true},
    });
  });

  it('leaves the type off when permission is denied', async () => {
    const {api} = await renderAfterDenial();

    expect(await findSwitch('Estreias')).not.toBeChecked();
    expect(api.getRequests('PATCH /account')).toEqual([]);
  });

  it('links to the system settings after a denial', async () => {
    const {adapters} = await renderAfterDenial();

    await userEvent.press(await findLink(SYSTEM_SETTINGS_LINK));

    expect(adapters.pushGateway.hasOpenedSystemSettings).toBe(true);
  });

  it('removes the link when the user returns with the permission', async () => {
    const {adapters} = await renderAfterDenial();

    await changeSystemPermission(adapters, true);

    await waitFor(() =>
      expect(screen.queryByText(SYSTEM_SETTINGS_LINK)).toBeNull(),
    );
  });

  it('offers the permission prompt when an enabled type cannot be displayed', async () => {
    const {adapters} = await renderSettings({user: USER_WITH_RELEASE_ALERTS});

    await changeSystemPermission(adapters, false);

    expect(
      await screen.findByRole('button', {name: 'Permitir notificações'}),
    ).toBeOnTheScreen();
  });

  it('disables a type without needing permission', async () => {
    const {adapters, api} = await renderSettings({
      user: USER_WITH_RELEASE_ALERTS,
    });
    adapters.pushGateway.isPermissionGranted = false;

    await userEvent.press(await findSwitch('Estreias'));

    expect(await findSentChanges(api)).toEqual({
      notificationPrefs: {release: false},
    });
  });
});

describe('the account', () => {
  it('shows its email', async () => {
    await renderSettings();

    expect(await screen.findByText('ana@example.com')).toBeOnTheScreen();
  });

  it('takes a guest to sign-in', async () => {
    await renderSettings({status: 'guest'});

    await pressButton(/Entrar ou criar conta/);

    expect(await findSignInButton()).toBeOnTheScreen();
  });

  it('signs out after confirmation', async () => {
    await renderSettings();

    await pressButton('Sair da conta');
    await pressButton('Sair');

    expect(await findSignInButton()).toBeOnTheScreen();
  });

  it('warns about unsent edits before signing out, not counting the last opened title', async () => {
    const {runtime, setOnline} = await renderSettings();
    await setOnline(false);
    await chooseOption('Claro');
    await act(() =>
      runtime.store.dispatch(
        enqueueWrite({type: 'resume', title: createTitleSummary()}),
      ),
    );

    await pressButton('Sair da conta');

    expect(
      await screen.findByText(/^1 alteração ainda não foi enviada/),
    ).toBeOnTheScreen();
  });

  it('is deleted after confirmation', async () => {
    const {api} = await renderSettings();

    await pressButton('Excluir conta');
    await pressButton('Excluir para sempre');

    expect(await findSignInButton()).toBeOnTheScreen();
    expect(api.getRequests('DELETE /account')).toHaveLength(1);
  });

  it('stays signed in, with the reason shown, when deletion fails', async () => {
    await renderSettings({
      fault: {route: 'DELETE /account', isUnreachable: true},
    });

    await pressButton('Excluir conta');
    await pressButton('Excluir para sempre');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /Confira sua internet/,
    );
  });
});

describe('credits', () => {
  it("shows TMDB's required notice", async () => {
    await renderSettings({user: {locale: 'en'}});

    await pressButton('Credits and privacy');

    expect(
      await screen.findByText(
        'This application uses TMDB and the TMDB APIs but is not endorsed, certified, or otherwise approved by TMDB.',
      ),
    ).toBeOnTheScreen();
  });

  it('lets a guest open a source', async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);
    await renderApp({path: 'play/credits', status: 'guest'});

    await userEvent.press(await findLink('JustWatch'));

    expect(Linking.openURL).toHaveBeenCalledWith(
      'https://www.justwatch.com/br',
    );
  });
});

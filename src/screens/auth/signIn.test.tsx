import {act, screen} from '@testing-library/react-native';
import {getLocales} from 'expo-localization';
import {FAKE_SIGN_IN_CODE} from '@dev/fake-api/routes/accountRoutes';
import {renderApp} from '@dev/testing/renderApp';
import {
  enterCode,
  openTab,
  pressButton,
  requestCode,
} from '@dev/testing/userActions';

const renderSignIn = (options = {}) =>
  renderApp({status: 'signedOut', ...options});
const findSelectedTab = () => screen.findByRole('tab', {selected: true});

afterEach(() => getLocales.mockReturnValue([{languageCode: 'pt'}]));

describe('the email screen', () => {
  it.each([
    ['es', 'Recibir código'],
    ['de', 'Receber código'],
  ])(
    'chooses its language for a device set to %s',
    async (languageCode, expectedLabel) => {
      getLocales.mockReturnValue([{languageCode}]);

      await renderSignIn();

      expect(
        await screen.findByRole('button', {name: expectedLabel}),
      ).toBeOnTheScreen();
    },
  );

  it('asks for an email before sending anything', async () => {
    const {api} = await renderSignIn();

    await pressButton('Receber código');

    expect(screen.getByRole('alert')).toHaveTextContent(/Digite seu e-mail/);
    expect(api.getRequests()).toEqual([]);
  });

  it("shows the server's refusal", async () => {
    await renderSignIn({
      fault: {refusal: {status: 429, message: 'Muitas tentativas.'}},
    });

    await requestCode('ana@example.com');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Muitas tentativas.',
    );
  });

  it('keeps the email when the server is unreachable', async () => {
    await renderSignIn({fault: {isUnreachable: true}});

    await requestCode('ana@example.com');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /Confira sua internet/,
    );
    expect(screen.getByDisplayValue('ana@example.com')).toBeOnTheScreen();
  });

  it('returns with an explanation after a 401', async () => {
    await renderApp({fault: {refusal: {status: 401}}});

    expect(await screen.findByText(/Sua sessão expirou/)).toBeOnTheScreen();
  });
});

describe('the code screen', () => {
  it('opens Home when a pasted text contains the right code', async () => {
    await renderSignIn();
    await requestCode('ana@example.com');

    await enterCode('Código: 123 456');

    expect(await findSelectedTab()).toHaveAccessibleName('Início');
  });

  it('clears a wrong code and says why', async () => {
    await renderSignIn();
    await requestCode('ana@example.com');

    await enterCode('000000');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Código incorreto.',
    );
    expect(screen.getByLabelText('Código de 6 dígitos')).toHaveDisplayValue('');
  });

  it('offers a new code after 30 seconds', async () => {
    jest.useFakeTimers({advanceTimers: true});
    const {api} = await renderSignIn();
    await requestCode('ana@example.com');
    await screen.findByText(/Reenviar código em/);
    await act(() => jest.advanceTimersByTime(31_000));

    await pressButton('Reenviar código');

    expect(
      await screen.findByText('Enviamos um código novo.'),
    ).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/code')).toHaveLength(2);
  });

  it('keeps the session across a restart', async () => {
    const app = await renderSignIn();
    await requestCode('ana@example.com');
    await enterCode(FAKE_SIGN_IN_CODE);
    await findSelectedTab();

    await app.restart();

    expect(await findSelectedTab()).toHaveAccessibleName('Início');
  });
});

describe('a guest', () => {
  it('opens on the Play hub without a request', async () => {
    const {api} = await renderSignIn();

    await pressButton('Continuar como visitante');

    expect(await findSelectedTab()).toHaveAccessibleName('Jogar');
    expect(api.getRequests()).toEqual([]);
  });

  it('reaches sign-in from a tab that needs an account', async () => {
    await renderApp({status: 'guest'});
    await openTab('Lista');

    await pressButton('Entrar com e-mail');

    expect(await screen.findByLabelText('Seu e-mail')).toBeOnTheScreen();
  });
});

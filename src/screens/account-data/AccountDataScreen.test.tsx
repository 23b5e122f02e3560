import {screen, waitFor} from '@testing-library/react-native';
import {EXPORTED_FILES} from '@dev/fake-api/routes/historyRoutes';
import {renderApp} from '@dev/testing/renderApp';
import {pressButton} from '@dev/testing/userActions';

const renderAccountData = (options = {}) =>
  renderApp({path: 'account-data', ...options});

describe('the account data screen', () => {
  it('lists the four kinds of data that the account holds', async () => {
    await renderAccountData({user: {locale: 'en', email: 'bia@example.com'}});

    expect(await screen.findByText(/bia@example.com/)).toBeOnTheScreen();
    for (const label of [
      'Contact info',
      'User content',
      'Identifiers',
      'Usage data',
    ]) {
      expect(screen.getByText(label)).toBeOnTheScreen();
    }
  });

  it.each([
    ['Exportar CSV', EXPORTED_FILES.csv],
    ['Exportar JSON', EXPORTED_FILES.json],
  ])('shares the file for %s', async (label, expectedFile) => {
    const {adapters} = await renderAccountData();

    await pressButton(label);

    await waitFor(() =>
      expect(adapters.fileSharing.sharedTextFiles).toEqual([expectedFile]),
    );
    expect(
      await screen.findByRole('button', {name: label, busy: false}),
    ).toBeOnTheScreen();
  });

  it('reports a failed download', async () => {
    await renderAccountData({
      fault: {route: 'GET /account/export/csv', isUnreachable: true},
    });

    await pressButton('Exportar CSV');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /Confira sua internet/,
    );
  });

  it('reports a file that the device could not save', async () => {
    const {adapters} = await renderAccountData();
    jest
      .spyOn(adapters.fileSharing, 'shareTextFile')
      .mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Exportar JSON');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Libere espaço/);
  });

  it('opens the history import', async () => {
    await renderAccountData();

    await pressButton('Importar histórico');

    expect(
      await screen.findByText('Como conseguir o arquivo'),
    ).toBeOnTheScreen();
  });
});

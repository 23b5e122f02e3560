import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {createStory} from '@dev/fake-api/factories/homeFactories';
import {renderApp} from '@dev/testing/renderApp';
import {waitForRequest} from '@dev/testing/renderHome';
import {pressButton} from '@dev/testing/userActions';
import {lightColors} from '@/styles/tokens';

async function renderStory(body, user = {}) {
  const app = await renderApp({
    path: 'story/story-1',
    user,
    routes: {'GET /stories/:id': () => createStory({body})},
  });
  await screen.findByText('Nesta história');
  return app;
}

describe('Story', () => {
  it('opens the title of an inline link', async () => {
    const {api} = await renderStory('Veja [o *filme*](title:movie:603).');

    await userEvent.press(screen.getByRole('link', {name: 'o filme'}));

    expect(await waitForRequest(api, '/titles/movie:603')).toBeDefined();
  });

  it('opens a web link outside the app', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderStory('Leia [a entrevista](https://example.com/entrevista).');

    await userEvent.press(screen.getByRole('link', {name: 'a entrevista'}));

    expect(openUrl).toHaveBeenCalledWith('https://example.com/entrevista');
  });

  it('shows a link with an unknown id or another scheme as plain text', async () => {
    await renderStory('[Perdido](title:movie:1) e [ligue](tel:123)');

    expect(screen.getByText('Perdido e ligue')).toBeOnTheScreen();
    expect(screen.queryByRole('link')).toBeNull();
  });

  it('drops raw HTML', async () => {
    await renderStory('<script>alert(1)</script>\n\nUm <b>clássico</b>.');

    expect(screen.getByText('Um clássico.')).toBeOnTheScreen();
    expect(screen.queryByText(/alert|</)).toBeNull();
  });

  it("sets bold text at 17/27 in Inter SemiBold and the theme's color", async () => {
    await renderStory('- Um **marco**\n\n| Ano |\n| - |\n| 1999 |', {
      theme: 'light',
    });

    expect(screen.getByText('marco')).toHaveStyle({
      fontFamily: 'Inter-SemiBold',
    });
    expect(screen.getByText('Um marco')).toHaveStyle({
      fontSize: 17,
      lineHeight: 27,
      color: lightColors.text,
    });
  });

  it('leaves the color and size of emphasis to the link around it', async () => {
    await renderStory('Veja [o *filme*](title:movie:603).');

    expect(screen.getByText('filme')).toHaveProp('style', {
      fontStyle: 'italic',
    });
  });

  it('shows a linked image at its own aspect ratio', async () => {
    await renderStory('[![Cartaz](https://example.com/a.png)](tel:123)');

    await fireEvent(screen.getByLabelText('Cartaz'), 'load', {
      nativeEvent: {source: {width: 200, height: 400}},
    });

    expect(screen.getByLabelText('Cartaz')).toHaveStyle({aspectRatio: 0.5});
  });

  it('offers the other stories when it was retracted', async () => {
    await renderApp({
      path: 'story/retracted',
      fault: {route: 'GET /stories/:id', refusal: {status: 404}},
    });

    await pressButton('Ler outras histórias');

    expect(
      await screen.findByText('Como nasceu o bullet time'),
    ).toBeOnTheScreen();
  });
});

describe('Stories', () => {
  it('opens a story', async () => {
    await renderApp({path: 'stories'});

    await pressButton('Como nasceu o bullet time, 4 min de leitura');

    expect(
      await screen.findByRole('link', {name: 'o filme de 1999'}),
    ).toBeOnTheScreen();
  });

  it('says when none is published', async () => {
    await renderApp({
      path: 'stories',
      routes: {'GET /stories': () => ({items: [], nextCursor: null})},
    });

    expect(
      await screen.findByText(/ainda estão sendo escritas/),
    ).toBeOnTheScreen();
  });
});

import {screen, waitFor} from '@testing-library/react-native';
import {renderTitle} from '@dev/testing/renderTitle';
import {chooseOption, fillField, pressButton} from '@dev/testing/userActions';

const REVIEW_LABEL = 'Sua resenha (opcional)';
const unratedTitle = {ratingAggregate: {count: 2, sum: 8}};
const ratedTitle = {
  ratingAggregate: {count: 3, sum: 13},
  viewer: {
    favorite: false,
    watched: true,
    rating: {
      stars: 5,
      review: 'Um clássico.',
      updatedAt: '2027-01-01T12:00:00Z',
    },
  },
};

async function openSheet(title, options) {
  const app = await renderTitle(title, options);
  await pressButton(/^(Avaliar|Editar avaliação)$/);
  return app;
}

describe('the average', () => {
  it('becomes 4,3 after 5 stars are added to two ratings that sum to 8', async () => {
    await openSheet(unratedTitle);
    await chooseOption('5 estrelas');

    await pressButton('Salvar');

    expect(await screen.findByText('4,3')).toBeOnTheScreen();
  });

  it('returns to 4,0 after that rating is deleted', async () => {
    await openSheet(ratedTitle);
    await pressButton('Excluir avaliação');

    await pressButton('Excluir');

    expect(await screen.findByText('4,0')).toBeOnTheScreen();
  });

  it('keeps its reader count when a rating is edited', async () => {
    await openSheet(ratedTitle);
    await chooseOption('1 estrela');

    await pressButton('Salvar');

    expect(await screen.findByText('3,0')).toBeOnTheScreen();
    expect(screen.getByText('média de 3 leitores')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('requires stars', async () => {
    const {api} = await openSheet(unratedTitle);

    await pressButton('Salvar');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /de 1 a 5 estrelas/,
    );
    expect(api.getRequests('POST /ratings')).toEqual([]);
  });

  it('sends a trimmed review of 2,000 code points', async () => {
    const review = '🍿'.repeat(2000);
    const {api} = await openSheet(ratedTitle);
    await fillField(REVIEW_LABEL, ` ${review}\n`);

    await pressButton('Salvar');

    await waitFor(() =>
      expect(api.getRequests('POST /ratings')).toMatchObject([
        {body: {stars: 5, review}},
      ]),
    );
  });

  it('refuses an overlong review without cutting it', async () => {
    const review = 'a'.repeat(2003);
    const {api} = await openSheet(ratedTitle);
    await fillField(REVIEW_LABEL, review);

    await pressButton('Salvar');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /Apague 3 caracteres/,
    );
    expect(screen.getByLabelText(REVIEW_LABEL)).toHaveDisplayValue(review);
    expect(api.getRequests('POST /ratings')).toEqual([]);
  });
});

describe('closing with an unsaved review', () => {
  it('keeps the text when the user chooses to continue', async () => {
    await openSheet(unratedTitle);
    await fillField(REVIEW_LABEL, 'Quase pronta');
    await pressButton('Fechar');

    await pressButton('Continuar escrevendo');

    expect(screen.getByLabelText(REVIEW_LABEL)).toHaveDisplayValue(
      'Quase pronta',
    );
  });

  it('restores the saved review when the user discards the text', async () => {
    await openSheet(ratedTitle);
    await fillField(REVIEW_LABEL, 'Mudei de ideia');
    await pressButton('Fechar');
    await pressButton('Descartar');
    await waitFor(() =>
      expect(screen.queryByLabelText(REVIEW_LABEL)).toBeNull(),
    );

    await pressButton('Editar avaliação');

    expect(await screen.findByLabelText(REVIEW_LABEL)).toHaveDisplayValue(
      'Um clássico.',
    );
  });
});

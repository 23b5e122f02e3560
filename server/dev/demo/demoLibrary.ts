export interface DemoLibraryEntry {
  titleId: string;
  stars?: number;
  favorite?: true;
  review?: string;
}

/** The titles that the demo account has watched, oldest first. */
export const DEMO_LIBRARY: DemoLibraryEntry[] = [
  {
    titleId: 'movie:603',
    stars: 5,
    favorite: true,
    review:
      'Revi depois de anos e a cena do saguão continua impecável. Envelheceu melhor que o meu celular de flip.',
  },
  {titleId: 'movie:604', stars: 3},
  {
    titleId: 'movie:605',
    stars: 2,
    review:
      'Muita chuva, muito discurso e pouca resposta. Eu devia ter parado no primeiro.',
  },
  {titleId: 'movie:105', stars: 5, favorite: true},
  {titleId: 'movie:165'},
  {titleId: 'movie:196'},
  {titleId: 'movie:862'},
  {titleId: 'movie:863'},
  {titleId: 'movie:10193', stars: 5},
  {titleId: 'series:1668'},
  {titleId: 'series:47', favorite: true},
  {titleId: 'movie:597'},
  {titleId: 'movie:13', stars: 4},
  {titleId: 'movie:8587', favorite: true},
  {titleId: 'movie:671'},
  {titleId: 'movie:672'},
  {titleId: 'movie:673', stars: 4},
  {titleId: 'movie:11'},
  {titleId: 'movie:1891', favorite: true},
  {titleId: 'movie:1892'},
  {titleId: 'movie:694', stars: 4},
  {titleId: 'movie:348'},
  {titleId: 'movie:419430', stars: 4},
  {titleId: 'series:66732'},
  {titleId: 'series:93405', stars: 4},
  {
    titleId: 'series:71446',
    stars: 3,
    review:
      'As duas primeiras partes são viciantes. Depois o assalto não acaba nunca.',
  },
  {titleId: 'movie:7347'},
  {
    titleId: 'movie:598',
    stars: 5,
    favorite: true,
    review:
      'A montagem não deixa ninguém respirar. Vinte e tantos anos depois, ainda parece filme novo.',
  },
  {titleId: 'movie:310569', stars: 5},
  {titleId: 'movie:203217'},
  {titleId: 'movie:680', stars: 4},
  {titleId: 'movie:238', stars: 5, favorite: true},
  {titleId: 'movie:155'},
  {titleId: 'movie:27205', stars: 4},
  {titleId: 'movie:329'},
  {titleId: 'movie:601'},
  {titleId: 'movie:9377'},
  {titleId: 'movie:8392'},
  {
    titleId: 'movie:129',
    stars: 5,
    favorite: true,
    review:
      'A viagem de trem sobre a água é a coisa mais bonita que eu já vi numa animação.',
  },
  {titleId: 'series:197067', stars: 5, favorite: true},
  {titleId: 'series:117376'},
  {titleId: 'movie:346698', stars: 3},
  {titleId: 'movie:438631'},
  {titleId: 'movie:354912', favorite: true},
  {
    titleId: 'movie:496243',
    stars: 5,
    favorite: true,
    review:
      'Começa comédia, vira suspense e termina como um soco no estômago. Veja sem ler nada antes.',
  },
  {titleId: 'movie:666', stars: 5, favorite: true},
  {titleId: 'movie:120', stars: 5},
  {
    titleId: 'movie:578',
    stars: 4,
    review:
      'O tubarão quase não aparece, e é justamente por isso que funciona.',
  },
  {
    titleId: 'movie:40096',
    stars: 5,
    favorite: true,
    review:
      'Sei as falas de cor e dou risada em todas. É o filme que a família inteira topa no domingo.',
  },
  {
    titleId: 'movie:1000837',
    stars: 5,
    favorite: true,
    review:
      'Saí da sessão em silêncio. A cena da sorveteria diz tudo sem precisar de uma palavra.',
  },
];

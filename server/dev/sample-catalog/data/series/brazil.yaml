- id: 'series:68467'
  originalName: '3%'
  originalLanguage: pt
  name: {pt: '3%', en: '3%', es: '3%'}
  synopsis:
    pt: 'Num futuro de escassez, todo jovem de 20 anos tem uma única chance de trocar a miséria do Continente pela fartura do Maralto. Michele entra na seleção com outro plano: derrubá-la por dentro.'
    en: "In a future of scarcity, every twenty-year-old gets one chance to trade the Inland's misery for the plenty of the Offshore. Michele enters the selection with another plan: to bring it down from within."
    es: 'En un futuro de escasez, cada joven de 20 años tiene una sola oportunidad de cambiar la miseria del Continente por la abundancia de Maralto. Michele entra en la selección con otro plan: derribarla desde adentro.'
  releaseDate: '2016-11-25'
  runtimeMinutes: 47
  ageRating: '16'
  genreIds: [10765, 18]
  countryCodes: [BR]
  voteCount: 1000
  popularity: 34
  imdbId: tt4922804
  directors:
    - {name: Pedro Aguilera, gender: male}
  cast:
    - {name: Bianca Comparato, gender: female, character: Michele Santana}
    - {name: João Miguel, gender: male, character: Ezequiel}
    - {
        id: 1032387,
        name: Michel Gomes,
        gender: male,
        character: Fernando Carvalho,
      }
    - {name: Rodolfo Valente, gender: male, character: Rafael Moreira}
    - {name: Vaneza Oliveira, gender: female, character: Joana Coelho}
    - {name: Rafael Lozano, gender: male, character: Marco Álvares}
  offers: {subscription: [8, 1796]}
  seasons:
    - {seasonNumber: 1, airDate: '2016-11-25', episodeCount: 8}
    - {seasonNumber: 2, airDate: '2018-04-27', episodeCount: 10}
    - {seasonNumber: 3, airDate: '2019-06-07', episodeCount: 8}
    - {seasonNumber: 4, airDate: '2020-08-14', episodeCount: 7}
  filmingLocations:
    - {pt: São Paulo, en: São Paulo, es: São Paulo}
  trivia:
    - pt: A primeira série brasileira original da Netflix nasceu de um piloto independente publicado no YouTube em 2011.
      en: Netflix's first Brazilian original series grew out of an independent pilot posted on YouTube in 2011.
      es: La primera serie brasileña original de Netflix nació de un piloto independiente publicado en YouTube en 2011.
  artwork:
    light: beam
    terrain: sea
    motif: cube
    colors: ['#0A3047', '#25A7A8', '#EAFBF2', '#07151C']
    typeface: wide

- id: 'series:110529'
  originalName: Cidade Invisível
  originalLanguage: pt
  name: {pt: Cidade Invisível, en: Invisible City, es: Ciudad invisible}
  synopsis:
    pt: 'Um boto-cor-de-rosa aparece morto numa praia carioca, e um policial ambiental desconfia que o caso tem a ver com a morte de sua mulher. As pistas levam à Cuca, ao Saci e à Iara, que vivem disfarçados na Lapa.'
    en: "A pink river dolphin turns up dead on a Rio beach, and an environmental officer suspects a link to his wife's death. The trail leads to beings of Brazilian folklore living in disguise in Lapa."
    es: 'Un delfín rosado aparece muerto en una playa de Río, y un policía ambiental sospecha un vínculo con la muerte de su esposa. Las pistas llevan a seres del folclore brasileño que viven ocultos en Lapa.'
  releaseDate: '2021-02-05'
  runtimeMinutes: 37
  ageRating: '16'
  genreIds: [18, 9648, 10765]
  countryCodes: [BR]
  voteCount: 620
  popularity: 41
  directors:
    - {id: 5714, name: Carlos Saldanha, gender: male}
  cast:
    - {name: Marco Pigossi, gender: male, character: Eric}
    - {name: Alessandra Negrini, gender: female, character: Inês}
    - {name: Fábio Lago, gender: male, character: Iberê}
    - {name: Jéssica Córes, gender: female, character: Camila}
    - {name: Wesley Guimarães, gender: male, character: Isac}
    - {name: Manu Dieguez, gender: female, character: Luna}
  offers: {subscription: [8, 1796]}
  seasons:
    - {seasonNumber: 1, airDate: '2021-02-05', episodeCount: 7}
    - {seasonNumber: 2, airDate: '2023-03-22', episodeCount: 5}
  filmingLocations:
    - {pt: Rio de Janeiro, en: Rio de Janeiro, es: Río de Janeiro}
    - {pt: São Paulo, en: São Paulo, es: São Paulo}
    - {pt: Belém, en: Belém, es: Belém}
  narrativeLocations:
    - {pt: Rio de Janeiro, en: Rio de Janeiro, es: Río de Janeiro}
    - {pt: Belém, en: Belém, es: Belém}
  artwork:
    light: ringedDisc
    terrain: forest
    motif: butterfly
    colors: ['#0D2E35', '#C9508A', '#FFE6D5', '#0A1316']
    typeface: smallCaps

- id: 'series:45815'
  originalName: Avenida Brasil
  originalLanguage: pt
  name: {pt: Avenida Brasil, en: Brazil Avenue, es: Avenida Brasil}
  synopsis:
    pt: 'Largada num lixão pela madrasta quando criança, Rita volta anos depois com outro nome e um emprego de cozinheira na mansão da inimiga. Carminha nem imagina quem está servindo o jantar.'
    en: "Dumped at a landfill by her stepmother as a child, Rita returns years later with a new name and a job as the cook in her enemy's mansion. Carminha has no idea who is serving dinner."
    es: 'Abandonada de niña en un basurero por su madrastra, Rita vuelve años después con otro nombre y un empleo de cocinera en la mansión de su enemiga. Carminha ni imagina quién sirve la cena.'
  releaseDate: '2012-03-26'
  runtimeMinutes: 55
  ageRating: '12'
  genreIds: [18, 10766]
  countryCodes: [BR]
  voteCount: 420
  popularity: 72
  directors:
    - {name: João Emanuel Carneiro, gender: male}
  cast:
    - {name: Débora Falabella, gender: female, character: Nina}
    - {name: Adriana Esteves, gender: female, character: Carminha}
    - {id: 55824, name: Murilo Benício, gender: male, character: Tufão}
    - {name: Cauã Reymond, gender: male, character: Jorginho}
    - {name: Marcello Novaes, gender: male, character: Max}
    - {name: Vera Holtz, gender: female, character: Mãe Lucinda}
  offers: {subscription: [307]}
  seasons:
    - {seasonNumber: 1, airDate: '2012-03-26', episodeCount: 179}
  filmingLocations:
    - {pt: Rio de Janeiro, en: Rio de Janeiro, es: Río de Janeiro}
  narrativeLocations:
    - {pt: Rio de Janeiro, en: Rio de Janeiro, es: Río de Janeiro}
  artwork:
    light: disc
    terrain: skyline
    motif: duality-mask
    colors: ['#3D0F4A', '#F0643C', '#FFEBC2', '#1A0A1A']
    typeface: condensed

- id: 'series:158415'
  originalName: Pantanal
  originalLanguage: pt
  name: {pt: Pantanal, en: Pantanal, es: Pantanal}
  synopsis:
    pt: 'Criado no Rio, Jove viaja para conhecer o pai, um fazendeiro que esperava um filho peão. Entre rios e boiadas, ele se apaixona por Juma, a moça arredia que, dizem, vira onça.'
    en: 'Raised in Rio, Jove travels to meet his father, a rancher who hoped for a cowboy son. Among rivers and herds he falls for Juma, a wary young woman said to turn into a jaguar.'
    es: 'Criado en Río, Jove viaja a conocer a su padre, un hacendado que esperaba un hijo vaquero. Entre ríos y ganado se enamora de Juma, una joven arisca que, dicen, se convierte en jaguar.'
  releaseDate: '2022-03-28'
  runtimeMinutes: 55
  ageRating: '14'
  genreIds: [18, 10766]
  countryCodes: [BR]
  voteCount: 90
  popularity: 46
  directors:
    - {name: Benedito Ruy Barbosa, gender: male}
    - {name: Bruno Luperi, gender: male}
  cast:
    - {name: Marcos Palmeira, gender: male, character: José Leôncio}
    - {name: Alanis Guillen, gender: female, character: Juma Marruá}
    - {name: Jesuíta Barbosa, gender: male, character: Jove}
    - {id: 279486, name: Dira Paes, gender: female, character: Filó}
    - {name: Osmar Prado, gender: male, character: Velho do Rio}
    - {name: Isabel Teixeira, gender: female, character: Maria Bruaca}
  offers: {subscription: [307]}
  seasons:
    - {seasonNumber: 1, airDate: '2022-03-28', episodeCount: 167}
  filmingLocations:
    - pt: Mato Grosso do Sul
      en: Mato Grosso do Sul
      es: Mato Grosso do Sul
  narrativeLocations:
    - pt: Mato Grosso do Sul
      en: Mato Grosso do Sul
      es: Mato Grosso do Sul
    - {pt: Rio de Janeiro, en: Rio de Janeiro, es: Río de Janeiro}
  trivia:
    - pt: 'Marcos Palmeira, o José Leôncio de 2022, viveu o peão Tadeu na versão original, exibida pela Manchete em 1990.'
      en: 'Marcos Palmeira, the José Leôncio of 2022, played the ranch hand Tadeu in the original, aired by Manchete in 1990.'
      es: 'Marcos Palmeira, el José Leôncio de 2022, fue el peón Tadeu en la versión original, emitida por Manchete en 1990.'
  artwork:
    light: disc
    terrain: sea
    motif: feline
    colors: ['#1C4034', '#E9A23B', '#FFF3C9', '#10170E']
    typeface: serif

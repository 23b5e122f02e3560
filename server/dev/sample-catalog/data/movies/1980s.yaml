- id: 'movie:694'
  originalName: The Shining
  originalLanguage: en
  name: {pt: O Iluminado, en: The Shining, es: El resplandor}
  synopsis:
    pt: 'Um escritor leva a família para passar o inverno cuidando de um hotel isolado pela neve. Enquanto o filho tem visões aterradoras, o lugar toma conta da mente do pai.'
    en: "A writer brings his family to look after a snowbound hotel for the winter. As his son has terrifying visions, the building takes hold of the father's mind."
    es: 'Un escritor lleva a su familia a cuidar un hotel aislado por la nieve. Mientras su hijo tiene visiones aterradoras, el lugar se apodera de la mente del padre.'
  releaseDate: '1980-05-23'
  runtimeMinutes: 144
  ageRating: '16'
  genreIds: [27, 53]
  countryCodes: [US]
  voteCount: 19800
  popularity: 48.2
  budget: 19000000
  revenue: 44781695
  imdbId: tt0081505
  youtubeTrailerKey: JFxeoTNTB8E
  directors:
    - {id: 240, name: Stanley Kubrick, gender: male}
  crew:
    - {id: 10404, name: Diane Johnson, gender: female, job: Screenplay}
    - {id: 240, name: Stanley Kubrick, gender: male, job: Screenplay}
    - id: 2284
      name: Wendy Carlos
      gender: female
      job: Original Music Composer
    - id: 2285
      name: Rachel Elkind
      gender: female
      job: Original Music Composer
  cast:
    - {id: 514, name: Jack Nicholson, gender: male, character: Jack Torrance}
    - id: 10409
      name: Shelley Duvall
      gender: female
      character: Wendy Torrance
    - {id: 10410, name: Danny Lloyd, gender: male, character: Danny Torrance}
    - id: 7077
      name: Scatman Crothers
      gender: male
      character: Dick Hallorann
    - {id: 10411, name: Barry Nelson, gender: male, character: Stuart Ullman}
    - {id: 694, name: Philip Stone, gender: male, character: Delbert Grady}
  offers: {subscription: [1899]}
  sourceMaterial:
    name: {pt: O Iluminado, en: The Shining, es: El resplandor}
    author: Stephen King
  filmingLocations:
    - {pt: Inglaterra, en: England, es: Inglaterra}
    - {pt: Oregon, en: Oregon, es: Oregón}
  narrativeLocations:
    - {pt: Colorado, en: Colorado, es: Colorado}
  trivia:
    - pt: O quarto 217 do livro virou 237 a pedido do hotel usado nas cenas externas.
      en: The novel's room 217 became 237 at the request of the hotel used for the exteriors.
      es: La habitación 217 del libro pasó a ser la 237 a pedido del hotel usado en los exteriores.
  artwork:
    light: arch
    terrain: peaks
    motif: fire-axe
    colors: ['#2C0A12', '#B3202C', '#FDE9DD', '#120508']
    typeface: condensed

- id: 'movie:85'
  originalName: Raiders of the Lost Ark
  originalLanguage: en
  name:
    pt: Indiana Jones e os Caçadores da Arca Perdida
    en: Raiders of the Lost Ark
    es: Los cazadores del arca perdida
  synopsis:
    pt: 'Em 1936, um arqueólogo de chapéu e chicote corre o mundo para achar uma relíquia bíblica antes que os nazistas ponham as mãos em seu poder.'
    en: 'In 1936, an archaeologist with a hat and a whip races around the world to find a biblical relic before the Nazis can seize its power.'
    es: 'En 1936, un arqueólogo con sombrero y látigo recorre el mundo para hallar una reliquia bíblica antes de que los nazis se adueñen de su poder.'
  releaseDate: '1981-06-12'
  runtimeMinutes: 115
  ageRating: L
  genreIds: [12, 28]
  countryCodes: [US]
  voteCount: 14300
  popularity: 37.6
  budget: 18000000
  revenue: 389925971
  imdbId: tt0082971
  youtubeTrailerKey: '0xQSIdSRlAk'
  directors:
    - {id: 488, name: Steven Spielberg, gender: male}
  crew:
    - {id: 8844, name: Lawrence Kasdan, gender: male, job: Screenplay}
    - {id: 491, name: John Williams, gender: male, job: Original Music Composer}
  cast:
    - {id: 3, name: Harrison Ford, gender: male, character: Indiana Jones}
    - {id: 650, name: Karen Allen, gender: female, character: Marion Ravenwood}
    - {id: 652, name: Paul Freeman, gender: male, character: Dr. René Belloq}
    - {id: 655, name: John Rhys-Davies, gender: male, character: Sallah}
    - {id: 653, name: Ronald Lacey, gender: male, character: Major Arnold Toht}
    - {id: 659, name: Wolf Kahler, gender: male, character: Colonel Dietrich}
  offers: {subscription: [337, 531], rent: [2, 3, 10], buy: [2, 3, 10]}
  awards:
    - {award: oscar-editing, year: 1982, outcome: won}
    - {award: oscar-sound, year: 1982, outcome: won}
    - {award: oscar-visual-effects, year: 1982, outcome: won}
    - {award: oscar-production-design, year: 1982, outcome: won}
    - {award: oscar-picture, year: 1982, outcome: nominated}
    - {award: oscar-director, year: 1982, outcome: nominated}
    - {award: oscar-cinematography, year: 1982, outcome: nominated}
    - {award: oscar-score, year: 1982, outcome: nominated}
  filmingLocations:
    - {pt: Tunísia, en: Tunisia, es: Túnez}
    - {pt: Havaí, en: Hawaii, es: Hawái}
    - {pt: Inglaterra, en: England, es: Inglaterra}
  narrativeLocations:
    - {pt: Egito, en: Egypt, es: Egipto}
    - {pt: Nepal, en: Nepal, es: Nepal}
    - {pt: Peru, en: Peru, es: Perú}
  artwork:
    light: arch
    terrain: dunes
    motif: fedora
    colors: ['#47200C', '#D9822B', '#FFEDBE', '#1A0D05']
    typeface: smallCaps

- id: 'movie:601'
  originalName: E.T. the Extra-Terrestrial
  originalLanguage: en
  name:
    pt: 'E.T.: O Extraterrestre'
    en: E.T. the Extra-Terrestrial
    es: E.T. El extraterrestre
  synopsis:
    pt: 'Um menino esconde em casa um visitante de outro planeta esquecido na Terra. Com os irmãos, ele tenta devolvê-lo aos seus antes que o governo o encontre.'
    en: 'A boy hides a visitor from another planet who was left behind on Earth. With his siblings, he tries to send him home before the government finds him.'
    es: 'Un niño esconde en casa a un visitante de otro planeta olvidado en la Tierra. Con sus hermanos, intenta devolverlo a los suyos antes de que el gobierno lo encuentre.'
  releaseDate: '1982-06-11'
  runtimeMinutes: 115
  ageRating: L
  genreIds: [878, 12, 10751, 14]
  countryCodes: [US]
  voteCount: 12500
  popularity: 34.1
  budget: 10500000
  revenue: 797307407
  imdbId: tt0083866
  youtubeTrailerKey: FkT-LM8JxCs
  directors:
    - {id: 488, name: Steven Spielberg, gender: male}
  crew:
    - {id: 9964, name: Melissa Mathison, gender: female, job: Screenplay}
    - {id: 491, name: John Williams, gender: male, job: Original Music Composer}
  cast:
    - {id: 9976, name: Henry Thomas, gender: male, character: Elliott}
    - {id: 69597, name: Drew Barrymore, gender: female, character: Gertie}
    - {id: 9978, name: Robert MacNaughton, gender: male, character: Michael}
    - {id: 9979, name: Peter Coyote, gender: male, character: Keys}
    - {id: 62001, name: Dee Wallace, gender: female, character: Mary}
  offers: {subscription: [119, 2100, 2156], rent: [2, 10], buy: [2, 10]}
  awards:
    - {award: oscar-score, year: 1983, outcome: won}
    - {award: oscar-sound, year: 1983, outcome: won}
    - {award: oscar-visual-effects, year: 1983, outcome: won}
    - {award: oscar-picture, year: 1983, outcome: nominated}
    - {award: oscar-director, year: 1983, outcome: nominated}
    - {award: oscar-original-screenplay, year: 1983, outcome: nominated}
    - {award: oscar-cinematography, year: 1983, outcome: nominated}
    - {award: oscar-editing, year: 1983, outcome: nominated}
  filmingLocations:
    - {pt: Califórnia, en: California, es: California}
  narrativeLocations:
    - {pt: Califórnia, en: California, es: California}
  trivia:
    - pt: 'Spielberg filmou quase tudo em ordem cronológica, para que a emoção das crianças na despedida fosse real.'
      en: Spielberg shot mostly in chronological order so that the children's emotion at the farewell would be real.
      es: Spielberg filmó casi todo en orden cronológico para que la emoción de los niños en la despedida fuera real.
  artwork:
    light: disc
    terrain: forest
    motif: dutch-bike
    colors: ['#0B1545', '#3562C4', '#F3F4E4', '#060A1E']
    typeface: wide

- id: 'movie:78'
  originalName: Blade Runner
  originalLanguage: en
  name:
    pt: 'Blade Runner: O Caçador de Androides'
    en: Blade Runner
    es: Blade Runner
  synopsis:
    pt: 'Numa Los Angeles de chuva e neon, um ex-policial é chamado para eliminar replicantes fugitivos, que voltaram à Terra em busca de mais tempo de vida.'
    en: 'In a Los Angeles of rain and neon, a former cop is called back to eliminate fugitive replicants who have come to Earth in search of more life.'
    es: 'En un Los Ángeles de lluvia y neón, un expolicía debe eliminar a unos replicantes fugitivos que volvieron a la Tierra en busca de más tiempo de vida.'
  releaseDate: '1982-06-25'
  runtimeMinutes: 118
  ageRating: '14'
  genreIds: [878, 18, 53]
  countryCodes: [US]
  voteCount: 15800
  popularity: 40.4
  budget: 28000000
  revenue: 41722424
  imdbId: tt0083658
  youtubeTrailerKey: v-JIn9f5Je4
  directors:
    - {id: 578, name: Ridley Scott, gender: male}
  crew:
    - {id: 583, name: Hampton Fancher, gender: male, job: Screenplay}
    - {id: 7191, name: David Webb Peoples, gender: male, job: Screenplay}
    - {id: 595, name: Vangelis, gender: male, job: Original Music Composer}
  cast:
    - {id: 3, name: Harrison Ford, gender: male, character: Rick Deckard}
    - {id: 585, name: Rutger Hauer, gender: male, character: Roy Batty}
    - {id: 586, name: Sean Young, gender: female, character: Rachael}
    - {id: 587, name: Edward James Olmos, gender: male, character: Gaff}
    - {id: 588, name: M. Emmet Walsh, gender: male, character: Bryant}
    - {id: 589, name: Daryl Hannah, gender: female, character: Pris}
  offers: {rent: [2, 3, 10], buy: [2, 3, 10]}
  awards:
    - {award: oscar-visual-effects, year: 1983, outcome: nominated}
    - {award: oscar-production-design, year: 1983, outcome: nominated}
  sourceMaterial:
    name:
      pt: 'Androides Sonham com Ovelhas Elétricas?'
      en: 'Do Androids Dream of Electric Sheep?'
      es: '¿Sueñan los androides con ovejas eléctricas?'
    author: Philip K. Dick
  filmingLocations:
    - {pt: Los Angeles, en: Los Angeles, es: Los Ángeles}
  narrativeLocations:
    - {pt: Los Angeles, en: Los Angeles, es: Los Ángeles}
  artwork:
    light: beam
    terrain: skyline
    motif: unicorn
    colors: ['#160F38', '#C23A7A', '#FFE3C9', '#0A0718']
    typeface: wide

- id: 'movie:9377'
  originalName: Ferris Bueller's Day Off
  originalLanguage: en
  name:
    pt: Curtindo a Vida Adoidado
    en: Ferris Bueller's Day Off
    es: Un experto en diversión
  synopsis:
    pt: 'Um estudante bom de lábia finge estar doente e sai por Chicago com a namorada, o melhor amigo e uma Ferrari, enquanto o diretor da escola tenta pegá-lo no pulo.'
    en: 'A smooth-talking student fakes an illness and tours Chicago with his girlfriend, his best friend and a Ferrari, while the dean tries to catch him out.'
    es: 'Un estudiante con mucha labia finge estar enfermo y pasea por Chicago con su novia, su mejor amigo y un Ferrari, mientras el director intenta atraparlo.'
  releaseDate: '1986-06-11'
  runtimeMinutes: 103
  ageRating: '12'
  genreIds: [35]
  countryCodes: [US]
  voteCount: 5500
  popularity: 21.2
  budget: 6000000
  revenue: 70100000
  imdbId: tt0091042
  directors:
    - {id: 11505, name: John Hughes, gender: male}
  crew:
    - {id: 11505, name: John Hughes, gender: male, job: Screenplay}
    - {id: 12939, name: Ira Newborn, gender: male, job: Original Music Composer}
  cast:
    - id: 4756
      name: Matthew Broderick
      gender: male
      character: Ferris Bueller
    - {id: 2394, name: Alan Ruck, gender: male, character: Cameron Frye}
    - {id: 29091, name: Mia Sara, gender: female, character: Sloane Peterson}
    - {id: 4004, name: Jeffrey Jones, gender: male, character: Ed Rooney}
    - {id: 722, name: Jennifer Grey, gender: female, character: Jeanie Bueller}
    - {id: 74276, name: Cindy Pickett, gender: female, character: Katie Bueller}
  offers: {subscription: [531], rent: [2, 3, 10], buy: [2, 3, 10]}
  filmingLocations:
    - {pt: Chicago, en: Chicago, es: Chicago}
  narrativeLocations:
    - {pt: Chicago, en: Chicago, es: Chicago}
  artwork:
    light: ringedDisc
    terrain: skyline
    motif: sunglasses
    colors: ['#11507A', '#43BBD0', '#FFF4CF', '#0A1B29']
    typeface: wide

- id: 'movie:8392'
  originalName: となりのトトロ
  originalLanguage: ja
  name: {pt: Meu Amigo Totoro, en: My Neighbor Totoro, es: Mi vecino Totoro}
  synopsis:
    pt: Duas irmãs se mudam para o campo enquanto a mãe se recupera no hospital e descobrem que a floresta ao lado abriga espíritos peludos e gentis.
    en: 'Two sisters move to the countryside while their mother recovers in hospital and find that the forest next door shelters gentle, furry spirits.'
    es: Dos hermanas se mudan al campo mientras su madre se recupera en el hospital y descubren que el bosque de al lado alberga espíritus peludos y amables.
  releaseDate: '1988-04-16'
  runtimeMinutes: 86
  ageRating: L
  genreIds: [14, 16, 10751]
  countryCodes: [JP]
  voteCount: 9400
  popularity: 29.8
  budget: 3700000
  revenue: 41000000
  imdbId: tt0096283
  youtubeTrailerKey: _nv94fL_IA8
  directors:
    - {id: 608, name: Hayao Miyazaki, gender: male}
  crew:
    - {id: 608, name: Hayao Miyazaki, gender: male, job: Screenplay}
    - {id: 636, name: Joe Hisaishi, gender: male, job: Original Music Composer}
  cast:
    - id: 55662
      name: Noriko Hidaka
      gender: female
      character: Satsuki Kusakabe
    - {id: 55664, name: Chika Sakamoto, gender: female, character: Mei Kusakabe}
    - {id: 55663, name: Hitoshi Takagi, gender: male, character: Totoro}
    - id: 55665
      name: Shigesato Itoi
      gender: male
      character: Tatsuo Kusakabe
    - id: 613
      name: Sumi Shimamoto
      gender: female
      character: Yasuko Kusakabe
    - {id: 55666, name: Tanie Kitabayashi, gender: female, character: Granny}
  offers: {subscription: [8, 1796], rent: [2, 3, 10], buy: [2, 3, 10]}
  narrativeLocations:
    - {pt: Japão, en: Japan, es: Japón}
  artwork:
    light: disc
    terrain: forest
    motif: acorn
    colors: ['#12463F', '#62B87A', '#FBF7D5', '#0A1C16']
    typeface: serif

- id: 'movie:11216'
  originalName: Nuovo Cinema Paradiso
  originalLanguage: it
  name: {pt: Cinema Paradiso, en: Cinema Paradiso, es: Cinema Paradiso}
  synopsis:
    pt: 'Ao saber da morte de um velho projecionista, um cineasta relembra a infância na Sicília e a cabine onde aprendeu a amar os filmes.'
    en: 'On hearing that an old projectionist has died, a filmmaker recalls his Sicilian childhood and the booth where he learned to love movies.'
    es: 'Al enterarse de la muerte de un viejo proyeccionista, un cineasta recuerda su infancia en Sicilia y la cabina donde aprendió a amar las películas.'
  releaseDate: '1988-11-17'
  runtimeMinutes: 155
  ageRating: '10'
  genreIds: [18, 10749]
  countryCodes: [IT, FR]
  voteCount: 5100
  popularity: 21.6
  imdbId: tt0095765
  youtubeTrailerKey: JMyVSD6OvO8
  directors:
    - {id: 65314, name: Giuseppe Tornatore, gender: male}
  crew:
    - {id: 65314, name: Giuseppe Tornatore, gender: male, job: Screenplay}
    - id: 1259
      name: Ennio Morricone
      gender: male
      job: Original Music Composer
  cast:
    - {name: Philippe Noiret, gender: male, character: Alfredo}
    - id: 20030
      name: Jacques Perrin
      gender: male
      character: Salvatore Di Vita
    - id: 27643
      name: Marco Leonardi
      gender: male
      character: Teenage Salvatore
    - {name: Salvatore Cascio, gender: male, character: Totò}
    - {id: 120152, name: Agnese Nano, gender: female, character: Elena Mendola}
  offers: {subscription: [11], rent: [2, 10], buy: [2, 10]}
  awards:
    - {award: oscar-international, year: 1990, outcome: won}
    - {award: golden-globe-international, year: 1990, outcome: won}
    - {award: bafta-international, year: 1991, outcome: won}
  filmingLocations:
    - {pt: Sicília, en: Sicily, es: Sicilia}
  narrativeLocations:
    - {pt: Sicília, en: Sicily, es: Sicilia}
    - {pt: Roma, en: Rome, es: Roma}
  artwork:
    light: beam
    terrain: skyline
    motif: film-projector
    colors: ['#2C1B3D', '#C9824B', '#FFF1D0', '#140C16']
    typeface: serif

- id: 'movie:207'
  originalName: Dead Poets Society
  originalLanguage: en
  name:
    pt: Sociedade dos Poetas Mortos
    en: Dead Poets Society
    es: La sociedad de los poetas muertos
  synopsis:
    pt: 'Num internato rígido de 1959, um professor de literatura ensina os alunos a pensar por conta própria e a aproveitar o dia, para o desgosto dos pais e da direção.'
    en: 'At a strict boarding school in 1959, an English teacher urges his students to think for themselves and seize the day, to the dismay of parents and faculty.'
    es: 'En un estricto internado de 1959, un profesor de literatura enseña a sus alumnos a pensar por sí mismos y a aprovechar el día, para disgusto de padres y directivos.'
  releaseDate: '1989-06-02'
  runtimeMinutes: 129
  ageRating: '12'
  genreIds: [18]
  countryCodes: [US]
  voteCount: 13300
  popularity: 38.0
  budget: 16400000
  revenue: 235860116
  imdbId: tt0097165
  youtubeTrailerKey: Oo9R1neW4lw
  directors:
    - {id: 2690, name: Peter Weir, gender: male}
  crew:
    - {id: 2691, name: Tom Schulman, gender: male, job: Screenplay}
    - id: 2704
      name: Maurice Jarre
      gender: male
      job: Original Music Composer
  cast:
    - {id: 2157, name: Robin Williams, gender: male, character: John Keating}
    - {id: 2692, name: Robert Sean Leonard, gender: male, character: Neil Perry}
    - {id: 569, name: Ethan Hawke, gender: male, character: Todd Anderson}
    - {id: 2694, name: Josh Charles, gender: male, character: Knox Overstreet}
    - {id: 2693, name: Gale Hansen, gender: male, character: Charlie Dalton}
    - {id: 2695, name: Dylan Kussman, gender: male, character: Richard Cameron}
  offers: {subscription: [337], rent: [2, 3, 10], buy: [2, 3, 10]}
  awards:
    - {award: oscar-original-screenplay, year: 1990, outcome: won}
    - {award: bafta-film, year: 1990, outcome: won}
    - {award: oscar-picture, year: 1990, outcome: nominated}
    - {award: oscar-director, year: 1990, outcome: nominated}
    - {award: oscar-actor, year: 1990, outcome: nominated}
  filmingLocations:
    - {pt: Delaware, en: Delaware, es: Delaware}
  narrativeLocations:
    - {pt: Vermont, en: Vermont, es: Vermont}
  artwork:
    light: arch
    terrain: forest
    motif: open-book
    colors: ['#3D1A1C', '#BF6B35', '#FCEBCB', '#170B0A']
    typeface: serif

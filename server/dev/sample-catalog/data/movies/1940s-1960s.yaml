- id: 'movie:15'
  originalName: Citizen Kane
  originalLanguage: en
  name: {pt: Cidadão Kane, en: Citizen Kane, es: El ciudadano Kane}
  synopsis:
    pt: 'Um magnata da imprensa morre sozinho em seu palácio murmurando “Rosebud”. Para decifrar a palavra, um repórter ouve quem o amou e quem o detestou.'
    en: 'A press tycoon dies alone in his palace whispering “Rosebud”. To decipher the word, a reporter listens to those who loved him and those who loathed him.'
    es: 'Un magnate de la prensa muere solo en su palacio susurrando “Rosebud”. Para descifrar la palabra, un reportero escucha a quienes lo amaron y a quienes lo detestaron.'
  releaseDate: '1941-05-01'
  runtimeMinutes: 119
  ageRating: '12'
  genreIds: [9648, 18]
  countryCodes: [US]
  voteCount: 6400
  popularity: 22.3
  budget: 839727
  imdbId: tt0033467
  youtubeTrailerKey: fAcLNMkzfTE
  directors:
    - {id: 40, name: Orson Welles, gender: male}
  crew:
    - {name: Herman J. Mankiewicz, gender: male, job: Screenplay}
    - {id: 40, name: Orson Welles, gender: male, job: Screenplay}
    - id: 1045
      name: Bernard Herrmann
      gender: male
      job: Original Music Composer
  cast:
    - {id: 40, name: Orson Welles, gender: male, character: Charles Foster Kane}
    - {id: 7664, name: Joseph Cotten, gender: male, character: Jedediah Leland}
    - {name: Dorothy Comingore, gender: female, character: Susan Alexander Kane}
    - {id: 14518, name: Ray Collins, gender: male, character: Jim W. Gettys}
    - {name: George Coulouris, gender: male, character: Walter Parks Thatcher}
    - {id: 11025, name: Agnes Moorehead, gender: female, character: Mary Kane}
  offers: {subscription: [1899], rent: [2, 3, 10], buy: [2, 3, 10]}
  awards:
    - {award: oscar-original-screenplay, year: 1942, outcome: won}
    - {award: oscar-picture, year: 1942, outcome: nominated}
    - {award: oscar-director, year: 1942, outcome: nominated}
    - {award: oscar-actor, year: 1942, outcome: nominated}
    - {award: oscar-cinematography, year: 1942, outcome: nominated}
    - {award: oscar-editing, year: 1942, outcome: nominated}
    - {award: oscar-score, year: 1942, outcome: nominated}
    - {award: oscar-sound, year: 1942, outcome: nominated}
    - {award: oscar-production-design, year: 1942, outcome: nominated}
  filmingLocations:
    - {pt: Los Angeles, en: Los Angeles, es: Los Ángeles}
  narrativeLocations:
    - {pt: Nova York, en: New York City, es: Nueva York}
    - {pt: Flórida, en: Florida, es: Florida}
  trivia:
    - pt: 'Orson Welles tinha 25 anos quando dirigiu e protagonizou este filme, seu primeiro longa.'
      en: 'Orson Welles was 25 when he directed and starred in this, his first feature.'
      es: 'Orson Welles tenía 25 años cuando dirigió y protagonizó esta película, su primer largometraje.'
    - pt: 'William Randolph Hearst, uma das inspirações do protagonista, proibiu seus jornais de mencionar o filme.'
      en: 'William Randolph Hearst, one of the models for the lead, banned his newspapers from mentioning the film.'
      es: 'William Randolph Hearst, una de las inspiraciones del protagonista, prohibió que sus periódicos mencionaran la película.'
  artwork:
    light: arch
    terrain: peaks
    motif: newspaper
    colors: ['#1B1F2E', '#6F7C99', '#F5EEDC', '#0C0D14']
    typeface: smallCaps

- id: 'movie:289'
  originalName: Casablanca
  originalLanguage: en
  name: {pt: Casablanca, en: Casablanca, es: Casablanca}
  synopsis:
    pt: 'No Marrocos da Segunda Guerra, o cínico dono de um bar reencontra a mulher que o deixou em Paris. Só ele pode ajudá-la a fugir com o marido, um líder da resistência.'
    en: 'In wartime Morocco, a cynical nightclub owner meets the woman who left him in Paris. Only he can help her escape with her husband, a resistance leader.'
    es: 'En el Marruecos de la Segunda Guerra, el cínico dueño de un bar reencuentra a la mujer que lo dejó en París. Solo él puede ayudarla a huir con su esposo, un líder de la resistencia.'
  releaseDate: '1942-11-26'
  runtimeMinutes: 103
  ageRating: '12'
  genreIds: [18, 10749]
  countryCodes: [US]
  voteCount: 6400
  popularity: 22.3
  budget: 878000
  revenue: 10462500
  imdbId: tt0034583
  youtubeTrailerKey: MF7JH_54d8c
  directors:
    - {id: 4109, name: Michael Curtiz, gender: male}
  crew:
    - {id: 2665, name: Julius J. Epstein, gender: male, job: Screenplay}
    - {id: 2666, name: Philip G. Epstein, gender: male, job: Screenplay}
    - {id: 4508, name: Howard Koch, gender: male, job: Screenplay}
    - {id: 3249, name: Max Steiner, gender: male, job: Original Music Composer}
  cast:
    - {id: 4110, name: Humphrey Bogart, gender: male, character: Rick Blaine}
    - {id: 4111, name: Ingrid Bergman, gender: female, character: Ilsa Lund}
    - {id: 4112, name: Paul Henreid, gender: male, character: Victor Laszlo}
    - id: 4113
      name: Claude Rains
      gender: male
      character: Captain Louis Renault
    - id: 3001
      name: Conrad Veidt
      gender: male
      character: Major Heinrich Strasser
    - id: 4114
      name: Sydney Greenstreet
      gender: male
      character: Signor Ferrari
  offers: {subscription: [1899]}
  awards:
    - {award: oscar-picture, year: 1944, outcome: won}
    - {award: oscar-director, year: 1944, outcome: won}
    - {award: oscar-adapted-screenplay, year: 1944, outcome: won}
    - {award: oscar-actor, year: 1944, outcome: nominated}
    - {award: oscar-supporting-actor, year: 1944, outcome: nominated}
    - {award: oscar-cinematography, year: 1944, outcome: nominated}
    - {award: oscar-editing, year: 1944, outcome: nominated}
    - {award: oscar-score, year: 1944, outcome: nominated}
  sourceMaterial:
    name:
      pt: Everybody Comes to Rick's
      en: Everybody Comes to Rick's
      es: Everybody Comes to Rick's
    author: Murray Burnett & Joan Alison
  filmingLocations:
    - {pt: Califórnia, en: California, es: California}
  narrativeLocations:
    - {pt: Marrocos, en: Morocco, es: Marruecos}
    - {pt: Paris, en: Paris, es: París}
  trivia:
    - pt: 'A famosa frase “Play it again, Sam” nunca é dita no filme.'
      en: 'The famous line “Play it again, Sam” is never spoken in the film.'
      es: 'La famosa frase “Play it again, Sam” nunca se dice en la película.'
  artwork:
    light: arch
    terrain: skyline
    motif: grand-piano
    colors: ['#1E2440', '#B0825A', '#FBEBCB', '#130F14']
    typeface: serif

- id: 'movie:1585'
  originalName: It's a Wonderful Life
  originalLanguage: en
  name:
    pt: A Felicidade Não Se Compra
    en: It's a Wonderful Life
    es: '¡Qué bello es vivir!'
  synopsis:
    pt: 'Na véspera de Natal, um homem que sempre adiou os próprios sonhos chega ao fundo do poço. Um anjo ainda sem asas lhe mostra como seria a cidade se ele nunca tivesse nascido.'
    en: 'On Christmas Eve, a man who always put off his own dreams hits rock bottom. An angel yet to earn his wings shows him the town as it would be had he never been born.'
    es: 'En Nochebuena, un hombre que siempre postergó sus sueños toca fondo. Un ángel aún sin alas le muestra cómo sería el pueblo si él nunca hubiera nacido.'
  releaseDate: '1946-12-20'
  runtimeMinutes: 130
  ageRating: L
  genreIds: [18, 10751, 14]
  countryCodes: [US]
  voteCount: 4700
  popularity: 18.9
  imdbId: tt0038650
  directors:
    - {id: 2662, name: Frank Capra, gender: male}
  crew:
    - {id: 26159, name: Frances Goodrich, gender: female, job: Screenplay}
    - {id: 2662, name: Frank Capra, gender: male, job: Screenplay}
    - {id: 26160, name: Albert Hackett, gender: male, job: Screenplay}
    - id: 4082
      name: Dimitri Tiomkin
      gender: male
      job: Original Music Composer
  cast:
    - {id: 854, name: James Stewart, gender: male, character: George Bailey}
    - {id: 17752, name: Donna Reed, gender: female, character: Mary Hatch}
    - {id: 17753, name: Lionel Barrymore, gender: male, character: Mr. Potter}
    - {id: 3383, name: Thomas Mitchell, gender: male, character: Uncle Billy}
    - {id: 7666, name: Henry Travers, gender: male, character: Clarence}
    - {id: 17755, name: Beulah Bondi, gender: female, character: Mrs. Bailey}
  offers: {rent: [2, 3, 10], buy: [2, 3, 10]}
  awards:
    - {award: oscar-picture, year: 1947, outcome: nominated}
    - {award: oscar-director, year: 1947, outcome: nominated}
    - {award: oscar-actor, year: 1947, outcome: nominated}
    - {award: oscar-editing, year: 1947, outcome: nominated}
    - {award: oscar-sound, year: 1947, outcome: nominated}
  sourceMaterial:
    name: {pt: The Greatest Gift, en: The Greatest Gift, es: The Greatest Gift}
    author: Philip Van Doren Stern
  artwork:
    light: ringedDisc
    terrain: forest
    motif: angel-wings
    colors: ['#14284B', '#5E93C4', '#FFF4DC', '#0A1220']
    typeface: serif

- id: 'movie:5156'
  originalName: Ladri di biciclette
  originalLanguage: it
  name:
    pt: Ladrões de Bicicleta
    en: Bicycle Thieves
    es: Ladrón de bicicletas
  synopsis:
    pt: 'Na Roma do pós-guerra, um colador de cartazes é roubado no primeiro dia de serviço. Com o filho pequeno, ele vasculha a cidade atrás do único bem que lhe garante o emprego.'
    en: 'In postwar Rome, a billposter is robbed on his first day at work. With his young son, he combs the city for the one possession his job depends on.'
    es: 'En la Roma de posguerra, un pegador de carteles sufre un robo en su primer día de trabajo. Con su hijo pequeño, recorre la ciudad tras el único bien del que depende su empleo.'
  releaseDate: '1948-11-24'
  runtimeMinutes: 90
  ageRating: '12'
  genreIds: [18]
  countryCodes: [IT]
  voteCount: 2500
  popularity: 14.8
  imdbId: tt0040522
  directors:
    - {id: 12329, name: Vittorio De Sica, gender: male}
  crew:
    - {name: Alessandro Cicognini, gender: male, job: Original Music Composer}
  cast:
    - {name: Lamberto Maggiorani, gender: male, character: Antonio Ricci}
    - {name: Enzo Staiola, gender: male, character: Bruno Ricci}
    - {name: Lianella Carell, gender: female, character: Maria Ricci}
    - {name: Gino Saltamerenda, gender: male, character: Baiocco}
    - {name: Vittorio Antonucci, gender: male, character: Alfredo Catelli}
  offers: {subscription: [11], rent: [2, 10], buy: [2, 10]}
  awards:
    - {award: bafta-film, year: 1950, outcome: won}
  filmingLocations:
    - {pt: Roma, en: Rome, es: Roma}
  narrativeLocations:
    - {pt: Roma, en: Rome, es: Roma}
  artwork:
    light: disc
    terrain: skyline
    motif: dutch-bike
    colors: ['#33261C', '#A98455', '#F8EBCF', '#15100B']
    typeface: serif

- id: 'movie:872'
  originalName: Singin' in the Rain
  originalLanguage: en
  name:
    pt: Cantando na Chuva
    en: Singin' in the Rain
    es: Cantando bajo la lluvia
  synopsis:
    pt: 'A chegada do som vira Hollywood de cabeça para baixo, e um galã do cinema mudo tenta salvar seu novo filme com a voz de uma corista por quem se apaixona.'
    en: 'The coming of sound turns Hollywood upside down, and a silent-screen idol tries to save his new picture with the voice of a chorus girl he has fallen for.'
    es: 'La llegada del sonido pone a Hollywood de cabeza, y un galán del cine mudo intenta salvar su nueva película con la voz de una corista de la que se enamora.'
  releaseDate: '1952-03-27'
  runtimeMinutes: 103
  ageRating: L
  genreIds: [35, 10749, 10402]
  countryCodes: [US]
  voteCount: 3700
  popularity: 17.2
  imdbId: tt0045152
  youtubeTrailerKey: lSE8sl2-PZg
  directors:
    - {id: 13294, name: Gene Kelly, gender: male}
    - {id: 13284, name: Stanley Donen, gender: male}
  crew:
    - {name: Betty Comden, gender: female, job: Screenplay}
    - {name: Adolph Green, gender: male, job: Screenplay}
  cast:
    - {id: 13294, name: Gene Kelly, gender: male, character: Don Lockwood}
    - {id: 13295, name: Donald O'Connor, gender: male, character: Cosmo Brown}
    - {id: 8857, name: Debbie Reynolds, gender: female, character: Kathy Selden}
    - {name: Jean Hagen, gender: female, character: Lina Lamont}
    - {name: Millard Mitchell, gender: male, character: R. F. Simpson}
  offers: {subscription: [1899], rent: [2, 3, 10], buy: [2, 3, 10]}
  awards:
    - {award: oscar-supporting-actress, year: 1953, outcome: nominated}
    - {award: oscar-score, year: 1953, outcome: nominated}
  narrativeLocations:
    - {pt: Los Angeles, en: Los Angeles, es: Los Ángeles}
  artwork:
    light: beam
    terrain: skyline
    motif: umbrella
    colors: ['#12356B', '#3F9BD1', '#FFE98F', '#09152B']
    typeface: serif

- id: 'movie:346'
  originalName: 七人の侍
  originalLanguage: ja
  name: {pt: Os Sete Samurais, en: Seven Samurai, es: Los siete samuráis}
  synopsis:
    pt: 'No Japão do século XVI, camponeses cansados de saques contratam guerreiros sem mestre para defender a aldeia. Tudo o que podem oferecer em troca é arroz.'
    en: 'In 16th-century Japan, farmers weary of raids hire masterless warriors to defend their village. All they can offer in return is rice.'
    es: 'En el Japón del siglo XVI, unos campesinos hartos de los saqueos contratan a guerreros sin amo para defender la aldea. Solo pueden pagarles con arroz.'
  releaseDate: '1954-04-26'
  runtimeMinutes: 207
  ageRating: '10'
  genreIds: [28, 18]
  countryCodes: [JP]
  voteCount: 4000
  popularity: 17.7
  imdbId: tt0047478
  directors:
    - {id: 5026, name: Akira Kurosawa, gender: male}
  crew:
    - {name: Fumio Hayasaka, gender: male, job: Original Music Composer}
  cast:
    - {id: 7450, name: Toshirō Mifune, gender: male, character: Kikuchiyo}
    - {id: 7453, name: Takashi Shimura, gender: male, character: Kambei Shimada}
    - {name: Yoshio Inaba, gender: male, character: Gorobei Katayama}
    - {name: Seiji Miyaguchi, gender: male, character: Kyuzo}
    - {name: Minoru Chiaki, gender: male, character: Heihachi Hayashida}
    - {name: Daisuke Katō, gender: male, character: Shichiroji}
  offers: {subscription: [11], rent: [2, 10], buy: [2, 10]}
  awards:
    - {award: oscar-production-design, year: 1957, outcome: nominated}
    - {award: oscar-costume-design, year: 1957, outcome: nominated}
  filmingLocations:
    - {pt: Japão, en: Japan, es: Japón}
  narrativeLocations:
    - {pt: Japão, en: Japan, es: Japón}
  artwork:
    light: disc
    terrain: peaks
    motif: samurai-helmet
    colors: ['#2A1215', '#B23A2E', '#F9E6C8', '#120809']
    typeface: smallCaps

- id: 'movie:426'
  originalName: Vertigo
  originalLanguage: en
  name: {pt: Um Corpo Que Cai, en: Vertigo, es: Vértigo}
  synopsis:
    pt: 'Afastado da polícia por medo de altura, um detetive aceita seguir a enigmática esposa de um conhecido pelas ruas de São Francisco. A vigilância logo vira obsessão.'
    en: "Retired by his fear of heights, a detective agrees to tail an acquaintance's enigmatic wife through San Francisco. Surveillance soon becomes obsession."
    es: 'Retirado por su miedo a las alturas, un detective acepta seguir a la enigmática esposa de un conocido por San Francisco. La vigilancia pronto se vuelve obsesión.'
  releaseDate: '1958-05-09'
  runtimeMinutes: 128
  ageRating: '14'
  genreIds: [9648, 10749, 53]
  countryCodes: [US]
  voteCount: 6700
  popularity: 22.8
  imdbId: tt0052357
  youtubeTrailerKey: UHhsEYDg8GI
  directors:
    - {id: 2636, name: Alfred Hitchcock, gender: male}
  crew:
    - id: 1045
      name: Bernard Herrmann
      gender: male
      job: Original Music Composer
  cast:
    - id: 854
      name: James Stewart
      gender: male
      character: John 'Scottie' Ferguson
    - {id: 5729, name: Kim Novak, gender: female, character: Madeleine Elster}
    - {name: Barbara Bel Geddes, gender: female, character: Midge Wood}
    - {name: Tom Helmore, gender: male, character: Gavin Elster}
    - {id: 5732, name: Henry Jones, gender: male, character: Coroner}
  offers: {rent: [2, 3, 10], buy: [2, 3, 10]}
  awards:
    - {award: oscar-sound, year: 1959, outcome: nominated}
    - {award: oscar-production-design, year: 1959, outcome: nominated}
  sourceMaterial:
    name: {pt: D'entre les morts, en: D'entre les morts, es: D'entre les morts}
    author: Boileau-Narcejac
  filmingLocations:
    - {pt: São Francisco, en: San Francisco, es: San Francisco}
  narrativeLocations:
    - {pt: São Francisco, en: San Francisco, es: San Francisco}
  artwork:
    light: ringedDisc
    terrain: sea
    motif: vortex
    colors: ['#4A1410', '#E2552B', '#FFE8C7', '#1A0907']
    typeface: condensed

- id: 'movie:539'
  originalName: Psycho
  originalLanguage: en
  name: {pt: Psicose, en: Psycho, es: Psicosis}
  synopsis:
    pt: 'Fugindo com 40 mil dólares roubados, uma secretária para num motel de beira de estrada, cuidado por um rapaz tímido que vive à sombra da mãe.'
    en: "On the run with 40,000 stolen dollars, a secretary stops at a roadside motel kept by a shy young man who lives in his mother's shadow."
    es: 'Mientras huye con 40 mil dólares robados, una secretaria se detiene en un motel de carretera atendido por un joven tímido que vive a la sombra de su madre.'
  releaseDate: '1960-06-22'
  runtimeMinutes: 109
  ageRating: '14'
  genreIds: [27, 53, 9648]
  countryCodes: [US]
  voteCount: 11500
  popularity: 32.2
  budget: 806947
  revenue: 50048065
  imdbId: tt0054215
  youtubeTrailerKey: D90QhegiVvo
  directors:
    - {id: 2636, name: Alfred Hitchcock, gender: male}
  crew:
    - {id: 7300, name: Joseph Stefano, gender: male, job: Screenplay}
    - id: 1045
      name: Bernard Herrmann
      gender: male
      job: Original Music Composer
  cast:
    - {id: 7301, name: Anthony Perkins, gender: male, character: Norman Bates}
    - {id: 7302, name: Janet Leigh, gender: female, character: Marion Crane}
    - {id: 7303, name: Vera Miles, gender: female, character: Lila Crane}
    - {id: 7304, name: John Gavin, gender: male, character: Sam Loomis}
    - {id: 1936, name: Martin Balsam, gender: male, character: Milton Arbogast}
    - id: 53010
      name: John McIntire
      gender: male
      character: Sheriff Al Chambers
  offers: {subscription: [2156]}
  awards:
    - {award: oscar-director, year: 1961, outcome: nominated}
    - {award: oscar-supporting-actress, year: 1961, outcome: nominated}
    - {award: oscar-cinematography, year: 1961, outcome: nominated}
    - {award: oscar-production-design, year: 1961, outcome: nominated}
  sourceMaterial:
    name: {pt: Psicose, en: Psycho, es: Psicosis}
    author: Robert Bloch
  filmingLocations:
    - {pt: Los Angeles, en: Los Angeles, es: Los Ángeles}
  narrativeLocations:
    - {pt: Phoenix, en: Phoenix, es: Phoenix}
    - {pt: Califórnia, en: California, es: California}
  trivia:
    - pt: O sangue da cena do chuveiro era calda de chocolate.
      en: The blood in the shower scene was chocolate syrup.
      es: La sangre de la escena de la ducha era jarabe de chocolate.
    - pt: Bernard Herrmann compôs a trilha inteira só para instrumentos de corda.
      en: Bernard Herrmann wrote the entire score for strings alone.
      es: Bernard Herrmann compuso toda la música solo para instrumentos de cuerda.
  artwork:
    light: beam
    terrain: forest
    motif: shower
    colors: ['#10201F', '#4E7F78', '#F1F2DC', '#070D0D']
    typeface: condensed

- id: 'movie:429'
  originalName: 'Il buono, il brutto, il cattivo'
  originalLanguage: it
  name:
    pt: Três Homens em Conflito
    en: 'The Good, the Bad and the Ugly'
    es: 'El bueno, el malo y el feo'
  synopsis:
    pt: 'Em plena Guerra Civil Americana, pistoleiros rivais disputam uma fortuna em ouro enterrada num cemitério. Nenhum deles conhece o segredo inteiro.'
    en: 'Amid the American Civil War, rival gunslingers race for a fortune in gold buried in a cemetery. None of them knows the whole secret.'
    es: 'En plena guerra de Secesión, tres pistoleros se disputan una fortuna en oro enterrada en un cementerio. Ninguno conoce el secreto completo.'
  releaseDate: '1966-12-22'
  runtimeMinutes: 161
  ageRating: '14'
  genreIds: [37]
  countryCodes: [IT, ES, DE]
  voteCount: 9700
  popularity: 28.7
  budget: 1200000
  revenue: 38900000
  imdbId: tt0060196
  directors:
    - {id: 4385, name: Sergio Leone, gender: male}
  crew:
    - {id: 5810, name: Luciano Vincenzoni, gender: male, job: Screenplay}
    - {id: 4385, name: Sergio Leone, gender: male, job: Screenplay}
    - {id: 5811, name: Agenore Incrocci, gender: male, job: Screenplay}
    - {id: 5812, name: Furio Scarpelli, gender: male, job: Screenplay}
    - id: 1259
      name: Ennio Morricone
      gender: male
      job: Original Music Composer
  cast:
    - {id: 190, name: Clint Eastwood, gender: male, character: Blondie}
    - {id: 3265, name: Eli Wallach, gender: male, character: Tuco Ramirez}
    - {id: 4078, name: Lee Van Cleef, gender: male, character: Angel Eyes}
    - {id: 5813, name: Aldo Giuffrè, gender: male, character: Union Captain}
    - id: 5814
      name: Luigi Pistilli
      gender: male
      character: Father Pablo Ramirez
    - {id: 5815, name: Rada Rassimov, gender: female, character: Maria}
  offers: {subscription: [119, 2100]}
  filmingLocations:
    - {pt: Espanha, en: Spain, es: España}
  narrativeLocations:
    - {pt: Novo México, en: New Mexico, es: Nuevo México}
  artwork:
    light: disc
    terrain: dunes
    motif: western-hat
    colors: ['#5A2410', '#E08E2F', '#FFF0C2', '#1E0E06']
    typeface: smallCaps

- id: 'movie:62'
  originalName: '2001: A Space Odyssey'
  originalLanguage: en
  name:
    pt: '2001: Uma Odisseia no Espaço'
    en: '2001: A Space Odyssey'
    es: '2001: Odisea del espacio'
  synopsis:
    pt: 'Um monólito enterrado na Lua leva uma tripulação rumo a Júpiter. No caminho, o infalível computador de bordo passa a tomar as próprias decisões.'
    en: "A monolith buried on the Moon sends a crew toward Jupiter. On the way, the ship's infallible computer starts making decisions of its own."
    es: 'Un monolito enterrado en la Luna lleva a una tripulación rumbo a Júpiter. En el camino, la infalible computadora de a bordo empieza a tomar sus propias decisiones.'
  releaseDate: '1968-04-02'
  runtimeMinutes: 149
  ageRating: L
  genreIds: [878, 9648, 12]
  countryCodes: [US, GB]
  voteCount: 13300
  popularity: 35.5
  budget: 12000000
  revenue: 71923560
  imdbId: tt0062622
  youtubeTrailerKey: kR2r-A9H3Kg
  directors:
    - {id: 240, name: Stanley Kubrick, gender: male}
  crew:
    - {id: 240, name: Stanley Kubrick, gender: male, job: Screenplay}
    - {id: 241, name: Arthur C. Clarke, gender: male, job: Screenplay}
  cast:
    - {id: 245, name: Keir Dullea, gender: male, character: Dr. David Bowman}
    - {id: 246, name: Gary Lockwood, gender: male, character: Dr. Frank Poole}
    - id: 247
      name: William Sylvester
      gender: male
      character: Dr. Heywood Floyd
    - {id: 253, name: Douglas Rain, gender: male, character: HAL 9000}
    - {id: 248, name: Daniel Richter, gender: male, character: Moonwatcher}
    - id: 249
      name: Leonard Rossiter
      gender: male
      character: Dr. Andrei Smyslov
  offers: {subscription: [1899], rent: [2, 3, 10], buy: [2, 3, 10]}
  awards:
    - {award: oscar-visual-effects, year: 1969, outcome: won}
    - {award: oscar-director, year: 1969, outcome: nominated}
    - {award: oscar-original-screenplay, year: 1969, outcome: nominated}
    - {award: oscar-production-design, year: 1969, outcome: nominated}
  sourceMaterial:
    name: {pt: A Sentinela, en: The Sentinel, es: El centinela}
    author: Arthur C. Clarke
  filmingLocations:
    - {pt: Inglaterra, en: England, es: Inglaterra}
  narrativeLocations:
    - {pt: Lua, en: Moon, es: Luna}
  trivia:
    - pt: Os efeitos visuais renderam a Stanley Kubrick o único Oscar de sua carreira.
      en: The visual effects earned Stanley Kubrick the only Oscar of his career.
      es: Los efectos visuales le dieron a Stanley Kubrick el único Óscar de su carrera.
  artwork:
    light: ringedDisc
    terrain: dunes
    motif: satellite
    colors: ['#0B0E2A', '#A8323C', '#FFE9D2', '#07060F']
    typeface: wide

- id: 'movie:580175'
  originalName: Druk
  originalLanguage: da
  name: {pt: 'Druk: Mais Uma Rodada', en: Another Round, es: Una ronda más}
  synopsis:
    pt: Quatro professores desanimados testam a teoria de que se vive melhor com um pouco de álcool no sangue o dia inteiro. Os bons resultados os animam a aumentar a dose.
    en: Four listless teachers test the theory that life goes better with a little alcohol in the blood all day. Early results encourage them to raise the dose.
    es: Cuatro profesores desanimados prueban la teoría de que se vive mejor con algo de alcohol en la sangre todo el día. Los buenos resultados los animan a subir la dosis.
  releaseDate: '2020-09-24'
  runtimeMinutes: 117
  ageRating: '16'
  genreIds: [35, 18]
  countryCodes: [DK]
  voteCount: 4100
  popularity: 38.8
  budget: 5150000
  revenue: 21700000
  imdbId: tt10288566
  youtubeTrailerKey: xlwAgvn1e5E
  directors:
    - {id: 4453, name: Thomas Vinterberg, gender: male}
  crew:
    - {id: 141883, name: Tobias Lindholm, gender: male, job: Screenplay}
    - {id: 4453, name: Thomas Vinterberg, gender: male, job: Screenplay}
  cast:
    - {id: 1019, name: Mads Mikkelsen, gender: male, character: Martin}
    - {id: 4457, name: Thomas Bo Larsen, gender: male, character: Tommy}
    - {id: 1438708, name: Magnus Millang, gender: male, character: Nikolaj}
    - {id: 588175, name: Lars Ranthe, gender: male, character: Peter}
    - {id: 97032, name: Maria Bonnevie, gender: female, character: Anika}
    - id: 136774
      name: Helene Reingaard Neumann
      gender: female
      character: Amalie
  offers: {rent: [2, 3, 10], buy: [2, 3, 10]}
  awards:
    - {award: oscar-international, year: 2021, outcome: won}
    - {award: bafta-international, year: 2021, outcome: won}
    - {award: oscar-director, year: 2021, outcome: nominated}
  filmingLocations:
    - {pt: Copenhague, en: Copenhagen, es: Copenhague}
  artwork:
    light: ringedDisc
    terrain: sea
    motif: wine-glass
    colors: ['#1F3350', '#D6A545', '#FFF5D6', '#0F141E']
    typeface: condensed

- id: 'movie:545611'
  originalName: Everything Everywhere All at Once
  originalLanguage: en
  name:
    pt: Tudo em Todo o Lugar ao Mesmo Tempo
    en: Everything Everywhere All at Once
    es: Todo en todas partes al mismo tiempo
  synopsis:
    pt: 'Atolada em impostos e brigas de família, a dona de uma lavanderia descobre que precisa acessar outras versões de si mesma para salvar o multiverso e a relação com a filha.'
    en: 'Buried in taxes and family quarrels, a laundromat owner learns she must tap into other versions of herself to save the multiverse and her bond with her daughter.'
    es: 'Ahogada en impuestos y peleas familiares, la dueña de una lavandería debe recurrir a otras versiones de sí misma para salvar el multiverso y la relación con su hija.'
  releaseDate: '2022-03-24'
  runtimeMinutes: 140
  ageRating: '14'
  genreIds: [28, 12, 878]
  countryCodes: [US]
  voteCount: 8800
  popularity: 118.2
  budget: 25000000
  revenue: 139200000
  imdbId: tt6710474
  youtubeTrailerKey: wxN1T1uxQ2g
  directors:
    - {id: 1317730, name: Daniel Scheinert, gender: male}
    - {id: 1383612, name: Daniel Kwan, gender: male}
  crew:
    - {id: 1317730, name: Daniel Scheinert, gender: male, job: Screenplay}
    - {id: 1383612, name: Daniel Kwan, gender: male, job: Screenplay}
    - {id: 3469777, name: Ryan Lott, gender: male, job: Original Music Composer}
    - {id: 3555894, name: Ian Chang, gender: male, job: Original Music Composer}
    - id: 3555893
      name: Rafiq Bhatia
      gender: male
      job: Original Music Composer
  cast:
    - {id: 1620, name: Michelle Yeoh, gender: female, character: Evelyn Wang}
    - id: 1381186
      name: Stephanie Hsu
      gender: female
      character: Joy Wang / Jobu Tupaki
    - {id: 690, name: Ke Huy Quan, gender: male, character: Waymond Wang}
    - {id: 20904, name: James Hong, gender: male, character: Gong Gong}
    - id: 8944
      name: Jamie Lee Curtis
      gender: female
      character: Deirdre Beaubeirdre
  offers: {subscription: [119, 2100], rent: [2, 10], buy: [2, 10]}
  awards:
    - {award: oscar-picture, year: 2023, outcome: won}
    - {award: oscar-director, year: 2023, outcome: won}
    - {award: oscar-actress, year: 2023, outcome: won}
    - {award: oscar-supporting-actor, year: 2023, outcome: won}
    - {award: oscar-supporting-actress, year: 2023, outcome: won}
    - {award: oscar-original-screenplay, year: 2023, outcome: won}
    - {award: oscar-editing, year: 2023, outcome: won}
    - {award: oscar-score, year: 2023, outcome: nominated}
    - {award: oscar-song, year: 2023, outcome: nominated}
    - {award: oscar-costume-design, year: 2023, outcome: nominated}
  filmingLocations:
    - {pt: Califórnia, en: California, es: California}
  artwork:
    light: ringedDisc
    terrain: skyline
    motif: donut
    colors: ['#2A1060', '#E0457B', '#FFF0B8', '#130828']
    typeface: wide

- id: 'movie:361743'
  originalName: 'Top Gun: Maverick'
  originalLanguage: en
  name:
    pt: 'Top Gun: Maverick'
    en: 'Top Gun: Maverick'
    es: 'Top Gun: Maverick'
  synopsis:
    pt: 'Depois de mais de trinta anos fugindo de promoções, um piloto lendário volta para treinar jovens ases para uma missão quase suicida. Entre eles está o filho do parceiro que perdeu.'
    en: 'After more than thirty years dodging promotion, a legendary pilot returns to train young aces for a near-suicidal mission. Among them is the son of the partner he lost.'
    es: 'Tras más de treinta años esquivando ascensos, un piloto legendario vuelve para entrenar a jóvenes ases en una misión casi suicida. Entre ellos está el hijo del compañero que perdió.'
  releaseDate: '2022-05-21'
  runtimeMinutes: 131
  ageRating: '12'
  genreIds: [28, 18]
  countryCodes: [US]
  voteCount: 12100
  popularity: 140.7
  budget: 170000000
  revenue: 1488732821
  imdbId: tt1745960
  youtubeTrailerKey: GOolh0OxABA
  directors:
    - {id: 86270, name: Joseph Kosinski, gender: male}
  crew:
    - {id: 1279644, name: Eric Warren Singer, gender: male, job: Screenplay}
    - {id: 15244, name: Ehren Kruger, gender: male, job: Screenplay}
    - {id: 9033, name: Christopher McQuarrie, gender: male, job: Screenplay}
    - id: 237405
      name: Lady Gaga
      gender: female
      job: Original Music Composer
    - id: 799
      name: Harold Faltermeyer
      gender: male
      job: Original Music Composer
    - {id: 947, name: Hans Zimmer, gender: male, job: Original Music Composer}
  cast:
    - id: 500
      name: Tom Cruise
      gender: male
      character: Capt. Pete 'Maverick' Mitchell
    - id: 996701
      name: Miles Teller
      gender: male
      character: Lt. Bradley 'Rooster' Bradshaw
    - id: 6161
      name: Jennifer Connelly
      gender: female
      character: Penny Benjamin
    - id: 1241330
      name: Bashir Salahuddin
      gender: male
      character: Wo-1. Bernie 'Hondo' Coleman
    - id: 65717
      name: Jon Hamm
      gender: male
      character: Adm. Beau 'Cyclone' Simpson
    - id: 124112
      name: Charles Parnell
      gender: male
      character: Adm. Solomon 'Warlock' Bates
  offers: {subscription: [531, 8, 1796], rent: [3, 10], buy: [3, 10]}
  awards:
    - {award: oscar-sound, year: 2023, outcome: won}
    - {award: oscar-picture, year: 2023, outcome: nominated}
    - {award: oscar-adapted-screenplay, year: 2023, outcome: nominated}
    - {award: oscar-editing, year: 2023, outcome: nominated}
    - {award: oscar-song, year: 2023, outcome: nominated}
    - {award: oscar-visual-effects, year: 2023, outcome: nominated}
  filmingLocations:
    - {pt: Califórnia, en: California, es: California}
  narrativeLocations:
    - {pt: San Diego, en: San Diego, es: San Diego}
  artwork:
    light: disc
    terrain: sea
    motif: jet-fighter
    colors: ['#172C52', '#EB8F3E', '#FFF0C6', '#0C1220']
    typeface: condensed

- id: 'movie:508883'
  originalName: 君たちはどう生きるか
  originalLanguage: ja
  name:
    pt: O Menino e a Garça
    en: The Boy and the Heron
    es: El niño y la garza
  synopsis:
    pt: 'Depois de perder a mãe na guerra, um garoto se muda para o campo, onde uma ave falante o atrai para uma torre que liga o mundo dos vivos ao dos mortos.'
    en: 'After losing his mother in the war, a child moves to the country, where a talking bird lures him to a tower that joins the living and the dead.'
    es: 'Tras perder a su madre en la guerra, un chico se muda al campo, donde un ave parlante lo atrae a una torre que une el mundo de los vivos con el de los muertos.'
  releaseDate: '2023-07-14'
  runtimeMinutes: 124
  ageRating: '10'
  genreIds: [16, 12, 14, 10751, 18]
  countryCodes: [JP]
  voteCount: 3000
  popularity: 78.2
  budget: 50000000
  revenue: 294200000
  imdbId: tt6587046
  youtubeTrailerKey: A002-b7IH2M
  directors:
    - {id: 608, name: Hayao Miyazaki, gender: male}
  crew:
    - {id: 608, name: Hayao Miyazaki, gender: male, job: Screenplay}
    - {id: 636, name: Joe Hisaishi, gender: male, job: Original Music Composer}
  cast:
    - {id: 2234011, name: Soma Santoki, gender: male, character: Mahito Maki}
    - {id: 585211, name: Masaki Suda, gender: male, character: Gray Heron}
    - {id: 58593, name: Ko Shibasaki, gender: female, character: Kiriko}
    - {id: 2705230, name: Aimyon, gender: female, character: Lady Himi}
    - {id: 72764, name: Yoshino Kimura, gender: female, character: Natsuko}
    - {id: 12670, name: Takuya Kimura, gender: male, character: Shoichi Maki}
  offers: {subscription: [8, 1796], rent: [3, 10], buy: [3, 10]}
  awards:
    - {award: oscar-animated, year: 2024, outcome: won}
  narrativeLocations:
    - {pt: Japão, en: Japan, es: Japón}
  artwork:
    light: disc
    terrain: sea
    motif: heron
    colors: ['#123A52', '#4FB0A5', '#FDF3D3', '#091A22']
    typeface: serif

- id: 'movie:872585'
  originalName: Oppenheimer
  originalLanguage: en
  name: {pt: Oppenheimer, en: Oppenheimer, es: Oppenheimer}
  synopsis:
    pt: 'O físico que liderou a corrida pela bomba atômica vê o triunfo virar culpa e, anos depois, tem a lealdade posta em dúvida pelo país que ajudou a armar.'
    en: 'The physicist who led the race for the atomic bomb sees triumph turn to guilt and, years later, has his loyalty questioned by the country he helped arm.'
    es: 'El físico que lideró la carrera por la bomba atómica ve cómo el triunfo se vuelve culpa y, años después, el país que ayudó a armar pone en duda su lealtad.'
  releaseDate: '2023-07-19'
  releaseDateBR: '2023-07-20'
  runtimeMinutes: 181
  ageRating: '16'
  genreIds: [18, 36]
  countryCodes: [US]
  voteCount: 13100
  popularity: 148.7
  budget: 100000000
  revenue: 952000000
  imdbId: tt15398776
  youtubeTrailerKey: ILAwV65XuGA
  directors:
    - {id: 525, name: Christopher Nolan, gender: male}
  crew:
    - {id: 525, name: Christopher Nolan, gender: male, job: Screenplay}
    - id: 928158
      name: Ludwig Göransson
      gender: male
      job: Original Music Composer
  cast:
    - id: 2037
      name: Cillian Murphy
      gender: male
      character: J. Robert Oppenheimer
    - id: 5081
      name: Emily Blunt
      gender: female
      character: Kitty Oppenheimer
    - {id: 1892, name: Matt Damon, gender: male, character: Leslie Groves}
    - id: 3223
      name: Robert Downey Jr.
      gender: male
      character: Lewis Strauss
    - id: 1373737
      name: Florence Pugh
      gender: female
      character: Jean Tatlock
    - {id: 2299, name: Josh Hartnett, gender: male, character: Ernest Lawrence}
  offers: {subscription: [119, 2100, 2156], rent: [2, 3, 10], buy: [2, 3, 10]}
  awards:
    - {award: oscar-picture, year: 2024, outcome: won}
    - {award: oscar-director, year: 2024, outcome: won}
    - {award: oscar-actor, year: 2024, outcome: won}
    - {award: oscar-supporting-actor, year: 2024, outcome: won}
    - {award: oscar-cinematography, year: 2024, outcome: won}
    - {award: oscar-editing, year: 2024, outcome: won}
    - {award: oscar-score, year: 2024, outcome: won}
    - {award: bafta-film, year: 2024, outcome: won}
    - {award: oscar-supporting-actress, year: 2024, outcome: nominated}
    - {award: oscar-adapted-screenplay, year: 2024, outcome: nominated}
    - {award: oscar-sound, year: 2024, outcome: nominated}
    - {award: oscar-production-design, year: 2024, outcome: nominated}
    - {award: oscar-costume-design, year: 2024, outcome: nominated}
  sourceMaterial:
    name:
      pt: 'Oppenheimer: O Triunfo e a Tragédia do Prometeu Americano'
      en: American Prometheus
      es: Prometeo americano
    author: Kai Bird & Martin J. Sherwin
  filmingLocations:
    - {pt: Novo México, en: New Mexico, es: Nuevo México}
    - {pt: Princeton, en: Princeton, es: Princeton}
  narrativeLocations:
    - {pt: Novo México, en: New Mexico, es: Nuevo México}
    - {pt: Washington, en: Washington, es: Washington}
  trivia:
    - pt: A Kodak fabricou película em preto e branco para câmeras IMAX especialmente para o filme.
      en: Kodak made black-and-white stock for IMAX cameras especially for the film.
      es: Kodak fabricó película en blanco y negro para cámaras IMAX especialmente para este rodaje.
  artwork:
    light: ringedDisc
    terrain: dunes
    motif: mushroom-cloud
    colors: ['#220E08', '#C4561A', '#FFD98F', '#120707']
    typeface: condensed

- id: 'movie:346698'
  originalName: Barbie
  originalLanguage: en
  name: {pt: Barbie, en: Barbie, es: Barbie}
  synopsis:
    pt: 'A boneca mais famosa do mundo acorda de pés chatos e pensando na morte. Para entender o defeito, troca seu paraíso cor-de-rosa pelo mundo real.'
    en: "The world's most famous doll wakes up with flat feet and thoughts of death. To understand the glitch, she trades her pink paradise for the real world."
    es: 'La muñeca más famosa del mundo despierta con los pies planos y pensando en la muerte. Para entender la falla, cambia su paraíso rosa por el mundo real.'
  releaseDate: '2023-07-19'
  releaseDateBR: '2023-07-20'
  runtimeMinutes: 114
  ageRating: '12'
  genreIds: [35, 12, 14]
  countryCodes: [US]
  voteCount: 12000
  popularity: 140.7
  budget: 145000000
  revenue: 1447138421
  imdbId: tt1517268
  youtubeTrailerKey: GnjFfr6UXmU
  directors:
    - {id: 45400, name: Greta Gerwig, gender: female}
  crew:
    - {id: 5656, name: Noah Baumbach, gender: male, job: Screenplay}
    - {id: 45400, name: Greta Gerwig, gender: female, job: Screenplay}
    - id: 1077876
      name: Andrew Wyatt
      gender: male
      job: Original Music Composer
    - {id: 77071, name: Mark Ronson, gender: male, job: Original Music Composer}
  cast:
    - {id: 234352, name: Margot Robbie, gender: female, character: Barbie}
    - {id: 30614, name: Ryan Gosling, gender: male, character: Ken}
    - {id: 59174, name: America Ferrera, gender: female, character: Gloria}
    - {id: 1767250, name: Ariana Greenblatt, gender: female, character: Sasha}
    - {id: 1455336, name: Issa Rae, gender: female, character: President Barbie}
    - id: 1240487
      name: Kate McKinnon
      gender: female
      character: Weird Barbie
  offers: {subscription: [1899], rent: [3, 10], buy: [3, 10]}
  awards:
    - {award: oscar-song, year: 2024, outcome: won}
    - {award: oscar-picture, year: 2024, outcome: nominated}
    - {award: oscar-supporting-actor, year: 2024, outcome: nominated}
    - {award: oscar-supporting-actress, year: 2024, outcome: nominated}
    - {award: oscar-adapted-screenplay, year: 2024, outcome: nominated}
    - {award: oscar-production-design, year: 2024, outcome: nominated}
    - {award: oscar-costume-design, year: 2024, outcome: nominated}
  filmingLocations:
    - {pt: Inglaterra, en: England, es: Inglaterra}
    - {pt: Los Angeles, en: Los Angeles, es: Los Ángeles}
  narrativeLocations:
    - {pt: Los Angeles, en: Los Angeles, es: Los Ángeles}
  trivia:
    - pt: Foi o primeiro filme dirigido apenas por uma mulher a passar de 1 bilhão de dólares nas bilheterias.
      en: It was the first film directed solely by a woman to gross more than a billion dollars.
      es: Fue la primera película dirigida en solitario por una mujer en superar los mil millones de dólares en taquilla.
  artwork:
    light: ringedDisc
    terrain: sea
    motif: roller-skate
    colors: ['#8A1462', '#FF6FB5', '#FFF3D9', '#2E0822']
    typeface: wide

- id: 'movie:915935'
  originalName: Anatomie d'une chute
  originalLanguage: fr
  name:
    pt: Anatomia de uma Queda
    en: Anatomy of a Fall
    es: Anatomía de una caída
  synopsis:
    pt: 'Uma escritora vira ré quando o marido aparece morto diante do chalé da família. O tribunal disseca o casamento sob a escuta atenta do filho, que tem deficiência visual.'
    en: A writer stands trial after her husband is found dead outside the family chalet. The court dissects their marriage as their visually impaired son listens.
    es: 'Una escritora va a juicio cuando su esposo aparece muerto frente al chalet familiar. El tribunal disecciona el matrimonio mientras escucha su hijo, que tiene discapacidad visual.'
  releaseDate: '2023-08-23'
  runtimeMinutes: 151
  ageRating: '14'
  genreIds: [53, 9648, 80]
  countryCodes: [FR]
  voteCount: 3700
  popularity: 83.1
  imdbId: tt17009710
  youtubeTrailerKey: _MdTMA0PetA
  directors:
    - {name: Justine Triet, gender: female}
  crew:
    - {name: Justine Triet, gender: female, job: Screenplay}
    - {name: Arthur Harari, gender: male, job: Screenplay}
  cast:
    - {id: 7152, name: Sandra Hüller, gender: female, character: Sandra Voyter}
    - {name: Swann Arlaud, gender: male, character: Vincent Renzi}
    - {name: Milo Machado-Graner, gender: male, character: Daniel}
    - {name: Antoine Reinartz, gender: male, character: Prosecutor}
    - {name: Samuel Theis, gender: male, character: Samuel Maleski}
  offers: {subscription: [119, 2100], rent: [2, 3, 10], buy: [2, 3, 10]}
  awards:
    - {award: palme-dor, year: 2023, outcome: won}
    - {award: oscar-original-screenplay, year: 2024, outcome: won}
    - {award: golden-globe-international, year: 2024, outcome: won}
    - {award: oscar-picture, year: 2024, outcome: nominated}
    - {award: oscar-director, year: 2024, outcome: nominated}
    - {award: oscar-actress, year: 2024, outcome: nominated}
    - {award: oscar-editing, year: 2024, outcome: nominated}
  filmingLocations:
    - {pt: Alpes Franceses, en: French Alps, es: Alpes franceses}
  narrativeLocations:
    - {pt: Grenoble, en: Grenoble, es: Grenoble}
  artwork:
    light: arch
    terrain: peaks
    motif: wood-cabin
    colors: ['#1A2C48', '#86A9C9', '#FFF6EA', '#0D1420']
    typeface: serif

- id: 'movie:792307'
  originalName: Poor Things
  originalLanguage: en
  name: {pt: Pobres Criaturas, en: Poor Things, es: Pobres criaturas}
  synopsis:
    pt: 'Trazida de volta à vida por um cientista excêntrico, uma jovem foge com um advogado libertino e descobre o mundo sem a menor noção de vergonha ou de obediência.'
    en: 'Brought back to life by an eccentric scientist, a young woman runs off with a rakish lawyer and discovers the world with no notion of shame or obedience.'
    es: 'Devuelta a la vida por un científico excéntrico, una joven huye con un abogado libertino y descubre el mundo sin noción alguna de vergüenza ni de obediencia.'
  releaseDate: '2023-12-07'
  runtimeMinutes: 141
  ageRating: '18'
  genreIds: [878, 10749, 35]
  countryCodes: [IE, GB, US]
  voteCount: 6000
  popularity: 99.5
  budget: 35000000
  revenue: 117607117
  imdbId: tt14230458
  youtubeTrailerKey: '-EfYJWRw2FM'
  directors:
    - {id: 122423, name: Yorgos Lanthimos, gender: male}
  crew:
    - {id: 77723, name: Tony McNamara, gender: male, job: Screenplay}
    - id: 4091704
      name: Jerskin Fendrix
      gender: male
      job: Original Music Composer
  cast:
    - {id: 54693, name: Emma Stone, gender: female, character: Bella Baxter}
    - {id: 103, name: Mark Ruffalo, gender: male, character: Duncan Wedderburn}
    - {id: 5293, name: Willem Dafoe, gender: male, character: Godwin Baxter}
    - {id: 1382987, name: Ramy Youssef, gender: male, character: Max McCandles}
    - id: 984629
      name: Christopher Abbott
      gender: male
      character: Alfie Blessington
    - {id: 2331794, name: Suzy Bemba, gender: female, character: Toinette}
  offers: {subscription: [337], rent: [2, 3, 10], buy: [2, 3, 10]}
  awards:
    - {award: golden-lion, year: 2023, outcome: won}
    - {award: oscar-actress, year: 2024, outcome: won}
    - {award: oscar-production-design, year: 2024, outcome: won}
    - {award: oscar-costume-design, year: 2024, outcome: won}
    - {award: oscar-picture, year: 2024, outcome: nominated}
    - {award: oscar-director, year: 2024, outcome: nominated}
    - {award: oscar-supporting-actor, year: 2024, outcome: nominated}
    - {award: oscar-adapted-screenplay, year: 2024, outcome: nominated}
    - {award: oscar-cinematography, year: 2024, outcome: nominated}
    - {award: oscar-editing, year: 2024, outcome: nominated}
    - {award: oscar-score, year: 2024, outcome: nominated}
  sourceMaterial:
    name: {pt: Pobres Criaturas, en: Poor Things, es: '¡Pobres criaturas!'}
    author: Alasdair Gray
  filmingLocations:
    - {pt: Budapeste, en: Budapest, es: Budapest}
  narrativeLocations:
    - {pt: Londres, en: London, es: Londres}
    - {pt: Lisboa, en: Lisbon, es: Lisboa}
    - {pt: Paris, en: Paris, es: París}
  artwork:
    light: arch
    terrain: sea
    motif: brain-stem
    colors: ['#1C2C6B', '#D98BB0', '#FFF2C4', '#10122B']
    typeface: smallCaps

- id: 'movie:1064213'
  originalName: Anora
  originalLanguage: en
  name: {pt: Anora, en: Anora, es: Anora}
  synopsis:
    pt: Uma stripper do Brooklyn se casa por impulso com o filho de um oligarca russo. O conto de fadas dura até os sogros mandarem seus capangas anular o casamento.
    en: A Brooklyn stripper impulsively marries a Russian oligarch's son. The fairy tale lasts until his parents send their henchmen to have the marriage annulled.
    es: Una stripper de Brooklyn se casa por impulso con el hijo de un oligarca ruso. El cuento de hadas dura hasta que los suegros envían a sus matones a anular el matrimonio.
  releaseDate: '2024-10-14'
  runtimeMinutes: 139
  ageRating: '16'
  genreIds: [18, 35, 10749]
  countryCodes: [US]
  voteCount: 3800
  popularity: 84.5
  budget: 6000000
  revenue: 56286295
  imdbId: tt28607951
  youtubeTrailerKey: VC5MX4oSq0w
  directors:
    - {id: 118415, name: Sean Baker, gender: male}
  crew:
    - {id: 118415, name: Sean Baker, gender: male, job: Screenplay}
  cast:
    - id: 1640439
      name: Mikey Madison
      gender: female
      character: Ani Mikheeva
    - id: 3051936
      name: Mark Eydelshteyn
      gender: male
      character: Ivan Zakharov
    - {id: 1266686, name: Yura Borisov, gender: male, character: Igor}
    - {id: 966306, name: Karren Karagulian, gender: male, character: Toros}
    - {id: 4338956, name: Vache Tovmasyan, gender: male, character: Garnik}
    - {id: 4670423, name: Luna Sofía Miranda, gender: female, character: Lulu}
  offers: {subscription: [119, 2100], rent: [3, 10], buy: [3, 10]}
  awards:
    - {award: palme-dor, year: 2024, outcome: won}
    - {award: oscar-picture, year: 2025, outcome: won}
    - {award: oscar-director, year: 2025, outcome: won}
    - {award: oscar-actress, year: 2025, outcome: won}
    - {award: oscar-original-screenplay, year: 2025, outcome: won}
    - {award: oscar-editing, year: 2025, outcome: won}
    - {award: oscar-supporting-actor, year: 2025, outcome: nominated}
  filmingLocations:
    - {pt: Nova York, en: New York City, es: Nueva York}
    - {pt: Las Vegas, en: Las Vegas, es: Las Vegas}
  narrativeLocations:
    - {pt: Nova York, en: New York City, es: Nueva York}
    - {pt: Las Vegas, en: Las Vegas, es: Las Vegas}
  trivia:
    - pt: Sean Baker foi a primeira pessoa a ganhar quatro Oscars pelo mesmo filme.
      en: Sean Baker became the first person to win four Oscars for the same film.
      es: Sean Baker fue la primera persona en ganar cuatro Óscar por la misma película.
  artwork:
    light: beam
    terrain: skyline
    motif: diamond-ring
    colors: ['#3A0B3C', '#DB2F5E', '#FFE2DC', '#160518']
    typeface: serif

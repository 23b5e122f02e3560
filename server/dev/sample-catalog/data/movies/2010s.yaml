- id: 'movie:27205'
  originalName: Inception
  originalLanguage: en
  name: {pt: A Origem, en: Inception, es: El origen}
  synopsis:
    pt: 'Um ladrão que rouba segredos dentro de sonhos recebe a missão inversa: plantar uma ideia na mente de um herdeiro. Se conseguir, poderá rever os filhos.'
    en: "A thief who steals secrets from inside dreams is given the opposite job: planting an idea in an heir's mind. If he succeeds, he can see his children again."
    es: 'Un ladrón que roba secretos dentro de los sueños recibe la misión inversa: sembrar una idea en la mente de un heredero. Si lo logra, volverá a ver a sus hijos.'
  releaseDate: '2010-07-15'
  releaseDateBR: '2010-08-06'
  runtimeMinutes: 148
  ageRating: '14'
  genreIds: [28, 878, 12]
  countryCodes: [US, GB]
  voteCount: 41000
  popularity: 103.9
  budget: 160000000
  revenue: 839030630
  imdbId: tt1375666
  youtubeTrailerKey: ThiCfS7aEBM
  directors:
    - {id: 525, name: Christopher Nolan, gender: male}
  crew:
    - {id: 525, name: Christopher Nolan, gender: male, job: Screenplay}
    - {id: 947, name: Hans Zimmer, gender: male, job: Original Music Composer}
  cast:
    - {id: 6193, name: Leonardo DiCaprio, gender: male, character: Dom Cobb}
    - {id: 24045, name: Joseph Gordon-Levitt, gender: male, character: Arthur}
    - {id: 3899, name: Ken Watanabe, gender: male, character: Saito}
    - {id: 2524, name: Tom Hardy, gender: male, character: Eames}
    - {id: 27578, name: Elliot Page, gender: nonBinary, character: Ariadne}
    - {id: 2037, name: Cillian Murphy, gender: male, character: Robert Fischer}
  offers: {subscription: [1899], rent: [2, 3, 10], buy: [2, 3, 10]}
  awards:
    - {award: oscar-cinematography, year: 2011, outcome: won}
    - {award: oscar-sound, year: 2011, outcome: won}
    - {award: oscar-visual-effects, year: 2011, outcome: won}
    - {award: oscar-picture, year: 2011, outcome: nominated}
    - {award: oscar-original-screenplay, year: 2011, outcome: nominated}
    - {award: oscar-score, year: 2011, outcome: nominated}
    - {award: oscar-production-design, year: 2011, outcome: nominated}
  filmingLocations:
    - {pt: Paris, en: Paris, es: París}
    - {pt: Marrocos, en: Morocco, es: Marruecos}
    - {pt: Canadá, en: Canada, es: Canadá}
    - {pt: Los Angeles, en: Los Angeles, es: Los Ángeles}
  narrativeLocations:
    - {pt: Paris, en: Paris, es: París}
    - {pt: Mombaça, en: Mombasa, es: Mombasa}
  trivia:
    - pt: A luta no corredor do hotel foi filmada num cenário que girava de verdade.
      en: The hotel corridor fight was shot on a set that really rotated.
      es: La pelea en el pasillo del hotel se filmó en un decorado que giraba de verdad.
  artwork:
    light: ringedDisc
    terrain: skyline
    motif: spinning-top
    colors: ['#0D2238', '#3F7FA3', '#F5EEDD', '#070F19']
    typeface: wide

- id: 'movie:58496'
  originalName: Senna
  originalLanguage: en
  name: {pt: Senna, en: Senna, es: Senna}
  synopsis:
    pt: 'Imagens de arquivo reconstroem a trajetória do tricampeão brasileiro de Fórmula 1, da estreia em 1984 à rivalidade com Prost e ao trágico fim de semana em Ímola.'
    en: "Archive footage retraces the career of Brazil's three-time Formula One champion, from his 1984 debut to his rivalry with Prost and the tragic weekend at Imola."
    es: 'Imágenes de archivo reconstruyen la trayectoria del tricampeón brasileño de Fórmula 1, desde su debut en 1984 hasta la rivalidad con Prost y el trágico fin de semana en Imola.'
  releaseDate: '2010-10-07'
  releaseDateBR: '2010-11-12'
  runtimeMinutes: 105
  ageRating: L
  genreIds: [99]
  countryCodes: [GB]
  voteCount: 1300
  popularity: 27.5
  imdbId: tt1424432
  youtubeTrailerKey: sfosF-ZAbR4
  directors:
    - {name: Asif Kapadia, gender: male}
  crew:
    - {name: Manish Pandey, gender: male, job: Screenplay}
    - id: 8576
      name: Antonio Pinto
      gender: male
      job: Original Music Composer
  cast:
    - {name: Ayrton Senna, gender: male, character: Self}
    - {name: Alain Prost, gender: male, character: Self}
    - {name: Frank Williams, gender: male, character: Self}
    - {name: Ron Dennis, gender: male, character: Self}
    - {name: Viviane Senna, gender: female, character: Self}
  offers: {subscription: [8, 1796], rent: [2, 10], buy: [2, 10]}
  narrativeLocations:
    - {pt: Brasil, en: Brazil, es: Brasil}
    - {pt: Mônaco, en: Monaco, es: Mónaco}
    - {pt: Ímola, en: Imola, es: Imola}
  artwork:
    light: ringedDisc
    terrain: dunes
    motif: f1-car
    colors: ['#0B3D2A', '#D9B824', '#FFF7CC', '#07160F']
    typeface: wide

- id: 'movie:77338'
  originalName: Intouchables
  originalLanguage: fr
  name: {pt: Intocáveis, en: The Intouchables, es: Amigos}
  synopsis:
    pt: 'Um aristocrata tetraplégico contrata como cuidador um jovem da periferia de Paris, sem experiência e sem um pingo de pena. Nasce daí uma amizade que muda os dois.'
    en: A quadriplegic aristocrat hires as his caregiver a young man from the Paris projects with no experience and no pity. Their friendship changes them both.
    es: 'Un aristócrata tetrapléjico contrata como cuidador a un joven de la periferia de París, sin experiencia ni una pizca de lástima. La amistad que nace los cambia a los dos.'
  releaseDate: '2011-11-02'
  runtimeMinutes: 113
  ageRating: '14'
  genreIds: [18, 35]
  countryCodes: [FR]
  voteCount: 18500
  popularity: 61.2
  budget: 13000000
  revenue: 426590315
  imdbId: tt1675434
  youtubeTrailerKey: FpwuGtn8aGA
  directors:
    - {id: 84425, name: Éric Toledano, gender: male}
    - {id: 84426, name: Olivier Nakache, gender: male}
  crew:
    - {id: 84426, name: Olivier Nakache, gender: male, job: Screenplay}
    - {id: 84425, name: Éric Toledano, gender: male, job: Screenplay}
    - id: 70526
      name: Ludovico Einaudi
      gender: male
      job: Original Music Composer
  cast:
    - {id: 33161, name: François Cluzet, gender: male, character: Philippe}
    - {id: 78423, name: Omar Sy, gender: male, character: Driss}
    - {id: 19370, name: Anne Le Ny, gender: female, character: Yvonne}
    - {id: 219708, name: Audrey Fleurot, gender: female, character: Magalie}
    - {id: 2411, name: Clotilde Mollet, gender: female, character: Marcelle}
  offers: {rent: [2, 3, 10], buy: [2, 3, 10]}
  filmingLocations:
    - {pt: Paris, en: Paris, es: París}
  narrativeLocations:
    - {pt: Paris, en: Paris, es: París}
  artwork:
    light: disc
    terrain: peaks
    motif: parachute
    colors: ['#1E3A5C', '#5FA8B8', '#FFF2D2', '#0D1822']
    typeface: serif

- id: 'movie:152601'
  originalName: Her
  originalLanguage: en
  name: {pt: Ela, en: Her, es: Ella}
  synopsis:
    pt: 'Em meio ao divórcio, um homem que ganha a vida escrevendo cartas para os outros se apaixona pela voz curiosa e bem-humorada de seu novo sistema operacional.'
    en: "In the middle of a divorce, a man who writes other people's letters for a living falls for the curious, funny voice of his new operating system."
    es: 'En pleno divorcio, un hombre que vive de escribir cartas ajenas se enamora de la voz curiosa y divertida de su nuevo sistema operativo.'
  releaseDate: '2013-12-18'
  runtimeMinutes: 126
  ageRating: '14'
  genreIds: [10749, 878, 18]
  countryCodes: [US]
  voteCount: 16000
  popularity: 57.5
  budget: 23000000
  revenue: 47351251
  imdbId: tt1798709
  youtubeTrailerKey: ne6p6MfLBxc
  directors:
    - {id: 5953, name: Spike Jonze, gender: male}
  crew:
    - {id: 5953, name: Spike Jonze, gender: male, job: Screenplay}
  cast:
    - id: 73421
      name: Joaquin Phoenix
      gender: male
      character: Theodore Twombly
    - {id: 1245, name: Scarlett Johansson, gender: female, character: Samantha}
    - {id: 9273, name: Amy Adams, gender: female, character: Amy}
    - {id: 108916, name: Rooney Mara, gender: female, character: Catherine}
    - {id: 73457, name: Chris Pratt, gender: male, character: Paul}
    - {id: 28414, name: Matt Letscher, gender: male, character: Charles}
  offers: {rent: [2, 3, 10], buy: [2, 3, 10]}
  awards:
    - {award: oscar-original-screenplay, year: 2014, outcome: won}
    - {award: oscar-picture, year: 2014, outcome: nominated}
    - {award: oscar-score, year: 2014, outcome: nominated}
    - {award: oscar-song, year: 2014, outcome: nominated}
    - {award: oscar-production-design, year: 2014, outcome: nominated}
  filmingLocations:
    - {pt: Los Angeles, en: Los Angeles, es: Los Ángeles}
    - {pt: Xangai, en: Shanghai, es: Shanghái}
  narrativeLocations:
    - {pt: Los Angeles, en: Los Angeles, es: Los Ángeles}
  trivia:
    - pt: Samantha Morton fez a voz do sistema nas filmagens; Scarlett Johansson só assumiu o papel na pós-produção.
      en: Samantha Morton voiced the system during the shoot; Scarlett Johansson took over only in post-production.
      es: Samantha Morton dio voz al sistema durante el rodaje; Scarlett Johansson asumió el papel en la posproducción.
  artwork:
    light: disc
    terrain: skyline
    motif: headphones
    colors: ['#6B1A2E', '#F0705C', '#FFE9D6', '#240B12']
    typeface: serif

- id: 'movie:120467'
  originalName: The Grand Budapest Hotel
  originalLanguage: en
  name:
    pt: O Grande Hotel Budapeste
    en: The Grand Budapest Hotel
    es: El gran hotel Budapest
  synopsis:
    pt: 'Acusado de matar uma hóspede que lhe deixou um quadro valioso, um concierge impecável foge com seu jovem mensageiro por uma Europa à beira da guerra.'
    en: 'Accused of killing a guest who left him a priceless painting, an impeccable concierge flees with his lobby boy across a Europe on the brink of war.'
    es: 'Acusado de matar a una huésped que le legó un cuadro valioso, un conserje impecable huye con su joven botones por una Europa al borde de la guerra.'
  releaseDate: '2014-02-26'
  runtimeMinutes: 100
  ageRating: '14'
  genreIds: [35, 18]
  countryCodes: [US, DE]
  voteCount: 16900
  popularity: 59.9
  budget: 30000000
  revenue: 174600318
  imdbId: tt2278388
  youtubeTrailerKey: G1jG8HUY4zI
  directors:
    - {id: 5655, name: Wes Anderson, gender: male}
  crew:
    - {id: 5655, name: Wes Anderson, gender: male, job: Screenplay}
    - id: 2949
      name: Alexandre Desplat
      gender: male
      job: Original Music Composer
  cast:
    - {id: 5469, name: Ralph Fiennes, gender: male, character: M. Gustave}
    - {id: 1164, name: F. Murray Abraham, gender: male, character: Mr. Moustafa}
    - {id: 1291350, name: Tony Revolori, gender: male, character: Zero}
    - {id: 3490, name: Adrien Brody, gender: male, character: Dmitri}
    - {id: 5293, name: Willem Dafoe, gender: male, character: Jopling}
    - {id: 8789, name: Mathieu Amalric, gender: male, character: Serge X.}
  offers: {subscription: [337], rent: [2, 3, 10], buy: [2, 3, 10]}
  awards:
    - {award: oscar-score, year: 2015, outcome: won}
    - {award: oscar-production-design, year: 2015, outcome: won}
    - {award: oscar-costume-design, year: 2015, outcome: won}
    - {award: oscar-picture, year: 2015, outcome: nominated}
    - {award: oscar-director, year: 2015, outcome: nominated}
    - {award: oscar-original-screenplay, year: 2015, outcome: nominated}
    - {award: oscar-cinematography, year: 2015, outcome: nominated}
    - {award: oscar-editing, year: 2015, outcome: nominated}
  filmingLocations:
    - {pt: Alemanha, en: Germany, es: Alemania}
  artwork:
    light: arch
    terrain: peaks
    motif: ringing-bell
    colors: ['#55215C', '#EE8FAE', '#FFF0E3', '#220D26']
    typeface: smallCaps

- id: 'movie:265195'
  originalName: Relatos salvajes
  originalLanguage: es
  name: {pt: Relatos Selvagens, en: Wild Tales, es: Relatos salvajes}
  synopsis:
    pt: 'Um carro guinchado, uma briga na estrada, uma traição descoberta no casamento: em seis histórias, gente comum perde a paciência e parte para a vingança.'
    en: 'A towed car, a highway quarrel, an affair uncovered at a wedding: in six stories, ordinary people snap and take their revenge.'
    es: 'Un auto remolcado, una pelea en la ruta, una infidelidad descubierta en plena boda: en seis historias, gente común pierde el control y busca venganza.'
  releaseDate: '2014-08-21'
  runtimeMinutes: 122
  ageRating: '14'
  genreIds: [18, 53, 35]
  countryCodes: [AR, ES]
  voteCount: 4000
  popularity: 35.1
  imdbId: tt3011894
  youtubeTrailerKey: Utq0aDEp084
  directors:
    - {id: 591600, name: Damián Szifron, gender: male}
  crew:
    - {id: 591600, name: Damián Szifron, gender: male, job: Screenplay}
    - id: 278
      name: Gustavo Santaolalla
      gender: male
      job: Original Music Composer
  cast:
    - {id: 69310, name: Ricardo Darín, gender: male, character: Simón Fisher}
    - id: 19803
      name: Leonardo Sbaraglia
      gender: male
      character: Diego Iturralde
    - {name: Érica Rivas, gender: female, character: Romina}
    - {id: 1457004, name: Oscar Martínez, gender: male, character: Mauricio}
    - {name: Darío Grandinetti, gender: male, character: Salgado}
  offers: {subscription: [1899], rent: [2, 3, 10], buy: [2, 3, 10]}
  awards:
    - {award: oscar-international, year: 2015, outcome: nominated}
    - {award: bafta-international, year: 2016, outcome: won}
  filmingLocations:
    - {pt: Buenos Aires, en: Buenos Aires, es: Buenos Aires}
    - {pt: Salta, en: Salta, es: Salta}
  narrativeLocations:
    - {pt: Argentina, en: Argentina, es: Argentina}
  artwork:
    light: ringedDisc
    terrain: dunes
    motif: dynamite
    colors: ['#40101E', '#E05A2B', '#FFECB8', '#18070B']
    typeface: condensed

- id: 'movie:244786'
  originalName: Whiplash
  originalLanguage: en
  name:
    pt: 'Whiplash: Em Busca da Perfeição'
    en: Whiplash
    es: 'Whiplash: Música y obsesión'
  synopsis:
    pt: Um jovem baterista de jazz disposto a tudo para ser grande cai nas mãos de um professor que acredita que a genialidade só nasce da humilhação.
    en: A young jazz drummer who will do anything to be great falls into the hands of a teacher who believes genius is born only of humiliation.
    es: Un joven baterista de jazz dispuesto a todo por ser grande cae en manos de un profesor convencido de que el genio solo nace de la humillación.
  releaseDate: '2014-10-10'
  runtimeMinutes: 107
  ageRating: '12'
  genreIds: [18, 10402, 53]
  countryCodes: [US]
  voteCount: 17600
  popularity: 61.2
  budget: 3300000
  revenue: 50307484
  imdbId: tt2582802
  youtubeTrailerKey: TGkIWmaWNP4
  directors:
    - {id: 136495, name: Damien Chazelle, gender: male}
  crew:
    - {id: 136495, name: Damien Chazelle, gender: male, job: Screenplay}
    - id: 1419631
      name: Justin Hurwitz
      gender: male
      job: Original Music Composer
  cast:
    - {id: 996701, name: Miles Teller, gender: male, character: Andrew Neiman}
    - {id: 18999, name: J.K. Simmons, gender: male, character: Terence Fletcher}
    - {id: 781, name: Paul Reiser, gender: male, character: Jim Neiman}
    - {id: 129104, name: Melissa Benoist, gender: female, character: Nicole}
    - {id: 970216, name: Austin Stowell, gender: male, character: Ryan Connolly}
    - {id: 1451540, name: Nate Lang, gender: male, character: Carl Tanner}
  offers: {rent: [2, 3, 10], buy: [2, 3, 10]}
  awards:
    - {award: oscar-supporting-actor, year: 2015, outcome: won}
    - {award: oscar-editing, year: 2015, outcome: won}
    - {award: oscar-sound, year: 2015, outcome: won}
    - {award: oscar-picture, year: 2015, outcome: nominated}
    - {award: oscar-adapted-screenplay, year: 2015, outcome: nominated}
  filmingLocations:
    - {pt: Los Angeles, en: Los Angeles, es: Los Ángeles}
  narrativeLocations:
    - {pt: Nova York, en: New York City, es: Nueva York}
  artwork:
    light: beam
    terrain: skyline
    motif: drum-kit
    colors: ['#24150A', '#C7801F', '#FFEDB8', '#0F0904']
    typeface: condensed

- id: 'movie:157336'
  originalName: Interstellar
  originalLanguage: en
  name: {pt: Interestelar, en: Interstellar, es: Interestelar}
  synopsis:
    pt: 'Com a Terra sufocada pela poeira, um ex-piloto deixa os filhos e atravessa um buraco de minhoca em busca de um novo lar. Lá, uma hora pode custar anos longe deles.'
    en: 'With Earth choking on dust, a former pilot leaves his children and crosses a wormhole in search of a new home. Out there, one hour can cost him years with them.'
    es: 'Con la Tierra asfixiada por el polvo, un expiloto deja a sus hijos y cruza un agujero de gusano en busca de un nuevo hogar. Allá, una hora puede costarle años con ellos.'
  releaseDate: '2014-11-05'
  releaseDateBR: '2014-11-06'
  runtimeMinutes: 169
  ageRating: '10'
  genreIds: [12, 18, 878]
  countryCodes: [US]
  voteCount: 42300
  popularity: 108.7
  budget: 165000000
  revenue: 746606706
  imdbId: tt0816692
  youtubeTrailerKey: '7WI532GLE3I'
  directors:
    - {id: 525, name: Christopher Nolan, gender: male}
  crew:
    - {id: 527, name: Jonathan Nolan, gender: male, job: Screenplay}
    - {id: 525, name: Christopher Nolan, gender: male, job: Screenplay}
    - {id: 947, name: Hans Zimmer, gender: male, job: Original Music Composer}
  cast:
    - {id: 10297, name: Matthew McConaughey, gender: male, character: Cooper}
    - {id: 1813, name: Anne Hathaway, gender: female, character: Amelia Brand}
    - {id: 3895, name: Michael Caine, gender: male, character: Professor Brand}
    - {id: 83002, name: Jessica Chastain, gender: female, character: Murph}
    - {id: 1893, name: Casey Affleck, gender: male, character: Tom}
    - {id: 8210, name: Wes Bentley, gender: male, character: Doyle}
  offers: {subscription: [1899, 119, 2100], rent: [2, 10], buy: [2, 10]}
  awards:
    - {award: oscar-visual-effects, year: 2015, outcome: won}
    - {award: oscar-score, year: 2015, outcome: nominated}
    - {award: oscar-sound, year: 2015, outcome: nominated}
    - {award: oscar-production-design, year: 2015, outcome: nominated}
  filmingLocations:
    - {pt: Canadá, en: Canada, es: Canadá}
    - {pt: Islândia, en: Iceland, es: Islandia}
  trivia:
    - pt: O buraco negro Gargântua foi simulado a partir de equações do físico Kip Thorne.
      en: The black hole Gargantua was simulated from equations by the physicist Kip Thorne.
      es: El agujero negro Gargantúa se simuló a partir de ecuaciones del físico Kip Thorne.
    - pt: A produção plantou cerca de 200 hectares de milho e depois vendeu a colheita.
      en: The production planted about 500 acres of corn and later sold the crop.
      es: La producción sembró unas 200 hectáreas de maíz y luego vendió la cosecha.
  artwork:
    light: ringedDisc
    terrain: peaks
    motif: astronaut-helmet
    colors: ['#0A0E1C', '#41618F', '#E6F0FB', '#080B12']
    typeface: wide

- id: 'movie:76341'
  originalName: 'Mad Max: Fury Road'
  originalLanguage: en
  name:
    pt: 'Mad Max: Estrada da Fúria'
    en: 'Mad Max: Fury Road'
    es: 'Mad Max: Furia en el camino'
  synopsis:
    pt: 'Num deserto onde a água é poder, uma guerreira foge num caminhão com as esposas de um tirano. Um andarilho capturado vira seu aliado numa perseguição sem freios.'
    en: "In a desert where water is power, a warrior flees in a truck with a tyrant's wives. A captive drifter becomes her ally in a relentless chase."
    es: 'En un desierto donde el agua es poder, una guerrera huye en un camión con las esposas de un tirano. Un vagabundo cautivo se vuelve su aliado en una persecución sin frenos.'
  releaseDate: '2015-05-13'
  runtimeMinutes: 121
  ageRating: '16'
  genreIds: [28, 12, 878]
  countryCodes: [AU, US]
  voteCount: 25100
  popularity: 76.3
  budget: 150000000
  revenue: 378858340
  imdbId: tt1392190
  youtubeTrailerKey: MonFNCgK4WE
  directors:
    - {id: 20629, name: George Miller, gender: male}
  crew:
    - {id: 20629, name: George Miller, gender: male, job: Screenplay}
    - {id: 1027146, name: Nico Lathouris, gender: male, job: Screenplay}
    - {id: 1468313, name: Brendan McCarthy, gender: male, job: Screenplay}
    - id: 56827
      name: Tom Holkenborg
      gender: male
      job: Original Music Composer
  cast:
    - {id: 2524, name: Tom Hardy, gender: male, character: Max Rockatansky}
    - id: 6885
      name: Charlize Theron
      gender: female
      character: Imperator Furiosa
    - {id: 3292, name: Nicholas Hoult, gender: male, character: Nux}
    - {id: 26060, name: Hugh Keays-Byrne, gender: male, character: Immortan Joe}
    - {id: 1056053, name: Josh Helman, gender: male, character: Slit}
    - {id: 24898, name: Nathan Jones, gender: male, character: Rictus Erectus}
  offers: {subscription: [1899], rent: [2, 10], buy: [2, 10]}
  awards:
    - {award: oscar-editing, year: 2016, outcome: won}
    - {award: oscar-sound, year: 2016, outcome: won}
    - {award: oscar-production-design, year: 2016, outcome: won}
    - {award: oscar-costume-design, year: 2016, outcome: won}
    - {award: oscar-picture, year: 2016, outcome: nominated}
    - {award: oscar-director, year: 2016, outcome: nominated}
    - {award: oscar-cinematography, year: 2016, outcome: nominated}
    - {award: oscar-visual-effects, year: 2016, outcome: nominated}
  filmingLocations:
    - {pt: Namíbia, en: Namibia, es: Namibia}
    - {pt: Austrália, en: Australia, es: Australia}
  trivia:
    - pt: A guitarra lança-chamas funcionava de verdade.
      en: The flame-throwing guitar really worked.
      es: La guitarra lanzallamas funcionaba de verdad.
  artwork:
    light: ringedDisc
    terrain: dunes
    motif: steering-wheel
    colors: ['#0E4652', '#E8842A', '#FFEFB0', '#1F0D06']
    typeface: condensed

- id: 'movie:372058'
  originalName: 君の名は。
  originalLanguage: ja
  name: {pt: Your Name, en: Your Name, es: Tu nombre}
  synopsis:
    pt: 'Um rapaz de Tóquio e uma garota do interior passam a acordar um no corpo do outro. Quando as trocas cessam, ele parte para encontrá-la antes que a lembrança se apague.'
    en: "A Tokyo boy and a country girl begin waking up in each other's bodies. When the swaps stop, he sets out to find her before the memory fades."
    es: 'Un chico de Tokio y una chica de pueblo empiezan a despertar en el cuerpo del otro. Cuando los cambios cesan, él sale a buscarla antes de que el recuerdo se borre.'
  releaseDate: '2016-08-26'
  runtimeMinutes: 106
  ageRating: L
  genreIds: [16, 10749, 18]
  countryCodes: [JP]
  voteCount: 12700
  popularity: 53.0
  revenue: 358000000
  imdbId: tt5311514
  youtubeTrailerKey: soQXM3XVvIU
  directors:
    - {id: 74091, name: Makoto Shinkai, gender: male}
  crew:
    - {id: 74091, name: Makoto Shinkai, gender: male, job: Screenplay}
    - id: 1462260
      name: Yojiro Noda
      gender: male
      job: Original Music Composer
  cast:
    - id: 225730
      name: Ryunosuke Kamiki
      gender: male
      character: Taki Tachibana
    - id: 1369100
      name: Mone Kamishiraishi
      gender: female
      character: Mitsuha Miyamizu
    - id: 1668610
      name: Ryo Narita
      gender: male
      character: Katsuhiko Teshigawara
    - {id: 936275, name: Aoi Yuuki, gender: female, character: Sayaka Natori}
    - id: 1210634
      name: Nobunaga Shimazaki
      gender: male
      character: Tsukasa Fujii
    - id: 1324666
      name: Kaito Ishikawa
      gender: male
      character: Shinta Takagi
  offers: {subscription: [1899], rent: [3, 10], buy: [3, 10]}
  narrativeLocations:
    - {pt: Tóquio, en: Tokyo, es: Tokio}
  artwork:
    light: disc
    terrain: peaks
    motif: comet-spark
    colors: ['#16226B', '#B76FC4', '#FFE9DA', '#0C0F2E']
    typeface: serif

- id: 'movie:329865'
  originalName: Arrival
  originalLanguage: en
  name: {pt: A Chegada, en: Arrival, es: La llegada}
  synopsis:
    pt: 'Doze naves surgem pelo mundo, e uma linguista é convocada para conversar com os visitantes. Aprender a língua deles muda sua maneira de perceber o tempo.'
    en: 'Twelve ships appear around the world, and a linguist is called in to talk to the visitors. Learning their language changes how she perceives time.'
    es: Doce naves aparecen por el mundo y una lingüista es convocada para hablar con los visitantes. Aprender su idioma cambia su forma de percibir el tiempo.
  releaseDate: '2016-11-10'
  runtimeMinutes: 116
  ageRating: '10'
  genreIds: [18, 878, 9648]
  countryCodes: [US]
  voteCount: 20400
  popularity: 67.8
  budget: 47000000
  revenue: 203388186
  imdbId: tt2543164
  youtubeTrailerKey: TrBqJiHpKwc
  directors:
    - {id: 137427, name: Denis Villeneuve, gender: male}
  crew:
    - {id: 115033, name: Eric Heisserer, gender: male, job: Screenplay}
    - id: 117992
      name: Jóhann Jóhannsson
      gender: male
      job: Original Music Composer
  cast:
    - {id: 9273, name: Amy Adams, gender: female, character: Louise Banks}
    - {id: 17604, name: Jeremy Renner, gender: male, character: Ian Donnelly}
    - {id: 2178, name: Forest Whitaker, gender: male, character: Colonel Weber}
    - id: 72873
      name: Michael Stuhlbarg
      gender: male
      character: Agent Halpern
    - {id: 225411, name: Mark O'Brien, gender: male, character: Captain Marks}
    - {id: 21629, name: Tzi Ma, gender: male, character: General Shang}
  offers: {rent: [2, 3, 10], buy: [2, 3, 10]}
  awards:
    - {award: oscar-picture, year: 2017, outcome: nominated}
    - {award: oscar-director, year: 2017, outcome: nominated}
    - {award: oscar-adapted-screenplay, year: 2017, outcome: nominated}
    - {award: oscar-cinematography, year: 2017, outcome: nominated}
    - {award: oscar-editing, year: 2017, outcome: nominated}
    - {award: oscar-production-design, year: 2017, outcome: nominated}
  sourceMaterial:
    name:
      pt: História da Sua Vida
      en: Story of Your Life
      es: La historia de tu vida
    author: Ted Chiang
  filmingLocations:
    - {pt: Canadá, en: Canada, es: Canadá}
  narrativeLocations:
    - {pt: Montana, en: Montana, es: Montana}
  artwork:
    light: ringedDisc
    terrain: peaks
    motif: giant-squid
    colors: ['#1C2B36', '#7896A0', '#F7F1E3', '#0C1217']
    typeface: wide

- id: 'movie:313369'
  originalName: La La Land
  originalLanguage: en
  name:
    pt: 'La La Land: Cantando Estações'
    en: La La Land
    es: 'La La Land: Una historia de amor'
  synopsis:
    pt: 'Uma aspirante a atriz e um pianista de jazz se apaixonam em Los Angeles, até que os sonhos que os uniram começam a puxá-los para lados opostos.'
    en: 'An aspiring actress and a jazz pianist fall in love in Los Angeles, until the dreams that brought them together start pulling them apart.'
    es: 'Una aspirante a actriz y un pianista de jazz se enamoran en Los Ángeles, hasta que los sueños que los unieron empiezan a separarlos.'
  releaseDate: '2016-12-01'
  runtimeMinutes: 129
  ageRating: L
  genreIds: [35, 18, 10749]
  countryCodes: [US]
  voteCount: 18900
  popularity: 64.9
  budget: 30000000
  revenue: 509183536
  imdbId: tt3783958
  youtubeTrailerKey: zXvgkkNMi-4
  directors:
    - {id: 136495, name: Damien Chazelle, gender: male}
  crew:
    - {id: 136495, name: Damien Chazelle, gender: male, job: Screenplay}
    - id: 1419631
      name: Justin Hurwitz
      gender: male
      job: Original Music Composer
  cast:
    - {id: 30614, name: Ryan Gosling, gender: male, character: Sebastian Wilder}
    - {id: 54693, name: Emma Stone, gender: female, character: Mia Dolan}
    - {id: 113461, name: John Legend, gender: male, character: Keith}
    - {id: 14892, name: Rosemarie DeWitt, gender: female, character: Laura}
    - {id: 168877, name: Finn Wittrock, gender: male, character: Greg}
    - {id: 1486488, name: Callie Hernandez, gender: female, character: Tracy}
  offers: {subscription: [119, 2100]}
  awards:
    - {award: oscar-director, year: 2017, outcome: won}
    - {award: oscar-actress, year: 2017, outcome: won}
    - {award: oscar-cinematography, year: 2017, outcome: won}
    - {award: oscar-score, year: 2017, outcome: won}
    - {award: oscar-song, year: 2017, outcome: won}
    - {award: oscar-production-design, year: 2017, outcome: won}
    - {award: bafta-film, year: 2017, outcome: won}
    - {award: oscar-picture, year: 2017, outcome: nominated}
    - {award: oscar-actor, year: 2017, outcome: nominated}
    - {award: oscar-original-screenplay, year: 2017, outcome: nominated}
    - {award: oscar-editing, year: 2017, outcome: nominated}
    - {award: oscar-sound, year: 2017, outcome: nominated}
    - {award: oscar-costume-design, year: 2017, outcome: nominated}
  filmingLocations:
    - {pt: Los Angeles, en: Los Angeles, es: Los Ángeles}
  narrativeLocations:
    - {pt: Los Angeles, en: Los Angeles, es: Los Ángeles}
  trivia:
    - pt: 'Por uma troca de envelopes, foi anunciado como Melhor Filme no Oscar; o vencedor era Moonlight.'
      en: An envelope mix-up had it announced as Best Picture at the Oscars; the real winner was Moonlight.
      es: 'Por una confusión de sobres, fue anunciada como mejor película en los Óscar; la ganadora era Moonlight.'
  artwork:
    light: beam
    terrain: skyline
    motif: street-light
    colors: ['#1C1460', '#8A4BC9', '#FFE9A8', '#0D0A2A']
    typeface: serif

- id: 'movie:419430'
  originalName: Get Out
  originalLanguage: en
  name: {pt: Corra!, en: Get Out, es: '¡Huye!'}
  synopsis:
    pt: 'Um fotógrafo negro vai passar o fim de semana com a família branca da namorada. Por trás de tanta gentileza, há algo muito errado naquela casa.'
    en: "A Black photographer spends the weekend with his white girlfriend's family. Behind all the courtesy, something is very wrong in that house."
    es: 'Un fotógrafo negro pasa el fin de semana con la familia blanca de su novia. Detrás de tanta amabilidad, algo anda muy mal en esa casa.'
  releaseDate: '2017-02-24'
  runtimeMinutes: 104
  ageRating: '14'
  genreIds: [9648, 53, 27]
  countryCodes: [US]
  voteCount: 19800
  popularity: 67.3
  budget: 4500000
  revenue: 255407969
  imdbId: tt5052448
  youtubeTrailerKey: aF4b1hTzSg4
  directors:
    - {id: 291263, name: Jordan Peele, gender: male}
  crew:
    - {id: 291263, name: Jordan Peele, gender: male, job: Screenplay}
    - id: 1761126
      name: Michael Abels
      gender: male
      job: Original Music Composer
  cast:
    - id: 206919
      name: Daniel Kaluuya
      gender: male
      character: Chris Washington
    - id: 1255540
      name: Allison Williams
      gender: female
      character: Rose Armitage
    - id: 2229
      name: Catherine Keener
      gender: female
      character: Missy Armitage
    - id: 11367
      name: Bradley Whitford
      gender: male
      character: Dean Armitage
    - id: 572541
      name: Caleb Landry Jones
      gender: male
      character: Jeremy Armitage
    - {id: 1291961, name: Marcus Henderson, gender: male, character: Walter}
  offers: {subscription: [8, 1796, 2156], rent: [2, 3, 10], buy: [2, 3, 10]}
  awards:
    - {award: oscar-original-screenplay, year: 2018, outcome: won}
    - {award: oscar-picture, year: 2018, outcome: nominated}
    - {award: oscar-director, year: 2018, outcome: nominated}
    - {award: oscar-actor, year: 2018, outcome: nominated}
  filmingLocations:
    - {pt: Alabama, en: Alabama, es: Alabama}
  artwork:
    light: beam
    terrain: forest
    motif: coffee-cup
    colors: ['#0D1226', '#39508F', '#F0EADB', '#06080F']
    typeface: condensed

- id: 'movie:354912'
  originalName: Coco
  originalLanguage: en
  name: {pt: 'Viva: A Vida É uma Festa', en: Coco, es: Coco}
  synopsis:
    pt: 'Numa família em que a música é proibida, um menino que sonha em tocar vai parar no Mundo dos Mortos e tem até o amanhecer para desvendar a história do tataravô.'
    en: "In a family where music is forbidden, a boy who longs to play lands in the Land of the Dead and has until sunrise to uncover his great-great-grandfather's story."
    es: 'En una familia donde la música está prohibida, un niño que sueña con tocar llega a la Tierra de los Muertos y tiene hasta el amanecer para descubrir la historia de su tatarabuelo.'
  releaseDate: '2017-10-27'
  releaseDateBR: '2018-01-04'
  runtimeMinutes: 105
  ageRating: L
  genreIds: [10751, 16, 10402, 12]
  countryCodes: [US]
  voteCount: 22000
  popularity: 71.5
  budget: 175000000
  revenue: 814641172
  imdbId: tt2380307
  youtubeTrailerKey: '0Zp6See6SNc'
  directors:
    - {id: 8, name: Lee Unkrich, gender: male}
  crew:
    - {id: 1684652, name: Adrian Molina, gender: male, job: Screenplay}
    - {id: 74343, name: Matthew Aldrich, gender: male, job: Screenplay}
    - id: 15347
      name: Michael Giacchino
      gender: male
      job: Original Music Composer
  cast:
    - id: 1193391
      name: Anthony Gonzalez
      gender: male
      character: Miguel Rivera
    - {id: 258, name: Gael García Bernal, gender: male, character: Héctor}
    - id: 4589
      name: Benjamin Bratt
      gender: male
      character: Ernesto de la Cruz
    - {id: 10402, name: Alanna Ubach, gender: female, character: Mamá Imelda}
    - {id: 154004, name: Renée Victor, gender: female, character: Abuelita}
    - {id: 545087, name: Jaime Camil, gender: male, character: Papá}
  offers: {subscription: [337], rent: [2, 3, 10], buy: [2, 3, 10]}
  awards:
    - {award: oscar-animated, year: 2018, outcome: won}
    - {award: oscar-song, year: 2018, outcome: won}
  narrativeLocations:
    - {pt: México, en: Mexico, es: México}
  artwork:
    light: arch
    terrain: skyline
    motif: guitar
    colors: ['#351463', '#F07F2E', '#FFEDB0', '#170A2B']
    typeface: smallCaps

- id: 'movie:496243'
  originalName: 기생충
  originalLanguage: ko
  name: {pt: Parasita, en: Parasite, es: Parásitos}
  synopsis:
    pt: 'Uma família que vive num porão de Seul se infiltra, um a um, entre os empregados de uma casa rica. O golpe vai bem até a campainha tocar numa noite de chuva.'
    en: "A family living in a Seoul basement cons its way, one by one, onto a wealthy household's staff. All goes well until the doorbell rings one rainy night."
    es: 'Una familia que vive en un semisótano de Seúl se infiltra, uno a uno, en el servicio de una casa rica. El engaño marcha bien hasta que suena el timbre una noche de lluvia.'
  releaseDate: '2019-05-30'
  releaseDateBR: '2019-11-07'
  runtimeMinutes: 133
  ageRating: '16'
  genreIds: [35, 53, 18]
  countryCodes: [KR]
  voteCount: 21900
  popularity: 72.6
  budget: 11363000
  revenue: 257591776
  imdbId: tt6751668
  youtubeTrailerKey: bM9QabAojCg
  directors:
    - {id: 21684, name: Bong Joon Ho, gender: male}
  crew:
    - {id: 21684, name: Bong Joon Ho, gender: male, job: Screenplay}
    - {id: 2320121, name: Han Jin-won, gender: male, job: Screenplay}
    - id: 2127965
      name: Jung Jae-il
      gender: male
      job: Original Music Composer
  cast:
    - {id: 20738, name: Song Kang-ho, gender: male, character: Kim Ki-taek}
    - {id: 115290, name: Lee Sun-kyun, gender: male, character: Park Dong-ik}
    - {id: 556435, name: Cho Yeo-jeong, gender: female, character: Yeon-kyo}
    - {id: 1255881, name: Choi Woo-shik, gender: male, character: Ki-woo}
    - {id: 1442583, name: Park So-dam, gender: female, character: Ki-jung}
    - {id: 1572354, name: Lee Jung-eun, gender: female, character: Moon-gwang}
  offers: {subscription: [1899, 11], rent: [3, 10], buy: [3, 10]}
  awards:
    - {award: palme-dor, year: 2019, outcome: won}
    - {award: oscar-picture, year: 2020, outcome: won}
    - {award: oscar-director, year: 2020, outcome: won}
    - {award: oscar-original-screenplay, year: 2020, outcome: won}
    - {award: oscar-international, year: 2020, outcome: won}
    - {award: bafta-international, year: 2020, outcome: won}
    - {award: golden-globe-international, year: 2020, outcome: won}
    - {award: oscar-editing, year: 2020, outcome: nominated}
    - {award: oscar-production-design, year: 2020, outcome: nominated}
  filmingLocations:
    - {pt: Seul, en: Seoul, es: Seúl}
    - {pt: Jeonju, en: Jeonju, es: Jeonju}
  narrativeLocations:
    - {pt: Seul, en: Seoul, es: Seúl}
  trivia:
    - pt: Foi a primeira produção em língua não inglesa a ganhar o Oscar de Melhor Filme.
      en: It was the first film not in English to win the Oscar for Best Picture.
      es: Fue la primera producción de habla no inglesa en ganar el Óscar a la mejor película.
    - pt: 'A mansão da família Park é um cenário, construído especialmente para o filme.'
      en: The Park family's house is a set built for the film.
      es: La mansión de la familia Park es un decorado construido para la película.
  artwork:
    light: arch
    terrain: skyline
    motif: '3d-stairs'
    colors: ['#16282A', '#5C8A7A', '#F4F2DE', '#0B1213']
    typeface: serif

- id: 'movie:530915'
  originalName: '1917'
  originalLanguage: en
  name: {pt: '1917', en: '1917', es: '1917'}
  synopsis:
    pt: 'Na Primeira Guerra, dois jovens cabos britânicos têm poucas horas para cruzar o território inimigo com a mensagem que pode livrar 1.600 soldados de uma emboscada.'
    en: 'In the First World War, two young British soldiers have hours to cross enemy territory with a message that could keep 1,600 men out of a trap.'
    es: 'En la Primera Guerra Mundial, dos jóvenes cabos británicos tienen pocas horas para cruzar territorio enemigo con el mensaje que puede librar a 1600 soldados de una trampa.'
  releaseDate: '2019-12-25'
  releaseDateBR: '2020-01-23'
  runtimeMinutes: 119
  ageRating: '14'
  genreIds: [10752, 18, 36]
  countryCodes: [GB, US]
  voteCount: 14300
  popularity: 57.9
  budget: 100000000
  revenue: 446064352
  imdbId: tt8579674
  youtubeTrailerKey: gZjQROMAh_s
  directors:
    - {id: 39, name: Sam Mendes, gender: male}
  crew:
    - {id: 1643383, name: Krysty Wilson-Cairns, gender: female, job: Screenplay}
    - {id: 39, name: Sam Mendes, gender: male, job: Screenplay}
    - {id: 153, name: Thomas Newman, gender: male, job: Original Music Composer}
  cast:
    - id: 146750
      name: George MacKay
      gender: male
      character: Lance Corporal Schofield
    - id: 1332971
      name: Dean-Charles Chapman
      gender: male
      character: Lance Corporal Blake
    - {id: 2983, name: Mark Strong, gender: male, character: Captain Smith}
    - id: 125660
      name: Andrew Scott
      gender: male
      character: Lieutenant Leslie
    - id: 512991
      name: Richard Madden
      gender: male
      character: Lieutenant Blake
    - {id: 5472, name: Colin Firth, gender: male, character: General Erinmore}
  offers: {subscription: [119, 2100], rent: [2, 3, 10], buy: [2, 3, 10]}
  awards:
    - {award: oscar-cinematography, year: 2020, outcome: won}
    - {award: oscar-sound, year: 2020, outcome: won}
    - {award: oscar-visual-effects, year: 2020, outcome: won}
    - {award: bafta-film, year: 2020, outcome: won}
    - {award: oscar-picture, year: 2020, outcome: nominated}
    - {award: oscar-director, year: 2020, outcome: nominated}
    - {award: oscar-original-screenplay, year: 2020, outcome: nominated}
    - {award: oscar-score, year: 2020, outcome: nominated}
    - {award: oscar-production-design, year: 2020, outcome: nominated}
  filmingLocations:
    - {pt: Inglaterra, en: England, es: Inglaterra}
    - {pt: Escócia, en: Scotland, es: Escocia}
  narrativeLocations:
    - {pt: França, en: France, es: Francia}
  trivia:
    - pt: Longas tomadas foram emendadas com cortes escondidos para dar a impressão de um plano-sequência.
      en: Long takes were joined with hidden cuts to give the impression of a continuous shot.
      es: Se unieron tomas largas con cortes ocultos para dar la impresión de un plano secuencia.
  artwork:
    light: disc
    terrain: dunes
    motif: brodie-helmet
    colors: ['#1F2A3D', '#D47F3C', '#FFE8BA', '#100F12']
    typeface: smallCaps

- id: 'movie:98'
  originalName: Gladiator
  originalLanguage: en
  name: {pt: Gladiador, en: Gladiator, es: Gladiador}
  synopsis:
    pt: 'Traído pelo herdeiro do imperador, um general romano perde a família e é vendido como escravo. Na arena, conquista a multidão e abre caminho para a vingança.'
    en: "Betrayed by the emperor's heir, a Roman general loses his family and is sold into slavery. In the arena, he wins the crowd and fights his way toward revenge."
    es: 'Traicionado por el heredero del emperador, un general romano pierde a su familia y es vendido como esclavo. En la arena conquista a la multitud y se abre paso hacia la venganza.'
  releaseDate: '2000-05-04'
  runtimeMinutes: 155
  ageRating: '14'
  genreIds: [28, 18, 12]
  countryCodes: [US]
  voteCount: 22100
  popularity: 61.4
  budget: 103000000
  revenue: 465516248
  imdbId: tt0172495
  youtubeTrailerKey: P5ieIbInFpg
  directors:
    - {id: 578, name: Ridley Scott, gender: male}
  crew:
    - {id: 929, name: David Franzoni, gender: male, job: Screenplay}
    - {id: 933, name: William Nicholson, gender: male, job: Screenplay}
    - {id: 932, name: John Logan, gender: male, job: Screenplay}
    - {id: 947, name: Hans Zimmer, gender: male, job: Original Music Composer}
    - id: 948
      name: Lisa Gerrard
      gender: female
      job: Original Music Composer
  cast:
    - {id: 934, name: Russell Crowe, gender: male, character: Maximus}
    - {id: 73421, name: Joaquin Phoenix, gender: male, character: Commodus}
    - {id: 935, name: Connie Nielsen, gender: female, character: Lucilla}
    - {id: 936, name: Oliver Reed, gender: male, character: Proximo}
    - {id: 194, name: Richard Harris, gender: male, character: Marcus Aurelius}
    - {id: 937, name: Derek Jacobi, gender: male, character: Gracchus}
  offers: {subscription: [119, 2100, 531], rent: [3, 10], buy: [3, 10]}
  awards:
    - {award: oscar-picture, year: 2001, outcome: won}
    - {award: oscar-actor, year: 2001, outcome: won}
    - {award: oscar-sound, year: 2001, outcome: won}
    - {award: oscar-visual-effects, year: 2001, outcome: won}
    - {award: oscar-costume-design, year: 2001, outcome: won}
    - {award: bafta-film, year: 2001, outcome: won}
    - {award: oscar-director, year: 2001, outcome: nominated}
    - {award: oscar-supporting-actor, year: 2001, outcome: nominated}
    - {award: oscar-original-screenplay, year: 2001, outcome: nominated}
    - {award: oscar-cinematography, year: 2001, outcome: nominated}
    - {award: oscar-editing, year: 2001, outcome: nominated}
    - {award: oscar-score, year: 2001, outcome: nominated}
    - {award: oscar-production-design, year: 2001, outcome: nominated}
  filmingLocations:
    - {pt: Malta, en: Malta, es: Malta}
    - {pt: Marrocos, en: Morocco, es: Marruecos}
    - {pt: Inglaterra, en: England, es: Inglaterra}
  narrativeLocations:
    - {pt: Roma, en: Rome, es: Roma}
  trivia:
    - pt: 'Oliver Reed morreu durante as filmagens, e suas últimas cenas foram concluídas com dublê e computação gráfica.'
      en: 'Oliver Reed died during the shoot, and his last scenes were completed with a double and computer graphics.'
      es: Oliver Reed murió durante el rodaje y sus últimas escenas se completaron con un doble y efectos digitales.
  artwork:
    light: arch
    terrain: dunes
    motif: centurion-helmet
    colors: ['#3A1F10', '#C8902F', '#FFEFC2', '#160C06']
    typeface: smallCaps

- id: 'movie:194'
  originalName: Le Fabuleux Destin d'Amélie Poulain
  originalLanguage: fr
  name: {pt: O Fabuloso Destino de Amélie Poulain, en: Amélie, es: Amélie}
  synopsis:
    pt: 'Uma garçonete sonhadora de Montmartre decide consertar em segredo a vida dos vizinhos, mas lhe falta coragem quando a felicidade em jogo é a sua.'
    en: "A dreamy Montmartre waitress sets out to secretly mend her neighbors' lives, but loses her nerve when the happiness at stake is her own."
    es: 'Una soñadora mesera de Montmartre decide arreglar en secreto la vida de sus vecinos, pero le falta valor cuando la felicidad en juego es la suya.'
  releaseDate: '2001-04-25'
  runtimeMinutes: 122
  ageRating: '16'
  genreIds: [35, 10749]
  countryCodes: [FR]
  voteCount: 12900
  popularity: 44.5
  budget: 10000000
  revenue: 173921954
  imdbId: tt0211915
  youtubeTrailerKey: '555A7T_kmIc'
  directors:
    - {id: 2419, name: Jean-Pierre Jeunet, gender: male}
  crew:
    - {id: 2420, name: Guillaume Laurant, gender: male, job: Screenplay}
    - {id: 2419, name: Jean-Pierre Jeunet, gender: male, job: Screenplay}
    - {id: 2422, name: Yann Tiersen, gender: male, job: Original Music Composer}
  cast:
    - {id: 2405, name: Audrey Tautou, gender: female, character: Amélie Poulain}
    - id: 2406
      name: Mathieu Kassovitz
      gender: male
      character: Nino Quincampoix
    - {id: 2407, name: Rufus, gender: male, character: Raphaël Poulain}
    - {id: 2410, name: Serge Merlin, gender: male, character: Raymond Dufayel}
    - {id: 2408, name: Jamel Debbouze, gender: male, character: Lucien}
    - {id: 2411, name: Clotilde Mollet, gender: female, character: Gina}
  offers: {subscription: [11]}
  awards:
    - {award: oscar-international, year: 2002, outcome: nominated}
    - {award: oscar-original-screenplay, year: 2002, outcome: nominated}
    - {award: oscar-cinematography, year: 2002, outcome: nominated}
    - {award: oscar-sound, year: 2002, outcome: nominated}
    - {award: oscar-production-design, year: 2002, outcome: nominated}
  filmingLocations:
    - {pt: Paris, en: Paris, es: París}
  narrativeLocations:
    - {pt: Paris, en: Paris, es: París}
  artwork:
    light: arch
    terrain: skyline
    motif: spoon
    colors: ['#12402A', '#C9432F', '#FFEDB5', '#0E140B']
    typeface: serif

- id: 'movie:129'
  originalName: 千と千尋の神隠し
  originalLanguage: ja
  name: {pt: A Viagem de Chihiro, en: Spirited Away, es: El viaje de Chihiro}
  synopsis:
    pt: 'Depois de ver os pais transformados em porcos, uma menina de dez anos vai trabalhar numa casa de banhos para espíritos. Para salvá-los, não pode esquecer o próprio nome.'
    en: 'After seeing her parents turned into pigs, a ten-year-old takes a job in a bathhouse for spirits. To save them, she must not forget her own name.'
    es: 'Tras ver a sus padres convertidos en cerdos, una niña de diez años entra a trabajar en una casa de baños para espíritus. Para salvarlos, no puede olvidar su nombre.'
  releaseDate: '2001-07-20'
  runtimeMinutes: 125
  ageRating: '10'
  genreIds: [16, 10751, 14]
  countryCodes: [JP]
  voteCount: 19400
  popularity: 56.9
  budget: 19000000
  revenue: 274925095
  imdbId: tt0245429
  youtubeTrailerKey: GAp2_0JJskk
  directors:
    - {id: 608, name: Hayao Miyazaki, gender: male}
  crew:
    - {id: 608, name: Hayao Miyazaki, gender: male, job: Screenplay}
    - {id: 636, name: Joe Hisaishi, gender: male, job: Original Music Composer}
  cast:
    - {id: 19587, name: Rumi Hiiragi, gender: female, character: Chihiro Ogino}
    - {id: 19588, name: Miyu Irino, gender: male, character: Haku}
    - id: 19589
      name: Mari Natsuki
      gender: female
      character: Yubaba / Zeniba
    - {id: 19590, name: Takashi Naito, gender: male, character: Akio Ogino}
    - {id: 19591, name: Yasuko Sawaguchi, gender: female, character: Yuko Ogino}
    - {id: 19592, name: Tatsuya Gashûin, gender: male, character: Aogaeru}
  offers: {subscription: [8, 1796]}
  awards:
    - {award: golden-bear, year: 2002, outcome: won}
    - {award: oscar-animated, year: 2003, outcome: won}
  narrativeLocations:
    - {pt: Japão, en: Japan, es: Japón}
  trivia:
    - pt: Foi o primeiro filme em língua não inglesa a ganhar o Oscar de Melhor Animação.
      en: It was the first film not in English to win the Oscar for Best Animated Feature.
      es: Fue la primera película de habla no inglesa en ganar el Óscar a la mejor película de animación.
  artwork:
    light: ringedDisc
    terrain: sea
    motif: shinto-shrine
    colors: ['#2F1859', '#C9588F', '#FFE3D2', '#170F2B']
    typeface: serif

- id: 'movie:12'
  originalName: Finding Nemo
  originalLanguage: en
  name: {pt: Procurando Nemo, en: Finding Nemo, es: Buscando a Nemo}
  synopsis:
    pt: 'Um peixe-palhaço superprotetor cruza o oceano atrás do filho, levado por um mergulhador. Sua única ajuda é uma companheira que esquece tudo em segundos.'
    en: An overprotective clownfish crosses the ocean after his son is taken by a diver. His only help is a companion who forgets everything in seconds.
    es: 'Un pez payaso sobreprotector cruza el océano tras su hijo, capturado por un buzo. Su única ayuda es una compañera que lo olvida todo en segundos.'
  releaseDate: '2003-05-30'
  runtimeMinutes: 100
  ageRating: L
  genreIds: [16, 10751, 12]
  countryCodes: [US]
  voteCount: 21400
  popularity: 61.9
  budget: 94000000
  revenue: 940335536
  imdbId: tt0266543
  youtubeTrailerKey: SPHfeNgogVs
  directors:
    - {id: 7, name: Andrew Stanton, gender: male}
  crew:
    - {id: 7, name: Andrew Stanton, gender: male, job: Screenplay}
    - {id: 11, name: David Reynolds, gender: male, job: Screenplay}
    - {id: 10, name: Bob Peterson, gender: male, job: Screenplay}
    - {id: 153, name: Thomas Newman, gender: male, job: Original Music Composer}
  cast:
    - {id: 13, name: Albert Brooks, gender: male, character: Marlin}
    - {id: 14, name: Ellen DeGeneres, gender: female, character: Dory}
    - {id: 12, name: Alexander Gould, gender: male, character: Nemo}
    - {id: 5293, name: Willem Dafoe, gender: male, character: Gill}
    - {id: 118, name: Geoffrey Rush, gender: male, character: Nigel}
    - {id: 18, name: Brad Garrett, gender: male, character: Bloat}
  offers: {subscription: [337], rent: [2, 3, 10], buy: [2, 3, 10]}
  awards:
    - {award: oscar-animated, year: 2004, outcome: won}
    - {award: oscar-original-screenplay, year: 2004, outcome: nominated}
    - {award: oscar-score, year: 2004, outcome: nominated}
  narrativeLocations:
    - pt: Grande Barreira de Corais
      en: Great Barrier Reef
      es: Gran Barrera de Coral
    - {pt: Sydney, en: Sydney, es: Sídney}
  artwork:
    light: beam
    terrain: sea
    motif: clownfish
    colors: ['#082C66', '#1AA3D6', '#FFF0D0', '#051329']
    typeface: wide

- id: 'movie:670'
  originalName: 올드보이
  originalLanguage: ko
  name: {pt: Oldboy, en: Oldboy, es: 'Oldboy: Cinco días para vengarse'}
  synopsis:
    pt: 'Solto depois de quinze anos trancado num quarto sem explicação, um homem tem cinco dias para descobrir o motivo do cativeiro.'
    en: 'Released after fifteen unexplained years locked in a room, a man has five days to discover the reason for his captivity.'
    es: 'Liberado tras quince años encerrado en un cuarto sin explicación, un hombre debe descubrir contra reloj el motivo de su cautiverio.'
  releaseDate: '2003-11-21'
  runtimeMinutes: 120
  ageRating: '18'
  genreIds: [18, 53, 9648, 28]
  countryCodes: [KR]
  voteCount: 9900
  popularity: 39.9
  budget: 3000000
  revenue: 17500000
  imdbId: tt0364569
  directors:
    - {id: 10099, name: Park Chan-wook, gender: male}
  crew:
    - {id: 10102, name: Hwang Jo-yoon, gender: male, job: Screenplay}
    - {id: 10099, name: Park Chan-wook, gender: male, job: Screenplay}
  cast:
    - {id: 64880, name: Choi Min-sik, gender: male, character: Oh Dae-Su}
    - {id: 10112, name: Yoo Ji-tae, gender: male, character: Lee Woo-jin}
    - {id: 1299317, name: Kang Hye-jung, gender: female, character: Mi-do}
    - {id: 77182, name: Kim Byeong-ok, gender: male, character: Mr. Han}
    - {id: 77180, name: Ji Dae-han, gender: male, character: No Joo-hwan}
    - {id: 77188, name: Oh Dal-su, gender: male, character: Park Cheol-woong}
  offers: {subscription: [11], rent: [2, 3, 10], buy: [2, 3, 10]}
  sourceMaterial:
    name: {pt: Old Boy, en: Old Boy, es: Old Boy}
    author: Garon Tsuchiya
  artwork:
    light: beam
    terrain: skyline
    motif: claw-hammer
    colors: ['#220E33', '#8E2F6B', '#FBE2D0', '#0E0615']
    typeface: condensed

- id: 'movie:38'
  originalName: Eternal Sunshine of the Spotless Mind
  originalLanguage: en
  name:
    pt: Brilho Eterno de uma Mente sem Lembranças
    en: Eternal Sunshine of the Spotless Mind
    es: Eterno resplandor de una mente sin recuerdos
  synopsis:
    pt: 'Ao descobrir que a ex o apagou da memória, um homem se submete ao mesmo procedimento. No meio do caminho, percebe que não quer esquecê-la.'
    en: 'Learning that his ex has had him erased from her memory, a man undergoes the same procedure. Halfway through, he realizes he does not want to forget her.'
    es: 'Al descubrir que su ex lo borró de su memoria, un hombre se somete al mismo procedimiento. A medio camino, comprende que no quiere olvidarla.'
  releaseDate: '2004-03-19'
  runtimeMinutes: 108
  ageRating: '14'
  genreIds: [878, 18, 10749]
  countryCodes: [US]
  voteCount: 17100
  popularity: 54.3
  budget: 20000000
  revenue: 72258126
  imdbId: tt0338013
  youtubeTrailerKey: n1mIgijfCcg
  directors:
    - {id: 201, name: Michel Gondry, gender: male}
  crew:
    - {id: 202, name: Charlie Kaufman, gender: male, job: Screenplay}
    - {id: 312, name: Jon Brion, gender: male, job: Original Music Composer}
  cast:
    - {id: 206, name: Jim Carrey, gender: male, character: Joel Barish}
    - id: 204
      name: Kate Winslet
      gender: female
      character: Clementine Kruczynski
    - {id: 205, name: Kirsten Dunst, gender: female, character: Mary Svevo}
    - {id: 103, name: Mark Ruffalo, gender: male, character: Stan Fink}
    - {id: 109, name: Elijah Wood, gender: male, character: Patrick}
    - id: 207
      name: Tom Wilkinson
      gender: male
      character: Dr. Howard Mierzwiak
  offers: {rent: [2, 3, 10], buy: [2, 3, 10]}
  awards:
    - {award: oscar-original-screenplay, year: 2005, outcome: won}
    - {award: oscar-actress, year: 2005, outcome: nominated}
  filmingLocations:
    - {pt: Nova York, en: New York City, es: Nueva York}
    - {pt: Montauk, en: Montauk, es: Montauk}
  narrativeLocations:
    - {pt: Montauk, en: Montauk, es: Montauk}
  artwork:
    light: disc
    terrain: sea
    motif: brain
    colors: ['#1A3466', '#E58A55', '#FFF1E0', '#0C142A']
    typeface: serif

- id: 'movie:350'
  originalName: The Devil Wears Prada
  originalLanguage: en
  name:
    pt: O Diabo Veste Prada
    en: The Devil Wears Prada
    es: El diablo viste a la moda
  synopsis:
    pt: Uma jornalista recém-formada vira assistente da editora mais temida do mundo da moda e descobre quanto de si mesma o emprego dos sonhos pode custar.
    en: A journalism graduate becomes assistant to the most feared editor in fashion and learns how much of herself a dream job can cost.
    es: Una periodista recién graduada se convierte en asistente de la editora más temida de Nueva York y descubre cuánto de sí misma puede costar el empleo soñado.
  releaseDate: '2006-06-29'
  runtimeMinutes: 109
  ageRating: L
  genreIds: [18, 35]
  countryCodes: [US]
  voteCount: 14500
  popularity: 50.6
  budget: 35000000
  revenue: 326588371
  imdbId: tt0458352
  youtubeTrailerKey: t4isatjZ0BM
  directors:
    - {id: 5065, name: David Frankel, gender: male}
  crew:
    - {id: 10567, name: Aline Brosh McKenna, gender: female, job: Screenplay}
    - id: 10572
      name: Theodore Shapiro
      gender: male
      job: Original Music Composer
  cast:
    - id: 5064
      name: Meryl Streep
      gender: female
      character: Miranda Priestly
    - {id: 1813, name: Anne Hathaway, gender: female, character: Andy Sachs}
    - {id: 5081, name: Emily Blunt, gender: female, character: Emily Charlton}
    - {id: 2283, name: Stanley Tucci, gender: male, character: Nigel}
    - id: 1284159
      name: Simon Baker
      gender: male
      character: Christian Thompson
    - {id: 5090, name: Adrian Grenier, gender: male, character: Nate}
  offers: {subscription: [337], rent: [2, 3, 10], buy: [2, 3, 10]}
  awards:
    - {award: oscar-actress, year: 2007, outcome: nominated}
    - {award: oscar-costume-design, year: 2007, outcome: nominated}
  sourceMaterial:
    name:
      pt: O Diabo Veste Prada
      en: The Devil Wears Prada
      es: El diablo viste de Prada
    author: Lauren Weisberger
  filmingLocations:
    - {pt: Nova York, en: New York City, es: Nueva York}
    - {pt: Paris, en: Paris, es: París}
  narrativeLocations:
    - {pt: Nova York, en: New York City, es: Nueva York}
    - {pt: Paris, en: Paris, es: París}
  artwork:
    light: arch
    terrain: skyline
    motif: high-heel
    colors: ['#4D0C26', '#E44560', '#FFEDE6', '#1B0610']
    typeface: serif

- id: 'movie:1417'
  originalName: El laberinto del fauno
  originalLanguage: es
  name:
    pt: O Labirinto do Fauno
    en: Pan's Labyrinth
    es: El laberinto del fauno
  synopsis:
    pt: 'Na Espanha de 1944, a enteada de um capitão cruel encontra uma criatura mágica que lhe impõe três provas para recuperar seu lugar num reino subterrâneo.'
    en: "In 1944 Spain, a cruel captain's stepdaughter meets a magical creature who sets her three tasks to reclaim her place in an underground kingdom."
    es: 'En la España de 1944, la hijastra de un capitán cruel conoce a una criatura mágica que le impone tres pruebas para recuperar su lugar en un reino subterráneo.'
  releaseDate: '2006-10-11'
  runtimeMinutes: 118
  ageRating: '16'
  genreIds: [14, 18, 10752]
  countryCodes: [MX, ES]
  voteCount: 11500
  popularity: 44.8
  imdbId: tt0457430
  youtubeTrailerKey: M09mCcVgrsA
  directors:
    - {id: 10828, name: Guillermo del Toro, gender: male}
  crew:
    - {id: 10828, name: Guillermo del Toro, gender: male, job: Screenplay}
    - id: 17004
      name: Javier Navarrete
      gender: male
      job: Original Music Composer
  cast:
    - {id: 16970, name: Ivana Baquero, gender: female, character: Ofelia}
    - {id: 16972, name: Sergi López, gender: male, character: Captain Vidal}
    - {id: 16971, name: Maribel Verdú, gender: female, character: Mercedes}
    - {id: 17006, name: Ariadna Gil, gender: female, character: Carmen}
    - {id: 17005, name: Doug Jones, gender: male, character: Faun / Pale Man}
  offers: {rent: [2, 3, 10], buy: [2, 3, 10]}
  awards:
    - {award: oscar-cinematography, year: 2007, outcome: won}
    - {award: oscar-production-design, year: 2007, outcome: won}
    - {award: bafta-international, year: 2007, outcome: won}
    - {award: oscar-international, year: 2007, outcome: nominated}
    - {award: oscar-original-screenplay, year: 2007, outcome: nominated}
    - {award: oscar-score, year: 2007, outcome: nominated}
  filmingLocations:
    - {pt: Espanha, en: Spain, es: España}
  narrativeLocations:
    - {pt: Espanha, en: Spain, es: España}
  artwork:
    light: arch
    terrain: forest
    motif: maze
    colors: ['#0B2430', '#2F8279', '#F9E9B6', '#061114']
    typeface: smallCaps

- id: 'movie:6977'
  originalName: No Country for Old Men
  originalLanguage: en
  name:
    pt: Onde os Fracos Não Têm Vez
    en: No Country for Old Men
    es: Sin lugar para los débiles
  synopsis:
    pt: 'No deserto do Texas, um caçador acha dois milhões de dólares do tráfico e resolve ficar com eles. Em seu encalço vêm um matador implacável e um xerife cansado.'
    en: 'In the Texas desert, a hunter finds two million dollars in drug money and decides to keep it. After him come a relentless killer and a weary sheriff.'
    es: 'En el desierto de Texas, un cazador encuentra dos millones de dólares del narco y decide quedárselos. Tras él van un asesino implacable y un sheriff cansado.'
  releaseDate: '2007-11-09'
  runtimeMinutes: 122
  ageRating: '16'
  genreIds: [80, 53, 37]
  countryCodes: [US]
  voteCount: 14200
  popularity: 50.6
  budget: 25000000
  revenue: 171627166
  imdbId: tt0477348
  youtubeTrailerKey: A0oNrgumrlE
  directors:
    - {id: 1223, name: Joel Coen, gender: male}
    - {id: 1224, name: Ethan Coen, gender: male}
  crew:
    - {id: 1224, name: Ethan Coen, gender: male, job: Screenplay}
    - {id: 1223, name: Joel Coen, gender: male, job: Screenplay}
    - id: 1225
      name: Carter Burwell
      gender: male
      job: Original Music Composer
  cast:
    - {id: 3810, name: Javier Bardem, gender: male, character: Anton Chigurh}
    - {id: 2176, name: Tommy Lee Jones, gender: male, character: Ed Tom Bell}
    - {id: 16851, name: Josh Brolin, gender: male, character: Llewelyn Moss}
    - {id: 57755, name: Woody Harrelson, gender: male, character: Carson Wells}
    - id: 9015
      name: Kelly Macdonald
      gender: female
      character: Carla Jean Moss
    - {id: 39520, name: Garret Dillahunt, gender: male, character: Wendell}
  offers: {rent: [2, 3, 10], buy: [2, 3, 10]}
  awards:
    - {award: oscar-picture, year: 2008, outcome: won}
    - {award: oscar-director, year: 2008, outcome: won}
    - {award: oscar-supporting-actor, year: 2008, outcome: won}
    - {award: oscar-adapted-screenplay, year: 2008, outcome: won}
    - {award: oscar-cinematography, year: 2008, outcome: nominated}
    - {award: oscar-editing, year: 2008, outcome: nominated}
    - {award: oscar-sound, year: 2008, outcome: nominated}
  sourceMaterial:
    name:
      pt: Onde os Velhos Não Têm Vez
      en: No Country for Old Men
      es: No es país para viejos
    author: Cormac McCarthy
  filmingLocations:
    - {pt: Novo México, en: New Mexico, es: Nuevo México}
    - {pt: Texas, en: Texas, es: Texas}
  narrativeLocations:
    - {pt: Texas, en: Texas, es: Texas}
  artwork:
    light: disc
    terrain: dunes
    motif: coinflip
    colors: ['#3B1A1E', '#C2683A', '#FAE4B8', '#160B0A']
    typeface: smallCaps

- id: 'movie:16869'
  originalName: Inglourious Basterds
  originalLanguage: en
  name:
    pt: Bastardos Inglórios
    en: Inglourious Basterds
    es: Bastardos sin gloria
  synopsis:
    pt: 'Na França ocupada, um pelotão de soldados judeus e a jovem dona de um cinema tramam, cada um por seu lado, acabar com a cúpula nazista numa noite de estreia.'
    en: 'In occupied France, a squad of Jewish soldiers and a young cinema owner separately plot to wipe out the Nazi leadership on premiere night.'
    es: 'En la Francia ocupada, un pelotón de soldados judíos y la joven dueña de un cine planean, por separado, acabar con la cúpula nazi en una noche de estreno.'
  releaseDate: '2009-08-02'
  runtimeMinutes: 153
  ageRating: '18'
  genreIds: [18, 53, 10752]
  countryCodes: [US]
  voteCount: 25400
  popularity: 73.2
  budget: 70000000
  revenue: 321457747
  imdbId: tt0361748
  youtubeTrailerKey: uSEDz-my7XQ
  directors:
    - {id: 138, name: Quentin Tarantino, gender: male}
  crew:
    - {id: 138, name: Quentin Tarantino, gender: male, job: Screenplay}
  cast:
    - {id: 287, name: Brad Pitt, gender: male, character: Lt. Aldo Raine}
    - id: 19119
      name: Mélanie Laurent
      gender: female
      character: Shosanna Dreyfus
    - id: 27319
      name: Christoph Waltz
      gender: male
      character: Col. Hans Landa
    - {id: 16847, name: Eli Roth, gender: male, character: Sgt. Donny Donowitz}
    - id: 17288
      name: Michael Fassbender
      gender: male
      character: Lt. Archie Hicox
    - id: 9824
      name: Diane Kruger
      gender: female
      character: Bridget von Hammersmark
  offers: {subscription: [119, 2100, 2156]}
  awards:
    - {award: cannes-actor, year: 2009, outcome: won}
    - {award: oscar-supporting-actor, year: 2010, outcome: won}
    - {award: oscar-picture, year: 2010, outcome: nominated}
    - {award: oscar-director, year: 2010, outcome: nominated}
    - {award: oscar-original-screenplay, year: 2010, outcome: nominated}
    - {award: oscar-cinematography, year: 2010, outcome: nominated}
    - {award: oscar-editing, year: 2010, outcome: nominated}
    - {award: oscar-sound, year: 2010, outcome: nominated}
  filmingLocations:
    - {pt: Alemanha, en: Germany, es: Alemania}
    - {pt: Paris, en: Paris, es: París}
  narrativeLocations:
    - {pt: Paris, en: Paris, es: París}
  artwork:
    light: disc
    terrain: forest
    motif: baseball-bat
    colors: ['#380C0C', '#BE3324', '#FBE6BC', '#150606']
    typeface: condensed

- id: 'movie:19995'
  originalName: Avatar
  originalLanguage: en
  name: {pt: Avatar, en: Avatar, es: Avatar}
  synopsis:
    pt: Um ex-fuzileiro paraplégico ganha um corpo alienígena para se infiltrar entre os nativos da lua Pandora e acaba lutando ao lado do povo que deveria espionar.
    en: 'A paraplegic former Marine is given an alien body to infiltrate the natives of the moon Pandora, and ends up fighting for the people he was sent to spy on.'
    es: Un exmarine parapléjico recibe un cuerpo alienígena para infiltrarse entre los nativos de la luna Pandora y termina luchando junto al pueblo que debía espiar.
  releaseDate: '2009-12-16'
  releaseDateBR: '2009-12-18'
  runtimeMinutes: 162
  ageRating: '12'
  genreIds: [878, 28, 12]
  countryCodes: [US]
  voteCount: 35200
  popularity: 92.1
  budget: 237000000
  revenue: 2923706026
  imdbId: tt0499549
  youtubeTrailerKey: XcvH2P9_DfU
  directors:
    - {id: 2710, name: James Cameron, gender: male}
  crew:
    - {id: 2710, name: James Cameron, gender: male, job: Screenplay}
    - {id: 1729, name: James Horner, gender: male, job: Original Music Composer}
  cast:
    - {id: 65731, name: Sam Worthington, gender: male, character: Jake Sully}
    - {id: 8691, name: Zoe Saldaña, gender: female, character: Neytiri}
    - id: 10205
      name: Sigourney Weaver
      gender: female
      character: Dr. Grace Augustine
    - id: 32747
      name: Stephen Lang
      gender: male
      character: Colonel Miles Quaritch
    - id: 17647
      name: Michelle Rodriguez
      gender: female
      character: Trudy Chacon
    - id: 1771
      name: Giovanni Ribisi
      gender: male
      character: Parker Selfridge
  offers: {subscription: [337], rent: [2, 3, 10], buy: [2, 3, 10]}
  awards:
    - {award: oscar-cinematography, year: 2010, outcome: won}
    - {award: oscar-visual-effects, year: 2010, outcome: won}
    - {award: oscar-production-design, year: 2010, outcome: won}
    - {award: oscar-picture, year: 2010, outcome: nominated}
    - {award: oscar-director, year: 2010, outcome: nominated}
    - {award: oscar-editing, year: 2010, outcome: nominated}
    - {award: oscar-score, year: 2010, outcome: nominated}
    - {award: oscar-sound, year: 2010, outcome: nominated}
  filmingLocations:
    - {pt: Nova Zelândia, en: New Zealand, es: Nueva Zelanda}
    - {pt: Los Angeles, en: Los Angeles, es: Los Ángeles}
  trivia:
    - pt: A língua na'vi foi criada para o filme pelo linguista Paul Frommer.
      en: The Na'vi language was created for the film by the linguist Paul Frommer.
      es: El lingüista Paul Frommer creó la lengua na'vi para la película.
  artwork:
    light: ringedDisc
    terrain: forest
    motif: jellyfish
    colors: ['#0D1550', '#1F9FC9', '#E4FBF0', '#060B24']
    typeface: wide

- id: 'movie:769'
  originalName: GoodFellas
  originalLanguage: en
  name: {pt: Os Bons Companheiros, en: GoodFellas, es: Buenos muchachos}
  synopsis:
    pt: 'Um garoto do Brooklyn realiza o sonho de virar gângster e vive décadas de dinheiro fácil, até que as drogas e a paranoia cobram a conta.'
    en: 'A Brooklyn kid fulfills his dream of becoming a gangster and enjoys decades of easy money, until drugs and paranoia come to collect.'
    es: 'Un chico de Brooklyn cumple su sueño de ser gánster y vive décadas de dinero fácil, hasta que las drogas y la paranoia le pasan la cuenta.'
  releaseDate: '1990-09-12'
  runtimeMinutes: 145
  ageRating: '14'
  genreIds: [18, 80]
  countryCodes: [US]
  voteCount: 15200
  popularity: 42.2
  budget: 25000000
  revenue: 47072327
  imdbId: tt0099685
  youtubeTrailerKey: PTBRNXGQR9Q
  directors:
    - {id: 1032, name: Martin Scorsese, gender: male}
  crew:
    - {id: 7163, name: Nicholas Pileggi, gender: male, job: Screenplay}
    - {id: 1032, name: Martin Scorsese, gender: male, job: Screenplay}
  cast:
    - {id: 380, name: Robert De Niro, gender: male, character: James Conway}
    - {id: 11477, name: Ray Liotta, gender: male, character: Henry Hill}
    - {id: 4517, name: Joe Pesci, gender: male, character: Tommy DeVito}
    - {id: 11478, name: Lorraine Bracco, gender: female, character: Karen Hill}
    - {id: 7004, name: Paul Sorvino, gender: male, character: Paul Cicero}
    - {id: 11480, name: Frank Sivero, gender: male, character: Frankie Carbone}
  offers: {subscription: [1899]}
  awards:
    - {award: oscar-supporting-actor, year: 1991, outcome: won}
    - {award: bafta-film, year: 1991, outcome: won}
    - {award: oscar-picture, year: 1991, outcome: nominated}
    - {award: oscar-director, year: 1991, outcome: nominated}
    - {award: oscar-supporting-actress, year: 1991, outcome: nominated}
    - {award: oscar-adapted-screenplay, year: 1991, outcome: nominated}
    - {award: oscar-editing, year: 1991, outcome: nominated}
  sourceMaterial:
    name: {pt: Wiseguy, en: Wiseguy, es: Wiseguy}
    author: Nicholas Pileggi
  filmingLocations:
    - {pt: Nova York, en: New York City, es: Nueva York}
  narrativeLocations:
    - {pt: Nova York, en: New York City, es: Nueva York}
  artwork:
    light: beam
    terrain: skyline
    motif: revolver
    colors: ['#26080F', '#9C1F2E', '#FBE0C8', '#0F0507']
    typeface: condensed

- id: 'movie:274'
  originalName: The Silence of the Lambs
  originalLanguage: en
  name:
    pt: O Silêncio dos Inocentes
    en: The Silence of the Lambs
    es: El silencio de los inocentes
  synopsis:
    pt: 'Para capturar um assassino em série, uma jovem recruta do FBI recorre a um psiquiatra canibal atrás das grades. Ele cobra cada pista com uma lembrança dela.'
    en: 'To catch a serial killer, a young FBI trainee turns to an imprisoned cannibal psychiatrist. His price for each clue is one of her memories.'
    es: 'Para atrapar a un asesino en serie, una joven aspirante del FBI recurre a un psiquiatra caníbal encarcelado. Él cobra cada pista con un recuerdo de ella.'
  releaseDate: '1991-02-14'
  runtimeMinutes: 119
  ageRating: '14'
  genreIds: [80, 53, 18]
  countryCodes: [US]
  voteCount: 19000
  popularity: 50.2
  budget: 19000000
  revenue: 272742922
  imdbId: tt0102926
  youtubeTrailerKey: '6iB21hsprAQ'
  directors:
    - {id: 16294, name: Jonathan Demme, gender: male}
  crew:
    - {id: 57862, name: Ted Tally, gender: male, job: Screenplay}
    - {id: 117, name: Howard Shore, gender: male, job: Original Music Composer}
  cast:
    - id: 1038
      name: Jodie Foster
      gender: female
      character: Clarice Starling
    - id: 4173
      name: Anthony Hopkins
      gender: male
      character: Dr. Hannibal Lecter
    - {id: 349, name: Scott Glenn, gender: male, character: Jack Crawford}
    - {id: 15854, name: Ted Levine, gender: male, character: Jame Gumb}
    - id: 16293
      name: Anthony Heald
      gender: male
      character: Dr. Frederick Chilton
    - id: 31649
      name: Brooke Smith
      gender: female
      character: Catherine Martin
  offers: {subscription: [119, 2100]}
  awards:
    - {award: oscar-picture, year: 1992, outcome: won}
    - {award: oscar-director, year: 1992, outcome: won}
    - {award: oscar-actor, year: 1992, outcome: won}
    - {award: oscar-actress, year: 1992, outcome: won}
    - {award: oscar-adapted-screenplay, year: 1992, outcome: won}
    - {award: oscar-editing, year: 1992, outcome: nominated}
    - {award: oscar-sound, year: 1992, outcome: nominated}
  sourceMaterial:
    name:
      pt: O Silêncio dos Inocentes
      en: The Silence of the Lambs
      es: El silencio de los inocentes
    author: Thomas Harris
  filmingLocations:
    - {pt: Pittsburgh, en: Pittsburgh, es: Pittsburgh}
  narrativeLocations:
    - {pt: Baltimore, en: Baltimore, es: Baltimore}
    - {pt: Memphis, en: Memphis, es: Memphis}
  trivia:
    - pt: 'Foi o terceiro filme a vencer os cinco principais Oscars: filme, direção, ator, atriz e roteiro.'
      en: 'It was the third film to win the five major Oscars: picture, director, actor, actress and screenplay.'
      es: 'Fue la tercera película en ganar los cinco Óscar principales: película, dirección, actor, actriz y guion.'
  artwork:
    light: arch
    terrain: forest
    motif: butterfly
    colors: ['#241417', '#A8562C', '#F8E8CE', '#0F0909']
    typeface: serif

- id: 'movie:329'
  originalName: Jurassic Park
  originalLanguage: en
  name:
    pt: 'Jurassic Park: O Parque dos Dinossauros'
    en: Jurassic Park
    es: Parque Jurásico
  synopsis:
    pt: 'Um bilionário convida cientistas para conhecer a ilha onde recriou animais pré-históricos. Uma sabotagem desliga as cercas, e o passeio vira luta pela sobrevivência.'
    en: 'A billionaire invites scientists to the island where he has brought prehistoric animals back to life. Sabotage shuts down the fences, and the tour becomes a fight to survive.'
    es: Un multimillonario invita a unos científicos a la isla donde recreó animales prehistóricos. Un sabotaje apaga las cercas y el paseo se vuelve una lucha por sobrevivir.
  releaseDate: '1993-06-11'
  runtimeMinutes: 127
  ageRating: '14'
  genreIds: [12, 878]
  countryCodes: [US]
  voteCount: 18800
  popularity: 50.9
  budget: 63000000
  revenue: 1058454230
  imdbId: tt0107290
  youtubeTrailerKey: f9ch9_52pSk
  directors:
    - {id: 488, name: Steven Spielberg, gender: male}
  crew:
    - {id: 508, name: David Koepp, gender: male, job: Screenplay}
    - {id: 4782, name: Michael Crichton, gender: male, job: Screenplay}
    - {id: 491, name: John Williams, gender: male, job: Original Music Composer}
  cast:
    - {id: 4783, name: Sam Neill, gender: male, character: Alan Grant}
    - {id: 4784, name: Laura Dern, gender: female, character: Ellie Sattler}
    - {id: 4785, name: Jeff Goldblum, gender: male, character: Ian Malcolm}
    - id: 4786
      name: Richard Attenborough
      gender: male
      character: John Hammond
    - {id: 4789, name: Bob Peck, gender: male, character: Robert Muldoon}
    - {id: 4790, name: Martin Ferrero, gender: male, character: Donald Gennaro}
  offers: {subscription: [119, 2100, 2156]}
  awards:
    - {award: oscar-sound, year: 1994, outcome: won}
    - {award: oscar-visual-effects, year: 1994, outcome: won}
  sourceMaterial:
    name: {pt: O Parque dos Dinossauros, en: Jurassic Park, es: Parque Jurásico}
    author: Michael Crichton
  filmingLocations:
    - {pt: Havaí, en: Hawaii, es: Hawái}
    - {pt: Califórnia, en: California, es: California}
  narrativeLocations:
    - {pt: Costa Rica, en: Costa Rica, es: Costa Rica}
  trivia:
    - pt: A água tremendo no copo foi obtida com uma corda de guitarra presa sob o painel do carro.
      en: The ripples in the cup of water came from a guitar string fixed under the car's dashboard.
      es: El temblor del agua en el vaso se logró con una cuerda de guitarra sujeta bajo el tablero del auto.
    - pt: O furacão Iniki atingiu a ilha de Kauai durante as filmagens.
      en: Hurricane Iniki struck the island of Kauai during the shoot.
      es: El huracán Iniki azotó la isla de Kauai durante el rodaje.
  artwork:
    light: disc
    terrain: forest
    motif: dinosaur-rex
    colors: ['#4A0F12', '#D2452A', '#FFDC94', '#1A0909']
    typeface: condensed

- id: 'movie:424'
  originalName: Schindler's List
  originalLanguage: en
  name:
    pt: A Lista de Schindler
    en: Schindler's List
    es: La lista de Schindler
  synopsis:
    pt: Um industrial alemão chega à Polônia ocupada para lucrar com a guerra e acaba gastando toda a fortuna para salvar mais de mil judeus do extermínio.
    en: A German industrialist comes to occupied Poland to profit from the war and ends up spending his fortune to save more than a thousand Jews from extermination.
    es: Un industrial alemán llega a la Polonia ocupada para lucrar con la guerra y termina gastando su fortuna en salvar del exterminio a más de mil judíos.
  releaseDate: '1993-12-15'
  runtimeMinutes: 195
  ageRating: '14'
  genreIds: [18, 36, 10752]
  countryCodes: [US]
  voteCount: 18300
  popularity: 50.0
  budget: 22000000
  revenue: 321365567
  imdbId: tt0108052
  youtubeTrailerKey: v0RB-3sWbBA
  directors:
    - {id: 488, name: Steven Spielberg, gender: male}
  crew:
    - {id: 2260, name: Steven Zaillian, gender: male, job: Screenplay}
    - {id: 491, name: John Williams, gender: male, job: Original Music Composer}
  cast:
    - {id: 3896, name: Liam Neeson, gender: male, character: Oskar Schindler}
    - {id: 2282, name: Ben Kingsley, gender: male, character: Itzhak Stern}
    - {id: 5469, name: Ralph Fiennes, gender: male, character: Amon Goeth}
    - id: 6692
      name: Caroline Goodall
      gender: female
      character: Emilie Schindler
    - id: 6693
      name: Jonathan Sagall
      gender: male
      character: Poldek Pfefferberg
    - {id: 6368, name: Embeth Davidtz, gender: female, character: Helen Hirsch}
  offers: {rent: [2, 3, 10], buy: [2, 3, 10]}
  awards:
    - {award: oscar-picture, year: 1994, outcome: won}
    - {award: oscar-director, year: 1994, outcome: won}
    - {award: oscar-adapted-screenplay, year: 1994, outcome: won}
    - {award: oscar-cinematography, year: 1994, outcome: won}
    - {award: oscar-editing, year: 1994, outcome: won}
    - {award: oscar-score, year: 1994, outcome: won}
    - {award: oscar-production-design, year: 1994, outcome: won}
    - {award: bafta-film, year: 1994, outcome: won}
    - {award: oscar-actor, year: 1994, outcome: nominated}
    - {award: oscar-supporting-actor, year: 1994, outcome: nominated}
    - {award: oscar-sound, year: 1994, outcome: nominated}
    - {award: oscar-costume-design, year: 1994, outcome: nominated}
  sourceMaterial:
    name:
      pt: A Lista de Schindler
      en: Schindler's Ark
      es: El arca de Schindler
    author: Thomas Keneally
  filmingLocations:
    - {pt: Cracóvia, en: Kraków, es: Cracovia}
  narrativeLocations:
    - {pt: Cracóvia, en: Kraków, es: Cracovia}
  trivia:
    - pt: Spielberg abriu mão do salário e usou sua parte nos lucros para criar uma fundação que grava depoimentos de sobreviventes.
      en: Spielberg declined a salary and used his share of the profits to start a foundation that records survivors' testimony.
      es: Spielberg renunció a su sueldo y usó sus ganancias para crear una fundación que graba testimonios de sobrevivientes.
  artwork:
    light: arch
    terrain: skyline
    motif: candle-light
    colors: ['#1A1A20', '#74686B', '#F6ECDD', '#0B0A0C']
    typeface: serif

- id: 'movie:8587'
  originalName: The Lion King
  originalLanguage: en
  name: {pt: O Rei Leão, en: The Lion King, es: El rey león}
  synopsis:
    pt: 'Enganado pelo tio e convencido de que causou a morte do pai, um filhote foge da savana. Já adulto, precisa voltar para ocupar seu lugar no ciclo da vida.'
    en: "Tricked by his uncle into believing he caused his father's death, a cub flees the savanna. Once grown, he must return to take his place in the circle of life."
    es: 'Engañado por su tío y convencido de que causó la muerte de su padre, un cachorro huye de la sabana. Ya adulto, debe volver a ocupar su lugar en el ciclo de la vida.'
  releaseDate: '1994-06-15'
  runtimeMinutes: 89
  ageRating: L
  genreIds: [16, 10751, 18]
  countryCodes: [US]
  voteCount: 20600
  popularity: 54.9
  budget: 45000000
  revenue: 763455561
  imdbId: tt0110357
  youtubeTrailerKey: lFzVJEksoDY
  directors:
    - {id: 15812, name: Roger Allers, gender: male}
    - {id: 18898, name: Rob Minkoff, gender: male}
  crew:
    - {id: 38792, name: Linda Woolverton, gender: female, job: Screenplay}
    - {id: 56041, name: Irene Mecchi, gender: female, job: Screenplay}
    - {id: 7933, name: Jonathan Roberts, gender: male, job: Screenplay}
    - {id: 947, name: Hans Zimmer, gender: male, job: Original Music Composer}
  cast:
    - {id: 4756, name: Matthew Broderick, gender: male, character: Simba}
    - {id: 20005, name: Moira Kelly, gender: female, character: Nala}
    - {id: 16940, name: Jeremy Irons, gender: male, character: Scar}
    - {id: 78729, name: Nathan Lane, gender: male, character: Timon}
    - {id: 69415, name: Ernie Sabella, gender: male, character: Pumbaa}
    - {id: 15152, name: James Earl Jones, gender: male, character: Mufasa}
  offers: {subscription: [337], rent: [2, 3, 10], buy: [2, 3, 10]}
  awards:
    - {award: oscar-score, year: 1995, outcome: won}
    - {award: oscar-song, year: 1995, outcome: won}
  trivia:
    - pt: Três canções de Elton John e Tim Rice para o filme disputaram o mesmo Oscar; venceu “Can You Feel the Love Tonight”.
      en: Three of its songs by Elton John and Tim Rice competed for the same Oscar; “Can You Feel the Love Tonight” won.
      es: 'Tres de sus canciones, de Elton John y Tim Rice, compitieron por el mismo Óscar; ganó “Can You Feel the Love Tonight”.'
  artwork:
    light: ringedDisc
    terrain: dunes
    motif: lion
    colors: ['#5C1612', '#EE8A22', '#FFEFAE', '#200B06']
    typeface: smallCaps

- id: 'movie:13'
  originalName: Forrest Gump
  originalLanguage: en
  name:
    pt: 'Forrest Gump: O Contador de Histórias'
    en: Forrest Gump
    es: Forrest Gump
  synopsis:
    pt: 'Sentado num ponto de ônibus, um homem de coração simples conta como atravessou três décadas da história americana sem nunca esquecer seu amor de infância.'
    en: 'Sitting at a bus stop, a guileless man recounts how he wandered through three decades of American history without ever forgetting his childhood love.'
    es: 'Sentado en una parada de autobús, un hombre de corazón sencillo cuenta cómo atravesó tres décadas de historia estadounidense sin olvidar a su amor de la infancia.'
  releaseDate: '1994-06-23'
  runtimeMinutes: 142
  ageRating: '14'
  genreIds: [35, 18, 10749]
  countryCodes: [US]
  voteCount: 31100
  popularity: 75.2
  budget: 55000000
  revenue: 677387716
  imdbId: tt0109830
  youtubeTrailerKey: Mj9IA9tTfio
  directors:
    - {id: 24, name: Robert Zemeckis, gender: male}
  crew:
    - {id: 27, name: Eric Roth, gender: male, job: Screenplay}
    - {id: 37, name: Alan Silvestri, gender: male, job: Original Music Composer}
  cast:
    - {id: 31, name: Tom Hanks, gender: male, character: Forrest Gump}
    - {id: 32, name: Robin Wright, gender: female, character: Jenny Curran}
    - id: 33
      name: Gary Sinise
      gender: male
      character: Lieutenant Dan Taylor
    - {id: 35, name: Sally Field, gender: female, character: Mrs. Gump}
    - {id: 34, name: Mykelti Williamson, gender: male, character: Bubba Blue}
  offers: {subscription: [8, 1796, 531], rent: [3, 10], buy: [3, 10]}
  awards:
    - {award: oscar-picture, year: 1995, outcome: won}
    - {award: oscar-director, year: 1995, outcome: won}
    - {award: oscar-actor, year: 1995, outcome: won}
    - {award: oscar-adapted-screenplay, year: 1995, outcome: won}
    - {award: oscar-editing, year: 1995, outcome: won}
    - {award: oscar-visual-effects, year: 1995, outcome: won}
    - {award: oscar-supporting-actor, year: 1995, outcome: nominated}
    - {award: oscar-cinematography, year: 1995, outcome: nominated}
    - {award: oscar-score, year: 1995, outcome: nominated}
    - {award: oscar-sound, year: 1995, outcome: nominated}
    - {award: oscar-production-design, year: 1995, outcome: nominated}
  sourceMaterial:
    name: {pt: Forrest Gump, en: Forrest Gump, es: Forrest Gump}
    author: Winston Groom
  filmingLocations:
    - {pt: Savannah, en: Savannah, es: Savannah}
    - {pt: Carolina do Sul, en: South Carolina, es: Carolina del Sur}
  narrativeLocations:
    - {pt: Alabama, en: Alabama, es: Alabama}
    - {pt: Vietnã, en: Vietnam, es: Vietnam}
  trivia:
    - pt: A bolinha das partidas de pingue-pongue foi inserida por computador.
      en: The ball in the ping-pong matches was added by computer.
      es: La pelota de los partidos de ping-pong se agregó por computadora.
  artwork:
    light: disc
    terrain: forest
    motif: park-bench
    colors: ['#1B4272', '#6DB3D9', '#FFF6DF', '#0C1B26']
    typeface: serif

- id: 'movie:680'
  originalName: Pulp Fiction
  originalLanguage: en
  name:
    pt: 'Pulp Fiction: Tempo de Violência'
    en: Pulp Fiction
    es: Tiempos violentos
  synopsis:
    pt: 'Dois matadores falastrões, a mulher do chefe e um boxeador que se recusa a entregar a luta se cruzam em histórias fora de ordem no submundo de Los Angeles.'
    en: "Two talkative hitmen, their boss's wife and a boxer who refuses to take a dive cross paths in out-of-order tales of the Los Angeles underworld."
    es: 'Dos sicarios parlanchines, la esposa del jefe y un boxeador que se niega a dejarse ganar se cruzan en historias desordenadas del hampa de Los Ángeles.'
  releaseDate: '1994-09-10'
  runtimeMinutes: 154
  ageRating: '18'
  genreIds: [53, 80, 35]
  countryCodes: [US]
  voteCount: 31500
  popularity: 76.1
  budget: 8000000
  revenue: 213928762
  imdbId: tt0110912
  youtubeTrailerKey: tGpTpVyI_OQ
  directors:
    - {id: 138, name: Quentin Tarantino, gender: male}
  crew:
    - {id: 138, name: Quentin Tarantino, gender: male, job: Screenplay}
  cast:
    - {id: 8891, name: John Travolta, gender: male, character: Vincent Vega}
    - id: 2231
      name: Samuel L. Jackson
      gender: male
      character: Jules Winnfield
    - {id: 139, name: Uma Thurman, gender: female, character: Mia Wallace}
    - {id: 62, name: Bruce Willis, gender: male, character: Butch Coolidge}
    - {id: 10182, name: Ving Rhames, gender: male, character: Marsellus Wallace}
    - {id: 1037, name: Harvey Keitel, gender: male, character: The Wolf}
  offers: {subscription: [8, 1796, 531], rent: [2, 3, 10], buy: [2, 3, 10]}
  awards:
    - {award: palme-dor, year: 1994, outcome: won}
    - {award: oscar-original-screenplay, year: 1995, outcome: won}
    - {award: oscar-picture, year: 1995, outcome: nominated}
    - {award: oscar-director, year: 1995, outcome: nominated}
    - {award: oscar-actor, year: 1995, outcome: nominated}
    - {award: oscar-supporting-actor, year: 1995, outcome: nominated}
    - {award: oscar-supporting-actress, year: 1995, outcome: nominated}
    - {award: oscar-editing, year: 1995, outcome: nominated}
  filmingLocations:
    - {pt: Los Angeles, en: Los Angeles, es: Los Ángeles}
  narrativeLocations:
    - {pt: Los Angeles, en: Los Angeles, es: Los Ángeles}
  trivia:
    - pt: O conteúdo da maleta de Marsellus Wallace nunca é revelado.
      en: The contents of Marsellus Wallace's briefcase are never revealed.
      es: El contenido del maletín de Marsellus Wallace nunca se revela.
  artwork:
    light: ringedDisc
    terrain: skyline
    motif: briefcase
    colors: ['#530F16', '#E3A019', '#FFF2B8', '#19090A']
    typeface: condensed

- id: 'movie:278'
  originalName: The Shawshank Redemption
  originalLanguage: en
  name:
    pt: Um Sonho de Liberdade
    en: The Shawshank Redemption
    es: Sueño de fuga
  synopsis:
    pt: 'Condenado à prisão perpétua por um crime que nega, um banqueiro encontra na amizade com outro detento um jeito de manter viva a esperança por quase vinte anos.'
    en: "Sentenced to life for a crime he denies, a banker finds in another inmate's friendship a way to keep hope alive for nearly twenty years."
    es: 'Condenado a cadena perpetua por un crimen que niega, un banquero halla en la amistad de otro preso la forma de mantener viva la esperanza por casi veinte años.'
  releaseDate: '1994-09-23'
  runtimeMinutes: 142
  ageRating: '16'
  genreIds: [18, 80]
  countryCodes: [US]
  voteCount: 32100
  popularity: 77.1
  budget: 25000000
  revenue: 28341469
  imdbId: tt0111161
  youtubeTrailerKey: PLl99DlL6b4
  directors:
    - {id: 4027, name: Frank Darabont, gender: male}
  crew:
    - {id: 4027, name: Frank Darabont, gender: male, job: Screenplay}
    - {id: 153, name: Thomas Newman, gender: male, job: Original Music Composer}
  cast:
    - {id: 504, name: Tim Robbins, gender: male, character: Andy Dufresne}
    - id: 192
      name: Morgan Freeman
      gender: male
      character: Ellis Boyd 'Red' Redding
    - {id: 4029, name: Bob Gunton, gender: male, character: Warden Norton}
    - {id: 6573, name: William Sadler, gender: male, character: Heywood}
    - id: 6574
      name: Clancy Brown
      gender: male
      character: Captain Byron T. Hadley
    - {id: 6575, name: Gil Bellows, gender: male, character: Tommy}
  offers: {subscription: [1899], rent: [3, 10], buy: [3, 10]}
  awards:
    - {award: oscar-picture, year: 1995, outcome: nominated}
    - {award: oscar-actor, year: 1995, outcome: nominated}
    - {award: oscar-adapted-screenplay, year: 1995, outcome: nominated}
    - {award: oscar-cinematography, year: 1995, outcome: nominated}
    - {award: oscar-editing, year: 1995, outcome: nominated}
    - {award: oscar-score, year: 1995, outcome: nominated}
    - {award: oscar-sound, year: 1995, outcome: nominated}
  sourceMaterial:
    name:
      pt: Rita Hayworth e a Redenção de Shawshank
      en: Rita Hayworth and Shawshank Redemption
      es: Rita Hayworth y la redención de Shawshank
    author: Stephen King
  filmingLocations:
    - {pt: Ohio, en: Ohio, es: Ohio}
  narrativeLocations:
    - {pt: Maine, en: Maine, es: Maine}
  artwork:
    light: arch
    terrain: sea
    motif: skeleton-key
    colors: ['#16303D', '#5B9A9C', '#FCEFD0', '#0A1418']
    typeface: serif

- id: 'movie:807'
  originalName: Se7en
  originalLanguage: en
  name:
    pt: 'Seven: Os Sete Crimes Capitais'
    en: Se7en
    es: 'Seven: Los siete pecados capitales'
  synopsis:
    pt: 'Numa cidade onde não para de chover, um detetive prestes a se aposentar e um colega impulsivo caçam um assassino que transforma cada morte num sermão.'
    en: 'In a city where the rain never stops, a retiring detective and his impulsive partner hunt a killer who turns every murder into a sermon.'
    es: 'En una ciudad donde no deja de llover, un detective a punto de jubilarse y su impulsivo compañero persiguen a un asesino que convierte cada muerte en un sermón.'
  releaseDate: '1995-09-22'
  runtimeMinutes: 127
  ageRating: '14'
  genreIds: [80, 9648, 53]
  countryCodes: [US]
  voteCount: 24400
  popularity: 63.0
  budget: 33000000
  revenue: 327311859
  imdbId: tt0114369
  youtubeTrailerKey: KPOuJGkpblk
  directors:
    - {id: 7467, name: David Fincher, gender: male}
  crew:
    - {id: 12047, name: Andrew Kevin Walker, gender: male, job: Screenplay}
    - {id: 117, name: Howard Shore, gender: male, job: Original Music Composer}
  cast:
    - {id: 287, name: Brad Pitt, gender: male, character: David Mills}
    - {id: 192, name: Morgan Freeman, gender: male, character: William Somerset}
    - {id: 12052, name: Gwyneth Paltrow, gender: female, character: Tracy Mills}
    - {id: 8655, name: R. Lee Ermey, gender: male, character: Police Captain}
    - {id: 1979, name: Kevin Spacey, gender: male, character: John Doe}
  offers: {subscription: [1899], rent: [2, 3, 10], buy: [2, 3, 10]}
  awards:
    - {award: oscar-editing, year: 1996, outcome: nominated}
  filmingLocations:
    - {pt: Los Angeles, en: Los Angeles, es: Los Ángeles}
  artwork:
    light: beam
    terrain: dunes
    motif: cardboard-box-closed
    colors: ['#1E1D10', '#8C7A2E', '#F7EDC2', '#0C0B06']
    typeface: condensed

- id: 'movie:597'
  originalName: Titanic
  originalLanguage: en
  name: {pt: Titanic, en: Titanic, es: Titanic}
  synopsis:
    pt: 'Uma jovem da alta sociedade, presa a um noivado infeliz, se apaixona por um artista sem um tostão na viagem inaugural do navio que diziam ser inafundável.'
    en: A young socialite trapped in an unhappy engagement falls for a penniless artist on the maiden voyage of the ship they called unsinkable.
    es: 'Una joven de la alta sociedad, atrapada en un compromiso infeliz, se enamora de un artista sin un centavo en el viaje inaugural del barco que llamaban insumergible.'
  releaseDate: '1997-12-18'
  releaseDateBR: '1998-01-16'
  runtimeMinutes: 194
  ageRating: '12'
  genreIds: [18, 10749]
  countryCodes: [US]
  voteCount: 28200
  popularity: 71.5
  budget: 200000000
  revenue: 2264162353
  imdbId: tt0120338
  youtubeTrailerKey: gv2tYALNwfU
  directors:
    - {id: 2710, name: James Cameron, gender: male}
  crew:
    - {id: 2710, name: James Cameron, gender: male, job: Screenplay}
    - {id: 1729, name: James Horner, gender: male, job: Original Music Composer}
  cast:
    - {id: 6193, name: Leonardo DiCaprio, gender: male, character: Jack Dawson}
    - id: 204
      name: Kate Winslet
      gender: female
      character: Rose DeWitt Bukater
    - {id: 1954, name: Billy Zane, gender: male, character: Cal Hockley}
    - {id: 8534, name: Kathy Bates, gender: female, character: Molly Brown}
    - id: 3713
      name: Frances Fisher
      gender: female
      character: Ruth DeWitt Bukater
    - {id: 8535, name: Gloria Stuart, gender: female, character: Old Rose}
  offers: {subscription: [337], rent: [2, 3, 10], buy: [2, 3, 10]}
  awards:
    - {award: oscar-picture, year: 1998, outcome: won}
    - {award: oscar-director, year: 1998, outcome: won}
    - {award: oscar-cinematography, year: 1998, outcome: won}
    - {award: oscar-editing, year: 1998, outcome: won}
    - {award: oscar-score, year: 1998, outcome: won}
    - {award: oscar-song, year: 1998, outcome: won}
    - {award: oscar-sound, year: 1998, outcome: won}
    - {award: oscar-visual-effects, year: 1998, outcome: won}
    - {award: oscar-production-design, year: 1998, outcome: won}
    - {award: oscar-costume-design, year: 1998, outcome: won}
    - {award: oscar-actress, year: 1998, outcome: nominated}
    - {award: oscar-supporting-actress, year: 1998, outcome: nominated}
  filmingLocations:
    - {pt: México, en: Mexico, es: México}
    - {pt: Canadá, en: Canada, es: Canadá}
  narrativeLocations:
    - {pt: Oceano Atlântico, en: Atlantic Ocean, es: Océano Atlántico}
    - {pt: Southampton, en: Southampton, es: Southampton}
  trivia:
    - pt: 'O retrato de Rose foi desenhado pelo próprio diretor, James Cameron.'
      en: 'The portrait of Rose was drawn by the director himself, James Cameron.'
      es: 'El retrato de Rose lo dibujó el propio director, James Cameron.'
    - pt: 'Com 11 Oscars, igualou o recorde de Ben-Hur.'
      en: 'With 11 Oscars, it tied the record set by Ben-Hur.'
      es: 'Con 11 premios Óscar, igualó el récord de Ben-Hur.'
  artwork:
    light: ringedDisc
    terrain: sea
    motif: iceberg
    colors: ['#121E4A', '#D9826F', '#FFEBD0', '#080E20']
    typeface: smallCaps

- id: 'movie:637'
  originalName: La vita è bella
  originalLanguage: it
  name: {pt: A Vida É Bela, en: Life Is Beautiful, es: La vida es bella}
  synopsis:
    pt: 'Levado com o filho para um campo de concentração, um livreiro judeu protege o menino do horror fingindo que tudo não passa de uma grande gincana.'
    en: 'Taken to a concentration camp with his son, a Jewish bookseller shields the boy from the horror by pretending it is all an elaborate game.'
    es: 'Llevado con su hijo a un campo de concentración, un librero judío protege al niño del horror fingiendo que todo es un gran juego.'
  releaseDate: '1997-12-20'
  runtimeMinutes: 116
  ageRating: '12'
  genreIds: [35, 18]
  countryCodes: [IT]
  voteCount: 14500
  popularity: 45.1
  budget: 20000000
  revenue: 230098753
  imdbId: tt0118799
  youtubeTrailerKey: '8beVLRzEqD0'
  directors:
    - {id: 4818, name: Roberto Benigni, gender: male}
  crew:
    - {id: 4818, name: Roberto Benigni, gender: male, job: Screenplay}
    - {id: 9234, name: Vincenzo Cerami, gender: male, job: Screenplay}
    - id: 9245
      name: Nicola Piovani
      gender: male
      job: Original Music Composer
  cast:
    - {id: 4818, name: Roberto Benigni, gender: male, character: Guido Orefice}
    - {id: 9235, name: Nicoletta Braschi, gender: female, character: Dora}
    - id: 9236
      name: Giorgio Cantarini
      gender: male
      character: Giosuè Orefice
    - {id: 9237, name: Giustino Durano, gender: male, character: Uncle Eliseo}
    - {id: 9239, name: Sergio Bini Bustric, gender: male, character: Ferruccio}
    - {id: 954, name: Marisa Paredes, gender: female, character: Dora's Mother}
  offers: {rent: [2, 3, 10], buy: [2, 3, 10]}
  awards:
    - {award: oscar-actor, year: 1999, outcome: won}
    - {award: oscar-international, year: 1999, outcome: won}
    - {award: oscar-score, year: 1999, outcome: won}
    - {award: oscar-picture, year: 1999, outcome: nominated}
    - {award: oscar-director, year: 1999, outcome: nominated}
    - {award: oscar-original-screenplay, year: 1999, outcome: nominated}
    - {award: oscar-editing, year: 1999, outcome: nominated}
  filmingLocations:
    - {pt: Arezzo, en: Arezzo, es: Arezzo}
  narrativeLocations:
    - {pt: Arezzo, en: Arezzo, es: Arezzo}
  trivia:
    - pt: 'No Oscar de filme estrangeiro de 1999, superou o brasileiro Central do Brasil.'
      en: It beat Brazil's Central Station to the 1999 foreign-language Oscar.
      es: 'En el Óscar a película extranjera de 1999, superó a la brasileña Estación Central.'
  artwork:
    light: arch
    terrain: dunes
    motif: tank
    colors: ['#27406B', '#E0A95C', '#FFF5D8', '#15131C']
    typeface: serif

- id: 'movie:37165'
  originalName: The Truman Show
  originalLanguage: en
  name:
    pt: 'O Show de Truman: O Show da Vida'
    en: The Truman Show
    es: 'The Truman Show: Historia de una vida'
  synopsis:
    pt: 'Um pacato corretor de seguros começa a desconfiar de sua cidade perfeita, sem saber que é, desde que nasceu, a estrela de um programa transmitido 24 horas por dia.'
    en: 'A mild insurance salesman starts to doubt his perfect town, unaware that since birth he has been the star of a round-the-clock broadcast.'
    es: 'Un apacible vendedor de seguros empieza a sospechar de su ciudad perfecta, sin saber que desde que nació es la estrella de un programa transmitido las 24 horas.'
  releaseDate: '1998-06-04'
  runtimeMinutes: 103
  ageRating: L
  genreIds: [35, 18]
  countryCodes: [US]
  voteCount: 21400
  popularity: 59.0
  budget: 60000000
  revenue: 264118712
  imdbId: tt0120382
  youtubeTrailerKey: N1VlDVRiFrk
  directors:
    - {id: 2690, name: Peter Weir, gender: male}
  crew:
    - {id: 8685, name: Andrew Niccol, gender: male, job: Screenplay}
  cast:
    - {id: 206, name: Jim Carrey, gender: male, character: Truman Burbank}
    - {id: 350, name: Laura Linney, gender: female, character: Meryl Burbank}
    - {id: 11315, name: Noah Emmerich, gender: male, character: Marlon}
    - {id: 11317, name: Natascha McElhone, gender: female, character: Sylvia}
    - id: 11318
      name: Holland Taylor
      gender: female
      character: Angela Burbank
    - {id: 228, name: Ed Harris, gender: male, character: Christof}
  offers: {subscription: [531], rent: [2, 3, 10], buy: [2, 3, 10]}
  awards:
    - {award: oscar-director, year: 1999, outcome: nominated}
    - {award: oscar-supporting-actor, year: 1999, outcome: nominated}
    - {award: oscar-original-screenplay, year: 1999, outcome: nominated}
  filmingLocations:
    - {pt: Flórida, en: Florida, es: Florida}
  artwork:
    light: arch
    terrain: sea
    motif: cctv-camera
    colors: ['#15508F', '#6CC0EA', '#FFF8E0', '#0B1D33']
    typeface: wide

- id: 'movie:745'
  originalName: The Sixth Sense
  originalLanguage: en
  name: {pt: O Sexto Sentido, en: The Sixth Sense, es: El sexto sentido}
  synopsis:
    pt: 'Um psicólogo infantil marcado por um fracasso tenta ajudar um menino apavorado, que guarda um segredo: ele vê gente morta.'
    en: 'A child psychologist haunted by a past failure tries to help a terrified boy with a secret: he sees dead people.'
    es: 'Un psicólogo infantil marcado por un fracaso intenta ayudar a un niño aterrado que guarda un secreto: ve gente muerta.'
  releaseDate: '1999-08-06'
  runtimeMinutes: 107
  ageRating: '12'
  genreIds: [9648, 53, 18]
  countryCodes: [US]
  voteCount: 13700
  popularity: 44.8
  budget: 40000000
  revenue: 672800000
  imdbId: tt0167404
  youtubeTrailerKey: HXG4HTIlc1U
  directors:
    - {id: 11614, name: M. Night Shyamalan, gender: male}
  crew:
    - {id: 11614, name: M. Night Shyamalan, gender: male, job: Screenplay}
    - id: 1213
      name: James Newton Howard
      gender: male
      job: Original Music Composer
  cast:
    - {id: 62, name: Bruce Willis, gender: male, character: Malcolm Crowe}
    - {id: 9640, name: Haley Joel Osment, gender: male, character: Cole Sear}
    - {id: 3051, name: Toni Collette, gender: female, character: Lynn Sear}
    - {id: 11616, name: Olivia Williams, gender: female, character: Anna Crowe}
    - {id: 4940, name: Trevor Morgan, gender: male, character: Tommy Tammisimo}
    - {id: 2680, name: Donnie Wahlberg, gender: male, character: Vincent Gray}
  offers: {subscription: [337], rent: [2, 3, 10], buy: [2, 3, 10]}
  awards:
    - {award: oscar-picture, year: 2000, outcome: nominated}
    - {award: oscar-director, year: 2000, outcome: nominated}
    - {award: oscar-supporting-actor, year: 2000, outcome: nominated}
    - {award: oscar-supporting-actress, year: 2000, outcome: nominated}
    - {award: oscar-original-screenplay, year: 2000, outcome: nominated}
    - {award: oscar-editing, year: 2000, outcome: nominated}
  filmingLocations:
    - {pt: Filadélfia, en: Philadelphia, es: Filadelfia}
  narrativeLocations:
    - {pt: Filadélfia, en: Philadelphia, es: Filadelfia}
  trivia:
    - pt: A cor vermelha foi reservada para sinalizar o que é tocado pelo mundo dos mortos.
      en: The color red was reserved to signal what is touched by the world of the dead.
      es: El color rojo se reservó para señalar lo que toca el mundo de los muertos.
  artwork:
    light: arch
    terrain: skyline
    motif: floating-ghost
    colors: ['#141A2E', '#A8503A', '#FCE5C4', '#090A12']
    typeface: serif

- id: 'movie:550'
  originalName: Fight Club
  originalLanguage: en
  name: {pt: Clube da Luta, en: Fight Club, es: El club de la pelea}
  synopsis:
    pt: Um funcionário insone e um carismático vendedor de sabão criam um grupo secreto onde homens trocam socos para se sentir vivos. A válvula de escape logo foge do controle.
    en: An insomniac office worker and a charismatic soap salesman start a secret group where men trade punches to feel alive. It soon spins out of control.
    es: Un oficinista insomne y un carismático vendedor de jabón crean un grupo secreto donde los hombres se golpean para sentirse vivos. Pronto todo se sale de control.
  releaseDate: '1999-10-15'
  releaseDateBR: '1999-10-29'
  runtimeMinutes: 139
  ageRating: '16'
  genreIds: [18, 53]
  countryCodes: [US]
  voteCount: 33600
  popularity: 83.0
  budget: 63000000
  revenue: 100853753
  imdbId: tt0137523
  youtubeTrailerKey: dfeUzm6KF4g
  directors:
    - {id: 7467, name: David Fincher, gender: male}
  crew:
    - {id: 7469, name: Jim Uhls, gender: male, job: Screenplay}
    - {id: 7477, name: John King, gender: male, job: Original Music Composer}
    - id: 7478
      name: Michael Simpson
      gender: male
      job: Original Music Composer
  cast:
    - {id: 819, name: Edward Norton, gender: male, character: Narrator}
    - {id: 287, name: Brad Pitt, gender: male, character: Tyler Durden}
    - id: 1283
      name: Helena Bonham Carter
      gender: female
      character: Marla Singer
    - {id: 7470, name: Meat Loaf, gender: male, character: Robert Paulson}
    - {id: 7499, name: Jared Leto, gender: male, character: Angel Face}
    - {id: 7471, name: Zach Grenier, gender: male, character: Richard Chesler}
  offers: {subscription: [337, 119, 2100], rent: [2, 3, 10], buy: [2, 3, 10]}
  sourceMaterial:
    name: {pt: Clube da Luta, en: Fight Club, es: El club de la pelea}
    author: Chuck Palahniuk
  filmingLocations:
    - {pt: Los Angeles, en: Los Angeles, es: Los Ángeles}
  trivia:
    - pt: O personagem de Edward Norton aparece nos créditos apenas como Narrador.
      en: Edward Norton's character is credited only as the Narrator.
      es: El personaje de Edward Norton figura en los créditos solo como Narrador.
  artwork:
    light: beam
    terrain: skyline
    motif: soap
    colors: ['#1B1428', '#D94F8A', '#FFE4E4', '#0C0912']
    typeface: condensed

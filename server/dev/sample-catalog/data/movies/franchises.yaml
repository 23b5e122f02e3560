- id: 'movie:238'
  originalName: The Godfather
  originalLanguage: en
  name: {pt: O Poderoso Chefão, en: The Godfather, es: El Padrino}
  synopsis:
    pt: 'Quando o patriarca de uma família mafiosa de Nova York sofre um atentado, o filho que queria distância dos negócios assume a vingança e descobre um talento frio para o poder.'
    en: 'When the patriarch of a New York crime family is gunned down, the son who wanted no part of the business takes up the revenge and finds a cold gift for power.'
    es: 'Cuando el patriarca de una familia mafiosa de Nueva York sufre un atentado, el hijo que no quería saber del negocio asume la venganza y descubre un frío talento para el poder.'
  releaseDate: '1972-03-14'
  runtimeMinutes: 175
  ageRating: '14'
  genreIds: [18, 80]
  countryCodes: [US]
  voteCount: 23100
  popularity: 92
  budget: 6000000
  revenue: 245100000
  imdbId: tt0068646
  franchiseId: 230
  youtubeTrailerKey: '0v6MO0EB7UY'
  directors:
    - {id: 1776, name: Francis Ford Coppola, gender: male}
  crew:
    - {id: 3083, name: Mario Puzo, gender: male, job: Screenplay}
    - {id: 1776, name: Francis Ford Coppola, gender: male, job: Screenplay}
    - {id: 3098, name: Nino Rota, gender: male, job: Original Music Composer}
  cast:
    - id: 3084
      name: Marlon Brando
      gender: male
      character: Don Vito Corleone
    - {id: 1158, name: Al Pacino, gender: male, character: Michael Corleone}
    - {id: 3085, name: James Caan, gender: male, character: Sonny Corleone}
    - {id: 3087, name: Robert Duvall, gender: male, character: Tom Hagen}
    - {id: 3086, name: Richard S. Castellano, gender: male, character: Clemenza}
    - {id: 3092, name: Diane Keaton, gender: female, character: Kay Adams}
  offers: {subscription: [531], rent: [2, 3, 10], buy: [2, 3]}
  awards:
    - {award: oscar-picture, year: 1973, outcome: won}
    - {award: oscar-actor, year: 1973, outcome: won}
    - {award: oscar-adapted-screenplay, year: 1973, outcome: won}
    - {award: oscar-director, year: 1973, outcome: nominated}
    - {award: oscar-supporting-actor, year: 1973, outcome: nominated}
    - {award: oscar-editing, year: 1973, outcome: nominated}
    - {award: oscar-costume-design, year: 1973, outcome: nominated}
    - {award: oscar-sound, year: 1973, outcome: nominated}
  sourceMaterial:
    name: {pt: O Poderoso Chefão, en: The Godfather, es: El padrino}
    author: Mario Puzo
  filmingLocations:
    - {pt: Nova York, en: New York City, es: Nueva York}
    - {pt: Sicília, en: Sicily, es: Sicilia}
  narrativeLocations:
    - {pt: Nova York, en: New York City, es: Nueva York}
    - {pt: Sicília, en: Sicily, es: Sicilia}
  trivia:
    - pt: Marlon Brando recusou o Oscar de melhor ator e mandou a ativista Sacheen Littlefeather à cerimônia em seu lugar.
      en: Marlon Brando declined his Best Actor Oscar and sent the activist Sacheen Littlefeather to the ceremony instead.
      es: Marlon Brando rechazó el Óscar a mejor actor y envió a la activista Sacheen Littlefeather a la ceremonia.
    - pt: 'O gato da cena de abertura não estava no roteiro: Coppola o encontrou andando pelo estúdio.'
      en: 'The cat in the opening scene was not in the script: Coppola found it wandering around the studio.'
      es: 'El gato de la escena inicial no estaba en el guion: Coppola lo encontró rondando por el estudio.'
  artwork:
    light: arch
    terrain: skyline
    motif: rose
    colors: ['#2B0A0E', '#9C2A22', '#F7DDB0', '#120708']
    typeface: serif

- id: 'movie:240'
  originalName: The Godfather Part II
  originalLanguage: en
  name:
    pt: 'O Poderoso Chefão: Parte II'
    en: The Godfather Part II
    es: El Padrino II
  synopsis:
    pt: 'Michael expande o império dos Corleone enquanto caça um traidor dentro de casa. Décadas antes, seu pai chega órfão da Sicília e conquista as ruas de Little Italy.'
    en: 'Michael expands the Corleone empire while hunting a traitor close to home. Decades earlier, his father arrives from Sicily an orphan and wins the streets of Little Italy.'
    es: 'Michael expande el imperio de los Corleone mientras busca a un traidor en su propia casa. Décadas antes, su padre llega huérfano de Sicilia y conquista las calles de Little Italy.'
  releaseDate: '1974-12-20'
  runtimeMinutes: 202
  ageRating: '14'
  genreIds: [18, 80]
  countryCodes: [US]
  voteCount: 14000
  popularity: 66
  budget: 13000000
  revenue: 102600000
  imdbId: tt0071562
  franchiseId: 230
  youtubeTrailerKey: FLbWXkka9wU
  directors:
    - {id: 1776, name: Francis Ford Coppola, gender: male}
  crew:
    - {id: 3083, name: Mario Puzo, gender: male, job: Screenplay}
    - {id: 1776, name: Francis Ford Coppola, gender: male, job: Screenplay}
    - {id: 3098, name: Nino Rota, gender: male, job: Original Music Composer}
  cast:
    - {id: 1158, name: Al Pacino, gender: male, character: Michael Corleone}
    - {id: 3087, name: Robert Duvall, gender: male, character: Tom Hagen}
    - {id: 3092, name: Diane Keaton, gender: female, character: Kay Adams}
    - {id: 380, name: Robert De Niro, gender: male, character: Vito Corleone}
    - {id: 3096, name: John Cazale, gender: male, character: Fredo Corleone}
    - {id: 3094, name: Talia Shire, gender: female, character: Connie Corleone}
  offers: {subscription: [531], rent: [2, 3, 10], buy: [2, 3]}
  awards:
    - {award: oscar-picture, year: 1975, outcome: won}
    - {award: oscar-director, year: 1975, outcome: won}
    - {award: oscar-supporting-actor, year: 1975, outcome: won}
    - {award: oscar-adapted-screenplay, year: 1975, outcome: won}
    - {award: oscar-score, year: 1975, outcome: won}
    - {award: oscar-production-design, year: 1975, outcome: won}
    - {award: oscar-actor, year: 1975, outcome: nominated}
    - {award: oscar-supporting-actress, year: 1975, outcome: nominated}
    - {award: oscar-costume-design, year: 1975, outcome: nominated}
  sourceMaterial:
    name: {pt: O Poderoso Chefão, en: The Godfather, es: El padrino}
    author: Mario Puzo
  filmingLocations:
    - {pt: Lago Tahoe, en: Lake Tahoe, es: Lago Tahoe}
    - {pt: Nova York, en: New York City, es: Nueva York}
    - pt: República Dominicana
      en: Dominican Republic
      es: República Dominicana
    - {pt: Sicília, en: Sicily, es: Sicilia}
  narrativeLocations:
    - {pt: Lago Tahoe, en: Lake Tahoe, es: Lago Tahoe}
    - {pt: Nova York, en: New York City, es: Nueva York}
    - {pt: Havana, en: Havana, es: La Habana}
    - {pt: Sicília, en: Sicily, es: Sicilia}
  trivia:
    - pt: Foi a primeira continuação a ganhar o Oscar de melhor filme.
      en: It was the first sequel to win the Oscar for Best Picture.
      es: Fue la primera secuela en ganar el Óscar a mejor película.
  artwork:
    light: disc
    terrain: sea
    motif: fedora
    colors: ['#33190A', '#B8682A', '#FBE6B8', '#150C06']
    typeface: serif

- id: 'movie:242'
  originalName: The Godfather Part III
  originalLanguage: en
  name:
    pt: 'O Poderoso Chefão: Parte III'
    en: The Godfather Part III
    es: El Padrino III
  synopsis:
    pt: 'Envelhecido e tomado pela culpa, Michael Corleone tenta limpar o nome da família num acordo com o Vaticano, mas um sobrinho impetuoso e velhos inimigos o puxam de volta.'
    en: 'Aging and guilt-ridden, Michael Corleone tries to clear the family name through a deal with the Vatican, but a hotheaded nephew and old enemies drag him back.'
    es: 'Envejecido y lleno de culpa, Michael Corleone intenta limpiar su apellido con un acuerdo con el Vaticano, pero un sobrino impulsivo y viejos enemigos lo arrastran de vuelta.'
  releaseDate: '1990-12-25'
  runtimeMinutes: 162
  ageRating: '14'
  genreIds: [80, 18, 53]
  countryCodes: [US]
  voteCount: 7000
  popularity: 38
  budget: 54000000
  revenue: 136800000
  imdbId: tt0099674
  franchiseId: 230
  youtubeTrailerKey: '3X7EMv27QDE'
  directors:
    - {id: 1776, name: Francis Ford Coppola, gender: male}
  crew:
    - {id: 3083, name: Mario Puzo, gender: male, job: Screenplay}
    - {id: 1776, name: Francis Ford Coppola, gender: male, job: Screenplay}
    - id: 2872
      name: Carmine Coppola
      gender: male
      job: Original Music Composer
  cast:
    - {id: 1158, name: Al Pacino, gender: male, character: Michael Corleone}
    - {id: 3092, name: Diane Keaton, gender: female, character: Kay Adams}
    - id: 3094
      name: Talia Shire
      gender: female
      character: Connie Corleone Rizzi
    - {id: 1271, name: Andy Garcia, gender: male, character: Vincent Mancini}
    - {id: 3265, name: Eli Wallach, gender: male, character: Don Altobello}
    - {id: 3266, name: Joe Mantegna, gender: male, character: Joey Zasa}
  offers: {rent: [2, 3, 10], buy: [2, 3]}
  awards:
    - {award: oscar-picture, year: 1991, outcome: nominated}
    - {award: oscar-director, year: 1991, outcome: nominated}
    - {award: oscar-supporting-actor, year: 1991, outcome: nominated}
    - {award: oscar-cinematography, year: 1991, outcome: nominated}
    - {award: oscar-editing, year: 1991, outcome: nominated}
    - {award: oscar-production-design, year: 1991, outcome: nominated}
    - {award: oscar-song, year: 1991, outcome: nominated}
  filmingLocations:
    - {pt: Sicília, en: Sicily, es: Sicilia}
    - {pt: Roma, en: Rome, es: Roma}
    - {pt: Nova York, en: New York City, es: Nueva York}
  narrativeLocations:
    - {pt: Nova York, en: New York City, es: Nueva York}
    - {pt: Sicília, en: Sicily, es: Sicilia}
    - {pt: Vaticano, en: Vatican City, es: Ciudad del Vaticano}
  artwork:
    light: arch
    terrain: peaks
    motif: dagger-rose
    colors: ['#2A1024', '#8E3B46', '#F5D9B5', '#13080F']
    typeface: serif

- id: 'movie:11'
  originalName: Star Wars
  originalLanguage: en
  name: {pt: Guerra nas Estrelas, en: Star Wars, es: La guerra de las galaxias}
  synopsis:
    pt: 'Um jovem fazendeiro encontra o pedido de socorro de uma princesa escondido num robô e parte, com um velho jedi e um contrabandista, para enfrentar a arma mais temida do Império.'
    en: A farm boy finds a princess's plea hidden in a droid and sets off with an old Jedi and a smuggler to face the Empire's most feared weapon.
    es: 'Un joven granjero encuentra el pedido de auxilio de una princesa oculto en un droide y parte, con un viejo jedi y un contrabandista, a enfrentar el arma más temida del Imperio.'
  releaseDate: '1977-05-25'
  runtimeMinutes: 121
  ageRating: '10'
  genreIds: [12, 28, 878]
  countryCodes: [US]
  voteCount: 22500
  popularity: 88
  budget: 11000000
  revenue: 775400000
  imdbId: tt0076759
  franchiseId: 10
  youtubeTrailerKey: jVrf_bKTjo4
  directors:
    - {id: 1, name: George Lucas, gender: male}
  crew:
    - {id: 1, name: George Lucas, gender: male, job: Screenplay}
    - {id: 491, name: John Williams, gender: male, job: Original Music Composer}
  cast:
    - {id: 2, name: Mark Hamill, gender: male, character: Luke Skywalker}
    - {id: 3, name: Harrison Ford, gender: male, character: Han Solo}
    - id: 4
      name: Carrie Fisher
      gender: female
      character: Princess Leia Organa
    - {id: 5, name: Peter Cushing, gender: male, character: Grand Moff Tarkin}
    - id: 12248
      name: Alec Guinness
      gender: male
      character: Obi-Wan "Ben" Kenobi
    - {id: 6, name: Anthony Daniels, gender: male, character: C-3PO}
  offers: {subscription: [337]}
  awards:
    - {award: oscar-score, year: 1978, outcome: won}
    - {award: oscar-editing, year: 1978, outcome: won}
    - {award: oscar-visual-effects, year: 1978, outcome: won}
    - {award: oscar-sound, year: 1978, outcome: won}
    - {award: oscar-production-design, year: 1978, outcome: won}
    - {award: oscar-costume-design, year: 1978, outcome: won}
    - {award: oscar-picture, year: 1978, outcome: nominated}
    - {award: oscar-director, year: 1978, outcome: nominated}
    - {award: oscar-supporting-actor, year: 1978, outcome: nominated}
    - {award: oscar-original-screenplay, year: 1978, outcome: nominated}
  filmingLocations:
    - {pt: Tunísia, en: Tunisia, es: Túnez}
    - {pt: Inglaterra, en: England, es: Inglaterra}
    - {pt: Guatemala, en: Guatemala, es: Guatemala}
  narrativeLocations:
    - {pt: Tatooine, en: Tatooine, es: Tatooine}
  trivia:
    - pt: A respiração de Darth Vader foi criada por Ben Burtt com um regulador de mergulho.
      en: Ben Burtt created Darth Vader's breathing with a scuba regulator.
      es: Ben Burtt creó la respiración de Darth Vader con un regulador de buceo.
  artwork:
    light: ringedDisc
    terrain: dunes
    motif: light-sabers
    colors: ['#1B1F52', '#E0834A', '#FFEFC9', '#1A0F14']
    typeface: wide

- id: 'movie:1891'
  originalName: The Empire Strikes Back
  originalLanguage: en
  name:
    pt: 'Guerra nas Estrelas: O Império Contra-Ataca'
    en: The Empire Strikes Back
    es: El Imperio contraataca
  synopsis:
    pt: 'Expulsos de sua base no gelo, os rebeldes se dispersam. Enquanto Han e Leia fogem de Darth Vader, Luke treina com Yoda e se aproxima de uma verdade devastadora.'
    en: 'Driven from their icy base, the rebels scatter. While Han and Leia run from Darth Vader, Luke trains with Yoda and nears a devastating truth.'
    es: 'Expulsados de su base en el hielo, los rebeldes se dispersan. Mientras Han y Leia huyen de Darth Vader, Luke entrena con Yoda y se acerca a una verdad devastadora.'
  releaseDate: '1980-05-20'
  runtimeMinutes: 124
  ageRating: L
  genreIds: [12, 28, 878]
  countryCodes: [US]
  voteCount: 18500
  popularity: 64
  budget: 18000000
  revenue: 538400000
  imdbId: tt0080684
  franchiseId: 10
  youtubeTrailerKey: '4KnAyxgZ3Vo'
  directors:
    - {id: 10930, name: Irvin Kershner, gender: male}
  crew:
    - {id: 8844, name: Lawrence Kasdan, gender: male, job: Screenplay}
    - {id: 4298, name: Leigh Brackett, gender: female, job: Screenplay}
    - {id: 491, name: John Williams, gender: male, job: Original Music Composer}
  cast:
    - {id: 2, name: Mark Hamill, gender: male, character: Luke Skywalker}
    - {id: 3, name: Harrison Ford, gender: male, character: Han Solo}
    - {id: 4, name: Carrie Fisher, gender: female, character: Princess Leia}
    - id: 3799
      name: Billy Dee Williams
      gender: male
      character: Lando Calrissian
    - {id: 6, name: Anthony Daniels, gender: male, character: C-3PO}
    - {id: 24342, name: David Prowse, gender: male, character: Darth Vader}
  offers: {subscription: [337]}
  awards:
    - {award: oscar-sound, year: 1981, outcome: won}
    - {award: oscar-score, year: 1981, outcome: nominated}
    - {award: oscar-production-design, year: 1981, outcome: nominated}
  filmingLocations:
    - {pt: Noruega, en: Norway, es: Noruega}
    - {pt: Inglaterra, en: England, es: Inglaterra}
  narrativeLocations:
    - {pt: Hoth, en: Hoth, es: Hoth}
    - {pt: Dagobah, en: Dagobah, es: Dagobah}
    - {pt: Bespin, en: Bespin, es: Bespin}
  trivia:
    - pt: 'Yoda era um boneco manipulado e dublado por Frank Oz, o mesmo artista por trás da Miss Piggy.'
      en: 'Yoda was a puppet performed and voiced by Frank Oz, the artist behind Miss Piggy.'
      es: 'Yoda era una marioneta con la voz y el manejo de Frank Oz, el artista detrás de Miss Piggy.'
  artwork:
    light: disc
    terrain: peaks
    motif: battle-mech
    colors: ['#0D2147', '#4F8FC4', '#F4F3E8', '#08101E']
    typeface: wide

- id: 'movie:1892'
  originalName: Return of the Jedi
  originalLanguage: en
  name:
    pt: 'Guerra nas Estrelas: O Retorno de Jedi'
    en: Return of the Jedi
    es: El regreso del Jedi
  synopsis:
    pt: 'Depois de resgatar Han Solo, os rebeldes apostam tudo num ataque à nova Estrela da Morte, e Luke se entrega ao inimigo, certo de que ainda há bondade em Vader.'
    en: 'After rescuing Han Solo, the rebels stake everything on an attack on the new Death Star, and Luke surrenders, certain that there is still good in Vader.'
    es: 'Tras rescatar a Han Solo, los rebeldes lo apuestan todo a un ataque contra la nueva Estrella de la Muerte, y Luke se entrega, seguro de que aún hay bondad en Vader.'
  releaseDate: '1983-05-25'
  runtimeMinutes: 132
  ageRating: L
  genreIds: [12, 28, 878]
  countryCodes: [US]
  voteCount: 17000
  popularity: 55
  budget: 32350000
  revenue: 572700000
  imdbId: tt0086190
  franchiseId: 10
  youtubeTrailerKey: BT-fVW24-q4
  directors:
    - {id: 19800, name: Richard Marquand, gender: male}
  crew:
    - {id: 8844, name: Lawrence Kasdan, gender: male, job: Screenplay}
    - {id: 1, name: George Lucas, gender: male, job: Screenplay}
    - {id: 491, name: John Williams, gender: male, job: Original Music Composer}
  cast:
    - {id: 2, name: Mark Hamill, gender: male, character: Luke Skywalker}
    - {id: 3, name: Harrison Ford, gender: male, character: Han Solo}
    - {id: 4, name: Carrie Fisher, gender: female, character: Princess Leia}
    - id: 3799
      name: Billy Dee Williams
      gender: male
      character: Lando Calrissian
    - {id: 6, name: Anthony Daniels, gender: male, character: C-3PO}
    - {id: 24343, name: Peter Mayhew, gender: male, character: Chewbacca}
  offers: {subscription: [337]}
  awards:
    - {award: oscar-score, year: 1984, outcome: nominated}
    - {award: oscar-sound, year: 1984, outcome: nominated}
    - {award: oscar-production-design, year: 1984, outcome: nominated}
  filmingLocations:
    - {pt: Califórnia, en: California, es: California}
    - {pt: Arizona, en: Arizona, es: Arizona}
    - {pt: Inglaterra, en: England, es: Inglaterra}
  narrativeLocations:
    - {pt: Tatooine, en: Tatooine, es: Tatooine}
    - {pt: Endor, en: Endor, es: Endor}
  artwork:
    light: ringedDisc
    terrain: forest
    motif: spaceship
    colors: ['#0B2B33', '#3E9468', '#F1F4CC', '#07140F']
    typeface: wide

- id: 'movie:105'
  originalName: Back to the Future
  originalLanguage: en
  name:
    pt: De Volta para o Futuro
    en: Back to the Future
    es: Volver al Futuro
  synopsis:
    pt: 'Um adolescente vai parar em 1955 a bordo do carro de um cientista excêntrico e atrapalha o primeiro encontro dos próprios pais. Se não juntar os dois, deixa de existir.'
    en: "A teenager lands in 1955 in an eccentric scientist's car and derails his own parents' first meeting. Unless he gets them together, he will cease to exist."
    es: 'Un adolescente llega a 1955 en el auto de un científico excéntrico y arruina el primer encuentro de sus padres. Si no logra unirlos, dejará de existir.'
  releaseDate: '1985-07-03'
  releaseDateBR: '1985-12-25'
  runtimeMinutes: 116
  ageRating: L
  genreIds: [12, 35, 878]
  countryCodes: [US]
  voteCount: 21900
  popularity: 84
  budget: 19000000
  revenue: 381100000
  imdbId: tt0088763
  franchiseId: 264
  directors:
    - {id: 24, name: Robert Zemeckis, gender: male}
  crew:
    - {id: 24, name: Robert Zemeckis, gender: male, job: Screenplay}
    - {id: 1058, name: Bob Gale, gender: male, job: Screenplay}
    - {id: 37, name: Alan Silvestri, gender: male, job: Original Music Composer}
  cast:
    - {id: 521, name: Michael J. Fox, gender: male, character: Marty McFly}
    - {id: 1062, name: Christopher Lloyd, gender: male, character: Emmett Brown}
    - {id: 1064, name: Crispin Glover, gender: male, character: George McFly}
    - {id: 1063, name: Lea Thompson, gender: female, character: Lorraine Baines}
    - id: 1066
      name: Claudia Wells
      gender: female
      character: Jennifer Parker
    - {id: 1065, name: Thomas F. Wilson, gender: male, character: Biff Tannen}
  offers: {subscription: [119, 2100, 2156], rent: [2, 3, 10], buy: [2, 3]}
  awards:
    - {award: oscar-original-screenplay, year: 1986, outcome: nominated}
    - {award: oscar-song, year: 1986, outcome: nominated}
    - {award: oscar-sound, year: 1986, outcome: nominated}
    - {award: bafta-film, year: 1986, outcome: nominated}
  filmingLocations:
    - {pt: Califórnia, en: California, es: California}
  narrativeLocations:
    - {pt: Hill Valley, en: Hill Valley, es: Hill Valley}
  trivia:
    - pt: Eric Stoltz filmou durante semanas como Marty McFly antes de ser substituído por Michael J. Fox.
      en: Eric Stoltz filmed for weeks as Marty McFly before Michael J. Fox replaced him.
      es: Eric Stoltz filmó durante semanas como Marty McFly antes de que lo reemplazara Michael J. Fox.
    - pt: 'Nas primeiras versões do roteiro, a viagem no tempo era feita dentro de uma geladeira.'
      en: 'In early drafts of the script, the trip through time was made inside a refrigerator.'
      es: 'En las primeras versiones del guion, el viaje en el tiempo se hacía dentro de un refrigerador.'
  artwork:
    light: ringedDisc
    terrain: skyline
    motif: clock-tower
    colors: ['#1E1A5A', '#E8642F', '#FFEBBF', '#120C22']
    typeface: wide

- id: 'movie:165'
  originalName: Back to the Future Part II
  originalLanguage: en
  name:
    pt: De Volta para o Futuro II
    en: Back to the Future Part II
    es: Volver al Futuro 2
  synopsis:
    pt: Um almanaque esportivo comprado em 2015 cai nas mãos erradas e transforma 1985 num pesadelo. Marty e Doc precisam voltar a 1955 sem esbarrar em si mesmos.
    en: A sports almanac bought in 2015 falls into the wrong hands and turns 1985 into a nightmare. Marty and Doc must revisit 1955 without running into themselves.
    es: Un almanaque deportivo comprado en 2015 cae en malas manos y convierte 1985 en una pesadilla. Marty y Doc deben regresar a 1955 sin toparse consigo mismos.
  releaseDate: '1989-11-22'
  runtimeMinutes: 108
  ageRating: L
  genreIds: [12, 35, 878]
  countryCodes: [US]
  voteCount: 14000
  popularity: 48
  budget: 40000000
  revenue: 332000000
  imdbId: tt0096874
  franchiseId: 264
  youtubeTrailerKey: o7GYCOOS1pc
  directors:
    - {id: 24, name: Robert Zemeckis, gender: male}
  crew:
    - {id: 1058, name: Bob Gale, gender: male, job: Screenplay}
    - {id: 37, name: Alan Silvestri, gender: male, job: Original Music Composer}
  cast:
    - {id: 521, name: Michael J. Fox, gender: male, character: Marty McFly}
    - id: 1062
      name: Christopher Lloyd
      gender: male
      character: Doctor Emmett Brown
    - {id: 1063, name: Lea Thompson, gender: female, character: Lorraine}
    - {id: 1065, name: Thomas F. Wilson, gender: male, character: Biff Tannen}
    - {id: 1951, name: Elisabeth Shue, gender: female, character: Jennifer}
    - {id: 1072, name: James Tolkan, gender: male, character: Strickland}
  offers: {subscription: [119, 2100, 2156], rent: [2, 3, 10], buy: [2, 3]}
  awards:
    - {award: oscar-visual-effects, year: 1990, outcome: nominated}
  filmingLocations:
    - {pt: Califórnia, en: California, es: California}
  narrativeLocations:
    - {pt: Hill Valley, en: Hill Valley, es: Hill Valley}
  artwork:
    light: beam
    terrain: skyline
    motif: skateboard
    colors: ['#171553', '#C93C93', '#FFE3E0', '#0F0A21']
    typeface: wide

- id: 'movie:196'
  originalName: Back to the Future Part III
  originalLanguage: en
  name:
    pt: De Volta para o Futuro III
    en: Back to the Future Part III
    es: Volver al Futuro 3
  synopsis:
    pt: Marty viaja ao Velho Oeste para salvar Doc de um pistoleiro. Só que o DeLorean fica sem gasolina e o cientista resolve se apaixonar.
    en: Marty travels to the Old West to save Doc from a gunslinger. Then the DeLorean runs out of gas and the scientist falls in love.
    es: Marty viaja al Viejo Oeste para salvar a Doc de un pistolero. Pero el DeLorean se queda sin gasolina y el científico se enamora.
  releaseDate: '1990-05-25'
  runtimeMinutes: 119
  ageRating: L
  genreIds: [12, 35, 878]
  countryCodes: [US]
  voteCount: 11600
  popularity: 39
  budget: 40000000
  revenue: 244500000
  imdbId: tt0099088
  franchiseId: 264
  directors:
    - {id: 24, name: Robert Zemeckis, gender: male}
  crew:
    - {id: 1058, name: Bob Gale, gender: male, job: Screenplay}
    - {id: 37, name: Alan Silvestri, gender: male, job: Original Music Composer}
  cast:
    - {id: 521, name: Michael J. Fox, gender: male, character: Marty McFly}
    - id: 1062
      name: Christopher Lloyd
      gender: male
      character: Doctor Emmett Brown
    - id: 2453
      name: Mary Steenburgen
      gender: female
      character: Clara Clayton
    - id: 1065
      name: Thomas F. Wilson
      gender: male
      character: Buford 'Mad Dog' Tannen
    - {id: 1063, name: Lea Thompson, gender: female, character: Maggie McFly}
    - {id: 1951, name: Elisabeth Shue, gender: female, character: Jennifer}
  offers: {rent: [2, 3, 10], buy: [2, 3]}
  filmingLocations:
    - {pt: Califórnia, en: California, es: California}
    - {pt: Monument Valley, en: Monument Valley, es: Monument Valley}
  narrativeLocations:
    - {pt: Hill Valley, en: Hill Valley, es: Hill Valley}
  artwork:
    light: disc
    terrain: dunes
    motif: steam-locomotive
    colors: ['#4A1F2B', '#E2903A', '#FFF0C4', '#1E0E0A']
    typeface: wide

- id: 'movie:603'
  originalName: The Matrix
  originalLanguage: en
  name: {pt: Matrix, en: The Matrix, es: Matrix}
  synopsis:
    pt: Um hacker descobre que o mundo é uma simulação criada por máquinas e se junta a rebeldes que veem nele o escolhido para libertar a humanidade.
    en: A hacker learns that the world is a simulation built by machines and joins rebels who see him as the one destined to free humanity.
    es: Un hacker descubre que el mundo es una simulación creada por máquinas y se une a unos rebeldes que ven en él al elegido para liberar a la humanidad.
  releaseDate: '1999-03-31'
  releaseDateBR: '1999-05-21'
  runtimeMinutes: 136
  ageRating: '12'
  genreIds: [28, 878]
  countryCodes: [US]
  voteCount: 28100
  popularity: 96
  budget: 63000000
  revenue: 463500000
  imdbId: tt0133093
  franchiseId: 2344
  youtubeTrailerKey: mPYfd6PCmYY
  directors:
    - {id: 9340, name: Lana Wachowski, gender: female}
    - {id: 9339, name: Lilly Wachowski, gender: female}
  crew:
    - {id: 9340, name: Lana Wachowski, gender: female, job: Screenplay}
    - {id: 9339, name: Lilly Wachowski, gender: female, job: Screenplay}
    - {id: 4949, name: Don Davis, gender: male, job: Original Music Composer}
  cast:
    - {id: 6384, name: Keanu Reeves, gender: male, character: Neo}
    - {id: 2975, name: Laurence Fishburne, gender: male, character: Morpheus}
    - {id: 530, name: Carrie-Anne Moss, gender: female, character: Trinity}
    - {id: 1331, name: Hugo Weaving, gender: male, character: Agent Smith}
    - {id: 9364, name: Gloria Foster, gender: female, character: Oracle}
    - {id: 532, name: Joe Pantoliano, gender: male, character: Cypher}
  offers: {subscription: [1899], rent: [2, 3, 10], buy: [2, 3]}
  awards:
    - {award: oscar-editing, year: 2000, outcome: won}
    - {award: oscar-sound, year: 2000, outcome: won}
    - {award: oscar-visual-effects, year: 2000, outcome: won}
  filmingLocations:
    - {pt: Sydney, en: Sydney, es: Sídney}
  trivia:
    - pt: O código verde que escorre pela tela mistura números e caracteres japoneses espelhados.
      en: The green code raining down the screen mixes numerals and mirrored Japanese characters.
      es: El código verde que cae por la pantalla mezcla números y caracteres japoneses en espejo.
    - pt: Will Smith recusou o papel de Neo e foi fazer As Loucas Aventuras de James West.
      en: Will Smith turned down the role of Neo and made Wild Wild West instead.
      es: Will Smith rechazó el papel de Neo y filmó Wild Wild West.
  artwork:
    light: beam
    terrain: skyline
    motif: pill
    colors: ['#06200F', '#1F9D57', '#CFF9D9', '#040F08']
    typeface: wide

- id: 'movie:604'
  originalName: The Matrix Reloaded
  originalLanguage: en
  name: {pt: Matrix Reloaded, en: The Matrix Reloaded, es: Matrix recargado}
  synopsis:
    pt: 'Com um exército de máquinas cavando em direção a Zion, Neo procura o Chaveiro, o único capaz de levá-lo ao coração do sistema, e sonha com a morte de Trinity.'
    en: "As an army of machines digs toward Zion, Neo seeks the Keymaker, who alone can lead him to the heart of the system, and dreams of Trinity's death."
    es: 'Mientras un ejército de máquinas excava hacia Zion, Neo busca al Cerrajero, el único que puede llevarlo al corazón del sistema, y sueña con la muerte de Trinity.'
  releaseDate: '2003-05-15'
  runtimeMinutes: 138
  ageRating: '12'
  genreIds: [12, 28, 53, 878]
  countryCodes: [US]
  voteCount: 12000
  popularity: 46
  budget: 150000000
  revenue: 738600000
  imdbId: tt0234215
  franchiseId: 2344
  youtubeTrailerKey: dEGsoVtIg7g
  directors:
    - {id: 9340, name: Lana Wachowski, gender: female}
    - {id: 9339, name: Lilly Wachowski, gender: female}
  crew:
    - {id: 9340, name: Lana Wachowski, gender: female, job: Screenplay}
    - {id: 9339, name: Lilly Wachowski, gender: female, job: Screenplay}
    - {id: 4949, name: Don Davis, gender: male, job: Original Music Composer}
  cast:
    - {id: 6384, name: Keanu Reeves, gender: male, character: Neo}
    - {id: 2975, name: Laurence Fishburne, gender: male, character: Morpheus}
    - {id: 530, name: Carrie-Anne Moss, gender: female, character: Trinity}
    - {id: 1331, name: Hugo Weaving, gender: male, character: Agent Smith}
    - {id: 9575, name: Jada Pinkett Smith, gender: female, character: Niobe}
    - {id: 9364, name: Gloria Foster, gender: female, character: The Oracle}
  offers: {subscription: [1899], rent: [2, 3, 10], buy: [2, 3]}
  filmingLocations:
    - {pt: Sydney, en: Sydney, es: Sídney}
    - {pt: Califórnia, en: California, es: California}
  trivia:
    - pt: 'A rodovia da grande perseguição foi construída para o filme numa base naval desativada em Alameda, na Califórnia.'
      en: 'The freeway for the big chase was built for the film on a disused naval base in Alameda, California.'
      es: 'La autopista de la gran persecución se construyó para la película en una base naval en desuso de Alameda, California.'
  artwork:
    light: arch
    terrain: skyline
    motif: skeleton-key
    colors: ['#062629', '#1C9486', '#D9F7E4', '#041112']
    typeface: wide

- id: 'movie:605'
  originalName: The Matrix Revolutions
  originalLanguage: en
  name:
    pt: Matrix Revolutions
    en: The Matrix Revolutions
    es: Matrix revoluciones
  synopsis:
    pt: 'Enquanto Zion resiste ao ataque final, Neo viaja à cidade das máquinas para propor um acordo: deter Smith, que agora ameaça os dois mundos.'
    en: 'While Zion holds off the final assault, Neo travels to the machine city to offer a deal: he will stop Smith, who now threatens both worlds.'
    es: 'Mientras Zion resiste el ataque final, Neo viaja a la ciudad de las máquinas para proponer un trato: detener a Smith, que ya amenaza a ambos mundos.'
  releaseDate: '2003-11-05'
  runtimeMinutes: 129
  ageRating: '12'
  genreIds: [12, 28, 53, 878]
  countryCodes: [US]
  voteCount: 11000
  popularity: 36
  budget: 150000000
  revenue: 425000000
  imdbId: tt0242653
  franchiseId: 2344
  directors:
    - {id: 9340, name: Lana Wachowski, gender: female}
    - {id: 9339, name: Lilly Wachowski, gender: female}
  crew:
    - {id: 9339, name: Lilly Wachowski, gender: female, job: Screenplay}
    - {id: 9340, name: Lana Wachowski, gender: female, job: Screenplay}
    - {id: 4949, name: Don Davis, gender: male, job: Original Music Composer}
  cast:
    - {id: 6384, name: Keanu Reeves, gender: male, character: Neo}
    - {id: 2975, name: Laurence Fishburne, gender: male, character: Morpheus}
    - {id: 530, name: Carrie-Anne Moss, gender: female, character: Trinity}
    - {id: 1331, name: Hugo Weaving, gender: male, character: Agent Smith}
    - {id: 9575, name: Jada Pinkett Smith, gender: female, character: Niobe}
    - {id: 9572, name: Mary Alice, gender: female, character: The Oracle}
  offers: {rent: [2, 3, 10], buy: [2, 3]}
  filmingLocations:
    - {pt: Sydney, en: Sydney, es: Sídney}
  artwork:
    light: ringedDisc
    terrain: peaks
    motif: giant-squid
    colors: ['#141F12', '#7F9A2E', '#F6F4C2', '#0A0E07']
    typeface: wide

- id: 'movie:120'
  originalName: 'The Lord of the Rings: The Fellowship of the Ring'
  originalLanguage: en
  name:
    pt: 'O Senhor dos Anéis: A Sociedade do Anel'
    en: 'The Lord of the Rings: The Fellowship of the Ring'
    es: 'El señor de los anillos: La comunidad del anillo'
  synopsis:
    pt: 'Um hobbit herda a joia que pode devolver o poder a Sauron e deixa o Condado, com oito companheiros de jornada, para destruí-la no fogo em que foi forjada.'
    en: 'A hobbit inherits the heirloom that could restore Sauron to power and sets out, with eight companions, to destroy it in the fire where it was forged.'
    es: 'Un hobbit hereda la joya que podría devolverle el poder a Sauron y parte, con ocho compañeros, a destruirla en el fuego donde fue forjada.'
  releaseDate: '2001-12-18'
  releaseDateBR: '2002-01-01'
  runtimeMinutes: 179
  ageRating: '12'
  genreIds: [12, 14, 28]
  countryCodes: [NZ, US]
  voteCount: 27800
  popularity: 104
  budget: 93000000
  revenue: 871400000
  imdbId: tt0120737
  franchiseId: 119
  youtubeTrailerKey: '0i86oM1nHjM'
  directors:
    - {id: 108, name: Peter Jackson, gender: male}
  crew:
    - {id: 108, name: Peter Jackson, gender: male, job: Screenplay}
    - {id: 126, name: Fran Walsh, gender: female, job: Screenplay}
    - {id: 128, name: Philippa Boyens, gender: female, job: Screenplay}
    - {id: 117, name: Howard Shore, gender: male, job: Original Music Composer}
  cast:
    - {id: 109, name: Elijah Wood, gender: male, character: Frodo}
    - {id: 1327, name: Ian McKellen, gender: male, character: Gandalf}
    - {id: 110, name: Viggo Mortensen, gender: male, character: Aragorn}
    - {id: 1328, name: Sean Astin, gender: male, character: Sam}
    - {id: 65, name: Ian Holm, gender: male, character: Bilbo}
    - {id: 882, name: Liv Tyler, gender: female, character: Arwen}
  offers: {subscription: [1899, 119, 2100], rent: [2, 3, 10], buy: [2, 3]}
  awards:
    - {award: oscar-cinematography, year: 2002, outcome: won}
    - {award: oscar-score, year: 2002, outcome: won}
    - {award: oscar-visual-effects, year: 2002, outcome: won}
    - {award: bafta-film, year: 2002, outcome: won}
    - {award: oscar-picture, year: 2002, outcome: nominated}
    - {award: oscar-director, year: 2002, outcome: nominated}
    - {award: oscar-supporting-actor, year: 2002, outcome: nominated}
    - {award: oscar-adapted-screenplay, year: 2002, outcome: nominated}
    - {award: oscar-editing, year: 2002, outcome: nominated}
  sourceMaterial:
    name:
      pt: A Sociedade do Anel
      en: The Fellowship of the Ring
      es: La Comunidad del Anillo
    author: J. R. R. Tolkien
  filmingLocations:
    - {pt: Nova Zelândia, en: New Zealand, es: Nueva Zelanda}
  narrativeLocations:
    - {pt: Terra-média, en: Middle-earth, es: Tierra Media}
  trivia:
    - pt: 'Os três filmes da trilogia foram rodados de uma só vez, entre outubro de 1999 e dezembro de 2000.'
      en: 'All three films of the trilogy were shot at once, from October 1999 to December 2000.'
      es: 'Las tres películas de la trilogía se rodaron a la vez, entre octubre de 1999 y diciembre de 2000.'
  artwork:
    light: beam
    terrain: peaks
    motif: ring
    colors: ['#2A2410', '#A88A32', '#FBF0BE', '#121007']
    typeface: smallCaps

- id: 'movie:121'
  originalName: 'The Lord of the Rings: The Two Towers'
  originalLanguage: en
  name:
    pt: 'O Senhor dos Anéis: As Duas Torres'
    en: 'The Lord of the Rings: The Two Towers'
    es: 'El señor de los anillos: Las dos torres'
  synopsis:
    pt: 'Com a comitiva desfeita, Frodo e Sam aceitam Gollum como guia até Mordor, enquanto Aragorn ajuda o povo de Rohan a resistir ao exército de Saruman.'
    en: "With the company broken, Frodo and Sam accept Gollum as their guide to Mordor, while Aragorn helps the people of Rohan stand against Saruman's army."
    es: 'Disuelta la compañía, Frodo y Sam aceptan a Gollum como guía hacia Mordor, mientras Aragorn ayuda al pueblo de Rohan a resistir al ejército de Saruman.'
  releaseDate: '2002-12-18'
  releaseDateBR: '2002-12-27'
  runtimeMinutes: 179
  ageRating: '12'
  genreIds: [12, 14, 28]
  countryCodes: [NZ, US]
  voteCount: 24100
  popularity: 82
  budget: 79000000
  revenue: 926300000
  imdbId: tt0167261
  franchiseId: 119
  directors:
    - {id: 108, name: Peter Jackson, gender: male}
  crew:
    - {id: 126, name: Fran Walsh, gender: female, job: Screenplay}
    - {id: 128, name: Philippa Boyens, gender: female, job: Screenplay}
    - {id: 11325, name: Stephen Sinclair, gender: male, job: Screenplay}
    - {id: 108, name: Peter Jackson, gender: male, job: Screenplay}
    - {id: 117, name: Howard Shore, gender: male, job: Original Music Composer}
  cast:
    - {id: 109, name: Elijah Wood, gender: male, character: Frodo}
    - {id: 1327, name: Ian McKellen, gender: male, character: Gandalf}
    - {id: 110, name: Viggo Mortensen, gender: male, character: Aragorn}
    - {id: 1328, name: Sean Astin, gender: male, character: Sam}
    - {id: 1333, name: Andy Serkis, gender: male, character: Gollum}
    - {id: 655, name: John Rhys-Davies, gender: male, character: Gimli}
  offers: {subscription: [1899, 119, 2100], rent: [2, 3, 10], buy: [2, 3]}
  awards:
    - {award: oscar-visual-effects, year: 2003, outcome: won}
    - {award: oscar-picture, year: 2003, outcome: nominated}
    - {award: oscar-editing, year: 2003, outcome: nominated}
    - {award: oscar-production-design, year: 2003, outcome: nominated}
    - {award: oscar-sound, year: 2003, outcome: nominated}
  sourceMaterial:
    name: {pt: As Duas Torres, en: The Two Towers, es: Las dos torres}
    author: J. R. R. Tolkien
  filmingLocations:
    - {pt: Nova Zelândia, en: New Zealand, es: Nueva Zelanda}
  narrativeLocations:
    - {pt: Terra-média, en: Middle-earth, es: Tierra Media}
  trivia:
    - pt: 'Viggo Mortensen quebrou dois dedos do pé ao chutar um elmo, e o grito de dor ficou no filme.'
      en: 'Viggo Mortensen broke two toes kicking a helmet, and his cry of pain stayed in the film.'
      es: 'Viggo Mortensen se rompió dos dedos del pie al patear un casco, y su grito de dolor quedó en la película.'
  artwork:
    light: disc
    terrain: forest
    motif: evil-tower
    colors: ['#14263A', '#4C8493', '#F0EED6', '#0A1118']
    typeface: smallCaps

- id: 'movie:122'
  originalName: 'The Lord of the Rings: The Return of the King'
  originalLanguage: en
  name:
    pt: 'O Senhor dos Anéis: O Retorno do Rei'
    en: 'The Lord of the Rings: The Return of the King'
    es: 'El señor de los anillos: El retorno del rey'
  synopsis:
    pt: 'Aragorn lidera os homens na última batalha contra Sauron para dar a Frodo e Sam, já sem forças, uma chance de alcançar a Montanha da Perdição.'
    en: Aragorn leads the last stand against Sauron to give an exhausted Frodo and Sam one chance of reaching Mount Doom.
    es: 'Aragorn encabeza la última batalla contra Sauron para darles a Frodo y Sam, ya sin fuerzas, una oportunidad de llegar al Monte del Destino.'
  releaseDate: '2003-12-17'
  releaseDateBR: '2003-12-25'
  runtimeMinutes: 201
  ageRating: '12'
  genreIds: [12, 14, 28]
  countryCodes: [NZ, US]
  voteCount: 26800
  popularity: 98
  budget: 94000000
  revenue: 1118900000
  imdbId: tt0167260
  franchiseId: 119
  directors:
    - {id: 108, name: Peter Jackson, gender: male}
  crew:
    - {id: 108, name: Peter Jackson, gender: male, job: Screenplay}
    - {id: 126, name: Fran Walsh, gender: female, job: Screenplay}
    - {id: 128, name: Philippa Boyens, gender: female, job: Screenplay}
    - {id: 117, name: Howard Shore, gender: male, job: Original Music Composer}
  cast:
    - {id: 109, name: Elijah Wood, gender: male, character: Frodo}
    - {id: 1327, name: Ian McKellen, gender: male, character: Gandalf}
    - {id: 110, name: Viggo Mortensen, gender: male, character: Aragorn}
    - {id: 1328, name: Sean Astin, gender: male, character: Sam}
    - {id: 1333, name: Andy Serkis, gender: male, character: Gollum}
    - {id: 1330, name: Dominic Monaghan, gender: male, character: Merry}
  offers: {subscription: [1899, 119, 2100], rent: [2, 3, 10], buy: [2, 3]}
  awards:
    - {award: oscar-picture, year: 2004, outcome: won}
    - {award: oscar-director, year: 2004, outcome: won}
    - {award: oscar-adapted-screenplay, year: 2004, outcome: won}
    - {award: oscar-editing, year: 2004, outcome: won}
    - {award: oscar-score, year: 2004, outcome: won}
    - {award: oscar-song, year: 2004, outcome: won}
    - {award: oscar-sound, year: 2004, outcome: won}
    - {award: oscar-visual-effects, year: 2004, outcome: won}
    - {award: oscar-production-design, year: 2004, outcome: won}
    - {award: oscar-costume-design, year: 2004, outcome: won}
    - {award: bafta-film, year: 2004, outcome: won}
  sourceMaterial:
    name:
      pt: O Retorno do Rei
      en: The Return of the King
      es: El retorno del rey
    author: J. R. R. Tolkien
  filmingLocations:
    - {pt: Nova Zelândia, en: New Zealand, es: Nueva Zelanda}
  narrativeLocations:
    - {pt: Terra-média, en: Middle-earth, es: Tierra Media}
  trivia:
    - pt: Ganhou os 11 Oscars a que concorria e igualou o recorde de Ben-Hur e Titanic.
      en: 'It won all 11 Oscars for which it was nominated, tying the record of Ben-Hur and Titanic.'
      es: Ganó los 11 premios Óscar a los que aspiraba e igualó el récord de Ben-Hur y Titanic.
  artwork:
    light: ringedDisc
    terrain: peaks
    motif: crenel-crown
    colors: ['#3A0F12', '#D2572A', '#FFE7B0', '#160807']
    typeface: smallCaps

- id: 'movie:671'
  originalName: Harry Potter and the Philosopher's Stone
  originalLanguage: en
  name:
    pt: Harry Potter e a Pedra Filosofal
    en: Harry Potter and the Philosopher's Stone
    es: Harry Potter y la piedra filosofal
  synopsis:
    pt: 'Aos 11 anos, um órfão que dorme debaixo da escada descobre que é bruxo. Em Hogwarts, faz os primeiros amigos e investiga o que um cão de três cabeças está guardando.'
    en: 'At eleven, an orphan who sleeps under the stairs learns that he is a wizard. At Hogwarts he makes his first friends and looks into what a three-headed dog is guarding.'
    es: 'A los once años, un huérfano que duerme bajo la escalera descubre que es mago. En Hogwarts hace sus primeros amigos e investiga qué custodia un perro de tres cabezas.'
  releaseDate: '2001-11-16'
  releaseDateBR: '2001-11-23'
  runtimeMinutes: 152
  ageRating: L
  genreIds: [12, 14]
  countryCodes: [GB]
  voteCount: 29800
  popularity: 118
  budget: 125000000
  revenue: 976500000
  imdbId: tt0241527
  franchiseId: 1241
  directors:
    - {id: 10965, name: Chris Columbus, gender: male}
  crew:
    - {id: 10967, name: Steve Kloves, gender: male, job: Screenplay}
    - {id: 491, name: John Williams, gender: male, job: Original Music Composer}
  cast:
    - {id: 10980, name: Daniel Radcliffe, gender: male, character: Harry Potter}
    - {id: 10989, name: Rupert Grint, gender: male, character: Ron Weasley}
    - id: 10990
      name: Emma Watson
      gender: female
      character: Hermione Granger
    - {id: 194, name: Richard Harris, gender: male, character: Albus Dumbledore}
    - {id: 10993, name: Tom Felton, gender: male, character: Draco Malfoy}
    - {id: 4566, name: Alan Rickman, gender: male, character: Severus Snape}
  offers: {subscription: [1899], rent: [2, 3, 10], buy: [2, 3]}
  awards:
    - {award: oscar-score, year: 2002, outcome: nominated}
    - {award: oscar-production-design, year: 2002, outcome: nominated}
    - {award: oscar-costume-design, year: 2002, outcome: nominated}
  sourceMaterial:
    name:
      pt: Harry Potter e a Pedra Filosofal
      en: Harry Potter and the Philosopher's Stone
      es: Harry Potter y la piedra filosofal
    author: J. K. Rowling
  filmingLocations:
    - {pt: Inglaterra, en: England, es: Inglaterra}
  narrativeLocations:
    - {pt: Hogwarts, en: Hogwarts, es: Hogwarts}
    - {pt: Londres, en: London, es: Londres}
  trivia:
    - pt: 'A primeira aula de voo foi filmada no castelo de Alnwick, no norte da Inglaterra.'
      en: 'The first flying lesson was filmed at Alnwick Castle, in the north of England.'
      es: 'La primera clase de vuelo se filmó en el castillo de Alnwick, en el norte de Inglaterra.'
  artwork:
    light: disc
    terrain: peaks
    motif: barn-owl
    colors: ['#151B4D', '#5A5FB8', '#FFEFC2', '#0B0C20']
    typeface: smallCaps

- id: 'movie:672'
  originalName: Harry Potter and the Chamber of Secrets
  originalLanguage: en
  name:
    pt: Harry Potter e a Câmara Secreta
    en: Harry Potter and the Chamber of Secrets
    es: Harry Potter y la cámara secreta
  synopsis:
    pt: 'No segundo ano em Hogwarts, alunos aparecem petrificados e uma voz sussurra dentro das paredes. Um diário em branco pode revelar quem é o herdeiro de Sonserina.'
    en: 'In the second year at Hogwarts, students turn up petrified and a voice whispers in the walls. A blank diary may reveal the heir of Slytherin.'
    es: 'En el segundo año en Hogwarts, aparecen alumnos petrificados y una voz susurra en las paredes. Un diario en blanco podría revelar al heredero de Slytherin.'
  releaseDate: '2002-11-13'
  releaseDateBR: '2002-11-22'
  runtimeMinutes: 161
  ageRating: L
  genreIds: [12, 14]
  countryCodes: [GB]
  voteCount: 23700
  popularity: 94
  budget: 100000000
  revenue: 876700000
  imdbId: tt0295297
  franchiseId: 1241
  youtubeTrailerKey: eZ-j6Fvr3b8
  directors:
    - {id: 10965, name: Chris Columbus, gender: male}
  crew:
    - {id: 10967, name: Steve Kloves, gender: male, job: Screenplay}
    - {id: 491, name: John Williams, gender: male, job: Original Music Composer}
  cast:
    - {id: 10980, name: Daniel Radcliffe, gender: male, character: Harry Potter}
    - {id: 10989, name: Rupert Grint, gender: male, character: Ron Weasley}
    - id: 10990
      name: Emma Watson
      gender: female
      character: Hermione Granger
    - id: 11181
      name: Kenneth Branagh
      gender: male
      character: Gilderoy Lockhart
    - {id: 13014, name: Toby Jones, gender: male, character: Dobby}
    - {id: 1923, name: Robbie Coltrane, gender: male, character: Rubeus Hagrid}
  offers: {subscription: [1899], rent: [2, 3, 10], buy: [2, 3]}
  sourceMaterial:
    name:
      pt: Harry Potter e a Câmara Secreta
      en: Harry Potter and the Chamber of Secrets
      es: Harry Potter y la cámara secreta
    author: J. K. Rowling
  filmingLocations:
    - {pt: Inglaterra, en: England, es: Inglaterra}
    - {pt: Escócia, en: Scotland, es: Escocia}
  narrativeLocations:
    - {pt: Hogwarts, en: Hogwarts, es: Hogwarts}
  artwork:
    light: arch
    terrain: forest
    motif: snake
    colors: ['#0A2A26', '#2F8A62', '#EDF3C6', '#06130F']
    typeface: smallCaps

- id: 'movie:673'
  originalName: Harry Potter and the Prisoner of Azkaban
  originalLanguage: en
  name:
    pt: Harry Potter e o Prisioneiro de Azkaban
    en: Harry Potter and the Prisoner of Azkaban
    es: Harry Potter y el prisionero de Azkaban
  synopsis:
    pt: 'Sirius Black fugiu da prisão dos bruxos e parece estar a caminho de Hogwarts. Com a escola cercada por dementadores, vem à tona a verdade sobre uma antiga traição.'
    en: "Sirius Black has escaped the wizards' prison and seems bound for Hogwarts. With Dementors circling the school, the truth about an old betrayal comes out."
    es: 'Sirius Black escapó de la prisión de los magos y parece dirigirse a Hogwarts. Con la escuela rodeada de dementores, sale a la luz la verdad sobre una vieja traición.'
  releaseDate: '2004-05-31'
  releaseDateBR: '2004-06-04'
  runtimeMinutes: 141
  ageRating: '12'
  genreIds: [12, 14]
  countryCodes: [GB]
  voteCount: 23300
  popularity: 97
  budget: 130000000
  revenue: 789800000
  imdbId: tt0304141
  franchiseId: 1241
  directors:
    - {id: 11218, name: Alfonso Cuarón, gender: male}
  crew:
    - {id: 10967, name: Steve Kloves, gender: male, job: Screenplay}
    - {id: 491, name: John Williams, gender: male, job: Original Music Composer}
  cast:
    - {id: 10980, name: Daniel Radcliffe, gender: male, character: Harry Potter}
    - {id: 10989, name: Rupert Grint, gender: male, character: Ron Weasley}
    - id: 10990
      name: Emma Watson
      gender: female
      character: Hermione Granger
    - {id: 1923, name: Robbie Coltrane, gender: male, character: Rubeus Hagrid}
    - id: 5658
      name: Michael Gambon
      gender: male
      character: Albus Dumbledore
    - {id: 64, name: Gary Oldman, gender: male, character: Sirius Black}
  offers: {subscription: [1899], rent: [2, 3, 10], buy: [2, 3]}
  awards:
    - {award: oscar-score, year: 2005, outcome: nominated}
    - {award: oscar-visual-effects, year: 2005, outcome: nominated}
  sourceMaterial:
    name:
      pt: Harry Potter e o Prisioneiro de Azkaban
      en: Harry Potter and the Prisoner of Azkaban
      es: Harry Potter y el prisionero de Azkaban
    author: J. K. Rowling
  filmingLocations:
    - {pt: Escócia, en: Scotland, es: Escocia}
    - {pt: Inglaterra, en: England, es: Inglaterra}
  narrativeLocations:
    - {pt: Hogwarts, en: Hogwarts, es: Hogwarts}
  trivia:
    - pt: Alfonso Cuarón pediu ao trio principal uma redação sobre seus personagens. Rupert Grint nunca entregou a dele.
      en: Alfonso Cuarón asked the three leads for an essay on their characters. Rupert Grint never handed his in.
      es: Alfonso Cuarón pidió a los tres protagonistas un ensayo sobre sus personajes. Rupert Grint nunca entregó el suyo.
  artwork:
    light: ringedDisc
    terrain: forest
    motif: stag-head
    colors: ['#0E1B33', '#3F7499', '#E9F3F1', '#070D17']
    typeface: smallCaps

- id: 'movie:862'
  originalName: Toy Story
  originalLanguage: en
  name: {pt: 'Toy Story: Um Mundo de Aventuras', en: Toy Story, es: Toy Story}
  synopsis:
    pt: 'O caubói Woody perde o posto de brinquedo favorito para um patrulheiro espacial. Perdidos longe de casa, os rivais precisam se unir antes que o dono se mude.'
    en: 'Woody the cowboy loses his spot as the favorite to a space ranger. Lost far from home, the rivals must team up before their owner moves away.'
    es: 'El vaquero Woody pierde su puesto de juguete favorito ante un guardián espacial. Perdidos lejos de casa, los rivales deben unirse antes de que su dueño se mude.'
  releaseDate: '1995-11-22'
  runtimeMinutes: 81
  ageRating: L
  genreIds: [10751, 35, 16, 12]
  countryCodes: [US]
  voteCount: 20100
  popularity: 90
  budget: 30000000
  revenue: 394400000
  imdbId: tt0114709
  franchiseId: 10194
  directors:
    - {id: 7879, name: John Lasseter, gender: male}
  crew:
    - {id: 12891, name: Joss Whedon, gender: male, job: Screenplay}
    - {id: 7, name: Andrew Stanton, gender: male, job: Screenplay}
    - {id: 12892, name: Joel Cohen, gender: male, job: Screenplay}
    - {id: 12893, name: Alec Sokolow, gender: male, job: Screenplay}
    - {id: 7885, name: Randy Newman, gender: male, job: Original Music Composer}
  cast:
    - {id: 31, name: Tom Hanks, gender: male, character: Woody}
    - {id: 12898, name: Tim Allen, gender: male, character: Buzz Lightyear}
    - {id: 7167, name: Don Rickles, gender: male, character: Mr. Potato Head}
    - {id: 12899, name: Jim Varney, gender: male, character: Slinky Dog}
    - {id: 12900, name: Wallace Shawn, gender: male, character: Rex}
    - {id: 7907, name: John Ratzenberger, gender: male, character: Hamm}
  offers: {subscription: [337]}
  awards:
    - {award: oscar-original-screenplay, year: 1996, outcome: nominated}
    - {award: oscar-score, year: 1996, outcome: nominated}
    - {award: oscar-song, year: 1996, outcome: nominated}
  trivia:
    - pt: Foi o primeiro longa-metragem lançado a ser feito inteiramente em computação gráfica.
      en: It was the first entirely computer-animated feature film to be released.
      es: Fue el primer largometraje estrenado hecho por completo con animación por computadora.
  artwork:
    light: disc
    terrain: dunes
    motif: cowboy-boot
    colors: ['#17479E', '#55AEE8', '#FFF4C7', '#0D1730']
    typeface: condensed

- id: 'movie:863'
  originalName: Toy Story 2
  originalLanguage: en
  name: {pt: Toy Story 2, en: Toy Story 2, es: Toy Story 2}
  synopsis:
    pt: 'Roubado por um colecionador, Woody descobre que já foi astro da TV. Enquanto Buzz lidera o resgate, ele precisa escolher entre a eternidade num museu e o quarto de Andy.'
    en: "Stolen by a collector, Woody learns that he was once a TV star. While Buzz leads the rescue, he must choose between forever in a museum and Andy's room."
    es: 'Robado por un coleccionista, Woody descubre que fue estrella de televisión. Mientras Buzz dirige el rescate, debe elegir entre la eternidad en un museo y el cuarto de Andy.'
  releaseDate: '1999-10-30'
  runtimeMinutes: 92
  ageRating: L
  genreIds: [16, 35, 10751]
  countryCodes: [US]
  voteCount: 15100
  popularity: 58
  budget: 90000000
  revenue: 497400000
  imdbId: tt0120363
  franchiseId: 10194
  directors:
    - {id: 7879, name: John Lasseter, gender: male}
  crew:
    - {id: 7, name: Andrew Stanton, gender: male, job: Screenplay}
    - {id: 12906, name: Rita Hsiao, gender: female, job: Screenplay}
    - {id: 12907, name: Doug Chamberlin, gender: male, job: Screenplay}
    - {id: 12908, name: Chris Webb, gender: male, job: Screenplay}
    - {id: 7885, name: Randy Newman, gender: male, job: Original Music Composer}
  cast:
    - {id: 31, name: Tom Hanks, gender: male, character: Woody}
    - {id: 12898, name: Tim Allen, gender: male, character: Buzz Lightyear}
    - {id: 3234, name: Joan Cusack, gender: female, character: Jessie}
    - {id: 7090, name: Kelsey Grammer, gender: male, character: Prospector}
    - {id: 7167, name: Don Rickles, gender: male, character: Mr. Potato Head}
    - {id: 12899, name: Jim Varney, gender: male, character: Slinky Dog}
  offers: {subscription: [337]}
  awards:
    - {award: oscar-song, year: 2000, outcome: nominated}
  trivia:
    - pt: Quase todo o filme foi apagado por engano na Pixar e acabou salvo por uma cópia que uma diretora técnica mantinha em casa.
      en: Most of the film was accidentally deleted at Pixar and was saved by a copy that a technical director kept at home.
      es: Casi toda la película se borró por error en Pixar y se salvó gracias a una copia que una directora técnica tenía en casa.
  artwork:
    light: ringedDisc
    terrain: skyline
    motif: rocket
    colors: ['#2E1A6B', '#8A5CD6', '#F6F7CB', '#140C2A']
    typeface: condensed

- id: 'movie:10193'
  originalName: Toy Story 3
  originalLanguage: en
  name: {pt: Toy Story 3, en: Toy Story 3, es: Toy Story 3}
  synopsis:
    pt: 'Andy vai para a faculdade, e seus brinquedos acabam numa creche comandada por um urso com cheiro de morango. O paraíso logo se revela uma prisão.'
    en: 'Andy is leaving for college, and his playthings end up at a daycare run by a strawberry-scented bear. Paradise soon turns out to be a prison.'
    es: Andy se va a la universidad y sus juguetes terminan en una guardería dirigida por un oso con aroma a fresa. El paraíso pronto resulta ser una prisión.
  releaseDate: '2010-06-16'
  releaseDateBR: '2010-06-18'
  runtimeMinutes: 103
  ageRating: L
  genreIds: [16, 10751, 35]
  countryCodes: [US]
  voteCount: 15900
  popularity: 68
  budget: 200000000
  revenue: 1067300000
  imdbId: tt0435761
  franchiseId: 10194
  youtubeTrailerKey: '5LT4ihMoehQ'
  directors:
    - {id: 8, name: Lee Unkrich, gender: male}
  crew:
    - {id: 16961, name: Michael Arndt, gender: male, job: Screenplay}
    - {id: 7885, name: Randy Newman, gender: male, job: Original Music Composer}
  cast:
    - {id: 31, name: Tom Hanks, gender: male, character: Woody}
    - {id: 12898, name: Tim Allen, gender: male, character: Buzz Lightyear}
    - {id: 3234, name: Joan Cusack, gender: female, character: Jessie}
    - {id: 7167, name: Don Rickles, gender: male, character: Mr. Potato Head}
    - {id: 12900, name: Wallace Shawn, gender: male, character: Rex}
    - {id: 7907, name: John Ratzenberger, gender: male, character: Hamm}
  offers: {subscription: [337]}
  awards:
    - {award: oscar-animated, year: 2011, outcome: won}
    - {award: oscar-song, year: 2011, outcome: won}
    - {award: oscar-picture, year: 2011, outcome: nominated}
    - {award: oscar-adapted-screenplay, year: 2011, outcome: nominated}
  trivia:
    - pt: Foi a primeira animação a passar de 1 bilhão de dólares nas bilheterias.
      en: It was the first animated film to pass 1 billion dollars at the box office.
      es: Fue la primera película animada en superar los mil millones de dólares en taquilla.
  artwork:
    light: arch
    terrain: dunes
    motif: bear-face
    colors: ['#53195C', '#EC6A92', '#FFEFD0', '#220C24']
    typeface: condensed

- id: 'movie:438631'
  originalName: Dune
  originalLanguage: en
  name: {pt: Duna, en: Dune, es: Duna}
  synopsis:
    pt: O herdeiro da Casa Atreides se muda com a família para o planeta desértico que produz a substância mais valiosa do universo e cai numa armadilha que desperta o seu destino.
    en: 'The heir of House Atreides moves with his family to the desert planet that yields the most valuable substance in the universe, and into a trap that wakes his destiny.'
    es: El heredero de la Casa Atreides se muda con su familia al planeta desértico que produce la sustancia más valiosa del universo y cae en una trampa que despierta su destino.
  releaseDate: '2021-09-15'
  releaseDateBR: '2021-10-21'
  runtimeMinutes: 155
  ageRating: '14'
  genreIds: [878, 12]
  countryCodes: [US]
  voteCount: 15100
  popularity: 128
  budget: 165000000
  revenue: 410700000
  imdbId: tt1160419
  franchiseId: 726871
  youtubeTrailerKey: vETzL4y5n-g
  directors:
    - {id: 137427, name: Denis Villeneuve, gender: male}
  crew:
    - {id: 27, name: Eric Roth, gender: male, job: Screenplay}
    - {id: 137427, name: Denis Villeneuve, gender: male, job: Screenplay}
    - {id: 564940, name: Jon Spaihts, gender: male, job: Screenplay}
    - {id: 947, name: Hans Zimmer, gender: male, job: Original Music Composer}
  cast:
    - id: 1190668
      name: Timothée Chalamet
      gender: male
      character: Paul Atreides
    - id: 933238
      name: Rebecca Ferguson
      gender: female
      character: Lady Jessica Atreides
    - id: 25072
      name: Oscar Isaac
      gender: male
      character: Duke Leto Atreides
    - {id: 117642, name: Jason Momoa, gender: male, character: Duncan Idaho}
    - id: 1640
      name: Stellan Skarsgård
      gender: male
      character: Baron Vladimir Harkonnen
    - id: 196179
      name: Stephen McKinley Henderson
      gender: male
      character: Thufir Hawat
  offers: {subscription: [1899], rent: [2, 3, 10], buy: [2, 3]}
  awards:
    - {award: oscar-cinematography, year: 2022, outcome: won}
    - {award: oscar-editing, year: 2022, outcome: won}
    - {award: oscar-score, year: 2022, outcome: won}
    - {award: oscar-sound, year: 2022, outcome: won}
    - {award: oscar-visual-effects, year: 2022, outcome: won}
    - {award: oscar-production-design, year: 2022, outcome: won}
    - {award: oscar-picture, year: 2022, outcome: nominated}
    - {award: oscar-adapted-screenplay, year: 2022, outcome: nominated}
    - {award: oscar-costume-design, year: 2022, outcome: nominated}
  sourceMaterial:
    name: {pt: Duna, en: Dune, es: Dune}
    author: Frank Herbert
  filmingLocations:
    - {pt: Jordânia, en: Jordan, es: Jordania}
    - {pt: Abu Dhabi, en: Abu Dhabi, es: Abu Dabi}
    - {pt: Budapeste, en: Budapest, es: Budapest}
    - {pt: Noruega, en: Norway, es: Noruega}
  narrativeLocations:
    - {pt: Arrakis, en: Arrakis, es: Arrakis}
    - {pt: Caladan, en: Caladan, es: Caladan}
  trivia:
    - pt: 'Fã do livro, Hans Zimmer abriu mão de Tenet, de Christopher Nolan, para compor esta trilha.'
      en: "A fan of the novel, Hans Zimmer passed on Christopher Nolan's Tenet to write this score."
      es: 'Fanático de la novela, Hans Zimmer dejó pasar Tenet, de Christopher Nolan, para componer esta música.'
  artwork:
    light: disc
    terrain: dunes
    motif: sand-snake
    colors: ['#4A1C0A', '#D9772E', '#FFE5B0', '#1C0C06']
    typeface: wide

- id: 'movie:693134'
  originalName: 'Dune: Part Two'
  originalLanguage: en
  name: {pt: 'Duna: Parte Dois', en: 'Dune: Part Two', es: 'Duna: Parte dos'}
  synopsis:
    pt: 'Acolhido pelos fremen, Paul Atreides aprende a viver no deserto e se divide entre o amor por Chani e o papel de messias numa guerra santa que ele mesmo prevê.'
    en: 'Taken in by the Fremen, Paul Atreides learns the ways of the desert and is torn between his love for Chani and becoming the messiah of a holy war that he foresees.'
    es: 'Acogido por los fremen, Paul Atreides aprende a vivir en el desierto y se debate entre su amor por Chani y ser el mesías de una guerra santa que él mismo presagia.'
  releaseDate: '2024-02-27'
  releaseDateBR: '2024-02-29'
  runtimeMinutes: 167
  ageRating: '14'
  genreIds: [878, 12]
  countryCodes: [US]
  voteCount: 8100
  popularity: 172
  budget: 190000000
  revenue: 714800000
  imdbId: tt15239678
  franchiseId: 726871
  youtubeTrailerKey: '4upWeOF30zI'
  directors:
    - {id: 137427, name: Denis Villeneuve, gender: male}
  crew:
    - {id: 137427, name: Denis Villeneuve, gender: male, job: Screenplay}
    - {id: 564940, name: Jon Spaihts, gender: male, job: Screenplay}
    - {id: 947, name: Hans Zimmer, gender: male, job: Original Music Composer}
  cast:
    - id: 1190668
      name: Timothée Chalamet
      gender: male
      character: Paul Atreides
    - {id: 505710, name: Zendaya, gender: female, character: Chani}
    - {id: 933238, name: Rebecca Ferguson, gender: female, character: Jessica}
    - {id: 3810, name: Javier Bardem, gender: male, character: Stilgar}
    - {id: 16851, name: Josh Brolin, gender: male, character: Gurney Halleck}
    - {id: 86654, name: Austin Butler, gender: male, character: Feyd-Rautha}
  offers: {subscription: [1899], rent: [2, 3, 10], buy: [2, 3]}
  awards:
    - {award: oscar-sound, year: 2025, outcome: won}
    - {award: oscar-visual-effects, year: 2025, outcome: won}
    - {award: oscar-picture, year: 2025, outcome: nominated}
    - {award: oscar-cinematography, year: 2025, outcome: nominated}
    - {award: oscar-production-design, year: 2025, outcome: nominated}
  sourceMaterial:
    name: {pt: Duna, en: Dune, es: Dune}
    author: Frank Herbert
  filmingLocations:
    - {pt: Jordânia, en: Jordan, es: Jordania}
    - {pt: Abu Dhabi, en: Abu Dhabi, es: Abu Dabi}
    - {pt: Budapeste, en: Budapest, es: Budapest}
  narrativeLocations:
    - {pt: Arrakis, en: Arrakis, es: Arrakis}
    - {pt: Giedi Prime, en: Giedi Prime, es: Giedi Prime}
  trivia:
    - pt: 'A luta na arena dos Harkonnen foi filmada em infravermelho, o que dá à pele dos atores um ar fantasmagórico.'
      en: "The Harkonnen arena fight was shot in infrared, which gives the actors' skin its ghostly look."
      es: 'La pelea en la arena Harkonnen se filmó en infrarrojo, lo que da a la piel de los actores un aspecto fantasmal.'
  artwork:
    light: ringedDisc
    terrain: dunes
    motif: worm-mouth
    colors: ['#3D0D12', '#DB4A24', '#FFDDA6', '#190707']
    typeface: wide

- id: 'movie:272'
  originalName: Batman Begins
  originalLanguage: en
  name: {pt: Batman Begins, en: Batman Begins, es: Batman inicia}
  synopsis:
    pt: 'Marcado pelo assassinato dos pais, Bruce Wayne treina com uma ordem secreta nas montanhas e volta a Gotham decidido a fazer do próprio medo uma arma contra o crime.'
    en: "Scarred by his parents' murder, Bruce Wayne trains with a secret order in the mountains and returns to Gotham to turn his own fear into a weapon against crime."
    es: 'Marcado por el asesinato de sus padres, Bruce Wayne entrena con una orden secreta en las montañas y vuelve a Ciudad Gótica para hacer de su miedo un arma contra el crimen.'
  releaseDate: '2005-06-10'
  releaseDateBR: '2005-06-17'
  runtimeMinutes: 140
  ageRating: '10'
  genreIds: [18, 80, 28]
  countryCodes: [US]
  voteCount: 22700
  popularity: 62
  budget: 150000000
  revenue: 374200000
  imdbId: tt0372784
  franchiseId: 263
  directors:
    - {id: 525, name: Christopher Nolan, gender: male}
  crew:
    - {id: 3893, name: David S. Goyer, gender: male, job: Screenplay}
    - {id: 525, name: Christopher Nolan, gender: male, job: Screenplay}
    - id: 1213
      name: James Newton Howard
      gender: male
      job: Original Music Composer
    - {id: 947, name: Hans Zimmer, gender: male, job: Original Music Composer}
  cast:
    - {id: 3894, name: Christian Bale, gender: male, character: Bruce Wayne}
    - {id: 3895, name: Michael Caine, gender: male, character: Alfred}
    - {id: 3896, name: Liam Neeson, gender: male, character: Ducard}
    - {id: 3897, name: Katie Holmes, gender: female, character: Rachel Dawes}
    - {id: 64, name: Gary Oldman, gender: male, character: Jim Gordon}
    - id: 2037
      name: Cillian Murphy
      gender: male
      character: Dr. Jonathan Crane
  offers: {subscription: [1899], rent: [2, 3, 10], buy: [2, 3]}
  awards:
    - {award: oscar-cinematography, year: 2006, outcome: nominated}
  filmingLocations:
    - {pt: Chicago, en: Chicago, es: Chicago}
    - {pt: Islândia, en: Iceland, es: Islandia}
    - {pt: Londres, en: London, es: Londres}
  narrativeLocations:
    - {pt: Gotham City, en: Gotham City, es: Ciudad Gótica}
  artwork:
    light: disc
    terrain: peaks
    motif: bat
    colors: ['#2E1908', '#B9741F', '#FCE3AE', '#130B05']
    typeface: condensed

- id: 'movie:155'
  originalName: The Dark Knight
  originalLanguage: en
  name:
    pt: 'Batman: O Cavaleiro das Trevas'
    en: The Dark Knight
    es: 'Batman: El caballero de la noche'
  synopsis:
    pt: 'Um vigilante, um policial e um promotor estão perto de derrubar a máfia de Gotham quando surge o Coringa, disposto a provar que qualquer um pode ser corrompido.'
    en: "A vigilante, a cop and a district attorney are close to breaking Gotham's mob when the Joker appears, out to prove that anyone can be corrupted."
    es: 'Un justiciero, un policía y un fiscal están por derrotar a la mafia de Ciudad Gótica cuando aparece el Guasón, decidido a probar que cualquiera puede corromperse.'
  releaseDate: '2008-07-16'
  releaseDateBR: '2008-07-18'
  runtimeMinutes: 152
  ageRating: '12'
  genreIds: [28, 80, 53]
  countryCodes: [US]
  voteCount: 36000
  popularity: 112
  budget: 185000000
  revenue: 1004600000
  imdbId: tt0468569
  franchiseId: 263
  youtubeTrailerKey: '9HPaJQAIx6w'
  directors:
    - {id: 525, name: Christopher Nolan, gender: male}
  crew:
    - {id: 525, name: Christopher Nolan, gender: male, job: Screenplay}
    - {id: 527, name: Jonathan Nolan, gender: male, job: Screenplay}
    - id: 1213
      name: James Newton Howard
      gender: male
      job: Original Music Composer
    - {id: 947, name: Hans Zimmer, gender: male, job: Original Music Composer}
  cast:
    - {id: 3894, name: Christian Bale, gender: male, character: Bruce Wayne}
    - {id: 1810, name: Heath Ledger, gender: male, character: Joker}
    - {id: 6383, name: Aaron Eckhart, gender: male, character: Harvey Dent}
    - {id: 3895, name: Michael Caine, gender: male, character: Alfred}
    - {id: 1579, name: Maggie Gyllenhaal, gender: female, character: Rachel}
    - {id: 64, name: Gary Oldman, gender: male, character: Gordon}
  offers: {subscription: [1899], rent: [2, 3, 10], buy: [2, 3]}
  awards:
    - {award: oscar-supporting-actor, year: 2009, outcome: won}
    - {award: oscar-cinematography, year: 2009, outcome: nominated}
    - {award: oscar-editing, year: 2009, outcome: nominated}
    - {award: oscar-visual-effects, year: 2009, outcome: nominated}
    - {award: oscar-production-design, year: 2009, outcome: nominated}
    - {award: oscar-sound, year: 2009, outcome: nominated}
  filmingLocations:
    - {pt: Chicago, en: Chicago, es: Chicago}
    - {pt: Londres, en: London, es: Londres}
    - {pt: Hong Kong, en: Hong Kong, es: Hong Kong}
  narrativeLocations:
    - {pt: Gotham City, en: Gotham City, es: Ciudad Gótica}
    - {pt: Hong Kong, en: Hong Kong, es: Hong Kong}
  trivia:
    - pt: A carreta que capota de ponta-cabeça foi virada de verdade numa rua do centro de Chicago.
      en: The semi-truck that flips end over end was really flipped on a street in downtown Chicago.
      es: El camión que da una vuelta de campana fue volcado de verdad en una calle del centro de Chicago.
  artwork:
    light: beam
    terrain: skyline
    motif: card-joker
    colors: ['#081A38', '#2569A8', '#E4F0F5', '#050B16']
    typeface: condensed

- id: 'movie:49026'
  originalName: The Dark Knight Rises
  originalLanguage: en
  name:
    pt: 'Batman: O Cavaleiro das Trevas Ressurge'
    en: The Dark Knight Rises
    es: 'Batman: El caballero de la noche asciende'
  synopsis:
    pt: 'Após oito anos recluso, Bruce Wayne veste a máscara outra vez para enfrentar Bane, um mercenário que isola Gotham e faz da cidade inteira sua refém.'
    en: 'After eight years in seclusion, Bruce Wayne puts the mask back on to face Bane, a mercenary who cuts Gotham off and holds the whole city hostage.'
    es: 'Tras ocho años recluido, Bruce Wayne vuelve a ponerse la máscara para enfrentar a Bane, un mercenario que aísla Ciudad Gótica y la toma entera como rehén.'
  releaseDate: '2012-07-17'
  releaseDateBR: '2012-07-27'
  runtimeMinutes: 165
  ageRating: '12'
  genreIds: [28, 80, 18, 53]
  countryCodes: [GB, US]
  voteCount: 24500
  popularity: 70
  budget: 250000000
  revenue: 1081000000
  imdbId: tt1345836
  franchiseId: 263
  youtubeTrailerKey: OCj8V2X00qs
  directors:
    - {id: 525, name: Christopher Nolan, gender: male}
  crew:
    - {id: 527, name: Jonathan Nolan, gender: male, job: Screenplay}
    - {id: 525, name: Christopher Nolan, gender: male, job: Screenplay}
    - {id: 947, name: Hans Zimmer, gender: male, job: Original Music Composer}
  cast:
    - {id: 3894, name: Christian Bale, gender: male, character: Bruce Wayne}
    - {id: 64, name: Gary Oldman, gender: male, character: Jim Gordon}
    - {id: 2524, name: Tom Hardy, gender: male, character: Bane}
    - id: 24045
      name: Joseph Gordon-Levitt
      gender: male
      character: John Blake
    - {id: 1813, name: Anne Hathaway, gender: female, character: Selina Kyle}
    - id: 8293
      name: Marion Cotillard
      gender: female
      character: Miranda Tate
  offers: {rent: [2, 3, 10], buy: [2, 3]}
  filmingLocations:
    - {pt: Pittsburgh, en: Pittsburgh, es: Pittsburgh}
    - {pt: Nova York, en: New York City, es: Nueva York}
    - {pt: Londres, en: London, es: Londres}
  narrativeLocations:
    - {pt: Gotham City, en: Gotham City, es: Ciudad Gótica}
  artwork:
    light: ringedDisc
    terrain: skyline
    motif: bat-mask
    colors: ['#1C1D29', '#A3543A', '#F8E4CC', '#0C0B10']
    typeface: condensed

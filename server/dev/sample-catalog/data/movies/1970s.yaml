- id: 'movie:578'
  originalName: Jaws
  originalLanguage: en
  name: {pt: Tubarão, en: Jaws, es: Tiburón}
  synopsis:
    pt: 'Ataques no mar espalham pânico num balneário em plena temporada. O chefe de polícia, um oceanógrafo e um velho pescador saem de barco atrás do predador.'
    en: 'Attacks at sea spread panic through a resort town at the height of summer. The police chief, an oceanographer and an old fisherman sail out after the predator.'
    es: 'Unos ataques en el mar siembran el pánico en un balneario en plena temporada. El jefe de policía, un oceanógrafo y un viejo pescador zarpan tras el depredador.'
  releaseDate: '1975-06-20'
  runtimeMinutes: 124
  ageRating: '14'
  genreIds: [27, 53, 12]
  countryCodes: [US]
  voteCount: 12100
  popularity: 33.3
  budget: 7000000
  revenue: 470653000
  imdbId: tt0073195
  youtubeTrailerKey: sSdznFvDJHg
  directors:
    - {id: 488, name: Steven Spielberg, gender: male}
  crew:
    - {id: 8555, name: Carl Gottlieb, gender: male, job: Screenplay}
    - {id: 8554, name: Peter Benchley, gender: male, job: Screenplay}
    - {id: 491, name: John Williams, gender: male, job: Original Music Composer}
  cast:
    - {id: 6355, name: Roy Scheider, gender: male, character: Martin Brody}
    - {id: 8606, name: Robert Shaw, gender: male, character: Quint}
    - {id: 3037, name: Richard Dreyfuss, gender: male, character: Matt Hooper}
    - {id: 8607, name: Lorraine Gary, gender: female, character: Ellen Brody}
    - id: 8608
      name: Murray Hamilton
      gender: male
      character: Mayor Larry Vaughn
    - {id: 8555, name: Carl Gottlieb, gender: male, character: Meadows}
  offers: {subscription: [119, 2100, 2156], rent: [3, 10], buy: [3, 10]}
  awards:
    - {award: oscar-editing, year: 1976, outcome: won}
    - {award: oscar-score, year: 1976, outcome: won}
    - {award: oscar-sound, year: 1976, outcome: won}
    - {award: oscar-picture, year: 1976, outcome: nominated}
  sourceMaterial:
    name: {pt: Tubarão, en: Jaws, es: Tiburón}
    author: Peter Benchley
  filmingLocations:
    - {pt: Martha's Vineyard, en: Martha's Vineyard, es: Martha's Vineyard}
  trivia:
    - pt: 'O animal mecânico, que vivia quebrando, foi apelidado de Bruce por causa do advogado de Spielberg.'
      en: "The mechanical creature, which kept breaking down, was nicknamed Bruce after Spielberg's lawyer."
      es: 'El animal mecánico, que se averiaba sin parar, fue apodado Bruce por el abogado de Spielberg.'
  artwork:
    light: disc
    terrain: sea
    motif: shark-fin
    colors: ['#0A2C47', '#2A93B0', '#FFEBDC', '#06141F']
    typeface: condensed

- id: 'movie:103'
  originalName: Taxi Driver
  originalLanguage: en
  name: {pt: Taxi Driver, en: Taxi Driver, es: Taxi Driver}
  synopsis:
    pt: Um veterano insone passa as madrugadas ao volante em Nova York. A solidão e o nojo pelo que vê nas ruas o convencem de que cabe a ele limpar a cidade.
    en: A sleepless veteran spends his nights behind the wheel in New York. Loneliness and disgust at the streets convince him that cleaning up the city falls to him.
    es: Un veterano insomne pasa las noches al volante en Nueva York. La soledad y el asco por lo que ve en las calles lo convencen de que le toca limpiar la ciudad.
  releaseDate: '1976-02-09'
  runtimeMinutes: 114
  ageRating: '14'
  genreIds: [80, 18]
  countryCodes: [US]
  voteCount: 14100
  popularity: 37.2
  budget: 1900000
  revenue: 28579636
  imdbId: tt0075314
  youtubeTrailerKey: PQhQWubUnws
  directors:
    - {id: 1032, name: Martin Scorsese, gender: male}
  crew:
    - {id: 1035, name: Paul Schrader, gender: male, job: Screenplay}
    - id: 1045
      name: Bernard Herrmann
      gender: male
      job: Original Music Composer
  cast:
    - {id: 380, name: Robert De Niro, gender: male, character: Travis Bickle}
    - {id: 1038, name: Jodie Foster, gender: female, character: Iris}
    - {id: 1036, name: Cybill Shepherd, gender: female, character: Betsy}
    - {id: 1037, name: Harvey Keitel, gender: male, character: Sport}
    - {id: 1039, name: Peter Boyle, gender: male, character: Wizard}
    - id: 1040
      name: Leonard Harris
      gender: male
      character: Charles Palantine
  offers: {subscription: [1899], rent: [3, 10], buy: [3, 10]}
  awards:
    - {award: palme-dor, year: 1976, outcome: won}
    - {award: oscar-picture, year: 1977, outcome: nominated}
    - {award: oscar-actor, year: 1977, outcome: nominated}
    - {award: oscar-supporting-actress, year: 1977, outcome: nominated}
    - {award: oscar-score, year: 1977, outcome: nominated}
  filmingLocations:
    - {pt: Nova York, en: New York City, es: Nueva York}
  narrativeLocations:
    - {pt: Nova York, en: New York City, es: Nueva York}
  trivia:
    - pt: "Robert De Niro improvisou a fala “You talkin' to me?” diante do espelho."
      en: "Robert De Niro improvised “You talkin' to me?” in front of the mirror."
      es: "Robert De Niro improvisó la frase “You talkin' to me?” frente al espejo."
  artwork:
    light: beam
    terrain: skyline
    motif: city-car
    colors: ['#2B1A0C', '#D9A21B', '#FFF3C4', '#120C06']
    typeface: condensed

- id: 'movie:1366'
  originalName: Rocky
  originalLanguage: en
  name: {pt: 'Rocky: Um Lutador', en: Rocky, es: Rocky}
  synopsis:
    pt: 'Um boxeador de bairro da Filadélfia ganha a chance improvável de enfrentar o campeão mundial. Mais do que vencer, ele quer provar que aguenta até o último assalto.'
    en: 'A small-time Philadelphia boxer gets an unlikely shot at the world champion. More than winning, he wants to prove he can last to the final bell.'
    es: 'Un boxeador de barrio de Filadelfia recibe la improbable oportunidad de enfrentar al campeón mundial. Más que ganar, quiere demostrar que aguanta hasta el último asalto.'
  releaseDate: '1976-11-20'
  runtimeMinutes: 120
  ageRating: '12'
  genreIds: [18]
  countryCodes: [US]
  voteCount: 9200
  popularity: 27.7
  budget: 1000000
  revenue: 225253184
  imdbId: tt0075148
  youtubeTrailerKey: dmd9tEt9F30
  directors:
    - {id: 16513, name: John G. Avildsen, gender: male}
  crew:
    - {id: 16483, name: Sylvester Stallone, gender: male, job: Screenplay}
    - {id: 10494, name: Bill Conti, gender: male, job: Original Music Composer}
  cast:
    - id: 16483
      name: Sylvester Stallone
      gender: male
      character: Rocky Balboa
    - {id: 3094, name: Talia Shire, gender: female, character: Adrian Pennino}
    - {id: 4521, name: Burt Young, gender: male, character: Paulie Pennino}
    - {id: 1101, name: Carl Weathers, gender: male, character: Apollo Creed}
    - id: 16523
      name: Burgess Meredith
      gender: male
      character: Mickey Goldmill
    - id: 16524
      name: Thayer David
      gender: male
      character: George 'Miles' Jergens
  offers: {subscription: [119, 2100], rent: [2, 10], buy: [2, 10]}
  awards:
    - {award: oscar-picture, year: 1977, outcome: won}
    - {award: oscar-director, year: 1977, outcome: won}
    - {award: oscar-editing, year: 1977, outcome: won}
    - {award: oscar-actor, year: 1977, outcome: nominated}
    - {award: oscar-actress, year: 1977, outcome: nominated}
    - {award: oscar-supporting-actor, year: 1977, outcome: nominated}
    - {award: oscar-original-screenplay, year: 1977, outcome: nominated}
    - {award: oscar-song, year: 1977, outcome: nominated}
    - {award: oscar-sound, year: 1977, outcome: nominated}
  filmingLocations:
    - {pt: Filadélfia, en: Philadelphia, es: Filadelfia}
    - {pt: Los Angeles, en: Los Angeles, es: Los Ángeles}
  narrativeLocations:
    - {pt: Filadélfia, en: Philadelphia, es: Filadelfia}
  artwork:
    light: ringedDisc
    terrain: skyline
    motif: boxing-glove
    colors: ['#1C2350', '#D1503F', '#FFE7C9', '#0E0C1A']
    typeface: condensed

- id: 'movie:621'
  originalName: Grease
  originalLanguage: en
  name: {pt: 'Grease: Nos Tempos da Brilhantina', en: Grease, es: Vaselina}
  synopsis:
    pt: 'Nos anos 1950, um namoro de verão parece acabado até que a australiana certinha aparece no colégio do rapaz, onde ele tem uma fama de durão a zelar.'
    en: "In the 1950s, a summer romance seems over until the wholesome Australian girl turns up at the boy's high school, where he has a tough reputation to keep."
    es: 'En los años cincuenta, un amor de verano parece terminado hasta que la dulce australiana llega a la escuela del chico, donde él tiene una fama de rudo que cuidar.'
  releaseDate: '1978-06-16'
  runtimeMinutes: 110
  ageRating: '12'
  genreIds: [10749, 35]
  countryCodes: [US]
  voteCount: 8000
  popularity: 25.3
  budget: 6000000
  revenue: 396271103
  imdbId: tt0077631
  youtubeTrailerKey: THd96gHV7Tg
  directors:
    - {id: 8876, name: Randal Kleiser, gender: male}
  crew:
    - {id: 8877, name: Bronté Woodard, gender: male, job: Screenplay}
  cast:
    - id: 8892
      name: Olivia Newton-John
      gender: female
      character: Sandy Olsson
    - {id: 8891, name: John Travolta, gender: male, character: Danny Zuko}
    - id: 8893
      name: Stockard Channing
      gender: female
      character: Betty Rizzo
    - {id: 8894, name: Jeff Conaway, gender: male, character: Kenickie Murdoch}
    - {id: 8896, name: Barry Pearl, gender: male, character: Doody}
    - {id: 8897, name: Michael Tucci, gender: male, character: Sonny}
  offers: {subscription: [531], rent: [2, 10], buy: [2, 10]}
  awards:
    - {award: oscar-song, year: 1979, outcome: nominated}
  artwork:
    light: ringedDisc
    terrain: skyline
    motif: comb
    colors: ['#4A1550', '#F0619B', '#FFF0DA', '#1B0A20']
    typeface: wide

- id: 'movie:28'
  originalName: Apocalypse Now
  originalLanguage: en
  name: {pt: Apocalypse Now, en: Apocalypse Now, es: Apocalipsis ahora}
  synopsis:
    pt: 'Na Guerra do Vietnã, um capitão sobe um rio selva adentro com a ordem secreta de matar um coronel renegado, que passou a ser venerado como um deus.'
    en: 'During the Vietnam War, a captain heads upriver into the jungle with secret orders to kill a renegade colonel now worshipped as a god.'
    es: 'En la guerra de Vietnam, un capitán remonta un río selva adentro con la orden secreta de matar a un coronel renegado al que veneran como a un dios.'
  releaseDate: '1979-05-19'
  runtimeMinutes: 147
  ageRating: '16'
  genreIds: [18, 10752]
  countryCodes: [US]
  voteCount: 9700
  popularity: 28.6
  budget: 31500000
  revenue: 150000000
  imdbId: tt0078788
  youtubeTrailerKey: '9l-ViOOFH-s'
  directors:
    - {id: 1776, name: Francis Ford Coppola, gender: male}
  crew:
    - {id: 8328, name: John Milius, gender: male, job: Screenplay}
    - {id: 1776, name: Francis Ford Coppola, gender: male, job: Screenplay}
    - id: 2872
      name: Carmine Coppola
      gender: male
      job: Original Music Composer
    - id: 1776
      name: Francis Ford Coppola
      gender: male
      job: Original Music Composer
  cast:
    - id: 8349
      name: Martin Sheen
      gender: male
      character: Captain Benjamin Willard
    - id: 3084
      name: Marlon Brando
      gender: male
      character: Colonel Walter Kurtz
    - id: 8351
      name: Frederic Forrest
      gender: male
      character: Jay 'Chef' Hicks
    - {id: 8354, name: Albert Hall, gender: male, character: Chief Phillips}
    - id: 2975
      name: Laurence Fishburne
      gender: male
      character: Tyrone 'Clean' Miller
    - id: 3087
      name: Robert Duvall
      gender: male
      character: Lieutenant Colonel Bill Kilgore
  offers: {rent: [2, 3, 10], buy: [2, 3, 10]}
  awards:
    - {award: palme-dor, year: 1979, outcome: won}
    - {award: oscar-cinematography, year: 1980, outcome: won}
    - {award: oscar-sound, year: 1980, outcome: won}
    - {award: oscar-picture, year: 1980, outcome: nominated}
    - {award: oscar-director, year: 1980, outcome: nominated}
    - {award: oscar-supporting-actor, year: 1980, outcome: nominated}
    - {award: oscar-adapted-screenplay, year: 1980, outcome: nominated}
    - {award: oscar-editing, year: 1980, outcome: nominated}
    - {award: oscar-production-design, year: 1980, outcome: nominated}
  sourceMaterial:
    name:
      pt: Coração das Trevas
      en: Heart of Darkness
      es: El corazón de las tinieblas
    author: Joseph Conrad
  filmingLocations:
    - {pt: Filipinas, en: Philippines, es: Filipinas}
  narrativeLocations:
    - {pt: Vietnã, en: Vietnam, es: Vietnam}
    - {pt: Camboja, en: Cambodia, es: Camboya}
  artwork:
    light: disc
    terrain: forest
    motif: helicopter
    colors: ['#4B0F0C', '#E8641B', '#FFDF9E', '#170705']
    typeface: condensed

- id: 'movie:348'
  originalName: Alien
  originalLanguage: en
  name:
    pt: 'Alien: O Oitavo Passageiro'
    en: Alien
    es: 'Alien: El octavo pasajero'
  synopsis:
    pt: A tripulação de um cargueiro espacial investiga um sinal vindo de um mundo deserto e volta para bordo com uma criatura que cresce depressa e caça no escuro.
    en: The crew of a space freighter investigates a signal from a barren world and returns with a creature that grows fast and hunts in the dark.
    es: La tripulación de un carguero espacial investiga una señal de un mundo desierto y vuelve a bordo con una criatura que crece rápido y caza en la oscuridad.
  releaseDate: '1979-05-25'
  runtimeMinutes: 117
  ageRating: '14'
  genreIds: [27, 878]
  countryCodes: [US, GB]
  voteCount: 17300
  popularity: 43.3
  budget: 11000000
  revenue: 104931801
  imdbId: tt0078748
  youtubeTrailerKey: sVwH0hIvV5k
  directors:
    - {id: 578, name: Ridley Scott, gender: male}
  crew:
    - {id: 5045, name: Dan O'Bannon, gender: male, job: Screenplay}
    - id: 1760
      name: Jerry Goldsmith
      gender: male
      job: Original Music Composer
  cast:
    - {id: 4139, name: Tom Skerritt, gender: male, character: Dallas}
    - id: 10205
      name: Sigourney Weaver
      gender: female
      character: Ellen Ripley
    - {id: 5047, name: Veronica Cartwright, gender: female, character: Lambert}
    - {id: 5048, name: Harry Dean Stanton, gender: male, character: Brett}
    - {id: 5049, name: John Hurt, gender: male, character: Kane}
    - {id: 65, name: Ian Holm, gender: male, character: Ash}
  offers: {subscription: [337], rent: [3, 10], buy: [3, 10]}
  awards:
    - {award: oscar-visual-effects, year: 1980, outcome: won}
    - {award: oscar-production-design, year: 1980, outcome: nominated}
  filmingLocations:
    - {pt: Inglaterra, en: England, es: Inglaterra}
  trivia:
    - pt: A criatura foi desenhada pelo artista suíço H. R. Giger.
      en: The creature was designed by the Swiss artist H. R. Giger.
      es: La criatura fue diseñada por el artista suizo H. R. Giger.
  artwork:
    light: beam
    terrain: peaks
    motif: alien-egg
    colors: ['#06150F', '#3E8A3A', '#E9F8C8', '#040A07']
    typeface: wide

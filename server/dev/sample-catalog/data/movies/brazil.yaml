- id: 'movie:59990'
  originalName: O Pagador de Promessas
  originalLanguage: pt
  name:
    pt: O Pagador de Promessas
    en: The Given Word
    es: El pagador de promesas
  synopsis:
    pt: 'Para agradecer a cura de seu burro, um lavrador carrega uma cruz até Salvador. O padre, ao saber que o voto foi feito num terreiro de candomblé, fecha as portas da igreja.'
    en: "To give thanks for his donkey's recovery, a farmer carries a cross to Salvador. On learning that the vow was made at a Candomblé temple, the priest shuts the church doors."
    es: 'Para agradecer la cura de su burro, un campesino carga una cruz hasta Salvador. Al saber que el voto se hizo en un templo de candomblé, el cura le cierra la iglesia.'
  releaseDate: '1962-04-17'
  runtimeMinutes: 92
  ageRating: L
  genreIds: [18]
  countryCodes: [BR]
  voteCount: 120
  popularity: 20
  imdbId: tt0056322
  youtubeTrailerKey: CgVKYRyAnIU
  directors:
    - {name: Anselmo Duarte, gender: male}
  crew:
    - {name: Anselmo Duarte, gender: male, job: Screenplay}
    - {name: Gabriel Migliori, gender: male, job: Original Music Composer}
  cast:
    - {name: Leonardo Villar, gender: male, character: Zé do Burro}
    - {name: Glória Menezes, gender: female, character: Rosa}
    - {name: Dionísio Azevedo, gender: male, character: Padre Olavo}
    - {name: Geraldo del Rey, gender: male, character: Bonitão}
    - {name: Norma Bengell, gender: female, character: Marli}
  offers: {subscription: [307]}
  awards:
    - {award: palme-dor, year: 1962, outcome: won}
    - {award: oscar-international, year: 1963, outcome: nominated}
  sourceMaterial:
    name:
      pt: O Pagador de Promessas
      en: Payment as Pledged
      es: El pagador de promesas
    author: Dias Gomes
  filmingLocations:
    - {pt: Salvador, en: Salvador, es: Salvador}
  narrativeLocations:
    - {pt: Salvador, en: Salvador, es: Salvador}
  trivia:
    - pt: Foi o primeiro representante do Brasil indicado ao Oscar de filme estrangeiro.
      en: It was Brazil's first nominee for the foreign-language film Oscar.
      es: Fue la primera representante de Brasil nominada al Óscar a película extranjera.
  artwork:
    light: arch
    terrain: skyline
    motif: crucifix
    colors: ['#33200F', '#C08A3E', '#FFF1CF', '#170F08']
    typeface: smallCaps

- id: 'movie:67612'
  originalName: Deus e o Diabo na Terra do Sol
  originalLanguage: pt
  name:
    pt: Deus e o Diabo na Terra do Sol
    en: 'Black God, White Devil'
    es: Dios y el diablo en la tierra del sol
  synopsis:
    pt: 'Depois de matar o coronel que o explorava, o vaqueiro Manuel foge com a mulher pelo sertão. Segue um beato, depois um cangaceiro, sempre com um matador no encalço.'
    en: 'After killing the rancher who cheated him, the cowhand Manuel flees across the backlands with his wife. He follows a holy man, then a bandit, with a hired gun close behind.'
    es: 'Tras matar al hacendado que lo explotaba, el vaquero Manuel huye con su mujer por el sertón. Sigue a un beato y luego a un bandolero, siempre con un sicario detrás.'
  releaseDate: '1964-03-13'
  runtimeMinutes: 120
  ageRating: '14'
  genreIds: [12, 37, 18]
  countryCodes: [BR]
  voteCount: 170
  popularity: 22
  imdbId: tt0058006
  youtubeTrailerKey: W4IAEu7yiwo
  directors:
    - {name: Glauber Rocha, gender: male}
  crew:
    - {name: Glauber Rocha, gender: male, job: Screenplay}
    - {name: Sérgio Ricardo, gender: male, job: Original Music Composer}
  cast:
    - {name: Geraldo del Rey, gender: male, character: Manuel}
    - {name: Yoná Magalhães, gender: female, character: Rosa}
    - {name: Othon Bastos, gender: male, character: Corisco}
    - {name: Sonia dos Humildes, gender: female, character: Dadá}
    - {name: Maurício do Valle, gender: male, character: Antônio das Mortes}
    - {name: Lídio Silva, gender: male, character: Sebastião}
  offers: {subscription: [307, 11]}
  awards:
    - {award: palme-dor, year: 1964, outcome: nominated}
  filmingLocations:
    - {pt: Bahia, en: Bahia, es: Bahía}
  narrativeLocations:
    - {pt: Bahia, en: Bahia, es: Bahía}
  trivia:
    - pt: Glauber Rocha tinha 25 anos quando este marco do Cinema Novo competiu em Cannes.
      en: Glauber Rocha was 25 when this landmark of Cinema Novo competed at Cannes.
      es: Glauber Rocha tenía 25 años cuando este hito del Cinema Novo compitió en Cannes.
  artwork:
    light: ringedDisc
    terrain: dunes
    motif: plain-dagger
    colors: ['#5A0F0C', '#E2501E', '#FFE58F', '#1C0706']
    typeface: condensed

- id: 'movie:42234'
  originalName: Dona Flor e Seus Dois Maridos
  originalLanguage: pt
  name:
    pt: Dona Flor e Seus Dois Maridos
    en: Dona Flor and Her Two Husbands
    es: Doña Flor y sus dos maridos
  synopsis:
    pt: 'Viúva de um malandro irresistível, uma professora de culinária se casa com um farmacêutico metódico. A saudade é tanta que o falecido volta, nu e visível só para ela.'
    en: 'Widowed by an irresistible rogue, a cooking teacher marries a methodical pharmacist. She misses the dead man so much that he returns, naked and visible only to her.'
    es: 'Viuda de un vividor irresistible, una profesora de cocina se casa con un farmacéutico metódico. Extraña tanto al difunto que él vuelve, desnudo y visible solo para ella.'
  releaseDate: '1976-11-22'
  releaseDateBR: '1976-11-22'
  runtimeMinutes: 118
  ageRating: '18'
  genreIds: [35, 18, 14, 10749]
  countryCodes: [BR]
  voteCount: 150
  popularity: 24
  imdbId: tt0077452
  directors:
    - {id: 69719, name: Bruno Barreto, gender: male}
  crew:
    - {id: 69719, name: Bruno Barreto, gender: male, job: Screenplay}
    - {name: Eduardo Coutinho, gender: male, job: Screenplay}
    - {name: Leopoldo Serran, gender: male, job: Screenplay}
    - {name: Chico Buarque, gender: male, job: Original Music Composer}
    - {name: Francis Hime, gender: male, job: Original Music Composer}
  cast:
    - {id: 27396, name: Sônia Braga, gender: female, character: Dona Flor}
    - {id: 55836, name: José Wilker, gender: male, character: Vadinho}
    - {name: Mauro Mendonça, gender: male, character: Teodoro}
    - {name: Dinorah Brillanti, gender: female, character: Rozilda}
    - {name: Nelson Xavier, gender: male, character: Mirandão}
  offers: {subscription: [307]}
  sourceMaterial:
    name:
      pt: Dona Flor e Seus Dois Maridos
      en: Dona Flor and Her Two Husbands
      es: Doña Flor y sus dos maridos
    author: Jorge Amado
  filmingLocations:
    - {pt: Salvador, en: Salvador, es: Salvador}
  narrativeLocations:
    - {pt: Salvador, en: Salvador, es: Salvador}
  trivia:
    - pt: 'Com mais de 10 milhões de ingressos, foi o filme brasileiro de maior público por 34 anos.'
      en: 'With over 10 million admissions, it was the most-attended Brazilian film for 34 years.'
      es: 'Con más de 10 millones de entradas, fue la película brasileña más vista en cines durante 34 años.'
  artwork:
    light: arch
    terrain: sea
    motif: cooking-pot
    colors: ['#5B1540', '#EE6F56', '#FFEBC6', '#230A1A']
    typeface: serif

- id: 'movie:42148'
  originalName: 'Pixote: A Lei do Mais Fraco'
  originalLanguage: pt
  name:
    pt: 'Pixote: A Lei do Mais Fraco'
    en: Pixote
    es: 'Pixote, la ley del más débil'
  synopsis:
    pt: 'Um menino de rua foge de um reformatório brutal em São Paulo e forma com outros garotos uma família improvisada, que sobrevive de crimes cada vez mais perigosos.'
    en: 'A street boy escapes a brutal São Paulo reformatory and forms a makeshift family with other runaways, surviving on ever more dangerous crimes.'
    es: Un niño de la calle escapa de un reformatorio brutal de São Paulo y forma con otros chicos una familia improvisada que sobrevive de delitos cada vez más peligrosos.
  releaseDate: '1980-09-26'
  runtimeMinutes: 128
  ageRating: '16'
  genreIds: [80, 18]
  countryCodes: [BR]
  voteCount: 240
  popularity: 17
  imdbId: tt0082912
  directors:
    - {id: 40542, name: Héctor Babenco, gender: male}
  crew:
    - {id: 40542, name: Héctor Babenco, gender: male, job: Screenplay}
    - {name: Jorge Durán, gender: male, job: Screenplay}
  cast:
    - {name: Fernando Ramos da Silva, gender: male, character: Pixote}
    - {name: Jorge Julião, gender: male, character: Lilica}
    - {name: Gilberto Moura, gender: male, character: Dito}
    - {name: Edilson Lino, gender: male, character: Chico}
    - {name: Zenildo Oliveira Santos, gender: male, character: Fumaça}
    - {name: Marília Pêra, gender: female, character: Sueli}
  offers: {subscription: [11]}
  sourceMaterial:
    name:
      pt: Infância dos Mortos
      en: Infância dos Mortos
      es: Infância dos Mortos
    author: José Louzeiro
  filmingLocations:
    - {pt: São Paulo, en: São Paulo, es: São Paulo}
    - {pt: Rio de Janeiro, en: Rio de Janeiro, es: Río de Janeiro}
  narrativeLocations:
    - {pt: São Paulo, en: São Paulo, es: São Paulo}
    - {pt: Rio de Janeiro, en: Rio de Janeiro, es: Río de Janeiro}
  artwork:
    light: beam
    terrain: skyline
    motif: imprisoned
    colors: ['#1D2433', '#647C94', '#F3E8CF', '#0C0F15']
    typeface: condensed

- id: 'movie:203158'
  originalName: Eles Não Usam Black-Tie
  originalLanguage: pt
  name:
    pt: Eles Não Usam Black-Tie
    en: They Don't Wear Black Tie
    es: Ellos no usan smoking
  synopsis:
    pt: 'Com a namorada grávida, um jovem operário decide furar a greve e bate de frente com o pai, um velho militante sindical.'
    en: 'With his girlfriend pregnant, a young factory worker decides to break the strike and clashes with his father, a veteran union organizer.'
    es: 'Con su novia embarazada, un joven obrero decide romper la huelga y choca con su padre, un viejo militante sindical.'
  releaseDate: '1981-09-28'
  runtimeMinutes: 122
  ageRating: '14'
  genreIds: [18]
  countryCodes: [BR]
  voteCount: 70
  popularity: 13
  imdbId: tt0082317
  directors:
    - {name: Leon Hirszman, gender: male}
  crew:
    - {name: Gianfrancesco Guarnieri, gender: male, job: Screenplay}
    - {name: Leon Hirszman, gender: male, job: Screenplay}
  cast:
    - {name: Carlos Alberto Riccelli, gender: male, character: Tião}
    - {name: Bete Mendes, gender: female, character: Maria}
    - {id: 10055, name: Fernanda Montenegro, gender: female, character: Romana}
    - {name: Gianfrancesco Guarnieri, gender: male, character: Otávio}
    - {id: 42125, name: Milton Gonçalves, gender: male, character: Bráulio}
    - {name: Francisco Milani, gender: male, character: Sartini}
  offers: {rent: [2, 3, 10], buy: [2, 3]}
  sourceMaterial:
    name:
      pt: Eles Não Usam Black-Tie
      en: Eles Não Usam Black-Tie
      es: Eles Não Usam Black-Tie
    author: Gianfrancesco Guarnieri
  filmingLocations:
    - {pt: São Paulo, en: São Paulo, es: São Paulo}
  narrativeLocations:
    - {pt: São Paulo, en: São Paulo, es: São Paulo}
  artwork:
    light: disc
    terrain: skyline
    motif: factory
    colors: ['#3B1216', '#B5443A', '#F9E2C0', '#170A0B']
    typeface: condensed

- id: 'movie:21253'
  originalName: 'O Que É Isso, Companheiro?'
  originalLanguage: pt
  name:
    pt: 'O Que É Isso, Companheiro?'
    en: Four Days in September
    es: Cuatro días en septiembre
  synopsis:
    pt: 'Em 1969, jovens da luta armada sequestram o embaixador dos Estados Unidos no Rio para trocá-lo por presos políticos e furar a censura da ditadura.'
    en: "In 1969, young guerrillas kidnap the United States ambassador in Rio to trade him for political prisoners and break through the dictatorship's censorship."
    es: 'En 1969, unos jóvenes guerrilleros secuestran al embajador de Estados Unidos en Río para canjearlo por presos políticos y burlar la censura de la dictadura.'
  releaseDate: '1997-10-01'
  runtimeMinutes: 110
  ageRating: '14'
  genreIds: [53, 18, 36]
  countryCodes: [BR]
  voteCount: 140
  popularity: 18
  imdbId: tt0119815
  youtubeTrailerKey: a8ap3ZdSUEQ
  directors:
    - {id: 69719, name: Bruno Barreto, gender: male}
  crew:
    - {name: Leopoldo Serran, gender: male, job: Screenplay}
    - id: 2987
      name: Stewart Copeland
      gender: male
      job: Original Music Composer
  cast:
    - id: 1903
      name: Alan Arkin
      gender: male
      character: Charles Burke Elbrick
    - {name: Pedro Cardoso, gender: male, character: Fernando}
    - {name: Fernanda Torres, gender: female, character: Maria}
    - {name: Luiz Fernando Guimarães, gender: male, character: Marcão}
    - {name: Cláudia Abreu, gender: female, character: Renée}
    - {id: 8600, name: Matheus Nachtergaele, gender: male, character: Jonas}
  offers: {rent: [2, 3, 10], buy: [2, 3]}
  awards:
    - {award: oscar-international, year: 1998, outcome: nominated}
    - {award: golden-bear, year: 1997, outcome: nominated}
  sourceMaterial:
    name:
      pt: 'O Que É Isso, Companheiro?'
      en: 'O Que É Isso, Companheiro?'
      es: 'O Que É Isso, Companheiro?'
    author: Fernando Gabeira
  filmingLocations:
    - {pt: Rio de Janeiro, en: Rio de Janeiro, es: Río de Janeiro}
  narrativeLocations:
    - {pt: Rio de Janeiro, en: Rio de Janeiro, es: Río de Janeiro}
  artwork:
    light: beam
    terrain: peaks
    motif: rotary-phone
    colors: ['#17281F', '#6C8A45', '#F5EFC6', '#0B120D']
    typeface: condensed

- id: 'movie:666'
  originalName: Central do Brasil
  originalLanguage: pt
  name: {pt: Central do Brasil, en: Central Station, es: Estación Central}
  synopsis:
    pt: 'Uma professora aposentada que escreve cartas para analfabetos numa estação do Rio acaba levando um menino órfão de mãe ao sertão, à procura do pai que ele nunca viu.'
    en: 'A retired teacher who writes letters for illiterate commuters in Rio ends up taking a motherless boy to the backlands, in search of the father he has never met.'
    es: 'Una maestra jubilada que escribe cartas para analfabetos en Río termina llevando al sertón a un niño que perdió a su madre, en busca del padre que nunca conoció.'
  releaseDate: '1998-04-03'
  releaseDateBR: '1998-04-03'
  runtimeMinutes: 110
  ageRating: '12'
  genreIds: [18]
  countryCodes: [BR, FR]
  voteCount: 1000
  popularity: 64
  budget: 2900000
  imdbId: tt0140888
  youtubeTrailerKey: JSWgOhRjJmo
  directors:
    - {id: 8574, name: Walter Salles, gender: male}
  crew:
    - {name: João Emanuel Carneiro, gender: male, job: Screenplay}
    - {name: Marcos Bernstein, gender: male, job: Screenplay}
    - id: 8576
      name: Antonio Pinto
      gender: male
      job: Original Music Composer
    - {name: Jaques Morelenbaum, gender: male, job: Original Music Composer}
  cast:
    - {id: 10055, name: Fernanda Montenegro, gender: female, character: Dora}
    - {name: Vinícius de Oliveira, gender: male, character: Josué}
    - {name: Marília Pêra, gender: female, character: Irene}
    - {name: Othon Bastos, gender: male, character: César}
    - {name: Otávio Augusto, gender: male, character: Pedrão}
    - {id: 8600, name: Matheus Nachtergaele, gender: male, character: Isaías}
  offers: {subscription: [8, 1796, 307], rent: [2, 3, 10], buy: [2, 3]}
  awards:
    - {award: golden-bear, year: 1998, outcome: won}
    - {award: silver-bear-actress, year: 1998, outcome: won}
    - {award: golden-globe-international, year: 1999, outcome: won}
    - {award: bafta-international, year: 1999, outcome: won}
    - {award: oscar-international, year: 1999, outcome: nominated}
    - {award: oscar-actress, year: 1999, outcome: nominated}
    - {award: golden-globe-drama-actress, year: 1999, outcome: nominated}
  filmingLocations:
    - {pt: Rio de Janeiro, en: Rio de Janeiro, es: Río de Janeiro}
    - {pt: Pernambuco, en: Pernambuco, es: Pernambuco}
    - {pt: Bahia, en: Bahia, es: Bahía}
  narrativeLocations:
    - {pt: Rio de Janeiro, en: Rio de Janeiro, es: Río de Janeiro}
    - {pt: Pernambuco, en: Pernambuco, es: Pernambuco}
  trivia:
    - pt: Vinícius de Oliveira trabalhava como engraxate num aeroporto do Rio quando conheceu Walter Salles.
      en: Vinícius de Oliveira was shining shoes at a Rio airport when he met Walter Salles.
      es: Vinícius de Oliveira lustraba zapatos en un aeropuerto de Río cuando conoció a Walter Salles.
    - pt: O papel de Dora fez de Fernanda Montenegro a primeira brasileira indicada ao Oscar de melhor atriz.
      en: The role of Dora made Fernanda Montenegro the first Brazilian nominated for the Best Actress Oscar.
      es: El papel de Dora hizo de Fernanda Montenegro la primera brasileña nominada al Óscar a mejor actriz.
  artwork:
    light: arch
    terrain: dunes
    motif: envelope
    colors: ['#55284F', '#DE8462', '#FCEBCB', '#24131A']
    typeface: serif

- id: 'movie:40096'
  originalName: O Auto da Compadecida
  originalLanguage: pt
  name:
    pt: O Auto da Compadecida
    en: A Dog's Will
    es: El auto de la Compadecida
  synopsis:
    pt: 'O esperto João Grilo e o medroso Chicó enrolam padre, padeiro e coronel no sertão da Paraíba, até que um ataque de cangaceiros leva a confusão ao tribunal do além.'
    en: 'Quick-witted João Grilo and cowardly Chicó con the priest, the baker and the landowner of a Paraíba town, until a bandit raid takes the mess to the court of the afterlife.'
    es: 'El astuto João Grilo y el miedoso Chicó engañan al cura, al panadero y al hacendado de un pueblo de Paraíba, hasta que unos bandoleros llevan el enredo al tribunal del más allá.'
  releaseDate: '2000-09-15'
  releaseDateBR: '2000-09-15'
  runtimeMinutes: 104
  ageRating: L
  genreIds: [35, 18, 14, 10749]
  countryCodes: [BR]
  voteCount: 1200
  popularity: 96
  imdbId: tt0271383
  youtubeTrailerKey: Yq30FGmZExI
  directors:
    - {name: Guel Arraes, gender: male}
  crew:
    - {name: Guel Arraes, gender: male, job: Screenplay}
    - {name: Adriana Falcão, gender: female, job: Screenplay}
    - {name: João Falcão, gender: male, job: Screenplay}
  cast:
    - id: 8600
      name: Matheus Nachtergaele
      gender: male
      character: João Grilo
    - {id: 87341, name: Selton Mello, gender: male, character: Chicó}
    - id: 10055
      name: Fernanda Montenegro
      gender: female
      character: Nossa Senhora
    - {name: Rogério Cardoso, gender: male, character: Padre João}
    - {name: Denise Fraga, gender: female, character: Dora}
    - {name: Diogo Vilela, gender: male, character: Eurico}
  offers: {subscription: [307], rent: [2, 3, 10], buy: [2, 3]}
  sourceMaterial:
    name:
      pt: Auto da Compadecida
      en: The Rogues' Trial
      es: Auto de la Compadecida
    author: Ariano Suassuna
  filmingLocations:
    - {pt: Cabaceiras, en: Cabaceiras, es: Cabaceiras}
  narrativeLocations:
    - {pt: Taperoá, en: Taperoá, es: Taperoá}
  trivia:
    - pt: O filme é uma versão reduzida da minissérie de quatro capítulos exibida pela Globo em 1999.
      en: The film is a shorter cut of a four-part miniseries that aired on Globo in 1999.
      es: La película es una versión reducida de la miniserie de cuatro capítulos que Globo emitió en 1999.
  artwork:
    light: ringedDisc
    terrain: dunes
    motif: cactus
    colors: ['#23466B', '#E8B04E', '#FFF7D1', '#2E190E']
    typeface: smallCaps

- id: 'movie:53961'
  originalName: Bicho de Sete Cabeças
  originalLanguage: pt
  name: {pt: Bicho de Sete Cabeças, en: Brainstorm, es: Bicho de siete cabezas}
  synopsis:
    pt: 'Ao achar um baseado no casaco do filho, um pai o interna num manicômio, onde o rapaz conhece a violência de um sistema que adoece quem deveria tratar.'
    en: "After finding a joint in his son's jacket, a father commits him to an asylum, where the young man meets the violence of a system that sickens those it should treat."
    es: 'Al hallar un cigarro de marihuana en la chaqueta de su hijo, un padre lo interna en un manicomio, donde el joven sufre un sistema que enferma a quienes debería curar.'
  releaseDate: '2001-06-22'
  runtimeMinutes: 84
  ageRating: '14'
  genreIds: [18]
  countryCodes: [BR]
  voteCount: 230
  popularity: 19
  imdbId: tt0263124
  youtubeTrailerKey: lBbSQU7mmGA
  directors:
    - {name: Laís Bodanzky, gender: female}
  crew:
    - {name: Luiz Bolognesi, gender: male, job: Screenplay}
  cast:
    - {id: 17289, name: Rodrigo Santoro, gender: male, character: Neto}
    - {name: Othon Bastos, gender: male, character: Wilson}
    - {name: Cássia Kis, gender: female, character: Meire}
    - {name: Caco Ciocler, gender: male, character: Rogério}
    - {id: 55105, name: Gero Camilo, gender: male, character: Ceará}
  offers: {rent: [2, 3, 10], buy: [2, 3]}
  sourceMaterial:
    name:
      pt: Canto dos Malditos
      en: Canto dos Malditos
      es: Canto dos Malditos
    author: Austregésilo Carrano Bueno
  filmingLocations:
    - {pt: São Paulo, en: São Paulo, es: São Paulo}
  narrativeLocations:
    - {pt: São Paulo, en: São Paulo, es: São Paulo}
  artwork:
    light: beam
    terrain: skyline
    motif: hydra
    colors: ['#20183B', '#6D5AA0', '#EFE6D8', '#0E0B19']
    typeface: condensed

- id: 'movie:598'
  originalName: Cidade de Deus
  originalLanguage: pt
  name: {pt: Cidade de Deus, en: City of God, es: Ciudad de Dios}
  synopsis:
    pt: 'Buscapé cresce numa favela carioca sonhando em ser fotógrafo e registra, de dentro, a ascensão de Zé Pequeno e a guerra do tráfico que engole a sua geração.'
    en: 'Buscapé grows up in a Rio favela dreaming of becoming a photographer and records, from the inside, the rise of Zé Pequeno and the drug war that swallows his generation.'
    es: 'Buscapé crece en una favela de Río soñando con ser fotógrafo y registra, desde adentro, el ascenso de Zé Pequeno y la guerra del narcotráfico que devora a su generación.'
  releaseDate: '2002-08-30'
  releaseDateBR: '2002-08-30'
  runtimeMinutes: 130
  ageRating: '16'
  genreIds: [18, 80]
  countryCodes: [BR]
  voteCount: 8200
  popularity: 108
  budget: 3300000
  revenue: 30600000
  imdbId: tt0317248
  youtubeTrailerKey: fZJUKixyeXM
  directors:
    - {id: 8557, name: Fernando Meirelles, gender: male}
  crew:
    - {id: 8561, name: Bráulio Mantovani, gender: male, job: Screenplay}
    - id: 8576
      name: Antonio Pinto
      gender: male
      job: Original Music Composer
    - {id: 8575, name: Ed Cortês, gender: male, job: Original Music Composer}
  cast:
    - {id: 8595, name: Alexandre Rodrigues, gender: male, character: Buscapé}
    - {id: 8596, name: Leandro Firmino, gender: male, character: Zé Pequeno}
    - {id: 8597, name: Phellipe Haagensen, gender: male, character: Bené}
    - {id: 8598, name: Douglas Silva, gender: male, character: Dadinho}
    - id: 8600
      name: Matheus Nachtergaele
      gender: male
      character: Sandro Cenoura
    - {id: 5659, name: Seu Jorge, gender: male, character: Mané Galinha}
    - {id: 8602, name: Alice Braga, gender: female, character: Angélica}
  offers: {subscription: [8, 1796, 1899], rent: [2, 3, 10], buy: [2, 3]}
  awards:
    - {award: oscar-director, year: 2004, outcome: nominated}
    - {award: oscar-adapted-screenplay, year: 2004, outcome: nominated}
    - {award: oscar-cinematography, year: 2004, outcome: nominated}
    - {award: oscar-editing, year: 2004, outcome: nominated}
    - {award: golden-globe-international, year: 2003, outcome: nominated}
    - {award: bafta-international, year: 2003, outcome: nominated}
  sourceMaterial:
    name: {pt: Cidade de Deus, en: City of God, es: Ciudad de Dios}
    author: Paulo Lins
  filmingLocations:
    - {pt: Rio de Janeiro, en: Rio de Janeiro, es: Río de Janeiro}
  narrativeLocations:
    - {pt: Rio de Janeiro, en: Rio de Janeiro, es: Río de Janeiro}
  trivia:
    - pt: A maior parte do elenco veio de comunidades do Rio e se preparou durante meses numa oficina de atuação.
      en: Most of the cast came from Rio's favelas and trained for months in an acting workshop.
      es: La mayor parte del elenco venía de favelas de Río y se preparó durante meses en un taller de actuación.
  artwork:
    light: ringedDisc
    terrain: skyline
    motif: rooster
    colors: ['#1D4A55', '#DBA23A', '#FDF0B8', '#1F160B']
    typeface: condensed

- id: 'movie:8440'
  originalName: Carandiru
  originalLanguage: pt
  name: {pt: Carandiru, en: Carandiru, es: Carandiru}
  synopsis:
    pt: 'Um médico voluntário ouve as histórias dos detentos do maior presídio da América Latina, nos anos que antecedem o massacre de 1992.'
    en: A volunteer doctor listens to the inmates of Latin America's largest prison in the years leading up to the 1992 massacre.
    es: Un médico voluntario escucha las historias de los presos de la mayor cárcel de América Latina en los años previos a la masacre de 1992.
  releaseDate: '2003-04-11'
  releaseDateBR: '2003-04-11'
  runtimeMinutes: 146
  ageRating: '16'
  genreIds: [18]
  countryCodes: [BR]
  voteCount: 610
  popularity: 42
  imdbId: tt0293007
  youtubeTrailerKey: BdLvrNz9tUk
  directors:
    - {id: 40542, name: Héctor Babenco, gender: male}
  crew:
    - {id: 40542, name: Héctor Babenco, gender: male, job: Screenplay}
    - {name: Fernando Bonassi, gender: male, job: Screenplay}
    - {name: Victor Navas, gender: male, job: Screenplay}
    - id: 54983
      name: André Abujamra
      gender: male
      job: Original Music Composer
  cast:
    - {name: Luiz Carlos Vasconcelos, gender: male, character: Médico}
    - {id: 42125, name: Milton Gonçalves, gender: male, character: Seu Chico}
    - {name: Ivan de Almeida, gender: male, character: Nego Preto}
    - {name: Aílton Graça, gender: male, character: Majestade}
    - {name: Maria Luísa Mendonça, gender: female, character: Dalva}
    - {id: 17289, name: Rodrigo Santoro, gender: male, character: Lady Di}
  offers: {subscription: [8, 1796, 307]}
  awards:
    - {award: palme-dor, year: 2003, outcome: nominated}
  sourceMaterial:
    name:
      pt: Estação Carandiru
      en: "Lockdown: Inside Brazil's Most Dangerous Prison"
      es: Estación Carandiru
    author: Drauzio Varella
  filmingLocations:
    - {pt: São Paulo, en: São Paulo, es: São Paulo}
  narrativeLocations:
    - {pt: São Paulo, en: São Paulo, es: São Paulo}
  trivia:
    - pt: 'Parte das cenas foi rodada no próprio presídio, pouco antes da implosão de pavilhões em 2002.'
      en: 'Some scenes were shot in the real prison, shortly before cell blocks were demolished in 2002.'
      es: 'Parte de las escenas se rodó en la propia cárcel, poco antes de la demolición de pabellones en 2002.'
  artwork:
    light: beam
    terrain: skyline
    motif: prisoner
    colors: ['#2A1D1A', '#A2603C', '#F6E1BC', '#120C0A']
    typeface: condensed

- id: 'movie:40823'
  originalName: O Homem que Copiava
  originalLanguage: pt
  name:
    pt: O Homem que Copiava
    en: The Man Who Copied
    es: El hombre que copiaba
  synopsis:
    pt: Um operador de fotocopiadora de Porto Alegre precisa de 38 reais para puxar assunto com a vizinha. A solução que encontra é só o primeiro de muitos crimes.
    en: A photocopier operator in Porto Alegre needs 38 reais for an excuse to talk to his neighbor. His solution is only the first of many crimes.
    es: Un operador de fotocopiadora de Porto Alegre necesita 38 reales para acercarse a su vecina. Su solución es apenas el primero de muchos delitos.
  releaseDate: '2003-06-13'
  releaseDateBR: '2003-06-13'
  runtimeMinutes: 123
  ageRating: '14'
  genreIds: [35, 18, 10749, 80]
  countryCodes: [BR]
  voteCount: 380
  popularity: 28
  imdbId: tt0367859
  youtubeTrailerKey: OMKXckKncuU
  directors:
    - {name: Jorge Furtado, gender: male}
  crew:
    - {name: Jorge Furtado, gender: male, job: Screenplay}
  cast:
    - {id: 55009, name: Lázaro Ramos, gender: male, character: André}
    - {name: Leandra Leal, gender: female, character: Sílvia}
    - {name: Luana Piovani, gender: female, character: Marinês}
    - {name: Pedro Cardoso, gender: male, character: Cardoso}
    - {name: Carlos Cunha Filho, gender: male, character: Antunes}
    - {name: Júlio Andrade, gender: male, character: Feitosa}
  offers: {subscription: [307]}
  filmingLocations:
    - {pt: Porto Alegre, en: Porto Alegre, es: Porto Alegre}
  narrativeLocations:
    - {pt: Porto Alegre, en: Porto Alegre, es: Porto Alegre}
  artwork:
    light: disc
    terrain: skyline
    motif: banknote
    colors: ['#103A3A', '#4FAE8A', '#FAF3CB', '#091A19']
    typeface: wide

- id: 'movie:52345'
  originalName: Lisbela e o Prisioneiro
  originalLanguage: pt
  name:
    pt: Lisbela e o Prisioneiro
    en: Lisbela and the Prisoner
    es: Lisbela y el prisionero
  synopsis:
    pt: 'Uma moça apaixonada por cinema, já de casamento marcado, se encanta por um artista mambembe que chega à cidade com um matador traído em seu encalço.'
    en: 'A movie-mad young woman, already engaged, falls for a traveling showman who comes to town with a jealous hitman on his trail.'
    es: 'Una joven enamorada del cine, ya comprometida, se deslumbra con un artista ambulante que llega al pueblo perseguido por un sicario celoso.'
  releaseDate: '2003-08-22'
  releaseDateBR: '2003-08-22'
  runtimeMinutes: 104
  ageRating: L
  genreIds: [35, 10749]
  countryCodes: [BR]
  voteCount: 410
  popularity: 40
  imdbId: tt0367975
  directors:
    - {name: Guel Arraes, gender: male}
  crew:
    - {name: Guel Arraes, gender: male, job: Screenplay}
    - {name: Jorge Furtado, gender: male, job: Screenplay}
    - {name: Pedro Cardoso, gender: male, job: Screenplay}
  cast:
    - {id: 87341, name: Selton Mello, gender: male, character: Leléu}
    - {name: Débora Falabella, gender: female, character: Lisbela}
    - {name: Virginia Cavendish, gender: female, character: Inaura}
    - {name: Bruno Garcia, gender: male, character: Douglas}
    - {name: Tadeu Mello, gender: male, character: Cabo Citonho}
    - {name: Marco Nanini, gender: male, character: Frederico Evandro}
  offers: {subscription: [307], rent: [2, 3, 10], buy: [2, 3]}
  sourceMaterial:
    name:
      pt: Lisbela e o Prisioneiro
      en: Lisbela e o Prisioneiro
      es: Lisbela e o Prisioneiro
    author: Osman Lins
  filmingLocations:
    - {pt: Pernambuco, en: Pernambuco, es: Pernambuco}
  narrativeLocations:
    - {pt: Pernambuco, en: Pernambuco, es: Pernambuco}
  trivia:
    - pt: 'Caetano Veloso regravou para a trilha Você Não Me Ensinou a Te Esquecer, sucesso de Fernando Mendes.'
      en: "For the soundtrack, Caetano Veloso covered Fernando Mendes's Você Não Me Ensinou a Te Esquecer."
      es: 'Para la banda sonora, Caetano Veloso grabó Você Não Me Ensinou a Te Esquecer, de Fernando Mendes.'
  artwork:
    light: arch
    terrain: dunes
    motif: film-projector
    colors: ['#4A1656', '#E85D7A', '#FFEDC4', '#200A22']
    typeface: serif

- id: 'movie:49367'
  originalName: '2 Filhos de Francisco'
  originalLanguage: pt
  name:
    pt: '2 Filhos de Francisco'
    en: Two Sons of Francisco
    es: Dos hijos de Francisco
  synopsis:
    pt: 'Um lavrador do interior de Goiás troca a colheita por uma sanfona e um violão, certo de que seus meninos serão uma dupla sertaneja. É a história de Zezé Di Camargo e Luciano.'
    en: 'A farmhand in rural Goiás trades his harvest for an accordion and a guitar, sure that his boys will be a country duo. It is the story of Zezé Di Camargo and Luciano.'
    es: 'Un campesino de Goiás cambia su cosecha por un acordeón y una guitarra, seguro de que sus niños serán un dúo sertanejo. Es la historia de Zezé Di Camargo y Luciano.'
  releaseDate: '2005-08-19'
  releaseDateBR: '2005-08-19'
  runtimeMinutes: 132
  ageRating: L
  genreIds: [18, 36, 10402]
  countryCodes: [BR]
  voteCount: 420
  popularity: 30
  imdbId: tt0439547
  youtubeTrailerKey: M1vzU3kCcaU
  directors:
    - {id: 55839, name: Breno Silveira, gender: male}
  crew:
    - {id: 90616, name: Patrícia Andrade, gender: female, job: Screenplay}
    - {id: 1629878, name: Carolina Kotscho, gender: female, job: Screenplay}
  cast:
    - {id: 130037, name: Ângelo Antônio, gender: male, character: Francisco}
    - {id: 279486, name: Dira Paes, gender: female, character: Helena}
    - {id: 2981130, name: Dablio Moreira, gender: male, character: Mirosmar}
    - {id: 3404260, name: Marcos Henrique, gender: male, character: Emival}
    - id: 142173
      name: Márcio Kieling
      gender: male
      character: Zezé Di Camargo
    - {id: 1083691, name: Thiago Mendonça, gender: male, character: Luciano}
  offers: {subscription: [8, 1796], rent: [2, 3, 10], buy: [2, 3]}
  filmingLocations:
    - {pt: Goiás, en: Goiás, es: Goiás}
  narrativeLocations:
    - {pt: Goiás, en: Goiás, es: Goiás}
    - {pt: São Paulo, en: São Paulo, es: São Paulo}
  artwork:
    light: disc
    terrain: dunes
    motif: guitar
    colors: ['#2C3B5C', '#E39A4C', '#FFF2CC', '#1D140C']
    typeface: serif

- id: 'movie:34588'
  originalName: Se Eu Fosse Você
  originalLanguage: pt
  name: {pt: Se Eu Fosse Você, en: If I Were You, es: Si yo fuera tú}
  synopsis:
    pt: 'Depois de mais uma discussão, um publicitário e uma professora de música, casados há anos, acordam um no corpo do outro.'
    en: "After yet another argument, an adman and a music teacher, married for years, wake up in each other's bodies."
    es: 'Después de otra discusión, un publicista y una profesora de música, casados desde hace años, despiertan cada uno en el cuerpo del otro.'
  releaseDate: '2006-01-06'
  releaseDateBR: '2006-01-06'
  runtimeMinutes: 103
  ageRating: '10'
  genreIds: [35, 14]
  countryCodes: [BR]
  voteCount: 390
  popularity: 32
  imdbId: tt0448927
  directors:
    - {name: Daniel Filho, gender: male}
  cast:
    - {name: Tony Ramos, gender: male, character: Cláudio}
    - {name: Glória Pires, gender: female, character: Helena}
    - {name: Thiago Lacerda, gender: male, character: Marcos}
    - {name: Glória Menezes, gender: female, character: Vivinha}
    - {name: Danielle Winits, gender: female, character: Cibele}
    - {name: Lavínia Vlasak, gender: female, character: Bárbara}
  offers: {subscription: [337]}
  filmingLocations:
    - {pt: Rio de Janeiro, en: Rio de Janeiro, es: Río de Janeiro}
  narrativeLocations:
    - {pt: Rio de Janeiro, en: Rio de Janeiro, es: Río de Janeiro}
  artwork:
    light: ringedDisc
    terrain: sea
    motif: body-swapping
    colors: ['#174A8A', '#F08AA0', '#FFF3D9', '#121833']
    typeface: wide

- id: 'movie:69335'
  originalName: Estômago
  originalLanguage: pt
  name: {pt: Estômago, en: 'Estômago: A Gastronomic Story', es: Estómago}
  synopsis:
    pt: 'Um migrante nordestino descobre que tem mão para a cozinha. Do boteco ao restaurante italiano, e dali à cela de um presídio, aprende que quem cozinha manda.'
    en: 'A migrant from the Northeast finds that he has a gift for cooking. From a dive bar to an Italian restaurant to a prison cell, he learns that the cook holds the power.'
    es: 'Un migrante del Nordeste descubre su don para la cocina. Del bar al restaurante italiano, y de allí a una celda, aprende que quien cocina manda.'
  releaseDate: '2007-09-26'
  runtimeMinutes: 112
  ageRating: '16'
  genreIds: [18, 35, 9648, 80]
  countryCodes: [BR]
  voteCount: 300
  popularity: 27
  imdbId: tt1039960
  youtubeTrailerKey: '0VZIVlyyJPo'
  directors:
    - {name: Marcos Jorge, gender: male}
  crew:
    - {name: Giovanni Venosta, gender: male, job: Original Music Composer}
  cast:
    - {name: João Miguel, gender: male, character: Raimundo Nonato}
    - {name: Fabiula Nascimento, gender: female, character: Íria}
    - {name: Babu Santana, gender: male, character: Bujiú}
    - {name: Carlo Briani, gender: male, character: Giovanni}
    - {name: Zeca Cenovicz, gender: male, character: Zulmiro}
  offers: {subscription: [8, 1796]}
  filmingLocations:
    - {pt: Curitiba, en: Curitiba, es: Curitiba}
  artwork:
    light: arch
    terrain: skyline
    motif: chef-toque
    colors: ['#421410', '#C9622B', '#FCE8BC', '#190A07']
    typeface: serif

- id: 'movie:7347'
  originalName: Tropa de Elite
  originalLanguage: pt
  name: {pt: Tropa de Elite, en: Elite Squad, es: Tropa de élite}
  synopsis:
    pt: 'Rio, 1997. À beira de um colapso e prestes a ser pai, o capitão Nascimento procura um substituto no Bope entre dois aspirantes revoltados com a corrupção da polícia.'
    en: 'Rio, 1997. Close to a breakdown and about to become a father, Captain Nascimento looks for a successor between two rookies sickened by police corruption.'
    es: 'Río, 1997. Al borde del colapso y a punto de ser padre, el capitán Nascimento busca un sucesor entre dos novatos indignados con la corrupción policial.'
  releaseDate: '2007-10-05'
  releaseDateBR: '2007-10-05'
  runtimeMinutes: 115
  ageRating: '16'
  genreIds: [18, 28, 80]
  countryCodes: [BR]
  voteCount: 2700
  popularity: 78
  imdbId: tt0861739
  youtubeTrailerKey: uZBiNJQxtGw
  directors:
    - {id: 52576, name: José Padilha, gender: male}
  crew:
    - {id: 8561, name: Bráulio Mantovani, gender: male, job: Screenplay}
    - {id: 52576, name: José Padilha, gender: male, job: Screenplay}
    - {name: Rodrigo Pimentel, gender: male, job: Screenplay}
    - id: 52581
      name: Pedro Bromfman
      gender: male
      job: Original Music Composer
  cast:
    - id: 52583
      name: Wagner Moura
      gender: male
      character: Capitão Nascimento
    - {name: André Ramiro, gender: male, character: André Matias}
    - {name: Caio Junqueira, gender: male, character: Neto}
    - {name: Milhem Cortaz, gender: male, character: Capitão Fábio}
    - {name: Fernanda Machado, gender: female, character: Maria}
    - {name: Maria Ribeiro, gender: female, character: Rosane}
  offers: {subscription: [8, 1796, 2156], rent: [2, 3, 10], buy: [2, 3]}
  awards:
    - {award: golden-bear, year: 2008, outcome: won}
  sourceMaterial:
    name: {pt: Elite da Tropa, en: Elite da Tropa, es: Elite da Tropa}
    author: 'Luiz Eduardo Soares, André Batista, Rodrigo Pimentel'
  filmingLocations:
    - {pt: Rio de Janeiro, en: Rio de Janeiro, es: Río de Janeiro}
  narrativeLocations:
    - {pt: Rio de Janeiro, en: Rio de Janeiro, es: Río de Janeiro}
  trivia:
    - pt: 'Uma cópia vazou antes da estreia, e milhões de pessoas viram o filme em DVDs piratas.'
      en: 'A copy leaked before the premiere, and millions of people saw the film on bootleg DVDs.'
      es: Una copia se filtró antes del estreno y millones de personas vieron la película en DVD piratas.
  artwork:
    light: beam
    terrain: skyline
    motif: piercing-sword
    colors: ['#1F0B0D', '#B02525', '#F7DEC4', '#0E0607']
    typeface: condensed

- id: 'movie:47931'
  originalName: 'Tropa de Elite 2: O Inimigo Agora É Outro'
  originalLanguage: pt
  name:
    pt: 'Tropa de Elite 2: O Inimigo Agora É Outro'
    en: 'Elite Squad: The Enemy Within'
    es: Tropa de élite 2
  synopsis:
    pt: 'Promovido à cúpula da segurança pública, Nascimento enfraquece o tráfico e percebe tarde demais que abriu caminho para as milícias e os políticos que lucram com elas.'
    en: 'Promoted to the top of public security, Nascimento cripples the drug trade and sees too late that he has cleared the way for militias and the politicians who profit from them.'
    es: 'Ascendido a la cúpula de seguridad, Nascimento debilita al narcotráfico y advierte tarde que abrió paso a las milicias y a los políticos que lucran con ellas.'
  releaseDate: '2010-10-08'
  releaseDateBR: '2010-10-08'
  runtimeMinutes: 115
  ageRating: '16'
  genreIds: [18, 28, 80]
  countryCodes: [BR]
  voteCount: 2000
  popularity: 66
  imdbId: tt1555149
  youtubeTrailerKey: q4-1kGtVR7w
  directors:
    - {id: 52576, name: José Padilha, gender: male}
  crew:
    - {id: 8561, name: Bráulio Mantovani, gender: male, job: Screenplay}
    - {id: 52576, name: José Padilha, gender: male, job: Screenplay}
    - id: 52581
      name: Pedro Bromfman
      gender: male
      job: Original Music Composer
  cast:
    - id: 52583
      name: Wagner Moura
      gender: male
      character: Coronel Nascimento
    - {name: Irandhir Santos, gender: male, character: Diogo Fraga}
    - {name: André Ramiro, gender: male, character: André Matias}
    - {name: Milhem Cortaz, gender: male, character: Coronel Fábio}
    - {name: Maria Ribeiro, gender: female, character: Rosane}
    - {id: 5659, name: Seu Jorge, gender: male, character: Beirada}
  offers: {subscription: [307, 2156], rent: [2, 3, 10], buy: [2, 3]}
  filmingLocations:
    - {pt: Rio de Janeiro, en: Rio de Janeiro, es: Río de Janeiro}
  narrativeLocations:
    - {pt: Rio de Janeiro, en: Rio de Janeiro, es: Río de Janeiro}
  trivia:
    - pt: Levou mais de 11 milhões de pessoas aos cinemas e bateu um recorde nacional que vinha de 1976.
      en: It sold over 11 million tickets and broke a Brazilian record that dated from 1976.
      es: Vendió más de 11 millones de entradas y rompió un récord brasileño vigente desde 1976.
  artwork:
    light: disc
    terrain: skyline
    motif: helicopter
    colors: ['#0F1C2B', '#47708A', '#F2EBD3', '#080D13']
    typeface: condensed

- id: 'movie:203217'
  originalName: 'Minha Mãe É uma Peça: O Filme'
  originalLanguage: pt
  name:
    pt: 'Minha Mãe É uma Peça: O Filme'
    en: My Mom Is a Character
    es: Mi madre es un personaje
  synopsis:
    pt: 'Ao ouvir sem querer que os filhos a acham uma chata, Dona Hermínia some de casa e vai desabafar com a tia. Difícil é passar um minuto sem se preocupar com eles.'
    en: 'After overhearing her children call her a nag, Dona Hermínia walks out and goes to vent to her aunt. The hard part is going a minute without worrying about them.'
    es: 'Al oír por accidente que sus hijos la creen insoportable, doña Hermínia se va a desahogarse con su tía. Lo difícil es pasar un minuto sin preocuparse por ellos.'
  releaseDate: '2013-06-21'
  releaseDateBR: '2013-06-21'
  runtimeMinutes: 81
  ageRating: '12'
  genreIds: [35]
  countryCodes: [BR]
  voteCount: 680
  popularity: 72
  imdbId: tt2464018
  youtubeTrailerKey: EkTqxoB_rvE
  directors:
    - {name: André Pellenz, gender: male}
  crew:
    - {name: Paulo Gustavo, gender: male, job: Screenplay}
    - {name: Fil Braz, gender: male, job: Screenplay}
  cast:
    - {name: Paulo Gustavo, gender: male, character: Dona Hermínia}
    - {name: Mariana Xavier, gender: female, character: Marcelina}
    - {name: Rodrigo Pandolfo, gender: male, character: Juliano}
    - {name: Herson Capri, gender: male, character: Carlos Alberto}
    - {name: Suely Franco, gender: female, character: Tia Zélia}
    - {name: Ingrid Guimarães, gender: female, character: Soraia}
  offers: {subscription: [8, 1796, 307, 2156]}
  sourceMaterial:
    name:
      pt: Minha Mãe É uma Peça
      en: Minha Mãe É uma Peça
      es: Minha Mãe É uma Peça
    author: Paulo Gustavo
  filmingLocations:
    - {pt: Niterói, en: Niterói, es: Niterói}
  narrativeLocations:
    - {pt: Niterói, en: Niterói, es: Niterói}
  trivia:
    - pt: 'Paulo Gustavo criou Dona Hermínia no teatro, inspirado na própria mãe, Déa Lúcia.'
      en: 'Paulo Gustavo created Dona Hermínia for the stage, inspired by his own mother, Déa Lúcia.'
      es: 'Paulo Gustavo creó a doña Hermínia en el teatro, inspirado en su propia madre, Déa Lúcia.'
  artwork:
    light: ringedDisc
    terrain: sea
    motif: pressure-cooker
    colors: ['#7A1650', '#F5814A', '#FFF1C9', '#2A0B1E']
    typeface: condensed

- id: 'movie:237791'
  originalName: Hoje Eu Quero Voltar Sozinho
  originalLanguage: pt
  name:
    pt: Hoje Eu Quero Voltar Sozinho
    en: The Way He Looks
    es: Hoy quiero volver solito
  synopsis:
    pt: 'Leonardo, um adolescente cego, quer mais liberdade do que os pais permitem. A chegada de um aluno novo abala a amizade com Giovana e desperta o primeiro amor.'
    en: 'Leonardo, a blind teenager, wants more freedom than his parents allow. A new classmate unsettles his friendship with Giovana and stirs his first love.'
    es: 'Leonardo, un adolescente ciego, busca más libertad de la que le dan sus padres. Un nuevo compañero altera su amistad con Giovana y despierta su primer amor.'
  releaseDate: '2014-04-10'
  releaseDateBR: '2014-04-10'
  runtimeMinutes: 96
  ageRating: '12'
  genreIds: [18, 10749]
  countryCodes: [BR]
  voteCount: 990
  popularity: 38
  imdbId: tt1702014
  directors:
    - {name: Daniel Ribeiro, gender: male}
  crew:
    - {name: Daniel Ribeiro, gender: male, job: Screenplay}
  cast:
    - {name: Ghilherme Lobo, gender: male, character: Leonardo}
    - {name: Fábio Audi, gender: male, character: Gabriel}
    - {name: Tess Amorim, gender: female, character: Giovana}
    - {name: Lúcia Romano, gender: female, character: Laura}
    - {name: Eucir de Souza, gender: male, character: Carlos}
    - {name: Selma Egrei, gender: female, character: Maria}
  offers: {subscription: [8, 1796]}
  filmingLocations:
    - {pt: São Paulo, en: São Paulo, es: São Paulo}
  narrativeLocations:
    - {pt: São Paulo, en: São Paulo, es: São Paulo}
  trivia:
    - pt: 'O longa nasceu de um curta de 2010, com o mesmo trio de atores, que fez sucesso na internet.'
      en: 'The feature grew out of a 2010 short, with the same three leads, that became a hit online.'
      es: 'El largometraje nació de un corto de 2010, con el mismo trío de actores, que triunfó en internet.'
  artwork:
    light: disc
    terrain: forest
    motif: dutch-bike
    colors: ['#1C4468', '#6FB7B0', '#FFF4CF', '#0D1C24']
    typeface: serif

- id: 'movie:310569'
  originalName: 'Que Horas Ela Volta?'
  originalLanguage: pt
  name:
    pt: 'Que Horas Ela Volta?'
    en: The Second Mother
    es: Una segunda madre
  synopsis:
    pt: 'Val mora há anos no quartinho dos patrões, em São Paulo. Quando a filha chega de Pernambuco para o vestibular e ignora as regras não ditas da casa, tudo sai do lugar.'
    en: "Val has lived for years in her employers' back room in São Paulo. When her daughter arrives for college entrance exams and ignores the unspoken rules, the household tilts."
    es: 'Val vive desde hace años en el cuarto de servicio de sus patrones, en São Paulo. Cuando su hija llega para el examen de ingreso e ignora las reglas tácitas, todo se desacomoda.'
  releaseDate: '2015-06-04'
  releaseDateBR: '2015-08-27'
  runtimeMinutes: 112
  ageRating: '12'
  genreIds: [18]
  countryCodes: [BR]
  voteCount: 780
  popularity: 52
  imdbId: tt3742378
  youtubeTrailerKey: Dffs46VCJ_g
  directors:
    - {name: Anna Muylaert, gender: female}
  crew:
    - {name: Anna Muylaert, gender: female, job: Screenplay}
  cast:
    - {name: Regina Casé, gender: female, character: Val}
    - {name: Camila Márdila, gender: female, character: Jéssica}
    - {name: Karine Teles, gender: female, character: Bárbara}
    - {name: Lourenço Mutarelli, gender: male, character: Carlos}
    - {name: Michel Joelsas, gender: male, character: Fabinho}
    - {name: Helena Albergaria, gender: female, character: Edna}
  offers: {subscription: [8, 1796, 307]}
  filmingLocations:
    - {pt: São Paulo, en: São Paulo, es: São Paulo}
  narrativeLocations:
    - {pt: São Paulo, en: São Paulo, es: São Paulo}
  trivia:
    - pt: Regina Casé e Camila Márdila dividiram um prêmio especial de atuação no Festival de Sundance.
      en: Regina Casé and Camila Márdila shared a special acting award at the Sundance Film Festival.
      es: Regina Casé y Camila Márdila compartieron un premio especial de actuación en el Festival de Sundance.
  artwork:
    light: arch
    terrain: sea
    motif: pool-dive
    colors: ['#0E4262', '#3BB1C4', '#FFF3D6', '#081C28']
    typeface: serif

- id: 'movie:377273'
  originalName: Aquarius
  originalLanguage: pt
  name: {pt: Aquarius, en: Aquarius, es: Aquarius}
  synopsis:
    pt: 'Última moradora de um velho edifício na orla do Recife, uma crítica de música aposentada enfrenta a construtora que fará de tudo para tirá-la de lá.'
    en: 'The last resident of an old building on the Recife seafront, a retired music critic stands up to the developer that will do anything to get her out.'
    es: 'Última habitante de un viejo edificio frente al mar en Recife, una crítica musical jubilada enfrenta a la constructora que hará de todo para sacarla.'
  releaseDate: '2016-09-01'
  releaseDateBR: '2016-09-01'
  runtimeMinutes: 145
  ageRating: '16'
  genreIds: [18]
  countryCodes: [BR, FR]
  voteCount: 520
  popularity: 34
  imdbId: tt5221584
  youtubeTrailerKey: VB-5rodvHUc
  directors:
    - {name: Kleber Mendonça Filho, gender: male}
  crew:
    - {name: Kleber Mendonça Filho, gender: male, job: Screenplay}
  cast:
    - {id: 27396, name: Sônia Braga, gender: female, character: Clara}
    - {name: Maeve Jinkings, gender: female, character: Ana Paula}
    - {name: Irandhir Santos, gender: male, character: Roberval}
    - {name: Humberto Carrão, gender: male, character: Diego}
    - {name: Zoraide Coleto, gender: female, character: Ladjane}
  offers: {subscription: [8, 1796, 11]}
  awards:
    - {award: palme-dor, year: 2016, outcome: nominated}
  filmingLocations:
    - {pt: Recife, en: Recife, es: Recife}
  narrativeLocations:
    - {pt: Recife, en: Recife, es: Recife}
  artwork:
    light: disc
    terrain: sea
    motif: compact-disc
    colors: ['#123C5E', '#E58F78', '#FFF0D4', '#0B1823']
    typeface: wide

- id: 'movie:446159'
  originalName: Bacurau
  originalLanguage: pt
  name: {pt: Bacurau, en: Bacurau, es: Bacurau}
  synopsis:
    pt: 'Um povoado do sertão some do mapa, perde o sinal de celular e passa a ser vigiado por um drone. Ao perceber que viraram caça, os moradores se organizam para revidar.'
    en: 'A backlands village vanishes from the map, loses its phone signal and is watched by a drone. Realizing that they are being hunted, its people organize to strike back.'
    es: 'Un pueblo del sertón desaparece del mapa, pierde la señal y es vigilado por un dron. Al entender que los están cazando, sus habitantes se organizan para contraatacar.'
  releaseDate: '2019-08-29'
  releaseDateBR: '2019-08-29'
  runtimeMinutes: 131
  ageRating: '16'
  genreIds: [9648, 37, 53]
  countryCodes: [BR, FR]
  voteCount: 1100
  popularity: 60
  imdbId: tt2762506
  youtubeTrailerKey: '1DPdE1MBcQc'
  directors:
    - {name: Kleber Mendonça Filho, gender: male}
    - {name: Juliano Dornelles, gender: male}
  crew:
    - {name: Kleber Mendonça Filho, gender: male, job: Screenplay}
    - {name: Juliano Dornelles, gender: male, job: Screenplay}
  cast:
    - {name: Bárbara Colen, gender: female, character: Teresa}
    - {name: Thomás Aquino, gender: male, character: Pacote}
    - {name: Silvero Pereira, gender: male, character: Lunga}
    - {id: 27396, name: Sônia Braga, gender: female, character: Domingas}
    - {id: 1646, name: Udo Kier, gender: male, character: Michael}
    - {name: Thardelly Lima, gender: male, character: Tony Jr.}
  offers: {subscription: [307, 2156], rent: [2, 3, 10], buy: [2, 3]}
  awards:
    - {award: cannes-jury-prize, year: 2019, outcome: won}
    - {award: palme-dor, year: 2019, outcome: nominated}
  filmingLocations:
    - pt: Rio Grande do Norte
      en: Rio Grande do Norte
      es: Rio Grande do Norte
  narrativeLocations:
    - {pt: Pernambuco, en: Pernambuco, es: Pernambuco}
  trivia:
    - pt: 'O povoado fictício leva o nome de uma ave noturna e foi filmado na comunidade de Barra, em Parelhas.'
      en: 'The fictional village is named after a nocturnal bird and was filmed in the hamlet of Barra, in Parelhas.'
      es: 'El pueblo ficticio lleva el nombre de un ave nocturna y se filmó en la comunidad de Barra, en Parelhas.'
  artwork:
    light: beam
    terrain: dunes
    motif: ufo
    colors: ['#32103F', '#D9482F', '#FFE2A8', '#180A14']
    typeface: condensed

- id: 'movie:548544'
  originalName: A Vida Invisível
  originalLanguage: pt
  name:
    pt: A Vida Invisível
    en: Invisible Life
    es: La vida invisible de Eurídice Gusmão
  synopsis:
    pt: 'No Rio dos anos 1950, uma mentira do pai separa duas irmãs. Cada uma passa anos imaginando a outra feliz na Europa, sem saber que moram na mesma cidade.'
    en: "In 1950s Rio, their father's lie parts two sisters. Each spends years picturing the other happy in Europe, unaware that they share the same city."
    es: 'En el Río de los años cincuenta, una mentira del padre separa a dos hermanas. Cada una imagina a la otra feliz en Europa, sin saber que habitan la misma ciudad.'
  releaseDate: '2019-08-30'
  releaseDateBR: '2019-11-21'
  runtimeMinutes: 139
  ageRating: '16'
  genreIds: [18]
  countryCodes: [BR, DE]
  voteCount: 340
  popularity: 25
  imdbId: tt6390668
  youtubeTrailerKey: t0WHnFQaz20
  directors:
    - {name: Karim Aïnouz, gender: male}
  crew:
    - {name: Murilo Hauser, gender: male, job: Screenplay}
  cast:
    - {id: 2128873, name: Carol Duarte, gender: female, character: Eurídice}
    - {name: Julia Stockler, gender: female, character: Guida}
    - {name: Gregório Duvivier, gender: male, character: Antenor}
    - {name: Bárbara Santos, gender: female, character: Filomena}
    - {name: Flávia Gusmão, gender: female, character: Ana}
    - id: 10055
      name: Fernanda Montenegro
      gender: female
      character: Eurídice
  offers: {rent: [2, 3, 10], buy: [2, 3]}
  sourceMaterial:
    name:
      pt: A Vida Invisível de Eurídice Gusmão
      en: The Invisible Life of Euridice Gusmao
      es: La vida invisible de Eurídice Gusmão
    author: Martha Batalha
  filmingLocations:
    - {pt: Rio de Janeiro, en: Rio de Janeiro, es: Río de Janeiro}
  narrativeLocations:
    - {pt: Rio de Janeiro, en: Rio de Janeiro, es: Río de Janeiro}
  trivia:
    - pt: 'Foi o primeiro filme brasileiro a ganhar o prêmio principal da mostra Um Certo Olhar, em Cannes.'
      en: It was the first Brazilian film to win the top prize of Un Certain Regard at Cannes.
      es: 'Fue la primera película brasileña en ganar el premio principal de Una Cierta Mirada, en Cannes.'
  artwork:
    light: arch
    terrain: forest
    motif: grand-piano
    colors: ['#0F3B36', '#C9566B', '#FCE6CF', '#0A1716']
    typeface: serif

- id: 'movie:1000837'
  originalName: Ainda Estou Aqui
  originalLanguage: pt
  name: {pt: Ainda Estou Aqui, en: I'm Still Here, es: Aún estoy aquí}
  synopsis:
    pt: 'Rio, 1971. Depois que agentes da ditadura levam seu marido, Eunice Paiva precisa criar cinco filhos sozinha e começa uma luta de décadas para que o Estado admita o que fez.'
    en: 'Rio, 1971. After agents of the dictatorship take her husband, Eunice Paiva must raise five children alone and begins a decades-long fight to make the state admit what it did.'
    es: 'Río, 1971. Después de que agentes de la dictadura se llevan a su marido, Eunice Paiva debe criar sola a cinco hijos e inicia una lucha de décadas para que el Estado admita lo que hizo.'
  releaseDate: '2024-09-19'
  releaseDateBR: '2024-11-07'
  runtimeMinutes: 135
  ageRating: '14'
  genreIds: [18, 36]
  countryCodes: [BR, FR]
  voteCount: 1100
  popularity: 186
  revenue: 36000000
  imdbId: tt14961016
  youtubeTrailerKey: _NzqP0jmk3o
  directors:
    - {id: 8574, name: Walter Salles, gender: male}
  crew:
    - {name: Murilo Hauser, gender: male, job: Screenplay}
    - {name: Heitor Lorega, gender: male, job: Screenplay}
    - id: 39517
      name: Warren Ellis
      gender: male
      job: Original Music Composer
  cast:
    - {name: Fernanda Torres, gender: female, character: Eunice Paiva}
    - {id: 87341, name: Selton Mello, gender: male, character: Rubens Paiva}
    - {name: Valentina Herszage, gender: female, character: Veroca}
    - {name: Luiza Kosovski, gender: female, character: Eliana}
    - {name: Bárbara Luz, gender: female, character: Nalu}
    - id: 10055
      name: Fernanda Montenegro
      gender: female
      character: Eunice Paiva
  offers: {subscription: [307], rent: [2, 3, 10], buy: [2, 3]}
  awards:
    - {award: oscar-international, year: 2025, outcome: won}
    - {award: golden-globe-drama-actress, year: 2025, outcome: won}
    - {award: oscar-picture, year: 2025, outcome: nominated}
    - {award: oscar-actress, year: 2025, outcome: nominated}
    - {award: golden-globe-international, year: 2025, outcome: nominated}
    - {award: bafta-international, year: 2025, outcome: nominated}
    - {award: golden-lion, year: 2024, outcome: nominated}
  sourceMaterial:
    name: {pt: Ainda Estou Aqui, en: I'm Still Here, es: Aún estoy aquí}
    author: Marcelo Rubens Paiva
  filmingLocations:
    - {pt: Rio de Janeiro, en: Rio de Janeiro, es: Río de Janeiro}
    - {pt: São Paulo, en: São Paulo, es: São Paulo}
  narrativeLocations:
    - {pt: Rio de Janeiro, en: Rio de Janeiro, es: Río de Janeiro}
    - {pt: São Paulo, en: São Paulo, es: São Paulo}
  trivia:
    - pt: Deu ao Brasil o seu primeiro Oscar de melhor filme internacional.
      en: It won Brazil its first Oscar for Best International Feature.
      es: Le dio a Brasil su primer Óscar a mejor película internacional.
    - pt: 'Fernanda Torres e sua mãe, Fernanda Montenegro, vivem a mesma personagem em idades diferentes.'
      en: 'Fernanda Torres and her mother, Fernanda Montenegro, play the same character at different ages.'
      es: 'Fernanda Torres y su madre, Fernanda Montenegro, interpretan al mismo personaje a distintas edades.'
  artwork:
    light: arch
    terrain: sea
    motif: photo-camera
    colors: ['#1D4A5E', '#86B0A8', '#FCEBD5', '#14232A']
    typeface: serif

- id: 'movie:1220564'
  originalName: O Agente Secreto
  originalLanguage: pt
  name: {pt: O Agente Secreto, en: The Secret Agent, es: El agente secreto}
  synopsis:
    pt: 'Em 1977, um pesquisador jurado de morte chega ao Recife em pleno Carnaval, com nome falso, para reencontrar o filho e tentar sair do país.'
    en: 'In 1977, a researcher marked for death reaches Recife during Carnival, under a false name, to rejoin his son and try to leave the country.'
    es: 'En 1977, un investigador amenazado de muerte llega a Recife en pleno carnaval, con un nombre falso, para reencontrarse con su hijo e intentar salir del país.'
  releaseDate: '2025-07-23'
  releaseDateBR: '2025-11-06'
  runtimeMinutes: 158
  ageRating: '16'
  genreIds: [53, 18, 80]
  countryCodes: [BR, FR, DE, NL]
  voteCount: 690
  popularity: 194
  imdbId: tt27847051
  youtubeTrailerKey: AOBPXs_euPA
  directors:
    - {name: Kleber Mendonça Filho, gender: male}
  crew:
    - {name: Kleber Mendonça Filho, gender: male, job: Screenplay}
  cast:
    - {id: 52583, name: Wagner Moura, gender: male, character: Marcelo}
    - id: 228057
      name: Maria Fernanda Cândido
      gender: female
      character: Elza
    - {id: 1475555, name: Gabriel Leone, gender: male, character: Bobbi}
    - {name: Tânia Maria, gender: female, character: Dona Sebastiana}
    - {name: Alice Carvalho, gender: female, character: Fátima}
    - {id: 1646, name: Udo Kier, gender: male, character: Hans}
  offers: {subscription: [8, 1796], rent: [2, 3, 10], buy: [2, 3]}
  awards:
    - {award: cannes-director, year: 2025, outcome: won}
    - {award: cannes-actor, year: 2025, outcome: won}
    - {award: palme-dor, year: 2025, outcome: nominated}
  filmingLocations:
    - {pt: Recife, en: Recife, es: Recife}
  narrativeLocations:
    - {pt: Recife, en: Recife, es: Recife}
  trivia:
    - pt: 'O Cinema São Luiz, inaugurado no Recife em 1952, é um dos principais cenários da trama.'
      en: "The Cinema São Luiz, which opened in Recife in 1952, is one of the story's main settings."
      es: 'El Cinema São Luiz, inaugurado en Recife en 1952, es uno de los principales escenarios de la trama.'
  artwork:
    light: ringedDisc
    terrain: sea
    motif: shark-fin
    colors: ['#5C1A14', '#EDA526', '#FFF3C4', '#1E0D08']
    typeface: condensed

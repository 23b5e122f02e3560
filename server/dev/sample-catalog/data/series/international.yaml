- id: 'series:1396'
  originalName: Breaking Bad
  originalLanguage: en
  name: {pt: Breaking Bad, en: Breaking Bad, es: Breaking Bad}
  synopsis:
    pt: 'Ao descobrir um câncer de pulmão, um professor de química de Albuquerque passa a fabricar metanfetamina com um ex-aluno. Ele jura que é tudo pela família, mas toma gosto pelo poder.'
    en: 'Diagnosed with lung cancer, an Albuquerque chemistry teacher starts cooking meth with a former student. He swears it is all for his family, but acquires a taste for power.'
    es: 'Al saber que tiene cáncer de pulmón, un profesor de química de Albuquerque empieza a fabricar metanfetamina con un exalumno. Jura que lo hace por su familia, pero le toma gusto al poder.'
  releaseDate: '2008-01-20'
  runtimeMinutes: 47
  ageRating: '16'
  genreIds: [18, 80]
  countryCodes: [US]
  voteCount: 16500
  popularity: 150
  imdbId: tt0903747
  directors:
    - {id: 66633, name: Vince Gilligan, gender: male}
  cast:
    - {id: 17419, name: Bryan Cranston, gender: male, character: Walter White}
    - {id: 84497, name: Aaron Paul, gender: male, character: Jesse Pinkman}
    - {id: 134531, name: Anna Gunn, gender: female, character: Skyler White}
    - {id: 209674, name: RJ Mitte, gender: male, character: Walter White Jr.}
    - {id: 14329, name: Dean Norris, gender: male, character: Hank Schrader}
    - {id: 59410, name: Bob Odenkirk, gender: male, character: Saul Goodman}
  offers: {subscription: [8, 1796]}
  seasons:
    - seasonNumber: 1
      airDate: '2008-01-20'
      episodeCount: 7
      episodes:
        - name: {pt: Piloto, en: Pilot, es: Piloto}
          synopsis:
            pt: 'Aos 50 anos, Walter recebe o pior dos diagnósticos e faz uma proposta a um ex-aluno.'
            en: 'At fifty, Walter gets the worst of diagnoses and makes a former student an offer.'
            es: 'A los 50 años, Walter recibe el peor diagnóstico y le hace una propuesta a un exalumno.'
        - name:
            pt: O Gato Está no Saco...
            en: Cat's in the Bag...
            es: El gato está en la bolsa...
          synopsis:
            pt: 'Com um corpo e um prisioneiro nas mãos, os sócios dividem as tarefas no cara ou coroa.'
            en: 'Left with a body and a prisoner, the partners split the chores on a coin toss.'
            es: 'Con un cadáver y un prisionero, los socios se reparten las tareas lanzando una moneda.'
        - name:
            pt: '...E o Saco Está no Rio'
            en: "...And the Bag's in the River"
            es: '...Y la bolsa está en el río'
          synopsis:
            pt: 'Walter procura motivos para soltar Krazy-8, até juntar os cacos de um prato.'
            en: 'Walter looks for reasons to free Krazy-8, until he pieces a broken plate together.'
            es: 'Walter busca razones para liberar a Krazy-8, hasta que junta los pedazos de un plato.'
        - name:
            pt: O Homem do Câncer
            en: Cancer Man
            es: El hombre del cáncer
        - name: {pt: Massa Cinzenta, en: Gray Matter, es: Materia gris}
        - name:
            pt: Um Punhado de Nada
            en: Crazy Handful of Nothin'
            es: Un loco puñado de nada
        - name:
            pt: Um Acordo sem Violência
            en: A No-Rough-Stuff-Type Deal
            es: Un trato sin violencia
    - {seasonNumber: 2, airDate: '2009-03-08', episodeCount: 13}
    - {seasonNumber: 3, airDate: '2010-03-21', episodeCount: 13}
    - {seasonNumber: 4, airDate: '2011-07-17', episodeCount: 13}
    - {seasonNumber: 5, airDate: '2012-07-15', episodeCount: 16}
  awards:
    - {award: emmy-drama, year: 2009, outcome: nominated}
    - {award: emmy-drama, year: 2010, outcome: nominated}
    - {award: emmy-drama, year: 2012, outcome: nominated}
    - {award: emmy-drama, year: 2013, outcome: won}
    - {award: emmy-drama, year: 2014, outcome: won}
    - {award: emmy-drama-actor, year: 2008, outcome: won}
    - {award: emmy-drama-actor, year: 2009, outcome: won}
    - {award: emmy-drama-actor, year: 2010, outcome: won}
    - {award: emmy-drama-actor, year: 2014, outcome: won}
  filmingLocations:
    - {pt: Albuquerque, en: Albuquerque, es: Albuquerque}
  narrativeLocations:
    - {pt: Albuquerque, en: Albuquerque, es: Albuquerque}
  trivia:
    - pt: O plano original era matar Jesse Pinkman na primeira temporada. A atuação de Aaron Paul fez Vince Gilligan mudar de ideia.
      en: Jesse Pinkman was meant to die in the first season. Aaron Paul's performance changed Vince Gilligan's mind.
      es: El plan original era matar a Jesse Pinkman en la primera temporada. La actuación de Aaron Paul hizo que Vince Gilligan cambiara de idea.
    - pt: 'A história se passaria na Califórnia, mas os incentivos fiscais do Novo México a levaram para Albuquerque.'
      en: "The story was written for California, but New Mexico's tax incentives moved it to Albuquerque."
      es: 'La historia iba a transcurrir en California, pero los incentivos fiscales de Nuevo México la llevaron a Albuquerque.'
  artwork:
    light: disc
    terrain: dunes
    motif: erlenmeyer
    colors: ['#0F3D2A', '#B5B032', '#FBF6C8', '#12160A']
    typeface: condensed

- id: 'series:1399'
  originalName: Game of Thrones
  originalLanguage: en
  name: {pt: Game of Thrones, en: Game of Thrones, es: Juego de tronos}
  synopsis:
    pt: 'As grandes casas de Westeros tramam, casam e matam pelo Trono de Ferro, enquanto uma princesa exilada cria dragões do outro lado do mar. Quase ninguém dá ouvidos ao perigo que desperta além da Muralha.'
    en: 'The great houses of Westeros scheme, marry and kill for the Iron Throne while an exiled princess raises dragons across the sea. Few heed the danger waking beyond the Wall.'
    es: 'Las grandes casas de Westeros conspiran, se casan y matan por el Trono de Hierro, mientras una princesa exiliada cría dragones al otro lado del mar. Casi nadie atiende al peligro que despierta más allá del Muro.'
  releaseDate: '2011-04-17'
  runtimeMinutes: 58
  ageRating: '16'
  genreIds: [10765, 18, 10759]
  countryCodes: [US]
  voteCount: 25500
  popularity: 170
  imdbId: tt0944947
  directors:
    - {id: 9813, name: David Benioff, gender: male}
    - {id: 228068, name: D. B. Weiss, gender: male}
  cast:
    - {
        id: 22970,
        name: Peter Dinklage,
        gender: male,
        character: Tyrion Lannister,
      }
    - {id: 239019, name: Kit Harington, gender: male, character: Jon Snow}
    - {
        id: 12795,
        name: Nikolaj Coster-Waldau,
        gender: male,
        character: Jaime Lannister,
      }
    - {
        id: 17286,
        name: Lena Headey,
        gender: female,
        character: Cersei Lannister,
      }
    - {
        id: 1223786,
        name: Emilia Clarke,
        gender: female,
        character: Daenerys Targaryen,
      }
    - {
        id: 1181313,
        name: Maisie Williams,
        gender: female,
        character: Arya Stark,
      }
  offers: {subscription: [1899]}
  seasons:
    - seasonNumber: 1
      airDate: '2011-04-17'
      episodeCount: 10
      episodes:
        - name:
            pt: O Inverno Está Chegando
            en: Winter Is Coming
            es: Se acerca el invierno
          synopsis:
            pt: 'O rei chega a Winterfell com um convite para Ned Stark, e o pequeno Bran vê o que não devia.'
            en: 'The king reaches Winterfell with an offer for Ned Stark, and young Bran sees what he should not.'
            es: 'El rey llega a Winterfell con una oferta para Ned Stark, y el pequeño Bran ve lo que no debía.'
        - name: {pt: A Estrada do Rei, en: The Kingsroad, es: El camino real}
          synopsis:
            pt: 'Os Stark se separam: Ned leva as filhas para o sul e Jon segue para a Muralha.'
            en: 'The Starks part ways: Ned takes his daughters south and Jon rides for the Wall.'
            es: 'Los Stark se separan: Ned lleva a sus hijas al sur y Jon parte hacia el Muro.'
        - name: {pt: Lorde Snow, en: Lord Snow, es: Lord Snow}
          synopsis:
            pt: 'Ned encontra a Coroa endividada, e Arya ganha um professor de esgrima.'
            en: 'Ned finds the Crown deep in debt, and Arya gains a fencing master.'
            es: Ned encuentra a la Corona endeudada y Arya consigue un maestro de esgrima.
        - name:
            pt: 'Aleijados, Bastardos e Coisas Quebradas'
            en: 'Cripples, Bastards, and Broken Things'
            es: 'Tullidos, bastardos y cosas rotas'
        - name:
            pt: O Lobo e o Leão
            en: The Wolf and the Lion
            es: El lobo y el león
        - name:
            pt: Uma Coroa Dourada
            en: A Golden Crown
            es: Una corona de oro
        - name:
            pt: Ganhar ou Morrer
            en: You Win or You Die
            es: Ganas o mueres
        - name:
            pt: A Ponta Afiada
            en: The Pointy End
            es: Por el lado de la punta
        - name: {pt: Baelor, en: Baelor, es: Baelor}
        - name: {pt: Fogo e Sangue, en: Fire and Blood, es: Fuego y sangre}
    - {seasonNumber: 2, airDate: '2012-04-01', episodeCount: 10}
    - {seasonNumber: 3, airDate: '2013-03-31', episodeCount: 10}
    - {seasonNumber: 4, airDate: '2014-04-06', episodeCount: 10}
    - {seasonNumber: 5, airDate: '2015-04-12', episodeCount: 10}
    - {seasonNumber: 6, airDate: '2016-04-24', episodeCount: 10}
    - {seasonNumber: 7, airDate: '2017-07-16', episodeCount: 7}
    - {seasonNumber: 8, airDate: '2019-04-14', episodeCount: 6}
  awards:
    - {award: emmy-drama, year: 2011, outcome: nominated}
    - {award: emmy-drama, year: 2012, outcome: nominated}
    - {award: emmy-drama, year: 2013, outcome: nominated}
    - {award: emmy-drama, year: 2014, outcome: nominated}
    - {award: emmy-drama, year: 2015, outcome: won}
    - {award: emmy-drama, year: 2016, outcome: won}
    - {award: emmy-drama, year: 2018, outcome: won}
    - {award: emmy-drama, year: 2019, outcome: won}
  sourceMaterial:
    name:
      pt: As Crônicas de Gelo e Fogo
      en: A Song of Ice and Fire
      es: Canción de hielo y fuego
    author: George R. R. Martin
  filmingLocations:
    - {pt: Irlanda do Norte, en: Northern Ireland, es: Irlanda del Norte}
    - {pt: Croácia, en: Croatia, es: Croacia}
    - {pt: Islândia, en: Iceland, es: Islandia}
    - {pt: Espanha, en: Spain, es: España}
    - {pt: Marrocos, en: Morocco, es: Marruecos}
    - {pt: Malta, en: Malta, es: Malta}
  narrativeLocations:
    - {pt: Westeros, en: Westeros, es: Westeros}
  trivia:
    - pt: 'O linguista David J. Peterson desenvolveu para a série os idiomas dothraki e alto valiriano, com gramática e vocabulário próprios.'
      en: 'Linguist David J. Peterson built Dothraki and High Valyrian for the show, each with its own grammar and vocabulary.'
      es: 'El lingüista David J. Peterson desarrolló para la serie el dothraki y el alto valyrio, con gramática y vocabulario propios.'
    - pt: 'O primeiro piloto nunca foi ao ar e precisou ser quase todo refilmado. Nele, Daenerys era vivida por Tamzin Merchant.'
      en: The first pilot never aired and was almost entirely reshot. Its Daenerys was Tamzin Merchant.
      es: 'El primer piloto nunca se emitió y se volvió a filmar casi por completo. En él, Daenerys era Tamzin Merchant.'
  artwork:
    light: arch
    terrain: peaks
    motif: stone-throne
    colors: ['#12243F', '#5B8DB5', '#F4F0E2', '#0A1019']
    typeface: smallCaps

- id: 'series:66732'
  originalName: Stranger Things
  originalLanguage: en
  name: {pt: Stranger Things, en: Stranger Things, es: Stranger Things}
  synopsis:
    pt: 'Em 1983, um garoto some na pacata Hawkins e seus amigos saem de bicicleta para procurá-lo. No caminho, encontram uma menina com poderes e a passagem para um mundo sombrio, espelho do nosso.'
    en: 'In 1983 a boy goes missing in sleepy Hawkins, and his friends set out on their bikes to find him. They come across a girl with powers and a gate to a dark mirror of our world.'
    es: 'En 1983, un niño desaparece en el tranquilo Hawkins y sus amigos salen en bicicleta a buscarlo. Encuentran a una niña con poderes y la entrada a un reflejo oscuro de nuestro mundo.'
  releaseDate: '2016-07-15'
  runtimeMinutes: 55
  ageRating: '16'
  genreIds: [18, 10765, 9648]
  countryCodes: [US]
  voteCount: 19800
  popularity: 195
  imdbId: tt4574334
  directors:
    - {id: 1179419, name: Matt Duffer, gender: male}
    - {id: 1179422, name: Ross Duffer, gender: male}
  cast:
    - {id: 1920, name: Winona Ryder, gender: female, character: Joyce Byers}
    - {id: 35029, name: David Harbour, gender: male, character: Jim Hopper}
    - {id: 1356210, name: Millie Bobby Brown, gender: female, character: Eleven}
    - {id: 1442069, name: Finn Wolfhard, gender: male, character: Mike Wheeler}
    - {
        id: 1653291,
        name: Gaten Matarazzo,
        gender: male,
        character: Dustin Henderson,
      }
    - {
        id: 1474123,
        name: Caleb McLaughlin,
        gender: male,
        character: Lucas Sinclair,
      }
  offers: {subscription: [8, 1796]}
  seasons:
    - seasonNumber: 1
      airDate: '2016-07-15'
      episodeCount: 8
      episodes:
        - name:
            pt: O Desaparecimento de Will Byers
            en: The Vanishing of Will Byers
            es: La desaparición de Will Byers
          synopsis:
            pt: 'Will some depois de uma noite de RPG, e uma menina de cabeça raspada aparece numa lanchonete.'
            en: 'Will vanishes after a night of role-playing, and a girl with a shaved head turns up at a diner.'
            es: 'Will desaparece tras una noche de rol, y una niña rapada aparece en una cafetería.'
        - name:
            pt: A Estranha da Maple Street
            en: The Weirdo on Maple Street
            es: La loca de la calle Maple
          synopsis:
            pt: 'Mike esconde a desconhecida no porão, enquanto Joyce jura ter ouvido o filho ao telefone.'
            en: 'Mike hides the stranger in his basement, while Joyce swears she heard her son on the phone.'
            es: 'Mike esconde a la desconocida en el sótano, mientras Joyce jura haber oído a su hijo por teléfono.'
        - name: {pt: Caramba, en: 'Holly, Jolly', es: Luces navideñas}
          synopsis:
            pt: 'Joyce enche a casa de pisca-piscas para falar com Will, e Nancy procura Barb.'
            en: 'Joyce strings up Christmas lights to talk to Will, and Nancy searches for Barb.'
            es: 'Joyce llena la casa de luces para hablar con Will, y Nancy busca a Barb.'
        - name: {pt: O Corpo, en: The Body, es: El cuerpo}
        - name:
            pt: A Pulga e o Acrobata
            en: The Flea and the Acrobat
            es: La pulga y el acróbata
        - name: {pt: O Monstro, en: The Monster, es: El monstruo}
        - name: {pt: A Banheira, en: The Bathtub, es: La bañera}
        - name: {pt: De Ponta-Cabeça, en: The Upside Down, es: El otro lado}
    - {seasonNumber: 2, airDate: '2017-10-27', episodeCount: 9}
    - {seasonNumber: 3, airDate: '2019-07-04', episodeCount: 8}
    - {seasonNumber: 4, airDate: '2022-05-27', episodeCount: 9}
    - {seasonNumber: 5, airDate: '2025-11-26', episodeCount: 8}
  awards:
    - {award: emmy-drama, year: 2017, outcome: nominated}
    - {award: emmy-drama, year: 2018, outcome: nominated}
    - {award: emmy-drama, year: 2020, outcome: nominated}
    - {award: emmy-drama, year: 2022, outcome: nominated}
  filmingLocations:
    - {pt: Atlanta, en: Atlanta, es: Atlanta}
  narrativeLocations:
    - {pt: Indiana, en: Indiana, es: Indiana}
  trivia:
    - pt: 'O projeto se chamava Montauk e se passaria em Long Island, antes de os irmãos Duffer inventarem Hawkins.'
      en: The project was called Montauk and set on Long Island before the Duffer brothers invented Hawkins.
      es: El proyecto se llamaba Montauk y transcurría en Long Island antes de que los hermanos Duffer inventaran Hawkins.
    - pt: 'A quarta temporada levou “Running Up That Hill”, de Kate Bush, ao topo da parada britânica 37 anos depois do lançamento.'
      en: Season four sent Kate Bush's “Running Up That Hill” to the top of the UK chart 37 years after its release.
      es: 'La cuarta temporada llevó “Running Up That Hill”, de Kate Bush, al primer lugar británico 37 años después de su lanzamiento.'
  artwork:
    light: ringedDisc
    terrain: forest
    motif: dutch-bike
    colors: ['#1C0F3A', '#D0283A', '#FFDCC4', '#11060F']
    typeface: serif

- id: 'series:1668'
  originalName: Friends
  originalLanguage: en
  name: {pt: Friends, en: Friends, es: Friends}
  synopsis:
    pt: 'Entre um apartamento de paredes roxas e o sofá do Central Perk, seis jovens de Nova York tropeçam em empregos, namoros e casamentos, sempre com a turma por perto para dar palpite.'
    en: 'Between a purple-walled apartment and the Central Perk couch, six young New Yorkers stumble through jobs, dates and weddings, with the gang always there to weigh in.'
    es: 'Entre un departamento de paredes moradas y el sofá del Central Perk, seis jóvenes de Nueva York tropiezan con empleos, noviazgos y bodas, siempre con el grupo cerca para opinar.'
  releaseDate: '1994-09-22'
  runtimeMinutes: 22
  ageRating: '12'
  genreIds: [35]
  countryCodes: [US]
  voteCount: 8600
  popularity: 120
  imdbId: tt0108778
  directors:
    - {id: 163461, name: Marta Kauffman, gender: female}
    - {id: 1216352, name: David Crane, gender: male}
  cast:
    - {
        id: 4491,
        name: Jennifer Aniston,
        gender: female,
        character: Rachel Green,
      }
    - {id: 14405, name: Courteney Cox, gender: female, character: Monica Geller}
    - {id: 14406, name: Lisa Kudrow, gender: female, character: Phoebe Buffay}
    - {id: 14407, name: Matt LeBlanc, gender: male, character: Joey Tribbiani}
    - {id: 14408, name: Matthew Perry, gender: male, character: Chandler Bing}
    - {id: 14409, name: David Schwimmer, gender: male, character: Ross Geller}
  offers: {subscription: [1899]}
  seasons:
    - seasonNumber: 1
      airDate: '1994-09-22'
      episodeCount: 24
      episodes:
        - name:
            pt: Aquele em que Tudo Começou
            en: The One Where Monica Gets a Roommate
            es: En el que Monica consigue compañera
          synopsis:
            pt: Rachel larga o noivo no altar e entra no café ainda de vestido de noiva.
            en: Rachel leaves her groom at the altar and walks into the coffee shop still in her gown.
            es: Rachel deja al novio en el altar y entra a la cafetería todavía vestida de novia.
        - name:
            pt: Aquele com o Ultrassom no Final
            en: The One with the Sonogram at the End
            es: El de la ecografía al final
          synopsis:
            pt: Ross descobre que a ex-mulher espera um filho dele.
            en: Ross learns that his ex-wife is expecting his child.
            es: Ross descubre que su exesposa espera un hijo suyo.
        - name:
            pt: Aquele com o Dedão
            en: The One with the Thumb
            es: El del pulgar
          synopsis:
            pt: 'Chandler volta a fumar, e Phoebe acha uma surpresa no refrigerante.'
            en: 'Chandler takes up smoking again, and Phoebe finds a surprise in her soda.'
            es: Chandler vuelve a fumar y Phoebe encuentra una sorpresa en su refresco.
        - name:
            pt: Aquele com George Stephanopoulos
            en: The One with George Stephanopoulos
            es: El de George Stephanopoulos
        - name:
            pt: Aquele com o Sabão da Alemanha Oriental
            en: The One with the East German Laundry Detergent
            es: El del detergente de Alemania Oriental
        - name:
            pt: Aquele com o Traseiro
            en: The One with the Butt
            es: El del trasero
        - name:
            pt: Aquele com o Blecaute
            en: The One with the Blackout
            es: El del apagón
        - name:
            pt: Aquele em que a Vovó Morre Duas Vezes
            en: The One Where Nana Dies Twice
            es: En el que la abuela muere dos veces
        - name:
            pt: Aquele em que o Vira-Lata Escapa
            en: The One Where Underdog Gets Away
            es: En el que Supercán se escapa
        - name:
            pt: Aquele com o Macaco
            en: The One with the Monkey
            es: El del mono
        - name:
            pt: Aquele com a Sra. Bing
            en: The One with Mrs. Bing
            es: El de la señora Bing
        - name:
            pt: Aquele com uma Dúzia de Lasanhas
            en: The One with the Dozen Lasagnas
            es: El de la docena de lasañas
        - name:
            pt: Aquele com os Seios
            en: The One with the Boobies
            es: El de los senos
        - name:
            pt: Aquele com os Corações Doces
            en: The One with the Candy Hearts
            es: El de los corazones de caramelo
        - name:
            pt: Aquele com o Cara Chapado
            en: The One with the Stoned Guy
            es: El del tipo drogado
        - name:
            pt: Aquele com Duas Partes (1)
            en: The One with Two Parts (1)
            es: El de las dos partes (1)
        - name:
            pt: Aquele com Duas Partes (2)
            en: The One with Two Parts (2)
            es: El de las dos partes (2)
        - name:
            pt: Aquele com o Pôquer
            en: The One with All the Poker
            es: El del póquer
        - name:
            pt: Aquele em que o Macaco Foge
            en: The One Where the Monkey Gets Away
            es: En el que el mono se escapa
        - name:
            pt: Aquele com o Ortodontista Malvado
            en: The One with the Evil Orthodontist
            es: El del ortodoncista malvado
        - name:
            pt: Aquele com a Falsa Monica
            en: The One with the Fake Monica
            es: El de la falsa Monica
        - name:
            pt: Aquele com o Fator Eca
            en: The One with the Ick Factor
            es: El del factor asco
        - name:
            pt: Aquele com o Nascimento
            en: The One with the Birth
            es: El del nacimiento
        - name:
            pt: Aquele em que Rachel Descobre
            en: The One Where Rachel Finds Out
            es: En el que Rachel se entera
    - {seasonNumber: 2, airDate: '1995-09-21', episodeCount: 24}
    - {seasonNumber: 3, airDate: '1996-09-19', episodeCount: 25}
    - {seasonNumber: 4, airDate: '1997-09-25', episodeCount: 24}
    - {seasonNumber: 5, airDate: '1998-09-24', episodeCount: 24}
    - {seasonNumber: 6, airDate: '1999-09-23', episodeCount: 25}
    - {seasonNumber: 7, airDate: '2000-10-12', episodeCount: 24}
    - {seasonNumber: 8, airDate: '2001-09-27', episodeCount: 24}
    - {seasonNumber: 9, airDate: '2002-09-26', episodeCount: 24}
    - {seasonNumber: 10, airDate: '2003-09-25', episodeCount: 18}
  awards:
    - {award: emmy-comedy, year: 1995, outcome: nominated}
    - {award: emmy-comedy, year: 1996, outcome: nominated}
    - {award: emmy-comedy, year: 1999, outcome: nominated}
    - {award: emmy-comedy, year: 2000, outcome: nominated}
    - {award: emmy-comedy, year: 2002, outcome: won}
    - {award: emmy-comedy, year: 2003, outcome: nominated}
  filmingLocations:
    - {pt: Burbank, en: Burbank, es: Burbank}
  narrativeLocations:
    - {pt: Nova York, en: New York City, es: Nueva York}
  trivia:
    - pt: Os seis protagonistas negociavam o salário juntos e chegaram a US$ 1 milhão cada um por episódio nas duas últimas temporadas.
      en: The six leads bargained as a group and reached $1 million each per episode in the last two seasons.
      es: Los seis protagonistas negociaban juntos y llegaron a un millón de dólares cada uno por episodio en las dos últimas temporadas.
  artwork:
    light: arch
    terrain: skyline
    motif: sofa
    colors: ['#3B1D6E', '#E8833A', '#FFF0CF', '#1A0F26']
    typeface: wide

- id: 'series:2316'
  originalName: The Office
  originalLanguage: en
  name: {pt: The Office, en: The Office, es: The Office}
  synopsis:
    pt: 'Uma equipe de documentário registra o expediente de uma distribuidora de papel em Scranton, onde o gerente quer tanto ser amado que ninguém consegue trabalhar.'
    en: 'A documentary crew records the workday at a Scranton paper supplier, whose manager wants so badly to be loved that nobody gets anything done.'
    es: 'Un equipo de documental registra la jornada de una distribuidora de papel en Scranton, cuyo gerente desea tanto que lo quieran que nadie logra trabajar.'
  releaseDate: '2005-03-24'
  runtimeMinutes: 22
  ageRating: '14'
  genreIds: [35]
  countryCodes: [US]
  voteCount: 4800
  popularity: 110
  imdbId: tt0386676
  directors:
    - {name: Greg Daniels, gender: male}
  cast:
    - {id: 4495, name: Steve Carell, gender: male, character: Michael Scott}
    - {id: 11678, name: Rainn Wilson, gender: male, character: Dwight Schrute}
    - {id: 17697, name: John Krasinski, gender: male, character: Jim Halpert}
    - {id: 51856, name: Jenna Fischer, gender: female, character: Pam Beesly}
    - {id: 107770, name: B.J. Novak, gender: male, character: Ryan Howard}
    - {id: 27105, name: Ed Helms, gender: male, character: Andy Bernard}
  offers: {subscription: [8, 1796, 119, 2100, 1899]}
  seasons:
    - {seasonNumber: 1, airDate: '2005-03-24', episodeCount: 6}
    - {seasonNumber: 2, airDate: '2005-09-20', episodeCount: 22}
    - {seasonNumber: 3, airDate: '2006-09-21', episodeCount: 25}
    - {seasonNumber: 4, airDate: '2007-09-27', episodeCount: 19}
    - {seasonNumber: 5, airDate: '2008-09-25', episodeCount: 28}
    - {seasonNumber: 6, airDate: '2009-09-17', episodeCount: 26}
    - {seasonNumber: 7, airDate: '2010-09-23', episodeCount: 26}
    - {seasonNumber: 8, airDate: '2011-09-22', episodeCount: 24}
    - {seasonNumber: 9, airDate: '2012-09-20', episodeCount: 25}
  awards:
    - {award: emmy-comedy, year: 2006, outcome: won}
    - {award: emmy-comedy, year: 2007, outcome: nominated}
    - {award: emmy-comedy, year: 2008, outcome: nominated}
    - {award: emmy-comedy, year: 2009, outcome: nominated}
    - {award: emmy-comedy, year: 2010, outcome: nominated}
    - {award: emmy-comedy, year: 2011, outcome: nominated}
  filmingLocations:
    - {pt: Los Angeles, en: Los Angeles, es: Los Ángeles}
  narrativeLocations:
    - {pt: Scranton, en: Scranton, es: Scranton}
  artwork:
    light: beam
    terrain: skyline
    motif: stapler
    colors: ['#1D3557', '#62A3C4', '#FFF6DF', '#101822']
    typeface: serif

- id: 'series:71446'
  originalName: La casa de papel
  originalLanguage: es
  name: {pt: La Casa de Papel, en: Money Heist, es: La casa de papel}
  synopsis:
    pt: 'Oito ladrões com nomes de cidades se trancam com reféns na Casa da Moeda da Espanha para imprimir a própria fortuna. Do lado de fora, o Professor previu tudo, menos se apaixonar.'
    en: "Eight thieves named after cities lock themselves in Spain's mint with hostages to print their own fortune. Outside, the Professor has planned for everything but falling in love."
    es: 'Ocho ladrones con nombres de ciudades se encierran con rehenes en la fábrica de moneda de España para imprimir su propia fortuna. Afuera, el Profesor lo previó todo, menos enamorarse.'
  releaseDate: '2017-05-02'
  runtimeMinutes: 55
  ageRating: '16'
  genreIds: [80, 18]
  countryCodes: [ES]
  voteCount: 19200
  popularity: 95
  imdbId: tt6468322
  directors:
    - {name: Álex Pina, gender: male}
  cast:
    - {id: 1042728, name: Úrsula Corberó, gender: female, character: Tokio}
    - {id: 1340020, name: Álvaro Morte, gender: male, character: El Profesor}
    - {name: Itziar Ituño, gender: female, character: Raquel Murillo}
    - {name: Pedro Alonso, gender: male, character: Berlín}
    - {name: Alba Flores, gender: female, character: Nairobi}
    - {name: Miguel Herrán, gender: male, character: Río}
  offers: {subscription: [8, 1796]}
  seasons:
    - {seasonNumber: 1, airDate: '2017-05-02', episodeCount: 15}
    - {seasonNumber: 2, airDate: '2019-07-19', episodeCount: 16}
    - {seasonNumber: 3, airDate: '2021-09-03', episodeCount: 10}
  awards:
    - {award: international-emmy-drama, year: 2018, outcome: won}
  filmingLocations:
    - {pt: Madri, en: Madrid, es: Madrid}
  narrativeLocations:
    - {pt: Madri, en: Madrid, es: Madrid}
  artwork:
    light: disc
    terrain: skyline
    motif: money-stack
    colors: ['#4A0912', '#E0322C', '#FFE9D6', '#180608']
    typeface: condensed

- id: 'series:70523'
  originalName: Dark
  originalLanguage: de
  name: {pt: Dark, en: Dark, es: Dark}
  synopsis:
    pt: 'O sumiço de um menino perto das cavernas de Winden repete um caso de 33 anos antes. Para quatro famílias, procurá-lo é descobrir que passado e futuro estão presos no mesmo nó.'
    en: "A boy's disappearance near the Winden caves repeats a case from 33 years before. Searching for him, four families learn that past and future are tied in one knot."
    es: 'La desaparición de un niño cerca de las cuevas de Winden repite un caso de 33 años atrás. Al buscarlo, cuatro familias descubren que pasado y futuro forman un mismo nudo.'
  releaseDate: '2017-12-01'
  runtimeMinutes: 56
  ageRating: '16'
  genreIds: [80, 18, 10765, 9648]
  countryCodes: [DE]
  voteCount: 7300
  popularity: 70
  imdbId: tt5753856
  directors:
    - {id: 232959, name: Baran bo Odar, gender: male}
    - {name: Jantje Friese, gender: female}
  cast:
    - {name: Louis Hofmann, gender: male, character: Jonas Kahnwald}
    - {id: 142660, name: Lisa Vicari, gender: female, character: Martha Nielsen}
    - {
        id: 213581,
        name: Oliver Masucci,
        gender: male,
        character: Ulrich Nielsen,
      }
    - {name: Karoline Eichhorn, gender: female, character: Charlotte Doppler}
    - {
        id: 73926,
        name: Jördis Triebel,
        gender: female,
        character: Katharina Nielsen,
      }
    - {name: Maja Schöne, gender: female, character: Hannah Kahnwald}
  offers: {subscription: [8, 1796]}
  seasons:
    - {seasonNumber: 1, airDate: '2017-12-01', episodeCount: 10}
    - {seasonNumber: 2, airDate: '2019-06-21', episodeCount: 8}
    - {seasonNumber: 3, airDate: '2020-06-27', episodeCount: 8}
  filmingLocations:
    - {pt: Berlim, en: Berlin, es: Berlín}
  narrativeLocations:
    - {pt: Alemanha, en: Germany, es: Alemania}
  artwork:
    light: arch
    terrain: forest
    motif: triquetra
    colors: ['#0C242B', '#3F8080', '#F8E58C', '#060F11']
    typeface: wide

- id: 'series:87108'
  originalName: Chernobyl
  originalLanguage: en
  name: {pt: Chernobyl, en: Chernobyl, es: Chernobyl}
  synopsis:
    pt: 'Abril de 1986: um reator explode na Ucrânia soviética. Enquanto bombeiros e mineiros arriscam a vida para conter a radiação, um cientista enfrenta o Estado para contar o que deu errado.'
    en: 'April 1986: a reactor explodes in Soviet Ukraine. As firefighters and miners risk their lives to contain the radiation, a scientist defies the state to tell what went wrong.'
    es: 'Abril de 1986: un reactor explota en la Ucrania soviética. Mientras bomberos y mineros arriesgan la vida para contener la radiación, un científico desafía al Estado para contar qué falló.'
  releaseDate: '2019-05-06'
  runtimeMinutes: 65
  ageRating: '16'
  genreIds: [18]
  countryCodes: [US, GB]
  voteCount: 7200
  popularity: 68
  imdbId: tt7366338
  directors:
    - {id: 35796, name: Craig Mazin, gender: male}
  cast:
    - {id: 15440, name: Jared Harris, gender: male, character: Valery Legasov}
    - {
        id: 1640,
        name: Stellan Skarsgård,
        gender: male,
        character: Boris Shcherbina,
      }
    - {id: 1639, name: Emily Watson, gender: female, character: Ulana Khomyuk}
    - {id: 52888, name: Paul Ritter, gender: male, character: Anatoly Dyatlov}
    - {
        id: 1498158,
        name: Jessie Buckley,
        gender: female,
        character: Lyudmilla Ignatenko,
      }
    - {
        id: 1435230,
        name: Adam Nagaitis,
        gender: male,
        character: Vasily Ignatenko,
      }
  offers: {subscription: [1899]}
  seasons:
    - seasonNumber: 1
      airDate: '2019-05-06'
      episodeCount: 5
      episodes:
        - name: {pt: '1:23:45', en: '1:23:45', es: '1:23:45'}
          synopsis:
            pt: 'Na madrugada da explosão, a chefia da usina se recusa a acreditar que o núcleo está exposto.'
            en: "On the night of the blast, the plant's managers refuse to believe that the core is exposed."
            es: 'La madrugada de la explosión, los jefes de la planta se niegan a creer que el núcleo está expuesto.'
        - name:
            pt: 'Por Favor, Mantenham a Calma'
            en: Please Remain Calm
            es: 'Por favor, mantengan la calma'
          synopsis:
            pt: 'Pripyat é evacuada, e três voluntários descem aos porões alagados.'
            en: 'Pripyat is evacuated, and three volunteers wade into the flooded basement.'
            es: Prípiat es evacuada y tres voluntarios bajan a los sótanos inundados.
        - name:
            pt: 'Abra-se, Ó Terra'
            en: 'Open Wide, O Earth'
            es: 'Ábrete, oh tierra'
        - name:
            pt: A Felicidade de Toda a Humanidade
            en: The Happiness of All Mankind
            es: La felicidad de toda la humanidad
        - name: {pt: Vichnaya Pamyat, en: Vichnaya Pamyat, es: Vichnaya Pamyat}
  awards:
    - {award: emmy-limited, year: 2019, outcome: won}
  filmingLocations:
    - {pt: Lituânia, en: Lithuania, es: Lituania}
  narrativeLocations:
    - {pt: Ucrânia, en: Ukraine, es: Ucrania}
    - {pt: Moscou, en: Moscow, es: Moscú}
  trivia:
    - pt: 'Ulana Khomyuk não existiu: a personagem representa os muitos cientistas soviéticos que investigaram o acidente.'
      en: 'Ulana Khomyuk never existed: she stands for the many Soviet scientists who investigated the accident.'
      es: 'Ulana Khomyuk no existió: representa a los muchos científicos soviéticos que investigaron el accidente.'
  artwork:
    light: beam
    terrain: skyline
    motif: gas-mask
    colors: ['#1F3326', '#8CA85A', '#F4F5CE', '#0D120C']
    typeface: condensed

- id: 'series:100088'
  originalName: The Last of Us
  originalLanguage: en
  name: {pt: The Last of Us, en: The Last of Us, es: The Last of Us}
  synopsis:
    pt: 'Duas décadas depois de um fungo derrubar a civilização, um contrabandista de luto aceita cruzar os Estados Unidos com uma adolescente imune. O que era só uma entrega vira tudo o que ele tem.'
    en: 'Two decades after a fungus toppled civilization, a grieving smuggler agrees to cross America with an immune teenager. What began as cargo becomes all he has.'
    es: 'Dos décadas después de que un hongo derribara la civilización, un contrabandista en duelo acepta cruzar Estados Unidos con una adolescente inmune. Lo que era un encargo se vuelve todo lo que tiene.'
  releaseDate: '2023-01-15'
  runtimeMinutes: 55
  ageRating: '16'
  genreIds: [18]
  countryCodes: [US]
  voteCount: 6500
  popularity: 160
  imdbId: tt3581920
  directors:
    - {id: 35796, name: Craig Mazin, gender: male}
    - {name: Neil Druckmann, gender: male}
  cast:
    - {id: 1253360, name: Pedro Pascal, gender: male, character: Joel Miller}
    - {
        id: 1668004,
        name: Bella Ramsey,
        gender: nonBinary,
        character: Ellie Williams,
      }
    - {id: 111016, name: Gabriel Luna, gender: male, character: Tommy Miller}
    - {id: 1428070, name: Isabela Merced, gender: female, character: Dina}
    - {name: Young Mazino, gender: male, character: Jesse}
    - {name: Anna Torv, gender: female, character: Tess}
  offers: {subscription: [1899]}
  seasons:
    - seasonNumber: 1
      airDate: '2023-01-15'
      episodeCount: 9
      episodes:
        - name:
            pt: Quando Estiver Perdido na Escuridão
            en: When You're Lost in the Darkness
            es: Cuando te pierdas en la oscuridad
          synopsis:
            pt: 'Vinte anos após a pior noite de sua vida, Joel recebe a missão de tirar Ellie de Boston.'
            en: 'Twenty years after the worst night of his life, Joel is asked to get Ellie out of Boston.'
            es: 'Veinte años después de la peor noche de su vida, Joel debe sacar a Ellie de Boston.'
        - name: {pt: Infectados, en: Infected, es: Infectados}
          synopsis:
            pt: O caminho passa por um museu onde qualquer ruído pode ser fatal.
            en: The route runs through a museum where any sound can be fatal.
            es: El camino pasa por un museo donde cualquier ruido puede ser fatal.
        - name:
            pt: 'Por Muito, Muito Tempo'
            en: 'Long, Long Time'
            es: 'Mucho, mucho tiempo'
          synopsis:
            pt: 'Bill se preparou para o fim do mundo, mas não para a chegada de Frank.'
            en: 'Bill prepared for the end of the world, but not for Frank.'
            es: 'Bill se preparó para el fin del mundo, pero no para la llegada de Frank.'
        - name:
            pt: 'Por Favor, Segure a Minha Mão'
            en: Please Hold to My Hand
            es: 'Por favor, toma mi mano'
        - name:
            pt: Resistir e Sobreviver
            en: Endure and Survive
            es: Resistir y sobrevivir
        - name: {pt: Parentesco, en: Kin, es: Familia}
        - name:
            pt: O Que Deixamos para Trás
            en: Left Behind
            es: Lo que dejamos atrás
        - name:
            pt: Quando Mais Precisamos
            en: When We Are in Need
            es: Cuando más lo necesitamos
        - name: {pt: Procure a Luz, en: Look for the Light, es: Busca la luz}
    - {seasonNumber: 2, airDate: '2025-04-13', episodeCount: 7}
  awards:
    - {award: emmy-drama, year: 2024, outcome: nominated}
    - {award: emmy-drama, year: 2025, outcome: nominated}
  sourceMaterial:
    name: {pt: The Last of Us, en: The Last of Us, es: The Last of Us}
    author: Naughty Dog
  filmingLocations:
    - {pt: Canadá, en: Canada, es: Canadá}
  narrativeLocations:
    - {pt: Boston, en: Boston, es: Boston}
    - {pt: Seattle, en: Seattle, es: Seattle}
  trivia:
    - pt: 'Ashley Johnson, a Ellie dos videogames, aparece na série como a mãe da personagem.'
      en: "Ashley Johnson, the Ellie of the video games, appears in the show as the character's mother."
      es: 'Ashley Johnson, la Ellie de los videojuegos, aparece en la serie como la madre del personaje.'
  artwork:
    light: ringedDisc
    terrain: skyline
    motif: mushroom-gills
    colors: ['#20351F', '#D08A3C', '#FDEDC8', '#10130A']
    typeface: condensed

- id: 'series:456'
  originalName: The Simpsons
  originalLanguage: en
  name: {pt: Os Simpsons, en: The Simpsons, es: Los Simpson}
  synopsis:
    pt: 'Homer cochila na usina nuclear, Marge segura as pontas, Bart apronta, Lisa protesta e Maggie observa. Da sala dessa família de Springfield, nada na vida americana escapa da piada.'
    en: 'Homer naps at the nuclear plant, Marge holds it together, Bart acts up, Lisa objects and Maggie watches. From this Springfield living room, no part of American life escapes the joke.'
    es: 'Homero duerme en la planta nuclear, Marge sostiene la casa, Bart hace travesuras, Lisa protesta y Maggie observa. Desde esa sala de Springfield, nada de la vida estadounidense se salva del chiste.'
  releaseDate: '1989-12-17'
  runtimeMinutes: 22
  ageRating: '12'
  genreIds: [10751, 16, 35]
  countryCodes: [US]
  voteCount: 10500
  popularity: 130
  imdbId: tt0096697
  directors:
    - {id: 5741, name: Matt Groening, gender: male}
  cast:
    - {id: 198, name: Dan Castellaneta, gender: male, character: Homer Simpson}
    - {id: 199, name: Julie Kavner, gender: female, character: Marge Simpson}
    - {id: 200, name: Nancy Cartwright, gender: female, character: Bart Simpson}
    - {id: 5586, name: Yeardley Smith, gender: female, character: Lisa Simpson}
    - {id: 5587, name: Hank Azaria, gender: male, character: Moe Szyslak}
    - {id: 6008, name: Harry Shearer, gender: male, character: Ned Flanders}
  offers: {subscription: [337]}
  seasons:
    - {seasonNumber: 1, airDate: '1989-12-17', episodeCount: 13}
    - {seasonNumber: 2, airDate: '1990-10-11', episodeCount: 22}
    - {seasonNumber: 3, airDate: '1991-09-19', episodeCount: 24}
    - {seasonNumber: 4, airDate: '1992-09-24', episodeCount: 22}
    - {seasonNumber: 5, airDate: '1993-09-30', episodeCount: 22}
    - {seasonNumber: 6, airDate: '1994-09-04', episodeCount: 25}
    - {seasonNumber: 7, airDate: '1995-09-17', episodeCount: 25}
    - {seasonNumber: 8, airDate: '1996-10-27', episodeCount: 25}
    - {seasonNumber: 9, airDate: '1997-09-21', episodeCount: 25}
    - {seasonNumber: 10, airDate: '1998-08-23', episodeCount: 23}
    - {seasonNumber: 11, airDate: '1999-09-26', episodeCount: 22}
    - {seasonNumber: 12, airDate: '2000-11-01', episodeCount: 21}
    - {seasonNumber: 13, airDate: '2001-11-06', episodeCount: 22}
    - {seasonNumber: 14, airDate: '2002-11-03', episodeCount: 22}
    - {seasonNumber: 15, airDate: '2003-11-02', episodeCount: 22}
    - {seasonNumber: 16, airDate: '2004-11-07', episodeCount: 21}
    - {seasonNumber: 17, airDate: '2005-09-11', episodeCount: 22}
    - {seasonNumber: 18, airDate: '2006-09-10', episodeCount: 22}
    - {seasonNumber: 19, airDate: '2007-09-23', episodeCount: 20}
    - {seasonNumber: 20, airDate: '2008-09-28', episodeCount: 21}
    - {seasonNumber: 21, airDate: '2009-09-27', episodeCount: 23}
    - {seasonNumber: 22, airDate: '2010-09-26', episodeCount: 22}
    - {seasonNumber: 23, airDate: '2011-09-25', episodeCount: 22}
    - {seasonNumber: 24, airDate: '2012-09-30', episodeCount: 22}
    - {seasonNumber: 25, airDate: '2013-09-29', episodeCount: 22}
    - {seasonNumber: 26, airDate: '2014-09-28', episodeCount: 22}
    - {seasonNumber: 27, airDate: '2015-09-27', episodeCount: 22}
    - {seasonNumber: 28, airDate: '2016-09-25', episodeCount: 22}
    - {seasonNumber: 29, airDate: '2017-10-01', episodeCount: 21}
    - {seasonNumber: 30, airDate: '2018-09-30', episodeCount: 23}
    - {seasonNumber: 31, airDate: '2019-09-29', episodeCount: 22}
    - {seasonNumber: 32, airDate: '2020-09-27', episodeCount: 22}
    - {seasonNumber: 33, airDate: '2021-09-26', episodeCount: 22}
    - {seasonNumber: 34, airDate: '2022-09-25', episodeCount: 22}
    - {seasonNumber: 35, airDate: '2023-10-01', episodeCount: 18}
    - {seasonNumber: 36, airDate: '2024-09-29', episodeCount: 18}
  narrativeLocations:
    - {pt: Springfield, en: Springfield, es: Springfield}
  trivia:
    - pt: 'Matt Groening batizou Homer, Marge, Lisa e Maggie com os nomes de seus pais e de duas irmãs.'
      en: 'Matt Groening named Homer, Marge, Lisa and Maggie after his parents and two of his sisters.'
      es: 'Matt Groening tomó los nombres de Homero, Marge, Lisa y Maggie de sus padres y de dos hermanas.'
  artwork:
    light: ringedDisc
    terrain: skyline
    motif: donut
    colors: ['#14508F', '#F2C230', '#FFF8D9', '#141A2B']
    typeface: wide

- id: 'series:47'
  originalName: El Chavo del Ocho
  originalLanguage: es
  name: {pt: Chaves, en: El Chavo del Ocho, es: El Chavo del 8}
  synopsis:
    pt: 'Um órfão que se esconde num barril e sonha com sanduíche de presunto vira a vila de cabeça para baixo, sempre sem querer querendo. Quem paga o pato costuma ser o Seu Madruga, que já deve 14 meses de aluguel.'
    en: 'An orphan who hides in a barrel and dreams of ham sandwiches upends his tenement, always accidentally on purpose. The blame usually lands on Don Ramón, already 14 months behind on rent.'
    es: 'Un huérfano que se esconde en un barril y sueña con tortas de jamón pone la vecindad de cabeza, siempre sin querer queriendo. Suele pagarlo Don Ramón, que ya debe 14 meses de renta.'
  releaseDate: '1973-02-26'
  runtimeMinutes: 25
  ageRating: 'L'
  genreIds: [35, 10751]
  countryCodes: [MX]
  voteCount: 1900
  popularity: 80
  imdbId: tt0229889
  directors:
    - {name: Roberto Gómez Bolaños, gender: male}
  cast:
    - {name: Roberto Gómez Bolaños, gender: male, character: Chaves}
    - {name: Carlos Villagrán, gender: male, character: Quico}
    - {name: Ramón Valdés, gender: male, character: Seu Madruga}
    - {
        name: María Antonieta de las Nieves,
        gender: female,
        character: Chiquinha,
      }
    - {name: Florinda Meza, gender: female, character: Dona Florinda}
    - {name: Rubén Aguirre, gender: male, character: Professor Girafales}
  offers: {subscription: [119, 2100, 307]}
  # Sources disagree on episodeCount because episodes are lost. From season 2,
  # airDate has month precision.
  seasons:
    - {seasonNumber: 1, airDate: '1973-02-26', episodeCount: 26}
    - {seasonNumber: 2, airDate: '1974-02-01', episodeCount: 34}
    - {seasonNumber: 3, airDate: '1975-01-01', episodeCount: 35}
    - {seasonNumber: 4, airDate: '1976-01-01', episodeCount: 38}
    - {seasonNumber: 5, airDate: '1977-01-01', episodeCount: 44}
    - {seasonNumber: 6, airDate: '1978-01-01', episodeCount: 34}
    - {seasonNumber: 7, airDate: '1979-01-01', episodeCount: 48}
  filmingLocations:
    - {pt: Cidade do México, en: Mexico City, es: Ciudad de México}
  trivia:
    - pt: 'A série estreou no Brasil em 1984, dentro do programa do Bozo, na emissora de Silvio Santos.'
      en: "The show reached Brazil in 1984, as part of the Bozo program on Silvio Santos's network."
      es: 'La serie llegó a Brasil en 1984, dentro del programa de Bozo, en el canal de Silvio Santos.'
  artwork:
    light: arch
    terrain: skyline
    motif: barrel
    colors: ['#1E4D3A', '#E39B34', '#FFF2CE', '#1F140A']
    typeface: wide

- id: 'series:1429'
  originalName: 進撃の巨人
  originalLanguage: ja
  name: {pt: Attack on Titan, en: Attack on Titan, es: Ataque a los titanes}
  synopsis:
    pt: 'Quando gigantes devoradores de gente rompem a muralha de sua cidade, Eren jura exterminar todos eles. Cada vitória, porém, desmente um pouco do que lhe ensinaram sobre o mundo lá fora.'
    en: "When man-eating giants breach his town's wall, Eren vows to wipe them all out. Yet each victory unravels more of what he was taught about the world outside."
    es: 'Cuando gigantes devoradores de personas rompen la muralla de su ciudad, Eren jura exterminarlos. Pero cada victoria desmiente algo de lo que le enseñaron sobre el mundo exterior.'
  releaseDate: '2013-04-07'
  runtimeMinutes: 24
  ageRating: '18'
  genreIds: [16, 10765, 10759]
  countryCodes: [JP]
  voteCount: 7000
  popularity: 105
  imdbId: tt2560140
  directors:
    - {name: Hajime Isayama, gender: male}
  cast:
    - {id: 149894, name: Yuki Kaji, gender: male, character: Eren Yeager}
    - {
        id: 1224288,
        name: Yui Ishikawa,
        gender: female,
        character: Mikasa Ackerman,
      }
    - {id: 90135, name: Marina Inoue, gender: female, character: Armin Arlert}
    - {id: 93801, name: Hiroshi Kamiya, gender: male, character: Levi}
    - {id: 1241498, name: Daisuke Ono, gender: male, character: Erwin Smith}
    - {id: 81243, name: Romi Park, gender: female, character: Hange Zoë}
  offers: {subscription: [283]}
  seasons:
    - {seasonNumber: 1, airDate: '2013-04-07', episodeCount: 25}
    - {seasonNumber: 2, airDate: '2017-04-01', episodeCount: 12}
    - {seasonNumber: 3, airDate: '2018-07-23', episodeCount: 22}
    - {seasonNumber: 4, airDate: '2020-12-07', episodeCount: 28}
  sourceMaterial:
    name: {pt: Ataque dos Titãs, en: Attack on Titan, es: Ataque a los titanes}
    author: Hajime Isayama
  artwork:
    light: disc
    terrain: skyline
    motif: giant
    colors: ['#40160F', '#D9622B', '#FFE5BC', '#170B07']
    typeface: smallCaps

- id: 'series:119051'
  originalName: Wednesday
  originalLanguage: en
  name: {pt: Wandinha, en: Wednesday, es: Merlina}
  synopsis:
    pt: 'Expulsa por soltar piranhas na piscina do colégio, a filha dos Addams vai parar num internato para excluídos. Uma série de assassinatos a anima; a colega de quarto sorridente, nem tanto.'
    en: 'Expelled for loosing piranhas in the school pool, the Addams daughter lands at a boarding school for outcasts. A string of murders cheers her up; her sunny roommate does not.'
    es: 'Expulsada por soltar pirañas en la piscina escolar, la hija de los Addams termina en un internado para marginados. Una serie de asesinatos la anima; su sonriente compañera de cuarto, no tanto.'
  releaseDate: '2022-11-23'
  runtimeMinutes: 52
  ageRating: '16'
  genreIds: [10765, 9648, 35]
  countryCodes: [US]
  voteCount: 9800
  popularity: 175
  imdbId: tt13443470
  directors:
    - {id: 18924, name: Alfred Gough, gender: male}
    - {id: 18923, name: Miles Millar, gender: male}
  cast:
    - {
        id: 974169,
        name: Jenna Ortega,
        gender: female,
        character: Wednesday Addams,
      }
    - {id: 2604515, name: Emma Myers, gender: female, character: Enid Sinclair}
    - {id: 1911865, name: Hunter Doohan, gender: male, character: Tyler Galpin}
    - {name: Joy Sunday, gender: female, character: Bianca Barclay}
    - {
        id: 1011904,
        name: Gwendoline Christie,
        gender: female,
        character: Larissa Weems,
      }
    - {
        id: 1922,
        name: Catherine Zeta-Jones,
        gender: female,
        character: Morticia Addams,
      }
  offers: {subscription: [8, 1796]}
  seasons:
    - {seasonNumber: 1, airDate: '2022-11-23', episodeCount: 8}
    - {seasonNumber: 2, airDate: '2025-08-06', episodeCount: 8}
  awards:
    - {award: emmy-comedy, year: 2024, outcome: nominated}
  sourceMaterial:
    name: {pt: A Família Addams, en: The Addams Family, es: Los locos Addams}
    author: Charles Addams
  filmingLocations:
    - {pt: Romênia, en: Romania, es: Rumania}
    - {pt: Irlanda, en: Ireland, es: Irlanda}
  narrativeLocations:
    - {pt: Vermont, en: Vermont, es: Vermont}
  artwork:
    light: arch
    terrain: forest
    motif: raven
    colors: ['#1B1238', '#7454B3', '#F1E8F0', '#0B0815']
    typeface: smallCaps

- id: 'series:60574'
  originalName: Peaky Blinders
  originalLanguage: en
  name:
    pt: 'Peaky Blinders: Sangue, Apostas e Navalhas'
    en: Peaky Blinders
    es: Peaky Blinders
  synopsis:
    pt: 'De volta das trincheiras, Tommy Shelby decide que as apostas ilegais de Birmingham são pouco para sua família. A escalada o põe na mira da polícia, da máfia e do governo britânico.'
    en: "Back from the trenches, Tommy Shelby decides that Birmingham's illegal betting is too small for his family. His climb draws the police, the Mafia and the British government."
    es: 'De vuelta de las trincheras, Tommy Shelby decide que las apuestas ilegales de Birmingham son poco para su familia. Su ascenso lo pone en la mira de la policía, la mafia y el gobierno británico.'
  releaseDate: '2013-09-12'
  runtimeMinutes: 58
  ageRating: '18'
  genreIds: [18, 80]
  countryCodes: [GB]
  voteCount: 10600
  popularity: 100
  imdbId: tt2442560
  directors:
    - {id: 23227, name: Steven Knight, gender: male}
  cast:
    - {id: 2037, name: Cillian Murphy, gender: male, character: Thomas Shelby}
    - {id: 220448, name: Paul Anderson, gender: male, character: Arthur Shelby}
    - {id: 15737, name: Helen McCrory, gender: female, character: Polly Gray}
    - {id: 1088620, name: Sophie Rundle, gender: female, character: Ada Shelby}
    - {id: 1508313, name: Finn Cole, gender: male, character: Michael Gray}
    - {id: 2524, name: Tom Hardy, gender: male, character: Alfie Solomons}
  offers: {subscription: [8, 1796]}
  seasons:
    - {seasonNumber: 1, airDate: '2013-09-12', episodeCount: 6}
    - {seasonNumber: 2, airDate: '2014-10-02', episodeCount: 6}
    - {seasonNumber: 3, airDate: '2016-05-05', episodeCount: 6}
    - {seasonNumber: 4, airDate: '2017-11-15', episodeCount: 6}
    - {seasonNumber: 5, airDate: '2019-08-25', episodeCount: 6}
    - {seasonNumber: 6, airDate: '2022-02-27', episodeCount: 6}
  filmingLocations:
    - {pt: Liverpool, en: Liverpool, es: Liverpool}
  narrativeLocations:
    - {pt: Birmingham, en: Birmingham, es: Birmingham}
  artwork:
    light: disc
    terrain: skyline
    motif: horse-head
    colors: ['#182430', '#B0693A', '#F7E3C3', '#0E0D10']
    typeface: smallCaps

- id: 'series:136315'
  originalName: The Bear
  originalLanguage: en
  name: {pt: O Urso, en: The Bear, es: El oso}
  synopsis:
    pt: 'Um chef premiado volta a Chicago para tocar a lanchonete que o irmão deixou ao morrer. Junto com o fogão, herda dívidas, uma equipe desconfiada e um luto que não cabe na cozinha.'
    en: 'An acclaimed chef returns to Chicago to run the sandwich shop his late brother left him. With the stove come debts, a wary crew and more grief than the kitchen can hold.'
    es: 'Un chef premiado vuelve a Chicago para llevar el local de sándwiches de su difunto hermano. Con la estufa hereda deudas, un equipo desconfiado y un duelo que no cabe en la cocina.'
  releaseDate: '2022-06-23'
  runtimeMinutes: 32
  ageRating: '16'
  genreIds: [18, 35]
  countryCodes: [US]
  voteCount: 1600
  popularity: 115
  imdbId: tt14452776
  directors:
    - {name: Christopher Storer, gender: male}
  cast:
    - {
        id: 206905,
        name: Jeremy Allen White,
        gender: male,
        character: Carmy Berzatto,
      }
    - {
        id: 21042,
        name: Ebon Moss-Bachrach,
        gender: male,
        character: Richie Jerimovich,
      }
    - {id: 2195140, name: Ayo Edebiri, gender: female, character: Sydney Adamu}
    - {id: 2320708, name: Lionel Boyce, gender: male, character: Marcus Brooks}
    - {
        id: 59693,
        name: Liza Colón-Zayas,
        gender: female,
        character: Tina Marrero,
      }
    - {
        id: 1240486,
        name: Abby Elliott,
        gender: female,
        character: Natalie Berzatto,
      }
  offers: {subscription: [337]}
  seasons:
    - {seasonNumber: 1, airDate: '2022-06-23', episodeCount: 8}
    - {seasonNumber: 2, airDate: '2023-06-22', episodeCount: 10}
    - {seasonNumber: 3, airDate: '2024-06-26', episodeCount: 10}
    - {seasonNumber: 4, airDate: '2025-06-25', episodeCount: 10}
  awards:
    - {award: emmy-comedy, year: 2024, outcome: won}
    - {award: emmy-comedy, year: 2025, outcome: nominated}
  filmingLocations:
    - {pt: Chicago, en: Chicago, es: Chicago}
  narrativeLocations:
    - {pt: Chicago, en: Chicago, es: Chicago}
  artwork:
    light: beam
    terrain: skyline
    motif: chef-toque
    colors: ['#0D2259', '#3470D1', '#FFF1D8', '#080E20']
    typeface: condensed

- id: 'series:82856'
  originalName: The Mandalorian
  originalLanguage: en
  name: {pt: O Mandaloriano, en: The Mandalorian, es: The Mandalorian}
  synopsis:
    pt: 'Nos confins da galáxia, depois da queda do Império, um caçador de recompensas quebra as regras do ofício para proteger seu alvo: uma criança verde, de orelhas enormes, que sabe usar a Força.'
    en: "On the galaxy's fringe after the Empire's fall, a bounty hunter breaks the rules of his trade to protect his target: a green, big-eared child who can use the Force."
    es: 'En los confines de la galaxia, tras la caída del Imperio, un cazarrecompensas rompe las reglas del oficio para proteger a su objetivo: un niño verde y orejón que sabe usar la Fuerza.'
  releaseDate: '2019-11-12'
  runtimeMinutes: 40
  ageRating: '14'
  genreIds: [10765, 10759, 18]
  countryCodes: [US]
  voteCount: 10600
  popularity: 98
  imdbId: tt8111088
  directors:
    - {id: 15277, name: Jon Favreau, gender: male}
  cast:
    - {id: 1253360, name: Pedro Pascal, gender: male, character: Din Djarin}
    - {
        id: 51798,
        name: Katee Sackhoff,
        gender: female,
        character: Bo-Katan Kryze,
      }
    - {id: 1101, name: Carl Weathers, gender: male, character: Greef Karga}
    - {id: 4808, name: Giancarlo Esposito, gender: male, character: Moff Gideon}
    - {id: 78452, name: Gina Carano, gender: female, character: Cara Dune}
  offers: {subscription: [337]}
  seasons:
    - {seasonNumber: 1, airDate: '2019-11-12', episodeCount: 8}
    - {seasonNumber: 2, airDate: '2020-10-30', episodeCount: 8}
    - {seasonNumber: 3, airDate: '2023-03-01', episodeCount: 8}
  awards:
    - {award: emmy-drama, year: 2020, outcome: nominated}
    - {award: emmy-drama, year: 2021, outcome: nominated}
  artwork:
    light: ringedDisc
    terrain: dunes
    motif: barbute
    colors: ['#26304F', '#DB8C52', '#FFEFD2', '#1B110E']
    typeface: wide

- id: 'series:87739'
  originalName: The Queen's Gambit
  originalLanguage: en
  name: {pt: O Gambito da Rainha, en: The Queen's Gambit, es: Gambito de dama}
  synopsis:
    pt: 'No porão de um orfanato, Beth Harmon aprende xadrez com o zelador e revela um talento assombroso. Para vencer os soviéticos, terá de encarar antes a dependência de calmantes e álcool.'
    en: 'In an orphanage basement, Beth Harmon learns chess from the janitor and shows a startling gift. To beat the Soviets, she must first face her dependence on pills and drink.'
    es: 'En el sótano de un orfanato, Beth Harmon aprende ajedrez con el conserje y revela un talento asombroso. Para vencer a los soviéticos, antes debe enfrentar su adicción a los calmantes y al alcohol.'
  releaseDate: '2020-10-23'
  runtimeMinutes: 56
  ageRating: '16'
  genreIds: [18]
  countryCodes: [US]
  voteCount: 5000
  popularity: 58
  imdbId: tt10048342
  directors:
    - {id: 2199, name: Scott Frank, gender: male}
    - {id: 589662, name: Allan Scott, gender: male}
  cast:
    - {
        id: 1397778,
        name: Anya Taylor-Joy,
        gender: female,
        character: Beth Harmon,
      }
    - {id: 121718, name: Bill Camp, gender: male, character: William Shaibel}
    - {id: 2042908, name: Moses Ingram, gender: female, character: Jolene}
    - {
        id: 177532,
        name: Marielle Heller,
        gender: female,
        character: Alma Wheatley,
      }
    - {id: 10982, name: Harry Melling, gender: male, character: Harry Beltik}
    - {
        id: 25663,
        name: Thomas Brodie-Sangster,
        gender: male,
        character: Benny Watts,
      }
  offers: {subscription: [8, 1796]}
  seasons:
    - {seasonNumber: 1, airDate: '2020-10-23', episodeCount: 7}
  awards:
    - {award: emmy-limited, year: 2021, outcome: won}
  sourceMaterial:
    name:
      pt: O Gambito da Rainha
      en: The Queen's Gambit
      es: Gambito de dama
    author: Walter Tevis
  filmingLocations:
    - {pt: Berlim, en: Berlin, es: Berlín}
  narrativeLocations:
    - {pt: Kentucky, en: Kentucky, es: Kentucky}
    - {pt: Moscou, en: Moscow, es: Moscú}
  artwork:
    light: arch
    terrain: skyline
    motif: chess-queen
    colors: ['#123B3A', '#C9744A', '#FCEBD5', '#0E1615']
    typeface: serif

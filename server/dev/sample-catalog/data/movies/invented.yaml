- id: 'movie:99000001'
  originalName: A Última Sessão do Cine Aurora
  originalLanguage: pt
  name:
    pt: A Última Sessão do Cine Aurora
    en: Last Show at the Aurora
    es: La última función del Cine Aurora
  synopsis:
    pt: 'Na semana em que o cinema da cidade vai fechar, o velho projecionista acha um rolo sem etiqueta com imagens da mulher que amou. Ele e a neta têm cinco dias para descobrir quem filmou aquilo.'
    en: 'In the week the town cinema is to close, its old projectionist finds an unlabeled reel of the woman he loved. He and his granddaughter have five days to learn who shot it.'
    es: 'La semana en que cierra el cine del pueblo, el viejo proyeccionista halla un rollo sin etiqueta con imágenes de la mujer que amó. Él y su nieta tienen cinco días para descubrir quién lo filmó.'
  releaseOffsetDays: 0
  runtimeMinutes: 112
  ageRating: '10'
  genreIds: [18, 35]
  countryCodes: [BR]
  voteCount: 0
  popularity: 58
  directors:
    - {name: Marília Tavares Quintão, gender: female}
  cast:
    - {name: Olavo Brandão Serpa, gender: male, character: Seu Nestor}
    - {name: Luara Pimentel Reis, gender: female, character: Bia}
    - {name: Dalva Monteserra, gender: female, character: Iolanda}
    - {name: Caetano Vilarim, gender: male, character: Rubens}
    - {name: Neide Albuquerque Paz, gender: female, character: Dona Cida}
  offers: {}
  artwork:
    light: beam
    terrain: skyline
    motif: film-projector
    colors: ['#3A1230', '#D9713F', '#FFEFCB', '#190A12']
    typeface: serif

- id: 'movie:99000002'
  originalName: The Silent Perihelion
  originalLanguage: en
  name: {pt: Periélio, en: The Silent Perihelion, es: Perihelio}
  synopsis:
    pt: 'Sozinha numa estação que orbita o Sol, uma engenheira passa a receber mensagens com a própria voz, enviadas oito minutos no futuro. A mais recente pede que ela não abra a escotilha.'
    en: 'Alone on a station orbiting the Sun, an engineer starts receiving messages in her own voice, sent from eight minutes ahead. The latest begs her not to open the hatch.'
    es: 'Sola en una estación que orbita el Sol, una ingeniera recibe mensajes con su propia voz, enviados desde ocho minutos en el futuro. El último le pide que no abra la escotilla.'
  releaseOffsetDays: 0
  runtimeMinutes: 128
  ageRating: '12'
  genreIds: [878, 53]
  countryCodes: [US, GB]
  voteCount: 0
  popularity: 60
  directors:
    - {name: Anders Whitlocke, gender: male}
  cast:
    - {name: Imara Kestrel, gender: female, character: Nora Vance}
    - {name: Tobias Renwright, gender: male, character: Elias Boone}
    - {name: Sunita Halloway, gender: female, character: Priya Rao}
    - {name: Declan Marchbanks, gender: male, character: Owen Pike}
    - {name: Odile Farrowby, gender: female, character: Vesper}
  offers: {}
  artwork:
    light: ringedDisc
    terrain: dunes
    motif: satellite-communication
    colors: ['#240D33', '#EE5A24', '#FFF0BF', '#13070F']
    typeface: wide

- id: 'movie:99000003'
  originalName: Capitã Capivara
  originalLanguage: pt
  name: {pt: Capitã Capivara, en: Captain Capybara, es: Capitana Capibara}
  synopsis:
    pt: 'Quando o rio amanhece seco, o bicho mais sossegado do brejo assume um barco encalhado e uma tripulação de medrosos. A missão é subir até a nascente e trazer a água de volta.'
    en: 'When the river runs dry overnight, the calmest creature in the marsh takes on a stranded boat and a timid crew. Their mission is to reach the spring and bring the water back.'
    es: 'Cuando el río amanece seco, el animal más tranquilo del pantano se hace cargo de un barco varado y una tripulación miedosa. La misión es llegar al manantial y traer el agua de vuelta.'
  releaseOffsetDays: 0
  runtimeMinutes: 88
  ageRating: 'L'
  genreIds: [16, 10751, 12]
  countryCodes: [BR]
  voteCount: 0
  popularity: 47
  directors:
    - {name: Ícaro Bastos Lemgruber, gender: male}
  cast:
    - {name: Tainá Vasconcelos Prado, gender: female, character: Filomena}
    - {name: Juca Sarmento Leal, gender: male, character: Tuiú}
    - {name: Benício Arruda Falcão, gender: male, character: Jacaré Jair}
    - {name: Mel Figueiró, gender: female, character: Lili Lontra}
    - {name: Zuleica Paranhos, gender: female, character: Dona Sucuri}
  offers: {}
  artwork:
    light: disc
    terrain: sea
    motif: capybara
    colors: ['#0F5257', '#6CC48A', '#FFF8CF', '#0B211D']
    typeface: wide

- id: 'movie:99000004'
  originalName: El faro de las viudas
  originalLanguage: es
  name:
    pt: O Farol das Viúvas
    en: The Widows' Lighthouse
    es: El faro de las viudas
  synopsis:
    pt: 'Uma perita chega a uma ilha da Patagônia para investigar um naufrágio sem corpos. As moradoras contam todas a mesma história, palavra por palavra.'
    en: 'An investigator lands on a Patagonian island to look into a shipwreck with no bodies. The women who live there all tell the same story, word for word.'
    es: 'Una perita llega a una isla de la Patagonia para investigar un naufragio sin cuerpos. Todas las habitantes cuentan la misma historia, palabra por palabra.'
  releaseOffsetDays: -3
  runtimeMinutes: 106
  ageRating: '14'
  genreIds: [9648, 53]
  countryCodes: [AR, CL]
  voteCount: 0
  popularity: 39
  directors:
    - {name: Amparo Etchegoyen Ruiz, gender: female}
  cast:
    - {name: Malena Irigaray Soto, gender: female, character: Inés Roldán}
    - {name: Ofelia Zubizarreta Paz, gender: female, character: Doña Elvira}
    - {name: Lisandro Quiroga Vidal, gender: male, character: Comisario Funes}
    - {name: Jacinta Olmedo Ferrán, gender: female, character: Rosa}
    - {name: Bautista Larrañeta, gender: male, character: Tomás}
  offers: {subscription: [119, 2100]}
  artwork:
    light: beam
    terrain: sea
    motif: lighthouse
    colors: ['#0B2238', '#3C7C96', '#F6EFD3', '#060E16']
    typeface: smallCaps

- id: 'movie:99000005'
  originalName: Sanfona para Dois
  originalLanguage: pt
  name: {pt: Sanfona para Dois, en: Accordion for Two, es: Acordeón para dos}
  synopsis:
    pt: 'Separados há dez anos, dois ex-parceiros de forró herdam do mestre o mesmo instrumento. Para decidir quem fica com ele, terão de cumprir juntos uma última turnê de São João.'
    en: 'Ten years after splitting up, two former forró partners inherit the same instrument from their teacher. To settle who keeps it, they must play one last June festival tour together.'
    es: 'Separados hace diez años, dos excompañeros de forró heredan de su maestro el mismo instrumento. Para decidir quién se lo queda, deben cumplir juntos una última gira de San Juan.'
  releaseOffsetDays: -1
  runtimeMinutes: 101
  ageRating: '12'
  genreIds: [10749, 35, 10402]
  countryCodes: [BR]
  voteCount: 0
  popularity: 42
  directors:
    - {name: Severo Cavalcanti Lins, gender: male}
  cast:
    - {name: Jussara Feitosa Brito, gender: female, character: Rosinha}
    - {name: Damião Queiroga Neto, gender: male, character: Zeca}
    - {name: Socorro Valadares Luz, gender: female, character: Tia Nenê}
    - {name: Aldo Siqueira Pontual, gender: male, character: Biu}
    - {name: Ravi Gondim Teles, gender: male, character: Miudinho}
  offers: {}
  artwork:
    light: ringedDisc
    terrain: dunes
    motif: accordion
    colors: ['#4A1850', '#F0923A', '#FFF3CE', '#1F0E16']
    typeface: serif

- id: 'movie:99000006'
  originalName: The Hollow Orchard
  originalLanguage: en
  name: {pt: O Pomar Oco, en: The Hollow Orchard, es: El huerto hueco}
  synopsis:
    pt: 'Duas irmãs voltam à fazenda da família e encontram as macieiras carregadas em pleno inverno. A cada fruta colhida, uma delas perde uma lembrança.'
    en: 'Two sisters return to the family farm and find the apple trees laden in midwinter. With every fruit they pick, one of them loses a memory.'
    es: 'Dos hermanas vuelven a la granja familiar y encuentran los manzanos cargados en pleno invierno. Con cada fruta que cortan, una de ellas pierde un recuerdo.'
  releaseOffsetDays: 2
  runtimeMinutes: 97
  ageRating: '16'
  genreIds: [27, 9648]
  countryCodes: [IE]
  voteCount: 0
  popularity: 36
  directors:
    - {name: Niamh Corrigan-Vale, gender: female}
  cast:
    - {name: Elspeth Dunmorrow, gender: female, character: Maeve}
    - {name: Orla Fennimore, gender: female, character: Bridget}
    - {name: Cathal Wrenfield, gender: male, character: Father Doyle}
    - {name: Agnes Tolliver-Shaw, gender: female, character: Nan}
    - {name: Rory Ashgrove, gender: male, character: Finn}
  offers: {}
  artwork:
    light: arch
    terrain: forest
    motif: shiny-apple
    colors: ['#1A0F1F', '#9C2B3A', '#F3E2CE', '#0C060A']
    typeface: smallCaps

- id: 'movie:99000007'
  originalName: 凧の郵便局
  originalLanguage: ja
  name:
    pt: O Correio das Pipas
    en: The Kite Post Office
    es: El correo de las cometas
  synopsis:
    pt: 'Numa vila nas montanhas, as cartas para quem já morreu sobem ao céu presas a uma linha. Uma aprendiz de carteira vê tudo mudar no dia em que uma delas desce com resposta.'
    en: 'In a mountain village, letters to the dead are flown skyward on a string. Everything changes for an apprentice mail carrier the day one comes down with a reply.'
    es: 'En una aldea de montaña, las cartas para los muertos suben al cielo atadas a un hilo. Todo cambia para una aprendiz de cartera el día en que una baja con respuesta.'
  releaseOffsetDays: 7
  runtimeMinutes: 104
  ageRating: 'L'
  genreIds: [16, 14, 18]
  countryCodes: [JP]
  voteCount: 0
  popularity: 45
  directors:
    - {name: Koharu Minasegawa, gender: female}
  cast:
    - {name: Suzune Amakawa, gender: female, character: Hina}
    - {name: Itsuki Morinaka, gender: male, character: Sota}
    - {name: Genzo Takamizu, gender: male, character: Goro}
    - {name: Chiyo Harukaze, gender: female, character: Ume}
    - {name: Nagisa Shirotani, gender: female, character: Aki}
  offers: {}
  artwork:
    light: disc
    terrain: peaks
    motif: kite
    colors: ['#27488F', '#F0A3A0', '#FFF7E6', '#151A36']
    typeface: serif

- id: 'movie:99000008'
  originalName: Expresso Mantiqueira
  originalLanguage: pt
  name:
    pt: Expresso Mantiqueira
    en: Mantiqueira Express
    es: Expreso Mantiqueira
  synopsis:
    pt: 'Em 1932, uma maquinista precisa cruzar a serra em guerra com um vagão de ouro e doze passageiros. Um deles embarcou para garantir que o trem não saia do túnel.'
    en: 'In 1932, an engine driver must cross a mountain range at war with a carload of gold and twelve passengers. One of them boarded to make sure the train never leaves the tunnel.'
    es: 'En 1932, una maquinista debe cruzar la sierra en guerra con un vagón de oro y doce pasajeros. Uno de ellos subió para asegurarse de que el tren no salga del túnel.'
  releaseOffsetDays: 21
  runtimeMinutes: 121
  ageRating: '14'
  genreIds: [28, 12, 36]
  countryCodes: [BR]
  voteCount: 0
  popularity: 52
  directors:
    - {name: Heitor Malheiros Dutra, gender: male}
  cast:
    - {name: Cecília Drummond Sales, gender: female, character: Alzira}
    - {name: Vicente Amarante Rocha, gender: male, character: Tenente Brito}
    - {name: Joaquim Noronha Baptista, gender: male, character: Tião}
    - {name: Eugênia Portocarrero Lima, gender: female, character: Madame Odete}
    - {name: Lauro Bittencourt Maia, gender: male, character: Doutor Peçanha}
  offers: {}
  artwork:
    light: ringedDisc
    terrain: peaks
    motif: steam-locomotive
    colors: ['#17332E', '#C7963E', '#FDF0CC', '#0E130E']
    typeface: condensed

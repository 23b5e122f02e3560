- id: 'series:99000009'
  originalName: Frequência Fantasma
  originalLanguage: pt
  name: {pt: Frequência Fantasma, en: Ghost Frequency, es: Frecuencia fantasma}
  synopsis:
    pt: A locutora da madrugada de uma rádio de Belém atende um ouvinte que descreve crimes antes de eles acontecerem. A polícia rastreia a ligação até um telefone desligado desde 1987.
    en: The overnight host of a Belém radio station takes calls from a listener who describes crimes before they happen. Police trace him to a line disconnected since 1987.
    es: La locutora nocturna de una radio de Belém atiende a un oyente que describe crímenes antes de que ocurran. La policía rastrea la llamada hasta un teléfono desconectado desde 1987.
  releaseOffsetDays: -2
  runtimeMinutes: 48
  ageRating: '16'
  genreIds: [9648, 80, 18]
  countryCodes: [BR]
  voteCount: 0
  popularity: 54
  directors:
    - {name: Iracema Lobato Freire, gender: female}
  cast:
    - {name: Maíra Bentes Coutinho, gender: female, character: Dora}
    - {name: Raoni Pantoja Melo, gender: male, character: Delegado Assis}
    - {name: Evaldo Tocantins Braga, gender: male, character: Seu Lauro}
    - {name: Yasmin Guajará, gender: female, character: Kelly}
    - {name: Otoniel Marajó, gender: male, character: O Ouvinte}
  offers: {subscription: [307]}
  artwork:
    light: ringedDisc
    terrain: forest
    motif: radio-tower
    colors: ['#0B2630', '#2FA184', '#EEF9D8', '#061110']
    typeface: condensed

- id: 'series:99000010'
  originalName: 비 오는 날의 찻집
  originalLanguage: ko
  name:
    pt: A Casa de Chá dos Dias de Chuva
    en: The Rainy Day Teahouse
    es: La casa de té de los días de lluvia
  synopsis:
    pt: Uma meteorologista de Seul se apaixona pelo dono de um salão que só existe enquanto chove. Então seus modelos preveem a maior seca em cem anos.
    en: A Seoul meteorologist falls for the owner of a shop that exists only while it rains. Then her models forecast the longest drought in a century.
    es: Una meteoróloga de Seúl se enamora del dueño de un local que solo existe mientras llueve. Entonces sus modelos pronostican la mayor sequía en cien años.
  releaseOffsetDays: 1
  runtimeMinutes: 64
  ageRating: '12'
  genreIds: [18, 10765]
  countryCodes: [KR]
  voteCount: 0
  popularity: 56
  directors:
    - {name: Seok Ha-rin, gender: female}
  cast:
    - {name: Pyo Seo-rin, gender: female, character: Han Yeo-reum}
    - {name: Tak Yi-hyeon, gender: male, character: Do Woo-jin}
    - {name: Maeng Bo-reum, gender: female, character: Oh Mi-so}
    - {name: Seon Jae-ul, gender: male, character: Kang Min-jae}
    - {name: Ra Sun-deok, gender: female, character: Madam Baek}
  offers: {subscription: [8, 1796]}
  artwork:
    light: arch
    terrain: skyline
    motif: teapot
    colors: ['#263A6B', '#8FA8DE', '#FFF1E4', '#121829']
    typeface: serif

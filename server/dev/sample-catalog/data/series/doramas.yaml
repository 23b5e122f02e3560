- id: 'series:94796'
  originalName: 사랑의 불시착
  originalLanguage: ko
  name:
    pt: Pousando no Amor
    en: Crash Landing on You
    es: Aterrizaje de emergencia en tu corazón
  synopsis:
    pt: 'Um vendaval arrasta o parapente de uma herdeira sul-coreana para o lado norte da fronteira. O capitão que a encontra deveria entregá-la, mas decide escondê-la em casa, bem debaixo do nariz das vizinhas.'
    en: "A storm sweeps a South Korean heiress's paraglider north of the border. The captain who finds her ought to turn her in, but hides her at home, right under the neighbors' noses."
    es: 'Un vendaval arrastra el parapente de una heredera surcoreana al norte de la frontera. El capitán que la encuentra debería entregarla, pero la esconde en su casa, en las narices de las vecinas.'
  releaseDate: '2019-12-14'
  runtimeMinutes: 85
  ageRating: '14'
  genreIds: [18, 35]
  countryCodes: [KR]
  voteCount: 3400
  popularity: 125
  imdbId: tt10850932
  directors:
    - {name: Park Ji-eun, gender: female}
  cast:
    - {name: Hyun Bin, gender: male, character: Ri Jeong-hyeok}
    - {name: Son Ye-jin, gender: female, character: Yoon Se-ri}
    - {name: Seo Ji-hye, gender: female, character: Seo Dan}
    - {name: Kim Jung-hyun, gender: male, character: Gu Seung-jun}
    - {name: Oh Man-seok, gender: male, character: Cho Cheol-gang}
    - {name: Yang Kyung-won, gender: male, character: Pyo Chi-su}
  offers: {subscription: [8, 1796]}
  seasons:
    - seasonNumber: 1
      airDate: '2019-12-14'
      episodeCount: 16
      episodes:
        - name: {pt: Episódio 1, en: Episode 1, es: Episodio 1}
          synopsis:
            pt: Se-ri sai para testar um equipamento e termina pendurada numa árvore da zona desmilitarizada.
            en: Se-ri sets out to test new gear and ends up hanging from a tree in the demilitarized zone.
            es: Se-ri sale a probar un equipo y termina colgada de un árbol en la zona desmilitarizada.
        - name: {pt: Episódio 2, en: Episode 2, es: Episodio 2}
          synopsis:
            pt: 'Escondida na casa do capitão, a herdeira conhece os apagões e as inspeções da vila.'
            en: "Hidden in the captain's house, the heiress gets to know the village's blackouts and inspections."
            es: 'Escondida en casa del capitán, la heredera conoce los apagones y las inspecciones de la aldea.'
  awards:
    - {award: baeksang-drama, year: 2020, outcome: nominated}
    - {award: baeksang-actress, year: 2020, outcome: nominated}
  filmingLocations:
    - {pt: Coreia do Sul, en: South Korea, es: Corea del Sur}
    - {pt: Suíça, en: Switzerland, es: Suiza}
    - {pt: Mongólia, en: Mongolia, es: Mongolia}
  narrativeLocations:
    - {pt: Coreia do Norte, en: North Korea, es: Corea del Norte}
    - {pt: Seul, en: Seoul, es: Seúl}
    - {pt: Suíça, en: Switzerland, es: Suiza}
  trivia:
    - pt: 'O casal saiu da tela: Hyun Bin e Son Ye-jin se casaram em março de 2022.'
      en: 'The romance outlived the show: Hyun Bin and Son Ye-jin married in March 2022.'
      es: 'La pareja salió de la pantalla: Hyun Bin y Son Ye-jin se casaron en marzo de 2022.'
    - pt: 'O píer da cena do piano fica em Iseltwald, na Suíça, e atraiu tantos fãs que o vilarejo instalou uma catraca.'
      en: 'The pier of the piano scene, in Iseltwald, Switzerland, drew so many fans that the village installed a turnstile.'
      es: 'El muelle de la escena del piano, en Iseltwald, Suiza, atrajo a tantos fans que el pueblo instaló un torniquete.'
  artwork:
    light: ringedDisc
    terrain: forest
    motif: parachute
    colors: ['#37388A', '#E79BBB', '#FFF4EA', '#1D1A38']
    typeface: serif

- id: 'series:93405'
  originalName: 오징어 게임
  originalLanguage: ko
  name: {pt: Round 6, en: Squid Game, es: El juego del calamar}
  synopsis:
    pt: 'Atolados em dívidas, 456 desconhecidos topam disputar uma fortuna em brincadeiras de criança. Só na primeira rodada entendem o que significa ser eliminado.'
    en: "Drowning in debt, 456 strangers agree to play children's games for a fortune. Only in the first round do they learn what being eliminated means."
    es: 'Ahogados en deudas, 456 desconocidos aceptan disputar una fortuna en juegos infantiles. Solo en la primera ronda entienden qué significa quedar eliminado.'
  releaseDate: '2021-09-17'
  runtimeMinutes: 57
  ageRating: '18'
  genreIds: [10759, 9648, 18]
  countryCodes: [KR]
  voteCount: 16500
  popularity: 190
  imdbId: tt10919420
  directors:
    - {name: Hwang Dong-hyuk, gender: male}
  cast:
    - {name: Lee Jung-jae, gender: male, character: Seong Gi-hun}
    - {name: Park Hae-soo, gender: male, character: Cho Sang-woo}
    - {name: Wi Ha-jun, gender: male, character: Hwang Jun-ho}
    - {name: Jung Ho-yeon, gender: female, character: Kang Sae-byeok}
    - {id: 25002, name: Lee Byung-hun, gender: male, character: Front Man}
    - {name: Anupam Tripathi, gender: male, character: Ali Abdul}
  offers: {subscription: [8, 1796]}
  seasons:
    - seasonNumber: 1
      airDate: '2021-09-17'
      episodeCount: 9
      episodes:
        - name:
            pt: 'Batatinha Frita 1, 2, 3'
            en: 'Red Light, Green Light'
            es: 'Luz roja, luz verde'
          synopsis:
            pt: 'Sem dinheiro nem para o presente da filha, Gi-hun aceita o convite de um estranho no metrô.'
            en: "Too broke for his daughter's present, Gi-hun accepts an invitation from a stranger in the subway."
            es: 'Sin dinero ni para el regalo de su hija, Gi-hun acepta la invitación de un extraño en el metro.'
        - name: {pt: Inferno, en: Hell, es: Infierno}
          synopsis:
            pt: Os jogadores votam para ir embora e reencontram tudo aquilo de que fugiam.
            en: The players vote to leave and go home to everything they were running from.
            es: Los jugadores votan por irse y se reencuentran con todo aquello de lo que huían.
        - name:
            pt: O Homem do Guarda-Chuva
            en: The Man with the Umbrella
            es: El hombre del paraguas
          synopsis:
            pt: A vida de cada um depende de recortar um doce de açúcar sem quebrá-lo.
            en: Each life hangs on cutting a shape from sugar candy without cracking it.
            es: Cada vida depende de recortar un dulce de azúcar sin romperlo.
        - name:
            pt: Fiquem Juntos
            en: Stick to the Team
            es: No abandones al equipo
        - name: {pt: Um Mundo Justo, en: A Fair World, es: Un mundo justo}
        - name: {pt: Gganbu, en: Gganbu, es: Gganbu}
        - name: {pt: VIPs, en: VIPs, es: VIPs}
        - name: {pt: O Líder, en: Front Man, es: El líder}
        - name: {pt: Um Dia de Sorte, en: One Lucky Day, es: Un día de suerte}
    - {seasonNumber: 2, airDate: '2024-12-26', episodeCount: 7}
    - {seasonNumber: 3, airDate: '2025-06-27', episodeCount: 6}
  awards:
    - {award: emmy-drama, year: 2022, outcome: nominated}
    - {award: emmy-drama-actor, year: 2022, outcome: won}
    - {award: baeksang-grand-prize, year: 2022, outcome: won}
  filmingLocations:
    - {pt: Daejeon, en: Daejeon, es: Daejeon}
    - {pt: Seul, en: Seoul, es: Seúl}
  narrativeLocations:
    - {pt: Seul, en: Seoul, es: Seúl}
  trivia:
    - pt: 'Hwang Dong-hyuk escreveu a história por volta de 2009, como filme, e esperou cerca de dez anos até conseguir quem a produzisse.'
      en: Hwang Dong-hyuk wrote the story as a film around 2009 and waited about ten years for someone to produce it.
      es: Hwang Dong-hyuk escribió la historia como película hacia 2009 y esperó unos diez años a que alguien la produjera.
  artwork:
    light: beam
    terrain: skyline
    motif: piggy-bank
    colors: ['#0A3B3C', '#E83A78', '#FFE6E8', '#0A1517']
    typeface: wide

- id: 'series:197067'
  originalName: 이상한 변호사 우영우
  originalLanguage: ko
  name:
    pt: Uma Advogada Extraordinária
    en: Extraordinary Attorney Woo
    es: 'Woo, una abogada extraordinaria'
  synopsis:
    pt: 'Autista, primeira da turma e apaixonada por baleias, Young-woo estreia num grande escritório de Seul. A cada caso, enxerga a saída que escapou aos colegas que a subestimavam.'
    en: 'Autistic, top of her class and devoted to whales, Young-woo starts at a major Seoul law firm. In case after case she spots what the colleagues who doubted her missed.'
    es: 'Autista, primera de su clase y apasionada por las ballenas, Young-woo debuta en un gran bufete de Seúl. En cada caso ve la salida que se les escapó a quienes la subestimaban.'
  releaseDate: '2022-06-29'
  runtimeMinutes: 70
  ageRating: '14'
  genreIds: [18, 35]
  countryCodes: [KR]
  voteCount: 950
  popularity: 102
  directors:
    - {name: Moon Ji-won, gender: female}
  cast:
    - {
        id: 1134684,
        name: Park Eun-bin,
        gender: female,
        character: Woo Young-woo,
      }
    - {name: Kang Tae-oh, gender: male, character: Lee Jun-ho}
    - {name: Kang Ki-young, gender: male, character: Jung Myung-seok}
    - {name: Ha Yoon-kyung, gender: female, character: Choi Su-yeon}
    - {name: Joo Jong-hyuk, gender: male, character: Kwon Min-woo}
    - {name: Joo Hyun-young, gender: female, character: Dong Geu-ra-mi}
  offers: {subscription: [8, 1796]}
  seasons:
    - {seasonNumber: 1, airDate: '2022-06-29', episodeCount: 16}
  awards:
    - {award: baeksang-grand-prize, year: 2023, outcome: won}
    - {award: baeksang-drama, year: 2023, outcome: nominated}
  narrativeLocations:
    - {pt: Seul, en: Seoul, es: Seúl}
  artwork:
    light: disc
    terrain: sea
    motif: sperm-whale
    colors: ['#174A85', '#62C0DC', '#FFF8E3', '#0B1D33']
    typeface: serif

- id: 'series:67915'
  originalName: 쓸쓸하고 찬란하神-도깨비
  originalLanguage: ko
  name: {pt: Goblin, en: 'Guardian: The Lonely and Great God', es: Goblin}
  synopsis:
    pt: 'Há nove séculos um general vaga com uma espada cravada no peito, à espera da noiva capaz de retirá-la e deixá-lo morrer. Quando ela enfim aparece, ele descobre que quer viver.'
    en: 'For nine centuries a general has wandered with a sword in his chest, awaiting the bride who can draw it and let him die. When she finally appears, he finds that he wants to live.'
    es: 'Desde hace nueve siglos un general vaga con una espada en el pecho, esperando a la novia capaz de sacarla y dejarlo morir. Cuando ella aparece, descubre que quiere vivir.'
  releaseDate: '2016-12-02'
  runtimeMinutes: 77
  ageRating: '14'
  genreIds: [18, 10765, 35]
  countryCodes: [KR]
  voteCount: 3000
  popularity: 76
  imdbId: tt5994364
  directors:
    - {name: Kim Eun-sook, gender: female}
  cast:
    - {id: 150903, name: Gong Yoo, gender: male, character: Kim Shin}
    - {id: 1067849, name: Kim Go-eun, gender: female, character: Ji Eun-tak}
    - {name: Lee Dong-wook, gender: male, character: Grim Reaper}
    - {name: Yoo In-na, gender: female, character: Sunny}
    - {name: Yook Sung-jae, gender: male, character: Yoo Deok-hwa}
  offers: {subscription: [8, 1796]}
  seasons:
    - {seasonNumber: 1, airDate: '2016-12-02', episodeCount: 16}
  awards:
    - {award: baeksang-grand-prize, year: 2017, outcome: won}
    - {award: baeksang-drama, year: 2017, outcome: nominated}
  filmingLocations:
    - {pt: Quebec, en: Quebec, es: Quebec}
    - {pt: Gangneung, en: Gangneung, es: Gangneung}
    - {pt: Seul, en: Seoul, es: Seúl}
  narrativeLocations:
    - {pt: Seul, en: Seoul, es: Seúl}
    - {pt: Quebec, en: Quebec, es: Quebec}
  artwork:
    light: arch
    terrain: sea
    motif: broadsword
    colors: ['#2A1B45', '#C85A54', '#FFEBD6', '#150D1C']
    typeface: smallCaps

- id: 'series:117376'
  originalName: 빈센조
  originalLanguage: ko
  name: {pt: Vincenzo, en: Vincenzo, es: Vincenzo}
  synopsis:
    pt: 'O conselheiro de uma família mafiosa italiana volta à Coreia, onde nasceu, atrás do ouro escondido sob um prédio. Acaba aliado aos inquilinos excêntricos numa guerra contra um conglomerado.'
    en: An Italian mob family's consigliere returns to his native Korea for the gold hidden beneath a building. He ends up joining its eccentric tenants in a war on a conglomerate.
    es: El consejero de una familia mafiosa italiana vuelve a su Corea natal por el oro escondido bajo un edificio. Termina aliado con los excéntricos inquilinos en una guerra contra un conglomerado.
  releaseDate: '2021-02-20'
  runtimeMinutes: 80
  ageRating: '16'
  genreIds: [10759, 35, 18, 80]
  countryCodes: [KR]
  voteCount: 1100
  popularity: 74
  directors:
    - {name: Park Jae-bum, gender: male}
  cast:
    - {name: Song Joong-ki, gender: male, character: Vincenzo Cassano}
    - {name: Jeon Yeo-been, gender: female, character: Hong Cha-young}
    - {name: Ok Taec-yeon, gender: male, character: Jang Jun-woo}
    - {name: Kim Yeo-jin, gender: female, character: Choi Myung-hee}
    - {name: Kwak Dong-yeon, gender: male, character: Jang Han-seo}
  offers: {subscription: [8, 1796]}
  seasons:
    - {seasonNumber: 1, airDate: '2021-02-20', episodeCount: 20}
  narrativeLocations:
    - {pt: Seul, en: Seoul, es: Seúl}
    - {pt: Itália, en: Italy, es: Italia}
  artwork:
    light: arch
    terrain: skyline
    motif: gold-bar
    colors: ['#1B1D33', '#BF8F2E', '#FFF1C7', '#110E0A']
    typeface: smallCaps

- id: 'series:110316'
  originalName: 今際の国のアリス
  originalLanguage: ja
  name:
    pt: Alice in Borderland
    en: Alice in Borderland
    es: Alice in Borderland
  synopsis:
    pt: 'Arisu e dois amigos saem de um banheiro de estação e encontram Tóquio deserta. Para ganhar mais alguns dias de vida, precisam vencer jogos mortais, cada um anunciado por uma carta de baralho.'
    en: 'Arisu and two friends step out of a station restroom into a deserted Tokyo. To earn a few more days of life they must win deadly games, each announced by a playing card.'
    es: 'Arisu y dos amigos salen del baño de una estación y encuentran Tokio desierta. Para ganar unos días más de vida deben superar juegos mortales, cada uno anunciado por un naipe.'
  releaseDate: '2020-12-10'
  runtimeMinutes: 55
  ageRating: '18'
  genreIds: [18, 9648, 10759, 10765]
  countryCodes: [JP]
  voteCount: 2500
  popularity: 118
  imdbId: tt10795658
  directors:
    - {name: Shinsuke Sato, gender: male}
  cast:
    - {name: Kento Yamazaki, gender: male, character: Ryohei Arisu}
    - {id: 1076363, name: Tao Tsuchiya, gender: female, character: Yuzuha Usagi}
    - {
        id: 1310719,
        name: Nijiro Murakami,
        gender: male,
        character: Shuntaro Chishiya,
      }
    - {name: Aya Asahina, gender: female, character: Hikari Kuina}
    - {name: Ayaka Miyoshi, gender: female, character: Rizuna Ann}
  offers: {subscription: [8, 1796]}
  seasons:
    - {seasonNumber: 1, airDate: '2020-12-10', episodeCount: 8}
    - {seasonNumber: 2, airDate: '2022-12-22', episodeCount: 8}
    - {seasonNumber: 3, airDate: '2025-09-25', episodeCount: 6}
  sourceMaterial:
    name:
      pt: Alice in Borderland
      en: Alice in Borderland
      es: Alice in Borderland
    author: Haro Aso
  narrativeLocations:
    - {pt: Tóquio, en: Tokyo, es: Tokio}
  trivia:
    - pt: 'O cruzamento vazio de Shibuya é um cenário construído em Ashikaga, ao norte de Tóquio, e completado por computador.'
      en: 'The empty Shibuya crossing is a set built in Ashikaga, north of Tokyo, and extended digitally.'
      es: 'El cruce vacío de Shibuya es un decorado construido en Ashikaga, al norte de Tokio, y completado por computadora.'
  artwork:
    light: beam
    terrain: skyline
    motif: card-7-hearts
    colors: ['#18144A', '#D9384F', '#FFE8DC', '#0E0A1C']
    typeface: wide

- id: 'series:136283'
  originalName: 더 글로리
  originalLanguage: ko
  name: {pt: A Lição, en: The Glory, es: La gloria}
  synopsis:
    pt: 'Torturada por colegas ricos no colégio, Dong-eun dedica dezoito anos a preparar o troco. O plano começa para valer quando ela vira professora da filha de sua pior agressora.'
    en: "Tortured by rich classmates in high school, Dong-eun spends eighteen years preparing her answer. It begins in earnest when she becomes the teacher of her worst tormentor's daughter."
    es: 'Torturada por compañeros ricos en la escuela, Dong-eun dedica dieciocho años a preparar su venganza. El plan arranca cuando se vuelve maestra de la hija de su peor agresora.'
  releaseDate: '2022-12-30'
  runtimeMinutes: 53
  ageRating: '18'
  genreIds: [18]
  countryCodes: [KR]
  voteCount: 900
  popularity: 84
  directors:
    - {name: Kim Eun-sook, gender: female}
  cast:
    - {name: Song Hye-kyo, gender: female, character: Moon Dong-eun}
    - {id: 2341408, name: Lee Do-hyun, gender: male, character: Joo Yeo-jeong}
    - {name: Lim Ji-yeon, gender: female, character: Park Yeon-jin}
    - {name: Yeom Hye-ran, gender: female, character: Kang Hyeon-nam}
    - {name: Park Sung-hoon, gender: male, character: Jeon Jae-jun}
    - {name: Jung Sung-il, gender: male, character: Ha Do-yeong}
  offers: {subscription: [8, 1796]}
  seasons:
    - {seasonNumber: 1, airDate: '2022-12-30', episodeCount: 16}
  awards:
    - {award: baeksang-drama, year: 2023, outcome: won}
    - {award: baeksang-actress, year: 2023, outcome: won}
  artwork:
    light: arch
    terrain: forest
    motif: burning-tree
    colors: ['#221A33', '#7D6A9E', '#F5EBD7', '#0E0B14']
    typeface: serif

- id: 'series:96462'
  originalName: 사이코지만 괜찮아
  originalLanguage: ko
  name:
    pt: Tudo Bem Não Ser Normal
    en: It's Okay to Not Be Okay
    es: Está bien no estar bien
  synopsis:
    pt: 'Um cuidador de hospital psiquiátrico que vive para o irmão autista cruza o caminho de uma autora de contos infantis sombrios. Juntos, os três encaram as feridas que trazem da infância.'
    en: "A psychiatric caregiver who lives for his autistic brother crosses paths with an author of dark children's tales. Together, the three face the wounds they carry from childhood."
    es: 'Un cuidador psiquiátrico que vive para su hermano autista se cruza con una autora de oscuros cuentos infantiles. Juntos, los tres enfrentan las heridas de su infancia.'
  releaseDate: '2020-06-20'
  runtimeMinutes: 75
  ageRating: '16'
  genreIds: [18, 35]
  countryCodes: [KR]
  voteCount: 1500
  popularity: 62
  directors:
    - {name: Jo Yong, gender: female}
  cast:
    - {name: Kim Soo-hyun, gender: male, character: Moon Gang-tae}
    - {name: Seo Yea-ji, gender: female, character: Ko Moon-young}
    - {name: Oh Jung-se, gender: male, character: Moon Sang-tae}
    - {name: Park Gyu-young, gender: female, character: Nam Ju-ri}
    - {name: Kim Joo-hun, gender: male, character: Lee Sang-in}
  offers: {subscription: [8, 1796]}
  seasons:
    - {seasonNumber: 1, airDate: '2020-06-20', episodeCount: 16}
  awards:
    - {award: baeksang-drama, year: 2021, outcome: nominated}
  artwork:
    light: ringedDisc
    terrain: forest
    motif: open-book
    colors: ['#143A4A', '#6FB5A2', '#FFF0DC', '#0C181E']
    typeface: serif

- id: 'series:99966'
  originalName: 지금 우리 학교는
  originalLanguage: ko
  name: {pt: All of Us Are Dead, en: All of Us Are Dead, es: Estamos muertos}
  synopsis:
    pt: 'Um vírus escapa do laboratório de ciências e enche um colégio de zumbis. Sem comida nem resgate à vista, um grupo de alunos tenta sobreviver de sala em sala.'
    en: 'A virus escapes the science lab and fills a high school with zombies. With no food and no rescue in sight, a group of students tries to survive one classroom at a time.'
    es: 'Un virus escapa del laboratorio de ciencias y llena una escuela de zombis. Sin comida ni rescate a la vista, un grupo de alumnos intenta sobrevivir de aula en aula.'
  releaseDate: '2022-01-28'
  runtimeMinutes: 61
  ageRating: '18'
  genreIds: [10759, 18, 10765]
  countryCodes: [KR]
  voteCount: 4100
  popularity: 92
  directors:
    - {name: Lee Jae-kyoo, gender: male}
    - {name: Chun Sung-il, gender: male}
  cast:
    - {name: Park Ji-hu, gender: female, character: Nam On-jo}
    - {name: Yoon Chan-young, gender: male, character: Lee Cheong-san}
    - {name: Cho Yi-hyun, gender: female, character: Choi Nam-ra}
    - {name: Lomon, gender: male, character: Lee Su-hyeok}
    - {name: Yoo In-soo, gender: male, character: Yoon Gwi-nam}
    - {name: Lee Yoo-mi, gender: female, character: Lee Na-yeon}
  offers: {subscription: [8, 1796]}
  seasons:
    - {seasonNumber: 1, airDate: '2022-01-28', episodeCount: 12}
  sourceMaterial:
    name: {pt: All of Us Are Dead, en: All of Us Are Dead, es: Estamos muertos}
    author: Joo Dong-geun
  artwork:
    light: disc
    terrain: skyline
    motif: shambling-zombie
    colors: ['#11301F', '#C2452D', '#FBE6C0', '#0D0F09']
    typeface: condensed

- id: 'series:154825'
  originalName: 사내맞선
  originalLanguage: ko
  name:
    pt: Pretendente Surpresa
    en: Business Proposal
    es: Propuesta laboral
  synopsis:
    pt: 'Ha-ri vai a um encontro às cegas no lugar da amiga, com a missão de espantar o rapaz. Dá tudo errado: ele é o presidente da empresa onde ela trabalha e resolve que quer casar.'
    en: "Ha-ri takes her friend's place on a blind date, with orders to scare the man off. It backfires: he runs the company she works for, and he decides to marry her."
    es: 'Ha-ri va a una cita a ciegas en lugar de su amiga, con la misión de espantar al candidato. Todo sale mal: él preside la empresa donde ella trabaja y decide que quiere casarse.'
  releaseDate: '2022-02-28'
  runtimeMinutes: 60
  ageRating: '12'
  genreIds: [35, 18]
  countryCodes: [KR]
  voteCount: 1300
  popularity: 79
  directors:
    - {name: Han Sul-hee, gender: female}
    - {name: Hong Bo-hee, gender: female}
  cast:
    - {id: 1571598, name: Ahn Hyo-seop, gender: male, character: Kang Tae-moo}
    - {name: Kim Se-jeong, gender: female, character: Shin Ha-ri}
    - {name: Kim Min-kyu, gender: male, character: Cha Sung-hoon}
    - {name: Seol In-ah, gender: female, character: Jin Young-seo}
    - {name: Lee Deok-hwa, gender: male, character: Kang Da-goo}
  offers: {subscription: [8, 1796, 464]}
  seasons:
    - {seasonNumber: 1, airDate: '2022-02-28', episodeCount: 12}
  artwork:
    light: arch
    terrain: skyline
    motif: high-heel
    colors: ['#6B1F55', '#F58A8A', '#FFF1E0', '#260F22']
    typeface: serif

- id: 'series:215720'
  originalName: 눈물의 여왕
  originalLanguage: ko
  name:
    pt: Rainha das Lágrimas
    en: Queen of Tears
    es: La reina de las lágrimas
  synopsis:
    pt: 'Após três anos casado com a herdeira de uma rede de lojas de luxo, um advogado do interior só pensa em divórcio. Um diagnóstico grave faz os dois lembrarem por que se escolheram.'
    en: 'Three years into marriage with a department store heiress, a small-town lawyer thinks only of divorce. A grave diagnosis makes them both remember why they chose each other.'
    es: 'Tras tres años casado con la heredera de unas tiendas de lujo, un abogado de pueblo solo piensa en el divorcio. Un diagnóstico grave les recuerda por qué se eligieron.'
  releaseDate: '2024-03-09'
  runtimeMinutes: 85
  ageRating: '14'
  genreIds: [18, 35]
  countryCodes: [KR]
  voteCount: 600
  popularity: 112
  directors:
    - {name: Park Ji-eun, gender: female}
  cast:
    - {name: Kim Soo-hyun, gender: male, character: Baek Hyun-woo}
    - {name: Kim Ji-won, gender: female, character: Hong Hae-in}
    - {name: Park Sung-hoon, gender: male, character: Yoon Eun-sung}
    - {name: Kwak Dong-yeon, gender: male, character: Hong Soo-cheol}
    - {name: Lee Joo-bin, gender: female, character: Cheon Da-hye}
  offers: {subscription: [8, 1796]}
  seasons:
    - {seasonNumber: 1, airDate: '2024-03-09', episodeCount: 16}
  filmingLocations:
    - {pt: Seul, en: Seoul, es: Seúl}
    - {pt: Alemanha, en: Germany, es: Alemania}
  narrativeLocations:
    - {pt: Seul, en: Seoul, es: Seúl}
    - {pt: Alemanha, en: Germany, es: Alemania}
  artwork:
    light: ringedDisc
    terrain: dunes
    motif: queen-crown
    colors: ['#2B2466', '#A58BDB', '#FFF2EE', '#16122B']
    typeface: serif

- id: 'series:90761'
  originalName: 陈情令
  originalLanguage: zh
  name: {pt: Os Indomáveis, en: The Untamed, es: El indomable}
  synopsis:
    pt: 'Dezesseis anos depois de cair em desgraça, o irreverente Wei Wuxian reaparece e reencontra o disciplinado Lan Wangji. Lado a lado, eles desvendam a conspiração que dividiu os grandes clãs.'
    en: 'Sixteen years after his downfall, the irreverent Wei Wuxian reappears and meets the disciplined Lan Wangji again. Side by side, they uncover the plot that split the great clans.'
    es: 'Dieciséis años después de caer en desgracia, el irreverente Wei Wuxian reaparece y se reencuentra con el disciplinado Lan Wangji. Juntos descubren la conspiración que dividió a los grandes clanes.'
  releaseDate: '2019-06-27'
  runtimeMinutes: 45
  ageRating: '14'
  genreIds: [10765, 18, 9648]
  countryCodes: [CN]
  voteCount: 480
  popularity: 44
  directors:
    - {name: Zheng Weiwen, gender: male}
    - {name: Chen Jialin, gender: male}
  cast:
    - {name: Xiao Zhan, gender: male, character: Wei Wuxian}
    - {name: Wang Yibo, gender: male, character: Lan Wangji}
    - {name: Meng Ziyi, gender: female, character: Wen Qing}
    - {name: Xuan Lu, gender: female, character: Jiang Yanli}
    - {name: Wang Zhuocheng, gender: male, character: Jiang Cheng}
    - {name: Liu Haikuan, gender: male, character: Lan Xichen}
  offers: {subscription: [8, 1796]}
  seasons:
    - {seasonNumber: 1, airDate: '2019-06-27', episodeCount: 50}
  sourceMaterial:
    name: {pt: Mo Dao Zu Shi, en: Mo Dao Zu Shi, es: Mo Dao Zu Shi}
    author: Mo Xiang Tong Xiu
  artwork:
    light: disc
    terrain: peaks
    motif: flute
    colors: ['#15354A', '#79AEBB', '#FBF5E6', '#0B151C']
    typeface: smallCaps

- id: 'series:96162'
  originalName: 이태원 클라쓰
  originalLanguage: ko
  name: {pt: Itaewon Class, en: Itaewon Class, es: Itaewon Class}
  synopsis:
    pt: 'Depois de perder o pai e ir para a cadeia por enfrentar um herdeiro, Sae-ro-yi abre um barzinho em Seul com uma equipe de desajustados. A meta é superar o império de restaurantes que arruinou sua vida.'
    en: 'After losing his father and going to prison for attacking an heir, Sae-ro-yi opens a small Seoul pub with a crew of misfits. His goal is to overtake the restaurant empire that ruined his life.'
    es: 'Tras perder a su padre e ir a prisión por enfrentar a un heredero, Sae-ro-yi abre un pequeño bar en Seúl con un equipo de inadaptados. Su meta es superar al imperio de restaurantes que arruinó su vida.'
  releaseDate: '2020-01-31'
  runtimeMinutes: 70
  ageRating: '16'
  genreIds: [18]
  countryCodes: [KR]
  voteCount: 700
  popularity: 50
  directors:
    - {name: Jo Gwang-jin, gender: male}
  cast:
    - {id: 1347525, name: Park Seo-jun, gender: male, character: Park Sae-ro-yi}
    - {id: 2053219, name: Kim Da-mi, gender: female, character: Jo Yi-seo}
    - {name: Yoo Jae-myung, gender: male, character: Jang Dae-hee}
    - {name: Kwon Na-ra, gender: female, character: Oh Soo-ah}
    - {name: Ahn Bo-hyun, gender: male, character: Jang Geun-won}
  offers: {subscription: [8, 1796]}
  seasons:
    - {seasonNumber: 1, airDate: '2020-01-31', episodeCount: 16}
  filmingLocations:
    - {pt: Seul, en: Seoul, es: Seúl}
  narrativeLocations:
    - {pt: Seul, en: Seoul, es: Seúl}
  artwork:
    light: disc
    terrain: skyline
    motif: asian-lantern
    colors: ['#1D1B52', '#EE7B45', '#FFEFC9', '#120F22']
    typeface: condensed

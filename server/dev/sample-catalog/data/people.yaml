- name: Al Pacino
  birthday: '1940-04-25'
  birthplace: 'New York City, New York, USA'
  biography:
    pt: 'Veio do teatro nova-iorquino e virou astro como Michael Corleone. Depois de Serpico e Scarface, ganhou o Oscar por Perfume de Mulher.'
    en: 'He came from the New York stage and became a star as Michael Corleone. After Serpico and Scarface, he won an Oscar for Scent of a Woman.'
    es: 'Surgió del teatro neoyorquino y se hizo estrella como Michael Corleone. Después de Serpico y Caracortada, ganó el Óscar por Perfume de mujer.'

- name: Alice Braga
  birthday: '1983-04-15'
  birthplace: 'São Paulo, Brazil'
  biography:
    pt: 'Revelada em Cidade de Deus, fez carreira internacional com Eu Sou a Lenda e Elysium. Sobrinha de Sônia Braga, protagonizou a série A Rainha do Sul.'
    en: 'After City of God, she built an international career with I Am Legend and Elysium. A niece of Sônia Braga, she led the series Queen of the South.'
    es: 'Tras Ciudad de Dios, hizo carrera internacional con Soy leyenda y Elysium. Sobrina de Sônia Braga, protagonizó la serie Queen of the South.'

- name: Carrie Fisher
  birthday: '1956-10-21'
  deathday: '2016-12-27'
  birthplace: 'California, USA'
  biography:
    pt: 'Filha de Debbie Reynolds, entrou para a história como a princesa Leia. Foi também romancista e uma requisitada revisora de roteiros.'
    en: 'The daughter of Debbie Reynolds, she made history as Princess Leia. She was also a novelist and a sought-after script doctor.'
    es: 'Hija de Debbie Reynolds, pasó a la historia como la princesa Leia. También fue novelista y una solicitada revisora de guiones.'

- name: Christian Bale
  birthday: '1974-01-30'
  birthplace: 'Haverfordwest, Wales, UK'
  biography:
    pt: Protagonizou Império do Sol ainda menino e ficou conhecido por transformar o corpo a cada papel. Foi Batman três vezes e ganhou o Oscar por O Vencedor.
    en: He led Empire of the Sun as a boy and became known for reshaping his body for roles. He played Batman three times and won an Oscar for The Fighter.
    es: Protagonizó El imperio del sol de niño y es conocido por transformar su cuerpo en cada papel. Fue Batman tres veces y ganó el Óscar por El peleador.

- name: Christopher Nolan
  birthday: '1970-07-30'
  birthplace: 'London, England, UK'
  biography:
    pt: 'Faz superproduções que brincam com o tempo, rodadas em película e com efeitos práticos. Depois de A Origem e Interestelar, ganhou o Oscar de direção por Oppenheimer.'
    en: 'He makes blockbusters that play with time, shot on film with practical effects. After Inception and Interstellar, he won the directing Oscar for Oppenheimer.'
    es: 'Hace superproducciones que juegan con el tiempo, rodadas en fílmico y con efectos prácticos. Tras El origen e Interestelar, ganó el Óscar a la dirección por Oppenheimer.'

- name: Cillian Murphy
  birthday: '1976-05-25'
  birthplace: 'Cork, Ireland'
  biography:
    pt: O irlandês trocou a música pela atuação e despontou em Extermínio. Viveu Thomas Shelby em Peaky Blinders e ganhou o Oscar por Oppenheimer.
    en: The Irishman left music for acting and broke through in 28 Days Later. He played Thomas Shelby in Peaky Blinders and won an Oscar for Oppenheimer.
    es: El irlandés cambió la música por la actuación y despuntó en Exterminio. Fue Thomas Shelby en Peaky Blinders y ganó el Óscar por Oppenheimer.

- name: Daniel Radcliffe
  birthday: '1989-07-23'
  birthplace: 'London, England, UK'
  biography:
    pt: 'Cresceu diante das câmeras nos oito filmes de Harry Potter. Depois apostou em papéis excêntricos e no teatro, que lhe rendeu um Tony em 2024.'
    en: 'He grew up on camera across eight Harry Potter films. He then turned to offbeat roles and the stage, winning a Tony in 2024.'
    es: 'Creció ante las cámaras en las ocho películas de Harry Potter. Luego apostó por papeles excéntricos y por el teatro, que le dio un Tony en 2024.'

- name: Denis Villeneuve
  birthday: '1967-10-03'
  birthplace: 'Quebec, Canada'
  biography:
    pt: 'O diretor canadense ganhou projeção com Incêndios. Tornou-se referência na ficção científica com A Chegada, Blade Runner 2049 e Duna.'
    en: 'The Canadian director came to wide notice with Incendies. Arrival, Blade Runner 2049 and Dune made him a leading name in science fiction.'
    es: 'El director canadiense se dio a conocer con Incendies. La llegada, Blade Runner 2049 y Duna lo hicieron un referente de la ciencia ficción.'

- name: Emma Watson
  birthday: '1990-04-15'
  birthplace: 'Paris, France'
  biography:
    pt: 'Estreou no cinema como Hermione Granger e protagonizou A Bela e a Fera. Formada em literatura inglesa, foi nomeada embaixadora da ONU Mulheres em 2014.'
    en: 'She made her film debut as Hermione Granger and starred in Beauty and the Beast. An English literature graduate, she was named a UN Women ambassador in 2014.'
    es: 'Debutó en el cine como Hermione Granger y protagonizó La bella y la bestia. Graduada en literatura inglesa, fue nombrada embajadora de ONU Mujeres en 2014.'

- name: Fernanda Montenegro
  birthday: '1929-10-16'
  birthplace: 'Rio de Janeiro, Brazil'
  biography:
    pt: 'Começou no rádio e se tornou a grande dama do teatro, da TV e do cinema brasileiros. Foi indicada ao Oscar por Central do Brasil e eleita para a Academia Brasileira de Letras em 2021.'
    en: 'She began in radio and became the leading lady of Brazilian theater, television and film. She was Oscar-nominated for Central Station and elected to the Brazilian Academy of Letters in 2021.'
    es: 'Empezó en la radio y se convirtió en la gran dama del teatro, la televisión y el cine de Brasil. Fue nominada al Óscar por Estación Central y elegida para la Academia Brasileña de Letras en 2021.'

- name: Fernanda Torres
  birthday: '1965-09-15'
  birthplace: 'Rio de Janeiro, Brazil'
  biography:
    pt: 'Atriz e escritora, foi premiada em Cannes aos 20 anos e fez o país rir em Os Normais. Por Ainda Estou Aqui, ganhou o Globo de Ouro e concorreu ao Oscar.'
    en: "An actress and novelist, she won at Cannes at 20 and became a comedy favorite in Os Normais. I'm Still Here brought her a Golden Globe and an Oscar nomination."
    es: 'Actriz y escritora, fue premiada en Cannes a los 20 años e hizo reír a Brasil en Os Normais. Por Aún estoy aquí ganó el Globo de Oro y fue nominada al Óscar.'

- name: Fernando Meirelles
  birthday: '1955-11-09'
  birthplace: 'São Paulo, Brazil'
  biography:
    pt: 'Arquiteto de formação, passou pela TV e pela publicidade antes de concorrer ao Oscar com Cidade de Deus. Depois dirigiu O Jardineiro Fiel e Dois Papas.'
    en: 'Trained as an architect, he worked in television and advertising before his Oscar nomination for City of God. He went on to direct The Constant Gardener and The Two Popes.'
    es: 'Arquitecto de formación, pasó por la televisión y la publicidad antes de ser nominado al Óscar por Ciudad de Dios. Luego dirigió El jardinero fiel y Los dos papas.'

- name: Francis Ford Coppola
  birthday: '1939-04-07'
  birthplace: 'Detroit, Michigan, USA'
  biography:
    pt: 'Nome central da Nova Hollywood, dirigiu a saga dos Corleone. Ganhou a Palma de Ouro duas vezes, com A Conversação e Apocalypse Now.'
    en: "A central figure of New Hollywood, he directed the Corleone saga. He won the Palme d'Or twice, for The Conversation and Apocalypse Now."
    es: 'Figura central del Nuevo Hollywood, dirigió la saga de los Corleone. Ganó dos veces la Palma de Oro, con La conversación y Apocalipsis ahora.'

- name: Glauber Rocha
  birthday: '1939-03-14'
  deathday: '1981-08-22'
  birthplace: 'Vitória da Conquista, Bahia, Brazil'
  biography:
    pt: 'Principal voz do Cinema Novo, defendeu uma estética nascida da fome e da urgência política. Dirigiu Terra em Transe e ganhou o prêmio de direção em Cannes em 1969.'
    en: 'The leading voice of Cinema Novo, he argued for an aesthetic born of hunger and political urgency. He made Entranced Earth and won the directing prize at Cannes in 1969.'
    es: 'Principal voz del Cinema Novo, defendió una estética nacida del hambre y de la urgencia política. Filmó Tierra en trance y ganó el premio de dirección en Cannes en 1969.'

- name: Harrison Ford
  birthday: '1942-07-13'
  birthplace: 'Chicago, Illinois, USA'
  biography:
    pt: Trabalhava como carpinteiro entre um papel e outro até virar Han Solo. Também é Indiana Jones e o caçador de androides de Blade Runner.
    en: He worked as a carpenter between roles until he became Han Solo. He is also Indiana Jones and the replicant hunter of Blade Runner.
    es: Trabajaba como carpintero entre papeles hasta que se convirtió en Han Solo. También es Indiana Jones y el cazador de replicantes de Blade Runner.

- name: Hayao Miyazaki
  birthday: '1941-01-05'
  birthplace: 'Tokyo, Japan'
  biography:
    pt: 'Cofundador do Studio Ghibli, desenha à mão histórias sobre natureza, voo e infância. Ganhou o Oscar com A Viagem de Chihiro e O Menino e a Garça.'
    en: 'A co-founder of Studio Ghibli, he draws stories of nature, flight and childhood by hand. He won Oscars for Spirited Away and The Boy and the Heron.'
    es: 'Cofundador de Studio Ghibli, dibuja a mano historias sobre la naturaleza, el vuelo y la infancia. Ganó el Óscar con El viaje de Chihiro y El niño y la garza.'

- name: Heath Ledger
  birthday: '1979-04-04'
  deathday: '2008-01-22'
  birthplace: 'Perth, Australia'
  biography:
    pt: O ator australiano foi de galã adolescente a indicado ao Oscar por O Segredo de Brokeback Mountain. Morreu aos 28 anos e recebeu um Oscar póstumo pelo Coringa.
    en: The Australian actor went from teen idol to Oscar nominee with Brokeback Mountain. He died at 28 and won a posthumous Oscar for the Joker.
    es: El actor australiano pasó de galán juvenil a nominado al Óscar por Secreto en la montaña. Murió a los 28 años y recibió un Óscar póstumo por el Guasón.

- name: Ian McKellen
  birthday: '1939-05-25'
  birthplace: 'Burnley, England, UK'
  biography:
    pt: 'Grande intérprete de Shakespeare, conquistou novas gerações como Gandalf e Magneto. É também um ativista histórico dos direitos LGBT.'
    en: 'A great Shakespearean, he won new generations over as Gandalf and Magneto. He is also a longtime campaigner for LGBT rights.'
    es: 'Gran intérprete de Shakespeare, conquistó a nuevas generaciones como Gandalf y Magneto. También es un histórico activista por los derechos LGBT.'

- name: Keanu Reeves
  birthday: '1964-09-02'
  birthplace: 'Beirut, Lebanon'
  biography:
    pt: 'Criado em Toronto, firmou-se no cinema de ação com Velocidade Máxima. É o rosto de duas franquias, Matrix e John Wick, e toca baixo na banda Dogstar.'
    en: 'Raised in Toronto, he became an action lead with Speed. He is the face of two franchises, The Matrix and John Wick, and plays bass in Dogstar.'
    es: 'Criado en Toronto, se afianzó en el cine de acción con Máxima velocidad. Es el rostro de dos sagas, Matrix y John Wick, y toca el bajo en Dogstar.'

- name: Lázaro Ramos
  birthday: '1978-11-01'
  birthplace: 'Salvador, Bahia, Brazil'
  biography:
    pt: 'Formado no Bando de Teatro Olodum, despontou no cinema com Madame Satã. Também é escritor e dirigiu Medida Provisória.'
    en: 'Trained at Bando de Teatro Olodum, he broke through on film with Madame Satã. He is also an author and directed Executive Order.'
    es: 'Formado en el Bando de Teatro Olodum, despuntó en el cine con Madame Satã. También es escritor y dirigió Medida Provisória.'

- name: Leonardo DiCaprio
  birthday: '1974-11-11'
  birthplace: 'Los Angeles, California, USA'
  biography:
    pt: 'Virou ídolo mundial com Titanic e parceiro constante de Martin Scorsese. Ativista ambiental, ganhou o Oscar por O Regresso.'
    en: 'Titanic made him a global idol, and he became a regular partner of Martin Scorsese. An environmental campaigner, he won an Oscar for The Revenant.'
    es: 'Se volvió ídolo mundial con Titanic y colaborador habitual de Martin Scorsese. Activista ambiental, ganó el Óscar por El renacido.'

- name: Marlon Brando
  birthday: '1924-04-03'
  deathday: '2004-07-01'
  birthplace: 'Omaha, Nebraska, USA'
  biography:
    pt: Mudou a atuação no cinema com a intensidade de Uma Rua Chamada Pecado. Ganhou o Oscar por Sindicato de Ladrões e O Poderoso Chefão.
    en: He changed screen acting with the intensity of A Streetcar Named Desire. He won Oscars for On the Waterfront and The Godfather.
    es: Cambió la actuación en el cine con la intensidad de Un tranvía llamado Deseo. Ganó el Óscar por Nido de ratas y El Padrino.

- name: Matheus Nachtergaele
  birthday: '1968-01-03'
  birthplace: 'São Paulo, Brazil'
  biography:
    pt: Destacou-se no Teatro da Vertigem e virou um dos rostos da retomada do cinema brasileiro. É o João Grilo de O Auto da Compadecida e o Cenoura de Cidade de Deus.
    en: He made his name with Teatro da Vertigem and became a face of Brazil's 1990s film revival. He is João Grilo in A Dog's Will and Cenoura in City of God.
    es: Se destacó en el Teatro da Vertigem y fue uno de los rostros del resurgir del cine brasileño. Es João Grilo en El auto de la Compadecida y Cenoura en Ciudad de Dios.

- name: Michael J. Fox
  birthday: '1961-06-09'
  birthplace: 'Edmonton, Alberta, Canada'
  biography:
    pt: 'Astro da série Caras e Caretas, ficou famoso no mundo todo como Marty McFly. Diagnosticado com Parkinson em 1991, criou uma fundação que financia pesquisas sobre a doença.'
    en: "The star of Family Ties, he became world-famous as Marty McFly. Diagnosed with Parkinson's in 1991, he started a foundation that funds research on the disease."
    es: 'Estrella de Lazos familiares, se hizo famoso en todo el mundo como Marty McFly. Diagnosticado con párkinson en 1991, creó una fundación que financia su investigación.'

- name: Paulo Gustavo
  birthday: '1978-10-30'
  deathday: '2021-05-04'
  birthplace: 'Niterói, Rio de Janeiro, Brazil'
  biography:
    pt: 'Ator e humorista, transformou o jeito da própria mãe em Dona Hermínia e lotou teatros e cinemas. Morreu de covid-19 aos 42 anos e dá nome a uma lei de apoio à cultura.'
    en: "An actor and comedian, he turned his mother's ways into Dona Hermínia and filled theaters and cinemas. He died of COVID-19 at 42, and an arts funding law bears his name."
    es: 'Actor y humorista, convirtió a su madre en doña Hermínia y llenó teatros y cines. Murió de covid-19 a los 42 años y una ley de apoyo a la cultura lleva su nombre.'

- name: Pedro Pascal
  birthday: '1975-04-02'
  birthplace: 'Santiago, Chile'
  biography:
    pt: 'Filho de exilados chilenos, passou anos em papéis pequenos até roubar a cena em Game of Thrones. Depois protagonizou The Mandalorian e The Last of Us.'
    en: 'The son of Chilean exiles, he spent years in small parts before stealing scenes in Game of Thrones. He went on to lead The Mandalorian and The Last of Us.'
    es: 'Hijo de exiliados chilenos, pasó años en papeles menores hasta brillar en Game of Thrones. Luego protagonizó The Mandalorian y The Last of Us.'

- name: Regina Casé
  birthday: '1954-02-25'
  birthplace: 'Rio de Janeiro, Brazil'
  biography:
    pt: 'Ajudou a fundar o grupo Asdrúbal Trouxe o Trombone e levou a cultura das periferias à TV. No cinema, protagonizou Que Horas Ela Volta? e Eu Tu Eles.'
    en: 'She co-founded the troupe Asdrúbal Trouxe o Trombone and brought working-class culture to television. On film, she starred in Me You Them and The Second Mother.'
    es: 'Cofundó el grupo Asdrúbal Trouxe o Trombone y llevó la cultura de las periferias a la televisión. En el cine protagonizó Yo, tú, ellos y Una segunda madre.'

- name: Robert De Niro
  birthday: '1943-08-17'
  birthplace: 'New York City, New York, USA'
  biography:
    pt: 'Famoso pela preparação obsessiva, tem com Martin Scorsese uma das grandes parcerias do cinema. Ganhou o Oscar como o jovem Vito Corleone e por Touro Indomável.'
    en: "Known for obsessive preparation, he shares one of cinema's great partnerships with Martin Scorsese. He won Oscars as the young Vito Corleone and for Raging Bull."
    es: 'Famoso por su preparación obsesiva, forma con Martin Scorsese una de las grandes duplas del cine. Ganó el Óscar como el joven Vito Corleone y por Toro salvaje.'

- name: Rodrigo Santoro
  birthday: '1975-08-22'
  birthplace: 'Petrópolis, Rio de Janeiro, Brazil'
  biography:
    pt: 'Saiu das novelas para papéis intensos em Bicho de Sete Cabeças e Carandiru. No exterior, foi Xerxes em 300 e integrou o elenco de Westworld.'
    en: 'He moved from telenovelas to demanding roles in Brainstorm and Carandiru. Abroad, he played Xerxes in 300 and joined the cast of Westworld.'
    es: Pasó de las telenovelas a papeles intensos en Bicho de siete cabezas y Carandiru. En el exterior fue Jerjes en 300 y actuó en Westworld.

- name: Selton Mello
  birthday: '1972-12-30'
  birthplace: 'Passos, Minas Gerais, Brazil'
  biography:
    pt: 'Ator desde criança, trabalhou como dublador antes de conquistar o público como Chicó. Também é diretor, com filmes como O Palhaço.'
    en: 'An actor since childhood, he dubbed films before winning audiences over as Chicó. He also directs, with films such as The Clown.'
    es: 'Actor desde niño, trabajó en doblaje antes de conquistar al público como Chicó. También dirige, con películas como El payaso.'

- name: Sônia Braga
  birthday: '1950-06-08'
  birthplace: 'Maringá, Paraná, Brazil'
  biography:
    pt: 'Deu vida a Gabriela e Dona Flor, duas heroínas de Jorge Amado. Ganhou o mundo com O Beijo da Mulher-Aranha e voltou a brilhar em Aquarius.'
    en: "She played Gabriela and Dona Flor, two of Jorge Amado's heroines. Kiss of the Spider Woman made her known worldwide, and Aquarius brought new acclaim."
    es: 'Dio vida a Gabriela y a doña Flor, dos heroínas de Jorge Amado. Alcanzó fama mundial con El beso de la mujer araña y volvió a brillar en Aquarius.'

- name: Steven Spielberg
  birthday: '1946-12-18'
  birthplace: 'Cincinnati, Ohio, USA'
  biography:
    pt: Inaugurou a era dos blockbusters com Tubarão e marcou gerações com E.T. e Jurassic Park. Ganhou o Oscar de direção por A Lista de Schindler e O Resgate do Soldado Ryan.
    en: He opened the blockbuster era with Jaws and shaped generations with E.T. and Jurassic Park. He won directing Oscars for Schindler's List and Saving Private Ryan.
    es: Inauguró la era de los grandes éxitos de taquilla con Tiburón y marcó a generaciones con E.T. y Jurassic Park. Ganó el Óscar a la dirección por La lista de Schindler y Rescatando al soldado Ryan.

- name: Timothée Chalamet
  birthday: '1995-12-27'
  birthplace: 'New York City, New York, USA'
  biography:
    pt: 'Franco-americano, recebeu a primeira indicação ao Oscar aos 22 anos, por Me Chame pelo Seu Nome. Já foi Paul Atreides, Willy Wonka e Bob Dylan.'
    en: 'A French-American actor, he earned his first Oscar nomination at 22 for Call Me by Your Name. He has played Paul Atreides, Willy Wonka and Bob Dylan.'
    es: 'Francoestadounidense, logró su primera nominación al Óscar a los 22 años por Llámame por tu nombre. Ha sido Paul Atreides, Willy Wonka y Bob Dylan.'

- name: Tom Hanks
  birthday: '1956-07-09'
  birthplace: 'Concord, California, USA'
  biography:
    pt: 'Começou na comédia e ganhou dois Oscars seguidos, por Filadélfia e Forrest Gump. É também a voz original do caubói Woody.'
    en: He started in comedy and won back-to-back Oscars for Philadelphia and Forrest Gump. He is also the voice of Woody the cowboy.
    es: 'Empezó en la comedia y ganó dos Óscar seguidos, por Filadelfia y Forrest Gump. También es la voz original del vaquero Woody.'

- name: Wagner Moura
  birthday: '1976-06-27'
  birthplace: 'Salvador, Bahia, Brazil'
  biography:
    pt: 'Formado em jornalismo e revelado no teatro baiano, virou fenômeno como o capitão Nascimento. Viveu Pablo Escobar em Narcos e foi premiado em Cannes por O Agente Secreto.'
    en: "A journalism graduate who came up through Bahia's theater, he became a sensation as Captain Nascimento. He played Pablo Escobar in Narcos and won at Cannes for The Secret Agent."
    es: 'Periodista de formación y surgido del teatro bahiano, fue un fenómeno como el capitán Nascimento. Encarnó a Pablo Escobar en Narcos y ganó en Cannes por El agente secreto.'

- name: Walter Salles
  birthday: '1956-04-12'
  birthplace: 'Rio de Janeiro, Brazil'
  biography:
    pt: 'Vindo do documentário, fez da estrada o seu grande tema em Central do Brasil e Diários de Motocicleta. Com Ainda Estou Aqui, trouxe ao país o Oscar de filme internacional.'
    en: "A documentary maker at first, he made the road his great subject in Central Station and The Motorcycle Diaries. His I'm Still Here won Brazil the international feature Oscar."
    es: 'Formado en el documental, hizo del camino su gran tema en Estación Central y Diarios de motocicleta. Con Aún estoy aquí le dio a Brasil el Óscar a película internacional.'

- name: Zendaya
  birthday: '1996-09-01'
  birthplace: 'Oakland, California, USA'
  biography:
    pt: 'Revelada no Disney Channel, ganhou dois Emmys por Euphoria. No cinema, é a MJ de Homem-Aranha e a Chani de Duna.'
    en: 'A Disney Channel discovery, she won two Emmys for Euphoria. On film, she is MJ in Spider-Man and Chani in Dune.'
    es: 'Surgida de Disney Channel, ganó dos Emmy por Euphoria. En el cine es MJ en Spider-Man y Chani en Duna.'

- {name: Aaron Eckhart, birthday: '1968-03-12'}
- {name: Aaron Paul, birthday: '1979-08-27'}
- {name: Akira Kurosawa, birthday: '1910-03-23', deathday: '1998-09-06'}
- {name: Alan Arkin, birthday: '1934-03-26', deathday: '2023-06-29'}
- {name: Alan Rickman, birthday: '1946-02-21', deathday: '2016-01-14'}
- {name: Alec Guinness, birthday: '1914-04-02', deathday: '2000-08-05'}
- {name: Alfonso Cuarón, birthday: '1961-11-28'}
- {name: Alfred Hitchcock, birthday: '1899-08-13', deathday: '1980-04-29'}
- {name: Álvaro Morte, birthday: '1975-02-23'}
- {name: America Ferrera, birthday: '1984-04-18'}
- {name: Amy Adams, birthday: '1974-08-20'}
- {name: Andrew Stanton, birthday: '1965-12-03'}
- {name: Andy Serkis, birthday: '1964-04-20'}
- {name: Anna Gunn, birthday: '1968-08-11'}
- {name: Anne Hathaway, birthday: '1982-11-12'}
- {name: Anselmo Duarte, birthday: '1920-04-21', deathday: '2009-11-07'}
- {name: Anthony Hopkins, birthday: '1937-12-31'}
- {name: Anya Taylor-Joy, birthday: '1996-04-16'}
- {name: Austin Butler, birthday: '1991-08-17'}
- {name: Ayo Edebiri, birthday: '1995-10-03'}
- {name: Ayrton Senna, birthday: '1960-03-21', deathday: '1994-05-01'}
- {name: Ben Kingsley, birthday: '1943-12-31'}
- {name: Bong Joon Ho, birthday: '1969-09-14'}
- {name: Brad Pitt, birthday: '1963-12-18'}
- {name: Bruce Willis, birthday: '1955-03-19'}
- {name: Bruno Barreto, birthday: '1955-03-16'}
- {name: Bryan Cranston, birthday: '1956-03-07'}
- {name: Carlos Villagrán, birthday: '1944-01-12'}
- {name: Carrie-Anne Moss, birthday: '1967-08-21'}
- {name: Cássia Kis, birthday: '1958-01-06'}
- {name: Charlize Theron, birthday: '1975-08-07'}
- {name: Chico Buarque, birthday: '1944-06-19'}
- {name: Chris Columbus, birthday: '1958-09-10'}
- {name: Christoph Waltz, birthday: '1956-10-04'}
- {name: Christopher Lloyd, birthday: '1938-10-22'}
- {name: Cláudia Abreu, birthday: '1970-10-12'}
- {name: Clint Eastwood, birthday: '1930-05-31'}
- {name: Courteney Cox, birthday: '1964-06-15'}
- {name: Damien Chazelle, birthday: '1985-01-19'}
- {name: David Fincher, birthday: '1962-08-28'}
- {name: David Harbour, birthday: '1975-04-10'}
- {name: David Schwimmer, birthday: '1966-11-02'}
- {name: Débora Falabella, birthday: '1979-02-22'}
- {name: Diane Keaton, birthday: '1946-01-05', deathday: '2025-10-11'}
- {name: Dominic Monaghan, birthday: '1976-12-08'}
- {name: Drew Barrymore, birthday: '1975-02-22'}
- {name: Edward Norton, birthday: '1969-08-18'}
- {name: Elijah Wood, birthday: '1981-01-28'}
- {name: Ellen DeGeneres, birthday: '1958-01-26'}
- {name: Emilia Clarke, birthday: '1986-10-23'}
- {name: Emily Blunt, birthday: '1983-02-23'}
- {name: Emily Watson, birthday: '1967-01-14'}
- {name: Emma Stone, birthday: '1988-11-06'}
- {name: Ethan Hawke, birthday: '1970-11-06'}
- {name: Finn Wolfhard, birthday: '2002-12-23'}
- {name: Florence Pugh, birthday: '1996-01-03'}
- {name: Forest Whitaker, birthday: '1961-07-15'}
- {name: Frank Darabont, birthday: '1959-01-28'}
- {name: Gabriel Leone, birthday: '1993-07-21'}
- {name: Gael García Bernal, birthday: '1978-11-30'}
- {name: Gary Oldman, birthday: '1958-03-21'}
- {name: Gary Sinise, birthday: '1955-03-17'}
- {name: Gene Kelly, birthday: '1912-08-23', deathday: '1996-02-02'}
- {name: George Lucas, birthday: '1944-05-14'}
- {name: George MacKay, birthday: '1992-03-13'}
- {name: George Miller, birthday: '1945-03-03'}
- {name: Glória Pires, birthday: '1963-08-23'}
- {name: Gong Yoo, birthday: '1979-07-10'}
- {name: Gregório Duvivier, birthday: '1986-04-11'}
- {name: Greta Gerwig, birthday: '1983-08-04'}
- {name: Guel Arraes, birthday: '1953-12-12'}
- {name: Guillermo del Toro, birthday: '1964-10-09'}
- {name: Gwyneth Paltrow, birthday: '1972-09-27'}
- {name: Hans Zimmer, birthday: '1957-09-12'}
- {name: Harvey Keitel, birthday: '1939-05-13'}
- {name: Héctor Babenco, birthday: '1946-02-07', deathday: '2016-07-13'}
- {name: Helena Bonham Carter, birthday: '1966-05-26'}
- {name: Henry Thomas, birthday: '1971-09-09'}
- {name: Hugo Weaving, birthday: '1960-04-04'}
- {name: Humphrey Bogart, birthday: '1899-12-25', deathday: '1957-01-14'}
- {name: Hyun Bin, birthday: '1982-09-25'}
- {name: Ingrid Bergman, birthday: '1915-08-29', deathday: '1982-08-29'}
- {name: Ingrid Guimarães, birthday: '1972-07-05'}
- {name: Irandhir Santos, birthday: '1978-08-22'}
- {name: J.K. Simmons, birthday: '1955-01-09'}
- {name: Jack Nicholson, birthday: '1937-04-22'}
- {name: James Caan, birthday: '1940-03-26', deathday: '2022-07-06'}
- {name: James Cameron, birthday: '1954-08-16'}
- {name: James Stewart, birthday: '1908-05-20', deathday: '1997-07-02'}
- {name: Jared Harris, birthday: '1961-08-24'}
- {name: Jason Momoa, birthday: '1979-08-01'}
- {name: Javier Bardem, birthday: '1969-03-01'}
- {name: Jeff Goldblum, birthday: '1952-10-22'}
- {name: Jenna Ortega, birthday: '2002-09-27'}
- {name: Jennifer Aniston, birthday: '1969-02-11'}
- {name: Jennifer Connelly, birthday: '1970-12-12'}
- {name: Jeremy Allen White, birthday: '1991-02-17'}
- {name: Jeremy Irons, birthday: '1948-09-19'}
- {name: Jeremy Renner, birthday: '1971-01-07'}
- {name: Jim Carrey, birthday: '1962-01-17'}
- {name: Joan Cusack, birthday: '1962-10-11'}
- {name: Joaquin Phoenix, birthday: '1974-10-28'}
- {name: Jodie Foster, birthday: '1962-11-19'}
- {name: Joe Pesci, birthday: '1943-02-09'}
- {name: Joel Coen, birthday: '1954-11-29'}
- {name: John Krasinski, birthday: '1979-10-20'}
- {name: John Rhys-Davies, birthday: '1944-05-05'}
- {name: John Travolta, birthday: '1954-02-18'}
- {name: John Williams, birthday: '1932-02-08'}
- {name: Jon Favreau, birthday: '1966-10-19'}
- {name: Jordan Peele, birthday: '1979-02-21'}
- {name: Jorge Furtado, birthday: '1959-06-09'}
- {name: José Padilha, birthday: '1967-08-01'}
- {name: Joseph Gordon-Levitt, birthday: '1981-02-17'}
- {name: Josh Brolin, birthday: '1968-02-12'}
- {name: Kate Winslet, birthday: '1975-10-05'}
- {name: Ken Watanabe, birthday: '1959-10-21'}
- {name: Kenneth Branagh, birthday: '1960-12-10'}
- {name: Kento Yamazaki, birthday: '1994-09-07'}
- {name: Kim Go-eun, birthday: '1991-07-02'}
- {name: Kim Ji-won, birthday: '1992-10-19'}
- {name: Kim Soo-hyun, birthday: '1988-02-16'}
- {name: Kirsten Dunst, birthday: '1982-04-30'}
- {name: Kit Harington, birthday: '1986-12-26'}
- {name: Lana Wachowski, birthday: '1965-06-21'}
- {name: Laura Dern, birthday: '1967-02-10'}
- {name: Laura Linney, birthday: '1964-02-05'}
- {name: Laurence Fishburne, birthday: '1961-07-30'}
- {name: Lea Thompson, birthday: '1961-05-31'}
- {name: Leandra Leal, birthday: '1982-09-08'}
- {name: Lee Dong-wook, birthday: '1981-11-06'}
- {name: Lee Jung-jae, birthday: '1972-12-15'}
- {name: Lena Headey, birthday: '1973-10-03'}
- {name: Liam Neeson, birthday: '1952-06-07'}
- {name: Lilly Wachowski, birthday: '1967-12-29'}
- {name: Lisa Kudrow, birthday: '1963-07-30'}
- {name: Liv Tyler, birthday: '1977-07-01'}
- {name: Mads Mikkelsen, birthday: '1965-11-22'}
- {name: Maggie Gyllenhaal, birthday: '1977-11-16'}
- {name: Makoto Shinkai, birthday: '1973-02-09'}
- {name: Marco Nanini, birthday: '1948-05-31'}
- {name: Margot Robbie, birthday: '1990-07-02'}
- {name: Maria Fernanda Cândido, birthday: '1974-05-21'}
- {name: Marília Pêra, birthday: '1943-01-22', deathday: '2015-12-05'}
- {name: Marion Cotillard, birthday: '1975-09-30'}
- {name: Mark Hamill, birthday: '1951-09-25'}
- {name: Mark Ruffalo, birthday: '1967-11-22'}
- {name: Martin Scorsese, birthday: '1942-11-17'}
- {name: Mary Steenburgen, birthday: '1953-02-08'}
- {name: Matt Damon, birthday: '1970-10-08'}
- {name: Matt Groening, birthday: '1954-02-15'}
- {name: Matt LeBlanc, birthday: '1967-07-25'}
- {name: Matthew Broderick, birthday: '1962-03-21'}
- {name: Matthew McConaughey, birthday: '1969-11-04'}
- {name: Matthew Perry, birthday: '1969-08-19', deathday: '2023-10-28'}
- {name: Meryl Streep, birthday: '1949-06-22'}
- {name: Michael Caine, birthday: '1933-03-14'}
- {name: Michel Gondry, birthday: '1963-05-08'}
- {name: Michelle Yeoh, birthday: '1962-08-06'}
- {name: Mikey Madison, birthday: '1999-03-25'}
- {name: Miles Teller, birthday: '1987-02-20'}
- {name: Millie Bobby Brown, birthday: '2004-02-19'}
- {name: Milton Gonçalves, birthday: '1933-12-09', deathday: '2022-05-30'}
- {name: Morgan Freeman, birthday: '1937-06-01'}
- {name: Nicholas Hoult, birthday: '1989-12-07'}
- {name: Nikolaj Coster-Waldau, birthday: '1970-07-27'}
- {name: Olivia Newton-John, birthday: '1948-09-26', deathday: '2022-08-08'}
- {name: Omar Sy, birthday: '1978-01-20'}
- {name: Orson Welles, birthday: '1915-05-06', deathday: '1985-10-10'}
- {name: Oscar Isaac, birthday: '1979-03-09'}
- {name: Othon Bastos, birthday: '1933-05-23'}
- {name: Park Chan-wook, birthday: '1963-08-23'}
- {name: Park Eun-bin, birthday: '1992-09-04'}
- {name: Park Hae-soo, birthday: '1981-11-21'}
- {name: Park Seo-jun, birthday: '1988-12-16'}
- {name: Peter Dinklage, birthday: '1969-06-11'}
- {name: Peter Jackson, birthday: '1961-10-31'}
- {name: Quentin Tarantino, birthday: '1963-03-27'}
- {name: Rainn Wilson, birthday: '1966-01-20'}
- {name: Ralph Fiennes, birthday: '1962-12-22'}
- {name: Ray Liotta, birthday: '1954-12-18', deathday: '2022-05-26'}
- {name: Rebecca Ferguson, birthday: '1983-10-19'}
- {name: Ricardo Darín, birthday: '1957-01-16'}
- {name: Ridley Scott, birthday: '1937-11-30'}
- {name: Robbie Coltrane, birthday: '1950-03-30', deathday: '2022-10-14'}
- {name: Robert Downey Jr., birthday: '1965-04-04'}
- {name: Roberto Benigni, birthday: '1952-10-27'}
- {name: Roberto Gómez Bolaños, birthday: '1929-02-21', deathday: '2014-11-28'}
- {name: Robin Williams, birthday: '1951-07-21', deathday: '2014-08-11'}
- {name: Robin Wright, birthday: '1966-04-08'}
- {name: Rupert Grint, birthday: '1988-08-24'}
- {name: Russell Crowe, birthday: '1964-04-07'}
- {name: Ryan Gosling, birthday: '1980-11-12'}
- {name: Sam Mendes, birthday: '1965-08-01'}
- {name: Samuel L. Jackson, birthday: '1948-12-21'}
- {name: Sandra Hüller, birthday: '1978-04-30'}
- {name: Scarlett Johansson, birthday: '1984-11-22'}
- {name: Sean Astin, birthday: '1971-02-25'}
- {name: Sergio Leone, birthday: '1929-01-03', deathday: '1989-04-30'}
- {name: Seu Jorge, birthday: '1970-06-08'}
- {name: Sigourney Weaver, birthday: '1949-10-08'}
- {name: Son Ye-jin, birthday: '1982-01-11'}
- {name: Song Hye-kyo, birthday: '1981-11-22'}
- {name: Song Joong-ki, birthday: '1985-09-19'}
- {name: Song Kang-ho, birthday: '1967-01-17'}
- {name: Stanley Kubrick, birthday: '1928-07-26', deathday: '1999-03-07'}
- {name: Stellan Skarsgård, birthday: '1951-06-13'}
- {name: Steve Carell, birthday: '1962-08-16'}
- {name: Sylvester Stallone, birthday: '1946-07-06'}
- {name: Talia Shire, birthday: '1946-04-25'}
- {name: Thomas Vinterberg, birthday: '1969-05-19'}
- {name: Tim Allen, birthday: '1953-06-13'}
- {name: Tim Robbins, birthday: '1958-10-16'}
- {name: Tom Cruise, birthday: '1962-07-03'}
- {name: Tom Felton, birthday: '1987-09-22'}
- {name: Tom Hardy, birthday: '1977-09-15'}
- {name: Toni Collette, birthday: '1972-11-01'}
- {name: Tony Ramos, birthday: '1948-08-25'}
- {name: Udo Kier, birthday: '1944-10-14', deathday: '2025-11-23'}
- {name: Uma Thurman, birthday: '1970-04-29'}
- {name: Úrsula Corberó, birthday: '1989-08-11'}
- {name: Viggo Mortensen, birthday: '1958-10-20'}
- {name: Vince Gilligan, birthday: '1967-02-10'}
- {name: Ving Rhames, birthday: '1959-05-12'}
- {name: Wang Yibo, birthday: '1997-08-05'}
- {name: Wes Anderson, birthday: '1969-05-01'}
- {name: Willem Dafoe, birthday: '1955-07-22'}
- {name: Winona Ryder, birthday: '1971-10-29'}
- {name: Xiao Zhan, birthday: '1991-10-05'}
- {name: Zoe Saldaña, birthday: '1978-06-19'}

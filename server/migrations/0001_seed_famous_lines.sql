INSERT INTO famous_lines (title_id, line_number, pt, en, es) VALUES
  ('movie:15', 1, 'Rosebud.', 'Rosebud.', 'Rosebud.'), -- Citizen Kane
  ('movie:289', 1, 'Nós sempre teremos Paris.', 'We’ll always have Paris.', 'Siempre nos quedará París.'), -- Casablanca
  ('movie:289', 2, 'Louis, acho que este é o começo de uma bela amizade.', 'Louis, I think this is the beginning of a beautiful friendship.', 'Louis, creo que este es el comienzo de una hermosa amistad.'), -- Casablanca
  ('movie:1585', 1, 'Toda vez que um sino toca, um anjo ganha asas.', 'Every time a bell rings, an angel gets his wings.', 'Cada vez que suena una campana, un ángel recibe sus alas.'), -- It's a Wonderful Life
  ('movie:539', 1, 'O melhor amigo de um garoto é a mãe dele.', 'A boy’s best friend is his mother.', 'El mejor amigo de un muchacho es su madre.'), -- Psycho
  ('movie:62', 1, 'Sinto muito, Dave. Receio que não possa fazer isso.', 'I’m sorry, Dave. I’m afraid I can’t do that.', 'Lo siento, Dave. Me temo que no puedo hacer eso.'), -- 2001: A Space Odyssey
  ('movie:578', 1, 'Você vai precisar de um barco maior.', 'You’re gonna need a bigger boat.', 'Vas a necesitar un barco más grande.'), -- Jaws
  ('movie:103', 1, 'Tá falando comigo?', 'You talkin’ to me?', '¿Me estás hablando a mí?'), -- Taxi Driver
  ('movie:1366', 1, 'Adrian! Adrian!', 'Adrian! Adrian!', '¡Adrian! ¡Adrian!'), -- Rocky
  ('movie:28', 1, 'Adoro o cheiro de napalm pela manhã.', 'I love the smell of napalm in the morning.', 'Me encanta el olor a napalm por la mañana.'), -- Apocalypse Now
  ('movie:694', 1, 'Aqui está o Johnny!', 'Here’s Johnny!', '¡Aquí está Johnny!'), -- The Shining
  ('movie:85', 1, 'Cobras. Por que tinham que ser cobras?', 'Snakes. Why’d it have to be snakes?', 'Serpientes. ¿Por qué tenían que ser serpientes?'), -- Raiders of the Lost Ark
  ('movie:78', 1, 'Todos esses momentos se perderão no tempo, como lágrimas na chuva.', 'All those moments will be lost in time, like tears in rain.', 'Todos esos momentos se perderán en el tiempo, como lágrimas en la lluvia.'), -- Blade Runner
  ('movie:9377', 1, 'Vocês ainda estão aí? Acabou. Vão para casa.', 'You’re still here? It’s over. Go home.', '¿Siguen aquí? Ya se acabó. Váyanse a casa.'), -- Ferris Bueller's Day Off
  ('movie:207', 1, 'Carpe diem. Aproveitem o dia, rapazes. Tornem suas vidas extraordinárias.', 'Carpe diem. Seize the day, boys. Make your lives extraordinary.', 'Carpe diem. Aprovechen el día, muchachos. Hagan que sus vidas sean extraordinarias.'), -- Dead Poets Society
  ('movie:207', 2, 'Ó capitão, meu capitão!', 'O Captain, my Captain!', '¡Oh, capitán, mi capitán!'), -- Dead Poets Society
  ('movie:769', 1, 'Desde que me entendo por gente, eu sempre quis ser um gângster.', 'As far back as I can remember, I always wanted to be a gangster.', 'Desde que tengo memoria, siempre quise ser un gánster.'), -- GoodFellas
  ('movie:274', 1, 'Comi o fígado dele com favas e um bom Chianti.', 'I ate his liver with some fava beans and a nice Chianti.', 'Me comí su hígado con habas y un buen Chianti.'), -- The Silence of the Lambs
  ('movie:329', 1, 'A vida encontra um meio.', 'Life finds a way.', 'La vida se abre camino.'), -- Jurassic Park
  ('movie:424', 1, 'Quem salva uma vida salva o mundo inteiro.', 'Whoever saves one life saves the world entire.', 'Quien salva una vida salva al mundo entero.'), -- Schindler's List
  ('movie:8587', 1, 'Tudo o que o sol toca é o nosso reino.', 'Everything the light touches is our kingdom.', 'Todo lo que toca la luz es nuestro reino.'), -- The Lion King
  ('movie:8587', 2, 'Hakuna Matata!', 'Hakuna Matata!', '¡Hakuna Matata!'), -- The Lion King
  ('movie:13', 1, 'Minha mãe sempre dizia que a vida é como uma caixa de chocolates.', 'My mama always said life was like a box of chocolates.', 'Mi mamá siempre decía que la vida es como una caja de chocolates.'), -- Forrest Gump
  ('movie:13', 2, 'Idiota é quem faz idiotice.', 'Stupid is as stupid does.', 'Tonto es el que hace tonterías.'), -- Forrest Gump
  ('movie:680', 1, 'Sabe como chamam o Quarteirão com Queijo em Paris?', 'You know what they call a Quarter Pounder with Cheese in Paris?', '¿Sabes cómo le dicen al Cuarto de Libra con queso en París?'), -- Pulp Fiction
  ('movie:278', 1, 'Ocupe-se de viver ou ocupe-se de morrer.', 'Get busy living, or get busy dying.', 'Empeñarse en vivir o empeñarse en morir.'), -- The Shawshank Redemption
  ('movie:807', 1, 'O que tem na caixa?', 'What’s in the box?', '¿Qué hay en la caja?'), -- Se7en
  ('movie:597', 1, 'Eu sou o rei do mundo!', 'I’m the king of the world!', '¡Soy el rey del mundo!'), -- Titanic
  ('movie:597', 2, 'Quero que me desenhe como uma de suas garotas francesas.', 'I want you to draw me like one of your French girls.', 'Quiero que me dibujes como a una de tus chicas francesas.'), -- Titanic
  ('movie:637', 1, 'Bom dia, princesa!', 'Good morning, Princess!', '¡Buenos días, princesa!'), -- Life Is Beautiful
  ('movie:37165', 1, 'Caso eu não os veja mais: boa tarde e boa noite!', 'In case I don’t see you: good afternoon, good evening, and good night!', 'Por si no los veo: ¡buenas tardes y buenas noches!'), -- The Truman Show
  ('movie:745', 1, 'Eu vejo gente morta.', 'I see dead people.', 'Veo gente muerta.'), -- The Sixth Sense
  ('movie:550', 1, 'As coisas que você possui acabam possuindo você.', 'The things you own end up owning you.', 'Lo que posees termina poseyéndote.'), -- Fight Club
  ('movie:550', 2, 'Você me conheceu numa época muito estranha da minha vida.', 'You met me at a very strange time in my life.', 'Me conociste en un momento muy extraño de mi vida.'), -- Fight Club
  ('movie:98', 1, 'O que fazemos em vida ecoa na eternidade.', 'What we do in life echoes in eternity.', 'Lo que hacemos en la vida resuena en la eternidad.'), -- Gladiator
  ('movie:194', 1, 'São tempos difíceis para os sonhadores.', 'Times are hard for dreamers.', 'Son tiempos difíciles para los soñadores.'), -- Amélie
  ('movie:12', 1, 'Continue a nadar.', 'Just keep swimming.', 'Sigue nadando.'), -- Finding Nemo
  ('movie:12', 2, 'Peixes são amigos, não comida.', 'Fish are friends, not food.', 'Los peces son amigos, no comida.'), -- Finding Nemo
  ('movie:670', 1, 'Ria, e o mundo rirá com você. Chore, e chorará sozinho.', 'Laugh, and the world laughs with you. Weep, and you weep alone.', 'Ríe, y el mundo reirá contigo. Llora, y llorarás solo.'), -- Oldboy
  ('movie:350', 1, 'Florais? Para a primavera? Que inovador.', 'Florals? For spring? Groundbreaking.', '¿Flores? ¿En primavera? Qué innovador.'), -- The Devil Wears Prada
  ('movie:6977', 1, 'Qual foi o máximo que você já perdeu no cara ou coroa?', 'What’s the most you ever lost on a coin toss?', '¿Qué es lo máximo que has perdido a cara o cruz?'), -- No Country for Old Men
  ('movie:16869', 1, 'Acho que esta pode ser a minha obra-prima.', 'I think this just might be my masterpiece.', 'Creo que esta podría ser mi obra maestra.'), -- Inglourious Basterds
  ('movie:19995', 1, 'Eu vejo você.', 'I see you.', 'Te veo.'), -- Avatar
  ('movie:27205', 1, 'Não tenha medo de sonhar um pouco mais alto, querido.', 'You mustn’t be afraid to dream a little bigger, darling.', 'No tengas miedo de soñar un poco más en grande, querido.'), -- Inception
  ('movie:244786', 1, 'Não é bem o meu andamento.', 'Not quite my tempo.', 'No es exactamente mi tempo.'), -- Whiplash
  ('movie:157336', 1, 'A humanidade nasceu na Terra. Não foi feita para morrer aqui.', 'Mankind was born on Earth. It was never meant to die here.', 'La humanidad nació en la Tierra. Su destino nunca fue morir aquí.'), -- Interstellar
  ('movie:76341', 1, 'Ah, que dia! Que lindo dia!', 'Oh, what a day! What a lovely day!', '¡Oh, qué día! ¡Qué hermoso día!'), -- Mad Max: Fury Road
  ('movie:496243', 1, 'Sabe que tipo de plano nunca falha? Plano nenhum.', 'You know what kind of plan never fails? No plan at all.', '¿Sabes qué plan nunca falla? No tener ningún plan.'), -- Parasite
  ('movie:872585', 1, 'Agora eu me tornei a Morte, a destruidora de mundos.', 'Now I am become Death, the destroyer of worlds.', 'Ahora me he convertido en la Muerte, el destructor de mundos.'), -- Oppenheimer
  ('movie:346698', 1, 'Vocês já pensaram na morte?', 'Do you guys ever think about dying?', '¿Alguna vez piensan en la muerte?'), -- Barbie
  ('movie:361743', 1, 'Não é o avião, é o piloto.', 'It’s not the plane, it’s the pilot.', 'No es el avión, es el piloto.'), -- Top Gun: Maverick
  ('movie:238', 1, 'Vou fazer uma oferta que ele não poderá recusar.', 'I’m gonna make him an offer he can’t refuse.', 'Le haré una oferta que no podrá rechazar.'), -- The Godfather
  ('movie:238', 2, 'Deixe a arma. Pegue os cannoli.', 'Leave the gun. Take the cannoli.', 'Deja el arma. Toma los cannoli.'), -- The Godfather
  ('movie:240', 1, 'Mantenha seus amigos por perto, e seus inimigos mais perto ainda.', 'Keep your friends close, but your enemies closer.', 'Mantén cerca a tus amigos, pero aún más cerca a tus enemigos.'), -- The Godfather Part II
  ('movie:242', 1, 'Justo quando pensei que estava fora, eles me puxam de volta.', 'Just when I thought I was out, they pull me back in.', 'Justo cuando pensé que estaba fuera, me vuelven a meter.'), -- The Godfather Part III
  ('movie:11', 1, 'Que a Força esteja com você.', 'May the Force be with you.', 'Que la Fuerza te acompañe.'), -- Star Wars
  ('movie:1891', 1, 'Não. Eu sou seu pai.', 'No. I am your father.', 'No. Yo soy tu padre.'), -- The Empire Strikes Back
  ('movie:1891', 2, 'Faça ou não faça. Tentativa não há.', 'Do, or do not. There is no try.', 'Hazlo o no lo hagas, pero no lo intentes.'), -- The Empire Strikes Back
  ('movie:1892', 1, 'É uma cilada!', 'It’s a trap!', '¡Es una trampa!'), -- Return of the Jedi
  ('movie:105', 1, 'Estradas? Para onde vamos, não precisamos de estradas.', 'Roads? Where we’re going, we don’t need roads.', '¿Caminos? A donde vamos no necesitamos caminos.'), -- Back to the Future
  ('movie:603', 1, 'A colher não existe.', 'There is no spoon.', 'No hay cuchara.'), -- The Matrix
  ('movie:603', 2, 'Eu sei kung fu.', 'I know kung fu.', 'Ya sé kung fu.'), -- The Matrix
  ('movie:120', 1, 'Você não vai passar!', 'You shall not pass!', '¡No pasarás!'), -- The Lord of the Rings: The Fellowship of the Ring
  ('movie:121', 1, 'Meu precioso.', 'My precious.', 'Mi precioso.'), -- The Lord of the Rings: The Two Towers
  ('movie:122', 1, 'Meus amigos, vocês não se curvam a ninguém.', 'My friends, you bow to no one.', 'Amigos míos, ustedes no se inclinan ante nadie.'), -- The Lord of the Rings: The Return of the King
  ('movie:671', 1, 'É Levi-Ô-sa, não Levio-SÁ.', 'It’s Levi-O-sa, not Levio-SA.', 'Es Levi-Ó-sa, no Levio-SÁ.'), -- Harry Potter and the Philosopher's Stone
  ('movie:672', 1, 'Dobby está livre!', 'Dobby is free!', '¡Dobby es libre!'), -- Harry Potter and the Chamber of Secrets
  ('movie:673', 1, 'Juro solenemente não fazer nada de bom.', 'I solemnly swear that I am up to no good.', 'Juro solemnemente que mis intenciones no son buenas.'), -- Harry Potter and the Prisoner of Azkaban
  ('movie:862', 1, 'Ao infinito e além!', 'To infinity and beyond!', '¡Al infinito y más allá!'), -- Toy Story
  ('movie:862', 2, 'Isto não é voar. É cair com estilo!', 'This isn’t flying. This is falling with style!', 'Esto no es volar. ¡Es caer con estilo!'), -- Toy Story
  ('movie:438631', 1, 'O medo é o assassino da mente.', 'Fear is the mind-killer.', 'El miedo mata la mente.'), -- Dune
  ('movie:272', 1, 'Por que caímos? Para aprendermos a nos levantar.', 'Why do we fall? So we can learn to pick ourselves up.', '¿Por qué nos caemos? Para aprender a levantarnos.'), -- Batman Begins
  ('movie:155', 1, 'Por que está tão sério?', 'Why so serious?', '¿Por qué tan serio?'), -- The Dark Knight
  ('movie:155', 2, 'Ou você morre herói, ou vive o bastante para se tornar o vilão.', 'You either die a hero, or you live long enough to see yourself become the villain.', 'O mueres como un héroe, o vives lo suficiente para convertirte en el villano.'), -- The Dark Knight
  ('movie:598', 1, 'Meu nome agora é Zé Pequeno!', 'My name is Li’l Zé now!', '¡Ahora me llamo Zé Pequeño!'), -- City of God
  ('movie:598', 2, 'Se correr o bicho pega, se ficar o bicho come.', 'If you run, the beast catches you; if you stay, the beast eats you.', 'Si corres, la bestia te atrapa; si te quedas, te come.'), -- City of God
  ('movie:40096', 1, 'Não sei, só sei que foi assim.', 'I don’t know. I only know that’s how it was.', 'No sé, solo sé que fue así.'), -- A Dog's Will
  ('movie:7347', 1, 'Pede pra sair!', 'Ask to quit!', '¡Pide la baja!'), -- Elite Squad
  ('movie:7347', 2, 'O senhor é um fanfarrão!', 'You, sir, are a blowhard!', '¡Usted es un fanfarrón!'), -- Elite Squad
  ('movie:7347', 3, 'Missão dada é missão cumprida.', 'A mission given is a mission accomplished.', 'Misión dada es misión cumplida.'), -- Elite Squad
  ('movie:47931', 1, 'O sistema entrega a mão pra salvar o braço.', 'The system gives up a hand to save the arm.', 'El sistema entrega la mano para salvar el brazo.'), -- Elite Squad: The Enemy Within
  ('movie:666', 1, 'Tenho saudade do meu pai. Tenho saudade de tudo.', 'I miss my father. I miss everything.', 'Extraño a mi padre. Extraño todo.'), -- Central Station
  ('movie:446159', 1, 'Se for, vá na paz.', 'If you go, go in peace.', 'Si vas, ve en paz.'), -- Bacurau
  ('movie:1000837', 1, 'Nós vamos sorrir. Sorriam!', 'We’re going to smile. Smile!', 'Vamos a sonreír. ¡Sonrían!'), -- I'm Still Here
  ('movie:67612', 1, 'Mais fortes são os poderes do povo!', 'Stronger are the powers of the people!', '¡Más fuertes son los poderes del pueblo!'), -- Black God, White Devil
  ('movie:770', 1, 'Francamente, minha querida, eu não dou a mínima.', 'Frankly, my dear, I don’t give a damn.', 'Francamente, querida, me importa un bledo.'), -- Gone with the Wind
  ('movie:630', 1, 'Não há lugar como o nosso lar.', 'There’s no place like home.', 'No hay lugar como el hogar.'), -- The Wizard of Oz
  ('movie:630', 2, 'Totó, acho que não estamos mais no Kansas.', 'Toto, I’ve a feeling we’re not in Kansas anymore.', 'Toto, creo que ya no estamos en Kansas.'), -- The Wizard of Oz
  ('movie:239', 1, 'Bem, ninguém é perfeito.', 'Well, nobody’s perfect.', 'Bueno, nadie es perfecto.'), -- Some Like It Hot
  ('movie:599', 1, 'Eu sou grande. Os filmes é que ficaram pequenos.', 'I am big. It’s the pictures that got small.', 'Yo soy grande. Son las películas las que se hicieron pequeñas.'), -- Sunset Boulevard
  ('movie:408', 1, 'Espelho, espelho meu, existe alguém mais bela do que eu?', 'Magic mirror on the wall, who is the fairest one of all?', 'Espejo mágico, ¿quién es la más bella de todas?'), -- Snow White and the Seven Dwarfs
  ('movie:935', 1, 'Senhores, não podem brigar aqui! Esta é a Sala de Guerra!', 'Gentlemen, you can’t fight in here! This is the War Room!', '¡Caballeros, no pueden pelear aquí! ¡Esta es la Sala de Guerra!'), -- Dr. Strangelove
  ('movie:658', 1, 'Um martíni. Batido, não mexido.', 'A martini. Shaken, not stirred.', 'Un martini. Agitado, no revuelto.'), -- Goldfinger
  ('movie:218', 1, 'Eu voltarei.', 'I’ll be back.', 'Volveré.'), -- The Terminator
  ('movie:280', 1, 'Hasta la vista, baby.', 'Hasta la vista, baby.', 'Hasta la vista, baby.'), -- Terminator 2: Judgment Day
  ('movie:111', 1, 'Diga olá para o meu amiguinho!', 'Say hello to my little friend!', '¡Saluden a mi pequeño amigo!'), -- Scarface
  ('movie:88', 1, 'Ninguém deixa a Baby de lado.', 'Nobody puts Baby in a corner.', 'Nadie arrincona a Baby.'), -- Dirty Dancing
  ('movie:1885', 1, 'Põe a cera, tira a cera.', 'Wax on, wax off.', 'Encerar, pulir.'), -- The Karate Kid
  ('movie:2493', 1, 'Meu nome é Inigo Montoya. Você matou meu pai. Prepare-se para morrer.', 'My name is Inigo Montoya. You killed my father. Prepare to die.', 'Me llamo Íñigo Montoya. Tú mataste a mi padre. Prepárate para morir.'), -- The Princess Bride
  ('movie:639', 1, 'Vou querer o mesmo que ela.', 'I’ll have what she’s having.', 'Quiero lo mismo que ella.'), -- When Harry Met Sally...
  ('movie:8009', 1, 'Só pode haver um!', 'There can be only one!', '¡Solo puede quedar uno!'), -- Highlander
  ('movie:881', 1, 'Você não aguenta a verdade!', 'You can’t handle the truth!', '¡Tú no puedes soportar la verdad!'), -- A Few Good Men
  ('movie:568', 1, 'Houston, temos um problema.', 'Houston, we have a problem.', 'Houston, tenemos un problema.'), -- Apollo 13
  ('movie:9390', 1, 'Mostre-me o dinheiro!', 'Show me the money!', '¡Muéstrame el dinero!'), -- Jerry Maguire
  ('movie:197', 1, 'Podem tirar nossas vidas, mas nunca vão tirar nossa liberdade!', 'They may take our lives, but they’ll never take our freedom!', '¡Podrán quitarnos la vida, pero jamás nos quitarán la libertad!'), -- Braveheart
  ('movie:771', 1, 'Fique com o troco, seu animal imundo.', 'Keep the change, ya filthy animal.', 'Quédate con el cambio, inmundo animal.'), -- Home Alone
  ('movie:854', 1, 'Alguém me segure!', 'Somebody stop me!', '¡Que alguien me detenga!'), -- The Mask
  ('movie:4232', 1, 'Qual é o seu filme de terror favorito?', 'What’s your favorite scary movie?', '¿Cuál es tu película de terror favorita?'), -- Scream
  ('movie:509', 1, 'Também sou só uma garota, parada na frente de um garoto, pedindo que ele a ame.', 'I’m also just a girl, standing in front of a boy, asking him to love her.', 'También soy solo una chica, parada frente a un chico, pidiéndole que la ame.'), -- Notting Hill
  ('movie:557', 1, 'Com grandes poderes vêm grandes responsabilidades.', 'With great power comes great responsibility.', 'Un gran poder conlleva una gran responsabilidad.'), -- Spider-Man
  ('movie:1271', 1, 'Isto é Esparta!', 'This is Sparta!', '¡Esto es Esparta!'), -- 300
  ('movie:808', 1, 'Os ogros são como cebolas.', 'Ogres are like onions.', 'Los ogros son como las cebollas.'), -- Shrek
  ('movie:11544', 1, 'Ohana quer dizer família.', 'Ohana means family.', 'Ohana significa familia.'), -- Lilo & Stitch
  ('movie:9806', 1, 'Nada de capa!', 'No capes!', '¡Nada de capas!'), -- The Incredibles
  ('movie:2062', 1, 'Qualquer um pode cozinhar.', 'Anyone can cook.', 'Cualquiera puede cocinar.'), -- Ratatouille
  ('movie:920', 1, 'Velocidade. Eu sou a velocidade.', 'Speed. I am speed.', 'Velocidad. Soy veloz.'), -- Cars
  ('movie:953', 1, 'Sorriam e acenem, rapazes. Sorriam e acenem.', 'Just smile and wave, boys. Smile and wave.', 'Sonrían y saluden, muchachos. Sonrían y saluden.'), -- Madagascar
  ('movie:9502', 1, 'O ontem é história, o amanhã é um mistério, mas o hoje é uma dádiva.', 'Yesterday is history, tomorrow is a mystery, but today is a gift.', 'El ayer es historia, el mañana es un misterio, pero el hoy es un regalo.'), -- Kung Fu Panda
  ('movie:109445', 1, 'Por algumas pessoas vale a pena derreter.', 'Some people are worth melting for.', 'Hay personas por las que vale la pena derretirse.'), -- Frozen
  ('movie:20352', 1, 'É tão fofinho que eu vou morrer!', 'It’s so fluffy, I’m gonna die!', '¡Es tan esponjoso que me quiero morir!'), -- Despicable Me
  ('movie:10625', 1, 'Às quartas, usamos rosa.', 'On Wednesdays we wear pink.', 'Los miércoles usamos rosa.'), -- Mean Girls
  ('movie:752', 1, 'Ideias são à prova de balas.', 'Ideas are bulletproof.', 'Las ideas son a prueba de balas.'), -- V for Vendetta
  ('movie:176', 1, 'Eu quero jogar um jogo.', 'I want to play a game.', 'Quiero jugar un juego.'), -- Saw
  ('movie:70160', 1, 'Que a sorte esteja sempre a seu favor.', 'May the odds be ever in your favor.', 'Que la suerte esté siempre de su lado.'), -- The Hunger Games
  ('movie:24428', 1, 'Esse é o meu segredo, Capitão: estou sempre com raiva.', 'That’s my secret, Captain: I’m always angry.', 'Ese es mi secreto, Capitán: siempre estoy enojado.'), -- The Avengers
  ('movie:299534', 1, 'Eu te amo mil milhões.', 'I love you 3000.', 'Te amo tres mil.'), -- Avengers: Endgame
  ('movie:299536', 1, 'Sr. Stark, eu não estou me sentindo bem.', 'Mr. Stark, I don’t feel so good.', 'Señor Stark, no me siento bien.'), -- Avengers: Infinity War
  ('movie:284054', 1, 'Wakanda para sempre!', 'Wakanda forever!', '¡Wakanda por siempre!'), -- Black Panther
  ('movie:118340', 1, 'Eu sou Groot.', 'I am Groot.', 'Yo soy Groot.'), -- Guardians of the Galaxy
  ('movie:222935', 1, 'Alguns infinitos são maiores que outros.', 'Some infinities are bigger than other infinities.', 'Algunos infinitos son más grandes que otros.'), -- The Fault in Our Stars
  ('movie:84892', 1, 'Nós aceitamos o amor que achamos que merecemos.', 'We accept the love we think we deserve.', 'Aceptamos el amor que creemos merecer.'), -- The Perks of Being a Wallflower
  ('movie:8966', 1, 'E então o leão se apaixonou pelo cordeiro.', 'And so the lion fell in love with the lamb.', 'Y así el león se enamoró de la oveja.'), -- Twilight
  ('movie:8358', 1, 'Wilson! Me desculpe, Wilson!', 'Wilson! I’m sorry, Wilson!', '¡Wilson! ¡Lo siento, Wilson!'), -- Cast Away
  ('movie:142', 1, 'Eu queria saber como deixar você.', 'I wish I knew how to quit you.', 'Ojalá supiera cómo dejarte.'), -- Brokeback Mountain
  ('movie:5915', 1, 'A felicidade só é real quando compartilhada.', 'Happiness only real when shared.', 'La felicidad solo es real cuando se comparte.'), -- Into the Wild
  ('movie:168259', 1, 'Eu não tenho amigos. Eu tenho família.', 'I don’t have friends. I got family.', 'Yo no tengo amigos. Tengo familia.'); -- Furious 7

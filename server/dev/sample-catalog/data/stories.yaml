- id: duas-fernandas-e-um-oscar
  title: Duas Fernandas e um Oscar
  summary: Vinte e seis anos separam as indicações de mãe e filha, e o mesmo diretor estava atrás da câmera nas duas vezes.
  publishedDaysAgo: 0
  titleIds:
    ['movie:1000837', 'movie:666', 'movie:598', 'movie:59990', 'movie:21253']
  body: |
    Era domingo de Carnaval. Na noite de 2 de março de 2025, muita gente fantasiada parou diante de um celular para ouvir Penélope Cruz anunciar que [Ainda Estou Aqui](title:movie:1000837) era o melhor filme internacional do ano. O Brasil esperava por aquele envelope havia mais de seis décadas.

    ## Uma longa fila de quases

    Antes da vitória, o país tinha chegado quatro vezes à final da categoria:

    - **1963:** [O Pagador de Promessas](title:movie:59990), de Anselmo Duarte, que já trazia na bagagem a Palma de Ouro de Cannes.
    - **1996:** _O Quatrilho_, de Fábio Barreto.
    - **1998:** [O Que É Isso, Companheiro?](title:movie:21253), de Bruno Barreto, irmão de Fábio.
    - **1999:** [Central do Brasil](title:movie:666), de Walter Salles.

    Sentiu falta de [Cidade de Deus](title:movie:598)? Ele foi o nosso candidato em 2003 e ficou fora da lista. Deu o troco no ano seguinte, depois de estrear nos Estados Unidos, com indicações a direção, roteiro adaptado, fotografia e montagem.

    ## Primeiro, a mãe

    Como Dora, a professora aposentada que escreve cartas para quem não sabe escrever, Fernanda Montenegro ganhou o Urso de Prata em Berlim e se tornou a primeira brasileira indicada ao Oscar de melhor atriz. Seu parceiro de cena, Vinícius de Oliveira, engraxava sapatos no aeroporto Santos Dumont quando conheceu o diretor. A estatueta foi para Gwyneth Paltrow, assunto que até hoje azeda almoço de domingo.

    ## Depois, a filha

    Fernanda Torres chegou à mesma categoria vivendo Eunice Paiva, que criou cinco filhos e se formou em Direito depois que a ditadura levou seu marido, o ex-deputado Rubens Paiva, em janeiro de 1971. O atestado de óbito só saiu em 1996. Para Salles, a história era também lembrança: na adolescência, ele frequentava a casa da família, no Leblon.

    > Nos dois filmes, uma mulher procura um homem que não está lá e acaba encontrando um retrato do país.

    Torres não levou o Oscar, que ficou com Mikey Madison, mas venceu o Globo de Ouro de atriz em drama, prêmio a que a mãe concorrera em 1999, e o dedicou a ela.

    Se for fazer a sessão dupla, siga a ordem de lançamento. Nos minutos finais do segundo filme, quem aparece como Eunice idosa é a própria Montenegro. **Ela não precisa de uma única fala.**

- id: o-tubarao-que-nao-funcionava
  title: O tubarão que não funcionava
  summary: Um boneco que vivia quebrando obrigou Spielberg a esconder o monstro, e o medo só aumentou.
  publishedDaysAgo: 2
  titleIds: ['movie:578', 'movie:539', 'movie:348', 'movie:11']
  body: |
    Em maio de 1974, Steven Spielberg tinha 27 anos e uma teimosia: filmar [Tubarão](title:movie:578) no mar de verdade, em vez de usar um tanque de estúdio. A equipe desembarcou na ilha de Martha's Vineyard para 55 dias de trabalho. Foram 159.

    ## Um astro chamado Bruce

    Boa parte da culpa era do protagonista. A produção construiu três tubarões mecânicos, todos apelidados de **Bruce**, em homenagem ao advogado do diretor. Em terra firme, impressionavam. No Atlântico, a água salgada corroía as peças, entrava nas mangueiras e encharcava a pele do bicho. Quando tudo enfim funcionava, um veleiro aparecia no horizonte e estragava o plano.

    Sem monstro para mostrar, o jeito foi sugerir:

    - A câmera assume o olhar do animal e observa, lá de baixo, as pernas dos banhistas.
    - Um pedaço de píer é arrastado para o mar, faz a curva e _volta_.
    - Barris amarelos correm pela superfície e denunciam a força do que está submerso.

    > O tubarão que cada espectador imagina nunca parece de borracha.

    ## Duas notas

    O resto ficou por conta de John Williams. Quando o compositor tocou ao piano o tema, duas notas graves se alternando, Spielberg riu, achando que fosse brincadeira. A música virou a própria presença do predador e rendeu um dos três Oscars do filme. Os outros foram para o som e para a montagem de Verna Fields, que sabia cortar um instante antes de o truque aparecer.

    Até a fala mais famosa nasceu do aperto. O comentário sobre precisar de um barco maior era piada interna da equipe, que penava com uma embarcação de apoio pequena demais. Roy Scheider a encaixou na cena certa.

    ## A escola do que não se vê

    Lançado em junho de 1975, o filme se tornou a maior bilheteria da história até a chegada de [Guerra nas Estrelas](title:movie:11), dois anos depois, e ensinou Hollywood a guardar suas grandes apostas para o verão.

    Para ver o mesmo princípio em outras mãos, volte ao chuveiro de [Psicose](title:movie:539), em que a violência está quase toda nos cortes, e siga para [Alien](title:movie:348), que deixa a criatura poucos minutos em cena. Nos três casos, quem faz o trabalho pesado é você.

- id: por-onde-comecar-nos-doramas
  title: Seu primeiro dorama está aqui
  summary: Um guia para escolher por onde começar, conforme a vontade de rir, chorar ou roer as unhas.
  publishedDaysAgo: 4
  titleIds:
    [
      'series:94796',
      'series:154825',
      'series:197067',
      'series:67915',
      'series:136283',
      'series:93405',
      'series:110316',
      'series:90761',
    ]
  body: |
    A palavra vem do jeito japonês de dizer _drama_, mas no Brasil virou apelido para séries de boa parte da Ásia, principalmente as coreanas, também chamadas de K-dramas. Parte do encanto está no formato: a maioria conta a história inteira em uma temporada, muitas vezes de 16 episódios. Você começa sabendo que vai ter final.

    ## A porta de entrada

    Na dúvida, vá de [Pousando no Amor](title:series:94796). A premissa parece piada, com uma milionária que cai de parapente na Coreia do Norte, mas o cotidiano da vila foi escrito com a ajuda de gente que deixou o país, dos apagões aos cosméticos do Sul vendidos às escondidas. E a química não era só talento: Hyun Bin e Son Ye-jin se casaram em 2022.

    ## Escolha pelo humor do dia

    - **Para rir:** [Pretendente Surpresa](title:series:154825) junta chefe rico, identidade trocada e namoro de mentira em 12 episódios que conhecem muito bem os próprios clichês.
    - **Para ficar de bem com a vida:** [Uma Advogada Extraordinária](title:series:197067) estreou num canal pequeno, com menos de 1% de audiência, e se despediu acima dos 17%.
    - **Para chorar:** [Goblin](title:series:67915) põe um imortal e um ceifador para dividir a mesma casa. Você ri primeiro e paga depois.
    - **Para passar raiva:** [A Lição](title:series:136283), da mesma roteirista, Kim Eun-sook, arma uma vingança com a calma de uma partida de go.

    > Cuidado com o “só mais um”: por aqui, um episódio pode durar tanto quanto um filme.

    ## Nem tudo é romance

    [Round 6](title:series:93405) passou cerca de uma década na gaveta antes de virar fenômeno e dar a Lee Jung-jae o Emmy de melhor ator em drama, em 2022. Quem gostou dos jogos pode seguir para o Japão, com [Alice in Borderland](title:series:110316). Já a China oferece espadas, clãs e 50 episódios de fantasia em [Os Indomáveis](title:series:90761).

    Uma última dica: nos nomes coreanos, o sobrenome vem primeiro, e a forma de tratamento diz muito. Quando dois personagens abandonam a fala formal, preste atenção. Pode valer mais que um beijo, que, aliás, costuma demorar.

- id: a-aposta-da-terra-media
  title: 'Três filmes de uma vez: a aposta da Terra-média'
  summary: Como um diretor vindo do terror barato rodou O Senhor dos Anéis de uma tacada só, numa trilogia que somou 17 Oscars.
  publishedDaysAgo: 7
  titleIds: ['movie:120', 'movie:121', 'movie:122']
  body: |
    No fim dos anos 1990, Peter Jackson tinha um problema. Ele planejava adaptar Tolkien em dois filmes, e a Miramax queria espremer tudo em um. Com poucas semanas para achar outro estúdio, o neozelandês apresentou o projeto à New Line e ouviu do chefe, Bob Shaye, uma contraproposta improvável: se os livros eram três, os filmes também deveriam ser.

    ## Sem plano B

    A trilogia foi rodada de uma só vez, entre outubro de 1999 e dezembro de 2000, na Nova Zelândia. Se [A Sociedade do Anel](title:movie:120) fracassasse, o estúdio ficaria com duas continuações caríssimas nas mãos. Para aumentar o frio na barriga, o intérprete de Aragorn foi trocado em cima da hora. Viggo Mortensen aceitou o convite incentivado pelo filho, que conhecia os livros.

    O capricho beirava a obsessão:

    - Os jardins do Condado foram plantados cerca de um ano antes das filmagens, para o lugar parecer habitado.
    - Em muitas cenas, os hobbits encolhem sem computador: ficam apenas mais longe da câmera, no truque da _perspectiva forçada_.
    - As cotas de malha foram montadas à mão, com milhões de argolas de plástico.

    > A Terra-média convence porque boa parte dela tomou sol e chuva de verdade.

    ## Um ator por baixo dos pixels

    Andy Serkis foi procurado para dar voz a Gollum, mas atuava tanto com o corpo e o rosto que a equipe redesenhou a criatura à sua imagem. A discussão do personagem consigo mesmo em [As Duas Torres](title:movie:121) virou um marco da atuação digital.

    No mesmo filme há um efeito nada especial: quando Aragorn chuta um elmo e cai de joelhos, aos berros, Mortensen tinha acabado de **quebrar dois dedos do pé**. Foi essa a tomada escolhida.

    ## Onze de onze

    A recompensa veio em fevereiro de 2004. [O Retorno do Rei](title:movie:122) venceu as 11 categorias do Oscar que disputava e igualou o recorde de _Ben-Hur_ e _Titanic_. Somados, os três filmes levaram 17 estatuetas e arrecadaram perto de 3 bilhões de dólares.

    Vai maratonar? Reserve pouco mais de nove horas para as versões de cinema, ou mais de onze para as estendidas. O segundo café da manhã é por sua conta.

- id: a-galinha-de-cidade-de-deus
  title: Como Cidade de Deus encontrou seu elenco
  summary: Antes de correr atrás da galinha, dezenas de jovens passaram meses numa oficina em que improvisar era a regra.
  publishedDaysAgo: 11
  titleIds: ['movie:598', 'movie:7347', 'movie:42148']
  body: |
    Uma faca sendo afiada, um samba, uma galinha que entende o que vem pela frente e foge. Bastam os primeiros minutos de [Cidade de Deus](title:movie:598) para dar a impressão de que a câmera chegou por acaso a um lugar onde tudo já estava acontecendo. Essa espontaneidade levou meses para ficar pronta.

    ## Primeiro a escola, depois o filme

    Para adaptar o romance de Paulo Lins, que cresceu no bairro, Fernando Meirelles e a codiretora Kátia Lund queriam rostos que o público não conhecesse. A equipe entrevistou cerca de dois mil jovens em comunidades do Rio e levou uns duzentos para uma oficina de interpretação com Guti Fraga, fundador do grupo Nós do Morro, do Vidigal. Depois, Fátima Toledo preparou os escolhidos. Ela já tinha trabalhado com os meninos de [Pixote](title:movie:42148), duas décadas antes.

    Em vez de decorar diálogos, a turma recebia uma situação e improvisava. O que soava verdadeiro ia parar no roteiro de Bráulio Mantovani.

    > O elenco aprendeu a fazer cinema, e o filme aprendeu a falar com o elenco.

    ## Para reparar na próxima sessão

    - **Leandro Firmino**, o Zé Pequeno, morava na Cidade de Deus e não pensava em ser ator. Foi ao teste acompanhando um amigo.
    - **A oração antes do confronto** não estava prevista. A ideia partiu de um dos garotos.
    - **As cores mudam com o tempo.** A fotografia de César Charlone começa dourada nos anos 1960 e termina fria e nervosa, quando a guerra toma conta.

    ## O que veio depois

    O filme levou mais de três milhões de brasileiros ao cinema e recebeu quatro indicações ao Oscar em 2004. Uma delas foi para Daniel Rezende, que montava seu _primeiro_ longa. Ele e Mantovani voltariam a trabalhar juntos em [Tropa de Elite](title:movie:7347), vencedor do Urso de Ouro em Berlim.

    Para o elenco, a sorte foi desigual. Alice Braga e Seu Jorge fizeram carreira internacional, e Douglas Silva, o Dadinho, foi indicado ao Emmy Internacional por _Cidade dos Homens_. Outros não conseguiram viver de atuar, como mostra o documentário _Cidade de Deus: 10 Anos Depois_. Vale ver os dois em sequência.

- id: breaking-bad-quase-foi-outra-serie
  title: Breaking Bad quase foi outra série
  summary: Jesse morreria cedo, o cenário seria a Califórnia e Mike só existe por causa de um conflito de agenda.
  publishedDaysAgo: 16
  titleIds: ['series:1396', 'series:66732', 'series:1399']
  body: |
    Poucas séries parecem tão calculadas quanto [Breaking Bad](title:series:1396). Ao longo de 62 episódios, cada escolha de Walter White cobra seu preço, como numa equação bem balanceada. Vince Gilligan sabia desde o início que queria transformar um professor pacato em vilão. Muito do resto apareceu no caminho.

    ## O pai atrapalhado da comédia

    Para os executivos, Bryan Cranston era o pai de _Malcolm_, e ficava difícil imaginá-lo metendo medo em alguém. Gilligan tinha outra lembrança. Em 1998, havia escrito um episódio de _Arquivo X_ em que o ator fazia um sujeito detestável e, ainda assim, despertava pena. O episódio serviu de argumento, e Cranston retribuiu com **quatro Emmys de melhor ator**.

    ## Três acasos felizes

    - **O deserto.** A trama se passaria em Riverside, na Califórnia. Os incentivos fiscais do Novo México levaram a produção para Albuquerque, e aquele céu enorme deu à série um ar de faroeste.
    - **O parceiro.** Jesse Pinkman deveria morrer na primeira temporada. Bastaram os primeiros episódios para a equipe perceber que abrir mão de Aaron Paul seria loucura. Ele ganhou três Emmys pelo papel.
    - **O faz-tudo.** No fim da segunda temporada, caberia ao advogado Saul Goodman limpar uma cena comprometedora. Como Bob Odenkirk estava ocupado com _How I Met Your Mother_, os roteiristas inventaram um substituto. Nascia Mike Ehrmantraut.

    > Planejar uma boa série inclui perceber a hora de jogar o plano fora.

    ## Acontece nas melhores famílias

    Em [Stranger Things](title:series:66732), Steve Harrington seria apenas o namorado insuportável, até o carisma de Joe Keery convencer os irmãos Duffer a lhe dar uma redenção. Já [Game of Thrones](title:series:1399) refez quase todo o piloto, trocando inclusive as intérpretes de Daenerys e Catelyn. Os amigos que viram a primeira versão nem tinham entendido que Jaime e Cersei eram irmãos.

    O último golpe de sorte de Walter White veio do streaming. A série estreou em 2008 para cerca de 1,4 milhão de americanos, foi descoberta aos poucos em maratonas e se despediu, em 2013, diante de mais de 10 milhões.

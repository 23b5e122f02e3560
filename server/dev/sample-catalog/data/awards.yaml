oscar-picture:
  pt: Oscar de Melhor Filme
  en: Academy Award for Best Picture
  es: Óscar a la mejor película
oscar-director:
  pt: Oscar de Melhor Direção
  en: Academy Award for Best Director
  es: Óscar a la mejor dirección
oscar-actor:
  pt: Oscar de Melhor Ator
  en: Academy Award for Best Actor
  es: Óscar al mejor actor
oscar-actress:
  pt: Oscar de Melhor Atriz
  en: Academy Award for Best Actress
  es: Óscar a la mejor actriz
oscar-supporting-actor:
  pt: Oscar de Melhor Ator Coadjuvante
  en: Academy Award for Best Supporting Actor
  es: Óscar al mejor actor de reparto
oscar-supporting-actress:
  pt: Oscar de Melhor Atriz Coadjuvante
  en: Academy Award for Best Supporting Actress
  es: Óscar a la mejor actriz de reparto
oscar-original-screenplay:
  pt: Oscar de Melhor Roteiro Original
  en: Academy Award for Best Original Screenplay
  es: Óscar al mejor guion original
oscar-adapted-screenplay:
  pt: Oscar de Melhor Roteiro Adaptado
  en: Academy Award for Best Adapted Screenplay
  es: Óscar al mejor guion adaptado
oscar-cinematography:
  pt: Oscar de Melhor Fotografia
  en: Academy Award for Best Cinematography
  es: Óscar a la mejor fotografía
oscar-editing:
  pt: Oscar de Melhor Montagem
  en: Academy Award for Best Film Editing
  es: Óscar al mejor montaje
oscar-score:
  pt: Oscar de Melhor Trilha Sonora Original
  en: Academy Award for Best Original Score
  es: Óscar a la mejor banda sonora
oscar-song:
  pt: Oscar de Melhor Canção Original
  en: Academy Award for Best Original Song
  es: Óscar a la mejor canción original
oscar-sound:
  pt: Oscar de Melhor Som
  en: Academy Award for Best Sound
  es: Óscar al mejor sonido
oscar-visual-effects:
  pt: Oscar de Melhores Efeitos Visuais
  en: Academy Award for Best Visual Effects
  es: Óscar a los mejores efectos visuales
oscar-production-design:
  pt: Oscar de Melhor Direção de Arte
  en: Academy Award for Best Production Design
  es: Óscar al mejor diseño de producción
oscar-costume-design:
  pt: Oscar de Melhor Figurino
  en: Academy Award for Best Costume Design
  es: Óscar al mejor diseño de vestuario
oscar-animated:
  pt: Oscar de Melhor Animação
  en: Academy Award for Best Animated Feature
  es: Óscar a la mejor película de animación
oscar-documentary:
  pt: Oscar de Melhor Documentário
  en: Academy Award for Best Documentary Feature
  es: Óscar al mejor largometraje documental
oscar-international:
  pt: Oscar de Melhor Filme Internacional
  en: Academy Award for Best International Feature Film
  es: Óscar a la mejor película internacional
palme-dor:
  pt: Palma de Ouro
  en: Palme d'Or
  es: Palma de Oro
cannes-jury-prize:
  pt: Prêmio do Júri de Cannes
  en: Cannes Jury Prize
  es: Premio del Jurado de Cannes
cannes-director:
  pt: Prêmio de Melhor Direção em Cannes
  en: Cannes Award for Best Director
  es: Premio de Cannes a la mejor dirección
cannes-actor:
  pt: Prêmio de Melhor Ator em Cannes
  en: Cannes Award for Best Actor
  es: Premio de Cannes al mejor actor
golden-bear:
  pt: Urso de Ouro
  en: Golden Bear
  es: Oso de Oro
golden-lion:
  pt: Leão de Ouro
  en: Golden Lion
  es: León de Oro
silver-bear-actress:
  pt: Urso de Prata de Melhor Atriz
  en: Silver Bear for Best Actress
  es: Oso de Plata a la mejor actriz
bafta-film:
  pt: BAFTA de Melhor Filme
  en: BAFTA Award for Best Film
  es: BAFTA a la mejor película
bafta-international:
  pt: BAFTA de Melhor Filme em Língua Não Inglesa
  en: BAFTA Award for Best Film Not in the English Language
  es: BAFTA a la mejor película de habla no inglesa
golden-globe-drama-actress:
  pt: Globo de Ouro de Melhor Atriz em Filme de Drama
  en: Golden Globe for Best Actress in a Motion Picture – Drama
  es: Globo de Oro a la mejor actriz en película dramática
golden-globe-international:
  pt: Globo de Ouro de Melhor Filme em Língua Não Inglesa
  en: Golden Globe for Best Non-English Language Film
  es: Globo de Oro a la mejor película en lengua no inglesa
emmy-drama:
  pt: Emmy de Melhor Série Dramática
  en: Emmy for Outstanding Drama Series
  es: Emmy a la mejor serie dramática
emmy-comedy:
  pt: Emmy de Melhor Série de Comédia
  en: Emmy for Outstanding Comedy Series
  es: Emmy a la mejor serie de comedia
emmy-limited:
  pt: Emmy de Melhor Minissérie
  en: Emmy for Outstanding Limited Series
  es: Emmy a la mejor miniserie
emmy-drama-actor:
  pt: Emmy de Melhor Ator em Série Dramática
  en: Emmy for Outstanding Lead Actor in a Drama Series
  es: Emmy al mejor actor en serie dramática
emmy-drama-actress:
  pt: Emmy de Melhor Atriz em Série Dramática
  en: Emmy for Outstanding Lead Actress in a Drama Series
  es: Emmy a la mejor actriz en serie dramática
international-emmy-drama:
  pt: Emmy Internacional de Melhor Série Dramática
  en: International Emmy for Best Drama Series
  es: Emmy Internacional a la mejor serie dramática
baeksang-drama:
  pt: Baeksang de Melhor Drama
  en: Baeksang Arts Award for Best Drama
  es: Baeksang al mejor drama
baeksang-actress:
  pt: Baeksang de Melhor Atriz de TV
  en: Baeksang Arts Award for Best Television Actress
  es: Baeksang a la mejor actriz de televisión
baeksang-grand-prize:
  pt: Grande Prêmio Baeksang de TV
  en: Baeksang Grand Prize for Television
  es: Gran Premio Baeksang de televisión

- id: 10
  name: {pt: Star Wars, en: Star Wars, es: Star Wars}
- id: 119
  name:
    pt: O Senhor dos Anéis
    en: The Lord of the Rings
    es: El señor de los anillos
- id: 230
  name: {pt: O Poderoso Chefão, en: The Godfather, es: El Padrino}
- id: 263
  name:
    pt: 'Batman: O Cavaleiro das Trevas'
    en: The Dark Knight
    es: 'Batman: El caballero de la noche'
- id: 264
  name:
    pt: De Volta para o Futuro
    en: Back to the Future
    es: Volver al Futuro
- id: 1241
  name: {pt: Harry Potter, en: Harry Potter, es: Harry Potter}
- id: 2344
  name: {pt: Matrix, en: The Matrix, es: Matrix}
- id: 10194
  name: {pt: Toy Story, en: Toy Story, es: Toy Story}
- id: 726871
  name: {pt: Duna, en: Dune, es: Duna}

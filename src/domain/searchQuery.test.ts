import { matchesQuery, normalizeAddress } from './searchQuery';

describe('normalizeAddress', () => {
  it.each([
    ['C/ Embajadores 35, 3º B', 'Calle Embajadores 35'],
    ['c/embajadores 35', 'Calle embajadores 35'],
    ['C/. Mayor 1', 'Calle Mayor 1'],
    ['C. de Alcalá, 20', 'Calle de Alcalá, 20'],
    ['CL MAYOR 1', 'Calle MAYOR 1'],
    ['Farmacia, C. Mayor', 'Farmacia, Calle Mayor'],
    ['Farmacia c/ Mayor', 'Farmacia Calle Mayor'],
    ['Avda. de América 2', 'Avenida de América 2'],
    ['avda america', 'Avenida america'],
    ['Av. Diagonal', 'Avenida Diagonal'],
    ['Av Diagonal', 'Avenida Diagonal'],
    ['Pza. Mayor', 'Plaza Mayor'],
    ['Pl. de España', 'Plaza de España'],
    ['Pº del Prado', 'Paseo del Prado'],
    ['P.º de Gracia', 'Paseo de Gracia'],
    ['Ctra. de Toledo', 'Carretera de Toledo'],
    ['Gta. de Bilbao', 'Glorieta de Bilbao'],
    ['C/ Gral. Ricardos 9', 'Calle General Ricardos 9'],
    ['Calle Mayor nº 5', 'Calle Mayor 5'],
    ['Calle Mayor, n.º5, 2º A', 'Calle Mayor, 5'],
    ['Calle Mayor N° 5', 'Calle Mayor 5'],
    ['Calle Mayor núm. 5', 'Calle Mayor 5'],
    ['calle mayor número 5', 'calle mayor 5'],
    ['Pza. Mayor, s/n, Madrid', 'Plaza Mayor, Madrid'],
    ['Ctra. de Toledo S/N, bajo', 'Carretera de Toledo'],
    ['Calle Mayor 5 bis, 2º', 'Calle Mayor 5 bis'],
    ['Calle Mayor 5B, 2º', 'Calle Mayor 5B'],
    ['Calle Mayor 5-7, 2º', 'Calle Mayor 5-7'],
    ['Calle 2 de Mayo 4, 1º A', 'Calle 2 de Mayo 4'],
    ['Calle Real 5, 3º, A Coruña', 'Calle Real 5, A Coruña'],
    ["Calle Real 5, 3º L'Hospitalet", "Calle Real 5 L'Hospitalet"],
    ['Calle Real 5, 3º B, Centro, Madrid', 'Calle Real 5, Centro, Madrid'],
    ['\u202a  Gran\u00a0Vía\n28 \u202c', 'Gran Vía 28'],
    ['Chamberi\u0301', 'Chamberí'],
  ])('rewrites %j as %j', (query, expected) => {
    expect(normalizeAddress(query)).toBe(expected);
  });

  describe.each([
    ', 3º B',
    ' 3ºB',
    ',3°b',
    ' - 3º-B',
    ', 3º, B',
    ', 3º C.',
    ', 3.º izq.',
    ', 3º centro',
    ', 3º ext. dcha.',
    ', 3º 2ª',
    ', 2n 1a',
    ', 3B',
    '-3ºB',
    ', 3 izda',
    ' (3º B)',
    ', 3er piso',
    ', 3ª planta, puerta 2',
    ', bajo izq.',
    ' Bajo A',
    ', planta baja',
    ', piso 2',
    ', ático',
    ', ÁTICO B',
    ', entlo. 1ª',
    ', esc. 1',
    ', portal 2, esc. dcha., 4º A',
  ])('with the floor and door %j', unit => {
    it('drops them', () => {
      expect(normalizeAddress(`Calle Embajadores 35${unit}`)).toBe('Calle Embajadores 35');
    });

    it.each([', 28012 Madrid', ' 28012', ', Madrid', ' Ávila'])('keeps a following %j', suffix => {
      expect(normalizeAddress(`Embajadores 35${unit}${suffix}`)).toBe(`Embajadores 35${suffix}`);
    });
  });

  it.each([
    '',
    'Calle 2 de Mayo',
    'Calle 1º de Mayo 3',
    'Calle 13, 5B',
    'Colegio 2, 1º de Mayo',
    'Bajo de Guía',
    'Calle Real 5, Bajo de Guía',
    'Calle Real 5, A Coruña',
    'Calle Real 5, Puerta del Sol',
    'Calle Real 5, Escalona',
    'Calle Real 5, 28012 Madrid',
    'Calle Real 5, Centro',
    'Hotel Ático',
    'Teatro Principal',
    'C.C. La Vaguada',
    'C. C. Príncipe Pío',
    'Washington D.C.',
    'Avenida John C. Smith',
    'Ávila',
    'Avdiivka',
    'Plaza Mayor',
    'Autovía A-6',
    '5th Avenue',
    '350 5th Av.',
    '12 Park Pl. New York',
    'Bar Número 1',
    'H&M',
    'Bar #1',
    '100 Montaditos',
    '40.4168, -3.7038',
    'Casa 👩‍👩‍👧 ❤️',
  ])('leaves %j unchanged', query => {
    expect(normalizeAddress(query)).toBe(query);
  });
});

describe('matchesQuery', () => {
  const LABEL = 'Calle de Embajadores 35, Lavapiés, Madrid';

  it.each([
    ['another case', 'EMBAJADORES'],
    ['missing accents', 'lavapies'],
    ['extra accents', 'Mádrid'],
    ['another word order', 'madrid 35 embajadores'],
    ['word prefixes', 'emb lava'],
    ['an abbreviation, floor and door', 'C/ Embajadores 35, 3º B'],
    ['an extra article', 'calle de los embajadores'],
  ])('matches a query with %s', (_, query) => {
    expect(matchesQuery(LABEL, query)).toBe(true);
  });

  it.each(['Avenida de América', 'Avda. de América'])('matches %s in either spelling', label => {
    const queries = ['avda', 'avda. amer', 'av america', 'avenida amer'];

    expect(queries.filter(query => !matchesQuery(label, query))).toEqual([]);
  });

  it('matches an emoji', () => {
    expect(matchesQuery('Casa 🏠', '🏠')).toBe(true);
  });

  it.each([
    ['a word that the label lacks', 'embajadores sevilla'],
    ['the middle of a word', 'bajadores'],
    ['another house number', 'embajadores 36'],
    ['only an absent article', 'los'],
    ['only punctuation', '.*('],
    ['no text', ' '],
  ])('does not match a query with %s', (_, query) => {
    expect(matchesQuery(LABEL, query)).toBe(false);
  });
});

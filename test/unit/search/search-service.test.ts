import { createSearch } from '../../../src/services/search/search-service';

function searchNames(names, query) {
  return createSearch(names, name => ({ name }))(query).map(({ item }) => item);
}

const NAMES =
  `Priya Sharma, John Carter, Mohammed Aziz, Lukas Müller, José García,
  Nguyễn Đức, Liam O’Brien, Mary-Jane Watson, Işık Yılmaz, İpek Şahin, Jörg Weiß,
  Łukasz Wałęsa, Søren Kjær, Ana de la Cruz, Abdulrahman Saleh, Sophia Gita, Ian McDonald,
  Οδυσσέας Νίκου, Пётр Иванов, أَحْمَد إبراهيم, فاطمة مصطفى, שָׂרָה כהן, राम कुमार, रीमा ज़ैदी,
  สมศรี ใจดี, 王小明, 김민준, 田中 サクラ`.split(/,\s+/);

describe('a query finds only the intended name', () => {
  test.each([
    ['PRIYA', 'Priya Sharma'],
    ['sharma priya', 'Priya Sharma'],
    ['Sharma, Priya', 'Priya Sharma'],
    ['pri sha', 'Priya Sharma'],
    ['  priya\u00A0 s ', 'Priya Sharma'],
    ['priyasharma', 'Priya Sharma'],
    ['ｐｒｉｙａ', 'Priya Sharma'],
    ['muller', 'Lukas Müller'],
    ['mu\u0308ller', 'Lukas Müller'],
    ['jose', 'José García'],
    ['nguyen duc', 'Nguyễn Đức'],
    ['obrien', 'Liam O’Brien'],
    ['o brien', 'Liam O’Brien'],
    ["o'brien", 'Liam O’Brien'],
    ['mary jane', 'Mary-Jane Watson'],
    ['maryjane', 'Mary-Jane Watson'],
    ['delacruz', 'Ana de la Cruz'],
    ['abdul rahman', 'Abdulrahman Saleh'],
    ['mc donald', 'Ian McDonald'],
    ['isik yilmaz', 'Işık Yılmaz'],
    ['ıpek', 'İpek Şahin'],
    ['İPEK', 'İpek Şahin'],
    ['weiss', 'Jörg Weiß'],
    ['lukasz walesa', 'Łukasz Wałęsa'],
    ['soren kjaer', 'Søren Kjær'],
    ['ΟΔΥΣ', 'Οδυσσέας Νίκου'],
    ['петр', 'Пётр Иванов'],
    ['احمد ابراهيم', 'أَحْمَد إبراهيم'],
    ['فاطمه مصطفي', 'فاطمة مصطفى'],
    ['שרה', 'שָׂרָה כהן'],
    ['राम', 'राम कुमार'],
    ['रीमा', 'रीमा ज़ैदी'],
    ['जैदी', 'रीमा ज़ैदी'],
    ['ใจดี', 'สมศรี ใจดี'],
    ['小明', '王小明'],
    ['王 小明', '王小明'],
    ['小明王', '王小明'],
    ['민준', '김민준'],
    ['김ㅁ', '김민준'],
    ['さくら', '田中 サクラ'],
  ])('exactly: %s', (query, expectedName) => {
    expect(searchNames(NAMES, query)).toEqual([expectedName]);
  });

  test.each([
    ['jhon', 'John Carter'],
    ['jon carter', 'John Carter'],
    ['preeya', 'Priya Sharma'],
    ['oriya', 'Priya Sharma'],
    ['prya shrma', 'Priya Sharma'],
    ['priya shra', 'Priya Sharma'],
    ['priyabsharma', 'Priya Sharma'],
    ['sharmapriya', 'Priya Sharma'],
    ['mohamad', 'Mohammed Aziz'],
    ['muham', 'Mohammed Aziz'],
    ['pree', 'Priya Sharma'],
    ['geeth', 'Sophia Gita'],
    ['mueller', 'Lukas Müller'],
    ['obrian', 'Liam O’Brien'],
    ['abdul rehman', 'Abdulrahman Saleh'],
    ['sofia geetha', 'Sophia Gita'],
    ['ивонов', 'Пётр Иванов'],
    ['김민중', '김민준'],
  ])('with a typo: %s', (query, expectedName) => {
    expect(searchNames(NAMES, query)).toEqual([expectedName]);
  });
});

test.each([
  '',
  '  ',
  'zzzz',
  'jh',
  'pz',
  '김만',
  '?!',
  '.*',
  '(',
  '\\',
  '__proto__',
  'priya carter',
])('"%s" finds nothing', query => {
  expect(searchNames(NAMES, query)).toEqual([]);
});

test('a query above the length limit finds nothing', () => {
  expect(searchNames(NAMES, 'priya '.repeat(10_000))).toEqual([]);
});

test.each([
  ['रीमा', 'राम'],
  ['राम', 'रीमा'],
  ['ดี', 'ดู'],
])('vowel signs distinguish %s from %s', (query, name) => {
  expect(searchNames([name], query)).toEqual([]);
});

test('a substring does not continue into the next word', () => {
  expect(searchNames(['Priya Sharma', 'Yash Rao'], 'yash')).toEqual([
    'Yash Rao',
  ]);
});

test('a query of punctuation matches literally', () => {
  expect(searchNames(['C#', 'C++'], '++')).toEqual(['C++']);
});

test('two query words do not match the same letters', () => {
  expect(searchNames(['Priya Shah', 'Priya Patel'], 'priya p')).toEqual([
    'Priya Patel',
  ]);
});

test('a word is corrected although it is part of another name', () => {
  expect(searchNames(['Amy Jones', 'John Smith'], 'jon smith')).toEqual([
    'John Smith',
  ]);
});

test('an exact match excludes distant typos', () => {
  expect(searchNames(['Riya', 'Pritam', 'Priya'], 'priya')).toEqual(['Priya']);
});

test.each([
  ['john', ['Zed John', 'Johnson', 'Littlejohn', 'Joan']],
  ['che', ['Chen Wei', 'Anil Cherian', 'Michelle Adams']],
  ['josé', ['José Luna', 'Jose Luna']],
  ['ali khan', ['Ali Khan', 'Khan Ali', 'Ali Raza Khan', 'Alia Khan']],
  ['pri sha', ['Priya Sharma', 'Prisha Patel']],
  ['daniel a', ['Daniel Adams', 'Daniela Cruz']],
  ['lina', ['Lina Ali', 'Li Na']],
  ['mariam', ['Ann Mariamma', 'Maria Martinez']],
  ['आनन्द', ['आनन्द', 'आनंद']],
  ['11 b', ['Physics 11B', 'Biology 11A']],
  ['c++', ['C++', 'C#']],
  ['jhon', ['John', 'Thon']],
  ['jon', ['Jones', 'John']],
  ['laxmi', ['Laxmi', 'Lakshmi']],
  ['kristofer', ['Kristofer', 'Christopher']],
])('"%s" ranks %j in order', (query, expectedNames) => {
  expect(searchNames([...expectedNames].reverse(), query)).toEqual(
    expectedNames,
  );
});

test('equal matches keep the source order', () => {
  expect(searchNames(['Sam Roy', 'Sam Ali'], 'sam')).toEqual([
    'Sam Roy',
    'Sam Ali',
  ]);
});

test('the index is built once, on the first query that is not blank', () => {
  const getFieldTexts = jest.fn(name => ({ name }));
  const searchItems = createSearch(['Priya'], getFieldTexts);
  searchItems(' ');
  expect(getFieldTexts).not.toHaveBeenCalled();
  ['p', 'pr', 'prx'].forEach(searchItems);
  expect(getFieldTexts).toHaveBeenCalledTimes(1);
});

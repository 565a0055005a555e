import { splitHighlights } from '../../../src/services/search/highlight-service';
import { createSearch } from '../../../src/services/search/search-service';

test.each([
  ['che', 'Lucía Sán[che]z'],
  ['sha pri', '[Pri]ya [Sha]rma'],
  ['an', 'Hana [An]dersson'],
  ['nguyen duc', '[Nguyễn] [Đức]'],
  ['jose', '[Jose\u0301] Luna'],
  ['mann', 'Groß[mann]'],
  ['gros', '[Groß]mann'],
  ['sahin', 'İpek [Şahin]'],
  ['obrien', 'Liam [O’Brien]'],
  ['jhon', '[John] Carter'],
  ['team', '⚽👩‍🏫 [Team]'],
  ['احم', '[أَحْمَ]د'],
  ['प', '[प्रि]या'],
  ['김ㅁ', '[김민]준'],
  ['田', '𠮷[田]'],
])('"%s" highlights %s', (query, expectedMarkup) => {
  const name = expectedMarkup.replace(/[[\]]/g, '');
  const [{ spans }] = createSearch([{ name }], texts => texts)(query);
  const markup = splitHighlights(name, 'name', spans)
    .map(({ text, isHighlighted }) => (isHighlighted ? `[${text}]` : text))
    .join('');
  expect(markup).toBe(expectedMarkup);
});

test('a match in another field highlights nothing', () => {
  const [{ spans }] = createSearch(
    [{ name: 'Asha', rollNo: '12' }],
    texts => texts,
  )('12');
  expect(splitHighlights('Asha', 'name', spans)).toEqual([
    { text: 'Asha', isHighlighted: false },
  ]);
});

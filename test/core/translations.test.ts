import { LANGUAGES } from '@/core/i18n/locale';

/** Every text by its key. Each function is given numbers that can be looked for in what it returns. */
function texts(node, path = '') {
  if (typeof node === 'string') return [[path, node]];
  if (typeof node === 'function') return [[path, String(node(701, 702, 703, 704, 705))]];
  return Object.entries(node).flatMap(([key, value]) => texts(value, `${path}.${key}`));
}
const valuesIn = (text) => [...new Set(text.match(/70\d/g))].sort();
const english = new Map(texts(LANGUAGES.en.dictionary));

describe.each(['es', 'pt'])('%s', (language) => {
  const translated = texts(LANGUAGES[language].dictionary);

  test('shows every value that English shows', () => {
    expect(Object.fromEntries(translated.map(([key, text]) => [key, valuesIn(text)]))).toEqual(
      Object.fromEntries([...english].map(([key, text]) => [key, valuesIn(text)])),
    );
  });

  test('leaves no sentence in English', () => {
    expect(
      translated.filter(
        ([key, text]) => /[a-z]{3} [a-z]+ [a-z]{3}/.test(text) && text === english.get(key),
      ),
    ).toEqual([]);
  });
});

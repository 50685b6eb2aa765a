import { articlesIn } from '../help';

const article = (slug, locale, order) => ({ id: `${slug}-${locale}`, slug, locale, order });
const ARTICLES = [article('cash', 'bn', 1), article('cash', 'en', 1), article('split', 'en', 0)];

const idsIn = (locale) => articlesIn(locale, ARTICLES).map(({ id }) => id);

test('an article that is missing in Bangla is shown in English, in its place', () => {
  expect(idsIn('bn')).toEqual(['split-en', 'cash-bn']);
});

test('an English reader gets each English article once', () => {
  expect(idsIn('en')).toEqual(['split-en', 'cash-en']);
});

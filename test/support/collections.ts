import { paths } from '@/domain/paths';

/** `users/abc/contacts/1` is in `users/contacts`. */
function collectionOf(path) {
  return path
    .split('/')
    .filter((_, index) => index % 2 === 0)
    .join('/');
}

/** The collections of domain/paths.ts that none of these paths is in. */
export function collectionsMissingFrom(covered) {
  const declared = Object.values(paths).map((path) =>
    collectionOf(typeof path === 'string' ? path : path('a', 'b')),
  );
  return [...new Set(declared)].filter((each) => !covered.map(collectionOf).includes(each));
}

import MiniSearch from 'minisearch';

import { PLACE_ENTRIES } from './place-list';
import type { Place, PlaceEntry } from './place-list/place';
import { isNumber, runTogether, toSearchWords } from './place-list/search-words';

export type { Place };

const MAX_RESULTS = 20;
/** Both are beyond any name with its area. They bound the work that a pasted page can cause. */
const MAX_QUERY_LENGTH = 100;
const MAX_QUERY_WORDS = 12;

/** Among names that begin alike, the likelier meeting point comes first. */
const KIND_ORDER: Place['kind'][] = ['junction', 'town', 'stop', 'campus', 'landmark', 'metro'];

type Searchable = {
  place: Place;
  /** The words of each of its names. */
  names: string[][];
  /** Each name with no spaces, to compare with a whole query. */
  keys: string[];
};

type Index = { byId: Map<string, Searchable>; words: MiniSearch };

let builtIndex: Index | undefined;

function toKey(words: string[]): string {
  return words.join('');
}

function toSearchable({ place, otherNames }: PlaceEntry): Searchable {
  const names = [place.name.en, place.name.bn, ...otherNames].map(toSearchWords);
  return { place, names, keys: names.map(toKey) };
}

/** A name's words, and each of its endings run together, so that "futurepark" finds Jamuna Future Park. */
function toTerms(name: string[]): string[] {
  return name.flatMap((word, position) => [word, ...runTogether(name.slice(position))]);
}

function typosAllowed(word: string): number {
  if (isNumber(word) || word.length < 4) return 0;
  return word.length < 7 ? 1 : 2;
}

function buildIndex(): Index {
  const searchables = PLACE_ENTRIES.map(toSearchable);
  const words = new MiniSearch({
    fields: ['shownNames', 'allNames', 'area'],
    tokenize: (text) => text.split(' '),
    searchOptions: {
      boost: { shownNames: 4, allNames: 3 },
      prefix: (word) => !isNumber(word),
      fuzzy: typosAllowed,
    },
  });
  words.addAll(
    searchables.map(({ place, names }) => ({
      id: place.id,
      shownNames: toSearchWords(`${place.name.en} ${place.name.bn}`).join(' '),
      allNames: [...new Set(names.flatMap(toTerms))].join(' '),
      area: toSearchWords(`${place.area.en} ${place.area.bn}`).join(' '),
    })),
  );
  return { byId: new Map(searchables.map((each) => [each.place.id, each])), words };
}

function byKind(a: Searchable, b: Searchable): number {
  return KIND_ORDER.indexOf(a.place.kind) - KIND_ORDER.indexOf(b.place.kind);
}

/** Places that match every word: whole names, then names that begin so, then the rest by relevance. */
function placesMatching(query: string[], { byId, words }: Index): Searchable[] {
  const spacings = new Set([query.join(' '), runTogether(query).join(' ')]);
  const results = words.search({
    combineWith: 'OR',
    queries: [...spacings].map((spacing) => ({ combineWith: 'AND', queries: [spacing] })),
  });
  const byRelevance = new Set(results.flatMap(({ id }) => byId.get(id) ?? []));

  const typedKey = toKey(query);
  const beginning = [...byId.values()]
    .filter((each) => byRelevance.has(each) && each.keys.some((key) => key.startsWith(typedKey)))
    .sort(byKind);
  const whole = beginning.filter(({ keys }) => keys.includes(typedKey));
  return [...new Set([...whole, ...beginning, ...byRelevance])];
}

/** Places named within longer text, such as "Farmgate overbridge": the earliest first, then the longest. */
function placesNamedIn(query: string[], { byId }: Index): Searchable[] {
  const mentions = [...byId.values()].flatMap((searchable) =>
    searchable.names.map((name) => ({
      searchable,
      wordCount: name.length,
      position: query.findIndex((_, start) => name.every((word, i) => word === query[start + i])),
    })),
  );
  const ranked = mentions
    .filter(({ position }) => position >= 0)
    .sort((a, b) => a.position - b.position || b.wordCount - a.wordCount);
  return [...new Set(ranked.map(({ searchable }) => searchable))];
}

/** The listed places that fit what was typed, in English or Bangla, best first. */
export function searchPlaces(typed: string): Place[] {
  const query = toSearchWords(typed.trim().slice(0, MAX_QUERY_LENGTH)).slice(0, MAX_QUERY_WORDS);
  if (query.length === 0) return [];

  // Built on first use, so that importing this file slows no start.
  builtIndex ??= buildIndex();
  const matching = placesMatching(query, builtIndex);
  const found = matching.length > 0 ? matching : placesNamedIn(query, builtIndex);
  return found.slice(0, MAX_RESULTS).map(({ place }) => place);
}

import { DISH_LIBRARY, LIBRARY_KEYS } from '../data/dishLibrary';
import type { LibraryEntry } from '../data/libraryEntry';
import { tidy } from '../input/numbers';

/** The dishes that have every word of the query in their name, category or ingredients. */
export function searchLibrary(query: string) {
  const words = tidy(query).split(/\s+/);
  const matching = (textOf: (entry: LibraryEntry) => string) =>
    LIBRARY_KEYS.filter(key =>
      words.every(word => tidy(textOf(DISH_LIBRARY[key])).includes(word)),
    );

  const byName = matching(({ dish }) => `${dish.name} ${dish.category}`);
  return byName.length > 0
    ? byName
    : matching(({ dish, perPerson }) =>
        [dish.name, ...Object.keys(perPerson)].join(' '),
      );
}

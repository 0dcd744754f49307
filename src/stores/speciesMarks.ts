import { rememberedStore } from './rememberedStore';

const MOST_RECENT = 20;

/** Ids of the species that this device's user picked lately, or starred. Latest first. */
export const useSpeciesMarks = rememberedStore<{ recent: string[]; favourites: string[] }>(
  'speciesMarks',
  { recent: [], favourites: [] },
);

const without = (ids: string[], id: string): string[] => ids.filter((other) => other !== id);

export const noteRecent = (id: string): void =>
  useSpeciesMarks.setState(({ recent }) => ({
    recent: [id, ...without(recent, id)].slice(0, MOST_RECENT),
  }));

export const toggleFavourite = (id: string): void =>
  useSpeciesMarks.setState(({ favourites }) => ({
    favourites: favourites.includes(id) ? without(favourites, id) : [id, ...favourites],
  }));

import type { Href } from 'expo-router';

// A project file may give a species any text for its id.
export const speciesHref = (id: string): Href => `/species/${encodeURIComponent(id)}`;

/** A screen about one project's copy of a species. */
export const copyHref = (
  pathname: '/project-species' | '/species-values' | '/replace-species',
  project: string,
  species: string,
): Href => ({ pathname, params: { project, species } });

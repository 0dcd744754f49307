import { treeName } from '@/core/i18n/names';
import type { Locale } from '@/core/i18n/locale';
import type { MapFeature } from '@/db/mapFeatures';

import type { Pin } from './pins';

export function featureName({ kind, label }: MapFeature, { t, format }: Locale): string {
  switch (kind) {
    case 'plannedPlot':
    case 'measuredPlot':
      return t.map[kind](label);
    case 'tree': {
      const [number = 0, stem = 1] = label.split('.').map(Number);
      return treeName({ number, stem }, t);
    }
    case 'point':
      return label;
    case 'photo':
      return `${t.photos.photo}, ${format.dateTime(label)}`;
  }
}

/** What a screen reader says for a marker. */
export function pinName({ lead, places, photos }: Pin, locale: Locale): string {
  const { map } = locale.t;
  if (places + photos === 1) return featureName(lead, locale);
  const parts = [
    places === 1 && featureName(lead, locale),
    places > 1 && map.placeCount(places),
    photos > 0 && map.photoCount(photos),
  ];
  return parts.filter(Boolean).join(', ');
}

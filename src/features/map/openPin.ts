import { router } from 'expo-router';

import type { Locale } from '@/core/i18n/locale';
import type { FeatureKind, MapFeature } from '@/db/mapFeatures';
import { choose } from '@/stores/prompts';

import { featureName } from './featureNames';
import type { Pin } from './pins';

const MOST_LISTED = 40;
const ROUTES = {
  plannedPlot: 'mapped-plot',
  measuredPlot: 'mapped-plot',
  point: 'point',
  tree: 'tree',
  photo: 'photo',
} as const satisfies Record<FeatureKind, string>;

const photosLast = (a: MapFeature, b: MapFeature): number =>
  Number(a.kind === 'photo') - Number(b.kind === 'photo');

function pickOne(members: MapFeature[], locale: Locale): Promise<MapFeature | null> {
  const { map } = locale.t;
  return choose({
    title: map.atThisSpot,
    message: members.length > MOST_LISTED ? map.listedOnly(MOST_LISTED) : undefined,
    options: members
      .sort(photosLast)
      .slice(0, MOST_LISTED)
      .map((feature) => ({ key: feature, label: featureName(feature, locale) })),
  });
}

/** Opens what the pin stands for, asking which if it is several things. */
export async function openPin(pin: Pin, locale: Locale): Promise<void> {
  const members = pin.members();
  const feature = members.length === 1 ? pin.lead : await pickOne(members, locale);
  if (feature) router.push(`/${ROUTES[feature.kind]}/${feature.id}`);
}

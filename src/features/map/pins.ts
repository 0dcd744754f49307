import Supercluster, { type PointFeature } from 'supercluster';

import type { LatLon } from '@/core/geo/coordinates';
import { fromScreen, worldPx, type Viewport } from '@/core/geo/mercator';
import type { MapFeature } from '@/db/mapFeatures';

type Contents = {
  /** One of its plots, points or trees, or failing those a photo. */
  lead: MapFeature;
  /** How many plots, points and trees. */
  places: number;
  photos: number;
};

/** One marker, which stands for everything too close together to be tapped apart. */
export interface Pin extends LatLon, Contents {
  key: string;
  members: () => MapFeature[];
}

/** A few places each keep a pin until their symbols would touch. A crowd needs room for its counts. */
const APART_PX = { few: 32, crowd: 60 };
const CROWD_FROM = 150;
const STEPS_PER_ZOOM = 4;
/** Pins just beyond the edge are there already when the map is dragged. */
const MARGIN_PX = 100;

function absorb(all: Contents, { lead, places, photos }: Contents): void {
  if (all.places === 0 && places > 0) all.lead = lead;
  all.places += places;
  all.photos += photos;
}

/** Gives the pins of any viewport. A zoom level is clustered when it is first looked at. */
export function clusterFeatures(features: readonly MapFeature[]): (viewport: Viewport) => Pin[] {
  const points = features.map((lead): PointFeature<Contents> => {
    const photos = lead.kind === 'photo' ? 1 : 0;
    return {
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [lead.lon, lead.lat] },
      properties: { lead, places: 1 - photos, photos },
    };
  });
  const crowded = features.filter(({ kind }) => kind !== 'photo').length >= CROWD_FROM;
  const radius = APART_PX[crowded ? 'crowd' : 'few'];
  const levels: Supercluster<Contents, Contents>[] = [];

  return (viewport) => {
    const step = Math.floor(viewport.zoom * STEPS_PER_ZOOM);
    const zoom = Math.floor(viewport.zoom);
    const level = (levels[step] ??= new Supercluster<Contents, Contents>({
      minZoom: zoom,
      maxZoom: zoom,
      extent: worldPx(step / STEPS_PER_ZOOM - zoom),
      radius,
      reduce: absorb,
    }).load(points));
    const from = fromScreen({ x: -MARGIN_PX, y: viewport.height + MARGIN_PX }, viewport);
    const to = fromScreen({ x: viewport.width + MARGIN_PX, y: -MARGIN_PX }, viewport);

    return level.getClusters([from.lon, from.lat, to.lon, to.lat], zoom).map((found) => {
      const { lead, places, photos } = found.properties;
      const [lon, lat] = places === 1 ? [lead.lon, lead.lat] : found.geometry.coordinates;
      const members = (): MapFeature[] =>
        'cluster_id' in found.properties
          ? level
              .getLeaves(found.properties.cluster_id, Infinity)
              .map((leaf) => leaf.properties.lead)
          : [lead];
      return {
        // Android draws a marker once, so one that looks different must be a new one.
        key: [lead.id, lead.kind, lead.label, places, photos].join(),
        lat: lat!,
        lon: lon!,
        lead,
        places,
        photos,
        members,
      };
    });
  };
}

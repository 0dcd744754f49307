import { rememberedStore } from './rememberedStore';

interface MapSource {
  /** The tile server's address, with {z}, {x} and {y}. Empty when there is none. */
  address: string;
  attribution: string;
  /** A phone shows these tiles even when it is online, as it must be told to on a weak signal. */
  preferTiles: boolean;
}

export const useMapSource = rememberedStore<MapSource>('map', {
  address: '',
  attribution: '',
  preferTiles: false,
});

import Constants from 'expo-constants';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { useServices } from '@/services/useServices';
import { useMapSource } from '@/stores/map';

/** On Android react-native-maps crashes without a Google Maps key, even with tiles of its own. */
const hasPlatformMap = (): boolean =>
  Platform.OS === 'ios' ||
  (Platform.OS === 'android' && Constants.expoConfig?.extra?.hasGoogleMapsKey === true);

/** Whether the phone's own base map can be shown right now, and whether it is. */
export function usePlatformMap(): { available: boolean; shown: boolean } {
  const { connection } = useServices();
  const preferTiles = useMapSource((source) => source.preferTiles);
  const [online, setOnline] = useState(false);
  useEffect(() => (hasPlatformMap() ? connection.onChange(setOnline) : undefined), [connection]);
  return { available: online, shown: online && !preferTiles };
}

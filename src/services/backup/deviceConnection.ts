import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { Connection } from './types';

// Left alone, it keeps calling a Google address on iOS. Our own requests show what can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

const isOnline = ({ isConnected }: NetInfoState): boolean => isConnected !== false;

export const deviceConnection: Connection = {
  isOnline: async () => isOnline(await NetInfo.refresh()),
  onChange(listener) {
    let last: boolean | undefined;
    return NetInfo.addEventListener((state) => {
      if (isOnline(state) === last) return;
      last = isOnline(state);
      listener(last);
    });
  },
};

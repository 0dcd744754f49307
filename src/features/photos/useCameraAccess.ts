import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { CameraAccess } from '@/services/field/types';
import { useServices } from '@/services/useServices';

const KEY = ['cameraAccess'];

/** Whether the camera may be used (undefined until known), looked up again on return from the settings. */
export function useCameraAccess(): {
  access: CameraAccess | undefined;
  refused: boolean;
  request: () => Promise<CameraAccess>;
} {
  const { camera } = useServices();
  const client = useQueryClient();
  const { data: access, refetch } = useQuery({
    queryKey: KEY,
    queryFn: camera.access,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: Infinity,
  });
  useEffect(() => {
    const returns = AppState.addEventListener('change', (state) => {
      if (state === 'active' && access !== 'granted') void refetch();
    });
    return () => returns.remove();
  }, [access, refetch]);

  return {
    access,
    refused: access !== undefined && access !== 'granted' && access !== 'unasked',
    async request() {
      const answer = await camera.request();
      await client.cancelQueries({ queryKey: KEY });
      client.setQueryData(KEY, answer);
      return answer;
    },
  };
}

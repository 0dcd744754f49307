import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/services/useServices';

interface PictureProps {
  path: string | null;
  size: 'full' | 'thumbnail';
  label: string;
  /** Shown if the file is not on this device, or is no picture. */
  children: ReactNode;
}

/** A stored photo, filling its parent. */
export function Picture({ path, size, label, children }: PictureProps): ReactNode {
  const { photoFiles } = useServices();
  const [unreadable, setUnreadable] = useState(false);
  const { data: uri, isPending } = useQuery({
    queryKey: ['photoFile', path, size],
    queryFn: () => (path === null ? null : photoFiles.uri(path, size)),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });
  if (isPending) return null;
  if (!uri || unreadable) return children;
  return (
    <Image
      source={uri}
      accessibilityLabel={label}
      contentFit={size === 'full' ? 'contain' : 'cover'}
      // A copy in the disk cache would outlive the photo's deletion.
      cachePolicy="memory"
      onError={() => setUnreadable(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}

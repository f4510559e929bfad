import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { routes } from '@/constants';
import { useUnfinishedSet } from './useUnfinishedSet';

export function AddPhotosButton(): ReactElement {
  const label = useUnfinishedSet().draft ? 'Finish your home photos' : 'Add home photos';
  return <Button icon="camera" label={label} onPress={() => router.push(routes.homePhotos())} />;
}

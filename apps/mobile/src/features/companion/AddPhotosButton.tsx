import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { routes } from '@/constants';

export function AddPhotosButton(): ReactElement {
  return <Button icon="camera" label="Add home photos" onPress={() => router.push(routes.homePhotos())} />;
}

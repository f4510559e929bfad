import { scoreAsText, type Trend, type TrendPoint } from '@dermomap/core';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { Button, useToast } from '@/components/ui';

export function CopyButton({
  point,
  trend,
}: {
  point: TrendPoint;
  trend: Pick<Trend, 'baseline' | 'baselinePoint'>;
}): ReactElement {
  const toast = useToast();
  async function copy(): Promise<void> {
    if (await setStringAsync(scoreAsText(point, trend))) toast(`${point.definition.name} copied`);
    else toast('The clipboard is blocked. Allow it for this site, then try again.', { tone: 'error' });
  }
  return (
    <Button
      compact
      variant="secondary"
      icon="copy-outline"
      label="Copy as text"
      onPress={() => void copy()}
    />
  );
}

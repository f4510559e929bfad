import { formatDate, i18n, type Retake } from '@dermomap/core';
import type { ReactElement, ReactNode } from 'react';
import { Card, Text } from '@/components/ui';
import { viewsInWords } from '@/components/visit/words';

export function RetakeCard({ retake, children }: { retake: Retake; children?: ReactNode }): ReactElement {
  return (
    <Card overline={i18n.t('From your clinic')} aside={formatDate(retake.created_at)}>
      <Text variant="strong">
        {i18n.t('Please take again: {views}', { views: viewsInWords(retake.views) })}
      </Text>
      <Text>{retake.reason}</Text>
      {children}
    </Card>
  );
}

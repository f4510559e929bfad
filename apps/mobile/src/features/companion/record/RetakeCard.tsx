import { formatDate, type RetakeRequest } from '@dermomap/core';
import type { ReactElement, ReactNode } from 'react';
import { Card, Text } from '@/components/ui';
import { viewsInWords } from '@/components/visit/words';

export function RetakeCard({
  request,
  children,
}: {
  request: RetakeRequest;
  children?: ReactNode;
}): ReactElement {
  return (
    <Card overline="From your clinic" aside={formatDate(request.date)}>
      <Text variant="strong">Please take again: {viewsInWords(request.angles)}</Text>
      <Text>{request.reason}</Text>
      {children}
    </Card>
  );
}

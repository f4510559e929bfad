import { countOf, formatDate, type CompanionRecord } from '@dermomap/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Row, RowGroup } from '@/components/ui';
import { routes } from '@/constants';
import { useUnfinishedSet } from './useUnfinishedSet';
import { STATUS_WORDS } from '@/components/visit/words';

/** The home set that matters most now: one not yet sent, one on its way, or else the latest. */
export function SetStatus({ receipts }: Pick<CompanionRecord, 'receipts'>): ReactElement | null {
  const unfinished = useUnfinishedSet().draft;
  if (unfinished) {
    return (
      <RowGroup>
        <Row
          icon="hourglass-outline"
          title="Home photos not sent yet"
          subtitle={`${unfinished.taken} of ${countOf(unfinished.views, 'view')} taken`}
          onPress={() => router.push(routes.homePhotos())}
        />
      </RowGroup>
    );
  }
  const sent = receipts.find(({ status }) => status === 'waiting') ?? receipts.at(-1);
  if (!sent) return null;
  const { icon, title, detail } = STATUS_WORDS[sent.status];
  return (
    <RowGroup>
      <Row
        icon={icon}
        title={title}
        subtitle={`${formatDate(sent.date, 'd MMM')} · ${detail}`}
        onPress={() => router.navigate(routes.photos())}
      />
    </RowGroup>
  );
}

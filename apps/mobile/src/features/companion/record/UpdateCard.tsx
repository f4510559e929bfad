import { formatDate, i18n, type CompanionRecord, type Update } from '@dermomap/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card, Text } from '@/components/ui';
import { routes } from '@/constants';
import { NewBadge, Reply } from './Reply';
import { changesInWords, statusWords } from './setWords';
import { VisitCard } from './VisitCard';

/** One thing that the clinic shared, marked until it has been opened. */
export function UpdateCard({ record, update }: { record: CompanionRecord; update: Update }): ReactElement {
  if (update.kind === 'release')
    return <VisitCard record={record} visit={update.visit} unopened={!update.opened} />;
  const { set } = update;
  const date = formatDate(set.date, 'd MMM');
  return (
    <Card
      testID={update.kind}
      overline={
        update.kind === 'reply'
          ? i18n.t('Reply to your set of {date}', { date })
          : i18n.t('Your set of {date}', { date })
      }
      aside={!update.opened && <NewBadge />}
      onPress={() => router.push(routes.homeSet(set.id))}
    >
      {update.kind === 'reply' ? (
        <Reply reply={update.reply} lines={4} />
      ) : (
        <Text>{changesInWords(set).join(' ') || statusWords(set).detail}</Text>
      )}
    </Card>
  );
}

import { formatDate, i18n, type CompanionRecord } from '@dermomap/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Row, RowGroup } from '@/components/ui';
import { looseLine } from '@/components/visit/words';
import { routes } from '@/constants';
import { statusWords } from './setWords';
import { useRefusedSets } from './useRefusedSets';
import { useUnfinishedSet } from './useUnfinishedSet';

interface SetStatusProps extends Pick<CompanionRecord, 'receipts'> {
  /** The sets that Home already speaks of. */
  shownIds: string[];
}

/** The home set that matters most now: one that was refused or not yet sent, one on its way, or else the last sent. */
export function SetStatus({ receipts, shownIds }: SetStatusProps): ReactElement | null {
  const unfinished = useUnfinishedSet().draft;
  const refused = useRefusedSets().length > 0;
  const sent = receipts.find(({ status }) => status === 'waiting') ?? receipts.at(-1);

  function row(): ReactElement | undefined {
    if (refused) {
      return (
        <Row
          icon="alert-circle-outline"
          title={i18n.t('Something was not sent')}
          subtitle={i18n.t('It is still on this device.')}
          onPress={() => router.navigate(routes.photos())}
        />
      );
    }
    if (unfinished) {
      const { taken, views } = unfinished;
      return (
        <Row
          icon="hourglass-outline"
          title={views + taken > 0 ? i18n.t('Home photos not sent yet') : i18n.t('Check-in not sent yet')}
          subtitle={
            views > 0
              ? i18n.t('{taken} of {views, plural, one {# view} other {# views}} taken', { taken, views })
              : undefined
          }
          onPress={() => router.push(routes.homePhotos())}
        />
      );
    }
    if (!sent || shownIds.includes(sent.id)) return undefined;
    const { icon, title, detail } = statusWords(sent);
    const when =
      sent.status !== 'waiting' && i18n.t('Sent {date}', { date: formatDate(sent.created_at, 'd MMM') });
    return (
      <Row
        icon={icon}
        title={title}
        subtitle={looseLine([when, detail])}
        onPress={() => router.push(routes.homeSet(sent.id))}
      />
    );
  }
  const shown = row();
  return shown ? <RowGroup>{shown}</RowGroup> : null;
}

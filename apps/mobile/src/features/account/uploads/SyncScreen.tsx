import { countOf } from '@dermomap/core';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Card, EmptyState, Inline, Screen, Section, Stack, Text } from '@/components/ui';
import { routes } from '@/constants/routes';
import { useOnline, useSession } from '@/state';
import { useOutbox } from '@/state/outbox';
import { ItemRow } from './ItemRow';
import { NoticeCard } from './NoticeCard';

/** Each row decrypts a thumbnail, so a long queue shows only its head. */
const SHOWN = 50;

function Uploads(): ReactElement {
  const outbox = useOutbox();
  const online = useOnline();
  const { waiting, notices, failedTries } = outbox;
  if (waiting.length + notices.length === 0) {
    const message = 'Work that you do offline waits here until the server has it.';
    return <EmptyState icon="cloud-done-outline" title="Everything is uploaded" message={message} />;
  }

  return (
    <Stack gap="section">
      {notices.length > 0 && (
        <Section title="Needs your attention">
          {notices.map((notice) => (
            <NoticeCard key={notice.id} notice={notice} outbox={outbox} />
          ))}
        </Section>
      )}
      {waiting.length > 0 && (
        <Section
          title="Waiting to upload"
          description={`Saved on this device, encrypted. ${online ? 'Uploading now.' : 'It uploads by itself once the server is in reach.'}`}
          aside={
            <Button
              compact
              variant="secondary"
              icon="refresh"
              label="Try now"
              onPress={() => void outbox.sendNow()}
            />
          }
        >
          <Card>
            <Stack gap="lg">
              {waiting.slice(0, SHOWN).map((item) => (
                <ItemRow key={item.key} item={item} inList>
                  {failedTries[item.key] && (
                    <>
                      <Text variant="caption" color="waiting">
                        {failedTries[item.key]?.message} It will be tried again.
                      </Text>
                      <Inline>
                        <Button
                          compact
                          variant="quiet"
                          label="Set aside"
                          onPress={() => void outbox.setAside(item)}
                        />
                      </Inline>
                    </>
                  )}
                </ItemRow>
              ))}
              {waiting.length > SHOWN && (
                <Text variant="caption">And {countOf(waiting.length - SHOWN, 'more change')}.</Text>
              )}
            </Stack>
          </Card>
        </Section>
      )}
    </Stack>
  );
}

/** What is waiting to upload and what the server refused, with why and what to do. */
export function SyncScreen(): ReactElement {
  if (!useSession().workspace) return <Redirect href={routes.start()} />;
  return (
    <Screen title="Uploads">
      <Uploads />
    </Screen>
  );
}

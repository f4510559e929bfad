import { countOf } from '@dermomap/core';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button, Card, EmptyState, Inline, Notice, Screen, Section, Stack, Text } from '@/components/ui';
import { routes } from '@/constants/routes';
import { lastingStorage } from '@/services/page/shared';
import { useOnline, useSession, useUnsaved } from '@/state';
import { useEngine } from '@/state/engine';
import { useOutbox } from '@/state/outbox';
import { AfterRestore } from './AfterRestore';
import { ItemRow } from './ItemRow';
import { NoticeCard } from './NoticeCard';
import { UnsavedInput } from './UnsavedInput';

/** Each row decrypts a thumbnail, so a long queue shows only its head. */
const SHOWN = 50;

function Uploads(): ReactElement {
  const outbox = useOutbox();
  const online = useOnline();
  const { waiting, notices, failedTries } = outbox;
  const { unsaved } = useUnsaved();
  const missing = useStore(useEngine().recovery.state, (state) => Object.keys(state.missing).length);
  const lasting = useStore(lastingStorage);
  const unsent = waiting.length + notices.length + unsaved.length;

  return (
    <Stack gap="section">
      <AfterRestore />
      {unsent + missing === 0 && (
        <EmptyState
          icon="cloud-done-outline"
          title="Everything is uploaded"
          message="Work that you do offline waits here until the server has it."
        />
      )}
      {unsent > 0 && !lasting && (
        <Notice
          tone="waiting"
          title="This browser has not promised to keep unsent work"
          message="It may clear it when the disk runs low, or when a private window closes. Upload soon. Adding Dermomap to the home screen or to your bookmarks usually makes the browser keep it."
        />
      )}
      {notices.length > 0 && (
        <Section title="Needs your attention">
          {notices.map((notice) => (
            <NoticeCard key={notice.id} notice={notice} outbox={outbox} />
          ))}
        </Section>
      )}
      <UnsavedInput />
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
  const { workspace } = useSession();
  if (workspace?.kind !== 'clinic') return <Redirect href={workspace ? routes.photos() : routes.start()} />;
  return (
    <Screen title="Uploads">
      <Uploads />
    </Screen>
  );
}

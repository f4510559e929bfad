import { i18n, teamLockMinutes } from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Choice, Dialog, Row, RowGroup, Toggle } from '@/components/ui';
import { space } from '@/constants';
import { useSession } from '@/state';
import { lock } from '@/state/activity';
import { setPreferences, usePreferences } from '@/state/preferences';
import { ProveIdentity } from './ProveIdentity';
import { useLockMinutes } from './useLockMinutes';
import { LOCK_DESCRIPTION } from './useLockTriggers';

const IDLE_MINUTES = [5, 15, 30];

export function LockSettings(): ReactElement {
  const strict = usePreferences((preferences) => preferences.lock);
  const minutes = useLockMinutes();
  const { session } = useSession();
  const team = session && teamLockMinutes(session);
  const [proving, setProving] = useState(false);
  const choices = team ? [...IDLE_MINUTES.filter((value) => value < team), team] : IDLE_MINUTES;
  return (
    <>
      <RowGroup>
        {minutes !== undefined && (
          <Row
            icon="lock-closed-outline"
            title={i18n.t('Lock now')}
            subtitle={
              team
                ? i18n.t(
                    '{team, plural, one {Your practice locks the app after # idle minute.} other {Your practice locks the app after # idle minutes.}}',
                    { team },
                  )
                : undefined
            }
            chevron={false}
            onPress={lock}
          />
        )}
        <Toggle
          icon="timer-outline"
          label={team ? i18n.t('Stricter lock') : i18n.t('App lock')}
          description={i18n.t(LOCK_DESCRIPTION)}
          value={strict}
          onChange={(on) => (on ? setProving(true) : setPreferences({ lock: false }))}
        />
        {strict && (
          <View style={{ padding: space.lg }}>
            <Choice
              label={i18n.t('Lock when idle for')}
              options={choices.map((value) => ({ value, label: i18n.t('{value} min', { value }) }))}
              value={minutes}
              onChange={(lockMinutes) => setPreferences({ lockMinutes })}
            />
          </View>
        )}
      </RowGroup>
      <Dialog
        visible={proving}
        title={i18n.t('Turn on the app lock')}
        message={i18n.t('First, check that you can unlock it.')}
        onClose={() => setProving(false)}
      >
        <ProveIdentity
          label={i18n.t('Turn on')}
          onProved={() => {
            setProving(false);
            setPreferences({ lock: true });
          }}
        />
      </Dialog>
    </>
  );
}

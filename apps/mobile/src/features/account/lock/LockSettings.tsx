import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Choice, Dialog, RowGroup, Toggle } from '@/components/ui';
import { space } from '@/constants';
import { setPreferences, usePreferences } from '@/state/preferences';
import { ProveIdentity } from './ProveIdentity';
import { LOCK_DESCRIPTION } from './useLockTriggers';

const IDLE_OPTIONS = [5, 15, 30].map((value) => ({ value, label: `${value} min` }));

export function LockSettings(): ReactElement {
  const { lock, lockMinutes } = usePreferences();
  const [proving, setProving] = useState(false);
  return (
    <>
      <RowGroup>
        <Toggle
          icon="lock-closed-outline"
          label="App lock"
          description={LOCK_DESCRIPTION}
          value={lock}
          onChange={(on) => (on ? setProving(true) : setPreferences({ lock: false }))}
        />
        {lock && (
          <View style={{ padding: space.lg }}>
            <Choice
              label="Lock when idle for"
              options={IDLE_OPTIONS}
              value={lockMinutes}
              onChange={(minutes) => setPreferences({ lockMinutes: minutes })}
            />
          </View>
        )}
      </RowGroup>
      <Dialog
        visible={proving}
        title="Turn on the app lock"
        message="First, check that you can unlock it."
        onClose={() => setProving(false)}
      >
        <ProveIdentity
          label="Turn on"
          onProved={() => {
            setProving(false);
            setPreferences({ lock: true });
          }}
        />
      </Dialog>
    </>
  );
}

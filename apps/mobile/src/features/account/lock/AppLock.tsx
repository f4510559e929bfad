import { useEffect, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { lock, lockIfIdle, noteActivity, setIdleLimit, useLocked, useLockLoaded } from '@/state/activity';
import { Translated } from '@/state/language';
import { usePreferences } from '@/state/preferences';
import { Cover } from './Cover';
import { LockScreen } from './LockScreen';
import { useLockMinutes } from './useLockMinutes';
import { useLockTriggers } from './useLockTriggers';

const IDLE_CHECK_MS = 1000;

function Lock({ children }: { children: ReactNode }): ReactElement {
  const minutes = useLockMinutes();
  const enabled = minutes !== undefined;
  const strict = usePreferences((preferences) => preferences.lock) && enabled;
  const locked = useLocked() && enabled;
  const [strictAtLaunch] = useState(strict);

  // Before the first drawing is seen.
  useLayoutEffect(() => setIdleLimit(minutes), [minutes]);
  useLayoutEffect(() => {
    if (strictAtLaunch) lock();
  }, [strictAtLaunch]);
  useLockTriggers({ enabled, strict });

  useEffect(() => {
    if (locked) Keyboard.dismiss();
    if (!enabled || locked) return;
    const timer = setInterval(lockIfIdle, IDLE_CHECK_MS);
    return () => clearInterval(timer);
  }, [enabled, locked]);

  return (
    <>
      <View
        id="behind-lock"
        aria-hidden={locked}
        collapsable={false}
        onTouchStart={noteActivity}
        style={[styles.content, locked && styles.hidden]}
      >
        {children}
      </View>
      {locked && (
        <Cover>
          <Translated>
            <LockScreen />
          </Translated>
        </Cover>
      )}
    </>
  );
}

/** Covers its children while the app is locked. They stay mounted, so nothing typed is lost. */
export function AppLock({ children }: { children: ReactNode }): ReactElement | null {
  return useLockLoaded() ? <Lock>{children}</Lock> : null;
}

const styles = StyleSheet.create({ content: { flex: 1 }, hidden: { opacity: 0, pointerEvents: 'none' } });

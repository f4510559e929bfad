import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSession } from '@/state';
import { idleTime, noteActivity, useLock } from '@/state/activity';
import { usePreferences } from '@/state/preferences';
import { LockScreen } from './LockScreen';
import { useLockTriggers } from './useLockTriggers';

const IDLE_CHECK_MS = 1000;

/** Covers its children while the app is locked. They stay mounted, so nothing typed is lost. */
export function AppLock({ children }: { children: ReactNode }): ReactElement {
  const { lock: chosen, lockMinutes } = usePreferences();
  const { status } = useSession();
  const enabled = chosen && status === 'signed_in';
  // A session restored at launch starts locked. Signing in, or turning the lock on, has just proved who it is.
  const [locked, setLocked] = useState(enabled);
  if (locked && !enabled) setLocked(false);

  useEffect(() => useLock.setState({ locked }), [locked]);

  const lock = useCallback(() => {
    Keyboard.dismiss();
    setLocked(true);
  }, []);
  useLockTriggers(enabled, lock);

  useEffect(() => {
    if (!enabled || locked) return;
    noteActivity();
    const timer = setInterval(() => idleTime() >= lockMinutes * 60_000 && lock(), IDLE_CHECK_MS);
    return () => clearInterval(timer);
  }, [enabled, locked, lockMinutes, lock]);

  return (
    <>
      <View
        aria-hidden={locked}
        onTouchStart={noteActivity}
        style={[styles.content, locked && styles.hidden]}
      >
        {children}
      </View>
      {locked && <LockScreen onUnlock={() => setLocked(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 }, hidden: { opacity: 0 } });

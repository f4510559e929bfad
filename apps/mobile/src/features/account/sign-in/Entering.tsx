import type { Challenge, Session } from '@dermomap/core';
import { router } from 'expo-router';
import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { routes } from '@/constants';
import { useApi, useSession } from '@/state';
import { useLanguage } from '@/state/language';
import { askToConfirm, firstStop } from './firstStop';
import { SecondFactorStep } from './SecondFactorStep';

type Typed = Record<string, unknown> & { password?: string; new_password?: string };
type Enter = (path: string, body: Typed) => Promise<void>;

const EnterContext = createContext<Enter>(() =>
  Promise.reject(new Error('This form needs <Entering> around it.')),
);

/** Posts to a route that signs in, and goes on from its answer. */
export function useEnter(): Enter {
  return useContext(EnterContext);
}

interface EnteringProps {
  /** For the lock: if the same user signs in again, they go on where they were. */
  stay?: boolean;
  /** For a link's screen. The first step uses the link up. */
  spent?: boolean;
  children: ReactNode;
}

/** Leads from any form that proves who someone is, through the second factor if one is asked for, into the app. */
export function Entering({ stay = false, spent = false, children }: EnteringProps): ReactElement {
  const api = useApi();
  const language = useLanguage();
  const { session: before, startSession } = useSession();
  const [asked, setAsked] = useState<{ challenge: Challenge; password?: string }>();

  async function open(session: Session, password?: string): Promise<void> {
    const staying = stay && before?.user.id === session.user.id;
    askToConfirm(!staying && !session.user.email_verified);
    const next = firstStop();
    await startSession(session, password);
    // The sign-in screen moves on by itself, and by now the user may have moved further. A link's screen does not.
    if (!spent) return;
    // An earlier user's screens must not stay in the stack.
    if (before && router.canDismiss()) router.dismissAll();
    router.replace(next);
  }

  const enter: Enter = async (path, body) => {
    const answer = await api.post<Session | Challenge>(path, { ...body, language });
    const password = body.new_password ?? body.password;
    if ('challenge' in answer) setAsked({ challenge: answer, password });
    else await open(answer, password);
  };

  if (!asked) return <EnterContext value={enter}>{children}</EnterContext>;
  return (
    <SecondFactorStep
      challenge={asked.challenge}
      onPassed={(session) => open(session, asked.password)}
      onCancel={() => (spent ? router.replace(routes.start()) : setAsked(undefined))}
    />
  );
}

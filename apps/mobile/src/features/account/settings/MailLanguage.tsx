import { useEffect, useEffectEvent } from 'react';
import { useApi, useOnline, useSession } from '@/state';
import { useLanguage } from '@/state/language';

/** Has the server write to this account in the language that the app is in. */
export function MailLanguage(): null {
  const api = useApi();
  const online = useOnline();
  const language = useLanguage();
  const stored = useSession().session?.user.language;
  // A change on another device sets nothing off here, or two devices would take turns for ever.
  const tell = useEffectEvent(() => {
    if (stored !== language) api.patch('/auth/me', { language }).catch(() => undefined);
  });
  useEffect(() => {
    if (online) tell();
  }, [online, language]);
  return null;
}

import { activateLanguage, ENGLISH, languageFor, loadLanguage, type Language } from '@dermomap/core';
import {
  createContext,
  Fragment,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { declareLanguage, deviceLanguages } from '@/services/language';
import { usePreferences } from './preferences';

const LanguageContext = createContext(ENGLISH.code);

/** The code of the language that the app is in now. */
export function useLanguage(): string {
  return useContext(LanguageContext);
}

/** Loads the chosen language, or else the device's. Undefined until the first one is here. */
export function useChosenLanguage(): Language | undefined {
  const code = languageFor([usePreferences((preferences) => preferences.language), ...deviceLanguages()]);
  const [loaded, setLoaded] = useState(code === ENGLISH.code ? ENGLISH : undefined);
  useEffect(() => {
    let wanted = true;
    // A browser that is offline may never have fetched it.
    void loadLanguage(code)
      .catch(() => ENGLISH)
      .then((language) => wanted && setLoaded(language));
    return () => {
      wanted = false;
    };
  }, [code]);
  return loaded;
}

export function LanguageScope({
  language,
  children,
}: {
  language: Language;
  children: ReactNode;
}): ReactElement {
  // Messages are looked up while drawing, so this cannot wait for an effect.
  activateLanguage(language);
  useEffect(() => declareLanguage(language.code), [language]);
  return <LanguageContext value={language.code}>{children}</LanguageContext>;
}

/** Draws its children afresh when the language changes. */
export function Translated({ children }: { children: ReactNode }): ReactElement {
  return <Fragment key={useLanguage()}>{children}</Fragment>;
}

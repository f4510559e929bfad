export function deviceLanguages(): readonly string[] {
  return navigator.languages;
}

export function declareLanguage(code: string): void {
  document.documentElement.lang = code;
}

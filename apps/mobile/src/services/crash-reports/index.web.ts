/** Crashlytics has no browser version, so the web app reports nothing. */
export function startCrashReports(): void {}

export function reportCrash(_thrown: unknown): void {}

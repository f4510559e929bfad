/** The address that the build was given. The sign-in screen and an invitation can name another. */
export const defaultServer: string = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

import { accountRoutes } from './accountRoutes';
import { signInRoutes } from './signInRoutes';

export const ACCOUNTS = [accountRoutes, signInRoutes];

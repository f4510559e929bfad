import { accountRoutes } from './accountRoutes';
import { emailRoutes } from './emailRoutes';
import { secondFactorRoutes } from './secondFactorRoutes';
import { signInRoutes } from './signInRoutes';

export const ACCOUNTS = [accountRoutes, emailRoutes, secondFactorRoutes, signInRoutes];

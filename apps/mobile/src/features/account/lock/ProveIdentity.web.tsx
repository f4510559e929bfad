export { PasswordForm as ProveIdentity } from './PasswordForm';

export { CompanionLayout as default } from '@/features/shell/CompanionLayout';

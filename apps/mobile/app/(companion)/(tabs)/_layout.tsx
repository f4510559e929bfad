export { CompanionTabs as default } from '@/features/shell/CompanionTabs';

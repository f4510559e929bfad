export { SiteScreen as default } from '@/features/sites/SiteScreen';

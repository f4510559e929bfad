export { ReleaseScreen as default } from '@/features/release/ReleaseScreen';

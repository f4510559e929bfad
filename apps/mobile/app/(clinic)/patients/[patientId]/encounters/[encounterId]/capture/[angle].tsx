export { GlobalCaptureScreen as default } from '@/features/capture';

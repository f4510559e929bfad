import { signedIn } from '@/features/signed-in';

export default signedIn('SignScreen');

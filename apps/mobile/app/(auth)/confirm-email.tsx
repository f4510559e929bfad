import { signedIn } from '@/navigation/signedIn';

export default signedIn('ConfirmEmailScreen');

import { onlyIn } from '@/navigation/WorkspaceGate';
import { signedIn } from '@/navigation/signedIn';

export default onlyIn('clinic', signedIn('ClinicLayout'));

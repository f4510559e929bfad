import { onlyIn } from '@/features/shell/WorkspaceGate';
import { signedIn } from '@/features/signed-in';

export default onlyIn('clinic', signedIn('ClinicLayout'));

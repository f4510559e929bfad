import { i18n, invalid } from '@dermomap/core';
import { ApiError, isRefused } from '@/services/api';
import { device } from '@/services/device';
import { proofOf } from '@/services/device/passwordProof';

/** Lets the password that the server has just taken unlock this device offline. A full device goes without. */
async function rememberPassword(password: string): Promise<void> {
  await device.keepPasswordProof(await proofOf(password)).catch(() => undefined);
}

/** The old password stops unlocking first, since the change may go through and its answer be lost. */
export async function changePassword(body: { password: string; new_password: string }): Promise<void> {
  const kept = await device.passwordProof();
  await device.keepPasswordProof(undefined);
  try {
    await device.api.post('/auth/password', body);
  } catch (error) {
    if (isRefused(error)) await device.keepPasswordProof(kept);
    throw error;
  }
  await rememberPassword(body.new_password);
}

/** The server decides whenever it answers. Rejects with what to show. */
export async function checkPassword(password: string): Promise<void> {
  const kept = await device.passwordProof();
  try {
    await device.api.post('/auth/check-password', { password });
    await rememberPassword(password);
  } catch (error) {
    // Behind a proxy, a server that is down is an answer too, but not one about the password.
    const undecided =
      error instanceof ApiError && (error.status === 0 || error.status >= 500 || error.code === 'bad_answer');
    if (!kept || !undecided) throw error;
    if ((await proofOf(password, kept.salt))?.hash !== kept.hash) {
      throw invalid({ field: 'password', message: i18n.t('That password is not right.') });
    }
  }
}

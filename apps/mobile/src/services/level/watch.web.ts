import { tiltOf, upFromAngles, type Tilt } from './tilt';

export function watchTilt(onTilt: (tilt: Tilt) => void): () => void {
  const listening = new AbortController();
  const { signal } = listening;
  const report = ({ beta, gamma }: DeviceOrientationEvent): void => {
    if (beta !== null && gamma !== null) onTilt(tiltOf(upFromAngles(beta, gamma)));
  };
  // Safari on an iPhone reports nothing until it is asked, and can be asked only just after a tap.
  const ask = (): void => {
    const events = window.DeviceOrientationEvent as { requestPermission?: () => Promise<string> } | undefined;
    events?.requestPermission?.().catch(() => {});
  };
  ask();
  window.addEventListener('click', ask, { signal, once: true, capture: true });
  window.addEventListener('deviceorientation', report, { signal });
  return () => listening.abort();
}

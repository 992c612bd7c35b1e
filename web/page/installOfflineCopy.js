import { SERVICE_WORKER_PATH } from '@marmar/domain/webPaths';

/**
 * Installs the service worker, or checks for a newer one. `onUpdate` is called once a reload would
 * start a newer build. A failure is ignored, since the next call repeats the work.
 */
export async function installOfflineCopy({ isStaff, onUpdate }) {
  const { serviceWorker } = navigator;
  try {
    serviceWorker.oncontrollerchange = serviceWorker.controller && onUpdate;
    if (!serviceWorker.controller) await serviceWorker.register(SERVICE_WORKER_PATH);
    const registration = await serviceWorker.ready;
    if (isStaff) registration.active.postMessage('cache-staff-files');
    if (navigator.onLine) await registration.update();
  } catch {}
}

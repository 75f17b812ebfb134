import type { LocationAccess, LocationDevice } from '../device/location';
import { requestConfirmation } from '../stores/confirmationStore';

/** Explains what is missing, and opens the system settings if the user agrees. */
export async function offerLocationSettings(
  location: LocationDevice,
  title: string,
  message: string,
): Promise<void> {
  const labels = { confirmLabel: 'Open settings', cancelLabel: 'Not now' };
  if (await requestConfirmation({ title, message, ...labels })) await location.openSettings();
}

/**
 * Obtains foreground access, stating `purpose` before the system asks. Returns null, after telling
 * the user how to change it, if the location is not available.
 */
export async function obtainLocationAccess(
  location: LocationDevice,
  purpose: string,
): Promise<LocationAccess | null> {
  let access = await location.getAccess();
  if (!access.isServiceEnabled) {
    const message = `${purpose} Turn on location services in your phone’s settings.`;
    await offerLocationSettings(location, 'Location is turned off', message);
    return null;
  }
  if (access.foreground === 'askable') {
    const isAgreed = await requestConfirmation({
      title: 'Use your location?',
      message: `${purpose} It goes into your own logbook and nowhere else.`,
      confirmLabel: 'Continue',
      cancelLabel: 'Not now',
    });
    if (!isAgreed) return null;
    await location.requestPermission('foreground');
    access = await location.getAccess();
  }
  if (access.foreground === 'granted') return access;

  const message = `${purpose} You can allow it in your phone’s settings.`;
  await offerLocationSettings(location, 'Wendlog can’t see your location', message);
  return null;
}

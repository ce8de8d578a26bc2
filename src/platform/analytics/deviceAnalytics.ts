import { logError } from '../../utils/errors';
import type { DeviceInfo } from '../deviceInfo/DeviceInfo';
import type { Analytics } from './Analytics';

const HTTPS_URL = /^https:\/\//i;

/** Sends nothing unless `endpoint` is an HTTPS URL. */
export function createDeviceAnalytics(
  endpoint: string,
  { appVersion, deviceModel }: Pick<DeviceInfo, 'appVersion' | 'deviceModel'>,
): Analytics {
  return {
    track(event, { durationMs }) {
      if (!HTTPS_URL.test(endpoint)) {
        return;
      }
      fetch(endpoint, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        // A cookie would let the server link the events of one device.
        credentials: 'omit',
        body: JSON.stringify({ event, durationMs, appVersion, deviceModel }),
      }).catch(error => logError(`Sending ${event}`, error));
    },
  };
}

import which from 'which';
import { getLocalUrl, getPorts } from '../../dev/ports';

/** The tests have ports of their own, so that they can run beside `npm run dev`. */
export const PORT_OFFSET = 10000;

const ports = getPorts(PORT_OFFSET);
export const API_URL = getLocalUrl(ports.api);
export const INBOX_URL = getLocalUrl(ports.inbox);
export const PREVIEW_URL = getLocalUrl(ports.preview);

export const chromiumOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: [
    '--autoplay-policy=no-user-gesture-required',
    '--disable-quic',
    '--enable-unsafe-swiftshader',
    '--use-fake-device-for-media-stream',
  ],
};

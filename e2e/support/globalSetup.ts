import { waitUntilReady } from '../../dev/readiness';
import { API_URL, PREVIEW_URL } from './environment';

export default function waitForServers(): Promise<void> {
  return waitUntilReady(API_URL, PREVIEW_URL);
}

import { runExpo } from '../support/run-expo';

/** Builds the browser preview into dev/dist, once for all the checks. */
export default function exportPreview() {
  runExpo(['export', '--platform', 'web', 'dev']);
}

import { createShareStandIn } from '../../test/standIns/createShareStandIn';

// A real sheet stays open for a while, so the second tap of a double tap finds it still there.
const SHEET_DURATION_MS = 400;

async function downloadFile({ fileName, bytes }) {
  const url = URL.createObjectURL(new Blob([bytes], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
  await new Promise(resolve => setTimeout(resolve, SHEET_DURATION_MS));
  URL.revokeObjectURL(url);
}

/** The share stand-in, with the browser's download as the receiving app. */
export function createBrowserShare(fileSystem, outcome) {
  const Share = createShareStandIn(fileSystem, downloadFile);
  Share.outcome = outcome ?? Share.outcome;
  return Share;
}

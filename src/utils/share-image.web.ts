import type { View } from 'react-native';

const DOWNLOAD_LIFETIME_MS = 60_000;

function download(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_LIFETIME_MS);
}

/** Uses the browser's share sheet where it takes files, and a download elsewhere. */
export async function shareImage(view: View, name: string): Promise<void> {
  // Loaded on demand: it brings a large canvas library that no other screen needs.
  const { captureRef } = await import('react-native-view-shot');
  const base64 = await captureRef(view, { format: 'png', result: 'base64' });
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  const file = new File([bytes], `${name}.png`, { type: 'image/png' });

  if (!navigator.canShare?.({ files: [file] })) return download(file);
  try {
    await navigator.share({ files: [file] });
  } catch (error) {
    const wasDismissed = error instanceof DOMException && error.name === 'AbortError';
    // A browser refuses to share once the tap is too long ago, as after a slow capture.
    if (!wasDismissed) download(file);
  }
}

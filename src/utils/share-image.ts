import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Offers a picture of the view to other apps, under this name. */
export async function shareImage(view: View, name: string): Promise<void> {
  const file = await captureRef(view, {
    format: 'png',
    result: 'tmpfile',
    fileName: name,
    // Otherwise iOS gives a blank picture of a tall view, and reports no error.
    useRenderInContext: true,
  });
  // On iOS the capture is a bare path.
  await shareAsync(file.startsWith('/') ? `file://${file}` : file, {
    mimeType: 'image/png',
    UTI: 'public.png',
  });
}

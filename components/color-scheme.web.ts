import { Appearance } from 'react-native';
import { create } from 'zustand';

// Asked once, since Chromium sends no change event for a query that was read since the change.
// react-native-web's hook reads it at every render, and so can leave half the screen in the old theme.
const useScheme = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener((change) => useScheme.setState(change));

export const useColorScheme = (): ReturnType<typeof Appearance.getColorScheme> =>
  useScheme(({ colorScheme }) => colorScheme);

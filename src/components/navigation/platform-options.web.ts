import type { LinkingOptions } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { createElement } from 'react';
import { enableScreens } from 'react-native-screens';
import { BrowserHeader } from './BrowserHeader';

// Otherwise a tab that is out of sight keeps its buttons in the keyboard's reach.
enableScreens();

export const stackOptions: NativeStackNavigationOptions = {
  header: (props) => createElement(BrowserHeader, props),
};

/** Makes the browser's Back button work. Every screen has one address: the rest are the API's. */
export const linking: LinkingOptions<ReactNavigation.RootParamList> = {
  prefixes: [],
  getPathFromState: () => location.pathname,
  getStateFromPath: () => undefined,
};

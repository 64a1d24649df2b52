import type { LinkingOptions } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { createElement } from 'react';
import { BrowserHeader } from './BrowserHeader';

export const stackOptions: NativeStackNavigationOptions = {
  header: (props) => createElement(BrowserHeader, props),
};

/** Makes the browser's Back button work. Every screen has one address: the rest are the API's. */
export const linking: LinkingOptions<ReactNavigation.RootParamList> = {
  prefixes: [],
  getPathFromState: () => location.pathname,
  getStateFromPath: () => undefined,
};

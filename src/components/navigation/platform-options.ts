import type { LinkingOptions } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

export const stackOptions: NativeStackNavigationOptions = {
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
  // A jump back through this menu would pass by a form's question about unsaved input.
  headerBackButtonMenuEnabled: false,
};

export const linking: LinkingOptions<ReactNavigation.RootParamList> | undefined = undefined;

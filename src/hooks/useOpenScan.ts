import { StackActions, useNavigation } from '@react-navigation/native';
import type { ScanChoice } from '@/common/wording/scan-wording';
import { newId } from '@/src/utils/new-id';
import { requireOnline } from '@/src/utils/require-online';

/** With `replace`, going back skips the screen that asked. */
export type OpenScan = (request: ScanChoice, how?: 'push' | 'replace') => void;

/** Opens Hedge Result on a new scan, unless the device is offline. */
export function useOpenScan(positionId: string): OpenScan {
  const navigation = useNavigation();
  return (request, how = 'push') => {
    // The first of two quick taps has already taken the focus away.
    if (!navigation.isFocused() || !requireOnline()) return;
    navigation.dispatch(StackActions[how]('HedgeResult', { positionId, scanId: newId(), request }));
  };
}

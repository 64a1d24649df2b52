import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { type Scan, scanSchema } from '@/common/api/scans';
import type { ScanChoice } from '@/common/wording/scan/scan-wording';
import { useApi } from '@/src/context/api-context';
import { ApiProblem, gotNoReply, isRefusal } from '@/src/utils/api-problem';
import { reportError } from '@/src/utils/crash-reports';
import { hapticTap } from '@/src/utils/haptics';
import { newId } from '@/src/utils/new-id';
import { queryKeys } from '@/src/utils/query-keys';
import { requireOnline } from '@/src/utils/require-online';
import type { ScreenProps } from '@/src/utils/routes';
import { cacheScan } from '@/src/utils/scan-cache';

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

interface ScanRun {
  /** The server's answer, whatever its status. While the scan runs, this and `error` are unset. */
  scan: Scan | undefined;
  error: Error | null;
  runAgain: () => void;
}

/** Only the cause is reported: a symbol or a share count would tell what the user holds. */
const reportFailure = (cause: string): void => reportError(new Error(`Scan failed: ${cause}`));

/** Runs a scan as soon as the screen opens. Key the screen by `id`. */
export function useRunScan(id: string, positionId: string, choice: ScanChoice): ScanRun {
  const api = useApi();
  const queryClient = useQueryClient();
  const navigation = useNavigation<ScreenProps<'HedgeResult'>['navigation']>();

  const { mutate, data, error } = useMutation({
    mutationFn: () =>
      api.request('POST', '/scans', { body: { ...choice, id, positionId }, schema: scanSchema }),
    onSuccess: (scan) => {
      cacheScan(queryClient, scan);
      if (scan.errorCode) reportFailure(scan.errorCode);
      else hapticTap();
    },
    onError: (problem) => {
      // The server may have stored it all the same.
      if (gotNoReply(problem)) {
        void queryClient.invalidateQueries({ queryKey: queryKeys.scans(positionId) });
      }
      if (!isRefusal(problem, 'subscription_required')) {
        reportFailure(problem instanceof ApiProblem ? (problem.code ?? problem.kind) : 'unknown');
      }
    },
  });

  useEffect(() => mutate(), [mutate]);

  return {
    scan: data,
    error,
    runAgain: () =>
      gotNoReply(error) ? mutate() : navigation.setParams({ scanId: newId(), request: choice }),
  };
}

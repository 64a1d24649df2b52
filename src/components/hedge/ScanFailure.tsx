import type { ReactElement, ReactNode } from 'react';
import type { Failure } from '@/common/wording/scan/scan-wording';
import { Screen } from '@/components/Screen';
import { ErrorState } from '@/components/States';
import { requireOnline } from '@/src/utils/require-online';

interface ScanFailureProps {
  failure: Failure;
  retryLabel?: string;
  onRetry: () => void;
  /** Stands above the failure. */
  children?: ReactNode;
}

export const ScanFailure = ({
  failure,
  retryLabel,
  onRetry,
  children,
}: ScanFailureProps): ReactElement => (
  <Screen>
    {children}
    <ErrorState
      title={failure.heading}
      message={failure.explanation}
      retryLabel={retryLabel}
      onRetry={() => requireOnline() && onRetry()}
    />
  </Screen>
);

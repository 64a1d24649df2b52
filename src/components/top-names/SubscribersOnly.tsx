import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import { LoadingState } from '@/components/States';
import { useEntitlement } from '@/src/hooks/subscriptions';
import { Paywall } from '../paywall/Paywall';

interface SubscribersOnlyProps {
  /** The whole screen that a subscriber sees. It is not mounted for anyone else. */
  children: ReactElement;
  frame?: 'tab';
  title?: string;
}

export function SubscribersOnly({ children, ...screen }: SubscribersOnlyProps): ReactElement {
  const { unlocked, isLoading } = useEntitlement('topnames');
  if (unlocked) return children;
  return (
    <Screen {...screen}>
      {isLoading ? (
        <LoadingState label="Checking your subscription" />
      ) : (
        <Paywall product="topnames" />
      )}
    </Screen>
  );
}

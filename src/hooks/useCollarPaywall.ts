import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useEntitlement } from './useEntitlement';

/** Gives a function that opens the Paywall. If the user returns subscribed, `carryOn` is called. */
export function useCollarPaywall(carryOn: () => void): () => void {
  const navigation = useNavigation();
  const { unlocked } = useEntitlement('collars');
  const isAtPaywall = useRef(false);

  const onReturn = useEffectEvent(() => {
    if (isAtPaywall.current && unlocked) carryOn();
    isAtPaywall.current = false;
  });
  useEffect(() => navigation.addListener('focus', () => onReturn()), [navigation]);

  return () => {
    isAtPaywall.current = true;
    navigation.navigate('Paywall', { product: 'collars' });
  };
}

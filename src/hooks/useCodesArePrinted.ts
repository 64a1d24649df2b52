import { useEffect, useState } from 'react';
import { healthSchema } from '../../common/api/health';
import { useApi } from '../context/api-context';

/** Whether the server is a demo that prints sign-in codes instead of mailing them. */
export function useCodesArePrinted(): boolean {
  const api = useApi();
  const [arePrinted, setArePrinted] = useState(false);
  useEffect(() => {
    api.request('GET', '/health', { schema: healthSchema }).then(
      (health) => setArePrinted(health.codesInTerminal),
      () => {},
    );
  }, [api]);
  return arePrinted;
}

import { useServerInfo } from './useServerInfo';

/** Whether the server is a demo that prints sign-in codes instead of mailing them. */
export const useCodesArePrinted = (): boolean => useServerInfo()?.codesInTerminal ?? false;

/** Every screen but the first has its address under this, clear of the API's routes. */
export const SCREENS_PATH = '/app';

/** Opens the phone app. `scheme` in app.config.ts registers it. */
export const PHONE_LINK_PREFIX = 'hedgefinder://';

export const positionPath = (positionId: string): string =>
  `${SCREENS_PATH}/positions/${positionId}`;

/** A position's links for an e-mail. `siteUrl` is where the web app is served. */
export const positionLinks = (
  siteUrl: string,
  positionId: string,
): { web: string; phone: string } => ({
  web: new URL(positionPath(positionId), siteUrl).href,
  phone: PHONE_LINK_PREFIX + positionPath(positionId).slice(1),
});

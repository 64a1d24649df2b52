// The screens that the web app keeps out of its first script. A phone has them all at hand.
export { PlanScreen } from '../plan/PlanScreen';

export const prefetchScreens = (): void => {};

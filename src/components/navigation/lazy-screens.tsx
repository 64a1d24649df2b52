// The screens that the web app keeps out of its first script. A phone has them all at hand.
export { ImportScreen } from '../import/ImportScreen';
export { PlanScreen } from '../plan/PlanScreen';
export { HedgeFormScreen } from '../protection/HedgeFormScreen';
export { HeldHedgeScreen } from '../protection/HeldHedgeScreen';
export { TrackRecordScreen } from '../top-names/TrackRecordScreen';

export const prefetchScreens = (): void => {};

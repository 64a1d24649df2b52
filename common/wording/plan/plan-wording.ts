import type { PlanTerms, WayName } from '@/common/api/plans';
import type { PriceStamp } from '@/common/api/quotes';
import type { Fact } from '../scan/scan-wording';

/** One position, as one way treats it. */
export interface PositionWording {
  positionId: string;
  /** "250 MSFT" */
  title: string;
  /** What to buy, or that there is nothing to. It only names a put that is not on offer. */
  instruction: string;
  /** Null where nothing is bought. */
  cost: string | null;
  /** "Can lose $21,000 (21.8%)" */
  worstCase: string;
  /** What stays unprotected and why, and what to watch for. */
  notes: string[];
  /** `open` can be ticked for "I bought these", also once the prices are too old to trade on. */
  order: 'open' | 'recorded' | null;
}

export interface AccountWording {
  /** Null if no position has an account. */
  heading: string | null;
  /** Those with an order come first. */
  positions: PositionWording[];
}

interface WayHeading {
  name: WayName;
  /** "One limit for all" */
  title: string;
  description: string;
}

export interface FoundWayWording extends WayHeading {
  status: 'found';
  /** The two figures that stand side by side with the other way's. */
  cost: Fact;
  worstLoss: Fact;
  /** How the worst loss stands to the plan's limit. */
  verdict: { isWithinLimit: boolean; text: string };
  outcome: string;
  /** What this way does not do. */
  cautions: string[];
  ordersHeading: string;
  accounts: AccountWording[];
  /** The text to give a broker, by account. Null if no order is on offer. */
  brokerOrders: string | null;
}

export interface NoneWayWording extends WayHeading {
  status: 'none';
  /** Stands in place of the figures. */
  summary: string;
  heading: string;
  explanation: string;
  /** A plan that would have a result. */
  followUp: { label: string; terms: PlanTerms } | null;
}

export type WayWording = FoundWayWording | NoneWayWording;

export interface ProblemPosition {
  positionId: string;
  title: string;
  account: string | null;
  value: string | null;
  reason: string;
}

/** Positions that no put in the plan protects. */
export interface ProblemList {
  heading: string;
  explanation: string;
  /** One sentence, for a reader who may not reach the list. */
  summary: string;
  positions: ProblemPosition[];
}

export interface PlanWording {
  /** "$412,300 in shares, for 6 months" */
  subject: string;
  /** "$412,300 in shares" */
  scope: string;
  stamp: PriceStamp;
  /** To be read first: that the prices are old or missing, or that positions have changed. */
  alerts: string[];
  /** The main action is to plan again, and no order is offered. */
  isOutOfDate: boolean;
  /** Some prices were missing, and may be there at another try. */
  mayImprove: boolean;
  /** Says so, once every order of one way has been recorded. */
  completion: string | null;
  rerun: PlanTerms;
  ways: [together: WayWording, each: WayWording];
  /** The way to show until the user picks the other. */
  firstChoice: WayName;
  /** How the two ways differ, if both have a result. */
  comparison: string | null;
  problems: ProblemList[];
  smallPrint: string[];
}

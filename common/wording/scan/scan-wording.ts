import type { PriceStamp } from '@/common/api/quotes';
import type { ScanRequest } from '@/common/api/scans';

/** What a follow-up scan asks of the same position. */
export type ScanChoice = Omit<ScanRequest, 'id' | 'positionId'>;

export interface FollowUp {
  label: string;
  choice: ScanChoice;
}

export interface Fact {
  label: string;
  value: string;
  detail?: string;
}

export interface Order {
  instruction: string;
  explanation: string;
}

/** How the position's shares divide, with a caption for each part that has any. */
export interface Cover {
  protectedFraction: number;
  protectedLabel: string;
  unprotectedLabel: string | null;
}

/** Another hedge worth a look, and the scan that shows it, if there is one. */
export interface Alternative {
  heading: string;
  text: string;
  followUp?: FollowUp;
}

/** Something that the hedge does not do, with the scan that would mend it, if there is one. */
export interface Caution {
  topic: 'unhedged' | 'spare' | 'short' | 'strike' | 'thin' | 'early';
  text: string;
  remedy?: FollowUp;
}

export interface EndDate {
  date: string;
  /** "6 months" */
  term: string;
  /** "$1,250", "$300 credit", or that there is no hedge. */
  cost: string;
  costPerMonth: string | null;
  hasHedge: boolean;
  /** One of the dates nearest to 1, 3, 6 and 12 months. */
  isHighlight: boolean;
  isCurrent: boolean;
  /** False once the date is too near to scan for. */
  isOpen: boolean;
  choice: ScanChoice;
}

export interface EndDates {
  heading: string;
  dates: EndDate[];
}

export interface Answer {
  /** "250 MSFT, 20% threshold" */
  subject: string;
  /** "Scanned Jul 14, 2026, 3:56 PM ET" */
  scannedAt: string;
  /** The same scan on the prices of now. */
  rerun: ScanChoice;
}

export interface FoundWording extends Answer {
  status: 'found';
  stamp: PriceStamp;
  /** To be read before the outcome: that it has expired, or ties the shares up for years. */
  alert: string | null;
  /** "You pay", "$16" */
  headline: Fact;
  /** The outcome's other figures, for reading at a glance. */
  keyFigures: Fact[];
  outcome: string;
  /** Collar: the rise that is sold. It stands at the same size as the outcome. */
  givenUp: string | null;
  ordersHeading: string;
  orders: Order[];
  /** What a broker's order form asks for: a set of fields for each contract, then any for the whole. */
  ticket: Fact[][];
  facts: Fact[];
  cover: Cover;
  cautions: Caution[];
  endDates: EndDates | null;
  /** Two strikes for a put; the put alone for a collar. */
  alternative: Alternative | null;
  /** The text to give a broker; null once the contracts have expired. */
  brokerOrder: string | null;
  smallPrint: string[];
}

export interface NoneWording extends Answer {
  status: 'none';
  stamp: PriceStamp;
  heading: string;
  explanation: string;
  advice: string | null;
  /** Whether the way on is a lower cap, which the user has to choose. */
  needsLowerCap: boolean;
  followUps: FollowUp[];
  endDates: EndDates | null;
}

export interface Failure {
  heading: string;
  explanation: string;
}

interface ErrorWording extends Answer, Failure {
  status: 'error';
}

export type ScanWording = FoundWording | NoneWording | ErrorWording;

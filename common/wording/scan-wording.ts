import type { ScanRequest } from '../api/scans';
import type { PriceLabel } from './price-label';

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
  limitPrice: string;
  optionSymbol: string;
}

/** Something that the hedge does not do, with the scan that would mend it, if there is one. */
export interface Caution {
  text: string;
  remedy?: FollowUp;
}

export interface EndDate {
  date: string;
  /** "6 months" */
  term: string;
  /** "$1,250", "You receive $300", or that there is no hedge. */
  cost: string;
  costPerMonth: string | null;
  /** One of the dates nearest to 1, 3, 6 and 12 months. */
  isHighlight: boolean;
  isCurrent: boolean;
  choice: ScanChoice;
}

export interface EndDates {
  heading: string;
  dates: EndDate[];
}

interface Answer {
  /** "250 MSFT, 20% threshold" */
  subject: string;
  /** "Scanned Jul 14, 2026, 3:56 PM ET" */
  scannedAt: string;
}

export interface FoundWording extends Answer {
  status: 'found';
  prices: PriceLabel;
  /** To be read before the outcome: that it has expired, or ties the shares up for years. */
  alert: string | null;
  /** "You pay", "$16" */
  headline: Fact;
  outcome: string;
  /** Collar: the rise that is sold. It stands at the same size as the outcome. */
  givenUp: string | null;
  orders: Order[];
  facts: Fact[];
  cautions: Caution[];
  /** Collar: what the put alone costs. */
  comparison: string | null;
  endDates: EndDates | null;
  payLess: (FollowUp & { text: string }) | null;
  /** The text to give a broker; null once the contracts have expired. */
  brokerOrder: string | null;
  smallPrint: string[];
}

export interface NoneWording extends Answer {
  status: 'none';
  prices: PriceLabel;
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

export interface ErrorWording extends Answer, Failure {
  status: 'error';
}

export type ScanWording = FoundWording | NoneWording | ErrorWording;

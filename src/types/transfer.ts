/** An amount in the currency in which it was entered, so that new rates never change it. */
export interface Money {
  /** Hundredths of the currency unit, in every currency. */
  cents: number;
  /** ISO 4217 code. */
  currencyCode: string;
}

export const TRANSFER_KINDS = ['permanent', 'loan', 'free'] as const;
export type TransferKind = (typeof TRANSFER_KINDS)[number];
/** The kinds that Sell and Loan out start from. */
export type DepartureKind = Exclude<TransferKind, 'free'>;

export interface TransferTerms {
  kind: TransferKind;
  /** Null is an unknown fee for a permanent transfer, and no fee for the other kinds. */
  fee: Money | null;
  /** The selling club of a signing, or the buying club of a departure. */
  clubName: string | null;
}

export interface Signing extends TransferTerms {
  direction: 'in';
}

/** The details of the outgoing status. */
export interface Departure extends TransferTerms {
  direction: 'out';
  /** The status that cancelling the departure restores. */
  previousStatus: 'none' | 'injured' | 'outOfSquad';
  /** Present when the departing member is also a signing. The plan lists both transfers. */
  signing?: Signing;
}

export type Transfer = Signing | Departure;
export type TransferDirection = Transfer['direction'];

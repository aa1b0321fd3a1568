import type { TransferKind } from '../../types/transfer';

export interface TransferFormValues {
  kind: TransferKind;
  /** As typed. Blank text means no fee. */
  fee: string;
  /** Blank text means an unknown club. */
  clubName: string;
}

import { useRecords } from '@shared/hooks/useRecords';
import { loadLedger, type Ledger } from '@shared/services/payments';

export function useLedger(inspectionId: string): Ledger | undefined {
  return useRecords('ledger', loadLedger, inspectionId);
}

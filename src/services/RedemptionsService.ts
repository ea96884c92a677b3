import type { Redemption } from '../domain/types';

export interface RedemptionsService {
  listToday(): Promise<Redemption[]>;
  /** Returns null if the server has no redemption with `id` for this operator. */
  findById(id: string): Promise<Redemption | null>;
}

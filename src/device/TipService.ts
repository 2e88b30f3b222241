export type TipResult = 'ok' | 'cancelled' | 'failed';

export interface TipService {
  purchase(): Promise<TipResult>;
}

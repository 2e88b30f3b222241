import type { TipResult, TipService } from '../../src/device/TipService';

export class FakeTipService implements TipService {
  result: TipResult = 'ok';

  async purchase(): Promise<TipResult> {
    return this.result;
  }
}

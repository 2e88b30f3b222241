import { requireNativeModule } from 'expo';

import type { SystemPromptTracker } from '../SystemPromptTracker';
import type { TipResult, TipService } from '../TipService';

/** A consumable product with this ID must exist in App Store Connect and in the Play Console. */
const TIP_PRODUCT_ID = 'tip';

/** Implemented in modules/tip. */
interface TipModule {
  purchase(productId: string): Promise<TipResult>;
}

export function createStoreTipService(promptTracker: SystemPromptTracker): TipService {
  return {
    purchase: () =>
      promptTracker.trackPrompt(() => requireNativeModule<TipModule>('Tip').purchase(TIP_PRODUCT_ID)),
  };
}

import type { ScreenPrivacy } from '../../src/device/ScreenPrivacy';

export class FakeScreenPrivacy implements ScreenPrivacy {
  isContentHidden = false;

  async setContentHidden(isHidden: boolean): Promise<void> {
    this.isContentHidden = isHidden;
  }
}

import { SIZES, SPACING } from '../constants/dimensions';
import { useBottomInset } from '../hooks/useBottomInset';
import { useFooterHeight } from './Screen';

/** The space after scrolling content that keeps its end clear of the system bar and a floating button. */
export function useContentPadding(hasFloatingButton: boolean): number {
  const bottomInset = useBottomInset();
  const hasFooter = useFooterHeight() > 0;
  return SPACING.lg + (hasFooter ? 0 : bottomInset) + (hasFloatingButton ? SIZES.button + SPACING.lg : 0);
}

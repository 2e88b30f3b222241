import type { ColorName } from '../../constants/colors';
import type { HighlightColor } from '../../models/Highlight';

export const HIGHLIGHT_STYLES: Record<HighlightColor, { label: string; background: ColorName }> = {
  yellow: { label: 'Yellow', background: 'highlightYellow' },
  green: { label: 'Green', background: 'highlightGreen' },
  blue: { label: 'Blue', background: 'highlightBlue' },
  pink: { label: 'Pink', background: 'highlightPink' },
  purple: { label: 'Purple', background: 'highlightPurple' },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { badge: 8, button: 12, card: 16, sheet: 24, full: 999 } as const;

export const ICON_SIZES = { small: 14, medium: 18, large: 22, hero: 44 } as const;

export const SIZES = {
  border: 1,
  /** The bar beside a quotation or a selected verse. */
  accentBar: 3,
  progressBar: 6,
  chip: 36,
  iconTile: 40,
  touchTarget: 44,
  button: 50,
  header: 56,
  heroTile: 128,
  maxContentWidth: 680,
  /** The window width from which two panes fit side by side. */
  twoPaneWidth: 768,
} as const;

/** The style of a centered column that fills a phone and stops at `maxContentWidth` on a tablet. */
export const CONTENT_COLUMN = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: SIZES.maxContentWidth,
} as const;

export const OPACITY = { pressed: 0.6, disabled: 0.45, scrim: 0.5 } as const;

export const DURATIONS_MS = { fast: 150, regular: 250 } as const;

export const FLOATING_SHADOW = '0 4px 14px rgba(0, 0, 0, 0.22)';

/** Android selects a weight or style by family name only, so each has its own family. */
export const FONT_FAMILIES = {
  sans: 'Poppins_400Regular',
  sansMedium: 'Poppins_500Medium',
  sansSemiBold: 'Poppins_600SemiBold',
  serif: 'Literata_400Regular',
  serifItalic: 'Literata_400Regular_Italic',
  serifSemiBold: 'Literata_600SemiBold',
  hebrew: 'NotoSerifHebrew_400Regular',
} as const;

export const TEXT_VARIANTS = {
  title: { fontFamily: FONT_FAMILIES.sansSemiBold, fontSize: 24, lineHeight: 32 },
  header: { fontFamily: FONT_FAMILIES.sansSemiBold, fontSize: 19, lineHeight: 27 },
  heading: { fontFamily: FONT_FAMILIES.sansSemiBold, fontSize: 16, lineHeight: 23 },
  button: { fontFamily: FONT_FAMILIES.sansSemiBold, fontSize: 15, lineHeight: 22 },
  input: { fontFamily: FONT_FAMILIES.sans, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.sans, fontSize: 14, lineHeight: 21 },
  bodyMedium: { fontFamily: FONT_FAMILIES.sansMedium, fontSize: 14, lineHeight: 21 },
  bodyStrong: { fontFamily: FONT_FAMILIES.sansSemiBold, fontSize: 14, lineHeight: 21 },
  caption: { fontFamily: FONT_FAMILIES.sans, fontSize: 13, lineHeight: 19 },
  captionMedium: { fontFamily: FONT_FAMILIES.sansMedium, fontSize: 13, lineHeight: 19 },
  captionStrong: { fontFamily: FONT_FAMILIES.sansSemiBold, fontSize: 13, lineHeight: 19 },
  tag: { fontFamily: FONT_FAMILIES.sansMedium, fontSize: 12, lineHeight: 18 },
  tagStrong: { fontFamily: FONT_FAMILIES.sansSemiBold, fontSize: 12, lineHeight: 18 },
  tab: { fontFamily: FONT_FAMILIES.sansMedium, fontSize: 11, lineHeight: 16 },
  label: {
    fontFamily: FONT_FAMILIES.sansSemiBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  /** A timer or a large count. */
  numeral: { fontFamily: FONT_FAMILIES.sansMedium, fontSize: 48, lineHeight: 64 },
  /** The app's name, or a Greek word. */
  display: { fontFamily: FONT_FAMILIES.serifSemiBold, fontSize: 38, lineHeight: 52 },
  serifTitle: { fontFamily: FONT_FAMILIES.serifSemiBold, fontSize: 28, lineHeight: 38 },
  serifHeading: { fontFamily: FONT_FAMILIES.serifSemiBold, fontSize: 22, lineHeight: 30 },
  hebrew: { fontFamily: FONT_FAMILIES.hebrew, fontSize: 38, lineHeight: 60, writingDirection: 'rtl' },
  promise: { fontFamily: FONT_FAMILIES.serif, fontSize: 22, lineHeight: 33 },
  scripture: { fontFamily: FONT_FAMILIES.serif, fontSize: 19, lineHeight: 30 },
  note: { fontFamily: FONT_FAMILIES.serif, fontSize: 17, lineHeight: 28 },
  lesson: { fontFamily: FONT_FAMILIES.serifItalic, fontSize: 16, lineHeight: 25 },
  excerpt: { fontFamily: FONT_FAMILIES.serif, fontSize: 15, lineHeight: 23 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** The largest system text scale in the header and the tab bar, whose space is fixed. */
export const BAR_MAX_FONT_SCALE = 1.3;

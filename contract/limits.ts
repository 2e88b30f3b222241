/** Uppercase letters and digits without 0, O, 1 and I. */
export const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const CODE_LENGTH = 6;

// Text lengths count code points after trimming.
export const MAX_TITLE_LENGTH = 80;
export const MAX_DISPLAY_NAME_LENGTH = 30;
export const MAX_POST_LENGTH = 1000;

export const MAX_DAY_COUNT = 400;
export const MAX_REFS_PER_DAY = 30;
export const MAX_MEMBER_COUNT = 500;
export const MAX_BODY_BYTES = 512 * 1024;

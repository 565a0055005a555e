/** The lowest percentage in the green band. */
export const TARGET_PERCENT = 75;

/** The lowest percentage in the amber band. */
export const WARNING_PERCENT = 50;

export const BELOW_TARGET_LABEL = `Below ${TARGET_PERCENT}%`;

/** Joins the parts that are there into one line. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

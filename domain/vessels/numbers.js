/** An IMO number's digits, however it was spaced or prefixed. */
export const bareImo = (typed) => typed.replace(/\s/g, '').replace(/^IMO[:#-]?/i, '');

export const isImo = (digits) => /^\d{7}$/.test(digits) && digits !== '0000000';

export function hasValidCheckDigit(imo) {
  const weighted = [...imo.slice(0, 6)].reduce((total, digit, index) => total + digit * (7 - index), 0);
  return weighted % 10 === Number(imo[6]);
}

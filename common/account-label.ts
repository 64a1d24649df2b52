const DIGITS_KEPT = 4;
/** Digits, with the letters, spaces and dashes that brokers put among them. */
const ACCOUNT_NUMBER = /(?:\b[A-Z]{1,2})?\d(?:[A-Z]?[ -]?\d)+/g;

/** A label for a brokerage account that keeps at most the last four digits of a number. */
export const accountLabel = (written: string): string =>
  written
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(ACCOUNT_NUMBER, (number) => {
      const digits = number.replace(/\D/g, '');
      return digits.length > DIGITS_KEPT ? `...${digits.slice(-DIGITS_KEPT)}` : number;
    });

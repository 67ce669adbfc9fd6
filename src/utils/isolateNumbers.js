import { isolateLeftToRight } from '../i18n/bidi';

const NUMBER = /\+?\d+(?:[ -]\d+)*/g;
const NON_DIGIT = /\D/;

/**
 * Keeps the groups of "+92 300 5550142" in order when `text` is part of a
 * paragraph whose `direction` is right to left.
 */
export function isolateNumbers(text, direction) {
  if (direction === 'ltr') {
    return text;
  }
  return text.replace(NUMBER, number =>
    NON_DIGIT.test(number) ? isolateLeftToRight(number) : number,
  );
}

import { listCandidates } from './codeDetection/candidates';
import { EXCLUSION_RULES } from './codeDetection/exclusionRules';
import { normalizeBody } from './codeDetection/normalizeBody';
import { SELECTION_RULES } from './codeDetection/selectionRules';
import { tokenizeText } from './codeDetection/tokens';

/** "@example.com #123456": the sender states the code for browsers to read. */
const WEB_OTP_LINE = /(?:^|\s)@[a-z\d-]{1,63}\.[a-z\d.-]{1,190} #(\d{4,8})\b/;

/** Every code in a normalised body matches this, and most chat does not. */
const FOUR_DIGITS = /\d(?:-?\d){3}/;

/** Returns the verification code in `body` as 4 to 8 ASCII digits, or null. */
export function detectVerificationCode(body) {
  const text = normalizeBody(body);
  if (!FOUR_DIGITS.test(text)) {
    return null;
  }
  return WEB_OTP_LINE.exec(text)?.[1] ?? selectCode(text);
}

function selectCode(text) {
  const candidates = listCandidates(tokenizeText(text)).filter(
    candidate => !EXCLUSION_RULES.some(rule => rule(candidate)),
  );
  for (const rule of SELECTION_RULES) {
    const match = candidates.find(rule);
    if (match) {
      return match.digits;
    }
  }
  return null;
}

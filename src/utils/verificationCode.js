import { foldSearchText } from './searchText';

const KEYWORD = /code|otp|pin|codigo|clave|رمز|كود|كوڈ|कोड|ओटीपी|码|碼/;
const DIGIT_RUN = /\b\d{4,8}\b/;

/** Returns the verification code in `body` as 4 to 8 ASCII digits, or null. */
export function detectVerificationCode(body) {
  const text = foldSearchText(body);
  return KEYWORD.test(text) ? (DIGIT_RUN.exec(text)?.[0] ?? null) : null;
}

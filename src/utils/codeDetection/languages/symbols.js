/**
 * Punctuation and abbreviations that all languages use.
 *
 * @type {import('../lexicon').WordLists}
 */
export default {
  verificationCode: `otp, o.t.p, o.t.p., totp, tac, mtan`,
  verification: `2fa, mfa, 3ds, 3d secure`,
  copula: `:, =, ->, =>, →, 👉`,
  filler: `-, _, ", ', \`, «, », (, ), [, ], {, }, <, >, 【, 】, 「, 」, 『, 』,
    《, 》, 〈, 〉, 〔, 〕`,
  contactLabel: `📞, ☎`,
  numberWord: `#`,
  promotion: `%, ٪`,
  unit: `%, ٪, kb, mb, gb, km, kg, kwh, mah, ml, mg, mbps, sms`,
  currency: `$, €, £, ¥, ₹, ₦, ₱, aed, ars, aud, bdt, bhd, bs, bs., cad, chf,
    clp, cny, cop, dhs, dzd, egp, eur, gbp, hkd, inr, inr., iqd, jod, jpy, kes,
    kwd, lkr, mxn, myr, ngn, npr, omr, pkr, pkr., qar, rmb, rs, rs., s/, s/.,
    sar, sgd, sr, twd, usd, zar`,
};

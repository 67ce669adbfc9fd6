/**
 * Urdu and Hindi in Latin letters. Their English loanwords are in english.js.
 *
 * @type {import('../lexicon').WordLists}
 */
export default {
  verificationCode: `tasdeeqi number, tasdiqi number, khufia number,
    satyapan sankhya`,
  code: `kod, koad`,
  verification: `tasdeeq, tasdeeqi, tasdiq, tasdiqi, tasdeek, tauseeq, tauseeqi,
    satyapan, satyapit, pramanikaran`,
  purpose: `khufia, khufiya, gupt, aarzi, arzi, asthayi, hifazati, suraksha,
    pushti, mukammal, aage badhne, jari rakhne`,
  secrecy: `kisi ko, kisi se, kisi ke, kisi k, share na, share mat`,
  entry: `darj, daalein, dalein, daalen, dalen, daale, dale, daalo, dalo, daal,
    daliye, daaliye, dalain, likhein, likhen, likhain, likho, istemal, istemaal,
    istamal, upyog, prayog, bharein, batayein, bataye, bataen, batao`,
  otherCodeKind: `dak, daak, kharabi, ghalti, galti, truti, riayati, shakha`,
  promotion: `bachat, bachao, chhoot, chhut, choot, riayat, muft, inaam`,
  failure: `nakaam, nakam, kharabi, vifal, asafal, fail`,
  postalAddress: `ilaqa, ilaqe, ilaka, ilake, ilaake, shehar, gali, mohalla,
    uplabdh`,
  accountLabel: `khata, khate, khaata, khaate, aadhaar, cnic`,
  numberLabel: `aakhri hindsay, aakhri hindse, aakhri ank, raqam, rakam, rashi,
    baqaya, bakaya, qeemat, keemat, kiraya, saal, gaadi, gari, kamra, challan`,
  contactLabel: `rabta, raabta, sampark, shikayat, shikayaat, madad, sahayata,
    ittila, maloomat, jankari`,
  currency: `rupay, rupaye, rupaiye, rupye, rupey, rupya, rupiya`,
  unit: `milayein, milayen, dial, bhej, bheje, bhejne, bhejo, jama`,
  copula: `hai, hain, hy, hay, he, h`,
  filler: `yeh, ye, ke liye, k liye, karein, karen`,
  numberWord: `sankhya, nambar`,
  possessive: `aap, ap, aapka, apka, aapke, apke, aapki, apki, apna, tumhara`,
  genitive: `ka`,
  conjunction: `aur, lekin, agar, toh`,
  postposition: `par, pe, per, pr, wala, wale, wali, walay, tak, se rabta`,
};

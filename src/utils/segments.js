import { collectGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_SEGMENT_COUNT = 10;

/** Capacities in septets (GSM-7) or UTF-16 code units (UCS-2). */
const GSM_7 = { name: 'GSM-7', singleCapacity: 160, multipartCapacity: 153 };
const UCS_2 = { name: 'UCS-2', singleCapacity: 70, multipartCapacity: 67 };

/** Outside both the default alphabet and the extension table of 3GPP TS 23.038. */
const NON_GSM_CHARACTER =
  /[^\n\f\r -_a-~£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà€]/;
/** Each takes two septets: an escape and the character. */
const GSM_EXTENSION_CHARACTERS = new Set('\f^{}\\[~]|€');
/** As many code units as fit in a part without dividing a surrogate pair. */
const UCS_2_PART = /[\s\S]{1,67}(?![\udc00-\udfff])/g;

/**
 * Counts the SMS parts of `body`. `remainingCount` is the number of septets or
 * code units left in the last part.
 *
 * @returns {{ encoding: 'GSM-7' | 'UCS-2', segmentCount: number, remainingCount: number }}
 */
export function countSegments(body) {
  return NON_GSM_CHARACTER.test(body)
    ? packSegments(getCodeUnitCounts(body), UCS_2)
    : packSegments(getSeptetCounts(body), GSM_7);
}

export function exceedsSegmentLimit(body) {
  if (body.length <= UCS_2.singleCapacity) {
    return false;
  }
  return (
    body.length > MAX_SEGMENT_COUNT * GSM_7.multipartCapacity ||
    countSegments(body).segmentCount > MAX_SEGMENT_COUNT
  );
}

function getSeptetCounts(body) {
  return body
    .split('')
    .map(character => (GSM_EXTENSION_CHARACTERS.has(character) ? 2 : 1));
}

/** Android keeps a grapheme in one part unless it is longer than a part. */
function getCodeUnitCounts(body) {
  return collectGraphemes(body).flatMap(grapheme =>
    grapheme.length > UCS_2.multipartCapacity
      ? grapheme.match(UCS_2_PART).map(part => part.length)
      : grapheme.length,
  );
}

/** Fills parts in order, without dividing an entry of `unitCounts`. */
function packSegments(unitCounts, { name, singleCapacity, multipartCapacity }) {
  const totalCount = unitCounts.reduce((sum, count) => sum + count, 0);
  const capacity =
    totalCount <= singleCapacity ? singleCapacity : multipartCapacity;
  let segmentCount = 1;
  let remainingCount = capacity;
  for (const unitCount of unitCounts) {
    if (unitCount > remainingCount) {
      segmentCount += 1;
      remainingCount = capacity;
    }
    remainingCount -= unitCount;
  }
  return { encoding: name, segmentCount, remainingCount };
}

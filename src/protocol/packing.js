import { splitIntoChunks } from '../utils/chunks';

/** The limit on `ciphertext` in firestore.rules. */
export const MAX_CIPHERTEXT_LENGTH = 131_072;

/** Not a base64 character. */
const SEPARATOR = '.';

function canAppend(document, previous, envelope) {
  const addedLength =
    2 * SEPARATOR.length + envelope.nonce.length + envelope.ciphertext.length;
  return (
    envelope.type === previous.type &&
    envelope.seq === previous.seq + 1 &&
    document.ciphertext.length + addedLength <= MAX_CIPHERTEXT_LENGTH
  );
}

/**
 * Returns one document for each run of `envelopes` with the same `type` and
 * consecutive `seq`. It is the run's first envelope, with the `nonce` and
 * `ciphertext` of each further one appended to its `ciphertext`.
 *
 * @param {import('./envelope').Envelope[]} envelopes
 */
export function packEnvelopes(envelopes) {
  const documents = [];
  envelopes.forEach((envelope, index) => {
    const document = documents.at(-1);
    if (document && canAppend(document, envelopes[index - 1], envelope)) {
      document.ciphertext +=
        SEPARATOR + envelope.nonce + SEPARATOR + envelope.ciphertext;
    } else {
      documents.push({ ...envelope });
    }
  });
  return documents;
}

/**
 * Returns the envelopes in an untrusted `document`, each with the document's
 * other fields. `openEnvelope` authenticates them one by one.
 */
export function unpackEnvelopes(document) {
  const sealedParts = [
    document.nonce,
    ...String(document.ciphertext).split(SEPARATOR),
  ];
  return splitIntoChunks(sealedParts, 2).map(([nonce, ciphertext], index) => ({
    ...document,
    seq: document.seq + index,
    nonce,
    ciphertext,
  }));
}

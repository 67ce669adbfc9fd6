import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import { createLinkCode } from '../../functions/src/createLinkCode';
import { handleEnvelope } from '../../functions/src/handleEnvelope';
import { purgeRelay } from '../../functions/src/purgeRelay';
import { redeemCode } from '../../functions/src/redeemCode';
import { buildLinkCode, createPublicKey, openProject } from './support/project';
import { recordQueries } from './support/recordQueries';

// The emulator answers any query, so these tests compare the queries that the
// functions run with the declared indexes.
const project = openProject();
const { firestore } = project;
const services = { firestore, pushService: { send: async () => 'sent' } };

const OPERATIONS = {
  createLinkCode: () =>
    createLinkCode(firestore, { uid: 'sharer', ...buildLinkCode() }),
  redeemCode: async () =>
    redeemCode(firestore, {
      ...(await project.seedChannel('unused')),
      uid: 'receiver',
      receiverPublicKey: createPublicKey(),
    }),
  handleEnvelope: async () =>
    handleEnvelope(
      services,
      await project.seedEnvelope(buildLinkCode(), 'sms_in'),
    ),
  purgeRelay: () => purgeRelay(services, Date.now()),
};

const findOverride = (collectionGroup, fieldPath) =>
  fieldOverrides.find(
    override =>
      override.collectionGroup === collectionGroup &&
      override.fieldPath === fieldPath,
  );

/** Without an override, a field is indexed in collection scope only. */
function hasSingleFieldIndex({
  collectionGroup,
  queryScope,
  fieldPath,
  order,
}) {
  const override = findOverride(collectionGroup, fieldPath);
  return override
    ? override.indexes.some(
        index => index.queryScope === queryScope && index.order === order,
      )
    : queryScope === 'COLLECTION';
}

function hasCompositeIndex({ collectionGroup, queryScope, fields }) {
  const formatFields = list =>
    list.map(({ fieldPath, order }) => `${fieldPath} ${order}`).join();
  return indexes.some(
    index =>
      index.collectionGroup === collectionGroup &&
      index.queryScope === queryScope &&
      formatFields(index.fields) === formatFields(fields),
  );
}

/** Equality filters merge single-field indexes; with a sort they need a composite one. */
function isQueryIndexed({ equalityFields, sortField, ...source }) {
  const fields = equalityFields
    .map(fieldPath => ({ fieldPath, order: 'ASCENDING' }))
    .concat(sortField ?? []);
  return sortField && fields.length > 1
    ? hasCompositeIndex({ ...source, fields })
    : fields.every(field => hasSingleFieldIndex({ ...source, ...field }));
}

test.each(Object.keys(OPERATIONS))(
  'declares an index for every query of %s',
  async functionName => {
    const queries = await recordQueries(OPERATIONS[functionName]);

    expect(queries).not.toEqual([]);
    expect(queries.filter(query => !isQueryIndexed(query))).toEqual([]);
  },
);

test("keeps the index for the app's query of envelopes by type", () => {
  const query = {
    collectionGroup: 'envelopes',
    queryScope: 'COLLECTION',
    equalityFields: ['type'],
  };

  expect(isQueryIndexed(query)).toBe(true);
});

test.each([
  ['envelopes', 'ciphertext'],
  ['presence', 'ciphertext'],
  ['pushTokens', 'token'],
])('exempts %s.%s from indexing', (collectionGroup, fieldPath) => {
  expect(findOverride(collectionGroup, fieldPath).indexes).toEqual([]);
});

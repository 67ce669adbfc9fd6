import { Firestore, Query } from 'firebase-admin/firestore';

/**
 * @typedef {object} QueryShape
 * @property {string} collectionGroup
 * @property {'COLLECTION' | 'COLLECTION_GROUP'} queryScope
 * @property {string[]} equalityFields
 * @property {{ fieldPath: string, order: string }} [sortField] From a range filter or `orderBy`.
 */

const setSortField = (shape, fieldPath, direction) => ({
  ...shape,
  sortField: {
    fieldPath,
    order: direction === 'desc' ? 'DESCENDING' : 'ASCENDING',
  },
});

const SHAPE_REDUCERS = {
  where: (shape, fieldPath, operator) =>
    ['==', 'in'].includes(operator)
      ? { ...shape, equalityFields: [...shape.equalityFields, fieldPath] }
      : setSortField(shape, fieldPath),
  orderBy: setSortField,
  limit: shape => shape,
  select: shape => shape,
  startAfter: shape => shape,
};

/** Calls `listener` after each call of the method, which still runs. */
function observeMethod(prototype, methodName, listener) {
  const method = prototype[methodName];
  jest.spyOn(prototype, methodName).mockImplementation(function (...args) {
    const result = method.apply(this, args);
    listener({ target: this, args, result });
    return result;
  });
}

/** @returns {Promise<QueryShape[]>} The Admin SDK queries that `callback` ran. */
export async function recordQueries(callback) {
  const shapes = new WeakMap();
  const executedShapes = [];
  const getShape = query =>
    shapes.get(query) ?? {
      collectionGroup: query.id,
      queryScope: 'COLLECTION',
      equalityFields: [],
    };

  observeMethod(Firestore.prototype, 'collectionGroup', ({ args, result }) =>
    shapes.set(result, {
      collectionGroup: args[0],
      queryScope: 'COLLECTION_GROUP',
      equalityFields: [],
    }),
  );
  for (const [methodName, reduceShape] of Object.entries(SHAPE_REDUCERS)) {
    observeMethod(Query.prototype, methodName, ({ target, args, result }) =>
      shapes.set(result, reduceShape(getShape(target), ...args)),
    );
  }
  observeMethod(Query.prototype, 'get', ({ target }) =>
    executedShapes.push(getShape(target)),
  );

  await callback().finally(() => jest.restoreAllMocks());
  return executedShapes;
}

import { setImmediate as flushEffects } from "node:timers/promises";

import { memoize } from "es-toolkit";

import { waitUntil } from "../common/waitUntil.js";

const QUERY_TYPES = ["DisplayValue", "LabelText", "Role", "TestId", "Text"];

function selectOne(matches) {
  if (matches.length !== 1) {
    throw new Error(`Expected 1 match, found ${matches.length}`);
  }
  return matches[0];
}

function selectAll(matches) {
  if (matches.length === 0) {
    throw new Error("Expected at least 1 match, found 0");
  }
  return matches;
}

/**
 * Returns `findBy…` and `findAllBy…` queries that poll with `waitUntil`. Testing
 * Library's own have a wall-clock timeout, which is safe only if it is long.
 * A query searches the tree once for each value of `getCommitCount()`.
 */
export function createFindQueries(queries, getCommitCount) {
  function createFindQuery(type, selectMatches, getQuery) {
    const queryAll = queries[`queryAllBy${type}`];
    return async (...parameters) => {
      const getMatches = memoize(() => queryAll(...parameters));
      await flushEffects();
      try {
        return await waitUntil(() =>
          selectMatches(getMatches(getCommitCount())),
        );
      } catch {
        // Its error prints the element tree, which is too slow for each poll.
        return getQuery(...parameters);
      }
    };
  }

  return Object.fromEntries(
    QUERY_TYPES.flatMap((type) => [
      [
        `findBy${type}`,
        createFindQuery(type, selectOne, queries[`getBy${type}`]),
      ],
      [
        `findAllBy${type}`,
        createFindQuery(type, selectAll, queries[`getAllBy${type}`]),
      ],
    ]),
  );
}

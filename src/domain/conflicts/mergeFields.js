// `versions` is `{ base, local, remote }`: what the editor opened, what it
// saved, and what another writer stored meanwhile.
import {
  intersection,
  isEqual,
  isPlainObject,
  isUndefined,
  mapValues,
  omitBy,
  pick,
  union,
} from "es-toolkit";

const getItemKey = (item) => (typeof item === "string" ? item : item?.id);

function isKeyedList(value) {
  return (
    Array.isArray(value) &&
    value.every((item) => getItemKey(item) !== undefined)
  );
}

function isReordered(baseKeys, keys) {
  return !isEqual(intersection(baseKeys, keys), intersection(keys, baseKeys));
}

function mergeKeyOrder(lists) {
  const { base, local, remote } = mapValues(lists, (list) =>
    (list ?? []).map(getItemKey),
  );
  return isReordered(base, remote) && !isReordered(base, local)
    ? union(remote, local)
    : union(local, remote);
}

function mergeFieldGroup(versions, names) {
  const { base, local, remote } = mapValues(
    versions,
    (version) => version && pick(version, names),
  );
  return isEqual(base, local) ? remote : local;
}

/**
 * Merges by field, and lists of strings or of objects with an `id` by item.
 * Where both sides changed a value, `local` wins; `hasDisplacedText` is true if
 * `remote` loses one of `textFields` that way. An undefined `base` counts as
 * changed in every field. The options are those of MergeRules.
 */
export function mergeFields(
  { base, local, remote },
  { textFields = [], fieldGroups = [], emptyValues = {} } = {},
) {
  let hasDisplacedText = false;

  function mergeObjects(objects, path) {
    const names = Object.keys({ ...objects.local, ...objects.remote });
    const entries = names.map((name) => {
      const values = mapValues(objects, (object) => object?.[name]);
      return [name, mergeValues(values, path ? `${path}.${name}` : name)];
    });
    return omitBy(Object.fromEntries(entries), isUndefined);
  }

  function mergeLists(lists, path) {
    return mergeKeyOrder(lists).flatMap((key) => {
      const items = mapValues(lists, (list) =>
        list?.find((item) => getItemKey(item) === key),
      );
      if (items.local !== undefined && items.remote !== undefined) {
        return mergeValues(items, path);
      }
      // An edit of an item takes precedence over its removal.
      const item = items.local ?? items.remote;
      return isEqual(item, items.base) ? [] : item;
    });
  }

  function mergeValues(values, path) {
    if (isEqual(values.local, values.base)) {
      return values.remote;
    }
    if (
      isEqual(values.remote, values.base) ||
      isEqual(values.remote, values.local)
    ) {
      return values.local;
    }
    if (isKeyedList(values.local) && isKeyedList(values.remote)) {
      return mergeLists(values, path);
    }
    const objects = mapValues(values, (value) =>
      value === null ? emptyValues[path] : value,
    );
    if (isPlainObject(objects.local) && isPlainObject(objects.remote)) {
      return mergeObjects(objects, path);
    }
    hasDisplacedText ||= Boolean(values.remote) && containsText(path);
    return values.local;
  }

  function containsText(path) {
    return textFields.some((field) => `${field}.`.startsWith(`${path}.`));
  }

  const versions = { base, local, remote };
  const merged = Object.assign(
    mergeObjects(versions, ""),
    ...fieldGroups.map((names) => mergeFieldGroup(versions, names)),
  );
  return { merged, hasDisplacedText };
}

import { sortBy } from "es-toolkit";
import { z } from "zod";

import { createPhoneNumberSchema } from "#domain/crisis/phoneNumber";
import { createTextSchema } from "#domain/common/text";

export const CONTACTS_SECTION = "contacts";
export const MAX_ITEM_LENGTH = 500;

export const SECTIONS = [
  "warningSigns",
  "copingStrategies",
  CONTACTS_SECTION,
  "safeSurroundings",
  "reasonsToLive",
];

export function createItemFormSchema(countryCode) {
  return z.object({
    text: createTextSchema(MAX_ITEM_LENGTH, "safetyPlan:errors.tooLong").refine(
      (text) => text !== "",
      "safetyPlan:errors.empty",
    ),
    phone: createPhoneNumberSchema(countryCode),
  });
}

/** Returns `{ section, items }` for every section, each oldest item first. */
export function groupItemsBySection(items) {
  const sortedItems = sortBy(items, ["createdAt", "id"]);
  return SECTIONS.map((section) => ({
    section,
    items: sortedItems.filter((item) => item.section === section),
  }));
}

/**
 * A plan counts as shared while `therapistId` can read any item. A conflict or
 * another device can leave `unsharedCount` items out.
 */
export function getSharingState(items, therapistId) {
  const sharedCount = items.filter(
    (item) => item.sharedWithTherapistId === therapistId,
  ).length;
  return {
    isShared: sharedCount > 0,
    unsharedCount: items.length - sharedCount,
  };
}

/** Returns `therapistId` if all of `items` are shared with them, else null. */
export function getNewItemTherapistId(items, therapistId) {
  const { isShared, unsharedCount } = getSharingState(items, therapistId);
  return isShared && unsharedCount === 0 ? therapistId : null;
}

const FORMAT_1_KEY = "drafts";

/** Returns a format 1 draft in the shape of useDraftForm or useTextDraft. */
function upgradeDraft(key, draft) {
  if (key.startsWith("task/") || key.startsWith("assignedTask/")) {
    const { base, edited } = draft.edits;
    return { id: draft.newTaskId, values: edited, baseValues: base };
  }
  if (key.startsWith("session/topic/")) {
    const { topicId, ...fields } = draft;
    return { id: topicId, ...fields };
  }
  if (key.startsWith("chat/")) {
    return { text: draft };
  }
  if (key === "availabilityNote") {
    return { values: { availabilityNote: draft } };
  }
  return draft;
}

/**
 * Migrates format 1's single `drafts` value to one value a draft. Idempotent:
 * that value is removed last, so an interrupted run can be retried.
 */
export async function splitDrafts(storage) {
  const entries = Object.entries((await storage.getItem(FORMAT_1_KEY)) ?? {});
  for (const [sequence, [key, draft]] of entries.entries()) {
    await storage.setItem(`drafts/${key}`, {
      key,
      sequence,
      draft: upgradeDraft(key, draft),
    });
  }
  await storage.removeItems([FORMAT_1_KEY]);
}

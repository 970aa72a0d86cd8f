import { resolveBookmarkConflict } from "#domain/conflicts/bookmarks";
import { resolveRegistrationConflict } from "#domain/conflicts/registrations";
import { resolveSafetyPlanItemConflict } from "#domain/conflicts/safetyPlanItems";
import { resolveTaskConflict } from "#domain/conflicts/tasks";

// shardCount is part of the stored format: a change needs a migration.
export const COLLECTION_DEFINITIONS = {
  registrations: {
    shardCount: 256,
    resolveConflict: resolveRegistrationConflict,
  },
  tasks: {
    shardCount: 64,
    resolveConflict: resolveTaskConflict,
    // The rules check a series' later instances against these fields.
    tombstoneFields: ["assignedBy", "seriesId"],
  },
  bookmarks: { shardCount: 4, resolveConflict: resolveBookmarkConflict },
  // One shard, so that sharing or unsharing the whole plan is one atomic write.
  safetyPlanItems: {
    shardCount: 1,
    resolveConflict: resolveSafetyPlanItemConflict,
  },
  articles: { shardCount: 64, isTopLevel: true },
};

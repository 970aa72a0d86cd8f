import { QueryObserver, skipToken } from "@tanstack/react-query";
import { noop, union } from "es-toolkit";

import {
  createNoticesQuery,
  deleteNotice,
  markNoticeAsSeen,
} from "#services/notices/notices";
import { createPersistedValues } from "#services/storage/createPersistedValues";
import { createScheduler } from "#services/sync/createScheduler";

const MAX_DISMISSAL_COUNT = 200;

/**
 * Tells the server which notices were seen or dismissed. A dismissal is stored
 * first, as a `versionId`, which identifies no person or connection.
 */
export function createNoticeSync({ queryClient, storage, ...services }) {
  const { queryKey } = createNoticesQuery(services);
  const scheduler = createScheduler({
    ...services,
    runTask: pushChanges,
    name: "notices",
  });
  const dismissals = createPersistedValues({
    storage,
    key: "noticeDismissals",
    defaultValues: { dismissedVersionIds: [] },
  });
  const seenVersionIds = new Set();
  let unsubscribe = noop;

  const getDismissedIds = () => dismissals.getValues().dismissedVersionIds;

  async function pushChanges(signal) {
    for (const notice of queryClient.getQueryData(queryKey)?.value ?? []) {
      if (getDismissedIds().includes(notice.versionId)) {
        await deleteNotice(services, notice, { signal });
      } else if (!notice.isSeen && seenVersionIds.has(notice.versionId)) {
        await markNoticeAsSeen(services, notice, { signal });
      }
    }
  }

  function markAsSeen(notices) {
    const newNotices = notices.filter(
      ({ isSeen, versionId }) => !isSeen && !seenVersionIds.has(versionId),
    );
    if (newNotices.length > 0) {
      newNotices.forEach(({ versionId }) => seenVersionIds.add(versionId));
      scheduler.requestRun();
    }
  }

  function dismiss(notices) {
    const versionIds = union(
      getDismissedIds(),
      notices.map(({ versionId }) => versionId),
    );
    dismissals
      .update({ dismissedVersionIds: versionIds.slice(-MAX_DISMISSAL_COUNT) })
      .catch((error) => services.reportError("notices.dismiss", error));
    scheduler.requestRun();
  }

  function start() {
    const observer = new QueryObserver(queryClient, {
      queryKey,
      queryFn: skipToken,
      notifyOnChangeProps: ["data"],
    });
    unsubscribe = observer.subscribe(scheduler.requestRun);
    scheduler.start();
  }

  async function stop() {
    unsubscribe();
    await scheduler.stop();
    await dismissals.waitForWrites();
  }

  return {
    services: { noticeSync: { store: dismissals.store, markAsSeen, dismiss } },
    load: dismissals.load,
    start,
    stop,
  };
}

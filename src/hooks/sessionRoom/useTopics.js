import { useMutation } from "@tanstack/react-query";

import { useTextDraft } from "#hooks/drafts/useTextDraft";
import { useUserServices } from "#hooks/app/useUserServices";
import { useLiveQuery } from "#hooks/query/useLiveQuery";
import { getTopicDraftKey } from "#services/sessions/sessionDrafts";
import { createTopicsQuery } from "#services/sessions/sessionQueries";
import {
  addEntryTopic,
  addTopic,
  removeTopic,
} from "#services/sessions/sessionWrites";

export function useTopics(sessionId) {
  const {
    data = [],
    status,
    retry,
  } = useLiveQuery(createTopicsQuery(useUserServices(), sessionId));
  return { data, status, retry };
}

/**
 * Returns the `text` of a new topic, which is kept on the device, and the
 * `mutation` that adds it.
 */
export function useTopicDraft(sessionId) {
  const services = useUserServices();
  const { text, draftId, setText, removeUnchangedDraft } = useTextDraft(
    getTopicDraftKey(sessionId),
    { sessionId },
  );

  async function submitTopic() {
    await addTopic(services, {
      sessionId,
      topicId: draftId,
      text: text.trim(),
    });
    removeUnchangedDraft(draftId);
  }

  return {
    text,
    setText: (nextText) => setText(nextText.trim() ? nextText : ""),
    mutation: useMutation({ mutationFn: submitTopic }),
  };
}

/** Returns whether a registration is on the agenda, and the `mutation` that toggles it. */
export function useEntryTopic({ sessionId, registrationId }) {
  const services = useUserServices();
  const topic = useTopics(sessionId).data.find(
    (candidate) => candidate.registrationId === registrationId,
  );
  const mutation = useMutation({
    mutationFn: () =>
      topic
        ? removeTopic(services, { sessionId, topicId: topic.id })
        : addEntryTopic(services, { sessionId, registrationId }),
  });
  return { isOnAgenda: Boolean(topic), mutation };
}

export function useRemoveTopic({ sessionId, topicId }) {
  const services = useUserServices();
  return useMutation({
    mutationFn: () => removeTopic(services, { sessionId, topicId }),
  });
}

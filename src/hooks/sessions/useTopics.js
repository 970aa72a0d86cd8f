import { useMutation } from "@tanstack/react-query";

import { createId } from "#domain/ids";
import { useDraft } from "#hooks/app/useDraft";
import { useUserServices } from "#hooks/app/useUserServices";
import { useLiveQuery } from "#hooks/query/useLiveQuery";
import { getTopicDraftKey } from "#services/sessions/sessionDrafts";
import { createTopicsQuery } from "#services/sessions/sessionQueries";
import { addTopic, removeTopic } from "#services/sessions/sessionWrites";

export function useTopics(sessionId) {
  const {
    data = [],
    status,
    retry,
  } = useLiveQuery(createTopicsQuery(useUserServices(), sessionId));
  return { topics: data, status, retry };
}

/**
 * Returns the `text` of a new topic, which is kept on the device, and the
 * `mutation` that adds it.
 */
export function useTopicDraft(sessionId) {
  const services = useUserServices();
  const { drafts } = services;
  const key = getTopicDraftKey(sessionId);
  const draft = useDraft(key);

  // A retry repeats `topicId`, so it adds no second topic.
  function setText(text) {
    return text.trim()
      ? drafts.saveDraft(key, { sessionId, topicId: createId(), text })
      : drafts.removeDraft(key);
  }

  async function addDraft() {
    await addTopic(services, { ...draft, text: draft.text.trim() });
    if (drafts.getDraft(key) === draft) {
      drafts.removeDraft(key);
    }
  }

  const mutation = useMutation({ mutationFn: addDraft });
  return { text: draft?.text ?? "", setText, mutation };
}

export function useRemoveTopic({ sessionId, topicId }) {
  const services = useUserServices();
  return useMutation({
    mutationFn: () => removeTopic(services, { sessionId, topicId }),
  });
}

import { useTranslation } from "react-i18next";

import { TopicForm } from "#blocks/sessionRoom/TopicForm";
import { TopicRow } from "#blocks/sessionRoom/TopicRow";
import { Card } from "#components/containers/Card";
import { Divider } from "#components/containers/Divider";
import { Stack } from "#components/containers/Stack";
import { LoadState } from "#components/states/LoadState";
import { AppText } from "#components/texts/AppText";
import { useTopics } from "#hooks/sessionRoom/useTopics";

/** The therapist's agenda, with the client's topics under it. */
export function AgendaCard({ session, connection, canEditTopics }) {
  const { t } = useTranslation("sessionRoom");
  const { data: topics, status, retry } = useTopics(session.id);
  const topicsTitle = t("topics.title", { name: connection.clientName });

  return (
    <Card>
      <Stack>
        <Stack gap="sm">
          <AppText role="heading" variant="bodyStrong">
            {t("agenda.title")}
          </AppText>
          <AppText selectable color={session.agenda ? "text" : "secondaryText"}>
            {session.agenda || t("agenda.empty")}
          </AppText>
        </Stack>
        {(topics.length > 0 || canEditTopics) && <Divider />}
        {topics.length > 0 && (
          <Stack gap="sm">
            <AppText variant="labelStrong" color="primary">
              {topicsTitle}
            </AppText>
            {topics.map((topic) => (
              <TopicRow
                key={topic.id}
                sessionId={session.id}
                clientId={connection.clientId}
                topic={topic}
                isRemovable={canEditTopics}
              />
            ))}
          </Stack>
        )}
        {["offline", "error"].includes(status) && (
          <LoadState
            isInline
            title={topicsTitle}
            status={status}
            onRetry={retry}
          />
        )}
        {canEditTopics && <TopicForm sessionId={session.id} />}
      </Stack>
    </Card>
  );
}

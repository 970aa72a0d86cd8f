import { useTranslation } from "react-i18next";

import { CardLoadState } from "#blocks/sessions/CardLoadState";
import { TopicForm } from "#blocks/sessions/TopicForm";
import { TopicRow } from "#blocks/sessions/TopicRow";
import { Card } from "#components/containers/Card";
import { Divider } from "#components/containers/Divider";
import { Stack } from "#components/containers/Stack";
import { AppText } from "#components/texts/AppText";
import { useTopics } from "#hooks/sessions/useTopics";

/** The therapist's agenda, with the client's topics under it. */
export function AgendaCard({ session, connection, canEditTopics }) {
  const { t } = useTranslation("sessions");
  const { topics, status, retry } = useTopics(session.id);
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
                topic={topic}
                isRemovable={canEditTopics}
              />
            ))}
          </Stack>
        )}
        {["offline", "error"].includes(status) && (
          <CardLoadState title={topicsTitle} status={status} retry={retry} />
        )}
        {canEditTopics && <TopicForm sessionId={session.id} />}
      </Stack>
    </Card>
  );
}

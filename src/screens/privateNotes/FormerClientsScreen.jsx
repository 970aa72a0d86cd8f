import { useTranslation } from "react-i18next";

import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { PrivateNotesRow } from "#blocks/privateNotes/PrivateNotesRow";
import { Button } from "#components/buttons/Button";
import { ListGroup } from "#components/lists/ListGroup";
import { EmptyState } from "#components/states/EmptyState";
import { LoadState } from "#components/states/LoadState";
import { toDeviceDate } from "#domain/common/calendar";
import { useFormatters } from "#hooks/locale/useFormatters";
import { useFormerClients } from "#hooks/privateNotes/usePrivateNotes";

export function FormerClientsScreen() {
  const { t } = useTranslation("privateNotes");
  const { formatDate } = useFormatters();
  const {
    data: connections,
    status,
    retry,
    hasMore,
    loadMore,
  } = useFormerClients();

  return (
    <ScreenLayout title={t("former.title")} subtitle={t("former.subtitle")}>
      <LoadState status={status} onRetry={retry}>
        {connections.length > 0 ? (
          <ListGroup>
            {connections.map((connection) => (
              <PrivateNotesRow
                key={connection.id}
                connection={connection}
                label={connection.clientName}
                description={t("former.description", {
                  email: connection.clientEmail,
                  date: formatDate(toDeviceDate(connection.endedAt)),
                })}
              />
            ))}
          </ListGroup>
        ) : (
          <EmptyState illustration="journal" title={t("former.empty")} />
        )}
        {hasMore && (
          <Button variant="text" label={t("showOlder")} onPress={loadMore} />
        )}
      </LoadState>
    </ScreenLayout>
  );
}

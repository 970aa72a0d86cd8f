import Eye from "lucide-react-native/icons/eye";
import { useTranslation } from "react-i18next";

import { Stack } from "#components/containers/Stack";
import { Notice } from "#components/feedback/Notice";
import { Badge } from "#components/labels/Badge";

/** Marks content as drawn from shared entries, and says if any were malformed. */
export function SharedEntriesLabel({ label, malformedCount }) {
  const { t } = useTranslation("clientDetail");

  return (
    <Stack gap="sm">
      <Badge tone="accent" icon={Eye} label={label} />
      {malformedCount > 0 && (
        <Notice message={t("shared.malformed", { count: malformedCount })} />
      )}
    </Stack>
  );
}

import Eye from "lucide-react-native/icons/eye";
import { useTranslation } from "react-i18next";

import { Button } from "#components/buttons/Button";
import { Divider } from "#components/containers/Divider";
import { Stack } from "#components/containers/Stack";
import { Notice } from "#components/feedback/Notice";
import { useToast } from "#components/feedback/Toast";
import { BottomSheet } from "#components/sheets/BottomSheet";
import { AppText } from "#components/texts/AppText";
import {
  getConflictChoices,
  listDifferingTexts,
} from "#domain/journal/conflictChoices";
import { useActiveConnection } from "#hooks/connections/useConnections";
import { useResolveConflict } from "#hooks/journal/useResolveConflict";

function Version({ title, texts, children }) {
  const { t } = useTranslation("journal");
  return (
    <>
      <Stack gap="sm">
        <AppText variant="labelStrong" color="secondaryText">
          {title}
        </AppText>
        <AppText>{texts.join("\n\n") || t("conflict.noText")}</AppText>
        {children}
      </Stack>
      <Divider />
    </>
  );
}

/** Lets the user keep the text of `original`, of its conflict `copy`, or both. */
export function ConflictSheet({ original, copy, onClose }) {
  const { t } = useTranslation("journal");
  const showToast = useToast();
  const { data: connection } = useActiveConnection();
  const choices = getConflictChoices(original, copy);
  const mutation = useResolveConflict({
    original,
    copy,
    onResolved: () => showToast({ message: t("editor.outcomes.saved") }),
  });
  const getButtonProps = (choice) => ({
    isDisabled: !choice || mutation.isPending,
    onPress: () => mutation.mutate(choice),
  });

  return (
    <BottomSheet isVisible title={t("conflict.title")} onClose={onClose}>
      {connection && !original.isPrivate ? (
        <Notice tone="accent" icon={Eye} message={t("conflict.shared")} />
      ) : null}
      <Version
        title={t("conflict.original")}
        texts={listDifferingTexts(original, copy)}
      >
        <Button
          label={t("conflict.keepOriginal")}
          variant="secondary"
          {...getButtonProps(choices.original)}
        />
      </Version>
      <Version
        title={t("conflict.copy")}
        texts={listDifferingTexts(copy, original)}
      >
        <Button
          label={t("conflict.keepCopy")}
          variant="secondary"
          {...getButtonProps(choices.copy)}
        />
      </Version>
      {mutation.isError && (
        <Notice tone="danger" message={t("conflict.notSaved")} />
      )}
      {choices.both ? (
        <Button
          label={t("conflict.keepBoth")}
          {...getButtonProps(choices.both)}
        />
      ) : (
        <Notice message={t("conflict.tooLong")} />
      )}
    </BottomSheet>
  );
}

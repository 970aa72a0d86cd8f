import { useTranslation } from "react-i18next";

import { CrisisCountryRow } from "#blocks/crisis/CrisisCountryRow";
import { ErrorNotice } from "#blocks/forms/ErrorNotice";
import { FormTextField } from "#blocks/forms/FormTextField";
import { Button } from "#components/buttons/Button";
import { Card } from "#components/containers/Card";
import { Stack } from "#components/containers/Stack";
import { AppText } from "#components/texts/AppText";
import { ROUTES } from "#constants/routes";
import { clientFormSchema } from "#domain/account/account";
import { useCredentialMutation } from "#hooks/account/useAccount";
import { useSchemaForm } from "#hooks/forms/useSchemaForm";

export function ClientOnboardingForm() {
  const { t } = useTranslation("account");
  const registerMutation = useCredentialMutation("registerClient");
  const form = useSchemaForm({
    schema: clientFormSchema,
    defaultValues: { displayName: "" },
    onSubmit: (values, { nextRoute }) =>
      registerMutation.mutate({ ...values, nextRoute }),
  });

  function getButtonProps(nextRoute) {
    return {
      isBusy:
        registerMutation.isPending &&
        registerMutation.variables.nextRoute === nextRoute,
      onPress: () => form.handleSubmit({ nextRoute }),
    };
  }

  return (
    <>
      <FormTextField
        form={form}
        name="displayName"
        label={t("onboarding.name")}
        hint={t("onboarding.clientNameHint")}
        autoCapitalize="words"
        autoComplete="given-name"
        returnKeyType="done"
      />
      <Card>
        <CrisisCountryRow />
      </Card>
      <Card>
        <Stack>
          <AppText variant="heading">{t("onboarding.connectTitle")}</AppText>
          <AppText color="secondaryText">
            {t("onboarding.connectMessage")}
          </AppText>
          <ErrorNotice error={registerMutation.error} />
          <Button
            label={t("onboarding.connect")}
            {...getButtonProps(ROUTES.CONNECT)}
          />
          <Button
            label={t("onboarding.skip")}
            variant="secondary"
            {...getButtonProps(null)}
          />
        </Stack>
      </Card>
    </>
  );
}

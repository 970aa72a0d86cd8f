import { useTranslation } from "react-i18next";

import { Stack } from "#components/containers/Stack";
import { RatingScale } from "#components/inputs/RatingScale";
import { AppText } from "#components/texts/AppText";
import { MAX_RATING } from "#domain/attempts/attempt";

/** `name` is "expectedRating" or "actualRating". `kind` selects the labels. */
export function RatingField({ form, name, kind }) {
  const { t } = useTranslation("attempts");
  const question = t(`kinds.${kind}.questions.${name}`);

  return (
    <Stack gap="sm">
      <AppText variant="bodyStrong">{question}</AppText>
      <form.Field name={name}>
        {({ state, handleChange }) => (
          <RatingScale
            label={question}
            maximum={MAX_RATING}
            minimumLabel={t(`kinds.${kind}.minimum`)}
            maximumLabel={t(`kinds.${kind}.maximum`)}
            getRatingLabel={(rating) => t("rating", { rating })}
            value={state.value}
            onChange={handleChange}
          />
        )}
      </form.Field>
    </Stack>
  );
}

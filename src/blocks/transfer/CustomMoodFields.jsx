import { upperFirst } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useTapGuard } from "#components/buttons/TapGuard";
import { Card } from "#components/containers/Card";
import { Stack } from "#components/containers/Stack";
import { useAnnouncement } from "#components/feedback/useAnnouncement";
import { ListGroup } from "#components/lists/ListGroup";
import { ListRow } from "#components/lists/ListRow";
import { MoodScale } from "#components/mood/MoodScale";
import { AppText } from "#components/texts/AppText";

function MoodQuestion({ customMood, position, total, ...scaleProps }) {
  const { t } = useTranslation("transfer");
  const { moodLabel, count } = customMood;
  const question = t("moods.question", { moodLabel });
  useAnnouncement(question);

  return (
    <Card>
      <Stack>
        <Stack gap="xs">
          <AppText variant="captionStrong" color="secondaryText">
            {t("moods.position", { position, total })}
          </AppText>
          <AppText variant="heading">{question}</AppText>
          <AppText variant="bodySmall" color="secondaryText">
            {t("moods.usage", { count })} {t("moods.hint")}
          </AppText>
        </Stack>
        <MoodScale {...scaleProps} />
      </Stack>
    </Card>
  );
}

/** Asks for the mood of one custom label at a time, and lists the answers. */
export function CustomMoodFields({
  customMoods,
  moodsByLabel,
  isDisabled,
  onChange,
}) {
  const { t } = useTranslation("transfer");
  const { blockTaps } = useTapGuard();
  const [editedLabel, setEditedLabel] = useState(null);
  const index = customMoods.findIndex(({ moodLabel }) =>
    editedLabel ? moodLabel === editedLabel : !moodsByLabel.has(moodLabel),
  );
  const customMood = customMoods[index];
  const answeredLabels = customMoods
    .map(({ moodLabel }) => moodLabel)
    .filter((moodLabel) => moodsByLabel.has(moodLabel));

  function handleChange(mood) {
    blockTaps();
    onChange(customMood.moodLabel, mood);
    setEditedLabel(null);
  }

  return (
    <>
      {customMood && !isDisabled && (
        <MoodQuestion
          customMood={customMood}
          position={index + 1}
          total={customMoods.length}
          value={moodsByLabel.get(customMood.moodLabel)}
          onChange={handleChange}
        />
      )}
      {answeredLabels.length > 0 && (
        <ListGroup title={t("moods.title")}>
          {answeredLabels.map((moodLabel) => (
            <ListRow
              key={moodLabel}
              label={upperFirst(moodLabel)}
              value={t("common:moodOutOfTen", {
                mood: moodsByLabel.get(moodLabel),
              })}
              isDisabled={isDisabled}
              onPress={() => setEditedLabel(moodLabel)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}

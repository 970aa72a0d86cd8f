import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SelfHarmBadge } from "#blocks/questionnaires/SelfHarmBadge";
import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { ListGroup } from "#components/lists/ListGroup";
import { AppText } from "#components/texts/AppText";
import { spacing } from "#styles/tokens";

export function AnswerList({ answers, copyright }) {
  const { t } = useTranslation("questionnaires");

  return (
    <ListGroup title={t("answers")} footer={copyright}>
      {answers.map((answer, index) => (
        <Stack key={index} accessible gap="xs" style={styles.answer}>
          {answer.leadIn && answer.leadIn !== answers[index - 1]?.leadIn ? (
            <AppText variant="captionStrong" color="secondaryText">
              {answer.leadIn}
            </AppText>
          ) : null}
          <AppText variant="bodySmall" color="secondaryText">
            {answer.questionText}
          </AppText>
          <Row>
            <AppText variant="bodyStrong" style={styles.option}>
              {answer.optionText ?? t("skipped")}
            </AppText>
            {answer.weight !== null && (
              <AppText variant="bodySmall" color="secondaryText">
                {t("points", { count: answer.weight })}
              </AppText>
            )}
          </Row>
          {answer.isSelfHarmAnswer && <SelfHarmBadge />}
        </Stack>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  answer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  option: { flex: 1 },
});

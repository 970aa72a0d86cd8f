import { useNavigation } from "@react-navigation/native";
import BookOpen from "lucide-react-native/icons/book-open";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Scale from "lucide-react-native/icons/scale";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RELAXATION_EXERCISES } from "#blocks/relaxation/RelaxationLinks";
import { IconButton } from "#components/buttons/IconButton";
import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { ListGroup } from "#components/lists/ListGroup";
import { ListRow } from "#components/lists/ListRow";
import { MoodBadge } from "#components/mood/MoodBadge";
import { AppText } from "#components/texts/AppText";
import { LiveText } from "#components/texts/LiveText";
import { ROUTES } from "#constants/routes";
import { useNextStep } from "#hooks/checkIn/useNextStep";
import { useOpenRegistrationEditor } from "#hooks/journal/useOpenRegistrationEditor";

const MAX_STRATEGY_COUNT = 3;

function StepRow({ registration }) {
  const { t } = useTranslation("checkIn");
  const navigation = useNavigation();
  const { openThoughtRecord } = useOpenRegistrationEditor();
  const { step, article, copingStrategies } = useNextStep(registration);

  switch (step) {
    case "whatHelps":
      return (
        <ListRow
          icon={LifeBuoy}
          label={t("whatHelps")}
          description={copingStrategies
            .slice(0, MAX_STRATEGY_COUNT)
            .map(({ text }) => `• ${text}`)
            .join("\n")}
          onPress={() => navigation.navigate(ROUTES.SAFETY_PLAN)}
        />
      );
    case "article":
      return (
        <ListRow
          icon={BookOpen}
          label={t("article")}
          description={article.title}
          onPress={() =>
            navigation.navigate(ROUTES.ARTICLE, { articleId: article.id })
          }
        />
      );
    case "thoughtRecord":
      return (
        <ListRow
          icon={Scale}
          label={t("thoughtRecord")}
          description={t("journal:thoughtRecord.description")}
          onPress={() => openThoughtRecord(registration)}
        />
      );
    default:
      return (
        <ListRow
          icon={RELAXATION_EXERCISES[step].icon}
          label={t(`exercises.${step}.label`)}
          description={t(`exercises.${step}.description`)}
          onPress={() =>
            navigation.navigate(RELAXATION_EXERCISES[step].routeName)
          }
        />
      );
  }
}

/** Confirms that `registration` is saved, and offers one optional step. */
export function NextStep({ registration, onDismiss }) {
  const { t } = useTranslation("checkIn");

  return (
    <Stack>
      <Row gap="md">
        <MoodBadge mood={registration.mood} size={44} />
        <View style={styles.titles}>
          <LiveText variant="heading">{t("saved")}</LiveText>
          <AppText variant="bodySmall" color="secondaryText">
            {t("optionalStep")}
          </AppText>
        </View>
        <IconButton
          icon={X}
          label={t("dismiss")}
          color="secondaryText"
          onPress={onDismiss}
        />
      </Row>
      <ListGroup>
        <StepRow registration={registration} />
      </ListGroup>
    </Stack>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
});

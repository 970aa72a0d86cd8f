import { AnswerList } from "#blocks/questionnaires/AnswerList";
import { ScoreSummary } from "#blocks/questionnaires/ScoreSummary";
import { SelfHarmBadge } from "#blocks/questionnaires/SelfHarmBadge";
import { BottomSheet } from "#components/sheets/BottomSheet";
import { AppText } from "#components/texts/AppText";
import { useFormatters } from "#hooks/locale/useFormatters";

/** Shows `responseId` read-only, for as long as it is among `responses`. */
export function ResponseSheet({ responseId, responses, onClose }) {
  const { formatDay } = useFormatters();
  const response = responses.find(({ id }) => id === responseId);

  if (!response) {
    return null;
  }
  return (
    <BottomSheet isVisible title={response.title} onClose={onClose}>
      <AppText color="secondaryText">{formatDay(response.date)}</AppText>
      <ScoreSummary response={response} responses={responses} />
      {response.hasSelfHarmAnswer && <SelfHarmBadge />}
      <AnswerList answers={response.answers} copyright={response.copyright} />
    </BottomSheet>
  );
}

import { compact, uniq } from "es-toolkit";
import { useState } from "react";
import { View } from "react-native";

import { ResponseRow } from "#blocks/questionnaires/ResponseRow";
import { ResponseSheet } from "#blocks/questionnaires/ResponseSheet";
import { ScoreChange } from "#blocks/questionnaires/ScoreChange";
import { Divider } from "#components/containers/Divider";
import { AppText } from "#components/texts/AppText";
import { listScales } from "#domain/questionnaires/scales";

function listHighlights({ latest, responses }) {
  const marked = responses.filter(({ hasSelfHarmAnswer }) => hasSelfHarmAnswer);
  return uniq(compact([latest, marked.at(-1)]));
}

/** Each scale's latest response, and its latest with a self-harm answer. */
export function LatestScores({ responses }) {
  const [openId, setOpenId] = useState(null);

  return (
    <>
      {listScales(responses).map((scale) => (
        <View key={scale.id}>
          <AppText variant="labelStrong" color="accent">
            {scale.latest.title}
          </AppText>
          <ScoreChange response={scale.latest} responses={responses} />
          {listHighlights(scale).map((response) => (
            <ResponseRow
              key={response.id}
              response={response}
              onPress={({ id }) => setOpenId(id)}
            />
          ))}
          <Divider />
        </View>
      ))}
      <ResponseSheet
        responseId={openId}
        responses={responses}
        onClose={() => setOpenId(null)}
      />
    </>
  );
}

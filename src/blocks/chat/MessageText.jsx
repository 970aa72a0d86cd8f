import { StyleSheet } from "react-native";

import { useOpenLink } from "#blocks/forms/useOpenLink";
import { AppText } from "#components/texts/AppText";
import { splitLinks } from "#domain/chat/links";

function InlineLink({ url, color }) {
  const openLink = useOpenLink();

  return (
    <AppText
      role="link"
      color={color}
      onPress={() => openLink(url)}
      style={styles.link}
    >
      {url}
    </AppText>
  );
}

export function MessageText({ body, isOwn }) {
  return (
    <AppText
      selectable
      color={isOwn ? "onPrimary" : "text"}
      style={styles.body}
    >
      {splitLinks(body).map(({ text, isLink }, index) =>
        isLink ? (
          <InlineLink
            key={index}
            url={text}
            color={isOwn ? "onPrimary" : "primary"}
          />
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: 10, paddingVertical: 6 },
  link: { textDecorationLine: "underline" },
});

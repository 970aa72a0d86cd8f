import { once } from "es-toolkit";
import { openURL } from "expo-linking";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native";
import Markdown, { MarkdownIt } from "react-native-markdown-display";

import { useToast } from "#components/feedback/Toast";
import { ARTICLE_LANGUAGE, isAllowedLink } from "#domain/article";
import { createMarkdownStyles } from "#styles/markdownStyles";
import { useTheme } from "#styles/useTheme";

const getParser = once(() => {
  const parser = new MarkdownIt({ typographer: true });
  // Any other link stays plain text.
  parser.validateLink = isAllowedLink;
  return parser;
});

function ArticleLink({ url, children }) {
  const { t } = useTranslation("library");
  const showToast = useToast();

  function handlePress() {
    openURL(url).catch(() =>
      showToast({ message: t("article.linkError", { url }) }),
    );
  }

  return (
    <Text role="link" onPress={handlePress}>
      {children}
    </Text>
  );
}

function renderLink(node, children) {
  return (
    <ArticleLink key={node.key} url={node.attributes.href}>
      {children}
    </ArticleLink>
  );
}

function renderTextGroup(node, children, [parent]) {
  return (
    <Text
      key={node.key}
      role={parent.type.startsWith("heading") ? "heading" : undefined}
      accessibilityLanguage={ARTICLE_LANGUAGE}
      selectable
    >
      {children}
    </Text>
  );
}

const RULES = {
  textgroup: renderTextGroup,
  link: renderLink,
  blocklink: renderLink,
  // Loading an image would tell its server who reads which article.
  image: () => null,
  // The library's own rule breaks the line wherever the source file does.
  softbreak: (node, children, parents, styles, inheritedStyle) => (
    <Text key={node.key} style={inheritedStyle}>
      {" "}
    </Text>
  ),
};

export const ArticleBody = memo(function ArticleBody({ markdown }) {
  const theme = useTheme();

  return (
    <Markdown
      markdownit={getParser()}
      rules={RULES}
      style={createMarkdownStyles(theme)}
      mergeStyle={false}
    >
      {markdown}
    </Markdown>
  );
});

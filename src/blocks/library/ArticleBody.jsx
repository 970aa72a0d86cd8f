import { memoize, once } from "es-toolkit";
import { openURL } from "expo-linking";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native";
import Markdown, { MarkdownIt } from "react-native-markdown-display";

import { ArticleTable, ArticleTableCell } from "#blocks/library/ArticleTable";
import { useToast } from "#components/feedback/Toast";
import { isAllowedLink } from "#domain/library/article";
import { useReportError } from "#hooks/app/useReportError";
import { createMarkdownStyles } from "#styles/markdownStyles";
import { useTheme } from "#styles/useTheme";

const getParser = once(() => {
  const parser = new MarkdownIt({ typographer: true });
  // Any other link stays plain text.
  parser.validateLink = isAllowedLink;
  return parser;
});

function ArticleLink({ url, children }) {
  const reportError = useReportError();
  const { t } = useTranslation("library");
  const showToast = useToast();

  function handlePress() {
    openURL(url).catch((error) => {
      reportError("system.openUrl", error);
      showToast({ message: t("article.linkError", { url }) });
    });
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

function renderTextGroup({ node, children, parent, language }) {
  return (
    <Text
      key={node.key}
      role={parent.type.startsWith("heading") ? "heading" : undefined}
      accessibilityLanguage={language}
      selectable
    >
      {children}
    </Text>
  );
}

function renderTableCell(node, children, parents) {
  return (
    <ArticleTableCell
      key={node.key}
      tableNode={parents.find(({ type }) => type === "table")}
      columnIndex={node.index}
    >
      {children}
    </ArticleTableCell>
  );
}

const getRules = memoize((language) => ({
  textgroup: (node, children, [parent]) =>
    renderTextGroup({ node, children, parent, language }),
  table: (node, children) => (
    <ArticleTable key={node.key}>{children}</ArticleTable>
  ),
  th: renderTableCell,
  td: renderTableCell,
  link: renderLink,
  blocklink: renderLink,
  // An image request would leak the reader's IP address and article to its host.
  image: () => null,
  // The library's own rule breaks the line wherever the source file does.
  softbreak: (node, children, parents, styles, inheritedStyle) => (
    <Text key={node.key} style={inheritedStyle}>
      {" "}
    </Text>
  ),
}));

export const ArticleBody = memo(function ArticleBody({ markdown, language }) {
  const theme = useTheme();

  return (
    <Markdown
      markdownit={getParser()}
      rules={getRules(language)}
      style={createMarkdownStyles(theme)}
      mergeStyle={false}
    >
      {markdown}
    </Markdown>
  );
});

import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsScreenVisible } from "#blocks/layout/useIsScreenVisible";
import { NoticeRow } from "#blocks/notices/NoticeRow";
import { NOTICE_COMPONENTS } from "#blocks/notices/subjectNotices";
import { LinkButton } from "#components/buttons/LinkButton";
import { Row } from "#components/containers/Row";
import { NOTICE_KINDS } from "#domain/notices/notice";
import { useUserServices } from "#hooks/app/useUserServices";
import { useNotices } from "#hooks/notices/useNotices";
import { getTintStyle } from "#styles/themes";
import { radii, spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

function NoticePanel({ notices }) {
  const { t } = useTranslation("notices");
  const theme = useTheme();
  const { noticeSync } = useUserServices();
  const isVisible = useIsScreenVisible();
  const [isExpanded, setIsExpanded] = useState(false);
  const otherCount = notices.length - 1;

  useEffect(() => {
    if (isVisible) {
      noticeSync.markAsSeen(notices);
    }
  }, [noticeSync, notices, isVisible]);

  function renderNotice(notice) {
    const Component = NOTICE_COMPONENTS[NOTICE_KINDS[notice.kind]];
    return (
      <Component
        key={notice.id}
        notice={notice}
        onDismiss={() => noticeSync.dismiss([notice])}
      />
    );
  }

  return (
    <View style={[styles.panel, getTintStyle(theme, "info")]}>
      {(isExpanded ? notices : notices.slice(0, 1)).map(renderNotice)}
      {otherCount > 0 && !isExpanded && (
        <NoticeRow
          icon={ChevronDown}
          title={t("showMore", { count: otherCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {otherCount > 0 && isExpanded && (
        <Row justify="space-between" wrap style={styles.actions}>
          <LinkButton
            label={t("showFewer")}
            onPress={() => setIsExpanded(false)}
          />
          <LinkButton
            label={t("dismissAll")}
            onPress={() => noticeSync.dismiss(notices)}
          />
        </Row>
      )}
    </View>
  );
}

/**
 * The user's notices. Only the first shows until the list is expanded, so the
 * screen's main action stays in view.
 */
export function NoticeList() {
  const notices = useNotices();
  return notices.length > 0 ? <NoticePanel notices={notices} /> : null;
}

const styles = StyleSheet.create({
  panel: { borderRadius: radii.lg, paddingVertical: spacing.xs },
  actions: { paddingHorizontal: spacing.lg },
});

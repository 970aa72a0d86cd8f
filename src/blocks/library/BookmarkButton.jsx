import Bookmark from "lucide-react-native/icons/bookmark";
import BookmarkCheck from "lucide-react-native/icons/bookmark-check";
import { useTranslation } from "react-i18next";

import { useToast } from "#components/feedback/Toast";
import { Chip } from "#components/inputs/Chip";
import { useIsBookmarked, useSetBookmark } from "#hooks/library/useBookmarks";

export function BookmarkButton({ articleId }) {
  const { t } = useTranslation("library");
  const showToast = useToast();
  const isBookmarked = useIsBookmarked(articleId);
  const { mutate: setBookmark } = useSetBookmark(articleId);

  function handlePress() {
    setBookmark(!isBookmarked, {
      onError: () => showToast({ message: t("bookmark.error") }),
    });
  }

  return (
    <Chip
      label={isBookmarked ? t("bookmark.added") : t("bookmark.add")}
      icon={isBookmarked ? BookmarkCheck : Bookmark}
      isSelected={isBookmarked}
      onPress={handlePress}
    />
  );
}

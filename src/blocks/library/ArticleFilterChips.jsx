import Bookmark from "lucide-react-native/icons/bookmark";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "#components/inputs/Chip";
import { ChipGroup } from "#components/inputs/ChipGroup";
import { ARTICLE_CATEGORIES } from "#domain/library/article";
import { ALL_FILTER, SAVED_FILTER } from "#domain/library/articleFilters";

// In points. Leaves part of the previous chip visible beside the selected one.
const SCROLL_MARGIN = 96;

export function ArticleFilterChips({ filter, onChange }) {
  const { t } = useTranslation("library");
  const scrollRef = useRef(null);
  const offsetsRef = useRef({});
  const options = [
    { value: ALL_FILTER, label: t("all") },
    { value: SAVED_FILTER, label: t("saved"), icon: Bookmark },
    ...ARTICLE_CATEGORIES.map((category) => ({
      value: category,
      label: t(`categories.${category}.name`),
    })),
  ];

  // "See all" can select a chip that is off screen.
  useEffect(() => {
    const x = Math.max(0, (offsetsRef.current[filter] ?? 0) - SCROLL_MARGIN);
    scrollRef.current.scrollTo({ x, animated: false });
  }, [filter]);

  return (
    <ChipGroup label={t("filters")} isScrollable scrollRef={scrollRef}>
      {options.map(({ value, label, icon }) => (
        <Chip
          key={value}
          label={label}
          icon={icon}
          isSelected={value === filter}
          onPress={() => onChange(value === filter ? ALL_FILTER : value)}
          onLayout={({ nativeEvent }) => {
            offsetsRef.current[value] = nativeEvent.layout.x;
          }}
        />
      ))}
    </ChipGroup>
  );
}

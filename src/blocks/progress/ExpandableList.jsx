import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { LinkButton } from "#components/buttons/LinkButton";
import { Divider } from "#components/containers/Divider";
import { useShownItems } from "#hooks/query/useShownItems";

/** The first `items` of the card `title`, each below a divider, and more on request. */
export function ExpandableList({ title, items, renderItem }) {
  const { t } = useTranslation("progress");
  const { shownItems, hasMore, showMore } = useShownItems(items);

  return (
    <View>
      {shownItems.map((item) => (
        <Fragment key={item.id}>
          <Divider />
          {renderItem(item)}
        </Fragment>
      ))}
      {hasMore && (
        <LinkButton
          label={t("common:showMore")}
          accessibilityLabel={t("showMoreOf", { title })}
          onPress={showMore}
        />
      )}
    </View>
  );
}

import { useNavigation } from "@react-navigation/native";

import { ListRow } from "#components/lists/ListRow";

/** A ListRow that opens `routeName`. */
export function RouteRow({ routeName, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <ListRow onPress={() => navigation.navigate(routeName)} {...rowProps} />
  );
}

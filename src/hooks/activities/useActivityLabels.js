import Bike from "lucide-react-native/icons/bike";
import BriefcaseBusiness from "lucide-react-native/icons/briefcase-business";
import CloudMoon from "lucide-react-native/icons/cloud-moon";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import HouseHeart from "lucide-react-native/icons/house-heart";
import MoonStar from "lucide-react-native/icons/moon-star";
import Palette from "lucide-react-native/icons/palette";
import Pill from "lucide-react-native/icons/pill";
import ShoppingBasket from "lucide-react-native/icons/shopping-basket";
import Smartphone from "lucide-react-native/icons/smartphone";
import Sofa from "lucide-react-native/icons/sofa";
import Tag from "lucide-react-native/icons/tag";
import Trees from "lucide-react-native/icons/trees";
import Users from "lucide-react-native/icons/users";
import Wine from "lucide-react-native/icons/wine";
import { useMemo } from "react";

import { isStarterActivity } from "#domain/activities/activities";
import { useActivityNames } from "#hooks/activities/useActivityNames";
import { useCachedTranslation } from "#locales/useCachedTranslation";

const STARTER_ICONS = {
  sleptWell: MoonStar,
  sleptBadly: CloudMoon,
  exercise: Bike,
  outdoors: Trees,
  friends: Users,
  family: HouseHeart,
  work: BriefcaseBusiness,
  study: GraduationCap,
  chores: ShoppingBasket,
  hobby: Palette,
  rest: Sofa,
  screenTime: Smartphone,
  alcohol: Wine,
  medication: Pill,
};

const getActivityIcon = (key) =>
  isStarterActivity(key) ? STARTER_ICONS[key] : Tag;

/**
 * Returns `getActivityLabel(key)` and `getActivityIcon(key)`, for both roles.
 * A block that a therapist sees passes the `registrations` that it shows, all
 * of one client.
 */
export function useActivityLabels(registrations) {
  const t = useCachedTranslation();
  const namesById = useActivityNames(registrations);
  return useMemo(
    () => ({
      getActivityLabel: (key) =>
        isStarterActivity(key)
          ? t(`activities:starters.${key}`)
          : (namesById.get(key) ?? t("activities:unnamed")),
      getActivityIcon,
    }),
    [t, namesById],
  );
}

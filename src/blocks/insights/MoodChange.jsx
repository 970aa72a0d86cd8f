import Equal from "lucide-react-native/icons/equal";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";

import { Notice } from "#components/feedback/Notice";
import { useInsightsDescriptions } from "#hooks/insights/useInsightsDescriptions";

const ICONS_BY_SIGN = { [-1]: TrendingDown, 0: Equal, 1: TrendingUp };

/** Shows a result of `compareMood`. A rise and a fall have the same colour. */
export function MoodChange({ mood }) {
  const { headline, basis } = useInsightsDescriptions().describeChange(mood);
  const icon =
    mood.change === null ? undefined : ICONS_BY_SIGN[Math.sign(mood.change)];

  return <Notice tone="neutral" icon={icon} title={headline} message={basis} />;
}

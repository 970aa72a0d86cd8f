import BookOpen from "lucide-react-native/icons/book-open";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import Footprints from "lucide-react-native/icons/footprints";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import ListChecks from "lucide-react-native/icons/list-checks";
import Scale from "lucide-react-native/icons/scale";
import WavesLadder from "lucide-react-native/icons/waves-ladder";

/** The icon of each of TASK_KINDS. */
export const KIND_ICONS = {
  todo: ListChecks,
  activity: Footprints,
  fearLadder: WavesLadder,
  experiment: FlaskConical,
  thoughtRecord: Scale,
  article: BookOpen,
  questionnaire: ClipboardList,
  safetyPlan: LifeBuoy,
};

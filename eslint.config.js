import { uniq } from "es-toolkit";
import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const TRANSLATION_HOOK = "locales/useCachedTranslation.js";

// Each layer of src/ and the layers that it may import, besides `domain` and
// `constants`.
const ALLOWED_IMPORTS = {
  navigation: ["screens", "blocks", "hooks", "components", "styles"],
  screens: ["blocks", "hooks", "components", "styles"],
  blocks: ["hooks", "components", "styles", TRANSLATION_HOOK],
  hooks: ["services", TRANSLATION_HOOK],
  components: ["styles", TRANSLATION_HOOK],
  adapters: ["services"],
  services: [],
  styles: [],
  locales: [],
  domain: [],
  constants: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowed]) => ({
  target: `./src/${layer}`,
  from: "./src",
  except: uniq([layer, ...allowed, "domain", "constants"]).map(
    (name) => `./${name}`,
  ),
}));

const HERMES_MESSAGE = "Hermes and React Native do not implement this.";

const CURRENT_TIME_SELECTORS = [
  "MemberExpression[object.name=/^(Date|performance|Timestamp)$/][property.name='now']",
  "NewExpression[callee.name='Date'][arguments.length=0]",
  "CallExpression[callee.name=/^(Date|dayjs)$/][arguments.length=0]",
  "CallExpression[callee.object.name='dayjs'][callee.property.name='utc'][arguments.length=0]",
];

// One unanswered write of the full SDK blocks all of its requests and listeners.
const FIRESTORE_WRITE_FUNCTIONS = [
  "addDoc",
  "deleteDoc",
  "runTransaction",
  "serverTimestamp",
  "setDoc",
  "updateDoc",
  "waitForPendingWrites",
  "writeBatch",
];

// Metro bundles every module that an entry point imports, used or not.
const OVERSIZED_ENTRY_POINTS = Object.entries({
  "@expo-google-fonts/inter": "@expo-google-fonts/inter/<weight>",
  "es-toolkit/compat": "es-toolkit/compat/<function>",
  "libphonenumber-js": "libphonenumber-js/min/es6",
  "libphonenumber-js/max": "libphonenumber-js/min/es6",
  "libphonenumber-js/min": "libphonenumber-js/min/es6",
  "lucide-react-native": "lucide-react-native/icons/<icon>",
  semver: "semver/functions/<function>",
}).map(([name, replacement]) => ({
  name,
  message: `Import ${replacement}, which keeps the bundle smaller.`,
}));

export default defineConfig([
  globalIgnores(["dist", "**/.expo", "**/android", "**/ios", "screenshots"]),
  expoConfig,
  {
    rules: {
      eqeqeq: "error",
      "import/named": "error",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...layerZones,
            { target: "./src/App.jsx", from: "./src/adapters" },
            {
              target: ["./src", "./index.js", "./functions", "./admin"],
              from: ["./dev", "./test", "./bench"],
            },
            { target: "./src", from: ["./functions", "./admin"] },
            { target: "./functions", from: ["./src", "./admin"] },
          ],
        },
      ],
    },
  },
  {
    // This rule walks the whole import graph again for each test file.
    files: ["{admin,functions,src}/**"],
    rules: { "import/no-cycle": ["error", { ignoreExternal: true }] },
  },
  {
    files: ["src/**"],
    rules: {
      "no-console": "error",
      "no-restricted-properties": [
        "error",
        ...[
          { property: "toSorted" },
          { property: "throwIfAborted" },
          { property: "formatRange" },
          { object: "Array", property: "fromAsync" },
          { object: "Object", property: "groupBy" },
          { object: "Map", property: "groupBy" },
          { object: "crypto" },
          { object: "Intl", property: "RelativeTimeFormat" },
          { object: "Intl", property: "Segmenter" },
          { object: "Intl", property: "DisplayNames" },
          { object: "Intl", property: "ListFormat" },
          { object: "Intl", property: "DurationFormat" },
          { object: "Intl", property: "Locale" },
          { object: "Intl", property: "supportedValuesOf" },
        ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: ["src/**"],
    ignores: ["src/services/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          paths: OVERSIZED_ENTRY_POINTS,
          patterns: [
            { regex: "^@?firebase", message: "Only services use Firebase." },
          ],
        },
      ],
    },
  },
  {
    files: ["src/services/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        ...OVERSIZED_ENTRY_POINTS,
        {
          name: "firebase/firestore",
          importNames: FIRESTORE_WRITE_FUNCTIONS,
          message:
            "Write through #services/firebase/transactions, with Lite's field values.",
        },
      ],
    },
  },
  {
    files: ["src/**"],
    ignores: ["src/adapters/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        ...CURRENT_TIME_SELECTORS.map((selector) => ({
          selector,
          message: "Read the current time from the clock adapter.",
        })),
      ],
    },
  },
  {
    files: ["{admin,bench,dev,functions,plugins,test}/**", "*.config.cjs"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["{bench,test}/**"],
    languageOptions: { globals: globals.jest },
  },
]);

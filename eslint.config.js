import { uniq } from "es-toolkit";
import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

// Each layer of src/ and the layers that it may import, besides `domain` and
// `constants`.
const ALLOWED_IMPORTS = {
  navigation: ["screens", "blocks", "hooks", "components", "styles"],
  screens: ["blocks", "hooks", "components", "styles"],
  blocks: ["hooks", "components", "styles"],
  hooks: ["services"],
  components: ["styles"],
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

export default defineConfig([
  globalIgnores(["dist", "**/.expo", "**/android", "**/ios", "screenshots"]),
  expoConfig,
  {
    rules: {
      eqeqeq: "error",
      "import/named": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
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
          patterns: [
            { regex: "^@?firebase", message: "Only services use Firebase." },
          ],
        },
      ],
    },
  },
  {
    files: ["{admin,bench,dev,functions,plugins,test}/**"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["{bench,test}/**"],
    languageOptions: { globals: globals.jest },
  },
]);

import { createAppConfig } from "../app.config.js";

export default {
  ...createAppConfig({ rootDirectory: "..", identifier: "app.tidenote" }),
  platforms: ["ios", "android", "web"],
};

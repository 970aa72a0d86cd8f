// The header values of a JSON export. See docs/export-format.md.
export const EXPORT_FORMAT = "tidenote-export";
export const EXPORT_VERSION = 1;

const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

/**
 * Turns off iOS's HTTP cache, which would store Firestore and function responses
 * unencrypted, and removes what an earlier build left in it.
 */
module.exports = function withoutUrlCache(config) {
  return withAppDelegate(config, (delegateConfig) => {
    const { modResults } = delegateConfig;
    // Throws if the template no longer has `anchor`.
    modResults.contents = CodeGenerator.mergeContents({
      src: modResults.contents,
      newSrc: [
        "    URLCache.shared.removeAllCachedResponses()",
        "    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)",
      ].join("\n"),
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: "without-url-cache",
      comment: "//",
    }).contents;
    return delegateConfig;
  });
};

import { ArticleCover } from "#components/illustrations/ArticleCover";

/** The round seascape of an empty or error state. */
export function SceneIllustration({ size = 160 }) {
  return (
    <ArticleCover
      height={size}
      style={{ width: size, borderRadius: size / 2 }}
    />
  );
}

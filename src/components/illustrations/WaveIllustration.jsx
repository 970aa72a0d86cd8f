import { ArticleCover } from "#components/illustrations/ArticleCover";

/** The Welcome screen's seascape. It fills its parent's width. */
export function WaveIllustration({ height = 240, style }) {
  return <ArticleCover height={height} style={[{ borderRadius: 28 }, style]} />;
}

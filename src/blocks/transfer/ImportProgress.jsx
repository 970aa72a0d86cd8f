import { ProgressBar } from "#components/feedback/ProgressBar";
import { AppText } from "#components/texts/AppText";

export function ImportProgress({ label, progress }) {
  return (
    <>
      <AppText variant="label">{label}</AppText>
      <ProgressBar label={label} progress={progress} />
    </>
  );
}

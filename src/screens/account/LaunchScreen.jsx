import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { Skeleton } from "#components/states/Skeleton";

export function LaunchScreen() {
  return (
    <ScreenLayout>
      <Skeleton rowCount={3} />
    </ScreenLayout>
  );
}

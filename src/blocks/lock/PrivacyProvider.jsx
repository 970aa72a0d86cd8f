import { PrivacyCoverContext } from "#components/containers/PrivacyCover";
import { OverlayVisibilityContext } from "#components/sheets/OverlayVisibilityContext";
import { useIsAppActive } from "#hooks/app/useIsAppActive";
import { useAccountState } from "#hooks/account/useAccount";
import { useAppSwitcherProtection } from "#hooks/lock/useAppSwitcherProtection";
import { useIsLocked } from "#hooks/lock/useIsLocked";

/**
 * Hides sheets and toasts while the app is locked, and a user's content while
 * the app is not in the foreground. The app's own cover is needed besides the
 * system's: iOS blurs no modal, and a resumed app shows its last frame before
 * it can lock.
 */
export function PrivacyProvider({ children }) {
  const isSignedIn = useAccountState().status === "signedIn";
  const isAppActive = useIsAppActive();
  const isLocked = useIsLocked();
  useAppSwitcherProtection(isSignedIn);

  return (
    <PrivacyCoverContext value={isSignedIn && !isAppActive}>
      <OverlayVisibilityContext value={!isLocked}>
        {children}
      </OverlayVisibilityContext>
    </PrivacyCoverContext>
  );
}

import { ROUTES } from "#constants/routes";
import { AccountErrorScreen } from "#screens/auth/AccountErrorScreen";
import { ClientOnboardingScreen } from "#screens/auth/ClientOnboardingScreen";
import { CodeSignInScreen } from "#screens/auth/CodeSignInScreen";
import { CreateAccountScreen } from "#screens/auth/CreateAccountScreen";
import { LaunchScreen } from "#screens/auth/LaunchScreen";
import { ResetPasswordScreen } from "#screens/auth/ResetPasswordScreen";
import { RoleChoiceScreen } from "#screens/auth/RoleChoiceScreen";
import { SignInScreen } from "#screens/auth/SignInScreen";
import { StorageErrorScreen } from "#screens/auth/StorageErrorScreen";
import { TherapistOnboardingScreen } from "#screens/auth/TherapistOnboardingScreen";
import { VerifyEmailScreen } from "#screens/auth/VerifyEmailScreen";
import { WelcomeScreen } from "#screens/auth/WelcomeScreen";
import { PrivacyNoticeScreen } from "#screens/settings/PrivacyNoticeScreen";

/** The root stack's screens for each account status before "signedIn". */
export const SCREENS_BY_STATUS = {
  loading: { [ROUTES.MAIN]: LaunchScreen },
  storageError: { [ROUTES.MAIN]: StorageErrorScreen },
  accountError: { [ROUTES.MAIN]: AccountErrorScreen },
  signedOut: {
    [ROUTES.MAIN]: WelcomeScreen,
    [ROUTES.CREATE_ACCOUNT]: CreateAccountScreen,
    [ROUTES.SIGN_IN]: SignInScreen,
    [ROUTES.CODE_SIGN_IN]: CodeSignInScreen,
    [ROUTES.RESET_PASSWORD]: ResetPasswordScreen,
    [ROUTES.PRIVACY_NOTICE]: PrivacyNoticeScreen,
  },
  unverified: { [ROUTES.MAIN]: VerifyEmailScreen },
  unregistered: {
    [ROUTES.MAIN]: RoleChoiceScreen,
    [ROUTES.CLIENT_ONBOARDING]: ClientOnboardingScreen,
    [ROUTES.THERAPIST_ONBOARDING]: TherapistOnboardingScreen,
  },
};

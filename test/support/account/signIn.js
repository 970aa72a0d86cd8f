import { waitForSignInCode } from "../firebase/mailInbox.js";

export async function signInWithPassword(app, { email, password }) {
  await app.press("Sign in");
  await app.fill("E-mail address", email);
  await app.fill("Password", password);
  await app.press("Sign in");
}

export async function requestSignInCode(app, email) {
  await app.press("Sign in");
  await app.press("Sign in with an e-mailed code");
  await app.findByRole("heading", { name: "Sign in with a code" });
  await app.fill("E-mail address", email);
  await app.press("E-mail me a code");
}

export async function submitSignInCode(app, code) {
  await app.fill("6-digit code", code);
  await app.press("Sign in");
}

export async function createPasswordAccount(app, { email, password }) {
  await app.press("Create account");
  await app.fill("E-mail address", email);
  await app.fill("Password", password);
  await app.press("Continue");
  await app.fill("6-digit code", await waitForSignInCode(email));
  await app.press("Confirm address");
  await app.findByRole("heading", { name: "How will you use Tidenote?" });
}

export function findHomeGreeting(app, displayName = "Robin") {
  return app.findByRole("heading", { name: new RegExp(`, ${displayName}$`) });
}

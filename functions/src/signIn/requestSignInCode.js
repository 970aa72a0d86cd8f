import { z } from "zod";

import { definePublicCallable } from "../callables/defineCallable.js";
import { createCallableError } from "../callables/errors.js";
import { emailSchema, languageSchema } from "../callables/schemas.js";
import { SMTP_PASSWORD } from "../config/params.js";
import { renderMail } from "../mail/renderMail.js";
import { sendMail } from "../mail/sendMail.js";
import { runRateLimited } from "../rateLimits/runRateLimited.js";
import { CODE_VALID_MINUTES, issueSignInCode } from "./signInCodes.js";

const schema = z.object({ email: emailSchema, language: languageSchema });

async function mailSignInCode({ email, language }) {
  const code = await issueSignInCode(email);
  const isSent = await sendMail({
    to: email,
    ...renderMail("signInCode", language, {
      code,
      validMinutes: CODE_VALID_MINUTES,
    }),
  });
  if (!isSent) {
    throw createCallableError("mail-not-sent", "SMTP delivery failed");
  }
}

/** Never looks the address up, so it cannot tell whether it has an account. */
export const requestSignInCode = definePublicCallable(
  { schema, secrets: [SMTP_PASSWORD] },
  async ({ input, ipAddress }) => {
    await runRateLimited(
      "requestSignInCode",
      { subject: input.email, ipAddress },
      () => mailSignInCode(input),
    );
    return {};
  },
);

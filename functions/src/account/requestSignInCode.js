import { z } from "zod";

import { definePublicCallable } from "../callables/defineCallable.js";
import { emailSchema, languageSchema } from "../callables/schemas.js";
import { SMTP_PASSWORD } from "../config/params.js";
import { renderMail } from "../mail/renderMail.js";
import { sendRequiredMail } from "../mail/sendRequiredMail.js";
import {
  assertBelowRateLimit,
  runRateLimited,
} from "../rateLimits/runRateLimited.js";
import { CODE_VALID_MINUTES, issueSignInCode } from "./signInCodes.js";

const schema = z.object({ email: emailSchema, language: languageSchema });

function mailSignInCode({ email, language }, code) {
  return sendRequiredMail({
    to: email,
    ...renderMail("signInCode", language, {
      code,
      validMinutes: CODE_VALID_MINUTES,
    }),
  });
}

/** Never queries Auth for `email`, which prevents account enumeration. */
export const requestSignInCode = definePublicCallable(
  { schema, secrets: [SMTP_PASSWORD] },
  async ({ input, ipAddress }) => {
    await assertBelowRateLimit("guessSignInCode", input.email);
    await runRateLimited(
      "requestSignInCode",
      { subject: input.email, ipAddress },
      () => issueSignInCode(input.email, (code) => mailSignInCode(input, code)),
    );
    return {};
  },
);

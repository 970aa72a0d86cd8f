import {
  defineBoolean,
  defineInt,
  defineSecret,
  defineString,
} from "firebase-functions/params";

export const DEPLOY_REGION = defineString("DEPLOY_REGION");
export const SMTP_HOST = defineString("SMTP_HOST");
export const SMTP_PORT = defineInt("SMTP_PORT", { default: 587 });
export const SMTP_USER = defineString("SMTP_USER");
export const SMTP_PASSWORD = defineSecret("SMTP_PASSWORD");
export const SMTP_REQUIRE_TLS = defineBoolean("SMTP_REQUIRE_TLS", {
  default: true,
});
export const MAIL_FROM = defineString("MAIL_FROM");
export const HELPDESK_EMAIL = defineString("HELPDESK_EMAIL");
export const RATE_LIMIT_PER_IP = defineInt("RATE_LIMIT_PER_IP", {
  default: 100,
});

import { writeFileSync } from "node:fs";

export const FUNCTION_SECRETS = { SMTP_PASSWORD: "local-inbox" };

/** Returns the emulators' values for the parameters in functions/.env.example. */
export function getFunctionParams({ ports }) {
  return {
    DEPLOY_REGION: "us-central1",
    SMTP_HOST: "127.0.0.1",
    SMTP_PORT: String(ports.smtp),
    SMTP_USER: "tidenote",
    SMTP_REQUIRE_TLS: "false",
    MAIL_FROM: "tidenote@example.org",
    HELPDESK_EMAIL: "helpdesk@example.org",
    RATE_LIMIT_PER_IP: "100000",
  };
}

function writeDotenvFile(path, values) {
  const lines = Object.entries(values).map(
    ([name, value]) => `${name}=${value}\n`,
  );
  writeFileSync(path, lines.join(""));
}

/** Writes the files from which the Functions emulator reads its settings. */
export function writeFunctionSettings(environment) {
  writeDotenvFile(
    `functions/.env.${environment.projectId}`,
    getFunctionParams(environment),
  );
  writeDotenvFile("functions/.secret.local", FUNCTION_SECRETS);
}

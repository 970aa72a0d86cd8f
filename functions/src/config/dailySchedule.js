export const DAILY_SCHEDULE = {
  schedule: "every day 03:00",
  timeZone: "Etc/UTC",
  timeoutSeconds: 1800,
  memory: "512MiB",
};

import dayjs from "dayjs";

const SESSION_MINUTES = 45;

/** Returns a session that started, if it has, at the Date `scheduledAt`. */
export function buildSessionDocument({
  therapistId,
  status,
  scheduledAt,
  ...fields
}) {
  const endedAt = dayjs(scheduledAt).add(SESSION_MINUTES, "minute").toDate();
  return {
    therapistId,
    activeTherapistId: therapistId,
    status,
    scheduledAt,
    startedAt: status === "scheduled" ? null : scheduledAt,
    endedAt: status === "ended" ? endedAt : null,
    agenda: "",
    videoUrl: null,
    ...fields,
  };
}

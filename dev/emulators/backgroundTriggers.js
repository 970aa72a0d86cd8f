/** The emulator starts a process for each trigger that runs at the same time. */
export async function setTriggersEnabled({ ports }, isEnabled) {
  const action = `${isEnabled ? "enable" : "disable"}BackgroundTriggers`;
  const response = await fetch(
    `http://127.0.0.1:${ports.hub}/functions/${action}`,
    { method: "PUT" },
  );
  if (!response.ok) {
    throw new Error(`${action} gave status ${response.status}`);
  }
}

/** Returns a function that expires the request deadlines that start after this call. */
export function controlDeadlines(timeouts) {
  const callbacks = new Set();
  timeouts.startDeadlineTimer = (onExpire) => {
    callbacks.add(onExpire);
    return () => callbacks.delete(onExpire);
  };

  return () => [...callbacks].forEach((onExpire) => onExpire());
}

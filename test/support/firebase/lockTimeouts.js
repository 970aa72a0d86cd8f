// For a query in a server transaction, the emulator locks every collection with
// that id, other tests' included. It aborts a request after 2 s behind a lock.
const LOCK_TIMEOUT_MESSAGE = "Transaction lock timeout";
const MAX_ATTEMPT_COUNT = 10;

async function isLockTimeout(response) {
  return (
    !response.ok &&
    (await response.clone().text()).includes(LOCK_TIMEOUT_MESSAGE)
  );
}

/** Repeats `sendRequest` after a lock timeout, which has written nothing. */
export async function retryOnLockTimeout(sendRequest) {
  for (let attempt = 1; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    const response = await sendRequest();
    if (!(await isLockTimeout(response))) {
      return response;
    }
  }
  return sendRequest();
}

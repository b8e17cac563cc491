/** Sends a request that is expected to fail. Returns, for example, `409 invalid_state`. */
export async function getFailure(client, path, body = {}, method = 'POST') {
  const response = await client.sendRequest(method, path, method === 'GET' ? undefined : body);
  return `${response.status} ${response.body.code}`;
}

/** The titles of the user's notifications about one record, sorted alphabetically. */
export async function listNotificationTitles(user, recordId) {
  const { items } = await user.get('/notifications?limit=1000');
  return items
    .filter((item) => item.recordId === recordId)
    .map((item) => item.title)
    .sort();
}

/** The sorted statuses of concurrent requests. */
export async function listStatuses(responsePromises) {
  const responses = await Promise.all(responsePromises);
  return responses.map((response) => response.status).sort();
}

export async function waitUntil(condition, timeoutMs = 15_000) {
  const deadlineMs = Date.now() + timeoutMs;
  while (!(await condition())) {
    if (Date.now() > deadlineMs) throw new Error(`condition is false after ${timeoutMs} ms: ${condition}`);
    await new Promise((resolve) => setTimeout(resolve, 20));
  }
}

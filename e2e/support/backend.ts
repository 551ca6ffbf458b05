import { randomInt } from 'node:crypto';

/** A distinct client address, so that rate limits do not carry over between tests. */
export function createClientHeaders() {
  return {
    'X-Forwarded-For': `2001:db8:${randomInt(9999)}:${randomInt(9999)}::1`,
  };
}

/** Arranges test data through the API and the dev controls. */
export function createBackend(apiUrl) {
  const clientHeaders = createClientHeaders();

  async function sendRequest(method, requestPath, { token, body } = {}) {
    const response = await fetch(apiUrl + requestPath, {
      method,
      headers: {
        ...clientHeaders,
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(
        `${method} ${requestPath} returned ${response.status}: ${text}`,
      );
    }
    return text ? JSON.parse(text) : undefined;
  }

  return {
    sendRequest,
    /** Returns `{ user, token }`. */
    createUser: (overrides = {}) =>
      sendRequest('POST', '/dev/users', { body: overrides }),
    advanceClock: durationMs =>
      sendRequest('POST', '/dev/clock/advance', { body: { durationMs } }),
    resetClock: () => sendRequest('POST', '/dev/clock/reset'),
    runJob: jobName => sendRequest('POST', `/dev/jobs/${jobName}`),
    runCommand: async (...commandArguments) =>
      (
        await sendRequest('POST', '/dev/commands', {
          body: { commandArguments },
        })
      ).output,
    async getLatestCode(recipient) {
      const messages = await sendRequest('GET', '/dev/messages');
      return messages.find(message => message.recipient === recipient)?.code;
    },
  };
}

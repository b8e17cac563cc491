/** Opens `GET /events`. `eventNames` grows until `closed` resolves. */
export async function openEventStream(user) {
  const response = await fetch(`${user.serverUrl}/events`, { headers: { authorization: `Bearer ${user.token}` } });
  const eventNames = [];

  async function readEvents() {
    for await (const text of response.body.pipeThrough(new TextDecoderStream())) {
      for (const [, name] of text.matchAll(/^event: (\w+)$/gm)) eventNames.push(name);
    }
  }

  return {
    eventNames,
    countInvalidations: () => eventNames.filter((name) => name === 'invalidation').length,
    closed: readEvents().catch(() => undefined),
  };
}

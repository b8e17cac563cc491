import type { PreparedRequest } from './route-cases/route-case';

/** An event stream never ends, so this closes it after the headers. */
async function openEventStream({ serverUrl, token }) {
  const response = await fetch(`${serverUrl}/events`, { headers: token ? { authorization: `Bearer ${token}` } : {} });
  await response.body.cancel();
  return { status: response.status, body: {} };
}

function formatQuery(query) {
  const entries = Object.entries(query).filter(([, value]) => value !== undefined);
  const formatValue = (value) => (typeof value === 'string' ? value : JSON.stringify(value));
  return new URLSearchParams(
    entries.flatMap(([name, values]) => [values].flat().map((value) => [name, formatValue(value)])),
  );
}

export function sendRouteRequest(client, route, { params, query = {}, body, file }: PreparedRequest) {
  if (route === 'GET /events') return openEventStream(client);
  const [method, pathPattern] = route.split(' ');
  const path = `${pathPattern.replace(/:(\w+)/g, (_match, name) => params[name])}?${formatQuery(query)}`;
  return file ? client.sendFile(path, file) : client.sendRequest(method, path, body);
}

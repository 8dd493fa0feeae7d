import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

/**
 * `request` is lost on the way to the server and `reply` on the way back. `portal` is a Wi-Fi sign-in page. A `late`
 * request fails for the app, and reaches the server at `deliverLate`.
 */
type Fault = 'request' | 'reply' | 'portal' | 'late';

type Answer = { status: number; body: object };

type Rule = { route: string; times: number; fault?: Fault; hold?: () => Promise<void>; answer?: Answer };

/** A loopback relay between the app and the real server. Routes are written as `POST /claims`. */
export async function startFlakyNetwork(serverUrl: string, isOnline: () => boolean) {
  const seen: { route: string; authorization?: string; body: string }[] = [];
  const rules: Rule[] = [];
  const lateRequests: (() => Promise<Response>)[] = [];

  const relay = createServer(async (request, response) => {
    const { method, url, headers } = request;
    const route = `${method} ${url}`;
    const respond = (status: number, text: string) =>
      response.writeHead(status, { 'content-type': 'application/json' }).end(text);
    try {
      const body = await buffer(request);
      if (!isOnline()) return response.destroy();
      seen.push({ route, authorization: headers.authorization, body: body.toString() });
      const rule = rules.find((one) => route.startsWith(one.route) && one.times-- > 0);
      if (rule?.fault === 'request') return response.destroy();
      if (rule?.answer) return respond(rule.answer.status, JSON.stringify(rule.answer.body));
      if (rule?.fault === 'portal') return response.end('<html>Accept our terms</html>');

      const passed = ['authorization', 'content-type'].flatMap((name) =>
        headers[name] ? [[name, headers[name]]] : [],
      );
      const forward = () =>
        fetch(serverUrl + url, { method, headers: passed, body: body.length > 0 ? body : undefined });
      if (rule?.fault === 'late') {
        lateRequests.push(forward);
        return response.destroy();
      }
      const reply = await forward();
      const text = await reply.text();
      await rule?.hold?.();
      if (rule?.fault === 'reply') return response.destroy();
      respond(reply.status, text);
    } catch {
      response.destroy();
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  const requests = (route: string) => seen.filter((request) => request.route.startsWith(route));
  return {
    url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    requests,
    count: (route: string) => requests(route).length,
    lose(fault: Fault, route: string, times = 1) {
      rules.push({ route, times, fault });
    },
    deliverLate: () => Promise.all(lateRequests.splice(0).map((forward) => forward())),
    /** Ends every fault that is still due. */
    mend: () => rules.splice(0),
    /** Answers in the server's place, as a newer or a troubled one would. */
    answer(route: string, status: number, body: object, times = 1) {
      rules.push({ route, times, answer: { status, body } });
    },
    /** The server acts on the next such request, and its reply waits for `release`. */
    holdReply(route: string) {
      let arrive = () => {};
      let release = () => {};
      const isHeld = new Promise<void>((resolve) => {
        arrive = resolve;
      });
      const released = new Promise<void>((resolve) => {
        release = resolve;
      });
      const hold = () => {
        arrive();
        return released;
      };
      rules.push({ route, times: 1, hold });
      return { isHeld, release };
    },
    stop() {
      relay.closeAllConnections();
      relay.close();
    },
  };
}

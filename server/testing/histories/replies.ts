import assert from 'node:assert/strict';
import type { Client } from '../client';
import type { Verdict } from './moneyModel';
import type { World } from './world';

export type Request = [sender: Client, method: string, path: string, body?: object];

type Expectation = {
  /** What is being tried. Each name is counted with each verdict that it meets. */
  tried: (string | false)[];
  verdict: Verdict;
  /** What an accepted request's reply holds. */
  fields?: object;
  twice?: boolean;
};

type Reply = Record<string, unknown>;

/** Sends the request, and holds the reply to the model. Gives the reply if the request was accepted. */
export async function expectReply(
  world: World,
  [sender, method, path, body]: Request,
  { tried, verdict, fields = {}, twice = false }: Expectation,
): Promise<Reply | undefined> {
  const copies = Array.from({ length: twice ? 2 : 1 }, () => sender.send<Reply>(method, path, body));
  const replies = await Promise.all(copies);
  for (const reply of replies) {
    const got = reply.status === 200 ? 'ok' : reply.body.code;
    assert.equal(got, verdict, `${method} ${path} gave ${got}, not ${verdict}`);
    if (verdict === 'ok') assert.deepEqual(reply.body, { ...reply.body, ...fields });
  }
  for (const name of tried) if (name) world.reached.add(`${name}: ${verdict}`);
  return verdict === 'ok' ? replies[0]?.body : undefined;
}

import type { ClaimRequest } from '../../../../src/utils/domain/schemas/submissionRequests';
import type { Account } from '../../account';
import type { TestServer } from '../../testServer';
import { useServer } from '../../useServer';
import type { Processes } from './processes';

type Request = [sender: Account, method: string, path: string, body?: unknown];

export type Racetrack = {
  server: TestServer;
  processes: Awaited<ReturnType<Processes['serve']>>[];
  /** Sends every request at once, by turns to each process, and counts the outcomes. */
  race(requests: Request[]): Promise<{ counts: Record<string, number>; winner: unknown }>;
};

const RACERS = 50;

export function forEachRacer<Made>(make: (index: number) => Made): Promise<Awaited<Made>[]> {
  return Promise.all(Array.from({ length: RACERS }, (_, index) => make(index)));
}

/** A claim whose three photos are one upload. */
export async function claimOf(shopper: Account, photo?: Uint8Array): Promise<ClaimRequest> {
  const photoKey = await shopper.upload(photo);
  return shopper.claimRequest({ receipt: { photoKey }, items: [{ upcPhotoKey: photoKey, datePhotoKey: photoKey }] });
}

/** Two processes on the storage of `server`, which only sets the scene. Give one whose scene they must not see half made. */
export async function twoProcesses({ serve, expectAuditToAgree }: Processes, scene?: TestServer): Promise<Racetrack> {
  const server = scene ?? (await useServer());
  const [one, other] = await Promise.all([serve(server.environment), serve(server.environment)]);

  const race: Racetrack['race'] = async (requests) => {
    const racers = requests.map(([account, ...request], index) => ({
      sender: account.at((index % 2 === 0 ? one : other).url),
      request,
    }));
    // With the connections already open, the requests arrive together.
    await Promise.all(racers.map(({ sender }) => sender.ok('GET', '/me')));
    const replies = await Promise.all(racers.map(({ sender, request }) => sender.send(...request)));
    await expectAuditToAgree(server.environment);
    const counts: Record<string, number> = {};
    for (const { status, body } of replies) {
      const outcome = status === 200 ? 'won' : body.code;
      counts[outcome] = (counts[outcome] ?? 0) + 1;
    }
    return { counts, winner: replies.find(({ status }) => status === 200)?.body };
  };
  return { server, race, processes: [one, other] };
}

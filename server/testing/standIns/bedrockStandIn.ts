import { createServer, type Http2Session } from 'node:http2';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { z } from 'zod';

const MOST_IMAGE_BYTES = 3_750_000;
const MOST_IMAGES = 20;

const imageSchema = z.object({
  format: z.enum(['jpeg', 'png', 'gif', 'webp']),
  source: z.object({ bytes: z.base64().refine((bytes) => Buffer.byteLength(bytes, 'base64') <= MOST_IMAGE_BYTES) }),
});

const imageBlock = z.object({ image: imageSchema });

const requestSchema = z.object({
  messages: z.tuple([
    z.object({
      role: z.literal('user'),
      content: z
        .tuple([imageBlock], z.union([imageBlock, z.object({ text: z.string() })]))
        .refine((blocks) => blocks.filter((block) => 'image' in block).length <= MOST_IMAGES),
    }),
  ]),
  toolConfig: z.object({
    tools: z.tuple([
      z.object({
        toolSpec: z.object({
          name: z.string(),
          inputSchema: z.object({ json: z.looseObject({ type: z.literal('object') }) }),
        }),
      }),
    ]),
  }),
});

type Request = z.infer<typeof requestSchema>;

/** `input` is what the model passes to the tool, and `text` is prose in its place. `after` holds the answer back. */
export type BedrockAnswer = { after?: Promise<unknown> } & (
  | { input: unknown; stopReason?: string }
  | { text: string; stopReason?: string }
  | { status: number; exception: string }
);

export type BedrockStandIn = {
  endpoint: string;
  requests: { path: string; image: Buffer; moreImages: Buffer[] }[];
  /** Sets the answer to every request from now on. At first the model reads nothing. */
  answerWith(answer: BedrockAnswer): void;
  stop(): Promise<void>;
};

function converseReply(answer: Exclude<BedrockAnswer, { status: number }>, request: Request): object {
  const { name } = request.toolConfig.tools[0].toolSpec;
  const content =
    'text' in answer
      ? [{ text: answer.text }]
      : [{ text: 'Here it is.' }, { toolUse: { toolUseId: 'use-1', name, input: answer.input } }];
  return {
    output: { message: { role: 'assistant', content } },
    stopReason: answer.stopReason ?? ('text' in answer ? 'end_turn' : 'tool_use'),
    usage: { inputTokens: 1, outputTokens: 1, totalTokens: 2 },
    metrics: { latencyMs: 1 },
  };
}

/** Bedrock's Converse on loopback, over HTTP/2 as the SDK speaks by default. */
export async function startBedrockStandIn(): Promise<BedrockStandIn> {
  const requests: BedrockStandIn['requests'] = [];
  const sessions = new Set<Http2Session>();
  let nextAnswer: BedrockAnswer = { text: 'I cannot read this.' };

  const server = createServer(async (incoming, response) => {
    const request = requestSchema.safeParse(await json(incoming).catch(() => null)).data;
    const answer = request ? nextAnswer : { status: 400, exception: 'ValidationException' };
    if (request) {
      const [image, ...moreImages] = request.messages[0].content.flatMap((block) =>
        'image' in block ? [Buffer.from(block.image.source.bytes, 'base64')] : [],
      );
      requests.push({ path: incoming.url, image: image as Buffer, moreImages });
    }
    await answer.after;
    if (response.stream.destroyed) return;
    const headers = { 'content-type': 'application/json' };
    if ('status' in answer) {
      response
        .writeHead(answer.status, { ...headers, 'x-amzn-errortype': answer.exception })
        .end('{"message":"Refused"}');
    } else {
      response.writeHead(200, headers).end(JSON.stringify(converseReply(answer, request as Request)));
    }
  });
  server.on('session', (session) => sessions.add(session));
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));

  return {
    endpoint: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    answerWith(answer) {
      nextAnswer = answer;
    },
    async stop() {
      for (const session of sessions) session.destroy();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}

/** Explicit credentials, so that the SDK never goes looking for real ones. */
export function clientConfigFor({ endpoint }: BedrockStandIn) {
  return { endpoint, region: 'us-east-1', credentials: { accessKeyId: 'test', secretAccessKey: 'test' } };
}

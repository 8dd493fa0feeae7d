import {
  floatAttribute,
  integerAttribute,
  integersAttribute,
  type Node,
  type OnnxGraph,
  type Weights,
} from './onnxGraph';

// As published, the models follow each convolution with eight small steps. Each walks the whole picture, and the
// runtime leaves its fast memory layout for them and comes back. These rewrites compute the same in fewer steps,
// all of which keep that layout.

type Affine = { steps: Node[]; scale: number; shift: number };

function affineAfter(graph: OnnxGraph, node: Node): Affine | null {
  const steps = graph.chainAfter(node, ['Mul', 'Add']);
  const [scale, shift] = steps?.flatMap((step) => graph.weightsOf(step)) ?? [];
  if (!steps || scale?.values.length !== 1 || shift?.values.length !== 1) return null;
  return { steps, scale: scale.values[0] as number, shift: shift.values[0] as number };
}

function kernelAndBias(graph: OnnxGraph, conv: Node): [Weights, Weights] {
  return graph.weightsOf(conv) as [Weights, Weights];
}

function setWeights(
  graph: OnnxGraph,
  conv: Node,
  scale: number,
  biasOf: (bias: number, channel: number) => number,
): void {
  const [kernel, bias] = kernelAndBias(graph, conv);
  conv.inputs[1] = graph.addWeights({ ...kernel, values: kernel.values.map((weight) => weight * scale) });
  conv.inputs[2] = graph.addWeights({ ...bias, values: bias.values.map(biasOf) });
}

/** `scale × input + shift`, as a convolution of one pixel and one channel at a time. */
function addAffine(graph: OnnxGraph, input: string, channels: number, scale: number, shift: number): string {
  const filled = (dims: number[], value: number): string =>
    graph.addWeights({ dims, values: new Float32Array(channels).fill(value) });
  const weights = [filled([channels, 1, 1, 1], scale), filled([channels], shift)];
  return graph.add('Conv', [input, ...weights], [integerAttribute('group', channels)]);
}

/** x × clip(x + 3, 0, 6) / 6, in its four steps. */
function hardSwishAfter(graph: OnnxGraph, conv: Node): Node[] | null {
  const add = graph.readersOf(conv).find(({ op }) => op === 'Add');
  const rest = add && graph.chainAfter(add, ['Clip', 'Mul', 'Div']);
  return add && rest ? [add, ...rest] : null;
}

/** Moves an affine step into the convolution after it. A wider kernel pads with zeros, which must not be shifted. */
function foldForward(graph: OnnxGraph, input: string, channels: number, { steps, scale, shift }: Affine): void {
  const [next] = graph.chainAfter(steps.at(-1) as Node, ['Conv']) ?? [];
  const kernel = next && kernelAndBias(graph, next)[0];
  if (!next || kernel?.dims[2] !== 1) {
    graph.replace(steps, addAffine(graph, input, channels, scale, shift));
    return;
  }
  const sumOf = (channel: number): number =>
    kernel.values.subarray(channel * channels, (channel + 1) * channels).reduce((sum, weight) => sum + weight, 0);
  setWeights(graph, next, scale, (bias, channel) => bias + shift * sumOf(channel));
  graph.replace(steps, input);
}

export function streamline(graph: OnnxGraph): void {
  for (const conv of graph.nodes.filter(({ op }) => op === 'Conv')) {
    const [result = ''] = conv.outputs;
    const before = affineAfter(graph, conv);
    if (!before) continue;
    setWeights(graph, conv, before.scale, (bias) => bias * before.scale + before.shift);
    graph.replace(before.steps, result);

    const swish = hardSwishAfter(graph, conv);
    const after = swish && affineAfter(graph, swish.at(-1) as Node);
    if (!swish || !after) continue;
    const channels = kernelAndBias(graph, conv)[1].values.length;
    // The runtime has the fast layout for a hard sigmoid only as the tail of a convolution.
    const slope = [floatAttribute('alpha', 1 / 6), floatAttribute('beta', 0.5)];
    const gate = graph.add('HardSigmoid', [addAffine(graph, result, channels, 1, 0)], slope);
    const product = graph.add('Mul', [result, gate]);
    graph.replace(swish, product);
    foldForward(graph, product, channels, after);
  }
}

/** Leaves the recogniser only the letters at `kept`, of the thousands in its last layer. */
export function keepLetters(graph: OnnxGraph, kept: number[]): void {
  const product = graph.nodes.findLast(({ op }) => op === 'MatMul') as Node;
  for (const step of [product, ...graph.readersOf(product)]) {
    const [{ dims, values }] = graph.weightsOf(step) as [Weights];
    const letters = dims.at(-1) as number;
    const narrowed = Float32Array.from(
      { length: (values.length / letters) * kept.length },
      (_, at) => values[Math.floor(at / kept.length) * letters + (kept[at % kept.length] as number)] as number,
    );
    step.inputs[1] = graph.addWeights({ dims: dims.with(-1, kept.length), values: narrowed });
  }
}

/** The recogniser was trained on lines of 32, 48 and 64 pixels, but published with a pooling step that fits only 48. */
export function acceptAnyHeight(graph: OnnxGraph): void {
  const pool = graph.nodes.find(({ op }) => op === 'AveragePool') as Node;
  pool.inputs = [graph.add('ReduceMean', pool.inputs, [integersAttribute('axes', [2])])];
  pool.attributes = [integersAttribute('kernel_shape', [1, 2]), integersAttribute('strides', [1, 2])];
}

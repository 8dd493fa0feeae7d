import protobuf from 'protobufjs';

/**
 * The fields of ONNX's file format that the bundled models need, with the numbers that onnx.proto gives them. The
 * fixed lengths of an input's sides are left out, so that the runtime takes pictures of any size.
 */
const SCHEMA = `
  syntax = "proto2";
  message Model { optional int64 irVersion = 1; optional Graph graph = 7; repeated bytes opsets = 8; }
  message Graph { repeated Node nodes = 1; optional string name = 2; repeated Value inputs = 11; repeated Value outputs = 12; }
  message Value { optional string name = 1; optional Type type = 2; }
  message Type { optional TensorType tensor = 1; }
  message TensorType { optional int32 element = 1; optional Shape shape = 2; }
  message Shape { repeated Length lengths = 1; }
  message Length { optional string name = 2; }
  message Node { repeated string inputs = 1; repeated string outputs = 2; optional string op = 4; repeated Attribute attributes = 5; }
  message Attribute {
    optional string name = 1; optional float f = 2; optional int64 i = 3; optional bytes s = 4; optional Tensor t = 5;
    repeated int64 ints = 8; optional int32 type = 20;
  }
  message Tensor { repeated int64 dims = 1; optional int32 type = 2; optional bytes data = 9; }
`;
const ModelFile = protobuf.parse(SCHEMA).root.lookupType('Model');
const FLOAT = 1;
const INTEGER = 2;
const TENSOR = 4;
const INTEGERS = 7;

type Tensor = { dims: number[]; type: number; data: Uint8Array };
type Attribute = { name: string; type: number; f?: number; i?: number; t?: Tensor; ints?: number[] };
export type Node = { op: string; inputs: string[]; outputs: string[]; attributes: Attribute[] };
export type Weights = { dims: number[]; values: Float32Array };

export function floatAttribute(name: string, f: number): Attribute {
  return { name, type: FLOAT, f };
}

export function integerAttribute(name: string, i: number): Attribute {
  return { name, type: INTEGER, i };
}

export function integersAttribute(name: string, ints: number[]): Attribute {
  return { name, type: INTEGERS, ints };
}

/** A model's steps, open for editing. The runtime puts them in order, and drops constants that nothing uses. */
export class OnnxGraph {
  readonly #model: { graph: { nodes: Node[] } };
  #added = 0;

  constructor(file: Uint8Array) {
    this.#model = ModelFile.toObject(ModelFile.decode(file), { longs: Number, arrays: true }) as {
      graph: { nodes: Node[] };
    };
  }

  toFile(): Uint8Array {
    return ModelFile.encode(this.#model).finish();
  }

  get nodes(): Node[] {
    return this.#model.graph.nodes;
  }

  readersOf({ outputs: [output = ''] }: Node): Node[] {
    return this.nodes.filter(({ inputs }) => inputs.includes(output));
  }

  /** The steps after `node`, if they are `ops` and each alone reads the one before it. */
  chainAfter(node: Node, ops: string[]): Node[] | null {
    const [op, ...rest] = ops;
    if (!op) return [];
    const [next, ...others] = this.readersOf(node);
    const tail = next?.op === op && others.length === 0 ? this.chainAfter(next, rest) : null;
    return next && tail ? [next, ...tail] : null;
  }

  /** The constants among a step's inputs, in order. */
  weightsOf({ inputs }: Node): Weights[] {
    return inputs.flatMap((input) => {
      const tensor = this.nodes.find(({ outputs }) => outputs[0] === input)?.attributes[0]?.t;
      return tensor ? [{ dims: tensor.dims, values: new Float32Array(new Uint8Array(tensor.data).buffer) }] : [];
    });
  }

  /** Adds a step, and gives the name of its result. */
  add(op: string, inputs: string[], attributes: Attribute[] = []): string {
    const output = `added_${this.#added++}`;
    this.nodes.push({ op, inputs, outputs: [output], attributes });
    return output;
  }

  addWeights({ dims, values }: Weights): string {
    const t = { dims, type: FLOAT, data: new Uint8Array(values.buffer) };
    return this.add('Constant', [], [{ name: 'value', type: TENSOR, t }]);
  }

  /** Takes out a run of steps. Whatever read the last one's result reads `result`. */
  replace(steps: Node[], result: string): void {
    const old = steps.at(-1)?.outputs[0];
    this.#model.graph.nodes = this.nodes.filter((node) => !steps.includes(node));
    for (const node of this.nodes) node.inputs = node.inputs.map((input) => (input === old ? result : input));
  }
}

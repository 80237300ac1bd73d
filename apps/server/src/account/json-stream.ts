/** A piece of a JSON text. */
export type Piece = string | Uint8Array;
export type Json = Iterable<Piece> | AsyncIterable<Piece>;

export const jsonValue = (value: unknown): Json => [JSON.stringify(value)];

/** Each field's JSON is read only when its turn comes. */
export async function* jsonObject(fields: Record<string, Json>): AsyncGenerator<Piece> {
  yield '{';
  for (const [index, [name, json]] of Object.entries(fields).entries()) {
    yield `${index > 0 ? ',\n' : ''}${JSON.stringify(name)}:`;
    yield* json;
  }
  yield '}';
}

export async function* jsonArray<Item>(
  items: AsyncIterable<Item>,
  write: (item: Item) => Json = jsonValue,
): AsyncGenerator<Piece> {
  let separator = '\n';
  yield '[';
  for await (const item of items) {
    yield separator;
    yield* write(item);
    separator = ',\n';
  }
  yield ']';
}

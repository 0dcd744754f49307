/**
 * A reply's whole body. It is read as a stream because on Android `arrayBuffer()` resolves with
 * whatever had arrived when the connection broke, where the stream fails.
 */
export async function readBody({ body, headers, type }: Response): Promise<Uint8Array> {
  const reader = body?.getReader();
  const pieces: Uint8Array[] = [];
  let size = 0;
  for (let next = await reader?.read(); next && !next.done; next = await reader?.read()) {
    pieces.push(next.value);
    size += next.value.length;
  }
  // The length is that of the packed body, and another origin's reply does not show its packing.
  const unpacked = type === 'cors' || headers.has('Content-Encoding');
  if (!unpacked && size < Number(headers.get('Content-Length')))
    throw new Error('The reply was cut off');

  const bytes = new Uint8Array(size);
  for (const piece of pieces.reverse()) bytes.set(piece, (size -= piece.length));
  return bytes;
}

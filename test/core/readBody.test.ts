import { readBody } from '@/services/readBody';

const reply = (length) =>
  new Response(ReadableStream.from([Uint8Array.of(1, 2), Uint8Array.of(3)]), {
    headers: { 'Content-Length': length },
  });

test('a body is joined from its pieces, and refused if it is shorter than promised', async () => {
  expect([...(await readBody(reply('3')))]).toEqual([1, 2, 3]);
  await expect(readBody(reply('4'))).rejects.toThrow('cut off');
});

/** Keeps what was handed to the user in `delivered`, as `{ name, mimeType, bytes }`. */
export function memoryOutbox() {
  const delivered = [];
  const discarded = [];
  return {
    delivered,
    discarded,
    async create(name, mimeType) {
      const pieces = [];
      return {
        append: async (bytes) => void pieces.push(Buffer.from(bytes)),
        deliver: async () => void delivered.push({ name, mimeType, bytes: Buffer.concat(pieces) }),
        discard: async () => void discarded.push(name),
      };
    },
  };
}

export const documentDoubles = () => ({ outbox: memoryOutbox() });

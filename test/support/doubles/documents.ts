import { documentCapacity } from '@/services/documents/capacity';

/** Keeps what was handed to the user in `delivered`, as `{ name, mimeType, bytes }`. */
export function memoryOutbox() {
  const delivered = [];
  const discarded = [];
  return {
    delivered,
    discarded,
    clear: async () => void delivered.splice(0),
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

/** Keeps the jobs that were handed to the user in `delivered`. */
function memoryPrinter() {
  const delivered = [];
  return {
    delivered,
    print: async (job) => ({
      deliver: async () => void delivered.push(job),
      discard: async () => {},
    }),
  };
}

export const documentDoubles = () => ({
  outbox: memoryOutbox(),
  printer: memoryPrinter(),
  documentCapacity,
});

import type { Client } from '@/types/records';
import { normalizeSearchText } from '@/utils/normalizeSearchText';

type IndexEntry = { client: Client; name: string; phoneDigits: string };

const PHONE_NUMBER_PATTERN = /^[\d\s+()-]+$/;

function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** Normalizes and sorts once, so that each keystroke only compares strings. */
export function buildClientSearchIndex(clients: readonly Client[]): IndexEntry[] {
  return clients
    .map((client) => ({
      client,
      name: normalizeSearchText(client.name),
      phoneDigits: extractDigits(client.phone ?? ''),
    }))
    .sort((first, second) => (first.name < second.name ? -1 : 1));
}

/**
 * Returns the clients whose name starts with `search`, then those whose name contains each of its
 * words or whose phone number contains it.
 */
export function searchClients(index: readonly IndexEntry[], search: string): Client[] {
  const text = normalizeSearchText(search);
  const words = text.split(' ');
  const digits = PHONE_NUMBER_PATTERN.test(text) ? extractDigits(text) : '';
  const matches = index.filter(
    ({ name, phoneDigits }) =>
      words.every((word) => name.includes(word)) || (digits && phoneDigits.includes(digits)),
  );
  return [
    ...matches.filter(({ name }) => name.startsWith(text)),
    ...matches.filter(({ name }) => !name.startsWith(text)),
  ].map(({ client }) => client);
}

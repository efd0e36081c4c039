import type { Client } from '@/types/records';
import { normalizeSearchText } from '@/utils/normalizeSearchText';

export type ClientSearchIndex = { client: Client; searchText: string }[];

/** Normalizes and sorts once, so that each keystroke only compares strings. */
export function buildClientSearchIndex(clients: readonly Client[]): ClientSearchIndex {
  return clients
    .map((client) => {
      const phoneDigits = client.phone?.replace(/\D/g, '') ?? '';
      return { client, searchText: `${normalizeSearchText(client.name)}\t${phoneDigits}` };
    })
    .sort((first, second) => (first.searchText < second.searchText ? -1 : 1));
}

/** Returns the clients whose name or phone number contains every word of `search`. */
export function searchClients(index: ClientSearchIndex, search: string): Client[] {
  const isPhoneNumber = /^[\d\s+()-]+$/.test(search);
  const words = normalizeSearchText(search).split(isPhoneNumber ? /\D/ : ' ');
  return index
    .filter(({ searchText }) => words.every((word) => searchText.includes(word)))
    .map(({ client }) => client);
}

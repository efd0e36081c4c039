import { ListRow } from '@/components/ui/ListRow';
import type { Client } from '@/types/records';

type Props = { client: Client; onSelect: (client: Client) => void };

export function ClientRow({ client, onSelect }: Props) {
  return (
    <ListRow
      icon="person-outline"
      title={client.name}
      detail={client.phone ?? undefined}
      onPress={() => onSelect(client)}
    />
  );
}

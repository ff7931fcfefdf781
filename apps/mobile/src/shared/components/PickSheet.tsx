import type { ReactNode } from 'react';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { List } from './Scroll';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  options: { id: string; title: string; detail?: string; icon?: IconName }[];
  /** Shown when there is nothing to pick. */
  empty: string;
  onPick(id: string): Promise<unknown>;
  onClose(): void;
}

export function PickSheet({ title, options, empty, onPick, onClose }: Props): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <List
        data={options}
        initialNumToRender={10}
        ListEmptyComponent={<AppText quiet>{empty}</AppText>}
        render={({ id, ...option }) => <ListRow {...option} onPress={() => onPick(id).finally(onClose)} />}
      />
    </Sheet>
  );
}

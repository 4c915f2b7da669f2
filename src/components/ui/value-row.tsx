import type { ReactElement } from 'react';
import { ListRow } from './list-row';
import { Text } from './text';

interface ValueRowProps {
  title: string;
  /** Null when the adapter or the car did not report it. */
  value: string | null;
}

/** A list row that shows a read-only value. */
export function ValueRow({ title, value }: ValueRowProps): ReactElement {
  return (
    <ListRow
      title={title}
      trailing={
        <Text
          tone="mutedForeground"
          selectable
          className="max-w-[60%] text-right"
        >
          {value ?? 'Not reported'}
        </Text>
      }
    />
  );
}

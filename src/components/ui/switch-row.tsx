import type { ReactElement } from 'react';
import { ListRow } from './list-row';
import { Switch } from './switch';

interface SwitchRowProps {
  /** Also the switch's label for screen readers. */
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({
  title,
  subtitle,
  isOn,
  onChange
}: SwitchRowProps): ReactElement {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={<Switch label={title} isOn={isOn} onChange={onChange} />}
    />
  );
}

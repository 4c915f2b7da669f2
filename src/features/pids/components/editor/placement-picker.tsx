import { useState, type ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { Button } from '../../../../components/ui/button';
import { Chip } from '../../../../components/ui/chip';
import { Field } from '../../../../components/ui/field';
import { TextField } from '../../../../components/ui/text-field';
import { GAUGE_STYLE_LABELS, GAUGE_STYLES } from '../../../../lib/gauge-style';
import type { PidFields } from '../../pid-fields';
import { usePids } from '../../pid-list.context';
import { getTabNames, isSameTab, type Placement } from '../../tab-field';
import { FieldPreview } from './field-preview';

const NEW_PLACEMENT: Placement = { tabName: '', style: null, position: null };

interface PlacementPickerProps {
  fields: PidFields;
  placements: Placement[];
  /** The placement to edit, or `placements.length` to add one. */
  index: number;
  onApply: (placements: Placement[]) => void;
}

export function PlacementPicker({
  fields,
  placements,
  index,
  onApply
}: PlacementPickerProps): ReactElement {
  const [draft, setDraft] = useState(placements[index] ?? NEW_PLACEMENT);
  const tabName = draft.tabName.trim();
  const before = placements.slice(0, index);
  const after = placements.slice(index + 1);
  const otherPlacements = [...before, ...after];
  const isTabUsed = (name: string): boolean =>
    otherPlacements.some(other => isSameTab(other.tabName, name));
  const freeTabNames = getTabNames(usePids()).filter(name => !isTabUsed(name));

  function updateDraft(changes: Partial<Placement>): void {
    setDraft({ ...draft, ...changes });
  }

  function handlePositionChange(text: string): void {
    const digits = text.replace(/\D/g, '');

    updateDraft({ position: digits === '' ? null : Number(digits) });
  }

  return (
    <>
      {/* Tall enough for every style, so that the chips do not move. */}
      <View className="min-h-48 items-center justify-center">
        <FieldPreview fields={fields} style={draft.style} />
      </View>
      <Field label="Style">
        <View className="flex-row flex-wrap gap-2">
          {[null, ...GAUGE_STYLES].map(style => (
            <Chip
              key={String(style)}
              label={style ? GAUGE_STYLE_LABELS[style] : 'Default style'}
              isSelected={style === draft.style}
              onPress={() => updateDraft({ style })}
            />
          ))}
        </View>
      </Field>
      <View className="flex-row gap-3">
        <TextField
          label="Tab"
          placeholder="New or existing"
          errorMessage={
            isTabUsed(tabName) ? 'The gauge is on this tab already.' : undefined
          }
          value={draft.tabName}
          onChangeText={text =>
            updateDraft({ tabName: text.replace(/[|;]/g, '') })
          }
          className="flex-2"
        />
        <TextField
          label="Position"
          placeholder="Next free"
          hint="0 is top left"
          keyboardType="number-pad"
          maxLength={3}
          value={String(draft.position ?? '')}
          onChangeText={handlePositionChange}
          className="flex-1"
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {freeTabNames.map(name => (
          <Chip
            key={name}
            label={name}
            aria-label={`${name} tab`}
            isSelected={isSameTab(name, tabName)}
            onPress={() => updateDraft({ tabName: name })}
            className="max-w-full"
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-2">
        {otherPlacements.length > 0 && index < placements.length && (
          <Button
            label="Remove from tab"
            variant="destructive"
            className="grow"
            onPress={() => onApply(otherPlacements)}
          />
        )}
        <Button
          label="Done"
          className="grow"
          disabled={tabName === '' || isTabUsed(tabName)}
          onPress={() => onApply([...before, { ...draft, tabName }, ...after])}
        />
      </View>
    </>
  );
}

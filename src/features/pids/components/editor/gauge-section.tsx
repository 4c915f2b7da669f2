import PlusIcon from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { View } from 'react-native-css/components';
import { Button } from '../../../../components/ui/button';
import { FormTextField } from '../../../../components/ui/form-text-field';
import { ListRow } from '../../../../components/ui/list-row';
import { Section } from '../../../../components/ui/section';
import { Sheet } from '../../../../components/ui/sheet';
import { GAUGE_STYLE_LABELS, GAUGE_STYLES } from '../../../../lib/gauge-style';
import type { SectionProps } from '../../hooks/use-pid-form';
import { formatTabField, parseTabField, type Placement } from '../../tab-field';
import { FieldPreview } from './field-preview';
import { FormNumberField } from './form-controls';
import { PlacementPicker } from './placement-picker';

const STYLE_NAMES = GAUGE_STYLES.join(', ');

function describePlacement({ style, position }: Placement): string {
  const styleLabel = style ? GAUGE_STYLE_LABELS[style] : 'Default style';

  return position === null ? styleLabel : `${styleLabel}, position ${position}`;
}

export function GaugeSection({ control, fields }: SectionProps): ReactElement {
  const { field } = useController({ control, name: 'tabField' });
  const { placements, hasUnknownStyle } = parseTabField(fields.tabField);
  // One past the last placement adds a new one.
  const [pickedIndex, setPickedIndex] = useState(0);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker(index: number): void {
    Keyboard.dismiss();
    setPickedIndex(index);
    setIsPickerOpen(true);
  }

  function applyPlacements(newPlacements: Placement[]): void {
    field.onChange(formatTabField(newPlacements));
    setIsPickerOpen(false);
  }

  return (
    <Section title="Gauge" className="gap-4 pt-2">
      <View className="flex-row gap-3">
        <FormNumberField control={control} name="rangeMin" label="Minimum" />
        <FormNumberField control={control} name="rangeMax" label="Maximum" />
      </View>
      <FormTextField
        control={control}
        name="tabField"
        label="Tab field"
        placeholder="Default"
        hint={
          hasUnknownStyle
            ? `Unknown style, so the default is used. The styles are ${STYLE_NAMES}.`
            : 'Type Tab|STYLE|position, or pick below.'
        }
        autoCapitalize="none"
      />
      <View className="flex-row flex-wrap items-start gap-3">
        <FieldPreview fields={fields} style={placements[0].style} />
        <View className="min-w-36 flex-1 gap-2">
          <View>
            {placements.map((placement, index) => (
              <ListRow
                key={placement.tabName}
                title={placement.tabName}
                subtitle={describePlacement(placement)}
                onPress={() => openPicker(index)}
              />
            ))}
          </View>
          <Button
            label="Add to a tab"
            icon={PlusIcon}
            variant="secondary"
            size="small"
            onPress={() => openPicker(placements.length)}
          />
        </View>
      </View>
      <Sheet
        title="Place the gauge"
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      >
        <PlacementPicker
          key={pickedIndex}
          fields={fields}
          placements={placements}
          index={pickedIndex}
          onApply={applyPlacements}
        />
      </Sheet>
    </Section>
  );
}

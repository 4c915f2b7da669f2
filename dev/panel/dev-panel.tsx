import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { View } from 'react-native-css/components';
import { Button } from '../../src/components/ui/button';
import { Pressable } from '../../src/components/ui/pressable';
import { Section } from '../../src/components/ui/section';
import { SegmentedControl } from '../../src/components/ui/segmented-control';
import { Sheet } from '../../src/components/ui/sheet';
import { SwitchRow } from '../../src/components/ui/switch-row';
import type { Firmware } from '../simulator/adapter/firmware';
import type { Simulator } from '../simulator/simulator';
import {
  FIRMWARE_OPTIONS,
  PANEL_ACTIONS,
  PANEL_TOGGLE_SECTIONS,
  type PanelToggle
} from './panel-scripts';

const BUTTON_GRID_CLASS_NAME = 'flex-row flex-wrap gap-2';

interface DevPanelProps {
  simulator: Simulator;
  onRestart: (data: 'demo' | 'empty') => void;
}

/** A handle in the screen's right gutter that opens the simulator's controls. */
export function DevPanel({
  simulator,
  onRestart
}: DevPanelProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [activeToggles, setActiveToggles] = useState<readonly PanelToggle[]>(
    []
  );
  const [firmware, setFirmware] = useState<Firmware>('upstream');

  function handleToggle(toggle: PanelToggle, isOn: boolean): void {
    toggle.apply(simulator, isOn);
    setActiveToggles(toggles =>
      isOn ? [...toggles, toggle] : toggles.filter(other => other !== toggle)
    );
  }

  function handleFirmwareChange(value: Firmware): void {
    simulator.setFirmware(value);
    setFirmware(value);
  }

  function renderButton(label: string, onPress: () => void): ReactElement {
    return (
      <Button
        key={label}
        label={label}
        variant="secondary"
        size="small"
        style={styles.gridButton}
        onPress={() => {
          setIsOpen(false);
          onPress();
        }}
      />
    );
  }

  return (
    <>
      {/* No wider than the gutter, so that it covers none of the app's controls. */}
      <Pressable
        aria-label="Open simulator controls"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <View className="bg-warning" style={styles.handleMark} />
      </Pressable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Simulator">
        <View className={BUTTON_GRID_CLASS_NAME}>
          {PANEL_ACTIONS.map(({ label, run }) =>
            renderButton(label, () => run(simulator))
          )}
        </View>
        <Section title="Erase and restart" className={BUTTON_GRID_CLASS_NAME}>
          {renderButton('With demo data', () => onRestart('demo'))}
          {renderButton('Empty install', () => onRestart('empty'))}
        </Section>
        <Section title="Firmware">
          <SegmentedControl
            label="Firmware"
            options={FIRMWARE_OPTIONS}
            value={firmware}
            onChange={handleFirmwareChange}
          />
        </Section>
        {PANEL_TOGGLE_SECTIONS.map(({ title, toggles }) => (
          <Section key={title} title={title}>
            {toggles.map(toggle => (
              <SwitchRow
                key={toggle.label}
                title={toggle.label}
                subtitle={toggle.hint}
                isOn={activeToggles.includes(toggle)}
                onChange={isOn => handleToggle(toggle, isOn)}
              />
            ))}
          </Section>
        ))}
      </Sheet>
    </>
  );
}

// The stylesheet is compiled from src/ alone, so it lacks classes for these.
const styles = StyleSheet.create({
  gridButton: { flexGrow: 1, flexBasis: '40%' },
  handle: {
    position: 'absolute',
    top: '50%',
    right: 0,
    width: 16,
    height: 80,
    alignItems: 'flex-end',
    justifyContent: 'center'
  },
  handleMark: {
    width: 6,
    height: 48,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8
  }
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { createPidDefinition, createVariable } from './pid-factory';

/** Gauge labels follow the samples by up to half a second. */
export const LABEL_DELAY_MS = 600;

/** `name` is the PID's name, without characters that are special in a pattern. */
export const getGauge = name =>
  screen.getByRole('button', { name: new RegExp(`^${name}, .* gauge$`) });

const getLabel = gauge => gauge.props.accessibilityLabel;

export const getGaugeLabel = name => getLabel(getGauge(name));

export const getGaugeFrame = name =>
  StyleSheet.flatten(getGauge(name).props.style);

/** Lists the gauges of the focused screen, in slot order. */
export const getGaugeNames = () =>
  screen
    .queryAllByRole('button', { name: / gauge$/ })
    .map(gauge => getLabel(gauge).split(',')[0]);

export const longPress = control =>
  act(async () => fireEvent(control, 'longPress'));

/** Creates "Gauge 1" to "Gauge N" on the Default tab. */
export function createNumberedPids(count) {
  return Array.from({ length: count }, (_, index) =>
    createPidDefinition({
      name: `Gauge ${index + 1}`,
      variable: createVariable(index)
    })
  );
}

import { screen } from '@testing-library/react-native';

export function expectVisibleRange(text) {
  expect(screen.getByLabelText('Visible range')).toHaveAccessibilityValue({
    text
  });
}

import { PortalProvider } from '@gorhom/portal';
import { render, screen } from '@testing-library/react-native';
import TrashIcon from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { ActionMenu } from '../../../src/components/ui/action-menu';
import { OverlayHost } from '../../../src/components/ui/overlay';
import { PALETTES } from '../../../src/theme/palette';
import { ThemeProvider } from '../../../src/theme/theme-provider';
import { pressButton } from '../../support/render-app';

test('the menu keeps its surface once it is positioned under its button', async () => {
  View.prototype.measureInWindow.mockImplementation(onMeasure =>
    onMeasure(300, 100, 48, 48)
  );
  render(
    <ThemeProvider colorScheme="dark">
      <PortalProvider>
        <ActionMenu
          label="Actions"
          actions={[{ label: 'Delete', icon: TrashIcon, onPress: jest.fn() }]}
        />
        <OverlayHost />
      </PortalProvider>
    </ThemeProvider>
  );
  await pressButton('Actions');

  expect(
    screen.UNSAFE_root.find(
      node => typeof node.type === 'string' && node.props.role === 'menu'
    )
  ).toHaveStyle({
    position: 'absolute',
    top: 148,
    backgroundColor: PALETTES.dark.card
  });
});

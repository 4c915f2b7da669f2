import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import { useRef, useState, type ReactElement } from 'react';
import {
  useWindowDimensions,
  type View as NativeView,
  type ViewStyle
} from 'react-native';
import { ScrollView, View } from 'react-native-css/components';
import { Icon, type LucideIcon } from './icon';
import { IconButton } from './icon-button';
import { Overlay } from './overlay';
import { Pressable } from './pressable';
import { Text } from './text';

const EDGE_MARGIN = 12;

export interface MenuAction {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  isDestructive?: boolean;
  disabled?: boolean;
}

interface ActionMenuProps {
  /** Names the menu's button for screen readers. */
  label: string;
  actions: readonly MenuAction[];
}

/** An ellipsis button that opens a short list of actions beside itself. */
export function ActionMenu({ label, actions }: ActionMenuProps): ReactElement {
  const windowSize = useWindowDimensions();
  const anchorRef = useRef<NativeView>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [position, setPosition] = useState<ViewStyle>({});

  function openMenu(): void {
    anchorRef.current?.measureInWindow((x, y, width, height) => {
      const right = Math.max(EDGE_MARGIN, windowSize.width - x - width);

      setPosition(
        y < windowSize.height / 2
          ? {
              right,
              top: y + height,
              maxHeight: windowSize.height - y - height - EDGE_MARGIN
            }
          : { right, bottom: windowSize.height - y, maxHeight: y - EDGE_MARGIN }
      );
    });
    setIsOpen(true);
  }

  return (
    <View ref={anchorRef} collapsable={false}>
      <IconButton label={label} icon={EllipsisIcon} onPress={openMenu} />
      {isOpen && (
        <Overlay onDismiss={() => setIsOpen(false)}>
          {/* On a phone, a ScrollView with a `style` loses its classes. */}
          <View
            role="menu"
            style={position}
            className="absolute max-w-[92%] min-w-56 rounded-lg border border-border bg-card"
          >
            <ScrollView contentContainerClassName="py-1">
              {actions.map(action => (
                <Pressable
                  key={action.label}
                  role="menuitem"
                  aria-label={action.label}
                  disabled={action.disabled}
                  onPress={() => {
                    setIsOpen(false);
                    action.onPress();
                  }}
                  className="min-h-12 flex-row items-center gap-3 px-4"
                >
                  <Icon
                    icon={action.icon}
                    tone={action.isDestructive ? 'danger' : 'mutedForeground'}
                    size={18}
                  />
                  <Text
                    weight="medium"
                    tone={action.isDestructive ? 'danger' : 'foreground'}
                    className="shrink"
                  >
                    {action.label}
                  </Text>
                </Pressable>
              ))}
            </ScrollView>
          </View>
        </Overlay>
      )}
    </View>
  );
}

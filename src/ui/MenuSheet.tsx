import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from './BottomSheet';
import { Icon, type IconComponent } from './Icon';
import { ListRow } from './ListRow';
import { spacing } from './tokens';

export interface MenuItem {
  icon: IconComponent;
  label: string;
  description?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface MenuSheetProps {
  isVisible: boolean;
  title: string;
  items: MenuItem[];
  onClose: () => void;
}

/** The chosen action runs after the menu has hidden, so it may present a system dialog. */
export function MenuSheet({
  items,
  ...sheetProps
}: MenuSheetProps): ReactElement {
  const chosenItem = useRef<MenuItem>(undefined);
  function runChosenAction(): void {
    chosenItem.current?.onPress();
    chosenItem.current = undefined;
  }
  return (
    <BottomSheet {...sheetProps} onHidden={runChosenAction}>
      <View style={styles.items}>
        {items.map(item => (
          <ListRow
            key={item.label}
            title={item.label}
            titleColor={item.isDestructive ? 'danger' : 'textPrimary'}
            subtitle={item.description}
            leading={
              <Icon
                icon={item.icon}
                color={item.isDestructive ? 'danger' : 'primary'}
              />
            }
            onPress={() => {
              chosenItem.current = item;
              sheetProps.onClose();
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  items: { marginHorizontal: -spacing.margin },
});

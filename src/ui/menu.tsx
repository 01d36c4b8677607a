import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IconName } from './icons';
import { ListRow } from './list-row';
import { SheetHeading } from './sheet';
import { TextScale } from './text-scale';
import { RADIUS, SPACE } from './theme';
import { useCanPresent } from './use-can-present';
import { useTheme } from './use-theme';

export type MenuItem = { icon: IconName; title: string; onPress(): unknown };

type Props = { title: string; items: readonly MenuItem[]; onClose(): void };

/** Actions within the thumb's reach. It is open for as long as it is rendered; a choice closes it. */
export function Menu({ title, items, onClose }: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  if (!useCanPresent()) return null;

  function choose(item: MenuItem) {
    onClose();
    return item.onPress();
  }

  return (
    <Modal transparent animationType="fade" onRequestClose={onClose}>
      <View
        aria-modal
        onAccessibilityEscape={onClose}
        style={[styles.fills, { backgroundColor: colors.scrim }]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={styles.fills}
        />
        <View
          style={[styles.panel, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}
        >
          <SheetHeading title={title} onClose={onClose} />
          <ScrollView contentContainerStyle={styles.items}>
            {/* A menu that opens from a footer isn't bound by the footer's limit. */}
            <TextScale>
              {items.map((item) => (
                <ListRow key={item.title} {...item} trailing={null} onPress={() => choose(item)} />
              ))}
            </TextScale>
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fills: { flex: 1 },
  panel: {
    maxHeight: '88%',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  items: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.l },
});

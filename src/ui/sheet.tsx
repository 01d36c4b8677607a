import { Modal, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Divider } from './divider';
import { Frame, type FrameProps } from './frame';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { Text } from './text';
import { TextScale } from './text-scale';
import { SPACE, TEXT_SCALE } from './theme';
import { useCanPresent } from './use-can-present';
import { useStrings } from './use-strings';
import { useTheme } from './use-theme';

type HeadingProps = { title: string; onClose(): void };

/** The system's sheet over the current screen. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, ...frame }: HeadingProps & FrameProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // A page sheet starts below the status bar on iOS, and fills the display on Android.
  const paddingTop = Platform.OS === 'ios' ? 0 : insets.top;
  if (!useCanPresent()) return null;

  return (
    <Modal presentationStyle="pageSheet" animationType="slide" onRequestClose={onClose}>
      <View
        aria-modal
        onAccessibilityEscape={onClose}
        style={[styles.fills, { backgroundColor: colors.background, paddingTop }]}
      >
        <SheetHeading closeFirst title={title} onClose={onClose} />
        <Divider />
        {/* A sheet that opens from a footer isn't bound by the footer's limit. */}
        <TextScale>
          <Frame {...frame} bottomInset={insets.bottom} />
        </TextScale>
      </View>
    </Modal>
  );
}

/** `closeFirst` puts the close button where a screen's header has it. */
export function SheetHeading({
  title,
  onClose,
  closeFirst,
}: HeadingProps & { closeFirst?: boolean }) {
  const { common } = useStrings();
  return (
    <Row style={[styles.heading, closeFirst && styles.closeFirst]}>
      <TextScale most={TEXT_SCALE.bar}>
        <Text role="heading" variant="title" numberOfLines={2} style={styles.fills}>
          {title}
        </Text>
      </TextScale>
      <IconButton icon="close" label={common.close} onPress={onClose} />
    </Row>
  );
}

const styles = StyleSheet.create({
  fills: { flex: 1 },
  heading: { padding: SPACE.s, paddingLeft: SPACE.l },
  closeFirst: { flexDirection: 'row-reverse', paddingLeft: SPACE.xs },
});

import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { Column } from './layout';
import { TextScale } from './text-scale';
import { BORDER, CONTENT_COLUMN, SIZE, SPACE, TEXT_SCALE } from './theme';
import { useTheme } from './use-theme';

export type FrameProps = {
  /** Pass false when the content scrolls itself, as a `List` does. It then gets no margins. */
  scrolls?: boolean;
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

type Props = FrameProps & {
  /** The height of the home bar, if the frame reaches under it. */
  bottomInset: number;
  /** The height of what lies between the frame and the bottom of the display. */
  bottomGap?: number;
};

/** The body and footer of a screen or a sheet. */
export function Frame({ scrolls = true, footer, bottomInset, bottomGap = 0, children }: Props) {
  const { colors } = useTheme();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[styles.fills, { paddingBottom: bottomInset }]}>
      {scrolls ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + SIZE.target}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[CONTENT_COLUMN, styles.body]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fills}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset + bottomGap }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[
            styles.footerEdge,
            { backgroundColor: colors.background, borderColor: colors.line },
          ]}
        >
          <Column style={[CONTENT_COLUMN, styles.footer]}>
            <TextScale most={TEXT_SCALE.bar}>{footer}</TextScale>
          </Column>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fills: { flex: 1 },
  body: { flexGrow: 1, padding: SPACE.l, gap: SPACE.l },
  footerEdge: { borderTopWidth: BORDER.thin },
  footer: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.m },
});

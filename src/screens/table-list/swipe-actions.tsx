import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import type { MenuItem } from '../../ui/menu';
import { SPACE } from '../../ui/theme';

type Props = { actions: readonly MenuItem[]; children: ReactNode };

/** Buttons that a swipe to the left uncovers. Screen readers get them from the card instead. */
export function SwipeActions({ actions, children }: Props) {
  const renderButtons = (swipeable: SwipeableMethods) => (
    <Row aria-hidden style={styles.buttons}>
      {actions.map(({ icon, title, onPress }) => (
        <Button
          key={title}
          fills
          kind={icon === 'delete' ? 'destructive' : 'secondary'}
          label={title}
          onPress={() => {
            swipeable.reset();
            return onPress();
          }}
        />
      ))}
    </Row>
  );

  return (
    <Swipeable
      overshootRight={false}
      containerStyle={styles.row}
      renderRightActions={(_progress, _offset, swipeable) => renderButtons(swipeable)}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: SPACE.m },
  buttons: { paddingLeft: SPACE.s },
});

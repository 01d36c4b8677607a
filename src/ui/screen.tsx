import { useNavigation } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, useLayoutEffect, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Frame, type FrameProps } from './frame';
import { StorageBanner } from './storage-banner';
import { TextScale } from './text-scale';
import { TEXT_SCALE } from './theme';

type Props = FrameProps & {
  title: string;
  /** An icon button or two for the native header. */
  headerRight?: ReactNode;
};

/** The root of every route's content. */
export function Screen({ title, headerRight, ...frame }: Props) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  // Undefined outside the tabs.
  const tabBarHeight = use(BottomTabBarHeightContext);

  useLayoutEffect(() => {
    navigation.setOptions({ title, headerRight: headerRight ? () => headerRight : undefined });
  }, [navigation, title, headerRight]);

  return (
    <>
      <TextScale most={TEXT_SCALE.bar}>
        <StorageBanner />
      </TextScale>
      <Frame
        {...frame}
        bottomInset={tabBarHeight === undefined ? insets.bottom : 0}
        bottomGap={tabBarHeight}
      />
    </>
  );
}

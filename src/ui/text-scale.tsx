import { createContext, use, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

const TextScaleContext = createContext(1);

type Props = {
  /** A limit from `TEXT_SCALE`. Without one, the phone's setting applies in full. */
  most?: number;
  children: ReactNode;
};

/** Gives the phone's text size to the text, icons and layouts inside. */
export function TextScale({ most = Infinity, children }: Props) {
  const { fontScale } = useWindowDimensions();
  const scale = Math.max(1, Math.min(fontScale, most));
  return <TextScaleContext value={scale}>{children}</TextScaleContext>;
}

/** How many times its usual size body text is here. Smaller text keeps the usual layout. */
export function useTextScale(): number {
  return use(TextScaleContext);
}

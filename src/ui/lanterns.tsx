import { G, Path, Rect, Svg } from 'react-native-svg';
import { useTheme } from './use-theme';

const HOOKS = [
  { x: 44, y: 17, lit: false },
  { x: 100, y: 22, lit: true },
  { x: 156, y: 17, lit: false },
];

/** Three festival lanterns on a cord. */
export function Lanterns() {
  const { colors } = useTheme();
  return (
    <Svg width={200} height={104} viewBox="0 0 200 104" aria-hidden>
      <G stroke={colors.accent} strokeWidth={2} strokeLinecap="round" fill="none">
        <Path d="M2 6Q100 38 198 6" />
        {HOOKS.map(({ x, y, lit }) => (
          <G key={x} transform={`translate(${x} ${y})`}>
            <Path d="M0 0v8M0 68v10" />
            <Rect
              x={-21}
              y={12}
              width={42}
              height={52}
              rx={19}
              fill={lit ? colors.accent : colors.surface}
            />
            <Path
              d="M-14 23h28M-17 33h34M-17 43h34M-14 53h28"
              stroke={lit ? colors.onAccent : colors.accent}
              strokeWidth={1}
            />
            <Path d="M-9 8h18v5h-18zM-9 63h18v5h-18z" fill={colors.accent} strokeLinejoin="round" />
          </G>
        ))}
      </G>
    </Svg>
  );
}

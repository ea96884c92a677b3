import { G, Path, Rect, Svg } from 'react-native-svg';

import { logoColors } from '../../theme/colors';

type Props = { size: number };

/** The same drawing as assets/logo.svg. */
export function Logo({ size }: Props) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={24} fill={logoColors.background} />
      <G fill="none" stroke={logoColors.foreground} strokeLinecap="round" strokeLinejoin="round">
        <Path
          strokeWidth={5.5}
          opacity={0.78}
          d="M20 36v-6a10 10 0 0 1 10-10h6M60 20h6a10 10 0 0 1 10 10v6M76 60v6a10 10 0 0 1-10 10h-6M36 76h-6a10 10 0 0 1-10-10v-6"
        />
        <Path strokeWidth={8} d="M34 49l10 10 19-21" />
      </G>
    </Svg>
  );
}

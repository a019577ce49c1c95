import Svg, { Path, Rect } from 'react-native-svg';

import { logoColors } from '@/theme';

/** The Kinstay mark: a roof over two calendar bars. */
export function Logo({ size = 30 }: { size?: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={15} fill={logoColors.background} />
      <Path
        d="M13 30 32 14 51 30"
        fill="none"
        stroke={logoColors.roof}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect x={16} y={34} width={22} height={7} rx={3.5} fill={logoColors.roof} />
      <Rect x={26} y={44} width={22} height={7} rx={3.5} fill={logoColors.accent} />
    </Svg>
  );
}

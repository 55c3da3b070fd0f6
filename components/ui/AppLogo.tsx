import type { ReactElement } from "react";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import { LOGO } from "../../src/ui/logo";

export function AppLogo({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={LOGO.cornerRadius} fill={LOGO.backgroundColor} />
      <Path
        d={LOGO.tracePath}
        fill="none"
        stroke={LOGO.color}
        strokeWidth={LOGO.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle {...LOGO.dot} fill={LOGO.color} />
    </Svg>
  );
}

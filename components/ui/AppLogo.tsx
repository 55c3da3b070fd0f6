import type { ReactElement } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import { LOGO } from "../../src/ui/logo";

interface Props {
  size: number;
  backgroundColor?: string;
}

export function AppLogo({ size, backgroundColor = LOGO.backgroundColor }: Props): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={LOGO.cornerRadius} fill={backgroundColor} />
      {LOGO.strokes.map(({ path, width, opacity }) => (
        <Path
          key={path}
          d={path}
          fill="none"
          stroke={LOGO.color}
          strokeWidth={width}
          strokeOpacity={opacity}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}

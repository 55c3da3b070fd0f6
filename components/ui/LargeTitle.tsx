import type { ReactElement } from "react";
import { AppText } from "./AppText";

/** The header of a tab. */
export function LargeTitle({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="display" role="heading">
      {children}
    </AppText>
  );
}

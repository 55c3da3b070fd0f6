import type { ReactElement } from "react";
import { TARGET_SIZES } from "../../src/ui/tokens";
import { AppText } from "./AppText";
import { Row } from "./Stack";

/** The header of a tab. It is as high as a button, so it sits alike with or without one beside it. */
export function LargeTitle({ children }: { children: string }): ReactElement {
  return (
    <Row style={{ minHeight: TARGET_SIZES.standard }}>
      <AppText variant="display" role="heading">
        {children}
      </AppText>
    </Row>
  );
}

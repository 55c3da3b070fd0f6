import type { ReactElement } from "react";
import { createStylesHook } from "../../src/ui/appearance";
import { RADII, SPACING } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";
import { BulletList } from "../ui/BulletList";
import { Column } from "../ui/Stack";

export function ProhibitionList({
  title,
  items,
}: {
  title: string;
  items: string[];
}): ReactElement {
  const styles = useStyles();

  return (
    <Column gap="xs" style={styles.box}>
      <AppText variant="label" tone="danger">
        {title}
      </AppText>
      <BulletList items={items} variant="detail" bulletTone="danger" gap="none" />
    </Column>
  );
}

const useStyles = createStylesHook(({ theme }) => ({
  box: {
    backgroundColor: theme.tones.danger.tint,
    borderColor: `${theme.tones.danger.graphic}26`,
    borderRadius: RADII.badge + 2,
    borderWidth: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
}));

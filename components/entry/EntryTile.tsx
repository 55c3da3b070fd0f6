import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Tone } from "../../src/ui/themes";
import { SPACING, TARGET_SIZES } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";
import { useSurfaceStyles } from "../ui/Card";
import type { IconName } from "../ui/Icon";
import { IconBadge } from "../ui/IconBadge";
import { Touchable } from "../ui/Touchable";

interface Props {
  icon: IconName;
  tone?: Tone;
  label: string;
  onPress: () => unknown;
}

/** One kind of entry in a sheet's grid. */
export function EntryTile({ icon, tone, label, onPress }: Props): ReactElement {
  const surfaces = useSurfaceStyles();
  return (
    <Touchable aria-label={label} style={[surfaces.tile, styles.tile]} onPress={onPress}>
      <IconBadge icon={icon} tone={tone} size={36} />
      <AppText variant="detail" weight="bold">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    flexDirection: "row",
    gap: SPACING.sm,
    minHeight: TARGET_SIZES.gloved,
    paddingVertical: SPACING.xs,
  },
});

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { RhythmCode } from "../../src/clinical/rhythms";
import type { StripId } from "../../src/ecg/strips";
import { useAppSelector } from "../../src/store/hooks";
import { selectAreHintsHidden } from "../../src/store/selectors/sessionSelectors";
import { createStylesHook } from "../../src/ui/appearance";
import { SPACING, TARGET_SIZES } from "../../src/ui/tokens";
import { useLiveLayout } from "../live/useLiveLayout";
import { EcgStrip } from "../protocols/EcgStrip";
import { getRhythmTone } from "../session/eventStyles";
import { AppText } from "../ui/AppText";
import { useSurfaceStyles } from "../ui/Card";
import { Touchable } from "../ui/Touchable";

interface Props {
  rhythm: RhythmCode;
  stripId: StripId;
  /** Replaces the rhythm's name. */
  label?: string;
  onPress: (rhythm: RhythmCode) => void;
}

/** A rhythm chosen by its strip. */
export function RhythmOption({ rhythm, stripId, label, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const surfaces = useSurfaceStyles();
  const { isCompact } = useLiveLayout();
  const areHintsHidden = useAppSelector(selectAreHintsHidden);

  return (
    <Touchable
      style={[
        surfaces.tile,
        styles.option,
        areHintsHidden && styles.nameOnly,
        rhythm === "organized" && styles.pulseOption,
      ]}
      onPress={() => onPress(rhythm)}
    >
      <AppText
        variant={isCompact ? "footnote" : "detail"}
        weight="bold"
        tone={rhythm === "organized" ? "success" : undefined}
      >
        {label ?? t(`rhythms.${rhythm}.name`)}
      </AppText>
      {!areHintsHidden && (
        <EcgStrip stripId={stripId} tone={getRhythmTone(rhythm)} height={isCompact ? 30 : 48} />
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ theme }) => ({
  option: {
    gap: SPACING.xs,
    justifyContent: "space-between",
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  nameOnly: { alignItems: "center", justifyContent: "center", minHeight: TARGET_SIZES.gloved },
  pulseOption: {
    backgroundColor: theme.tones.success.tint,
    borderColor: `${theme.tones.success.graphic}44`,
  },
}));

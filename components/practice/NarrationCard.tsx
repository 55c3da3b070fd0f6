import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { describeNarration } from "../../src/format/describePractice";
import { useAppSelector } from "../../src/store/hooks";
import { selectSimulation } from "../../src/store/selectors/practiceSelectors";
import { SPACING } from "../../src/ui/tokens";
import { useLiveLayout } from "../live/useLiveLayout";
import { AppText } from "../ui/AppText";
import { useSurfaceStyles } from "../ui/Card";
import { IconBadge } from "../ui/IconBadge";
import { Row } from "../ui/Stack";
import { useAnnouncement } from "../ui/useAnnouncement";

export function NarrationCard({ isCompact }: { isCompact: boolean }): ReactElement {
  const { t } = useTranslation();
  const surfaces = useSurfaceStyles();
  const { isScrolling } = useLiveLayout();
  const text = useAppSelector((state) => {
    const simulation = selectSimulation(state);
    return simulation && describeNarration(simulation, t);
  });
  useAnnouncement(text);

  return (
    <Row style={[surfaces.tile, styles.card, { minHeight: isCompact ? 60 : 92 }]}>
      {!isCompact && !isScrolling && <IconBadge icon="chatbubble-outline" size={32} />}
      <AppText variant={isCompact ? "footnote" : "detail"}>{text}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 0, paddingVertical: SPACING.xs } });

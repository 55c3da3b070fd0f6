import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ScreenLayout } from "../../components/layout/ScreenLayout";
import { EcgStrip } from "../../components/protocols/EcgStrip";
import { useOpenProtocol } from "../../components/protocols/useProtocolNavigation";
import { AppText } from "../../components/ui/AppText";
import { Banner } from "../../components/ui/Banner";
import { useSurfaceStyles } from "../../components/ui/Card";
import { Icon } from "../../components/ui/Icon";
import { ItemLayout } from "../../components/ui/ItemLayout";
import { LargeTitle } from "../../components/ui/LargeTitle";
import { Touchable } from "../../components/ui/Touchable";
import { joinTextParts } from "../../src/format/joinTextParts";
import { useTheme } from "../../src/ui/appearance";
import { SPACING } from "../../src/ui/tokens";

const PROTOCOL_CARDS = [
  { protocolId: "cardiacArrest", icon: "flash", tone: "danger", stripId: "vf" },
  { protocolId: "tachycardia", icon: "trending-up", tone: "warning", stripId: "svt" },
  { protocolId: "bradycardia", icon: "trending-down", tone: "primary", stripId: "completeBlock" },
  { protocolId: "postRosc", icon: "heart", tone: "success", stripId: "sinus" },
] as const;

export function ProtocolsScreen(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const surfaces = useSurfaceStyles();
  const openProtocol = useOpenProtocol();

  return (
    <ScreenLayout header={<LargeTitle>{t("common.tabs.protocols")}</LargeTitle>}>
      <Banner
        tone="primary"
        icon="body-outline"
        title={t("protocols.unsure")}
        message={t("protocols.summaries.assessment")}
        onPress={() => openProtocol("assessment")}
      />
      {PROTOCOL_CARDS.map(({ protocolId, icon, tone, stripId }) => (
        <Touchable
          key={protocolId}
          style={[surfaces.card, styles.card]}
          onPress={() => openProtocol(protocolId)}
        >
          <ItemLayout
            icon={icon}
            tone={tone}
            title={t(`protocols.names.${protocolId}`)}
            subtitle={t(`protocols.summaries.${protocolId}`)}
            trailing={<Icon name="chevron-forward" color={theme.secondaryText} size={18} />}
          />
          <EcgStrip stripId={stripId} tone={tone} height={46} />
        </Touchable>
      ))}
      <AppText variant="caption" tone="neutral" align="center">
        {joinTextParts([t("protocols.edition"), t("protocols.schematic")])}
      </AppText>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingTop: SPACING.xs } });

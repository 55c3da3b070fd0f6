import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ScreenLayout } from "../../components/layout/ScreenLayout";
import { EcgStrip } from "../../components/protocols/EcgStrip";
import { useOpenProtocol } from "../../components/protocols/useProtocolNavigation";
import { AppText } from "../../components/ui/AppText";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { Icon } from "../../components/ui/Icon";
import { ItemLayout } from "../../components/ui/ItemLayout";
import { LargeTitle } from "../../components/ui/LargeTitle";
import { Column, Row } from "../../components/ui/Stack";
import { Touchable } from "../../components/ui/Touchable";
import { joinTextParts } from "../../src/format/joinTextParts";
import { useTheme } from "../../src/ui/appearance";
import { SPACING, TARGET_SIZES } from "../../src/ui/tokens";

const PROTOCOL_CARDS = [
  { protocolId: "cardiacArrest", icon: "flash", tone: "danger", stripId: "vf" },
  { protocolId: "tachycardia", icon: "trending-up", tone: "warning", stripId: "svt" },
  { protocolId: "bradycardia", icon: "trending-down", tone: "primary", stripId: "completeBlock" },
  { protocolId: "postRosc", icon: "heart", tone: "success", stripId: "sinus" },
] as const;

export function ProtocolsScreen(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigation = useNavigation();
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
        <Card key={protocolId} style={styles.card}>
          <Touchable onPress={() => openProtocol(protocolId)}>
            <ItemLayout
              icon={icon}
              tone={tone}
              title={t(`protocols.names.${protocolId}`)}
              subtitle={t(`protocols.summaries.${protocolId}`)}
              trailing={<Icon name="chevron-forward" color={theme.secondaryText} size={18} />}
            />
          </Touchable>
          <Row gap="md">
            <Column grows>
              <EcgStrip stripId={stripId} tone={tone} height={TARGET_SIZES.standard} />
            </Column>
            <Button
              label={t("algorithms.name")}
              aria-label={`${t("algorithms.name")}, ${t(`protocols.names.${protocolId}`)}`}
              icon="git-network-outline"
              variant="tinted"
              size="small"
              onPress={() => navigation.navigate("Algorithm", { algorithmId: protocolId })}
            />
          </Row>
        </Card>
      ))}
      <AppText variant="caption" tone="neutral" align="center">
        {joinTextParts([t("protocols.edition"), t("protocols.schematic")])}
      </AppText>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACING.md, paddingTop: SPACING.xs },
});

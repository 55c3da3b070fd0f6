import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScreenLayout } from "../../components/layout/ScreenLayout";
import { AppText } from "../../components/ui/AppText";
import { Button } from "../../components/ui/Button";
import { useSurfaceStyles } from "../../components/ui/Card";
import { FontScaleLimit } from "../../components/ui/FontScaleLimit";
import { Icon } from "../../components/ui/Icon";
import { Column, Row } from "../../components/ui/Stack";
import { TitleBar } from "../../components/ui/TitleBar";
import { Touchable } from "../../components/ui/Touchable";
import { type Reference, REFERENCES } from "../../src/references/references";
import { useServices } from "../../src/services/ServicesContext";
import { useAppDispatch } from "../../src/store/hooks";
import { toastRequested } from "../../src/store/slices/toastSlice";
import { useTheme } from "../../src/ui/appearance";
import type { RouteProps } from "../navigation/routes";

/** Lists every cited work, or only those behind one protocol. */
export function ReferencesScreen({ navigation, route }: RouteProps<"References">): ReactElement {
  const { t } = useTranslation();
  const { protocolId } = route.params;
  const references = REFERENCES.filter(
    (reference) => !protocolId || reference.protocolIds.includes(protocolId),
  );
  const overline = protocolId ? t(`protocols.names.${protocolId}`) : t("settings.about");

  return (
    <ScreenLayout
      header={<TitleBar overline={overline} title={t("protocols.references.title")} />}
      scrollResetKey={protocolId}
    >
      <AppText variant="detail" tone="neutral">
        {t("protocols.references.intro")}
      </AppText>
      {references.map((reference) => (
        <ReferenceCard key={reference.id} reference={reference} />
      ))}
      {protocolId && (
        <Button
          label={t("protocols.references.showAll")}
          variant="tinted"
          onPress={() => navigation.setParams({ protocolId: undefined })}
        />
      )}
    </ScreenLayout>
  );
}

function ReferenceCard({ reference }: { reference: Reference }): ReactElement {
  const theme = useTheme();
  const surfaces = useSurfaceStyles();
  const services = useServices();
  const dispatch = useAppDispatch();

  async function openDoi(): Promise<void> {
    try {
      await services.openUrl(`https://doi.org/${reference.doi}`);
    } catch {
      dispatch(toastRequested("linkFailed"));
    }
  }

  return (
    <Touchable role="link" style={surfaces.card} onPress={openDoi}>
      <Column gap="xs">
        <AppText variant="detail" weight="bold">
          {reference.title}
        </AppText>
        <AppText variant="footnote" tone="neutral">
          {reference.authors} {reference.source}
        </AppText>
      </Column>
      <Row>
        <Icon name="open-outline" color={theme.tones.primary.text} size={16} />
        <FontScaleLimit maxScale={1}>
          <AppText variant="footnote" weight="bold" tone="primary">
            doi:{reference.doi}
          </AppText>
        </FontScaleLimit>
      </Row>
    </Touchable>
  );
}

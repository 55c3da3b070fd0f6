import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OfficialLabel } from "../../components/drugs/OfficialLabel";
import { RegimenCard } from "../../components/drugs/RegimenCard";
import { ScreenLayout } from "../../components/layout/ScreenLayout";
import { AppText } from "../../components/ui/AppText";
import { TitleBar } from "../../components/ui/TitleBar";
import { DRUGS } from "../../src/drugs/drugs";
import { getRegimenIdsOfDrug } from "../../src/drugs/regimens";
import { useAppSelector } from "../../src/store/hooks";
import type { RouteProps } from "../navigation/routes";

/** One card per regimen. The regimen that a protocol linked to comes first. */
export function DrugDetailScreen({ route }: RouteProps<"DrugDetail">): ReactElement {
  const { t } = useTranslation();
  const { drugId, regimenId: linkedRegimenId } = route.params;
  const { name, drugClass, aliases, labelSearchName } = DRUGS[drugId];
  const isChinese = useAppSelector((state) => state.settings.language === "zh-Hant");
  const shownAliases = aliases.filter((alias) => isChinese || /^[a-z]/i.test(alias));
  const otherRegimenIds = getRegimenIdsOfDrug(drugId).filter(
    (regimenId) => regimenId !== linkedRegimenId,
  );

  return (
    <ScreenLayout header={<TitleBar overline={t(`drugs.classes.${drugClass}`)} title={name} />}>
      {linkedRegimenId && <RegimenCard regimenId={linkedRegimenId} />}
      {otherRegimenIds.map((regimenId) => (
        <RegimenCard key={regimenId} regimenId={regimenId} />
      ))}
      <OfficialLabel labelSearchName={labelSearchName} />
      {shownAliases.length > 0 && (
        <AppText variant="footnote" tone="neutral" align="center">
          {t("drugs.alsoKnownAs", { names: shownAliases.join(t("common.listSeparator")) })}
        </AppText>
      )}
    </ScreenLayout>
  );
}

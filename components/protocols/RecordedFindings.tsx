import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isCircumstanceId } from "../../src/clinical/findings";
import { describeFinding } from "../../src/format/describeEvent";
import { joinTextParts } from "../../src/format/joinTextParts";
import { useAppSelector } from "../../src/store/hooks";
import { selectProtocolPatient } from "../../src/store/selectors/protocolSelectors";
import { Banner } from "../ui/Banner";

/** The findings on record. It opens the list in which each can be withdrawn. */
export function RecordedFindings(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const findingIds = useAppSelector(selectProtocolPatient)?.findingIds ?? [];
  if (findingIds.length === 0) return null;

  return (
    <Banner
      tone="warning"
      icon="clipboard-outline"
      title={t("protocols.onRecord")}
      message={joinTextParts(findingIds.map((findingId) => describeFinding(findingId, t)))}
      onPress={() =>
        navigation.navigate("Causes", {
          listId: findingIds.every(isCircumstanceId) ? "circumstances" : "history",
        })
      }
    />
  );
}

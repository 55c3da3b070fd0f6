import { Fragment, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { DrugListItem } from "../../components/drugs/DrugListItem";
import { SearchResults } from "../../components/drugs/SearchResults";
import { ScreenLayout } from "../../components/layout/ScreenLayout";
import { IconButton } from "../../components/ui/IconButton";
import { LargeTitle } from "../../components/ui/LargeTitle";
import { ListCard } from "../../components/ui/ListCard";
import { SectionLabel } from "../../components/ui/SectionLabel";
import { TextField } from "../../components/ui/TextField";
import { DRUG_CLASSES, DRUG_IDS, DRUGS } from "../../src/drugs/drugs";
import { getRegimenIdsOfDrug } from "../../src/drugs/regimens";
import { useAppearance } from "../../src/ui/appearance";

export function DrugsScreen(): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useAppearance();
  const [query, setQuery] = useState("");
  const clearQuery = (): void => setQuery("");

  return (
    <ScreenLayout header={<LargeTitle>{t("common.tabs.drugs")}</LargeTitle>}>
      <TextField
        icon="search"
        label={t("drugs.searchLabel")}
        placeholder={t(isLargeText ? "drugs.search" : "drugs.searchPlaceholder")}
        value={query}
        onChangeText={setQuery}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        action={
          query !== "" && (
            <IconButton icon="close" label={t("drugs.clearSearch")} onPress={clearQuery} />
          )
        }
      />
      {query.trim() === "" ? (
        <DrugsByClass />
      ) : (
        <SearchResults query={query} onClear={clearQuery} />
      )}
    </ScreenLayout>
  );
}

function DrugsByClass(): ReactElement[] {
  const { t } = useTranslation();

  return DRUG_CLASSES.map((drugClass) => (
    <Fragment key={drugClass}>
      <SectionLabel>{t(`drugs.classes.${drugClass}`)}</SectionLabel>
      <ListCard>
        {DRUG_IDS.filter((drugId) => DRUGS[drugId].drugClass === drugClass)
          .flatMap((drugId) => getRegimenIdsOfDrug(drugId).slice(0, 1))
          .map((regimenId) => (
            <DrugListItem key={regimenId} regimenId={regimenId} />
          ))}
      </ListCard>
    </Fragment>
  ));
}

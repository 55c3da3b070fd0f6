import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { DrugListItem } from "../../components/drugs/DrugListItem";
import { ScreenLayout } from "../../components/layout/ScreenLayout";
import { Button } from "../../components/ui/Button";
import { IconButton } from "../../components/ui/IconButton";
import { LargeTitle } from "../../components/ui/LargeTitle";
import { ListCard } from "../../components/ui/ListCard";
import { MessagePanel } from "../../components/ui/MessagePanel";
import { TextField } from "../../components/ui/TextField";
import { searchDrugs } from "../../src/search/searchDrugs";

export function DrugsScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const drugIds = searchDrugs(query);

  return (
    <ScreenLayout header={<LargeTitle>{t("common.tabs.drugs")}</LargeTitle>}>
      <TextField
        icon="search"
        label={t("drugs.searchLabel")}
        placeholder={t("drugs.searchPlaceholder")}
        value={query}
        onChangeText={setQuery}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        action={
          query !== "" &&
          drugIds.length > 0 && (
            <IconButton icon="close" label={t("drugs.clearSearch")} onPress={() => setQuery("")} />
          )
        }
      />
      {drugIds.length > 0 ? (
        <ListCard>
          {drugIds.map((drugId) => (
            <DrugListItem key={drugId} drugId={drugId} />
          ))}
        </ListCard>
      ) : (
        <MessagePanel
          icon="search"
          title={t("drugs.noMatch.title")}
          message={t("drugs.noMatch.message")}
        >
          <Button label={t("drugs.clearSearch")} variant="tinted" onPress={() => setQuery("")} />
        </MessagePanel>
      )}
    </ScreenLayout>
  );
}

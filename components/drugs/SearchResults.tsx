import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { splitWords } from "../../src/search/matchWords";
import { searchDrugs } from "../../src/search/searchDrugs";
import { searchSteps } from "../../src/search/searchSteps";
import { useReadStep } from "../protocols/useProtocolNavigation";
import { Button } from "../ui/Button";
import { ListCard } from "../ui/ListCard";
import { MenuItem } from "../ui/MenuItem";
import { MessagePanel } from "../ui/MessagePanel";
import { SectionLabel } from "../ui/SectionLabel";
import { DrugListItem } from "./DrugListItem";

const MAX_STEP_COUNT = 10;

export function SearchResults({
  query,
  onClear,
}: {
  query: string;
  onClear: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const readStep = useReadStep();
  const hasWords = splitWords(query).length > 0;
  const regimenIds = hasWords ? searchDrugs(query) : [];
  const nodes = hasWords ? searchSteps(query).slice(0, MAX_STEP_COUNT) : [];

  if (regimenIds.length === 0 && nodes.length === 0) {
    return (
      <MessagePanel
        icon="search"
        title={t("drugs.noMatch.title")}
        message={t("drugs.noMatch.message")}
      >
        <Button label={t("drugs.showAll")} variant="tinted" onPress={onClear} />
      </MessagePanel>
    );
  }

  return (
    <>
      <ListCard>
        {regimenIds.map((regimenId) => (
          <DrugListItem key={regimenId} regimenId={regimenId} />
        ))}
      </ListCard>
      {nodes.length > 0 && <SectionLabel>{t("drugs.protocolSteps")}</SectionLabel>}
      <ListCard>
        {nodes.map(({ id, protocolId }) => (
          <MenuItem
            key={id}
            icon="git-network-outline"
            title={t(`steps.${id}.title`)}
            subtitle={t(`protocols.names.${protocolId}`)}
            onPress={() => readStep(id)}
          />
        ))}
      </ListCard>
    </>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CIRCUMSTANCE_IDS } from "../../src/clinical/findings";
import { CAUSE_IDS } from "../../src/clinical/reversibleCauses";
import type { ProtocolNode } from "../../src/protocols/protocolNode";
import { BulletList } from "../ui/BulletList";
import { Disclosure } from "../ui/Disclosure";
import { ItemLayout } from "../ui/ItemLayout";
import { ListCard } from "../ui/ListCard";

/** The reversible causes or the special circumstances, each with its treatment folded under it. */
export function TreatmentList({ list }: Required<Pick<ProtocolNode, "list">>): ReactElement {
  const { t } = useTranslation();
  const items =
    list === "causes"
      ? CAUSE_IDS.map((id) => t(`causes.${id}`, { returnObjects: true }))
      : CIRCUMSTANCE_IDS.map((id) => t(`circumstances.${id}`, { returnObjects: true }));

  return (
    <ListCard>
      {items.map(({ name, clue, treatment }) => (
        <Disclosure key={name} summary={<ItemLayout title={name} subtitle={clue} />}>
          <BulletList items={treatment} variant="detail" />
        </Disclosure>
      ))}
    </ListCard>
  );
}

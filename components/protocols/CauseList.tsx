import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CAUSE_IDS } from "../../src/protocols/reversibleCauses";
import { BulletList } from "../ui/BulletList";
import { Disclosure } from "../ui/Disclosure";
import { Divider } from "../ui/Divider";
import { ItemLayout } from "../ui/ItemLayout";
import { Column } from "../ui/Stack";

/** The reversible causes, each with its treatment folded under its clues. */
export function CauseList(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column>
      {CAUSE_IDS.map((causeId) => {
        const { name, clue, treatment } = t(`causes.${causeId}`, { returnObjects: true });
        return (
          <Fragment key={causeId}>
            <Divider />
            <Disclosure summary={<ItemLayout title={name} subtitle={clue} />}>
              <BulletList items={treatment} variant="detail" />
            </Disclosure>
          </Fragment>
        );
      })}
    </Column>
  );
}

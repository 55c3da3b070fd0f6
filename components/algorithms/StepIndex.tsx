import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { NodeId } from "../../src/clinical/nodeIds";
import { NODES, type ProtocolId, PROTOCOLS } from "../../src/protocols/protocols";
import { SPACING } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";
import { Disclosure } from "../ui/Disclosure";
import { Divider } from "../ui/Divider";
import { ItemLayout } from "../ui/ItemLayout";
import { ListCard } from "../ui/ListCard";
import { MenuItem } from "../ui/MenuItem";

interface Props {
  protocolId: ProtocolId;
  onOpenStep: (nodeId: NodeId) => void;
}

/** Every step of a protocol by section, folded under one row. */
export function StepIndex({ protocolId, onOpenStep }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <ListCard>
      <Disclosure summary={<ItemLayout icon="list" title={t("algorithms.allSteps")} />}>
        {PROTOCOLS[protocolId].sections.map((section) => (
          <Fragment key={section.id}>
            <Divider />
            <AppText variant="overline" tone="primary" role="heading" style={styles.section}>
              {t(`protocols.sections.${section.id}`)}
            </AppText>
            {NODES.filter((node) => node.section === section).map(({ id }) => (
              <MenuItem
                key={id}

                title={t(`steps.${id}.title`)}
                onPress={() => onOpenStep(id)}
              />
            ))}
          </Fragment>
        ))}
      </Disclosure>
    </ListCard>
  );
}

const styles = StyleSheet.create({ section: { paddingTop: SPACING.md } });
